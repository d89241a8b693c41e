package blackbox

import (
	"encoding/json"
	"maps"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

func TestLiveFrameReachesThePhoneStampedByTheServer(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	phone := owner.ConnectPhone(station.ID)
	station.Report.WattsOut = 120

	station.SendReport()

	assert.Equal(t, api.TelemetryMessage{Type: api.TelemetryMessageTypeTelemetry, Telemetry: api.Telemetry{
		StationID: station.ID, TS: server.Now(), SocPct: 60, WattsOut: 120, WhRemaining: 600, TempC: new(25.0),
		InputSource: api.InputSourceNone, ProfileID: api.ProfileIDMax, MaxChargePct: 100, Ports: station.Report.Ports,
	}}, phone.ReceiveTelemetry())
}

func TestFrameWithAWrongClockIsLive(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	phone := owner.ConnectPhone(station.ID)

	for _, timestamp := range []string{"2036-01-01T00:00:00Z", "1970-01-01T00:00:00Z"} {
		server.Clock.Advance(10 * time.Second)
		sendReportWith(t, station, map[string]any{"ts": timestamp})

		assert.Equal(t, server.Now(), receiveLastFrame(t, phone).TS)
	}
}

func TestSilentStationIsOfflineAfter60SecondsWithItsTrueAge(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	station.SendReport()

	server.Clock.Advance(59 * time.Second)
	assert.Equal(t, api.ConnectionKindRemote, owner.ListStations()[0].Connection)

	server.Clock.Advance(time.Second)
	listed := owner.ListStations()[0]
	assert.Equal(t, api.ConnectionKindOffline, listed.Connection)
	assert.Equal(t, &harness.StartTime, listed.LastSeenAt)
	assert.Equal(t, new(int64(60_000)), listed.LastSeenAgeMs)
	assert.Nil(t, listed.Network)
	assert.Equal(t, int64(60_000), owner.ConnectPhone(station.ID).ReceiveTelemetry().AgeMs)
}

func TestSnapshotOfADisconnectedStationIsItsLastFrame(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	station.ReportCharge(60)
	station.ReportCharge(59)

	disconnect(t, server, station)

	assert.Equal(t, 59, owner.ConnectPhone(station.ID).ReceiveTelemetry().Telemetry.SocPct)
}

func TestSnapshotSurvivesARestartAndAReconnect(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	station.ReportCharge(60)
	station.ReportCharge(59)
	server.Restart()
	server.Clock.Advance(time.Hour)
	station.Connect(server.Client)

	snapshot := owner.ConnectPhone(station.ID).ReceiveTelemetry()

	assert.Equal(t, 59, snapshot.Telemetry.SocPct)
	assert.Equal(t, time.Hour.Milliseconds(), snapshot.AgeMs)
}

func TestChargeFallsToZero(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	phone := owner.ConnectPhone(station.ID)

	for _, socPct := range []int{2, 1, 0} {
		station.ReportCharge(float64(socPct))
		assert.Equal(t, socPct, receiveLastFrame(t, phone).SocPct)
	}
}

func TestGlitchIsDroppedAndCountedAndRaisesNoAlert(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		glitch map[string]any
		reason string
	}{
		"socPct of 0":       {map[string]any{"socPct": 0}, "soc_jump"},
		"wattsOut of 65535": {map[string]any{"wattsOut": 65535}, "out_of_range"},
		"null whRemaining":  {map[string]any{"whRemaining": nil}, "out_of_range"},
		"socPct as text":    {map[string]any{"socPct": "0"}, "malformed"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, owner, station := startWithStation(t)
			station.ReportCharge(78)
			phone := owner.ConnectPhone(station.ID)
			phone.ReceiveTelemetry()

			sendReportWith(t, station, test.glitch)
			assert.Empty(t, harness.ReceiveAll[api.TelemetryMessage](phone.Socket, "telemetry"))
			assert.EqualValues(t, 1, server.GetMetric(`wattkeep_frames_dropped_total{reason="`+test.reason+`"}`))

			station.ReportCharge(77)
			assert.Equal(t, 77, phone.ReceiveTelemetry().Telemetry.SocPct)
			server.Stop()
			assert.Zero(t, server.CountRows(t, "notifications"))
		})
	}
}

func TestImplausibleTemperatureBecomesNullAndRaisesNoAlert(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	phone := owner.ConnectPhone(station.ID)

	sendReportWith(t, station, map[string]any{"tempC": -7})
	assert.Equal(t, new(-7.0), receiveLastFrame(t, phone).TempC)

	sendReportWith(t, station, map[string]any{"tempC": 255})
	assert.Nil(t, receiveLastFrame(t, phone).TempC)
	server.Stop()
	assert.Zero(t, server.CountRows(t, "notifications"))
}

func TestUnsubscribedPhoneGetsNoFrames(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	leavingPhone, stayingPhone := owner.ConnectPhone(station.ID, station.ID), owner.ConnectPhone(station.ID)

	leavingPhone.Send(api.UnsubscribeMessage{Type: api.UnsubscribeMessageTypeUnsubscribe, StationID: station.ID})
	leavingPhone.Sync()
	station.SendReport()

	assert.Empty(t, harness.ReceiveAll[api.TelemetryMessage](leavingPhone.Socket, "telemetry"))
	assert.Len(t, harness.ReceiveAll[api.TelemetryMessage](stayingPhone.Socket, "telemetry"), 1)
}

// sendReportWith sends the station's report with fields that the typed report cannot hold.
func sendReportWith(t *testing.T, station *harness.Station, overrides map[string]any) {
	t.Helper()
	encoded, err := json.Marshal(station.Report)
	require.NoError(t, err)
	var report map[string]any
	require.NoError(t, json.Unmarshal(encoded, &report))
	maps.Copy(report, overrides)
	station.Send(map[string]any{"type": "telemetry", "telemetry": report})
	station.Sync()
}
