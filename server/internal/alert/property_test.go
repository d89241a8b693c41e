package alert

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
)

// sample is one frame of a random run, with each rule's condition written independently of the evaluator.
type sample struct {
	elapsed time.Duration
	holds   map[api.AlertType]bool
}

// playRandomRun enables every rule and plays frames near the thresholds, with gaps and restarts.
func playRandomRun(seed uint64) (*scenario, []sample) {
	random := rand.New(rand.NewPCG(seed, seed))
	s := newScenario()
	for _, rule := range s.evaluator.rules {
		s.configureRule(rule.Type, true, nil)
	}
	s.reportInput(api.InputSourceMains, reportInterval)
	samples := []sample{{}}
	for range 1000 {
		s.elapsed += pickRandom(random, time.Second, 10*time.Second, 59*time.Second, 2*time.Minute, 7*time.Minute)
		if random.IntN(50) == 0 {
			s.restartServer()
		}
		if random.IntN(3) == 0 {
			s.frame.SocPct = pickRandom(random, 19, 20, 21, 99, 100)
			s.frame.WhRemaining = float64(s.frame.SocPct * 10)
			s.frame.WattsOut = pickRandom(random, 0.0, 100, 960, 1100)
			s.frame.TempC = new(pickRandom(random, 54.0, 55))
			s.frame.InputSource = pickRandom(random, api.InputSourceMains, api.InputSourceNone)
		}
		s.reportOnce()
		samples = append(samples, sample{s.elapsed, map[api.AlertType]bool{
			api.AlertTypeLowCharge:           s.frame.SocPct <= 20,
			api.AlertTypeTimeToEmpty:         s.frame.WhRemaining < s.frame.WattsOut,
			api.AlertTypeFull:                s.frame.SocPct == 100,
			api.AlertTypeHighUse:             s.frame.WattsOut > 960,
			api.AlertTypeCriticalTemperature: *s.frame.TempC >= 55,
			api.AlertTypeOutage:              s.frame.InputSource != api.InputSourceMains,
		}})
	}
	return s, samples
}

func pickRandom[T any](random *rand.Rand, values ...T) T {
	return values[random.IntN(len(values))]
}

// measureLongestFalsePeriod looks only at samples from start to end.
func measureLongestFalsePeriod(samples []sample, ruleType api.AlertType, start, end time.Duration) time.Duration {
	var longest, current time.Duration
	for index, previous := range samples[:len(samples)-1] {
		if previous.elapsed < start || previous.elapsed >= end || previous.holds[ruleType] {
			current = 0
			continue
		}
		current += samples[index+1].elapsed - previous.elapsed
		longest = max(longest, current)
	}
	return longest
}

func TestNoRuleFiresTwiceInFifteenMinutesOrWithoutClearing(t *testing.T) {
	for seed := range uint64(50) {
		s, samples := playRandomRun(seed)
		for ruleType := range samples[1].holds {
			times := s.getFiringTimes(ruleType)
			require.Greater(t, len(times), 1, "seed %d, %s", seed, ruleType)
			for index, previous := range times[:len(times)-1] {
				next := times[index+1]
				require.GreaterOrEqual(t, next-previous, 15*time.Minute, "seed %d, %s at %s", seed, ruleType, next)
				require.GreaterOrEqual(t, measureLongestFalsePeriod(samples, ruleType, previous, next), 2*time.Minute,
					"seed %d, %s at %s", seed, ruleType, next)
			}
		}
	}
}
