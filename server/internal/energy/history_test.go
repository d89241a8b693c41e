package energy

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
)

func TestEnergyIsSplitAtLocalMidnightInAHalfHourZone(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "Asia/Kolkata", "2026-06-01T23:30:00+05:30")
	f.recordConnection(120, time.Hour)

	assert.Equal(t, []float64{60, 60}, []float64{f.getDayWhOut("2026-06-01"), f.getDayWhOut("2026-06-02")})
}

func TestADaylightSavingDayHasItsRealLength(t *testing.T) {
	t.Parallel()
	for date, hourCount := range map[string]int{"2026-03-08": 23, "2026-11-01": 25} {
		t.Run(date, func(t *testing.T) {
			f := newFixture(t, "America/Denver", date+"T00:00:00Z")
			f.recordConnection(100, 48*time.Hour)
			f.rollUp()

			history := f.getHistory(api.HistoryPeriodDay, date)
			assert.Len(t, history.Slots, hourCount)
			assert.Len(t, history.Buckets, hourCount)
			assert.Equal(t, float64(100*hourCount), history.TotalWhOut)
			assert.Equal(t, history.TotalWhOut, f.listStoredDayWhOut()[1])
		})
	}
}

func TestAnHourAtZeroWattsHasABucketAndAnHourWithoutFramesHasNone(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	f.recordConnection(0, time.Hour)

	history := f.getHistory(api.HistoryPeriodDay, testDate)
	assert.Equal(t, []api.EnergyBucket{
		{StationID: f.station.ID, Period: api.BucketPeriodHour, Start: history.Slots[10].Start},
	}, history.Buckets)
}

func TestAWeekCombinesRolledUpDaysWithTheCurrentHour(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	f.recordConnection(120, time.Hour)
	f.clock.Advance(48 * time.Hour)
	f.rollUp()
	f.reportOutput(f.openMeter(), 120, 10*time.Minute)
	f.flush()

	assert.Equal(t, []float64{120, 20}, listWhOut(f.getHistory(api.HistoryPeriodWeek, testDate).Buckets))
}

func TestTheDefaultDateIsTheStationsOwnDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "Asia/Tokyo", "2026-06-01T20:00:00Z")

	history, err := f.service.GetHistory(t.Context(), f.station, api.HistoryPeriodDay, nil)

	require.NoError(t, err)
	assert.Equal(t, "2026-06-02", history.Today.String())
	assert.Equal(t, api.HistorySlot{
		Start: parseTime(t, "2026-06-02T00:00:00+09:00"), LocalDate: history.Today, LocalTime: "00:00",
	}, history.Slots[0])
}

func TestEligibilityFollowsTheModelAndTheFirmwareVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "UTC", testStart)
	cases := []struct {
		model, firmwareVersion string
		isEligible             bool
	}{
		{"WK-1500", "v1.5", true},
		{"WK-1500", "1.5.7-beta", true},
		{"WK-1500", "v1.2", false},
		{"WK-1500", "", false},
		{"WK-1000", "9.0.0", false},
	}
	for _, c := range cases {
		f.station.Model, f.station.FirmwareVersion = c.model, c.firmwareVersion
		_, err := f.service.GetHistory(t.Context(), f.station, api.HistoryPeriodDay, nil)
		assert.Equal(t, !c.isEligible, apierror.HasCode(err, api.ErrorCodeHistoryUnsupported), c)
	}
}
