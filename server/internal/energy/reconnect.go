package energy

import (
	"maps"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// heldSampleRow carries the last frame of a station's connection over to its next connection,
// which may be on another instance or follow a restart. While a connection is open the row holds
// zero watts, so that a crash cannot cause an interval to be integrated twice.
type heldSampleRow struct {
	StationID string `gorm:"primaryKey"`
	Sample    sample `gorm:"embedded"`
}

func (heldSampleRow) TableName() string { return "energy_held_samples" }

// heldSamples maps a station id to its row.
type heldSamples map[string]heldSampleRow

// advance replaces the station's sample unless next is older, since instances flush in any order.
func (h heldSamples) advance(stationID string, next sample) {
	if !next.ReceivedAt.Before(h[stationID].Sample.ReceivedAt) {
		h[stationID] = heldSampleRow{stationID, next}
	}
}

// integrateReconnectGaps returns the energy between the last frame of each station's previous
// connection and the first frame in readings, and stores the samples to hold from now on.
func integrateReconnectGaps(tx *gorm.DB, readings []reading) ([]reading, error) {
	readings = slices.DeleteFunc(slices.Clone(readings), func(r reading) bool { return !r.hasConnectionBoundary() })
	if len(readings) == 0 {
		return nil, nil
	}
	var rows []heldSampleRow
	if err := tx.Where("station_id IN ?", listStationIDs(readings)).Find(&rows).Error; err != nil {
		return nil, err
	}
	held := heldSamples{}
	for _, row := range rows {
		held[row.StationID] = row
	}
	var gaps []reading
	for _, measured := range readings {
		if !measured.firstFrameAt.IsZero() {
			slots := integrateSample(nil, held[measured.stationID].Sample, measured.firstFrameAt)
			gaps = append(gaps, reading{stationID: measured.stationID, slots: slots})
			held.advance(measured.stationID, sample{ReceivedAt: measured.firstFrameAt})
		}
		held.advance(measured.stationID, measured.finalSample)
	}
	return gaps, tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(slices.Collect(maps.Values(held))).Error
}
