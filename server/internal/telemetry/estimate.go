package telemetry

import (
	"math"

	"wattkeep/server/internal/api"
)

// minNetWatts is the net draw at or below which no estimate is given.
const minNetWatts = 5

// EstimateMinutesToCutoff returns the time until the outputs stop at the discharge floor, which is 0 at or
// below the floor, and false without a net draw.
func EstimateMinutesToCutoff(frame *api.Telemetry, capacityWh int) (int, bool) {
	netWatts := frame.WattsOut - frame.WattsIn
	if netWatts <= minNetWatts {
		return 0, false
	}
	floorWh := float64(capacityWh*frame.MinDischargePct) / 100
	return int(math.Round(max(frame.WhRemaining-floorWh, 0) / netWatts * 60)), true
}
