package station

import "wattkeep/server/internal/version"

// Model describes one supported product.
type Model struct {
	Code         string
	Name         string
	CapacityWh   int
	RatedOutputW int
	// HistoryMinFirmwareVersion is nil for a model that never supports history.
	HistoryMinFirmwareVersion *string
}

var models = []Model{
	{Code: "WK-500", Name: "Trail 500", CapacityWh: 500, RatedOutputW: 500},
	{Code: "WK-1000", Name: "Trail 1000", CapacityWh: 1000, RatedOutputW: 1200},
	{Code: "WK-1500", Name: "Ridge 1500", CapacityWh: 1500, RatedOutputW: 2000, HistoryMinFirmwareVersion: new("1.5.0")},
	{Code: "WK-3000", Name: "Ridge 3000", CapacityWh: 3000, RatedOutputW: 3000, HistoryMinFirmwareVersion: new("1.5.0")},
	{Code: "WK-6000", Name: "Ridge 6000", CapacityWh: 6000, RatedOutputW: 3600, HistoryMinFirmwareVersion: new("1.5.0")},
}

// LookupModel returns the model with code, and false when code is not supported.
func LookupModel(code string) (Model, bool) {
	for _, model := range models {
		if model.Code == code {
			return model, true
		}
	}
	return Model{}, false
}

// SupportsHistory reports whether the model records history on firmwareVersion.
func (m Model) SupportsHistory(firmwareVersion string) bool {
	return m.HistoryMinFirmwareVersion != nil && version.IsAtLeast(firmwareVersion, *m.HistoryMinFirmwareVersion)
}
