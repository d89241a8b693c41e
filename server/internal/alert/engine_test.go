package alert

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
)

func TestDisarmedRuleSurvivesARestart(t *testing.T) {
	f := newFixture(t)
	monitor := f.openMonitor()
	for cycle := range 30 {
		if cycle == 15 {
			f = f.startInstance()
			monitor = f.openMonitor()
		}
		f.reportCharge(monitor, 21, time.Minute)
		f.reportCharge(monitor, 19, time.Minute)
	}
	assert.Equal(t, []string{"Cabin is at 19 %."}, f.listSentBodies(lowCharge))
}

func TestRearmedRuleSurvivesARestart(t *testing.T) {
	f := newFixture(t)
	monitor := f.openMonitor()
	f.reportCharge(monitor, 19, time.Minute)
	f.reportCharge(monitor, 35, 2*time.Minute)
	f.reportCharge(monitor, 35, time.Hour)

	f = f.startInstance()
	f.reportCharge(f.openMonitor(), 12, 0)

	assert.Equal(t, []string{"Cabin is at 19 %.", "Cabin is at 12 %."}, f.listSentBodies(lowCharge))
}

func TestMainsLostWhileTheStationMovesToAnotherInstanceFires(t *testing.T) {
	f := newFixture(t)
	f.updateRule(api.AlertTypeOutage, true, nil)
	onMains := newIdleFrame()
	onMains.InputSource = api.InputSourceMains
	f.openMonitor().EvaluateFrame(&onMains)
	require.NoError(t, f.storeTransitions())

	f = f.startInstance()
	monitor := f.openMonitor()
	f.reportCharge(monitor, 60, outageDelay)
	f.reportCharge(monitor, 60, 0)

	assert.Len(t, f.listSentBodies(api.AlertTypeOutage), 1)
}

func TestTwoInstancesThatSeeOneEventStoreOneNotification(t *testing.T) {
	first := newFixture(t)
	second := first.startInstance()
	firstMonitor, secondMonitor := first.openMonitor(), second.openMonitor()
	first.reportCharge(firstMonitor, 19, 20*time.Minute)
	second.reportCharge(secondMonitor, 18, 0)
	assert.Len(t, first.gateway.Sent(), 1)
}

func TestLateRearmingDoesNotUndoANewerFiring(t *testing.T) {
	f := newFixture(t)
	lateRearming := transition{kind: transitionRearmed, rule: Rule{StationID: f.station.ID, Type: lowCharge, LastFiredAt: new(startTime.Add(-time.Hour))}}
	f.reportCharge(f.openMonitor(), 19, time.Hour)

	require.NoError(t, f.engine.store.storeTransition(t.Context(), lateRearming))

	f.reportCharge(f.openMonitor(), 18, 0)
	assert.Len(t, f.gateway.Sent(), 1)
}

func TestFailedWriteKeepsTheRuleArmedAndIsRetriedInOrder(t *testing.T) {
	f := newFixture(t)
	monitor := f.openMonitor()
	f.execute("RENAME TABLE notifications TO unavailable")
	for _, socPct := range []int{19, 40, 15} {
		f.evaluateCharge(monitor, socPct)
		require.Error(t, f.storeTransitions())
		f.clock.Advance(20 * time.Minute)
	}
	require.Empty(t, f.gateway.Sent())

	f.execute("RENAME TABLE unavailable TO notifications")
	require.NoError(t, f.storeTransitions())

	assert.Equal(t, []string{"Cabin is at 19 %.", "Cabin is at 15 %."}, f.listSentBodies(lowCharge))
	assert.Equal(t, startTime, f.gateway.Sent()[0].CreatedAt)
}

func TestRunStoresQueuedFiringsAtShutdown(t *testing.T) {
	f := newFixture(t)
	f.evaluateCharge(f.openMonitor(), 19)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	f.engine.Run(ctx)
	assert.Len(t, f.gateway.Sent(), 1)
}

func TestFiringOfARemovedStationIsDiscarded(t *testing.T) {
	f := newFixture(t)
	monitor := f.openMonitor()
	f.execute("DELETE FROM stations")
	f.reportCharge(monitor, 19, 0)
	assert.Empty(t, f.gateway.Sent())
}

func TestAlertUsesTheCurrentStationName(t *testing.T) {
	f := newFixture(t)
	monitor := f.openMonitor()
	f.execute("UPDATE stations SET name = 'Van 🚐 100%s'")
	f.reportCharge(monitor, 19, 0)
	assert.Equal(t, []string{"Van 🚐 100%s is at 19 %."}, f.listSentBodies(lowCharge))
}

func TestPollAppliesAChangeThatTheBrokerLost(t *testing.T) {
	f := newFixture(t)
	monitor := f.openMonitor()
	f.startInstance().updateRule(lowCharge, true, new(50.0))
	f.reportCharge(monitor, 45, time.Hour)
	require.Empty(t, f.gateway.Sent())

	require.NoError(t, f.engine.pollChangedRules(t.Context()))
	f.reportCharge(monitor, 45, 0)

	assert.Len(t, f.listSentBodies(lowCharge), 1)
}

func TestClosingAReplacedMonitorKeepsTheNewerOneCurrent(t *testing.T) {
	f := newFixture(t)
	replaced, newer := f.openMonitor(), f.openMonitor()
	replaced.Close()
	f.startInstance().updateRule(lowCharge, true, new(50.0))
	require.NoError(t, f.engine.pollChangedRules(t.Context()))
	f.reportCharge(newer, 45, 0)
	assert.Len(t, f.listSentBodies(lowCharge), 1)
}
