package telemetry

import (
	"errors"
	"time"

	"wattkeep/server/internal/api"
)

const (
	// OfflineAfter is the age of the last frame from which a station counts as offline.
	OfflineAfter = 60 * time.Second

	maxSocStepPct = 20
	jumpWindow    = 30 * time.Second
)

// The reasons for which a Filter drops a report.
var (
	ErrOutOfRange = errors.New("a value is missing or out of range")
	ErrSocJump    = errors.New("socPct jumped and the previous frame does not confirm it")
)

// Ratings are the nominal limits of a model.
type Ratings struct {
	CapacityWh   int
	RatedOutputW int
}

// Filter validates the reports of one station in order. It is not safe for concurrent use.
type Filter struct {
	ratings      Ratings
	lastAccepted *api.Telemetry
	// unconfirmed is the previous frame, when that was dropped as a jump.
	unconfirmed *api.Telemetry
}

// NewFilter returns a Filter that continues from lastAccepted, which may be nil.
func NewFilter(ratings Ratings, lastAccepted *api.Telemetry) Filter {
	return Filter{ratings: ratings, lastAccepted: lastAccepted}
}

// Accept returns the frame for report, stamped with stationID and receivedAt, or the reason to drop it.
func (f *Filter) Accept(report *api.TelemetryReport, stationID string, receivedAt time.Time) (*api.Telemetry, error) {
	previous := f.unconfirmed
	f.unconfirmed = nil

	frame, isValid := normalizeReport(report, f.ratings)
	if !isValid {
		return nil, ErrOutOfRange
	}
	normalizeSettings(frame, f.lastAccepted)
	frame.StationID = stationID
	frame.TS = receivedAt.UTC().Truncate(time.Millisecond)

	if f.isJump(frame) && (previous == nil || !isSocClose(frame, previous)) {
		f.unconfirmed = frame
		return nil, ErrSocJump
	}
	f.lastAccepted = frame
	return frame, nil
}

// GetLastAccepted returns the newest accepted frame, or nil.
func (f *Filter) GetLastAccepted() *api.Telemetry {
	return f.lastAccepted
}

func (f *Filter) isJump(frame *api.Telemetry) bool {
	last := f.lastAccepted
	return last != nil && frame.TS.Sub(last.TS) < jumpWindow && !isSocClose(frame, last)
}

func isSocClose(left, right *api.Telemetry) bool {
	return max(left.SocPct-right.SocPct, right.SocPct-left.SocPct) <= maxSocStepPct
}
