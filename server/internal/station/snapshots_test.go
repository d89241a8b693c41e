package station

import (
	"context"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/testdb"
)

var receivedAt = time.Date(2026, time.June, 15, 10, 0, 0, 0, time.UTC)

func insertStations(t *testing.T) (db *gorm.DB, firstID, secondID string) {
	db = testdb.New(t)
	ownerID := testdb.InsertUser(t, db, "owner@example.com")
	return db, testdb.InsertStation(t, db, ownerID, "WK-500"), testdb.InsertStation(t, db, ownerID, "WK-500")
}

func newWriter(db *gorm.DB, clock clockwork.Clock, frames ...*api.Telemetry) *SnapshotWriter {
	writer := NewSnapshotWriter(db, clock, slog.New(slog.DiscardHandler))
	for _, frame := range frames {
		writer.Put(frame)
	}
	return writer
}

// stopWriter makes writer do only its final write.
func stopWriter(writer *SnapshotWriter) {
	ctx, cancel := context.WithCancel(context.Background())
	cancel()
	writer.Run(ctx)
}

func readStation(t *testing.T, db *gorm.DB, stationID string) Station {
	station, err := takeStation(db.Where("id = ?", stationID))
	assert.NoError(t, err)
	return station
}

func TestExpeditedFrameIsWrittenAtOnceAndOthersAtTheInterval(t *testing.T) {
	t.Parallel()
	db, urgentID, otherID := insertStations(t)
	clock := clockwork.NewFakeClock()
	writer := newWriter(db, clock, &api.Telemetry{StationID: urgentID, TS: receivedAt}, &api.Telemetry{StationID: otherID, TS: receivedAt})
	var running sync.WaitGroup
	running.Go(func() { writer.Run(t.Context()) })
	t.Cleanup(running.Wait)
	waitUntilWritten := func(stationID string) {
		require.Eventually(t, func() bool { return readStation(t, db, stationID).LastSeenAt != nil }, 30*time.Second, 5*time.Millisecond)
	}

	writer.Expedite(urgentID)
	waitUntilWritten(urgentID)
	assert.Nil(t, readStation(t, db, otherID).LastSeenAt)

	clock.Advance(30 * time.Second)
	waitUntilWritten(otherID)
}

func TestOlderFrameFromAnotherInstanceDoesNotReplaceANewerOne(t *testing.T) {
	t.Parallel()
	db, stationID, _ := insertStations(t)
	newer := &api.Telemetry{StationID: stationID, TS: receivedAt.Add(time.Millisecond), SocPct: 59}

	stopWriter(newWriter(db, clockwork.NewFakeClock(), newer))
	stopWriter(newWriter(db, clockwork.NewFakeClock(), &api.Telemetry{StationID: stationID, TS: receivedAt, SocPct: 60}))

	stored := readStation(t, db, stationID)
	assert.Equal(t, newer, stored.LastTelemetry)
	assert.Equal(t, &newer.TS, stored.LastSeenAt)
}

func TestFailedWriteKeepsTheFrameReadableAndIsRepeated(t *testing.T) {
	t.Parallel()
	db, stationID, _ := insertStations(t)
	frame := &api.Telemetry{StationID: stationID, TS: receivedAt}
	writer := newWriter(db, clockwork.NewFakeClock(), frame, &api.Telemetry{StationID: "removed", TS: receivedAt})

	require.NoError(t, db.Exec("RENAME TABLE stations TO unavailable").Error)
	stopWriter(writer)
	assert.Equal(t, frame, writer.GetLastFrame(Station{ID: stationID}))

	require.NoError(t, db.Exec("RENAME TABLE unavailable TO stations").Error)
	stopWriter(writer)
	assert.Equal(t, frame, readStation(t, db, stationID).LastTelemetry)
}
