package alert

import (
	"time"

	"wattkeep/server/internal/api"
)

const (
	testCapacityWh   = 1000
	testRatedOutputW = 1200
	reportInterval   = 10 * time.Second
)

var startTime = time.Date(2026, 6, 1, 12, 0, 0, 0, time.UTC)

// scenario plays frames to an evaluator on a simulated clock.
type scenario struct {
	evaluator evaluator
	frame     api.Telemetry
	elapsed   time.Duration
	firings   []transition
}

// newScenario starts with an idle 1,000 Wh station at 60 % and the default rules.
func newScenario() *scenario {
	s := &scenario{frame: newIdleFrame()}
	s.loadRules(newDefaultRules("station", testRatedOutputW))
	return s
}

func (s *scenario) loadRules(rules []Rule) {
	s.evaluator = newEvaluator("station", testCapacityWh)
	for _, rule := range rules {
		s.evaluator.mergeRule(&rule)
	}
}

func newIdleFrame() api.Telemetry {
	return api.Telemetry{SocPct: 60, WhRemaining: 600, MaxChargePct: 100, InputSource: api.InputSourceNone, TempC: new(25.0)}
}

func (s *scenario) getRule(ruleType api.AlertType) Rule {
	for _, rule := range s.evaluator.rules {
		if rule.Type == ruleType {
			return rule.Rule
		}
	}
	panic("no rule of type " + ruleType)
}

// configureRule changes settings as an update through the API does. A nil threshold keeps the current one.
func (s *scenario) configureRule(ruleType api.AlertType, enabled bool, threshold *int) {
	rule := s.getRule(ruleType)
	rule.applySettings(enabled, threshold)
	s.evaluator.mergeRule(&rule)
}

// restartServer keeps only the state that the database holds.
func (s *scenario) restartServer() {
	var rules []Rule
	for _, rule := range s.evaluator.rules {
		rules = append(rules, rule.Rule)
	}
	s.loadRules(rules)
}

// reportFor sends the current frame every reportInterval for duration.
func (s *scenario) reportFor(duration time.Duration) {
	for end := s.elapsed + duration; s.elapsed < end; s.elapsed += reportInterval {
		s.reportOnce()
	}
}

func (s *scenario) reportOnce() {
	for _, change := range s.evaluator.evaluateFrame(&s.frame, startTime.Add(s.elapsed)) {
		if change.kind == transitionFired {
			s.firings = append(s.firings, change)
		}
	}
}

func (s *scenario) reportCharge(socPct int, duration time.Duration) {
	s.frame.SocPct = socPct
	s.reportFor(duration)
}

func (s *scenario) reportInput(source api.InputSource, duration time.Duration) {
	s.frame.InputSource = source
	s.reportFor(duration)
}

// getFiringTimes returns when ruleType fired, relative to the start.
func (s *scenario) getFiringTimes(ruleType api.AlertType) []time.Duration {
	var times []time.Duration
	for _, firing := range s.firings {
		if firing.rule.Type == ruleType {
			times = append(times, firing.rule.LastFiredAt.Sub(startTime))
		}
	}
	return times
}
