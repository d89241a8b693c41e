package faults

import (
	"errors"
	"slices"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

const (
	// streamWatts is one watt-hour a second, so stored energy reads as a duration.
	streamWatts = 3600
	// streamInterval is within the limit of 20 messages a second.
	streamInterval = 70 * time.Millisecond
	// roundingTolerance is far below one streamInterval, so a lost or repeated frame exceeds it.
	roundingTolerance = 5 * time.Millisecond
)

// stream is a station that reports a constant load in the background.
type stream struct {
	station    *harness.Station
	deployment *deployment
	// firstFrameAt is the server's time of receipt.
	firstFrameAt time.Time
	closeCode    chan int
}

// startStream adds a station to the owner's profile and connects it.
func (d *deployment) startStream() *stream {
	d.t.Helper()
	s := &stream{station: d.owner.AddStation(historyModel), deployment: d}
	s.station.Report.WattsOut = streamWatts
	s.station.SendReport()
	stations := d.owner.ListStations()
	s.firstFrameAt = *stations[slices.IndexFunc(stations, func(listed api.Station) bool { return listed.ID == s.station.ID })].LastSeenAt
	s.connect()
	return s
}

func (s *stream) connect() {
	t := s.deployment.t
	t.Helper()
	conn, _ := s.deployment.server.Dial("/ws/station", harness.NewBasicAuthHeader(s.station.Serial, s.station.Secret))
	require.NoError(t, conn.WriteJSON(s.station.NewHandshake()))
	skipToMessage(t, conn, "handshakeAck")
	s.closeCode = watchCloseCode(conn)
	go sendPeriodically(conn, api.StationTelemetryMessage{Type: api.StationTelemetryMessageTypeTelemetry, Telemetry: s.station.Report})
}

// getStoredDuration returns how much of the stream the hour rows hold.
func (s *stream) getStoredDuration() time.Duration {
	var wattHours float64
	require.NoError(s.deployment.t, s.deployment.DB.Raw(
		"SELECT COALESCE(SUM(wh_out), 0) FROM energy_buckets WHERE station_id = ? AND period = 'hour'", s.station.ID).Scan(&wattHours).Error)
	return time.Duration(wattHours / streamWatts * float64(time.Hour))
}

func (s *stream) getStoredLastSeenAt() time.Time {
	var lastSeenAt time.Time
	require.NoError(s.deployment.t, s.deployment.DB.Raw("SELECT last_seen_at FROM stations WHERE id = ?", s.station.ID).Scan(&lastSeenAt).Error)
	return lastSeenAt
}

// requireExactEnergy requires the energy from the first frame to the last, once. The server must have exited.
func (s *stream) requireExactEnergy() {
	s.deployment.t.Helper()
	expected := s.getStoredLastSeenAt().Sub(s.firstFrameAt)
	require.InDelta(s.deployment.t, expected.Seconds(), s.getStoredDuration().Seconds(), roundingTolerance.Seconds())
}

// receiveFrameAfter returns the time of the first frame on phone that is later than instant.
func receiveFrameAfter(phone *harness.Phone, instant time.Time) time.Time {
	for {
		if receivedAt := phone.ReceiveTelemetry().Telemetry.TS; receivedAt.After(instant) {
			return receivedAt
		}
	}
}

// sendPeriodically sends message every streamInterval until the connection fails.
func sendPeriodically(conn *websocket.Conn, message any) {
	for range time.Tick(streamInterval) {
		if conn.WriteJSON(message) != nil {
			return
		}
	}
}

func skipToMessage(t *testing.T, conn *websocket.Conn, messageType string) {
	t.Helper()
	var message struct{ Type string }
	for message.Type != messageType {
		require.NoError(t, conn.ReadJSON(&message))
	}
}

// watchCloseCode discards the messages of conn, and returns a channel that receives its close code.
func watchCloseCode(conn *websocket.Conn) chan int {
	closeCode := make(chan int, 1)
	go func() {
		var err error
		for err == nil {
			_, _, err = conn.ReadMessage()
		}
		if closeErr, ok := errors.AsType[*websocket.CloseError](err); ok {
			closeCode <- closeErr.Code
			return
		}
		closeCode <- websocket.CloseAbnormalClosure
	}()
	return closeCode
}
