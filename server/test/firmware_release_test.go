package blackbox

import (
	"crypto/ed25519"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

const (
	firmwareModel = "WK-1500"
	firmwareImage = "0123456789"
)

func TestAPublishedReleaseIsOfferedWithoutSigningIn(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	published := server.PublishFirmware(firmwareModel, "1.6.0", []byte(firmwareImage))

	response := server.Call(http.MethodGet, "/firmware/latest?model="+firmwareModel, nil)

	assert.Equal(t, published, harness.Decode[api.FirmwareRelease](response, http.StatusOK))
}

func TestAReleaseIsNotOfferedToAnotherModel(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	server.PublishFirmware(firmwareModel, "1.6.0", []byte(firmwareImage))

	for _, model := range []string{"WK-3000", "WK-200"} {
		server.Call(http.MethodGet, "/firmware/latest?model="+model, nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestAnUploadThatItsSignatureDoesNotCoverIsRefused(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	tampered := harness.SignUpload(server.FirmwareKey, firmwareModel, "1.6.0", []byte(firmwareImage))
	tampered.File[3] ^= 1
	wrongKey := harness.SignUpload(ed25519.NewKeyFromSeed(make([]byte, ed25519.SeedSize)), firmwareModel, "1.6.0", []byte(firmwareImage))
	otherModel := harness.SignUpload(server.FirmwareKey, "WK-3000", "1.6.0", []byte(firmwareImage))
	otherModel.Model = firmwareModel

	for _, upload := range []harness.Upload{tampered, wrongKey, otherModel} {
		server.UploadFirmware(upload).RequireError(http.StatusBadRequest, api.ErrorCodeSignatureInvalid)
	}
}

func TestAnUploadWithoutAFileNamesTheField(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	response := server.UploadFirmware(harness.SignUpload(server.FirmwareKey, firmwareModel, "1.6.0", nil))

	assert.Contains(t, response.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed).Message, "file")
}

func TestAnUploadThatIsNotAFormIsRefused(t *testing.T) {
	t.Parallel()
	response := harness.Start(t).CallAdmin(http.MethodPost, "/admin/firmware", []byte("{}"))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeRequestInvalid)
}

func TestAFileIsServedByRange(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	release := server.PublishFirmware(firmwareModel, "1.6.0", []byte(firmwareImage))
	cases := []struct {
		requested          string
		status             int
		contentRange, body string
	}{
		{"bytes=2-4", http.StatusPartialContent, "bytes 2-4/10", "234"},
		{"bytes=7-", http.StatusPartialContent, "bytes 7-9/10", "789"},
		{"bytes=-2", http.StatusPartialContent, "bytes 8-9/10", "89"},
		{"bytes=8-99", http.StatusPartialContent, "bytes 8-9/10", "89"},
		{"bytes=0-1,4-5", http.StatusOK, "", firmwareImage},
		{"bytes=10-", http.StatusRequestedRangeNotSatisfiable, "bytes */10", "range_not_satisfiable"},
	}
	for _, c := range cases {
		request := server.NewRequest(http.MethodGet, release.FileURL, "", nil)
		request.Header.Set("Range", c.requested)

		response := server.Do(request)

		assert.Equal(t, c.status, response.Status, c.requested)
		assert.Equal(t, c.contentRange, response.Header.Get("Content-Range"), c.requested)
		assert.Contains(t, string(response.Body), c.body, c.requested)
	}
}

func TestOnlyAPublishedHashNamesAFile(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	for _, name := range []string{strings.Repeat("0", 64), "firmware.bin", "..%2Ffirmware.bin"} {
		server.Call(http.MethodGet, "/firmware/files/"+name, nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
}
