package energy

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
)

const (
	testDate  = "2026-06-01"
	testStart = "2026-06-01T10:00:00Z"
)

func TestWattsAreHeldUntilTheNextFrame(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	meter := f.openMeter()
	meter.Record(f.clock.Now(), 600, 120)
	meter.Record(f.clock.Now().Add(time.Minute), 0, 3000)
	f.flush()

	history := f.getHistory(api.HistoryPeriodDay, testDate)
	assert.Equal(t, []float64{10, 2}, []float64{history.TotalWhIn, history.TotalWhOut})
}

func TestAGapOverAMinuteAddsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	meter := f.openMeter()
	f.reportOutput(meter, 300, 10*time.Minute)
	f.clock.Advance(5*time.Hour + 50*time.Minute)
	f.reportOutput(meter, 300, 10*time.Minute)
	f.flush()

	assert.Equal(t, []float64{50, 50}, listWhOut(f.getHistory(api.HistoryPeriodDay, testDate).Buckets))
}

func TestAReconnectWithinAMinuteOfARestartLosesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	f.recordConnection(360, time.Minute)
	f.replaceRecorder()
	f.clock.Advance(time.Minute)
	f.recordConnection(0, time.Minute)

	assert.Equal(t, 12.0, f.getDayWhOut(testDate))
}

func TestAReconnectAfterMoreThanAMinuteAddsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	f.recordConnection(360, time.Minute)
	f.clock.Advance(time.Minute + time.Millisecond)
	f.recordConnection(0, time.Minute)

	assert.Equal(t, 6.0, f.getDayWhOut(testDate))
}

func TestAReconnectAfterACrashCountsNothingTwice(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	f.recordConnection(360, reportInterval)
	f.reportOutput(f.openMeter(), 360, 2*reportInterval)
	f.flush()
	f.replaceRecorder()
	f.recordConnection(360, reportInterval)

	assert.Equal(t, 4.0, f.getDayWhOut(testDate))
}

func TestAFailedFlushIsRetriedWithTheEnergyMeasuredSince(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	meter := f.openMeter()
	f.execute("RENAME TABLE energy_buckets TO unavailable")
	f.reportOutput(meter, 120, 30*time.Minute)
	require.Error(t, f.recorder.Flush(t.Context()))
	f.reportOutput(meter, 120, 30*time.Minute)
	f.execute("RENAME TABLE unavailable TO energy_buckets")
	f.flush()

	assert.Equal(t, 120.0, f.getDayWhOut(testDate))
}

func TestRetryingACommittedFlushAddsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	f.reportOutput(f.openMeter(), 120, time.Hour)
	batch := flush{id: "flush-1", readings: f.recorder.takeAllReadings()}
	require.NoError(t, batch.write(t.Context(), f.db, f.clock.Now()))
	require.NoError(t, batch.write(t.Context(), f.db, f.clock.Now()))

	assert.Equal(t, 120.0, f.getDayWhOut(testDate))
}

func TestARemovedStationDoesNotBlockTheFlushOfOthers(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	f.reportOutput(f.recorder.OpenMeter("removed-station"), 500, time.Minute)
	f.recordConnection(120, time.Hour)

	assert.Equal(t, 120.0, f.getDayWhOut(testDate))
}

func TestRunFlushesAnOpenMeterEveryInterval(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	f.reportOutput(f.openMeter(), 120, time.Hour)
	startRecorder(t, f)
	f.clock.Advance(FlushInterval)

	waitForDayWhOut(t, f, 120)
}

func TestRunFlushesAClosedMeterAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	meter := f.openMeter()
	f.reportOutput(meter, 120, time.Hour)
	startRecorder(t, f)
	meter.Close()

	waitForDayWhOut(t, f, 120)
}

func startRecorder(t *testing.T, f *fixture) {
	var running sync.WaitGroup
	ctx, cancel := context.WithCancel(t.Context())
	running.Go(func() { f.recorder.Run(ctx) })
	t.Cleanup(func() { cancel(); running.Wait() })
	require.NoError(t, f.clock.BlockUntilContext(ctx, 1))
}

func waitForDayWhOut(t *testing.T, f *fixture, expected float64) {
	assert.Eventually(t, func() bool { return f.getDayWhOut(testDate) == expected }, 10*time.Second, 10*time.Millisecond)
}
