package alert

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/broker"
	"wattkeep/server/internal/database"
	"wattkeep/server/internal/station"
)

// monitorTimeout is how long an update waits for the instance that holds the station's socket.
const monitorTimeout = 2 * time.Second

// ListRules returns one rule of each type.
func (e *Engine) ListRules(ctx context.Context, owned station.Station) ([]Rule, error) {
	return findRules(e.db.WithContext(ctx), owned.ID, owned.GetModel().RatedOutputW)
}

// UpdateRules applies all of updates or none, and returns every rule. The
// station's next frame is evaluated with the result.
func (e *Engine) UpdateRules(ctx context.Context, owned station.Station, updates []api.AlertRuleUpdate) ([]Rule, error) {
	changes, err := parseUpdates(updates, owned.GetModel().RatedOutputW)
	if err != nil {
		return nil, err
	}
	// Listing creates the rows that the transaction locks.
	rules, err := e.ListRules(ctx, owned)
	if err != nil {
		return nil, err
	}
	err = database.Transact(ctx, e.db, func(tx *gorm.DB) error {
		locking := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate})
		if err := locking.Where("station_id = ?", owned.ID).Find(&rules).Error; err != nil {
			return err
		}
		return storeSettings(tx, rules, changes, e.clock.Now())
	})
	if err != nil {
		return nil, fmt.Errorf("update alert rules of station %s: %w", owned.ID, err)
	}
	if err := e.sendRulesToMonitor(ctx, owned.ID, rules); err != nil && !errors.Is(err, broker.ErrNoResponder) {
		e.logger.Warn("changed alert rules wait for the next poll", "stationId", owned.ID, "error", err)
	}
	sortRules(rules)
	return rules, nil
}

// storeSettings applies changes to rules and to their rows.
func storeSettings(tx *gorm.DB, rules []Rule, changes map[api.AlertType]settings, now time.Time) error {
	for index := range rules {
		rule := &rules[index]
		change, isListed := changes[rule.Type]
		if !isListed {
			continue
		}
		rule.applySettings(change.enabled, change.threshold)
		columns := map[string]any{
			"enabled": rule.Enabled, "threshold": rule.Threshold, "revision": rule.Revision, "has_seen_mains": rule.HasSeenMains,
		}
		if err := updateRule(tx, rule, columns, now).Error; err != nil {
			return err
		}
	}
	return nil
}

func (e *Engine) sendRulesToMonitor(ctx context.Context, stationID string, rules []Rule) error {
	payload, err := json.Marshal(rules)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, monitorTimeout)
	defer cancel()
	_, err = e.broker.Request(ctx, formatRulesSubject(stationID), payload)
	return err
}
