package alert

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/station"
)

// Monitor evaluates the frames of one station connection in memory.
type Monitor struct {
	engine      *Engine
	stationID   string
	unsubscribe func()

	mutex     sync.Mutex
	evaluator evaluator
}

// formatRulesSubject names the broker subject on which a station's monitor receives changed rules.
func formatRulesSubject(stationID string) string {
	return "alert." + stationID + ".rules"
}

// OpenMonitor loads the rules of connected. The caller must close the Monitor.
func (e *Engine) OpenMonitor(ctx context.Context, connected station.Station) (*Monitor, error) {
	monitor := &Monitor{
		engine: e, stationID: connected.ID, evaluator: newEvaluator(connected.ID, connected.GetModel().CapacityWh),
	}
	// Listening starts before loading, so that no change falls between the two.
	monitor.unsubscribe = e.broker.Respond(formatRulesSubject(connected.ID), monitor.receiveRules)
	e.mutex.Lock()
	e.monitors[connected.ID] = monitor
	e.mutex.Unlock()

	rules, err := e.ListRules(ctx, connected)
	if err != nil {
		monitor.Close()
		return nil, err
	}
	monitor.mergeRules(rules...)
	return monitor, nil
}

// EvaluateFrame applies the rules to an accepted frame. It never waits for I/O.
func (m *Monitor) EvaluateFrame(frame *api.Telemetry) {
	// The database keeps milliseconds, and mergeRule compares its firing times with these.
	receivedAt := frame.TS.Truncate(time.Millisecond)
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if transitions := m.evaluator.evaluateFrame(frame, receivedAt); len(transitions) > 0 {
		m.engine.writer.getQueue(m.stationID).add(transitions)
	}
}

// Close stops following rule changes. Transitions that are queued are still stored.
func (m *Monitor) Close() {
	m.unsubscribe()
	m.engine.mutex.Lock()
	defer m.engine.mutex.Unlock()
	if m.engine.monitors[m.stationID] == m {
		delete(m.engine.monitors, m.stationID)
	}
}

// receiveRules answers with an empty payload once the rules in payload are in effect.
func (m *Monitor) receiveRules(payload []byte) []byte {
	var rules []Rule
	if err := json.Unmarshal(payload, &rules); err != nil {
		m.engine.logger.Error("decoding changed alert rules failed", "stationId", m.stationID, "error", err)
		return nil
	}
	m.mergeRules(rules...)
	return nil
}

func (m *Monitor) mergeRules(rules ...Rule) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	for index := range rules {
		m.evaluator.mergeRule(&rules[index])
	}
}
