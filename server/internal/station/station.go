// Package station provisions units and manages who owns them.
package station

import (
	"time"

	"wattkeep/server/internal/api"
)

// Station is one ownership of a unit. Its owner never changes: the next owner gets a new ID.
type Station struct {
	ID              string
	OwnerID         string
	Serial          string
	Model           string
	FirmwareVersion string
	Name            string
	TimeZone        string
	// LastSeenAt and LastTelemetry are written in batches, so they lag behind a connected station.
	LastSeenAt    *time.Time
	LastTelemetry *api.Telemetry `gorm:"serializer:json"`
	CreatedAt     time.Time
}

// GetModel returns the model of the station. Provisioning accepts only supported models.
func (s Station) GetModel() Model {
	model, _ := LookupModel(s.Model)
	return model
}

// SupportsHistory reports whether the station records history on its current firmware.
func (s Station) SupportsHistory() bool {
	return s.GetModel().SupportsHistory(s.FirmwareVersion)
}
