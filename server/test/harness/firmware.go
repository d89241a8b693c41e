package harness

import (
	"bytes"
	"crypto/ed25519"
	"crypto/sha256"
	"encoding/base64"
	"fmt"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
)

// Upload is the form of POST /admin/firmware.
type Upload struct {
	Model, Version, Signature string
	// File is left out of the form when it is nil.
	File []byte
}

// SignUpload signs file as the protocol describes, without the server's own signing code.
func SignUpload(key ed25519.PrivateKey, model, version string, file []byte) Upload {
	message := fmt.Appendf(nil, "%s\n%s\n%x", model, version, sha256.Sum256(file))
	return Upload{model, version, base64.StdEncoding.EncodeToString(ed25519.Sign(key, message)), file}
}

// UploadFirmware sends upload to the admin listener.
func (c *Client) UploadFirmware(upload Upload) Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range map[string]string{
		"model": upload.Model, "version": upload.Version, "signature": upload.Signature,
		"notesUrl": "https://example.com/notes", "minAppVersion": "1.0.0",
	} {
		require.NoError(c.t, form.WriteField(name, value))
	}
	if upload.File != nil {
		part, err := form.CreateFormFile("file", "firmware.bin")
		require.NoError(c.t, err)
		_, err = part.Write(upload.File)
		require.NoError(c.t, err)
	}
	require.NoError(c.t, form.Close())
	request := c.NewAdminRequest(http.MethodPost, "/admin/firmware", body.Bytes())
	request.Header.Set("Content-Type", form.FormDataContentType())
	return c.Do(request)
}

// PublishFirmware signs file with the environment's key and publishes it.
func (c *Client) PublishFirmware(model, version string, file []byte) api.FirmwareRelease {
	c.t.Helper()
	upload := SignUpload(c.environment.FirmwareKey, model, version, file)
	return Decode[api.FirmwareRelease](c.UploadFirmware(upload), http.StatusCreated)
}

// StartFirmwareJob asks for version to be installed on the station.
func (u *User) StartFirmwareJob(stationID, version string) Response {
	u.client.t.Helper()
	return u.Call(http.MethodPost, "/stations/"+stationID+"/firmware", api.FirmwareJobRequest{Version: version})
}

// WaitForFirmwareJob returns the station's latest job once it is in state.
func (u *User) WaitForFirmwareJob(stationID string, state api.FirmwareState) api.FirmwareJob {
	u.client.t.Helper()
	var job api.FirmwareJob
	WaitUntil(u.client.t, "the firmware job is "+string(state), func() bool {
		job = Decode[api.FirmwareJob](u.Call(http.MethodGet, "/stations/"+stationID+"/firmware", nil), http.StatusOK)
		return job.State == state
	})
	return job
}

// ReportFirmware sends a progress report and returns when the server has queued it.
func (s *Station) ReportFirmware(report api.FirmwareProgress) {
	s.t.Helper()
	s.Send(api.StationFirmwareMessage{Type: api.StationFirmwareMessageTypeFirmware, Job: report})
	s.Sync()
}

// ReceiveFirmwareJob discards firmware messages until one is in state, and returns its job.
func (p *Phone) ReceiveFirmwareJob(state api.FirmwareState) api.FirmwareJob {
	p.t.Helper()
	for {
		if job := Receive[api.FirmwareMessage](p.Socket, "firmware").Job; job.State == state {
			return job
		}
	}
}
