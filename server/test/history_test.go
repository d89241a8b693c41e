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

// historyTest is a server on which a user owns one connected station that records history.
type historyTest struct {
	t       *testing.T
	server  *harness.Server
	owner   *harness.User
	station *harness.Station
}

func startHistoryTest(t *testing.T) *historyTest {
	t.Parallel()
	server := harness.Start(t)
	owner := server.SignIn(ownerEmail)
	return &historyTest{t, server, owner, owner.AddStation("WK-1500")}
}

// reportOutputs sends one frame for each of wattsOut, a minute apart.
func (h *historyTest) reportOutputs(wattsOut ...float64) {
	for index, watts := range wattsOut {
		if index > 0 {
			h.server.Clock.Advance(time.Minute)
		}
		h.station.Report.WattsOut = watts
		h.station.SendReport()
	}
}

func (h *historyTest) callHistory(suffix string) harness.Response {
	return h.owner.Call(http.MethodGet, "/stations/"+h.station.ID+"/history"+suffix, nil)
}

func (h *historyTest) getHistory(query string) api.History {
	return harness.Decode[api.History](h.callHistory(query), http.StatusOK)
}

// getFlushedWhOut restarts the server, which flushes everything, and returns today's total.
func (h *historyTest) getFlushedWhOut() float64 {
	h.server.Restart()
	return h.getHistory("?period=day").TotalWhOut
}

func TestHistoryIncludesTheCurrentHourWhileTheStationStaysConnected(t *testing.T) {
	h := startHistoryTest(t)
	h.reportOutputs(600, 600)

	harness.WaitUntil(t, "the periodic flush stores 10 Wh", func() bool {
		h.server.Clock.Advance(time.Second)
		return h.getHistory("?period=month").TotalWhOut == 10
	})
}

func TestHistoryIsEmptyForANewStation(t *testing.T) {
	h := startHistoryTest(t)

	history := h.getHistory("?period=week")

	assert.Empty(t, history.Buckets)
	assert.Len(t, history.Slots, 7)
}

func TestHistoryCountsFramesWithAWrongClockTowardToday(t *testing.T) {
	h := startHistoryTest(t)
	h.station.Report.WattsOut = 600
	for _, timestamp := range []string{"2036-01-01T00:00:00Z", "1970-01-01T00:00:00Z", "2036-01-01T00:00:00Z"} {
		sendReportWith(t, h.station, map[string]any{"ts": timestamp})
		h.server.Clock.Advance(time.Minute)
	}

	assert.Equal(t, 20.0, h.getFlushedWhOut())
}

func TestHistoryIgnoresAnImpossibleSpike(t *testing.T) {
	h := startHistoryTest(t)
	for _, watts := range []float64{80, 65535, 80} {
		h.reportOutputs(watts)
		h.server.Clock.Advance(22500 * time.Millisecond)
	}

	assert.Equal(t, 1.0, h.getFlushedWhOut())
}

func TestHistoryLosesNothingAcrossARestart(t *testing.T) {
	h := startHistoryTest(t)
	h.reportOutputs(600, 600)
	h.server.RestartAfter(time.Minute)
	h.station.Connect(h.server.Client)
	h.reportOutputs(600, 600)

	assert.Equal(t, 30.0, h.getFlushedWhOut())
}

func TestHistoryLosesNothingWhenTheStationMovesToAnotherInstance(t *testing.T) {
	h := startHistoryTest(t)
	second := harness.StartInstance(t, h.server.Environment, h.server.Clock)
	h.reportOutputs(600, 600)
	h.station.Close()
	harness.WaitUntil(t, "the disconnect is flushed", func() bool { return h.getHistory("?period=day").TotalWhOut == 10 })
	h.server.Clock.Advance(time.Minute)
	h.station.Connect(second.Client)
	h.reportOutputs(600, 600)
	second.Stop()

	assert.Equal(t, 30.0, h.getHistory("?period=day").TotalWhOut)
}

