package blackbox

import (
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

// route is one operation of the OpenAPI file with a request that is valid for it.
type route struct {
	*openapi3.Operation
	method string
	path   string
	body   any
}

// listRoutes fails for an operation whose body or required query it cannot fill, so that a new
// route cannot pass these tests by being refused as malformed.
func listRoutes(t *testing.T, station *harness.Station) []route {
	t.Helper()
	bodies := map[string]any{
		"requestCode":       api.CodeRequest{Email: guestEmail},
		"verifyCode":        api.CodeVerification{Email: guestEmail, Code: wrongCode},
		"updateCurrentUser": api.UserUpdate{EmailAlertsEnabled: new(false)},
		"claimStation":      api.StationClaim{Serial: station.Serial, ClaimSecret: harness.NewClaimSecret(), Name: "Taken", TimeZone: "UTC"},
		"updateStation":     api.StationUpdate{Name: new("Taken")},
		"updateAlertRules":  api.AlertRulesUpdate{Rules: []api.AlertRuleUpdate{{Type: api.AlertTypeLowCharge, Enabled: new(false)}}},
		"startFirmwareJob":  api.FirmwareJobRequest{Version: "1.6.0"},
		"registerDevice":    api.DeviceRegistration{Token: uuid.NewString(), Platform: api.DevicePlatformAndroid},
		"provisionStation":  api.StationProvisioning{Serial: "WK-0001", Model: "WK-500"},
		"publishFirmware":   struct{}{},
	}
	parameters := map[string]string{
		"stationId": station.ID, "sha256": strings.Repeat("0", 64), "model": "WK-1500",
		"period": "day", "startDate": "2026-06-15", "endDate": "2026-06-15",
	}

	var routes []route
	for template, item := range harness.GetContract(t).Document.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.RequestBody != nil {
				require.Contains(t, bodies, operation.OperationID)
			}
			routes = append(routes, route{operation, method, fillPath(t, template, operation, parameters), bodies[operation.OperationID]})
		}
	}
	return routes
}

func fillPath(t *testing.T, template string, operation *openapi3.Operation, values map[string]string) string {
	t.Helper()
	query := url.Values{}
	for _, parameter := range operation.Parameters {
		name := parameter.Value.Name
		if !parameter.Value.Required {
			continue
		}
		require.Contains(t, values, name)
		if parameter.Value.In == openapi3.ParameterInQuery {
			query.Set(name, values[name])
		}
		template = strings.ReplaceAll(template, "{"+name+"}", values[name])
	}
	return template + "?" + query.Encode()
}

func (r route) isAdmin() bool  { return slices.Contains(r.Tags, "admin") }
func (r route) isPublic() bool { return r.Security != nil && len(*r.Security) == 0 }

func TestOnlyPublicRoutesAnswerWithoutAToken(t *testing.T) {
	t.Parallel()
	server, _, station := startWithStation(t)

	for _, route := range listRoutes(t, station) {
		if !route.isAdmin() {
			status := server.Call(route.method, route.path, route.body).Status
			assert.Equal(t, !route.isPublic(), status == http.StatusUnauthorized, "%s answered %d", route.OperationID, status)
		}
	}
}

func TestAdminRoutesNeedTheAdminListenerAndTheAdminToken(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)

	for _, route := range listRoutes(t, station) {
		if route.isAdmin() {
			withAdminToken := server.NewRequest(route.method, server.URL+route.path, server.Variables["ADMIN_TOKEN"], route.body)
			server.Do(withAdminToken).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
			for _, token := range []string{"", owner.Token} {
				request := server.NewRequest(route.method, server.AdminURL+route.path, token, route.body)
				server.Do(request).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
			}
		}
	}
}

