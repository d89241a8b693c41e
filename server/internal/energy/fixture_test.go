package energy

import (
	"log/slog"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/station"
	"wattkeep/server/test/testdb"
)

const reportInterval = 10 * time.Second

// fixture is one station with a recorder and a service on a fake clock.
type fixture struct {
	t        testing.TB
	db       *gorm.DB
	clock    *clockwork.FakeClock
	station  station.Station
	recorder *Recorder
	service  *Service
}

func newFixture(t testing.TB, timeZone, now string) *fixture {
	db := testdb.New(t)
	ownerID := testdb.InsertUser(t, db, "owner@example.com")
	return newStationFixture(t, db, ownerID, timeZone, parseTime(t, now))
}

func newStationFixture(t testing.TB, db *gorm.DB, ownerID, timeZone string, now time.Time) *fixture {
	clock := clockwork.NewFakeClockAt(now)
	f := &fixture{t: t, db: db, clock: clock, service: NewService(db, clock)}
	require.NoError(t, db.Take(&f.station, "id = ?", testdb.InsertStation(t, db, ownerID, "WK-1500")).Error)
	f.setTimeZone(timeZone)
	f.replaceRecorder()
	return f
}

func parseTime(t testing.TB, text string) time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return instant.UTC()
}

func parseDate(t testing.TB, text string) time.Time {
	return parseTime(t, text+"T00:00:00Z")
}

func loadZone(t testing.TB, name string) *time.Location {
	zone, err := time.LoadLocation(name)
	require.NoError(t, err)
	return zone
}

func (f *fixture) setTimeZone(name string) {
	require.NoError(f.t, f.db.Model(&f.station).Update("time_zone", name).Error)
}

// replaceRecorder discards what is in memory, as the end of a process does.
func (f *fixture) replaceRecorder() {
	f.recorder = NewRecorder(f.db, f.clock, slog.New(slog.DiscardHandler))
}

func (f *fixture) openMeter() *Meter {
	return f.recorder.OpenMeter(f.station.ID)
}

// reportOutput records a frame now and after each reportInterval until duration has passed.
func (f *fixture) reportOutput(meter *Meter, wattsOut float64, duration time.Duration) {
	meter.Record(f.clock.Now(), 0, wattsOut)
	for range duration / reportInterval {
		f.clock.Advance(reportInterval)
		meter.Record(f.clock.Now(), 0, wattsOut)
	}
}

// recordConnection reports wattsOut for duration on a connection of its own, and flushes it.
func (f *fixture) recordConnection(wattsOut float64, duration time.Duration) {
	meter := f.openMeter()
	f.reportOutput(meter, wattsOut, duration)
	meter.Close()
	f.flush()
}

func (f *fixture) flush() {
	require.NoError(f.t, f.recorder.Flush(f.t.Context()))
}

func (f *fixture) rollUp() {
	require.NoError(f.t, f.service.RollUp(f.t.Context()))
}

func (f *fixture) getHistory(period api.HistoryPeriod, date string) api.History {
	history, err := f.service.GetHistory(f.t.Context(), f.station, period, &types.Date{Time: parseDate(f.t, date)})
	require.NoError(f.t, err)
	return history
}

func (f *fixture) getDayWhOut(date string) float64 {
	return f.getHistory(api.HistoryPeriodDay, date).TotalWhOut
}

// listStoredDayWhOut returns the day rows themselves, which GetHistory may substitute with hour rows.
func (f *fixture) listStoredDayWhOut() []float64 {
	days, err := findBuckets(f.db, f.station.ID, api.BucketPeriodDay, time.Unix(0, 0), f.clock.Now())
	require.NoError(f.t, err)
	return listWhOut(toAPIBuckets(days, f.station.ID, api.BucketPeriodDay))
}

func (f *fixture) execute(statement string, args ...any) {
	require.NoError(f.t, f.db.Exec(statement, args...).Error)
}

func listWhOut(buckets []api.EnergyBucket) []float64 {
	values := make([]float64, len(buckets))
	for index, source := range buckets {
		values[index] = source.WhOut
	}
	return values
}
