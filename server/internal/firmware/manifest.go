package firmware

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/station"
	"wattkeep/server/internal/version"
)

// MaxFileBytes is the size limit of a firmware file.
const MaxFileBytes = 64 << 20

const maxVersionLength = 64

// Manifest is what a release's signature covers. It binds a file to one model and one version, so
// a signed file cannot be offered to another model or as another version.
type Manifest struct {
	Model   string
	Version string
	// SHA256 is the file's hash in lowercase hexadecimal.
	SHA256 string
	// SizeBytes is not signed, since the hash implies it.
	SizeBytes int64
}

// NewManifest hashes file and normalizes model and releaseVersion. Signing and publishing both use
// it, so "wk-1500" with "v1.6" names the same release as "WK-1500" with "1.6.0".
func NewManifest(model, releaseVersion string, file io.Reader) (Manifest, error) {
	model, err := station.NormalizeModel(model)
	if err != nil {
		return Manifest{}, err
	}
	releaseVersion, err = normalizeVersion("version", releaseVersion)
	if err != nil {
		return Manifest{}, err
	}
	hasher := sha256.New()
	sizeBytes, err := io.Copy(hasher, io.LimitReader(file, MaxFileBytes+1))
	switch {
	case err != nil:
		return Manifest{}, fmt.Errorf("hash firmware file: %w", err)
	case sizeBytes == 0:
		return Manifest{}, apierror.Invalid("file", "must not be empty")
	case sizeBytes > MaxFileBytes:
		return Manifest{}, apierror.New(api.ErrorCodePayloadTooLarge, "file must be at most %d MiB", MaxFileBytes>>20)
	}
	return Manifest{model, releaseVersion, hex.EncodeToString(hasher.Sum(nil)), sizeBytes}, nil
}

// normalizeVersion refuses build metadata, which would allow two releases that compare as equal.
func normalizeVersion(field, text string) (string, error) {
	parsed, err := version.Parse(text)
	if err != nil || parsed.Metadata() != "" || len(parsed.String()) > maxVersionLength {
		return "", apierror.Invalid(field, "must be a version such as 1.6.0 or 1.6.0-rc.1")
	}
	return parsed.String(), nil
}
