package alert

import (
	"fmt"
	"math"
	"time"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/telemetry"
)

// maxDisplayedHours is where the Dashboard stops showing an estimate too.
const maxDisplayedHours = 99

// wording is the text of an alert without the station's name, which is read
// when the alert is stored so that a rename needs no message to the evaluator.
type wording struct {
	title string
	// bodyAfterName completes a sentence that starts with the station's name.
	bodyAfterName string
}

func (w wording) formatBody(stationName string) string {
	return stationName + " " + w.bodyAfterName
}

// describeFrame returns the text for rule, whose condition holds in frame.
func describeFrame(rule *Rule, frame *api.Telemetry, capacityWh int) wording {
	charge := fmt.Sprintf("is at %d %%.", frame.SocPct)
	remaining := describeTimeRemaining(frame, capacityWh)
	switch rule.Type {
	case api.AlertTypeLowCharge:
		return wording{"Low battery", charge + remaining}
	case api.AlertTypeTimeToEmpty:
		return wording{"Power is running out", charge + remaining}
	case api.AlertTypeFull:
		if frame.MaxChargePct < 100 {
			return wording{"Charging complete", fmt.Sprintf("%s It has reached its %d %% charge limit.", charge, frame.MaxChargePct)}
		}
		return wording{"Charging complete", "is fully charged at 100 %."}
	case api.AlertTypeHighUse:
		return wording{"High power use", fmt.Sprintf("is supplying %.0f W, above your %d W alert level.%s",
			math.Ceil(frame.WattsOut), *rule.Threshold, remaining)}
	case api.AlertTypeCriticalTemperature:
		return wording{"Battery too hot", fmt.Sprintf(
			"has a battery temperature of %.0f °C. Reduce the load and move it somewhere cooler.", math.Round(*frame.TempC))}
	default:
		return wording{"Mains power lost", "lost mains power and " + charge + remaining}
	}
}

// describeTimeRemaining returns a sentence with a leading space, or "" when there is no useful estimate.
func describeTimeRemaining(frame *api.Telemetry, capacityWh int) string {
	minutes, isDischarging := telemetry.EstimateMinutesToCutoff(frame, capacityWh)
	switch {
	case !isDischarging || minutes > maxDisplayedHours*60:
		return ""
	case minutes == 0:
		return " Outputs are about to stop."
	case frame.MinDischargePct > 0:
		return " Outputs stop in " + formatMinutes(minutes) + "."
	default:
		return " About " + formatMinutes(minutes) + " left."
	}
}

// describeOffline returns the text for a station that has sent no telemetry for offlineDuration.
func describeOffline(offlineDuration time.Duration) wording {
	duration := fmt.Sprintf("%d minutes", int(offlineDuration.Minutes()))
	if offlineDuration >= 48*time.Hour {
		duration = fmt.Sprintf("%d days", int(offlineDuration.Hours())/24)
	} else if offlineDuration >= time.Hour {
		duration = formatMinutes(int(offlineDuration.Minutes()))
	}
	return wording{"Station offline", "has not reported for " + duration + ". Check its power and its Wi-Fi."}
}

// formatMinutes writes a duration as the Dashboard does.
func formatMinutes(minutes int) string {
	return fmt.Sprintf("%d h %d m", minutes/60, minutes%60)
}
