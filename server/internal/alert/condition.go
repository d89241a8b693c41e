package alert

import (
	"time"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/telemetry"
)

const (
	criticalTemperatureC = 55
	// outageDelay is how long the input must stay away from mains to count as an outage.
	outageDelay = 10 * time.Second
)

// condition is what one frame says about a rule.
type condition uint8

const (
	// conditionUnknown neither fires a rule nor counts toward re-arming it.
	conditionUnknown condition = iota
	conditionFalse
	conditionTrue
)

func toCondition(holds bool) condition {
	if holds {
		return conditionTrue
	}
	return conditionFalse
}

// checkCondition evaluates the rule types that depend on the current frame alone.
func checkCondition(rule *Rule, frame *api.Telemetry, capacityWh int) condition {
	switch rule.Type {
	case api.AlertTypeLowCharge:
		return toCondition(frame.SocPct <= *rule.Threshold)
	case api.AlertTypeTimeToEmpty:
		minutes, isDischarging := telemetry.EstimateMinutesToCutoff(frame, capacityWh)
		return toCondition(isDischarging && minutes < *rule.Threshold)
	case api.AlertTypeFull:
		return toCondition(frame.SocPct >= frame.MaxChargePct)
	case api.AlertTypeHighUse:
		return toCondition(frame.WattsOut > float64(*rule.Threshold))
	case api.AlertTypeCriticalTemperature:
		if frame.TempC == nil {
			return conditionUnknown
		}
		return toCondition(*frame.TempC >= criticalTemperatureC)
	default:
		return conditionUnknown
	}
}

// mainsTracker evaluates the outage rule, which depends on earlier frames.
type mainsTracker struct {
	// expectsMains is set while an input other than mains counts as an outage.
	expectsMains bool
	offSince     time.Time
}

func (m *mainsTracker) checkOutage(rule *Rule, frame *api.Telemetry, now time.Time) condition {
	if frame.InputSource == api.InputSourceMains {
		*m = mainsTracker{expectsMains: true}
		return conditionFalse
	}
	// Leaving mains while the rule is off must not fire it when it is turned on later.
	m.expectsMains = rule.Enabled && (m.expectsMains || rule.HasSeenMains)
	if !m.expectsMains {
		m.offSince = time.Time{}
		return conditionFalse
	}
	if m.offSince.IsZero() {
		m.offSince = now
	}
	if now.Sub(m.offSince) < outageDelay {
		return conditionUnknown
	}
	return conditionTrue
}
