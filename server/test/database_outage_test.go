package blackbox

import (
	"net/http"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/socket"
	"wattkeep/server/test/harness"
)

func startBehindDatabaseProxy(t *testing.T) (*harness.Server, *harness.Proxy) {
	t.Helper()
	environment := harness.NewEnvironment(t)
	proxy := environment.ProxyDatabase(t)
	return harness.StartInstance(t, environment, clockwork.NewFakeClockAt(harness.StartTime)), proxy
}

func TestDatabaseOutageSignsNobodyOut(t *testing.T) {
	t.Parallel()
	server, proxy := startBehindDatabaseProxy(t)
	owner := server.SignIn(ownerEmail)
	unit := server.Provision("WK-500")

	proxy.SetState(harness.ProxyResetting)

	owner.Call(http.MethodGet, "/me", nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	phone := server.DialPhone()
	phone.Send(api.AuthMessage{Type: api.AuthMessageTypeAuth, Token: owner.Token})
	assert.Equal(t, socket.CloseTryAgainLater, phone.WaitForClose())
	_, status := server.Dial("/ws/station", harness.NewBasicAuthHeader(unit.Serial, unit.Secret))
	assert.Equal(t, http.StatusServiceUnavailable, status)

	proxy.SetState(harness.ProxyForwarding)
	owner.Call(http.MethodGet, "/me", nil).RequireStatus(http.StatusOK)
}

func TestDatabaseOutageFailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	server, proxy := startBehindDatabaseProxy(t)
	server.Call(http.MethodGet, "/readyz", nil).RequireStatus(http.StatusNoContent)

	proxy.SetState(harness.ProxyResetting)

	server.Call(http.MethodGet, "/readyz", nil).RequireStatus(http.StatusServiceUnavailable)
	server.Call(http.MethodGet, "/healthz", nil).RequireStatus(http.StatusNoContent)
}

func TestConnectedPhoneCanSubscribeAndCommandDuringADatabaseOutage(t *testing.T) {
	t.Parallel()
	server, proxy := startBehindDatabaseProxy(t)
	owner := server.SignIn(ownerEmail)
	station := owner.AddStation("WK-500")
	station.SendReport()
	phone := owner.ConnectPhone()

	proxy.SetState(harness.ProxyResetting)
	phone.Subscribe(station.ID)
	assert.Equal(t, 60, phone.ReceiveTelemetry().Telemetry.SocPct)
	phone.SwitchPort(station.ID, api.PortKeyAc, false)
	station.ApplyPortCommand()

	assert.Equal(t, api.CommandStatusApplied, phone.ReceiveResult().Status)
	proxy.SetState(harness.ProxyForwarding)
}
