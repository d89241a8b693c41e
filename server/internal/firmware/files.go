package firmware

import (
	"errors"
	"io"
	"os"
	"path/filepath"
	"regexp"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
)

var hashPattern = regexp.MustCompile(`^[0-9a-f]{64}$`)

// OpenFile opens the firmware file whose SHA-256 is hash, or returns not_found.
func (r *Releases) OpenFile(hash string) (*os.File, error) {
	if !hashPattern.MatchString(hash) {
		return nil, apierror.New(api.ErrorCodeNotFound, "sha256 must be 64 lowercase hexadecimal digits")
	}
	file, err := os.OpenInRoot(r.directory, hash)
	if errors.Is(err, os.ErrNotExist) {
		return nil, apierror.New(api.ErrorCodeNotFound, "no firmware file has the hash %s", hash)
	}
	return file, err
}

// storeFile writes content to directory under the name hash. A reader sees the whole file or none,
// and the file is on disk before a release refers to it.
func storeFile(directory, hash string, content io.Reader) error {
	temporary, err := os.CreateTemp(directory, ".upload-*")
	if err != nil {
		return err
	}
	_, err = io.Copy(temporary, content)
	if err = errors.Join(err, temporary.Sync(), temporary.Close()); err == nil {
		err = os.Rename(temporary.Name(), filepath.Join(directory, hash))
	}
	if err != nil {
		return errors.Join(err, os.Remove(temporary.Name()))
	}
	return syncDirectory(directory)
}

func syncDirectory(path string) error {
	directory, err := os.Open(filepath.Clean(path))
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
