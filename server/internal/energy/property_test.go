package energy

import (
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/testdb"
)

const (
	seedCount  = 24
	frameCount = 6000
)

// Each scenario starts up to two days before an offset transition or the end of a month.
var scenarios = []struct{ zone, date string }{
	{"UTC", "2027-01-01"},
	{"Asia/Kolkata", "2026-07-01"},
	{"Asia/Kathmandu", "2028-03-01"},
	{"America/Denver", "2026-03-08"},
	{"America/Denver", "2026-11-01"},
	{"America/St_Johns", "2026-11-01"},
	{"America/Santiago", "2026-09-06"},
	{"America/Havana", "2026-11-01"},
	{"Europe/Berlin", "2026-03-29"},
	{"Australia/Lord_Howe", "2026-04-05"},
	{"Pacific/Chatham", "2026-09-27"},
	{"Pacific/Kiritimati", "2026-05-01"},
}

// energyByDate maps a local date to its watt-hours in and out.
type energyByDate map[string][2]float64

func (e energyByDate) add(date string, whIn, whOut float64) {
	e[date] = [2]float64{e[date][0] + whIn, e[date][1] + whOut}
}

func TestHoursDaysAndMonthsMatchAnIndependentIntegral(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	ownerID := testdb.InsertUser(t, db, "owner@example.com")
	for seed := range uint64(seedCount) {
		scenario := scenarios[seed%uint64(len(scenarios))]
		t.Run(fmt.Sprintf("seed %d in %s", seed, scenario.zone), func(t *testing.T) {
			random := rand.New(rand.NewPCG(seed, 0))
			start := parseDate(t, scenario.date).Add(-time.Duration(random.IntN(48*3600)) * time.Second)
			f := newStationFixture(t, db, ownerID, scenario.zone, start)
			t.Cleanup(func() { f.execute("DELETE FROM stations WHERE id = ?", f.station.ID) })

			expected := integrateBySecond(replayRandomFrames(f, random), loadZone(t, scenario.zone))

			assertHistoryMatches(t, f, expected)
		})
	}
}

// replayRandomFrames records frames with random gaps, reconnects, restarts, flushes and roll-ups.
func replayRandomFrames(f *fixture, random *rand.Rand) []sample {
	var frames []sample
	meter := f.openMeter()
	for range frameCount {
		frame := sample{f.clock.Now(), random.Float64() * 1500, random.Float64() * 2000}
		frames = append(frames, frame)
		meter.Record(frame.ReceivedAt, frame.WattsIn, frame.WattsOut)
		f.clock.Advance(time.Duration(1+random.IntN(65)) * time.Second)
		switch random.IntN(1200) {
		case 0:
			f.clock.Advance(time.Duration(random.IntN(12*3600)) * time.Second)
		case 1:
			f.flush()
		case 2:
			f.rollUp()
		case 3:
			meter.Close()
			meter = f.openMeter()
		case 4:
			meter.Close()
			f.flush()
			f.replaceRecorder()
			meter = f.openMeter()
		}
	}
	f.flush()
	return frames
}

// integrateBySecond shares no code with the package: it adds each second to the date on its clock.
func integrateBySecond(frames []sample, zone *time.Location) energyByDate {
	integral := energyByDate{}
	for index, next := range frames[1:] {
		held := frames[index]
		if next.ReceivedAt.Sub(held.ReceivedAt) > time.Minute {
			continue
		}
		for second := held.ReceivedAt; second.Before(next.ReceivedAt); second = second.Add(time.Second) {
			integral.add(second.In(zone).Format(time.DateOnly), held.WattsIn/3600, held.WattsOut/3600)
		}
	}
	return integral
}

func assertHistoryMatches(t *testing.T, f *fixture, expected energyByDate) {
	zone := loadZone(t, f.station.TimeZone)
	expectedMonths, hourSums, days := energyByDate{}, energyByDate{}, energyByDate{}
	for date, wh := range expected {
		expectedMonths.add(date[:len("2006-01")]+"-01", wh[0], wh[1])
		for _, hour := range f.getHistory(api.HistoryPeriodDay, date).Buckets {
			hourSums.add(date, hour.WhIn, hour.WhOut)
		}
	}
	months := energyByDate{}
	for firstDate := range expectedMonths {
		month := f.getHistory(api.HistoryPeriodMonth, firstDate)
		months.add(firstDate, month.TotalWhIn, month.TotalWhOut)
		for _, day := range month.Buckets {
			days.add(day.Start.In(zone).Format(time.DateOnly), day.WhIn, day.WhOut)
		}
	}
	assertSameEnergy(t, expected, hourSums, "sum of hours")
	assertSameEnergy(t, expected, days, "day")
	assertSameEnergy(t, expectedMonths, months, "month")
}

// assertSameEnergy allows only the rounding of 25 buckets, which is far less than 0.1 % of a day.
func assertSameEnergy(t *testing.T, expected, actual energyByDate, label string) {
	assert.Len(t, actual, len(expected), label)
	for date, wh := range expected {
		actualWh := actual[date]
		assert.InDeltaSlice(t, wh[:], actualWh[:], 25*0.0005, "%s of %s", label, date)
	}
}
