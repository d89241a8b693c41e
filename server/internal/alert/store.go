package alert

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wattkeep/server/internal/push"
)

// findRules returns the rules of a station in the order of ruleTypes, creating the defaults on first use.
func findRules(db *gorm.DB, stationID string, ratedOutputW int) ([]Rule, error) {
	var rules []Rule
	err := db.Where("station_id = ?", stationID).Find(&rules).Error
	if err == nil && len(rules) < len(ruleTypes) {
		err = db.Clauses(clause.OnConflict{DoNothing: true}).Create(newDefaultRules(stationID, ratedOutputW)).Error
		if err == nil {
			err = db.Where("station_id = ?", stationID).Find(&rules).Error
		}
	}
	if err != nil {
		return nil, fmt.Errorf("find alert rules of station %s: %w", stationID, err)
	}
	sortRules(rules)
	return rules, nil
}

func sortRules(rules []Rule) {
	slices.SortFunc(rules, func(a, b Rule) int { return slices.Index(ruleTypes, a.Type) - slices.Index(ruleTypes, b.Type) })
}

// transitionStore records transitions. Every statement is guarded, so a retry,
// or a second instance that saw the same event, changes nothing.
type transitionStore struct {
	db     *gorm.DB
	outbox *push.Outbox
	clock  clockwork.Clock
}

func (s *transitionStore) storeTransition(ctx context.Context, change transition) error {
	var err error
	rule := change.rule
	switch change.kind {
	case transitionFired:
		err = s.outbox.Transact(ctx, func(tx *gorm.DB) ([]push.Message, error) { return s.fireRule(tx, change) })
	case transitionRearmed:
		// The guard keeps a late write from re-arming a firing that happened after it.
		query := s.db.WithContext(ctx).Where("last_fired_at IS NULL OR last_fired_at <= ?", rule.LastFiredAt)
		err = updateRule(query, &rule, map[string]any{"armed": true}, s.clock.Now()).Error
	case transitionSawMains:
		query := s.db.WithContext(ctx).Where("enabled")
		err = updateRule(query, &rule, map[string]any{"has_seen_mains": true}, s.clock.Now()).Error
	}
	if err != nil {
		return fmt.Errorf("store state of %s rule of station %s: %w", rule.Type, rule.StationID, err)
	}
	return nil
}

// fireRule disarms the rule and returns its message, or none when the stored rule may not fire.
func (s *transitionStore) fireRule(tx *gorm.DB, change transition) ([]push.Message, error) {
	rule, firedAt := change.rule, *change.rule.LastFiredAt
	var station struct{ OwnerID, Name string }
	// Locking the station before its rule is the order in which a removal locks them.
	err := tx.Table("stations").Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
		Where("id = ?", rule.StationID).Take(&station).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	query := tx.Where("armed").Where("last_fired_at IS NULL OR last_fired_at <= ?", firedAt.Add(-minFiringInterval))
	result := updateRule(query, &rule, map[string]any{"armed": false, "last_fired_at": firedAt}, s.clock.Now())
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return []push.Message{{
		UserID: station.OwnerID, StationID: rule.StationID, Type: string(rule.Type),
		Title: change.wording.title, Body: change.wording.formatBody(station.Name), CreatedAt: firedAt,
	}}, nil
}

// updateRule sets columns on rule's row, and changed_at so that other instances find the change.
func updateRule(query *gorm.DB, rule *Rule, columns map[string]any, now time.Time) *gorm.DB {
	columns["changed_at"] = now
	return query.Model(&Rule{}).Where("station_id = ? AND type = ?", rule.StationID, rule.Type).Updates(columns)
}
