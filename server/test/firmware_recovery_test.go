package blackbox

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

var firmwareStages = []api.FirmwareState{
	api.FirmwareStateDownloading, api.FirmwareStateTransferring, api.FirmwareStateInstalling, api.FirmwareStateRebooting,
}

// runForEachInterruption runs check after each kind of interruption in the middle of each stage.
func runForEachInterruption(t *testing.T, check func(t *testing.T, f *firmwareTest, interrupted api.FirmwareJob)) {
	t.Parallel()
	interruptions := map[string]func(*firmwareTest){
		"station cut":    func(f *firmwareTest) { disconnect(f.t, f.server, f.station) },
		"server restart": func(f *firmwareTest) { f.server.Restart() },
	}
	for name, interrupt := range interruptions {
		for _, stage := range firmwareStages {
			t.Run(name+" while "+string(stage), func(t *testing.T) {
				f := startFirmwareTest(t)
				started := f.installUntil(stage, 50)
				interrupt(f)
				check(t, f, started)
			})
		}
	}
}

func (f *firmwareTest) requireRetrySucceeds(failed api.FirmwareJob) {
	retry := harness.Decode[api.FirmwareJob](f.install(), http.StatusCreated)
	require.NotEqual(f.t, failed.ID, retry.ID)
	require.Equal(f.t, api.FirmwareStateDownloading, retry.State)
	require.Zero(f.t, retry.ProgressPct)
	f.reconnect(newFirmware)
	require.Equal(f.t, retry.ID, f.waitFor(api.FirmwareStateDone).ID)
}

func TestAnInterruptedJobIsDoneWhenTheStationReturnsUpdated(t *testing.T) {
	runForEachInterruption(t, func(t *testing.T, f *firmwareTest, interrupted api.FirmwareJob) {
		f.reconnect(newFirmware)

		assert.Equal(t, interrupted.ID, f.waitFor(api.FirmwareStateDone).ID)
		assert.Equal(t, []api.NotificationType{api.NotificationTypeFirmwareDone}, f.listNotificationTypes())
	})
}

func TestAnInterruptedJobFailsWithAWorkingRetryWhenTheStationStaysAway(t *testing.T) {
	runForEachInterruption(t, func(t *testing.T, f *firmwareTest, interrupted api.FirmwareJob) {
		f.timeOut()

		assert.Equal(t, new("timeout"), f.waitFor(api.FirmwareStateFailed).Error)
		assert.Equal(t, []api.NotificationType{api.NotificationTypeFirmwareFailed}, f.listNotificationTypes())
		f.reconnect(oldFirmware)
		f.requireRetrySucceeds(interrupted)
	})
}

func TestAnInterruptedJobFailsWithAWorkingRetryWhenTheStationHasForgottenIt(t *testing.T) {
	runForEachInterruption(t, func(_ *testing.T, f *firmwareTest, interrupted api.FirmwareJob) {
		f.reconnect(oldFirmware)
		f.timeOut()

		f.waitFor(api.FirmwareStateFailed)
		f.station.SendReport()
		f.requireRetrySucceeds(interrupted)
	})
}

func TestAJobContinuesAfterARestartDuringTheDownload(t *testing.T) {
	f := startFirmwareTest(t)
	started := f.installUntil(api.FirmwareStateDownloading, 50)

	f.server.Restart()
	f.reconnect(oldFirmware)
	f.station.ReportFirmware(api.FirmwareProgress{ID: started.ID, State: api.FirmwareStateTransferring})

	assert.Equal(t, started.ID, f.waitFor(api.FirmwareStateTransferring).ID)
}

func TestAJobFailsWhenTheStationReturnsWithTheOldVersionAfterFullProgress(t *testing.T) {
	f := startFirmwareTest(t)
	started := f.installUntil(api.FirmwareStateInstalling, 100)

	f.reconnect(oldFirmware)

	assert.Equal(t, new("version_unchanged"), f.waitFor(api.FirmwareStateFailed).Error)
	f.requireRetrySucceeds(started)
}

func TestATimedOutJobIsDoneWhenTheStationReturnsUpdated(t *testing.T) {
	f := startFirmwareTest(t)
	f.installUntil(api.FirmwareStateRebooting, 0)
	f.timeOut()

	f.reconnect(newFirmware)

	assert.Nil(t, f.waitFor(api.FirmwareStateDone).Error)
}

func TestTheNotificationOfADoneJobNamesTheVersionThatTheStationRuns(t *testing.T) {
	f := startFirmwareTest(t)
	f.installUntil(api.FirmwareStateDownloading, 50)

	f.reconnect("1.7.0")

	f.waitFor(api.FirmwareStateDone)
	assert.Equal(t, "Cabin now runs firmware 1.7.0.", f.owner.ListNotifications()[0].Body)
}

func TestAFailedDownloadEndsTheJobWithTheStationsCause(t *testing.T) {
	f := startFirmwareTest(t)
	started := f.installUntil(api.FirmwareStateDownloading, 80)

	f.station.ReportFirmware(api.FirmwareProgress{ID: started.ID, State: api.FirmwareStateFailed, Error: new("hash_mismatch")})

	assert.Equal(t, new("hash_mismatch"), f.waitFor(api.FirmwareStateFailed).Error)
	f.requireRetrySucceeds(started)
}

func TestALateReportForAnOldJobDoesNotAffectItsRetry(t *testing.T) {
	f := startFirmwareTest(t)
	old := f.installUntil(api.FirmwareStateTransferring, 50)
	f.timeOut()
	f.station.SendReport()
	retry := f.installUntil(api.FirmwareStateDownloading, 10)

	f.station.ReportFirmware(api.FirmwareProgress{ID: old.ID, State: api.FirmwareStateFailed})
	f.station.ReportFirmware(api.FirmwareProgress{ID: retry.ID, State: api.FirmwareStateInstalling})

	assert.Equal(t, retry.ID, f.waitFor(api.FirmwareStateInstalling).ID)
}
