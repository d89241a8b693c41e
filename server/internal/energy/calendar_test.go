package energy

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestDateStartIsTheFirstInstantOfTheLocalDate(t *testing.T) {
	cases := []struct{ name, zone, date, expected string }{
		{"half-hour offset", "Asia/Kolkata", "2026-06-01", "2026-06-01T00:00:00+05:30"},
		{"skipped midnight west of UTC", "America/Santiago", "2026-09-06", "2026-09-06T01:00:00-03:00"},
		{"skipped midnight east of UTC", "Asia/Beirut", "2026-03-29", "2026-03-29T01:00:00+03:00"},
		{"repeated midnight", "America/Havana", "2026-11-01", "2026-11-01T00:00:00-04:00"},
		{"repeated last hour of the previous date", "America/Santiago", "2026-04-05", "2026-04-05T00:00:00-04:00"},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			assert.Equal(t, parseTime(t, c.expected), findDateStart(parseDate(t, c.date), loadZone(t, c.zone)))
		})
	}
}

func TestHourStartFollowsTheLocalClock(t *testing.T) {
	cases := []struct{ name, zone, instant, expected string }{
		{"quarter-hour offset", "Asia/Kathmandu", "2026-06-01T10:59:59+05:45", "2026-06-01T10:00:00+05:45"},
		{"first of a repeated hour", "America/Denver", "2026-11-01T01:30:00-06:00", "2026-11-01T01:00:00-06:00"},
		{"second of a repeated hour", "America/Denver", "2026-11-01T01:30:00-07:00", "2026-11-01T01:00:00-07:00"},
		{"half-hour transition", "Australia/Lord_Howe", "2026-10-04T02:50:00+11:00", "2026-10-04T02:30:00+11:00"},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			assert.Equal(t, parseTime(t, c.expected), findHourStart(parseTime(t, c.instant), loadZone(t, c.zone)))
		})
	}
}

func TestWeekRunsFromMondayToSunday(t *testing.T) {
	expected := dateRange{parseDate(t, "2025-12-29"), parseDate(t, "2026-01-04")}
	for date := expected.first; !date.After(expected.last); date = date.AddDate(0, 0, 1) {
		assert.Equal(t, expected, findWeek(date), date.Format(time.DateOnly))
	}
}

func TestMonthIncludesALeapDay(t *testing.T) {
	expected := dateRange{parseDate(t, "2028-02-01"), parseDate(t, "2028-02-29")}
	assert.Equal(t, expected, findMonth(parseDate(t, "2028-02-10")))
}
