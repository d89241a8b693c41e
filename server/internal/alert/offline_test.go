package alert

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
)

// newOfflineFixture has the offline rule on, a server that has been up for 10 minutes and a station that just reported.
func newOfflineFixture(t *testing.T) *fixture {
	f := newFixture(t)
	f.updateRule(api.AlertTypeOffline, true, nil)
	for range 10 {
		f.recordFrame()
		f.runChecks(time.Minute)
	}
	f.recordFrame()
	return f
}

func (f *fixture) recordFrame() {
	f.execute("UPDATE stations SET last_seen_at = ?", f.clock.Now())
}

// runChecks runs the offline check at the end of each minute of duration.
func (f *fixture) runChecks(duration time.Duration) {
	for range int(duration.Minutes()) {
		f.clock.Advance(time.Minute)
		require.NoError(f.t, f.engine.CheckOfflineStations(f.t.Context()))
	}
}

func TestOfflineFiresOnceAfterFiveMinutesOfSilence(t *testing.T) {
	f := newOfflineFixture(t)
	f.runChecks(4 * time.Minute)
	require.Empty(t, f.gateway.Sent())

	f.runChecks(30 * time.Minute)

	assert.Equal(t, []string{"Cabin has not reported for 5 minutes. Check its power and its Wi-Fi."}, f.listSentBodies(api.AlertTypeOffline))
}

func TestDisabledOfflineRuleDoesNotFire(t *testing.T) {
	f := newOfflineFixture(t)
	f.updateRule(api.AlertTypeOffline, false, nil)
	f.runChecks(10 * time.Minute)
	assert.Empty(t, f.gateway.Sent())
}

func TestServerDowntimeCausesNoOfflineAlert(t *testing.T) {
	f := newOfflineFixture(t)
	f.clock.Advance(10 * time.Minute)
	f = f.startInstance()
	f.runChecks(2 * time.Minute)
	for range 10 {
		f.recordFrame()
		f.runChecks(time.Minute)
	}
	assert.Empty(t, f.gateway.Sent())
}

func TestStationThatStaysAwayAfterServerDowntimeFires(t *testing.T) {
	f := newOfflineFixture(t)
	f.clock.Advance(10 * time.Minute)
	f.runChecks(6 * time.Minute)
	assert.Len(t, f.gateway.Sent(), 1)
}

func TestQuickRestartDoesNotDelayOffline(t *testing.T) {
	f := newOfflineFixture(t)
	f.runChecks(4 * time.Minute)
	f.startInstance().runChecks(time.Minute)
	assert.Len(t, f.gateway.Sent(), 1)
}

func TestOfflineFiresAgainFifteenMinutesAfterABriefReturn(t *testing.T) {
	f := newOfflineFixture(t)
	f.runChecks(6 * time.Minute)
	f.recordFrame()
	f.runChecks(30 * time.Minute)

	sent := f.gateway.Sent()
	require.Len(t, sent, 2)
	assert.Equal(t, 15*time.Minute, sent[1].CreatedAt.Sub(sent[0].CreatedAt))
}
