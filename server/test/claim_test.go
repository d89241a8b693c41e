package blackbox

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
	"wattkeep/server/test/testdb"
)

func TestClaimedStationIsLiveAtOnce(t *testing.T) {
	t.Parallel()
	server, unit := startWithUnit(t)
	owner := server.SignIn(ownerEmail)
	phone := owner.ConnectPhone()
	claimSecret := unit.ReportClaimSecret()
	unit.ReportCharge(71)

	claimed := harness.Decode[api.Station](owner.Claim(unit.Serial, claimSecret), http.StatusCreated)

	assert.Equal(t, api.ConnectionKindRemote, claimed.Connection)
	harness.Receive[api.StationsChangedMessage](phone.Socket, "stationsChanged")
	phone.Subscribe(claimed.ID)
	snapshot := phone.ReceiveTelemetry().Telemetry
	assert.Equal(t, claimed.ID, snapshot.StationID)
	assert.Equal(t, 71, snapshot.SocPct)
}

func TestSerialWithoutItsSecretClaimsNothing(t *testing.T) {
	t.Parallel()
	server, unit := startWithUnit(t)
	user := server.SignIn(ownerEmail)

	requireUnconfirmed(user.Claim(unit.Serial, harness.NewClaimSecret()))
	claimSecret := unit.ReportClaimSecret()
	requireUnconfirmed(user.Claim(unit.Serial, harness.NewClaimSecret()))
	requireUnconfirmed(user.Claim("UNKNOWN-SERIAL", claimSecret))
	requireUnconfirmed(user.Claim("not a serial", claimSecret))

	assert.Empty(t, user.ListStations())
}

func TestOnlyTheNewestClaimSecretCounts(t *testing.T) {
	t.Parallel()
	server, unit := startWithUnit(t)
	user := server.SignIn(ownerEmail)
	olderSecret, newerSecret := unit.ReportClaimSecret(), unit.ReportClaimSecret()

	requireUnconfirmed(user.Claim(unit.Serial, olderSecret))
	user.Claim(unit.Serial, newerSecret).RequireStatus(http.StatusCreated)
}

func TestClaimSecretLasts30MinutesAndSurvivesAReconnect(t *testing.T) {
	t.Parallel()
	server, unit := startWithUnit(t)
	user := server.SignIn(ownerEmail)
	claimSecret := unit.ReportClaimSecret()
	unit.Connect(server.Client)

	server.Clock.Advance(30*time.Minute - time.Second)
	user.Claim(unit.Serial, claimSecret).RequireStatus(http.StatusCreated)

	server.Clock.Advance(time.Second)
	requireUnconfirmed(user.Claim(unit.Serial, claimSecret))
}

func TestOnlyTheFirstUserCanRepeatAClaim(t *testing.T) {
	t.Parallel()
	server, unit := startWithUnit(t)
	owner, guest := server.SignIn(ownerEmail), server.SignIn(guestEmail)
	claimSecret := unit.ReportClaimSecret()
	claimed := harness.Decode[api.Station](owner.Claim(unit.Serial, claimSecret), http.StatusCreated)

	assert.Equal(t, claimed, harness.Decode[api.Station](owner.Claim(unit.Serial, claimSecret), http.StatusOK))

	owner.Call(http.MethodDelete, "/stations/"+claimed.ID, nil).RequireStatus(http.StatusNoContent)
	requireUnconfirmed(guest.Claim(unit.Serial, claimSecret))
}

func TestParallelClaimsCreateOneStation(t *testing.T) {
	t.Parallel()
	server, unit := startWithUnit(t)
	users := []*harness.User{server.SignIn(ownerEmail), server.SignIn(guestEmail)}
	claimSecret := unit.ReportClaimSecret()

	statuses := collectStatuses(8, func(index int) harness.Response { return users[index%2].Claim(unit.Serial, claimSecret) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 3, http.StatusConflict: 4}, statuses)
}

func TestOwnerWhoRepeatsTheFlowKeepsTheSameStation(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	owner.Call(http.MethodPatch, "/stations/"+station.ID, api.StationUpdate{Name: new("Van")}).RequireStatus(http.StatusOK)
	rules := owner.Call(http.MethodGet, "/stations/"+station.ID+"/alerts", nil)

	station.Dial(server.Client)
	claimed := harness.Decode[api.Station](owner.Claim(station.Serial, station.ReportClaimSecret()), http.StatusOK)

	assert.Equal(t, station.ID, claimed.ID)
	assert.Equal(t, "Van", claimed.Name)
	assert.JSONEq(t, string(rules.Body), string(owner.Call(http.MethodGet, "/stations/"+station.ID+"/alerts", nil).Body))
}

func TestGuestWithAValidSecretCannotTakeAnOwnedStation(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	guest := server.SignIn(guestEmail)

	guest.Claim(station.Serial, station.ReportClaimSecret()).RequireError(http.StatusConflict, api.ErrorCodeStationOwned)

	assert.Empty(t, guest.ListStations())
	assert.Equal(t, station.ID, owner.ListStations()[0].ID)
}

func TestProfileHoldsAtMost100Stations(t *testing.T) {
	t.Parallel()
	server, unit := startWithUnit(t)
	owner := server.SignIn(ownerEmail)
	for range 99 {
		testdb.InsertStation(t, server.DB, owner.ID, "WK-500")
	}
	owner.AddStation("WK-500")

	owner.Claim(unit.Serial, unit.ReportClaimSecret()).RequireError(http.StatusConflict, api.ErrorCodeStationLimitReached)
	assert.Len(t, owner.ListStations(), 100)
}

// startWithUnit returns a server with a connected, unclaimed WK-1500 that has sent no handshake.
func startWithUnit(t *testing.T) (*harness.Server, *harness.Station) {
	t.Helper()
	server := harness.Start(t)
	unit := server.Provision("WK-1500")
	unit.Dial(server.Client)
	return server, unit
}

func requireUnconfirmed(response harness.Response) {
	response.RequireError(http.StatusConflict, api.ErrorCodeClaimUnconfirmed)
}
