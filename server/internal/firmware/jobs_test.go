package firmware

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
)

func TestTheDatabaseAllowsOneActiveJobForAStation(t *testing.T) {
	f := newFixture(t)
	f.startJob()

	err := f.jobs.insertJob(t.Context(), job{ID: "job-2", StationID: f.station.ID, State: downloading, UpdatedAt: f.clock.Now()})

	assert.True(t, apierror.HasCode(err, api.ErrorCodeJobInProgress), err)
}

func TestAJobThatCannotBeSentFailsAtOnce(t *testing.T) {
	f := newFixture(t)
	f.sockets.sendErr = apierror.New(api.ErrorCodeStationOffline, "the socket closed")

	_, err := f.jobs.Start(t.Context(), f.station, f.publish("1.6.0").Version)

	assert.True(t, apierror.HasCode(err, api.ErrorCodeStationOffline), err)
	assert.Equal(t, []api.FirmwareState{downloading, failed}, f.sockets.broadcasts)
}

func TestProgressRestartsTheTimeoutAndARepeatedReportDoesNot(t *testing.T) {
	f := newFixture(t)
	started := f.startJob()
	for range 2 {
		f.clock.Advance(4 * time.Minute)
		f.report(started.ID, downloading, 10)
		f.flushEvents()
	}
	f.failStalled()
	require.Equal(t, downloading, f.getLatestJob().State)

	f.clock.Advance(time.Minute)
	f.failStalled()

	assert.Equal(t, new(errorTimeout), f.getLatestJob().Error)
}

func TestConcurrentTimeoutsSendOneNotification(t *testing.T) {
	f := newFixture(t)
	f.startJob()
	f.clock.Advance(ProgressTimeout)

	var instances sync.WaitGroup
	for range 4 {
		instances.Go(func() { assert.NoError(t, f.jobs.FailStalled(t.Context())) })
	}
	instances.Wait()

	require.Len(t, f.gateway.Sent(), 1)
	assert.Equal(t, "Cabin didn't finish installing firmware 1.6.0. Open Wattkeep to try again.", f.gateway.Sent()[0].Body)
}

func TestRepeatedHandshakesSendOneNotification(t *testing.T) {
	f := newFixture(t)
	f.startJob()

	f.events.AddHandshake(f.station.ID, "1.6.0")
	f.events.AddHandshake(f.station.ID, "1.6.0")
	f.flushEvents()

	assert.Len(t, f.gateway.Sent(), 1)
}

func TestAJobDoesNotEndWithoutItsNotification(t *testing.T) {
	f := newFixture(t)
	f.startJob()
	f.renameTable("notifications", "unavailable")

	f.events.AddHandshake(f.station.ID, "1.6.0")

	require.Error(t, f.events.Flush(t.Context()))
	assert.Equal(t, downloading, f.getLatestJob().State)
}

func TestEventsAreAppliedInOrderAfterADatabaseFailure(t *testing.T) {
	f := newFixture(t)
	started := f.startJob()
	f.renameTable("firmware_jobs", "unavailable")
	var running sync.WaitGroup
	ctx, cancel := context.WithCancel(t.Context())
	running.Go(func() { f.events.Run(ctx) })
	t.Cleanup(func() { cancel(); running.Wait() })

	f.report(started.ID, rebooting, 0)
	require.NoError(t, f.clock.BlockUntilContext(ctx, 1))
	f.events.AddHandshake(f.station.ID, "1.5.0")
	f.renameTable("unavailable", "firmware_jobs")
	f.clock.Advance(RetryInterval)

	require.Eventually(t, func() bool { return len(f.gateway.Sent()) == 1 }, 10*time.Second, 10*time.Millisecond)
	assert.Equal(t, new(errorVersionUnchanged), f.getLatestJob().Error)
}

func TestAFloodOfReportsKeepsOnlyTheNewest(t *testing.T) {
	f := newFixture(t)
	started := f.startJob()

	for progressPct := range 101 {
		f.report(started.ID, downloading, progressPct)
	}
	f.flushEvents()

	assert.Len(t, f.sockets.broadcasts, 1+maxQueuedEvents)
	assert.Equal(t, 100, f.getLatestJob().ProgressPct)
}
