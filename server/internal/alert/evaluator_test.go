package alert

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
)

const lowCharge = api.AlertTypeLowCharge

func TestLowChargeFiresOnceWhileTheChargeKeepsFalling(t *testing.T) {
	s := newScenario()
	s.reportCharge(21, time.Minute)
	s.reportCharge(19, time.Minute)
	s.reportCharge(18, time.Hour)
	assert.Equal(t, []time.Duration{time.Minute}, s.getFiringTimes(lowCharge))
}

func TestChargeAlternatingAroundTheThresholdFiresOnceAcrossARestart(t *testing.T) {
	s := newScenario()
	for cycle := range 30 {
		s.reportCharge(21, time.Minute)
		if cycle == 15 {
			s.restartServer()
		}
		s.reportCharge(19, time.Minute)
	}
	assert.Len(t, s.getFiringTimes(lowCharge), 1)
}

func TestThresholdCrossedWhileOfflineFiresOnReturn(t *testing.T) {
	s := newScenario()
	s.reportCharge(35, time.Minute)
	s.elapsed += time.Hour
	s.reportCharge(12, time.Hour)
	assert.Equal(t, []time.Duration{61 * time.Minute}, s.getFiringTimes(lowCharge))
}

func TestSecondFiringWaitsFifteenMinutes(t *testing.T) {
	s := newScenario()
	s.reportCharge(19, time.Minute)
	s.reportCharge(25, 9*time.Minute)
	s.reportCharge(19, time.Hour)
	assert.Equal(t, []time.Duration{0, 15 * time.Minute}, s.getFiringTimes(lowCharge))
}

func TestRuleRearmsAfterExactlyTwoMinutesFalse(t *testing.T) {
	for falseDuration, expectedCount := range map[time.Duration]int{110 * time.Second: 1, 120 * time.Second: 2} {
		s := newScenario()
		s.reportCharge(19, 20*time.Minute)
		s.reportCharge(21, falseDuration)
		s.reportCharge(19, time.Minute)
		assert.Len(t, s.getFiringTimes(lowCharge), expectedCount, "false for %s", falseDuration)
	}
}

func TestDisabledRuleDoesNotFire(t *testing.T) {
	s := newScenario()
	s.configureRule(lowCharge, false, nil)
	s.reportCharge(5, time.Hour)
	assert.Empty(t, s.firings)
}

func TestRuleThatClearedWhileDisabledFiresWhenEnabled(t *testing.T) {
	s := newScenario()
	s.reportCharge(19, time.Minute)
	s.configureRule(lowCharge, false, nil)
	s.reportCharge(80, time.Hour)
	s.reportCharge(15, time.Minute)
	s.configureRule(lowCharge, true, nil)
	s.reportOnce()
	assert.Equal(t, []time.Duration{0, 62 * time.Minute}, s.getFiringTimes(lowCharge))
}

func TestFullDoesNotFireForAStationAddedFull(t *testing.T) {
	s := newScenario()
	s.reportCharge(100, time.Hour)
	assert.Empty(t, s.firings)
}

func TestFullFiresAtTheCeilingOfTheProfile(t *testing.T) {
	s := newScenario()
	s.frame.MaxChargePct = 80
	s.reportCharge(79, 5*time.Minute)
	s.reportCharge(80, time.Hour)
	assert.Equal(t, []time.Duration{5 * time.Minute}, s.getFiringTimes(api.AlertTypeFull))
}

func TestMissingTemperatureDoesNotRearmCriticalTemperature(t *testing.T) {
	s := newScenario()
	for _, tempC := range []*float64{new(56.0), nil, new(56.0)} {
		s.frame.TempC = tempC
		s.reportFor(20 * time.Minute)
	}
	assert.Len(t, s.getFiringTimes(api.AlertTypeCriticalTemperature), 1)
}

func TestStaleCopyOfARuleChangesNothing(t *testing.T) {
	s := newScenario()
	stale := s.getRule(lowCharge)
	s.configureRule(lowCharge, true, new(30))
	s.reportCharge(25, time.Minute)
	expected := s.getRule(lowCharge)

	s.evaluator.mergeRule(&stale)

	assert.Equal(t, expected, s.getRule(lowCharge))
}

func TestFiringOnAnotherInstanceDisarmsTheRule(t *testing.T) {
	s := newScenario()
	stored := s.getRule(lowCharge)
	stored.Armed, stored.LastFiredAt = false, new(startTime.Add(-time.Hour))
	s.evaluator.mergeRule(&stored)
	s.reportCharge(10, time.Hour)
	assert.Empty(t, s.firings)
}

func TestRearmingOnAnotherInstanceArmsTheRule(t *testing.T) {
	s := newScenario()
	s.reportCharge(10, time.Hour)
	stored := s.getRule(lowCharge)
	stored.Armed = true
	s.evaluator.mergeRule(&stored)
	s.reportOnce()
	assert.Len(t, s.firings, 2)
}

func TestFrameWithoutATransitionAllocatesNothing(t *testing.T) {
	s := newScenario()
	assert.Zero(t, testing.AllocsPerRun(100, s.reportOnce))
}
