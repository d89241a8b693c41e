package blackbox

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/app"
	"wattkeep/server/test/harness"
)

func TestMalformedBodyIsRefusedOnEveryRouteThatTakesJSON(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)

	for _, route := range listRoutes(t, station) {
		if route.body == nil || route.isAdmin() {
			continue
		}
		for _, body := range []string{"", "{", "[]", `"text"`, "\xff\x00", strings.Repeat("[", 12_000)} {
			owner.Call(route.method, route.path, []byte(body)).RequireError(http.StatusBadRequest, api.ErrorCodeRequestInvalid)
		}
	}
	assert.Len(t, owner.ListStations(), 1)
}

func TestValidationListsEveryMissingField(t *testing.T) {
	t.Parallel()
	response := harness.Start(t).Call(http.MethodPost, "/auth/verify", []byte("null"))

	failure := response.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)

	assert.Equal(t, &map[string]string{"email": "is required", "code": "is required"}, failure.Fields)
}

func TestBodyMayHave16KiBAndUnknownFields(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	body := `{"email":"owner@example.com","addedLater":true}`
	body += strings.Repeat(" ", 16<<10-len(body))

	server.Call(http.MethodPost, "/auth/request-code", []byte(body+" ")).
		RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	server.Call(http.MethodPost, "/auth/request-code", []byte(body)).RequireStatus(http.StatusNoContent)
}

func TestCompressedAndNonJSONBodiesAreRefused(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	for name, value := range map[string]string{"Content-Encoding": "gzip", "Content-Type": "application/x-www-form-urlencoded"} {
		request := server.NewRequest(http.MethodPost, server.URL+"/auth/request-code", "", api.CodeRequest{Email: ownerEmail})
		request.Header.Set(name, value)
		server.Do(request).RequireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
	}
}

func TestUnknownRouteAndMethodGetTheProtocolsError(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	server.Call(http.MethodGet, "/unknown", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	server.Call(http.MethodPut, "/me", nil).RequireError(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
	server.Call(http.MethodGet, "/ws", nil).RequireError(http.StatusBadRequest, api.ErrorCodeRequestInvalid)
}

func TestMalformedStationIDIsNotFound(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)

	for _, stationID := range []string{"%27%20OR%20%271%27=%271", "%ff%00", station.ID + "%20", strings.ToUpper(station.ID)} {
		owner.Call(http.MethodDelete, "/stations/"+stationID, nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	}
	assert.Len(t, owner.ListStations(), 1)
}

func TestInternalErrorRevealsNothing(t *testing.T) {
	t.Parallel()
	server, owner, _ := startWithStation(t)
	assert.NoError(t, server.DB.Exec("UPDATE stations SET last_telemetry = 'corrupt'").Error)

	failure := owner.Call(http.MethodGet, "/stations", nil).RequireError(http.StatusInternalServerError, api.ErrorCodeInternalError)

	assert.Equal(t, "the request failed", failure.Message)
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	const origin = "http://127.0.0.1:5173"
	getAllowedOrigin := func(server *harness.Server, origin string) string {
		request := server.NewRequest(http.MethodOptions, server.URL+"/me", "", nil)
		request.Header.Set("Origin", origin)
		request.Header.Set("Access-Control-Request-Method", http.MethodPatch)
		return server.Do(request).Header.Get("Access-Control-Allow-Origin")
	}
	configured := harness.Start(t, func(options *app.Options) { options.Config.CORSOrigins = []string{origin} })

	assert.Equal(t, origin, getAllowedOrigin(configured, origin))
	assert.Empty(t, getAllowedOrigin(configured, "http://127.0.0.1:9999"))
	assert.Empty(t, getAllowedOrigin(harness.Start(t), origin))
}
