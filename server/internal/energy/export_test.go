package energy

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTheExportTellsARepeatedHourApartByItsOffset(t *testing.T) {
	t.Parallel()
	f := newFixture(t, "America/Denver", "2026-11-01T01:00:00-06:00")
	f.recordConnection(100.5, 90*time.Minute)
	date := parseDate(t, "2026-11-01")

	content, err := f.service.ExportCSV(t.Context(), f.station, date, date)

	require.NoError(t, err)
	assert.Equal(t, "Local time,UTC offset,Energy in (Wh),Energy out (Wh)\r\n"+
		"2026-11-01 01:00,UTC-06:00,0.00,100.50\r\n"+
		"2026-11-01 01:00,UTC-07:00,0.00,50.25\r\n", string(content))
}

func TestAnExportOf400DaysIsAllowed(t *testing.T) {
	assert.NoError(t, validateExportDates(parseDate(t, "2026-01-01"), parseDate(t, "2027-02-04")))
}

func TestAnInvalidExportRangeNamesItsCause(t *testing.T) {
	cases := []struct{ startDate, endDate, expected string }{
		{"2026-01-01", "2027-02-05", "endDate must end a range of at most 400 days"},
		{"2026-01-02", "2026-01-01", "endDate must not be before startDate"},
		{"0001-01-01", "0001-01-02", "startDate must be in the years 2000 to 2999"},
	}
	for _, c := range cases {
		assert.ErrorContains(t, validateExportDates(parseDate(t, c.startDate), parseDate(t, c.endDate)), c.expected)
	}
}
