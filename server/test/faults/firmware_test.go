package faults

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

// maxImageBytes exceeds the socket buffers, so the server is still writing while a client pauses.
// An in-process server under -race would need most of a minute to parse an upload of this size.
const maxImageBytes = 64 << 20

func TestSlowDownloadOfTheLargestFirmwareOutlastsTheHTTPTimeout(t *testing.T) {
	t.Parallel()
	server := startProcess(t, harness.NewEnvironment(t))
	release := server.PublishFirmware(historyModel, "1.6.0", bytes.Repeat([]byte("firmware"), maxImageBytes/len("firmware")))
	response, err := http.Get(server.URL + "/firmware/files/" + release.Sha256)
	require.NoError(t, err)
	defer func() { require.NoError(t, response.Body.Close()) }()

	// Closing a connection that sends no request takes the server one HTTP timeout.
	requireClosedByServer(t, server.dialTCP())
	hasher := sha256.New()
	_, err = io.Copy(hasher, response.Body)

	require.NoError(t, err)
	assert.Equal(t, release.Sha256, fmt.Sprintf("%x", hasher.Sum(nil)))
}

func TestFirmwareAboveTheLargestSizeIsRefused(t *testing.T) {
	t.Parallel()
	server := startProcess(t, harness.NewEnvironment(t))
	upload := harness.Upload{Model: historyModel, Version: "1.6.0", File: make([]byte, maxImageBytes+1)}

	server.UploadFirmware(upload).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}
