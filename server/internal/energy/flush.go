package energy

import (
	"context"
	"errors"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/database"
)

// flush is a batch of readings that one transaction adds to the hour rows.
type flush struct {
	id       string
	readings []reading
}

// flushRow records a committed flush.
type flushRow struct {
	ID        string
	FlushedAt time.Time
}

func (flushRow) TableName() string { return "energy_flushes" }

// write adds the flush's energy unless an earlier attempt, whose reply was lost, has committed it.
func (f flush) write(ctx context.Context, db *gorm.DB, now time.Time) error {
	err := database.Transact(ctx, db, func(tx *gorm.DB) error {
		if err := tx.Create(&flushRow{ID: f.id, FlushedAt: now}).Error; err != nil {
			return err
		}
		return addReadings(tx, f.readings)
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return nil
	}
	return err
}

func addReadings(tx *gorm.DB, readings []reading) error {
	zones, err := lockStations(tx, listStationIDs(readings))
	if err != nil {
		return err
	}
	readings = slices.DeleteFunc(slices.Clone(readings), func(r reading) bool { return zones[r.stationID] == nil })
	gaps, err := integrateReconnectGaps(tx, readings)
	if err != nil {
		return err
	}
	var hours []bucketRow
	for _, measured := range append(gaps, readings...) {
		grouped := groupBuckets(measured.slots, zones[measured.stationID], findHourStart)
		hours = appendBucketRows(hours, measured.stationID, api.BucketPeriodHour, grouped)
	}
	if len(hours) == 0 {
		return nil
	}
	addToExistingRow := clause.OnConflict{DoUpdates: clause.Assignments(map[string]any{
		"wh_in":  gorm.Expr("wh_in + VALUES(wh_in)"),
		"wh_out": gorm.Expr("wh_out + VALUES(wh_out)"),
	})}
	if err := tx.Clauses(addToExistingRow).CreateInBatches(hours, insertBatchSize).Error; err != nil {
		return err
	}
	return invalidateRollups(tx, hours)
}

// invalidateRollups deletes the roll-up of each station whose hours belong to a day that is already
// rolled up, which happens when a database outage delays a flush past midnight.
func invalidateRollups(tx *gorm.DB, hours []bucketRow) error {
	stationIDsByStart := map[time.Time][]string{}
	for _, hour := range hours {
		stationIDsByStart[hour.StartAt] = append(stationIDsByStart[hour.StartAt], hour.StationID)
	}
	for start, stationIDs := range stationIDsByStart {
		err := tx.Where("station_id IN ? AND rolled_up_until > ?", stationIDs, start).Delete(&rollupRow{}).Error
		if err != nil {
			return err
		}
	}
	return nil
}

func listStationIDs(readings []reading) []string {
	stationIDs := make([]string, len(readings))
	for index, measured := range readings {
		stationIDs[index] = measured.stationID
	}
	return stationIDs
}
