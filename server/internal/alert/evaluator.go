package alert

import (
	"time"

	"wattkeep/server/internal/api"
)

type transitionKind uint8

const (
	transitionFired transitionKind = iota
	transitionRearmed
	transitionSawMains
)

// transition is a change of a rule's state that the database must record.
type transition struct {
	kind transitionKind
	// rule is the rule after the change.
	rule Rule
	// wording is set for transitionFired.
	wording wording
}

type trackedRule struct {
	Rule
	// falseSince starts the unbroken period in which the condition has been false, and is zero outside one.
	falseSince time.Time
}

// evaluator is the state machine of one station's rules. It does no I/O.
type evaluator struct {
	capacityWh int
	rules      []trackedRule
	mains      mainsTracker
}

// newEvaluator returns an evaluator of every type but offline, which no frame
// can fire. Each rule must pass through mergeRule before the first frame.
func newEvaluator(stationID string, capacityWh int) evaluator {
	rules := make([]trackedRule, 0, len(ruleTypes)-1)
	for _, ruleType := range ruleTypes {
		if ruleType != api.AlertTypeOffline {
			rules = append(rules, trackedRule{Rule: Rule{StationID: stationID, Type: ruleType}})
		}
	}
	return evaluator{capacityWh: capacityWh, rules: rules}
}

// evaluateFrame advances every rule to frame. It allocates only when a rule changes state.
func (e *evaluator) evaluateFrame(frame *api.Telemetry, now time.Time) []transition {
	var transitions []transition
	for index := range e.rules {
		rule := &e.rules[index]
		var current condition
		if rule.Type == api.AlertTypeOutage {
			current = e.mains.checkOutage(&rule.Rule, frame, now)
			if rule.Enabled && e.mains.expectsMains && !rule.HasSeenMains {
				rule.HasSeenMains = true
				transitions = append(transitions, transition{kind: transitionSawMains, rule: rule.Rule})
			}
		} else {
			current = checkCondition(&rule.Rule, frame, e.capacityWh)
		}
		if rule.trackClearing(current, now) {
			transitions = append(transitions, transition{kind: transitionRearmed, rule: rule.Rule})
		}
		if current == conditionTrue && rule.canFire(now) {
			rule.Armed, rule.LastFiredAt = false, new(now)
			transitions = append(transitions, transition{
				kind: transitionFired, rule: rule.Rule, wording: describeFrame(&rule.Rule, frame, e.capacityWh),
			})
		}
	}
	return transitions
}

// trackClearing reports whether it re-armed the rule. A frame's condition
// counts until the next frame, so the frame that ends a false period can re-arm.
func (r *trackedRule) trackClearing(current condition, now time.Time) bool {
	hasCleared := !r.Armed && !r.falseSince.IsZero() && now.Sub(r.falseSince) >= clearDuration
	if hasCleared {
		r.Armed = true
	}
	if current != conditionFalse {
		r.falseSince = time.Time{}
	} else if r.falseSince.IsZero() {
		r.falseSince = now
	}
	return hasCleared
}

// mergeRule takes from stored whatever is newer than the evaluator's copy, so
// updates may arrive late, repeatedly or before this evaluator's own writes.
func (e *evaluator) mergeRule(stored *Rule) {
	for index := range e.rules {
		rule := &e.rules[index]
		if rule.Type != stored.Type {
			continue
		}
		if stored.Revision > rule.Revision {
			rule.Revision, rule.Threshold, rule.Enabled = stored.Revision, stored.Threshold, stored.Enabled
			rule.HasSeenMains = stored.HasSeenMains
		} else if stored.Revision == rule.Revision && stored.HasSeenMains {
			rule.HasSeenMains = true
		}
		// Only re-arming can follow a firing, so of two copies with the same firing the armed one is newer.
		if order := stored.compareLastFiring(&rule.Rule); order > 0 {
			rule.LastFiredAt, rule.Armed, rule.falseSince = stored.LastFiredAt, stored.Armed, time.Time{}
		} else if order == 0 && stored.Armed {
			rule.Armed = true
		}
	}
}
