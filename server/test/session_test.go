package blackbox

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/socket"
	"wattkeep/server/test/harness"
)

const sessionLifetime = 180 * 24 * time.Hour

func TestTokenExpiresAfter180Days(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	user := server.SignIn(ownerEmail)

	server.RestartAfter(sessionLifetime - time.Second)
	user.Call(http.MethodGet, "/me", nil).RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Second)
	requireSignedOut(user)
}

func TestRefreshedSessionOutlivesItsFirstTokenAndTheCleanup(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	refreshed := server.SignIn(ownerEmail)
	server.SignIn(guestEmail)

	server.RestartAfter(sessionLifetime / 2)
	refreshed.Token = harness.Decode[api.SessionToken](refreshed.Call(http.MethodPost, "/auth/refresh", nil), http.StatusOK).Token
	server.RestartAfter(sessionLifetime / 2)
	server.RunJob("auth-cleanup")

	refreshed.Call(http.MethodGet, "/me", nil).RequireStatus(http.StatusOK)
	assert.Equal(t, 1, server.CountRows(t, "sessions"))
	assert.Zero(t, server.CountRows(t, "rate_counters"))
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	t.Parallel()
	user := harness.Start(t).SignIn(ownerEmail)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(user.Token, &claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		user.Token, err = jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		requireSignedOut(user)
	}
}

func TestSignOutEndsOnlyTheCallingSession(t *testing.T) {
	t.Parallel()
	server, sessionA, station := startWithStation(t)
	sessionB := server.SignIn(ownerEmail)
	phoneA, phoneB := sessionA.ConnectPhone(station.ID), sessionB.ConnectPhone(station.ID)

	sessionB.Call(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	station.ReportCharge(55)

	assert.Equal(t, socket.CloseUnauthenticated, phoneB.WaitForClose())
	assert.Empty(t, phoneB.ListTypes())
	requireSignedOut(sessionB)
	assert.Equal(t, 55, phoneA.ReceiveTelemetry().Telemetry.SocPct)
	assert.Len(t, sessionA.ListStations(), 1)
}

func TestRevokedTokenCannotOpenASocket(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	user := server.SignIn(ownerEmail)
	user.Call(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	phone := server.DialPhone()
	phone.Send(api.AuthMessage{Type: api.AuthMessageTypeAuth, Token: user.Token})

	assert.Equal(t, socket.CloseUnauthenticated, phone.WaitForClose())
}

func TestEmailAlertsAreOnUntilTurnedOff(t *testing.T) {
	t.Parallel()
	user := harness.Start(t).SignIn(ownerEmail)
	require.True(t, user.EmailAlertsEnabled)

	user.Call(http.MethodPatch, "/me", api.UserUpdate{EmailAlertsEnabled: new(false)}).RequireStatus(http.StatusOK)
	user.Call(http.MethodPatch, "/me", api.UserUpdate{}).RequireStatus(http.StatusOK)

	assert.False(t, harness.Decode[api.User](user.Call(http.MethodGet, "/me", nil), http.StatusOK).EmailAlertsEnabled)
}

func TestDeletingTheAccountEndsAllItsSessions(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	sessionA, sessionB, guest := server.SignIn(ownerEmail), server.SignIn(ownerEmail), server.SignIn(guestEmail)
	phoneB := sessionB.ConnectPhone()

	sessionA.Call(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, socket.CloseUnauthenticated, phoneB.WaitForClose())
	requireSignedOut(sessionA)
	requireSignedOut(sessionB)
	guest.Call(http.MethodGet, "/me", nil).RequireStatus(http.StatusOK)
}

func TestDeletingTheAccountDeletesAllItsData(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	owner := server.SignIn(ownerEmail)
	registration := api.DeviceRegistration{Token: "0b9f1d0e-5c1a-4c58-9d0b-7f6f3a2d1e44", Platform: api.DevicePlatformIos}
	owner.Call(http.MethodPut, "/devices", registration).RequireStatus(http.StatusNoContent)
	station := owner.AddStation("WK-1500")
	station.Report.WattsOut = 100
	station.ReportCharge(10)
	server.Clock.Advance(10 * time.Second)
	station.ReportCharge(9)
	server.Restart()
	require.NotZero(t, server.CountRows(t, "notifications"))
	require.NotZero(t, server.CountRows(t, "energy_buckets"))
	server.RequestCode(ownerEmail)

	owner.Call(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	tablesWithoutUserData := []string{"schema_migrations", "job_runs", "rate_counters", "units", "energy_flushes", "service_uptime"}
	for _, table := range tables {
		if server.CountRows(t, table) > 0 {
			assert.Contains(t, tablesWithoutUserData, table)
		}
	}
}

func requireSignedOut(user *harness.User) {
	user.Call(http.MethodGet, "/me", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}