func TestNoRouteLetsAnotherUserReadOrChangeAStation(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	owner := server.SignIn(ownerEmail)
	station := owner.AddStation("WK-1500")
	station.ReportCharge(10)
	harness.WaitUntil(t, "the low charge alert is stored", func() bool { return server.CountRows(t, "notifications") == 1 })
	readOwnerState := func() string {
		return string(owner.Call(http.MethodGet, "/stations", nil).Body) +
			string(owner.Call(http.MethodGet, "/stations/"+station.ID+"/alerts", nil).Body)
	}
	before := readOwnerState()
	missingStation := server.SignIn(guestEmail).Call(http.MethodDelete, "/stations/"+uuid.NewString(), nil)

	for _, route := range listRoutes(t, station) {
		// Each route gets a new account, because some routes end the session.
		response := server.SignIn(uuid.NewString()+"@example.com").Call(route.method, route.path, route.body)
		assert.NotContains(t, string(response.Body), station.ID, route.OperationID)
		assert.NotContains(t, string(response.Body), station.Serial, route.OperationID)
		if strings.Contains(route.path, station.ID) {
			assert.Equal(t, http.StatusNotFound, response.Status, route.OperationID)
			assert.JSONEq(t, string(missingStation.Body), string(response.Body), route.OperationID)
		}
	}

	assert.Equal(t, before, readOwnerState())
	station.Sync()
	assert.Empty(t, station.ListTypes())
}

func TestNoSocketMessageLetsAnotherUserReadOrCommandAStation(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	station.SendReport()
	ownerPhone, guestPhone := owner.ConnectPhone(station.ID), server.SignIn(guestEmail).ConnectPhone()
	ownerPhone.ReceiveTelemetry()
	receiveIntervals(station)
	command := guestPhone.NewCommand(station.ID)
	command.Port = &api.PortCommand{Key: api.PortKeyAc, On: new(false)}
	messages := map[string]any{
		"auth":        api.AuthMessage{Type: api.AuthMessageTypeAuth, Token: "second attempt"},
		"subscribe":   api.SubscribeMessage{Type: api.SubscribeMessageTypeSubscribe, StationID: station.ID},
		"unsubscribe": api.UnsubscribeMessage{Type: api.UnsubscribeMessageTypeUnsubscribe, StationID: station.ID},
		"command":     command,
		"ack":         api.AckMessage{Type: api.AckMessageTypeAck, NotificationID: uuid.NewString()},
		"ping":        api.PingMessage{Type: api.PingMessageTypePing},
		"pong":        api.PongMessage{Type: api.PongMessageTypePong},
	}
	phoneMessage := harness.GetContract(t).Document.Components.Schemas["PhoneMessage"].Value
	require.ElementsMatch(t, slices.Collect(maps.Keys(phoneMessage.Discriminator.Mapping)), slices.Collect(maps.Keys(messages)))

	for _, message := range messages {
		guestPhone.Send(message)
	}
	harness.Receive[api.PongMessage](guestPhone.Socket, "pong")
	guestPhone.Sync()
	station.ReportCharge(59)

	assert.Equal(t, 59, ownerPhone.ReceiveTelemetry().Telemetry.SocPct)
	assert.Equal(t, api.ErrorCodeNotFound, harness.Receive[api.ErrorMessage](guestPhone.Socket, "error").Code)
	assert.Equal(t, newRejection(command, api.ErrorCodeNotFound), guestPhone.ReceiveResult())
	guestPhone.Sync()
	assert.Empty(t, guestPhone.ListTypes())
	assert.Empty(t, station.ListTypes())
}

func TestStationCannotSpeakForAnotherStation(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	otherStation := server.SignIn(guestEmail).AddStation("WK-1000")
	phone := owner.ConnectPhone(station.ID)
	command := phone.SwitchPort(station.ID, api.PortKeyAc, false)
	station.ReceiveCommand()

	otherStation.Send(newResult(command, api.CommandStatusApplied, nil))
	sendReportWith(t, otherStation, map[string]any{"stationId": station.ID})
	phone.Sync()

	assert.Empty(t, phone.ListTypes())
}

func TestStationSocketNeedsTheUnitsOwnSecret(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)

	for name, header := range map[string]http.Header{
		"no credentials":        nil,
		"empty secret":          harness.NewBasicAuthHeader(station.Serial, ""),
		"another unit's secret": harness.NewBasicAuthHeader(station.Serial, server.Provision("WK-500").Secret),
		"unknown serial":        harness.NewBasicAuthHeader("UNKNOWN", ""),
		"session token":         {"Authorization": {"Bearer " + owner.Token}},
		"invalid base64":        {"Authorization": {"Basic %%%"}},
	} {
		_, status := server.Dial("/ws/station", header)
		assert.Equal(t, http.StatusUnauthorized, status, name)
	}
	station.Sync()
}
