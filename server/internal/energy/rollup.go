package energy

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/database"
)

// flushRetention is how long a flush id is kept, and so how late a flush can be retried safely.
const flushRetention = 72 * time.Hour

// RollUp builds the day rows of every completed local day that lacks them, and rebuilds all day
// rows of a station whose time zone has changed. It is idempotent, and queries do not depend on
// it: they sum the hour rows of any day that it has not reached.
func (s *Service) RollUp(ctx context.Context) error {
	now := s.clock.Now()
	var stationIDs []string
	err := s.db.WithContext(ctx).Table("stations").
		Joins("LEFT JOIN energy_rollups AS rollups ON rollups.station_id = stations.id").
		Where("rollups.station_id IS NULL OR rollups.time_zone <> stations.time_zone OR rollups.rolled_up_until <= ?",
			now.Add(-24*time.Hour)).
		Pluck("stations.id", &stationIDs).Error
	if err != nil {
		return fmt.Errorf("list stations to roll up: %w", err)
	}
	for _, stationID := range stationIDs {
		err := database.Transact(ctx, s.db, func(tx *gorm.DB) error { return rollUpStation(tx, stationID, now) })
		if err != nil {
			return fmt.Errorf("roll up station %s: %w", stationID, err)
		}
	}
	return nil
}

func rollUpStation(tx *gorm.DB, stationID string, now time.Time) error {
	zones, err := lockStations(tx, []string{stationID})
	zone := zones[stationID]
	if err != nil || zone == nil {
		return err
	}
	start, err := findRolledUpUntil(tx, stationID, zone)
	if err != nil {
		return err
	}
	end := findDayStart(now, zone)
	hours, err := findBuckets(tx, stationID, api.BucketPeriodHour, start, end)
	if err != nil {
		return err
	}
	err = tx.Where("station_id = ? AND period = ? AND start_at >= ?", stationID, api.BucketPeriodDay, start).Delete(&bucketRow{}).Error
	if err != nil {
		return err
	}
	days := appendBucketRows(nil, stationID, api.BucketPeriodDay, groupBuckets(hours, zone, findDayStart))
	if err := tx.CreateInBatches(days, insertBatchSize).Error; err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rollupRow{stationID, zone.String(), end}).Error
}

// DeleteExpiredFlushes deletes the flush ids that are older than flushRetention.
func (s *Service) DeleteExpiredFlushes(ctx context.Context) error {
	return s.db.WithContext(ctx).Where("flushed_at < ?", s.clock.Now().Add(-flushRetention)).Delete(&flushRow{}).Error
}
