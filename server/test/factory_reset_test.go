package blackbox

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

func TestFactoryResetEndsTheOldOwnersAccessAtOnce(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	phone := owner.ConnectPhone(station.ID)
	handshake := newResetHandshake(station)

	station.SendHandshake(handshake)
	server.SignIn(guestEmail).Claim(station.Serial, *handshake.ClaimSecret).RequireStatus(http.StatusCreated)
	station.SendReport()
	command := phone.SwitchPort(station.ID, api.PortKeyAc, false)

	assert.Equal(t, newRejection(command, api.ErrorCodeNotFound), phone.ReceiveResult())
	assert.Equal(t, []string{"stationsChanged"}, phone.ListTypes())
	assert.Empty(t, owner.ListStations())
}

func TestNewOwnerAfterFactoryResetSeesNoneOfTheOldHistory(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	owner, guest := server.SignIn(ownerEmail), server.SignIn(guestEmail)
	station := owner.AddStation("WK-1500")
	station.Report.WattsOut = 360
	station.SendReport()
	server.Clock.Advance(10 * time.Second)
	station.SendReport()
	server.Restart()
	require.InDelta(t, 1, getTodaysWhOut(owner, station.ID), 0.001)

	station.Dial(server.Client)
	handshake := newResetHandshake(station)
	station.SendHandshake(handshake)
	claimed := harness.Decode[api.Station](guest.Claim(station.Serial, *handshake.ClaimSecret), http.StatusCreated)

	assert.NotEqual(t, station.ID, claimed.ID)
	assert.Nil(t, claimed.LastTelemetry)
	assert.Zero(t, getTodaysWhOut(guest, claimed.ID))
}

func TestFactoryResetVoidsTheOldOwnersClaimSecret(t *testing.T) {
	t.Parallel()
	server, unit := startWithUnit(t)
	owner := server.SignIn(ownerEmail)
	claimSecret := unit.ReportClaimSecret()
	owner.Claim(unit.Serial, claimSecret).RequireStatus(http.StatusCreated)
	handshake := newResetHandshake(unit)
	handshake.ClaimSecret = nil

	unit.SendHandshake(handshake)

	requireUnconfirmed(owner.Claim(unit.Serial, claimSecret))
}

func TestRepeatedResetHandshakeKeepsTheNewOwner(t *testing.T) {
	t.Parallel()
	server, _, station := startWithStation(t)
	guest := server.SignIn(guestEmail)
	handshake := newResetHandshake(station)
	station.SendHandshake(handshake)
	guest.Claim(station.Serial, *handshake.ClaimSecret).RequireStatus(http.StatusCreated)

	station.Dial(server.Client)
	station.SendHandshake(handshake)

	assert.Len(t, guest.ListStations(), 1)
}

func newResetHandshake(station *harness.Station) api.HandshakeMessage {
	handshake := station.NewHandshake()
	handshake.FactoryReset, handshake.ClaimSecret = new(true), new(harness.NewClaimSecret())
	return handshake
}

func getTodaysWhOut(user *harness.User, stationID string) float64 {
	response := user.Call(http.MethodGet, "/stations/"+stationID+"/history?period=day", nil)
	return harness.Decode[api.History](response, http.StatusOK).TotalWhOut
}
