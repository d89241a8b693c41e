package energy

import "time"

// slotDuration is the resolution at which energy is integrated. Every UTC offset and offset
// transition in use is a multiple of it, so a slot lies within one local hour in any time zone.
const slotDuration = 15 * time.Minute

// maxOffsetTransition bounds how far time.Date can miss a midnight that is skipped or repeated.
const maxOffsetTransition = 3 * time.Hour

// A calendar date is represented throughout this package by its midnight in UTC.

// toLocalDate returns the calendar date of instant in zone.
func toLocalDate(instant time.Time, zone *time.Location) time.Time {
	year, month, day := instant.In(zone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// findDateStart returns the first instant of date in zone. It searches because some zones skip or
// repeat midnight, for which time.Date may return either neighbor.
func findDateStart(date time.Time, zone *time.Location) time.Time {
	year, month, day := date.Date()
	start := time.Date(year, month, day, 0, 0, 0, 0, zone).Add(-maxOffsetTransition)
	for toLocalDate(start, zone).Before(date) {
		start = start.Add(slotDuration)
	}
	return start.UTC()
}

// findDayStart returns the first instant of the local day that contains instant.
func findDayStart(instant time.Time, zone *time.Location) time.Time {
	return findDateStart(toLocalDate(instant, zone), zone)
}

// findHourStart returns the first instant of the local hour that contains instant. An offset
// transition begins a new hour, so a repeated hour has two starts.
func findHourStart(instant time.Time, zone *time.Location) time.Time {
	start := instant.Truncate(slotDuration).In(zone)
	for isSameLocalHour(start, start.Add(-slotDuration)) {
		start = start.Add(-slotDuration)
	}
	return start.UTC()
}

func isSameLocalHour(a, b time.Time) bool {
	_, offsetA := a.Zone()
	_, offsetB := b.Zone()
	return a.Hour() == b.Hour() && offsetA == offsetB
}

// dateRange is an inclusive range of calendar dates.
type dateRange struct {
	first, last time.Time
}

// findWeek returns the Monday to Sunday that contains date.
func findWeek(date time.Time) dateRange {
	daysSinceMonday := (int(date.Weekday()) + 6) % 7
	monday := date.AddDate(0, 0, -daysSinceMonday)
	return dateRange{monday, monday.AddDate(0, 0, 6)}
}

// findMonth returns the calendar month that contains date.
func findMonth(date time.Time) dateRange {
	first := date.AddDate(0, 0, 1-date.Day())
	return dateRange{first, first.AddDate(0, 1, -1)}
}

// findBounds returns the first instant of the range in zone and the first instant after it.
func (r dateRange) findBounds(zone *time.Location) (start, end time.Time) {
	return findDateStart(r.first, zone), findDateStart(r.last.AddDate(0, 0, 1), zone)
}

// listHourStarts returns the start of each local hour of the range.
func (r dateRange) listHourStarts(zone *time.Location) []time.Time {
	var starts []time.Time
	start, end := r.findBounds(zone)
	for slot := start; slot.Before(end); slot = slot.Add(slotDuration) {
		if findHourStart(slot, zone).Equal(slot) {
			starts = append(starts, slot)
		}
	}
	return starts
}

// listDayStarts returns the start of each local day of the range.
func (r dateRange) listDayStarts(zone *time.Location) []time.Time {
	var starts []time.Time
	for date := r.first; !date.After(r.last); date = date.AddDate(0, 0, 1) {
		starts = append(starts, findDateStart(date, zone))
	}
	return starts
}
