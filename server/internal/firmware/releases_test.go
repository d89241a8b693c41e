package firmware

import (
	"bytes"
	"errors"
	"io"
	"os"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
)

func TestAnInvalidUploadIsRefusedAndStoresNothing(t *testing.T) {
	f := newFixture(t)
	cases := map[string]struct {
		change   func(*Upload)
		expected string
	}{
		"tampered file":     {func(u *Upload) { u.File = strings.NewReader(fileContent + "!") }, "signature_invalid"},
		"wrong key":         {func(u *Upload) { *u = signUpload(t, generateKey(t), u.Version) }, "signature_invalid"},
		"another model":     {func(u *Upload) { u.Model = "WK-3000" }, "signature_invalid"},
		"another version":   {func(u *Upload) { u.Version = "1.7.0" }, "signature_invalid"},
		"no signature":      {func(u *Upload) { u.Signature = "" }, "signature_invalid"},
		"unsupported model": {func(u *Upload) { u.Model = "WK-200" }, "model must be"},
		"build metadata":    {func(u *Upload) { u.Version = "1.6.0+7" }, "version must be"},
		"no app version":    {func(u *Upload) { u.MinAppVersion = "" }, "minAppVersion must be"},
		"notes not on web":  {func(u *Upload) { u.NotesURL = "tel:123" }, "notesUrl must be"},
		"empty file":        {func(u *Upload) { u.File = strings.NewReader("") }, "file must not be empty"},
		"oversized file":    {func(u *Upload) { u.File = bytes.NewReader(make([]byte, MaxFileBytes+1)) }, "at most 64 MiB"},
	}
	for name, c := range cases {
		upload := signUpload(t, f.privateKey, "1.6.0")
		c.change(&upload)

		_, err := f.releases.Publish(t.Context(), upload)

		assert.ErrorContains(t, err, c.expected, name)
		assertEmptyDirectory(t, f.releases.directory)
	}
}

func TestAnUploadIsNormalized(t *testing.T) {
	f := newFixture(t)
	upload := signUpload(t, f.privateKey, "1.6.0")
	signature := upload.Signature
	upload.Model, upload.Version, upload.Signature = " wk-1500", "v1.6 ", signature[:76]+"\n"+signature[76:]+"\n"

	release, err := f.releases.Publish(t.Context(), upload)

	require.NoError(t, err)
	assert.Equal(t, []string{"WK-1500", "1.6.0", signature}, []string{release.Model, release.Version, release.Signature})
}

func TestAVersionIsPublishedOnce(t *testing.T) {
	f := newFixture(t)
	f.publish("1.6.0")

	_, err := f.releases.Publish(t.Context(), signUpload(t, f.privateKey, "v1.6"))

	assert.True(t, apierror.HasCode(err, api.ErrorCodeVersionExists), err)
}

func TestTheLatestReleaseHasTheHighestVersion(t *testing.T) {
	f := newFixture(t)
	expected := f.publish("1.10.0")
	f.publish("1.10.0-rc.1")
	f.publish("1.9.9")

	latest, err := f.releases.GetLatest(t.Context(), testModel)

	require.NoError(t, err)
	assert.Equal(t, expected, latest)
}

func TestAReleaseWhoseFileCannotBeStoredIsNotPublished(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, os.Remove(f.releases.directory))

	_, err := f.releases.Publish(t.Context(), signUpload(t, f.privateKey, "1.6.0"))

	require.ErrorIs(t, err, os.ErrNotExist)
	_, err = f.releases.GetLatest(t.Context(), testModel)
	assert.True(t, apierror.HasCode(err, api.ErrorCodeNotFound), err)
}

func TestAnInterruptedWriteLeavesNoFile(t *testing.T) {
	directory, readErr := t.TempDir(), errors.New("read failed")

	err := storeFile(directory, "hash", io.MultiReader(strings.NewReader(fileContent), iotest.ErrReader(readErr)))

	require.ErrorIs(t, err, readErr)
	assertEmptyDirectory(t, directory)
}

func assertEmptyDirectory(t *testing.T, directory string) {
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}
