package energy

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
)

func TestRollingUpAgainAfterARestartAddsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	f.recordConnection(120, time.Hour)
	for range 2 {
		f.clock.Advance(24 * time.Hour)
		f.service = NewService(f.db, f.clock)
		f.rollUp()
	}

	assert.Equal(t, []float64{120}, f.listStoredDayWhOut())
	assert.Equal(t, 120.0, f.getHistory(api.HistoryPeriodMonth, testDate).TotalWhOut)
}

func TestRollUpCatchesUpAfterDowntime(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	f.rollUp()
	for _, wattsOut := range []float64{10, 20, 30} {
		f.recordConnection(wattsOut, time.Hour)
		f.clock.Advance(23 * time.Hour)
	}
	f.rollUp()

	assert.Equal(t, []float64{10, 20, 30}, f.listStoredDayWhOut())
}

func TestEnergyFlushedAfterItsDayWasRolledUpIsIncluded(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	f.recordConnection(120, time.Hour)
	f.reportOutput(f.openMeter(), 30, time.Hour)
	f.clock.Advance(24 * time.Hour)
	f.rollUp()
	f.flush()

	assert.Equal(t, 150.0, f.getHistory(api.HistoryPeriodWeek, testDate).TotalWhOut)
	f.rollUp()
	assert.Equal(t, []float64{150}, f.listStoredDayWhOut())
}

func TestATimeZoneChangeMovesEnergyBetweenDaysAndKeepsTheTotal(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "Asia/Kolkata", "2026-06-02T23:00:00+05:30")
	f.recordConnection(100, 2*time.Hour)
	f.clock.Advance(48 * time.Hour)
	f.rollUp()
	require.Equal(t, []float64{100, 100}, f.listStoredDayWhOut())

	f.setTimeZone("America/Denver")

	assert.Equal(t, []float64{200}, listWhOut(f.getHistory(api.HistoryPeriodWeek, testDate).Buckets))
	f.rollUp()
	assert.Equal(t, []float64{200}, f.listStoredDayWhOut())
}

func TestHoursFromAnotherTimeZoneStartOnTheCurrentZonesHours(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "Asia/Kolkata", "2026-06-01T10:30:00Z")
	f.recordConnection(120, 15*time.Minute)
	f.setTimeZone("UTC")
	f.recordConnection(120, 15*time.Minute)

	buckets := f.getHistory(api.HistoryPeriodDay, testDate).Buckets
	require.Equal(t, []float64{60}, listWhOut(buckets))
	assert.Equal(t, parseTime(t, testStart), buckets[0].Start)
}

func TestOnlyExpiredFlushIDsAreDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	f.recordConnection(120, time.Minute)
	f.clock.Advance(flushRetention)
	f.recordConnection(120, time.Minute)
	require.NoError(t, f.service.DeleteExpiredFlushes(t.Context()))

	var flushTimes []time.Time
	require.NoError(t, f.db.Model(&flushRow{}).Pluck("flushed_at", &flushTimes).Error)
	assert.Equal(t, []time.Time{f.clock.Now()}, flushTimes)
}
