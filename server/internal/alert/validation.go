package alert

import (
	"fmt"
	"math"
	"slices"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
)

const (
	minThreshold          = 1
	maxLowChargePct       = 99
	maxTimeToEmptyMinutes = 24 * 60
)

// settings is a validated change of one rule. A nil threshold keeps the stored one.
type settings struct {
	enabled   bool
	threshold *int
}

// getMaxThreshold returns false for a type without a threshold.
func getMaxThreshold(ruleType api.AlertType, ratedOutputW int) (int, bool) {
	switch ruleType {
	case api.AlertTypeLowCharge:
		return maxLowChargePct, true
	case api.AlertTypeTimeToEmpty:
		return maxTimeToEmptyMinutes, true
	case api.AlertTypeHighUse:
		return ratedOutputW, true
	default:
		return 0, false
	}
}

// parseUpdates returns the settings for each listed type, or a validation error that names the field.
func parseUpdates(updates []api.AlertRuleUpdate, ratedOutputW int) (map[api.AlertType]settings, error) {
	parsed := map[api.AlertType]settings{}
	for index, update := range updates {
		prefix := fmt.Sprintf("rules[%d].", index)
		if !slices.Contains(ruleTypes, update.Type) {
			return nil, apierror.Invalid(prefix+"type", fmt.Sprintf("must be one of %v", ruleTypes))
		}
		if _, isRepeated := parsed[update.Type]; isRepeated {
			return nil, apierror.Invalid(prefix+"type", fmt.Sprintf("repeats %s", update.Type))
		}
		if update.Type == api.AlertTypeCriticalTemperature && !*update.Enabled {
			return nil, apierror.Invalid(prefix+"enabled", "must be true for criticalTemperature")
		}
		change := settings{enabled: *update.Enabled}
		if maxThreshold, hasThreshold := getMaxThreshold(update.Type, ratedOutputW); hasThreshold && update.Threshold != nil {
			threshold := *update.Threshold
			if threshold < minThreshold || threshold > float64(maxThreshold) || threshold != math.Trunc(threshold) {
				return nil, apierror.Invalid(prefix+"threshold",
					fmt.Sprintf("must be a whole number from %d to %d for %s", minThreshold, maxThreshold, update.Type))
			}
			change.threshold = new(int(threshold))
		}
		parsed[update.Type] = change
	}
	return parsed, nil
}
