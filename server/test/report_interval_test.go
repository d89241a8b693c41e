package blackbox

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

func TestStationIsAskedForFastReportsOnlyOnceAPhoneSubscribes(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	phone := owner.ConnectPhone()
	assert.Empty(t, receiveIntervals(station))

	phone.Subscribe(station.ID)

	assert.Equal(t, []api.SetReportIntervalMessage{
		{Type: api.SetReportIntervalMessageTypeSetReportInterval, IntervalMs: 1000, DurationMs: 90_000},
	}, receiveIntervals(station))
}

func TestReportIntervalIsRenewedOnlyForStationsWithASubscribedPhone(t *testing.T) {
	t.Parallel()
	server, owner, watched := startWithStation(t)
	abandoned := owner.AddStation("WK-500")
	owner.ConnectPhone(watched.ID)
	owner.ConnectPhone(abandoned.ID).Close()
	server.WaitForMetric(`wattkeep_connections{peer="phone"}`, 1)
	receiveIntervals(watched)
	receiveIntervals(abandoned)

	// The second renewal proves that the first has visited every station.
	for range 2 {
		server.Clock.Advance(30 * time.Second)
		harness.Receive[api.SetReportIntervalMessage](watched.Socket, "setReportInterval")
	}

	assert.Empty(t, receiveIntervals(abandoned))
}

func TestReconnectedStationIsAskedForFastReportsAtOnce(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	owner.ConnectPhone(station.ID)
	disconnect(t, server, station)

	station.Connect(server.Client)

	assert.Len(t, receiveIntervals(station), 1)
}

func receiveIntervals(station *harness.Station) []api.SetReportIntervalMessage {
	return harness.ReceiveAll[api.SetReportIntervalMessage](station.Socket, "setReportInterval")
}
