package blackbox

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/test/harness"
)

func TestProfilesNeedTheAdminListenerAndItsToken(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	const path = "/debug/pprof/heap"
	requests := map[int]*http.Request{
		http.StatusOK:           server.NewAdminRequest(http.MethodGet, path, nil),
		http.StatusUnauthorized: server.NewRequest(http.MethodGet, server.AdminURL+path, "", nil),
		http.StatusNotFound:     server.NewRequest(http.MethodGet, server.URL+path, server.Variables["ADMIN_TOKEN"], nil),
	}
	for expected, request := range requests {
		// The harness's client would refuse a route that is not in the OpenAPI file.
		request.Close = true
		response, err := new(http.Transport).RoundTrip(request)
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		assert.Equal(t, expected, response.StatusCode)
	}
}
