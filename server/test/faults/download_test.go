package faults

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/test/harness"
)

// imageBytes exceeds the socket buffers, so the server is still writing while the client pauses.
const imageBytes = 48 << 20

func TestSlowFirmwareDownloadOutlastsTheHTTPTimeout(t *testing.T) {
	t.Parallel()
	server := startProcess(t, harness.NewEnvironment(t))
	release := server.PublishFirmware(historyModel, "1.6.0", make([]byte, imageBytes))
	response, err := http.Get(server.URL + "/firmware/files/" + release.Sha256)
	require.NoError(t, err)
	defer func() { require.NoError(t, response.Body.Close()) }()

	// Closing a connection that sends no request takes the server one HTTP timeout.
	requireClosedByServer(t, server.dialTCP())
	receivedBytes, err := io.Copy(io.Discard, response.Body)

	require.NoError(t, err)
	assert.EqualValues(t, imageBytes, receivedBytes)
}
