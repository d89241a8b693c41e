package telemetry

import (
	"math"

	"wattkeep/server/internal/api"
)

// minNetWatts is the net flow at or below which no estimate is given.
const minNetWatts = 5

// MinutesToEmpty returns the time until the battery is empty, and false without a net draw.
func MinutesToEmpty(frame *api.Telemetry) (int, bool) {
	return estimateMinutes(frame.WhRemaining, frame.WattsOut-frame.WattsIn)
}

// MinutesToCutoff returns the time until the outputs stop at the discharge floor, which is 0 at or
// below the floor, and false without a net draw.
func MinutesToCutoff(frame *api.Telemetry, capacityWh int) (int, bool) {
	floorWh := float64(capacityWh*frame.MinDischargePct) / 100
	return estimateMinutes(max(frame.WhRemaining-floorWh, 0), frame.WattsOut-frame.WattsIn)
}

// MinutesToFull returns the time until the charge ceiling, and false without a net charge or at
// or above the ceiling.
func MinutesToFull(frame *api.Telemetry, capacityWh int) (int, bool) {
	missingWh := float64(capacityWh*frame.MaxChargePct)/100 - frame.WhRemaining
	if missingWh <= 0 {
		return 0, false
	}
	return estimateMinutes(missingWh, frame.WattsIn-frame.WattsOut)
}

func estimateMinutes(energyWh, netWatts float64) (int, bool) {
	if netWatts <= minNetWatts {
		return 0, false
	}
	return int(math.Round(energyWh / netWatts * 60)), true
}