func TestHistoryFollowsAChangeOfTheStationsTimeZone(t *testing.T) {
	h := startHistoryTest(t)
	h.reportOutputs(600, 600)
	h.server.RestartAfter(48 * time.Hour)
	h.server.RunJob("energy-rollup")

	h.owner.Call(http.MethodPatch, "/stations/"+h.station.ID, map[string]string{"timeZone": "Pacific/Kiritimati"}).
		RequireStatus(http.StatusOK)

	week := h.getHistory("?period=week")
	require.Len(t, week.Buckets, 1)
	assert.Equal(t, week.Slots[1].Start, week.Buckets[0].Start, "10:00 UTC on Monday is Tuesday at UTC+14")
	assert.Equal(t, 10.0, week.TotalWhOut)
}

func TestHistoryIsTheSameOnEveryPhone(t *testing.T) {
	h := startHistoryTest(t)
	h.reportOutputs(600, 600)
	h.server.Restart()
	first := h.getHistory("?period=week")

	h.owner = h.server.SignIn(ownerEmail)

	assert.Equal(t, first, h.getHistory("?period=week"))
}

func TestHistorySurvivesJoiningANewRouter(t *testing.T) {
	h := startHistoryTest(t)
	h.reportOutputs(600, 600)

	h.station.Dial(h.server.Client)
	h.owner.Claim(h.station.Serial, h.station.ReportClaimSecret()).RequireStatus(http.StatusOK)

	assert.Equal(t, 10.0, h.getFlushedWhOut())
}

func TestHistoryDoesNotPassToTheNextOwnerAfterAFactoryReset(t *testing.T) {
	h := startHistoryTest(t)
	h.reportOutputs(600, 600)
	reset := h.station.NewHandshake()
	reset.FactoryReset = new(true)
	h.station.SendHandshake(reset)

	h.owner = h.server.SignIn(guestEmail)
	claimed := h.owner.Claim(h.station.Serial, h.station.ReportClaimSecret())
	h.station.ID = harness.Decode[api.Station](claimed, http.StatusCreated).ID
	h.reportOutputs(60, 60)

	assert.Equal(t, 1.0, h.getFlushedWhOut())
}

func TestHistoryIsDeletedWithItsStation(t *testing.T) {
	h := startHistoryTest(t)
	h.reportOutputs(600, 600)
	require.Equal(t, 10.0, h.getFlushedWhOut())

	h.owner.Call(http.MethodDelete, "/stations/"+h.station.ID, nil).RequireStatus(http.StatusNoContent)

	assert.Zero(t, h.server.CountRows(t, "energy_buckets"))
}

func TestHistoryFollowsTheReportedFirmwareVersion(t *testing.T) {
	h := startHistoryTest(t)
	h.station.FirmwareVersion = "1.4.9"
	h.station.Connect(h.server.Client)
	h.reportOutputs(600, 600)
	h.callHistory("?period=day").RequireError(http.StatusConflict, api.ErrorCodeHistoryUnsupported)

	h.station.FirmwareVersion = "1.5.0"
	h.station.Connect(h.server.Client)
	h.reportOutputs(60, 60)

	assert.Equal(t, 1.0, h.getFlushedWhOut())
}

func TestHistoryExportIsACSVAttachment(t *testing.T) {
	h := startHistoryTest(t)
	h.reportOutputs(600, 600)
	h.server.Restart()

	response := h.callHistory("/export?startDate=2026-06-15&endDate=2026-06-21")

	assert.Equal(t, `attachment; filename="wattkeep-2026-06-15-to-2026-06-21.csv"`, response.Header.Get("Content-Disposition"))
	assert.Contains(t, string(response.Body), "\r\n2026-06-15 10:00,UTC+00:00,0.00,10.00\r\n")
}

func TestHistoryRefusesAnInvalidQuery(t *testing.T) {
	h := startHistoryTest(t)
	for _, suffix := range []string{
		"", "?period=year", "?period=day&date=2026-02-30", "?period=day&date=0000-01-01", "?period=day&date=today",
		"/export", "/export?startDate=2026-01-02&endDate=2026-01-01", "/export?startDate=2020-01-01&endDate=2026-01-01",
	} {
		assert.Equal(t, http.StatusBadRequest, h.callHistory(suffix).Status, suffix)
	}
}
