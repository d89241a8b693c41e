package alert

import (
	"log/slog"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/broker"
	"wattkeep/server/internal/push"
	"wattkeep/server/internal/station"
	"wattkeep/server/test/pushtest"
	"wattkeep/server/test/testdb"
)

// fixture is an Engine on a real database. It stores transitions synchronously instead of calling Run.
type fixture struct {
	t       *testing.T
	db      *gorm.DB
	clock   *clockwork.FakeClock
	gateway *pushtest.Gateway
	station station.Station
	engine  *Engine
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{t: t, db: testdb.New(t), clock: clockwork.NewFakeClockAt(startTime), gateway: &pushtest.Gateway{}}
	stationID := testdb.InsertStation(t, f.db, testdb.InsertUser(t, f.db, "owner@example.com"), "WK-1000")
	require.NoError(t, f.db.Take(&f.station, "id = ?", stationID).Error)
	return f.startInstance()
}

// startInstance returns a fixture with a new Engine, which shares the database and no broker.
func (f *fixture) startInstance() *fixture {
	instance := *f
	instance.engine = NewEngine(f.db, push.NewOutbox(f.db, f.gateway, f.clock), broker.NewLocal(), f.clock, slog.New(slog.DiscardHandler))
	return &instance
}

func (f *fixture) openMonitor() *Monitor {
	monitor, err := f.engine.OpenMonitor(f.t.Context(), f.station)
	require.NoError(f.t, err)
	return monitor
}

func (f *fixture) evaluateCharge(monitor *Monitor, socPct int) {
	frame := newIdleFrame()
	frame.SocPct, frame.TS = socPct, f.clock.Now()
	monitor.EvaluateFrame(&frame)
}

func (f *fixture) storeTransitions() error {
	return f.engine.writer.drainQueue(f.t.Context(), f.engine.writer.getQueue(f.station.ID))
}

// reportCharge evaluates and stores one frame, then advances the clock by duration.
func (f *fixture) reportCharge(monitor *Monitor, socPct int, duration time.Duration) {
	f.evaluateCharge(monitor, socPct)
	require.NoError(f.t, f.storeTransitions())
	f.clock.Advance(duration)
}

func (f *fixture) updateRule(ruleType api.AlertType, enabled bool, threshold *float64) []Rule {
	rules, err := f.engine.UpdateRules(f.t.Context(), f.station, []api.AlertRuleUpdate{{Type: ruleType, Enabled: &enabled, Threshold: threshold}})
	require.NoError(f.t, err)
	return rules
}

func (f *fixture) execute(statement string, arguments ...any) {
	require.NoError(f.t, f.db.Exec(statement, arguments...).Error)
}

// listSentBodies returns the bodies that the gateway has received for ruleType.
func (f *fixture) listSentBodies(ruleType api.AlertType) []string {
	var bodies []string
	for _, notification := range f.gateway.Sent() {
		if notification.Type == string(ruleType) {
			bodies = append(bodies, notification.Body)
		}
	}
	return bodies
}
