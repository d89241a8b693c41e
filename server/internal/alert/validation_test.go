package alert

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/vectors"
)

func TestThresholdLimitsMatchTheSharedVector(t *testing.T) {
	var vector struct {
		Limits []struct {
			Type         api.AlertType
			RatedOutputW int
			Min, Max     float64
		}
	}
	vectors.Load(t, "alert-thresholds.json", &vector)
	require.NotEmpty(t, vector.Limits)
	for _, limit := range vector.Limits {
		for threshold, isValid := range map[float64]bool{
			limit.Min: true, limit.Max: true, limit.Min - 1: false, limit.Max + 1: false, limit.Min + 0.5: false,
		} {
			_, err := parseUpdates([]api.AlertRuleUpdate{{Type: limit.Type, Enabled: new(true), Threshold: &threshold}}, limit.RatedOutputW)
			assert.Equal(t, isValid, err == nil, "%s with threshold %v: %v", limit.Type, threshold, err)
		}
	}
}

func TestInvalidUpdateNamesItsField(t *testing.T) {
	full := api.AlertRuleUpdate{Type: api.AlertTypeFull, Enabled: new(true)}
	for expected, update := range map[string]api.AlertRuleUpdate{
		"rules[1].type must be one of":                           {Type: "flood", Enabled: new(true)},
		"rules[1].type repeats full":                             full,
		"rules[1].enabled must be true":                          {Type: api.AlertTypeCriticalTemperature, Enabled: new(false)},
		"rules[1].threshold must be a whole number from 1 to 99": {Type: lowCharge, Enabled: new(false), Threshold: new(1e300)},
	} {
		_, err := parseUpdates([]api.AlertRuleUpdate{full, update}, testRatedOutputW)
		assert.ErrorContains(t, err, expected)
	}
}

func TestThresholdOfATypeWithoutOneIsIgnored(t *testing.T) {
	parsed, err := parseUpdates([]api.AlertRuleUpdate{{Type: api.AlertTypeFull, Enabled: new(true), Threshold: new(90.0)}}, testRatedOutputW)
	require.NoError(t, err)
	assert.Equal(t, settings{enabled: true}, parsed[api.AlertTypeFull])
}
