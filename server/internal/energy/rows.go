package energy

import (
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wattkeep/server/internal/api"
)

// insertBatchSize keeps a statement below MySQL's limit of 65,535 placeholders.
const insertBatchSize = 2000

type bucketRow struct {
	StationID string
	Period    api.BucketPeriod
	StartAt   time.Time
	WhIn      float64
	WhOut     float64
}

func (bucketRow) TableName() string { return "energy_buckets" }

// rollupRow states that the station's day rows that start before RolledUpUntil equal the sums of
// its hour rows in TimeZone. Without a rollupRow, the station's day rows are ignored.
type rollupRow struct {
	StationID     string `gorm:"primaryKey"`
	TimeZone      string
	RolledUpUntil time.Time
}

func (rollupRow) TableName() string { return "energy_rollups" }

func appendBucketRows(rows []bucketRow, stationID string, period api.BucketPeriod, buckets []bucket) []bucketRow {
	for _, source := range buckets {
		rows = append(rows, bucketRow{stationID, period, source.StartAt, source.WhIn, source.WhOut})
	}
	return rows
}

// findBuckets returns the station's buckets of period that start in [start, end), oldest first.
func findBuckets(tx *gorm.DB, stationID string, period api.BucketPeriod, start, end time.Time) ([]bucket, error) {
	var buckets []bucket
	err := tx.Model(&bucketRow{}).
		Where("station_id = ? AND period = ? AND start_at >= ? AND start_at < ?", stationID, period, start, end).
		Order("start_at").
		Find(&buckets).Error
	return buckets, err
}

// findRolledUpUntil returns the instant before which the station's day rows are valid in zone.
func findRolledUpUntil(tx *gorm.DB, stationID string, zone *time.Location) (time.Time, error) {
	rollup := rollupRow{RolledUpUntil: time.Unix(0, 0)}
	err := tx.Where("station_id = ? AND time_zone = ?", stationID, zone.String()).Find(&rollup).Error
	return rollup.RolledUpUntil, err
}

// lockStations locks the rows of stationIDs until tx ends and returns their time zones by station
// id; a removed station is absent. Every writer of a station's energy rows takes this lock first.
func lockStations(tx *gorm.DB, stationIDs []string) (map[string]*time.Location, error) {
	var stations []struct{ ID, TimeZone string }
	err := tx.Table("stations").
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Select("id", "time_zone").
		Where("id IN ?", stationIDs).
		Order("id").
		Find(&stations).Error
	if err != nil {
		return nil, err
	}
	zonesByName := map[string]*time.Location{}
	zones := make(map[string]*time.Location, len(stations))
	for _, station := range stations {
		if zonesByName[station.TimeZone] == nil {
			if zonesByName[station.TimeZone], err = time.LoadLocation(station.TimeZone); err != nil {
				return nil, fmt.Errorf("load time zone of station %s: %w", station.ID, err)
			}
		}
		zones[station.ID] = zonesByName[station.TimeZone]
	}
	return zones, nil
}
