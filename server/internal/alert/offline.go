package alert

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"wattkeep/server/internal/api"
)

const (
	// offlineDelay is the time without telemetry after which the offline rule holds.
	offlineDelay = 5 * time.Minute
	// maxCheckGap is the longest time between two checks that still counts as uptime.
	maxCheckGap      = 90 * time.Second
	maxCheckDuration = 30 * time.Second
)

// offlineRule is an offline rule with the time at which its station was last heard from.
type offlineRule struct {
	Rule
	SeenAt time.Time
}

// CheckOfflineStations fires and re-arms the offline rules of all stations. It
// must run more often than maxCheckGap, on any instance.
func (e *Engine) CheckOfflineStations(ctx context.Context) error {
	// A query that hangs would otherwise keep the scheduler from starting the next check.
	ctx, cancel := context.WithTimeout(ctx, maxCheckDuration)
	defer cancel()
	now := e.clock.Now()
	upSince, err := recordUptime(e.db.WithContext(ctx), now)
	if err != nil {
		return err
	}
	// A frame after the firing makes the condition false for at least offlineDelay,
	// which exceeds clearDuration, so the rule can be re-armed at once.
	cleared, err := e.findOfflineRules(ctx, "NOT armed AND stations.last_seen_at > last_fired_at")
	if err != nil {
		return err
	}
	for _, found := range cleared {
		if err := e.store.storeTransition(ctx, transition{kind: transitionRearmed, rule: found.Rule}); err != nil {
			return err
		}
	}
	if now.Sub(upSince) < offlineDelay {
		return nil
	}
	return e.fireOfflineRules(ctx, now)
}

func (e *Engine) fireOfflineRules(ctx context.Context, now time.Time) error {
	holding, err := e.findOfflineRules(ctx, "armed AND "+seenAtColumn+" <= ?", now.Add(-offlineDelay))
	if err != nil {
		return err
	}
	for _, found := range holding {
		if !found.canFire(now) {
			continue
		}
		found.LastFiredAt = &now
		firing := transition{kind: transitionFired, rule: found.Rule, wording: describeOffline(now.Sub(found.SeenAt))}
		if err := e.store.storeTransition(ctx, firing); err != nil {
			return err
		}
	}
	return nil
}

const seenAtColumn = "COALESCE(stations.last_seen_at, stations.created_at)"

// findOfflineRules returns the enabled offline rules that match the SQL condition.
func (e *Engine) findOfflineRules(ctx context.Context, condition string, arguments ...any) ([]offlineRule, error) {
	var rules []offlineRule
	err := e.db.WithContext(ctx).Table("alert_rules").
		Select("alert_rules.*, "+seenAtColumn+" AS seen_at").
		Joins("JOIN stations ON stations.id = alert_rules.station_id").
		Where("type = ? AND enabled", api.AlertTypeOffline).Where(condition, arguments...).
		Scan(&rules).Error
	if err != nil {
		return nil, fmt.Errorf("find offline rules: %w", err)
	}
	return rules, nil
}

// recordUptime returns since when some instance has reached the database without
// a gap. Stations cannot report during a gap, so silence counts only after it.
func recordUptime(db *gorm.DB, now time.Time) (time.Time, error) {
	var upSince time.Time
	err := db.Exec(`
		INSERT INTO service_uptime (id, up_since, checked_at) VALUES (1, @now, @now)
		ON DUPLICATE KEY UPDATE up_since = IF(checked_at < @gapStart, @now, up_since), checked_at = @now`,
		map[string]any{"now": now, "gapStart": now.Add(-maxCheckGap)}).Error
	if err == nil {
		err = db.Raw("SELECT up_since FROM service_uptime").Scan(&upSince).Error
	}
	if err != nil {
		return time.Time{}, fmt.Errorf("record service uptime: %w", err)
	}
	return upSince, nil
}
