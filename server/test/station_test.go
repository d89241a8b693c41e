package blackbox

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

func TestNewAccountHasAnEmptyStationList(t *testing.T) {
	t.Parallel()
	user := harness.Start(t).SignIn(ownerEmail)

	assert.JSONEq(t, `{"stations":[]}`, string(user.Call(http.MethodGet, "/stations", nil).Body))
}

func TestListDescribesAStationThatHasSentNoFrame(t *testing.T) {
	t.Parallel()
	owner := harness.Start(t).SignIn(ownerEmail)
	station := owner.AddStation("WK-1500")

	assert.Equal(t, []api.Station{{
		ID: station.ID, OwnerID: owner.ID, Serial: station.Serial, Name: "Cabin", TimeZone: "UTC",
		Model: "WK-1500", ModelName: "Ridge 1500", CapacityWh: 1500, RatedOutputW: 2000,
		FirmwareVersion: "1.5.0", HistorySupported: true, HistoryMinFirmwareVersion: new("1.5.0"),
		Connection: api.ConnectionKindOffline,
	}}, owner.ListStations())
}

func TestListFollowsTheReportedNetwork(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	station.SendReport()
	assert.Equal(t, &station.Network, owner.ListStations()[0].Network)

	network := api.NetworkInfo{Ssid: ` Café ⚡🔋 "5G"`, RssiDbm: -70, IP: "192.0.2.77", Mac: station.Network.Mac}
	station.Send(api.NetworkMessage{Type: api.NetworkMessageTypeNetwork, Network: network})
	station.Sync()

	assert.Equal(t, &network, owner.ListStations()[0].Network)
}

func TestNewFirmwareVersionIsStoredAndAnnounced(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	phone := owner.ConnectPhone()

	station.Connect(server.Client)
	assert.Empty(t, harness.ReceiveAll[api.StationsChangedMessage](phone.Socket, "stationsChanged"))

	station.FirmwareVersion = "1.6.0"
	station.Connect(server.Client)
	assert.Len(t, harness.ReceiveAll[api.StationsChangedMessage](phone.Socket, "stationsChanged"), 1)
	assert.Equal(t, "1.6.0", owner.ListStations()[0].FirmwareVersion)
}

func TestNameIsTrimmedAndOtherwiseStoredAsTyped(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)

	for typed, expected := range map[string]string{
		"  Van  ":                   "Van",
		strings.Repeat("🔋", 32):     strings.Repeat("🔋", 32),
		`'; DROP TABLE stations --`: `'; DROP TABLE stations --`,
		`a\' ? @id "b"`:             `a\' ? @id "b"`,
	} {
		owner.Call(http.MethodPatch, "/stations/"+station.ID, api.StationUpdate{Name: &typed}).RequireStatus(http.StatusOK)
		assert.Equal(t, expected, owner.ListStations()[0].Name)
	}
}

func TestUpdateChangesOnlyTheFieldsThatItCarries(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	path := "/stations/" + station.ID

	owner.Call(http.MethodPatch, path, api.StationUpdate{TimeZone: new("Asia/Kolkata")}).RequireStatus(http.StatusOK)
	updated := harness.Decode[api.Station](owner.Call(http.MethodPatch, path, api.StationUpdate{}), http.StatusOK)

	assert.Equal(t, "Asia/Kolkata", updated.TimeZone)
	assert.Equal(t, "Cabin", updated.Name)
}

func TestInvalidUpdateNamesItsFieldAndChangesNothing(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	before := owner.ListStations()

	for _, test := range []struct{ name, timeZone, invalidField string }{
		{"   ", "Europe/Berlin", "name"},
		{strings.Repeat("a", 33), "Europe/Berlin", "name"},
		{"Van", "Mars/Olympus", "timeZone"},
		{"Van", "", "timeZone"},
		{"Van", "Local", "timeZone"},
		{"Van", "../UTC", "timeZone"},
		{"Van", "Europe/./Berlin", "timeZone"},
		{"Van", "localtime", "timeZone"},
	} {
		response := owner.Call(http.MethodPatch, "/stations/"+station.ID, api.StationUpdate{Name: &test.name, TimeZone: &test.timeZone})
		assert.Contains(t, *response.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed).Fields, test.invalidField)
	}
	assert.Equal(t, before, owner.ListStations())
}

func TestRenameIsAnnouncedOnlyToTheOwnersPhones(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	ownerPhone, guestPhone := owner.ConnectPhone(), server.SignIn(guestEmail).ConnectPhone()

	owner.Call(http.MethodPatch, "/stations/"+station.ID, api.StationUpdate{Name: new("Van")}).RequireStatus(http.StatusOK)

	assert.Len(t, harness.ReceiveAll[api.StationsChangedMessage](ownerPhone.Socket, "stationsChanged"), 1)
	assert.Empty(t, harness.ReceiveAll[api.StationsChangedMessage](guestPhone.Socket, "stationsChanged"))
}

func TestRemovedStationLeavesTheListAndItsSubscriptions(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	phone := owner.ConnectPhone(station.ID)

	owner.Call(http.MethodDelete, "/stations/"+station.ID, nil).RequireStatus(http.StatusNoContent)
	station.SendReport()
	phone.Sync()

	assert.Equal(t, []string{"stationsChanged"}, phone.ListTypes())
	assert.Empty(t, owner.ListStations())
}

func TestRemovedStationCanBeClaimedAgainWithoutReconnecting(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	guest := server.SignIn(guestEmail)
	owner.Call(http.MethodDelete, "/stations/"+station.ID, nil).RequireStatus(http.StatusNoContent)

	claimed := harness.Decode[api.Station](guest.Claim(station.Serial, station.ReportClaimSecret()), http.StatusCreated)
	phone := guest.ConnectPhone(claimed.ID)
	station.SendReport()

	assert.NotEqual(t, station.ID, claimed.ID)
	assert.Equal(t, claimed.ID, phone.ReceiveTelemetry().Telemetry.StationID)
}

func TestProvisioningNormalizesTheSerialAndRefusesItTwice(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	first := server.CallAdmin(http.MethodPost, "/admin/stations", api.StationProvisioning{Serial: " wk-0001 ", Model: "wk-500"})
	second := server.CallAdmin(http.MethodPost, "/admin/stations", api.StationProvisioning{Serial: "WK-0001", Model: "WK-500"})

	assert.Equal(t, "WK-0001", harness.Decode[api.StationCredentials](first, http.StatusCreated).Serial)
	second.RequireError(http.StatusConflict, api.ErrorCodeSerialExists)
}

func TestProvisioningRefusesUnsupportedModelsAndMalformedSerials(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	for field, request := range map[string]api.StationProvisioning{
		"model":  {Serial: "WK-0001", Model: "WK-200"},
		"serial": {Serial: "WK.*", Model: "WK-500"},
	} {
		response := server.CallAdmin(http.MethodPost, "/admin/stations", request)
		assert.Contains(t, *response.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed).Fields, field)
	}
	assert.Zero(t, server.CountRows(t, "units"))
}
