package alert

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
)

func TestConditionsAtTheirBoundaries(t *testing.T) {
	cases := []struct {
		name      string
		ruleType  api.AlertType
		threshold int
		frame     api.Telemetry
		expected  condition
	}{
		{"charge at the threshold", lowCharge, 20, api.Telemetry{SocPct: 20}, conditionTrue},
		{"charge above the threshold", lowCharge, 20, api.Telemetry{SocPct: 21}, conditionFalse},
		{"charge of zero", lowCharge, 1, api.Telemetry{SocPct: 0}, conditionTrue},
		{"output at the threshold", api.AlertTypeHighUse, 960, api.Telemetry{WattsOut: 960}, conditionFalse},
		{"output above the threshold", api.AlertTypeHighUse, 960, api.Telemetry{WattsOut: 960.5}, conditionTrue},
		{"55 °C", api.AlertTypeCriticalTemperature, 0, api.Telemetry{TempC: new(55.0)}, conditionTrue},
		{"54.9 °C", api.AlertTypeCriticalTemperature, 0, api.Telemetry{TempC: new(54.9)}, conditionFalse},
		{"-7 °C", api.AlertTypeCriticalTemperature, 0, api.Telemetry{TempC: new(-7.0)}, conditionFalse},
		{"no temperature", api.AlertTypeCriticalTemperature, 0, api.Telemetry{}, conditionUnknown},
		{"time at the threshold", api.AlertTypeTimeToEmpty, 60, api.Telemetry{WhRemaining: 100, WattsOut: 100}, conditionFalse},
		{"time under the threshold", api.AlertTypeTimeToEmpty, 60, api.Telemetry{WhRemaining: 98, WattsOut: 100}, conditionTrue},
		{"net draw of 5 W", api.AlertTypeTimeToEmpty, 60, api.Telemetry{WhRemaining: 1, WattsIn: 100, WattsOut: 105}, conditionFalse},
		{"time to the floor", api.AlertTypeTimeToEmpty, 90, api.Telemetry{WhRemaining: 300, WattsOut: 100, MinDischargePct: 20}, conditionTrue},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			assert.Equal(t, c.expected, checkCondition(&Rule{Type: c.ruleType, Threshold: &c.threshold}, &c.frame, testCapacityWh))
		})
	}
}

func newOutageScenario() *scenario {
	s := newScenario()
	s.configureRule(api.AlertTypeOutage, true, nil)
	return s
}

func TestOutageFiresTenSecondsAfterLeavingMains(t *testing.T) {
	for _, source := range []api.InputSource{api.InputSourceNone, api.InputSourceSolar} {
		s := newOutageScenario()
		s.reportInput(api.InputSourceMains, time.Minute)
		s.reportInput(source, time.Hour)
		assert.Equal(t, []time.Duration{70 * time.Second}, s.getFiringTimes(api.AlertTypeOutage), source)
	}
}

func TestInterruptionUnderTenSecondsIsNoOutage(t *testing.T) {
	s := newOutageScenario()
	s.reportInput(api.InputSourceMains, time.Minute)
	s.frame.InputSource = api.InputSourceNone
	s.reportOnce()
	s.elapsed += 9 * time.Second
	s.reportOnce()
	s.reportInput(api.InputSourceMains, time.Minute)
	assert.Empty(t, s.firings)
}

func TestReachingTheCeilingOnMainsIsNoOutage(t *testing.T) {
	s := newOutageScenario()
	s.frame.WattsIn = 300
	s.reportInput(api.InputSourceMains, time.Hour)
	s.frame.WattsIn = 0
	s.reportCharge(100, time.Hour)
	assert.Empty(t, s.getFiringTimes(api.AlertTypeOutage))
}

func TestStationThatWasNeverOnMainsHasNoOutage(t *testing.T) {
	s := newOutageScenario()
	s.reportInput(api.InputSourceSolar, time.Hour)
	s.reportInput(api.InputSourceNone, time.Hour)
	assert.Empty(t, s.firings)
}

func TestMainsLostDuringARestartFiresAfterIt(t *testing.T) {
	s := newOutageScenario()
	s.reportInput(api.InputSourceMains, time.Minute)
	s.restartServer()
	s.reportInput(api.InputSourceNone, time.Minute)
	assert.Len(t, s.getFiringTimes(api.AlertTypeOutage), 1)
}

func TestReconnectingDuringAnOutageDoesNotRepeatIt(t *testing.T) {
	s := newOutageScenario()
	s.reportInput(api.InputSourceMains, time.Minute)
	s.reportInput(api.InputSourceNone, time.Minute)
	s.restartServer()
	s.reportOnce()
	s.elapsed += time.Hour
	s.reportFor(time.Minute)
	assert.Len(t, s.getFiringTimes(api.AlertTypeOutage), 1)
}

func TestEnablingOutageAfterLeavingMainsDoesNotFire(t *testing.T) {
	s := newOutageScenario()
	s.reportInput(api.InputSourceMains, time.Minute)
	s.configureRule(api.AlertTypeOutage, false, nil)
	s.reportInput(api.InputSourceNone, time.Hour)
	s.configureRule(api.AlertTypeOutage, true, nil)
	s.reportFor(time.Hour)
	assert.Empty(t, s.firings)
}
