package firmware

import (
	"context"
	"crypto/ed25519"
	"errors"
	"fmt"
	"io"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/config"
	"wattkeep/server/internal/station"
	"wattkeep/server/internal/version"
)

const maxNotesURLLength = 2048

// Releases stores and finds firmware releases.
type Releases struct {
	db        *gorm.DB
	clock     clockwork.Clock
	directory string
	publicKey ed25519.PublicKey
	publicURL string
}

// Upload is a release as an operator submits it.
type Upload struct {
	Model         string
	Version       string
	NotesURL      string
	MinAppVersion string
	Signature     string
	File          io.ReadSeeker
}

type releaseRow struct {
	Manifest
	NotesURL      string
	MinAppVersion string
	Signature     string
	CreatedAt     time.Time
}

func (releaseRow) TableName() string { return "firmware_releases" }

// NewReleases returns Releases, after creating settings.FirmwareDir when it is missing.
func NewReleases(db *gorm.DB, clock clockwork.Clock, settings config.Config) (*Releases, error) {
	if err := os.MkdirAll(settings.FirmwareDir, 0o750); err != nil {
		return nil, fmt.Errorf("create WATTKEEP_FIRMWARE_DIR: %w", err)
	}
	return &Releases{
		db:        db,
		clock:     clock,
		directory: settings.FirmwareDir,
		publicKey: ed25519.PublicKey(settings.FirmwarePublicKey),
		publicURL: settings.PublicURL,
	}, nil
}

// Publish verifies the upload's signature, then stores its file and the release.
func (r *Releases) Publish(ctx context.Context, upload Upload) (api.FirmwareRelease, error) {
	release, err := r.verifyUpload(upload)
	if err != nil {
		return api.FirmwareRelease{}, err
	}
	if _, err := upload.File.Seek(0, io.SeekStart); err != nil {
		return api.FirmwareRelease{}, fmt.Errorf("rewind uploaded file: %w", err)
	}
	// The row comes first so that a duplicate stores no file, and commits only once the file exists.
	err = r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&release).Error; err != nil {
			return err
		}
		return storeFile(r.directory, release.SHA256, upload.File)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return api.FirmwareRelease{}, apierror.New(api.ErrorCodeVersionExists,
			"model %s already has a release with version %s", release.Model, release.Version)
	}
	if err != nil {
		return api.FirmwareRelease{}, fmt.Errorf("store release %s %s: %w", release.Model, release.Version, err)
	}
	return r.toAPI(release), nil
}

func (r *Releases) verifyUpload(upload Upload) (releaseRow, error) {
	notesURL, err := normalizeNotesURL(upload.NotesURL)
	if err != nil {
		return releaseRow{}, err
	}
	minAppVersion, err := normalizeVersion("minAppVersion", upload.MinAppVersion)
	if err != nil {
		return releaseRow{}, err
	}
	manifest, err := NewManifest(upload.Model, upload.Version, upload.File)
	if err != nil {
		return releaseRow{}, err
	}
	// The base64 command wraps its output, and a station's decoder may refuse line breaks.
	signature := strings.Join(strings.Fields(upload.Signature), "")
	if !manifest.Verify(r.publicKey, signature) {
		return releaseRow{}, apierror.New(api.ErrorCodeSignatureInvalid,
			"the signature does not match model %s, version %s and sha256 %s under WATTKEEP_FIRMWARE_PUBLIC_KEY",
			manifest.Model, manifest.Version, manifest.SHA256)
	}
	return releaseRow{manifest, notesURL, minAppVersion, signature, r.clock.Now()}, nil
}

// normalizeNotesURL accepts only web addresses, because the app opens the link.
func normalizeNotesURL(text string) (string, error) {
	parsed, err := url.Parse(strings.TrimSpace(text))
	if err != nil || (parsed.Scheme != "https" && parsed.Scheme != "http") || parsed.Host == "" ||
		len(parsed.String()) > maxNotesURLLength {
		return "", apierror.Invalid("notesUrl",
			fmt.Sprintf("must be an http or https URL of at most %d characters", maxNotesURLLength))
	}
	return parsed.String(), nil
}

// GetLatest returns the model's release with the highest version, or not_found.
func (r *Releases) GetLatest(ctx context.Context, model string) (api.FirmwareRelease, error) {
	model, err := station.NormalizeModel(model)
	if err != nil {
		return api.FirmwareRelease{}, apierror.New(api.ErrorCodeNotFound, "the model is not supported")
	}
	var releases []releaseRow
	if err := r.db.WithContext(ctx).Find(&releases, "model = ?", model).Error; err != nil {
		return api.FirmwareRelease{}, fmt.Errorf("list releases of model %s: %w", model, err)
	}
	if len(releases) == 0 {
		return api.FirmwareRelease{}, apierror.New(api.ErrorCodeNotFound, "model %s has no release", model)
	}
	latest := releases[0]
	for _, release := range releases[1:] {
		if version.IsNewer(release.Version, latest.Version) {
			latest = release
		}
	}
	return r.toAPI(latest), nil
}

func (r *Releases) find(ctx context.Context, model, releaseVersion string) (api.FirmwareRelease, error) {
	releaseVersion, err := normalizeVersion("version", releaseVersion)
	if err != nil {
		return api.FirmwareRelease{}, err
	}
	var release releaseRow
	err = r.db.WithContext(ctx).Take(&release, "model = ? AND version = ?", model, releaseVersion).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.FirmwareRelease{}, apierror.New(api.ErrorCodeNotFound,
			"model %s has no release with version %s", model, releaseVersion)
	}
	return r.toAPI(release), err
}

func (r *Releases) toAPI(release releaseRow) api.FirmwareRelease {
	return api.FirmwareRelease{
		Model:         release.Model,
		Version:       release.Version,
		NotesURL:      release.NotesURL,
		MinAppVersion: release.MinAppVersion,
		FileURL:       r.publicURL + "/firmware/files/" + release.SHA256,
		SizeBytes:     release.SizeBytes,
		Sha256:        release.SHA256,
		Signature:     release.Signature,
	}
}
