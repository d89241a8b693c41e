// Package alert evaluates each station's alert rules against its telemetry and
// stores a notification whenever one fires.
package alert

import (
	"time"

	"wattkeep/server/internal/api"
)

const (
	// minFiringInterval is the shortest time between two firings of one rule.
	minFiringInterval = 15 * time.Minute
	// clearDuration is how long a condition must be false to re-arm its rule.
	clearDuration = 2 * time.Minute
)

// Rule is one alert type of one station: the user's settings and the firing state.
type Rule struct {
	ID        string
	StationID string        `gorm:"primaryKey"`
	Type      api.AlertType `gorm:"primaryKey"`

	// Threshold is nil for a type that has none.
	Threshold *int
	Enabled   bool
	// Revision starts at 1 and increases with each change of Threshold or Enabled.
	Revision int

	Armed       bool
	LastFiredAt *time.Time
	// HasSeenMains is set on an outage rule once the station has been on mains
	// while the rule was enabled. A station that only uses solar has no outage.
	HasSeenMains bool
}

// TableName names the table for GORM.
func (Rule) TableName() string { return "alert_rules" }

func (r *Rule) canFire(now time.Time) bool {
	return r.Enabled && r.Armed && (r.LastFiredAt == nil || now.Sub(*r.LastFiredAt) >= minFiringInterval)
}

// applySettings changes the user's settings. A nil threshold keeps the current one.
func (r *Rule) applySettings(enabled bool, threshold *int) {
	r.Revision++
	r.Enabled = enabled
	r.HasSeenMains = r.HasSeenMains && enabled
	if threshold != nil {
		r.Threshold = threshold
	}
}

// compareLastFiring orders two copies of a rule by their last firing; a copy that never fired is first.
func (r *Rule) compareLastFiring(other *Rule) int {
	var own, others time.Time
	if r.LastFiredAt != nil {
		own = *r.LastFiredAt
	}
	if other.LastFiredAt != nil {
		others = *other.LastFiredAt
	}
	return own.Compare(others)
}
