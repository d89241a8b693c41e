package alert

import (
	"github.com/google/uuid"

	"wattkeep/server/internal/api"
)

// ruleTypes is in the order that the API lists rules.
var ruleTypes = []api.AlertType{
	api.AlertTypeLowCharge,
	api.AlertTypeTimeToEmpty,
	api.AlertTypeFull,
	api.AlertTypeHighUse,
	api.AlertTypeCriticalTemperature,
	api.AlertTypeOutage,
	api.AlertTypeOffline,
}

func newDefaultRules(stationID string, ratedOutputW int) []Rule {
	rules := make([]Rule, len(ruleTypes))
	for index, ruleType := range ruleTypes {
		rule := Rule{ID: uuid.NewString(), StationID: stationID, Type: ruleType, Revision: 1, Armed: true}
		switch ruleType {
		case api.AlertTypeLowCharge:
			rule.Enabled, rule.Threshold = true, new(20)
		case api.AlertTypeTimeToEmpty:
			rule.Threshold = new(60)
		case api.AlertTypeFull:
			// A station that is already full when it is added has nothing to report.
			rule.Enabled, rule.Armed = true, false
		case api.AlertTypeHighUse:
			rule.Threshold = new(ratedOutputW * 80 / 100)
		case api.AlertTypeCriticalTemperature:
			rule.Enabled = true
		case api.AlertTypeOutage, api.AlertTypeOffline:
		}
		rules[index] = rule
	}
	return rules
}
