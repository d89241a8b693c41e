package blackbox

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

const (
	oldFirmware = "1.5.0"
	newFirmware = "1.6.0"
)

// firmwareTest is a server with a release that is newer than the firmware of a user's online station.
type firmwareTest struct {
	t       *testing.T
	server  *harness.Server
	owner   *harness.User
	station *harness.Station
	release api.FirmwareRelease
}

func startFirmwareTest(t *testing.T) *firmwareTest {
	t.Parallel()
	server := harness.Start(t)
	owner := server.SignIn(ownerEmail)
	station := owner.AddStation(firmwareModel)
	station.SendReport()
	return &firmwareTest{t, server, owner, station, server.PublishFirmware(firmwareModel, newFirmware, []byte(firmwareImage))}
}

func (f *firmwareTest) install() harness.Response {
	return f.owner.StartFirmwareJob(f.station.ID, newFirmware)
}

// installUntil starts a job and has the station report progressPct of stage.
func (f *firmwareTest) installUntil(stage api.FirmwareState, progressPct int) api.FirmwareJob {
	started := harness.Decode[api.FirmwareJob](f.install(), http.StatusCreated)
	f.station.ReportFirmware(api.FirmwareProgress{ID: started.ID, State: stage, ProgressPct: progressPct})
	harness.WaitUntil(f.t, "the progress is stored", func() bool { return f.waitFor(stage).ProgressPct == progressPct })
	return started
}

func (f *firmwareTest) waitFor(state api.FirmwareState) api.FirmwareJob {
	return f.owner.WaitForFirmwareJob(f.station.ID, state)
}

func (f *firmwareTest) reconnect(firmwareVersion string) {
	f.station.FirmwareVersion = firmwareVersion
	f.station.Connect(f.server.Client)
	f.station.SendReport()
}

func (f *firmwareTest) timeOut() {
	f.server.Clock.Advance(5 * time.Minute)
	f.server.RunJob("firmware-timeout")
}

func (f *firmwareTest) listNotificationTypes() []api.NotificationType {
	var types []api.NotificationType
	for _, notification := range f.owner.ListNotifications() {
		types = append(types, notification.Type)
	}
	return types
}

func TestInstallSendsTheSignedReleaseToTheStation(t *testing.T) {
	f := startFirmwareTest(t)

	started := harness.Decode[api.FirmwareJob](f.install(), http.StatusCreated)

	message := harness.Receive[api.InstallFirmwareMessage](f.station.Socket, "installFirmware")
	assert.Equal(t, started.ID, message.JobID)
	assert.Equal(t, f.release, message.Release)
}

func TestAPhoneFollowsEveryStageOfAnUpdate(t *testing.T) {
	f := startFirmwareTest(t)
	phone := f.owner.ConnectPhone(f.station.ID)
	started := harness.Decode[api.FirmwareJob](f.install(), http.StatusCreated)

	for _, stage := range firmwareStages[1:] {
		f.station.ReportFirmware(api.FirmwareProgress{ID: started.ID, State: stage, ProgressPct: 50})
		assert.Equal(t, 50, phone.ReceiveFirmwareJob(stage).ProgressPct)
	}
	f.reconnect(newFirmware)

	assert.Equal(t, started.ID, phone.ReceiveFirmwareJob(api.FirmwareStateDone).ID)
}

func TestSubscribingReturnsTheActiveJob(t *testing.T) {
	f := startFirmwareTest(t)
	f.installUntil(api.FirmwareStateInstalling, 40)

	phone := f.owner.ConnectPhone(f.station.ID)

	assert.Equal(t, 40, phone.ReceiveFirmwareJob(api.FirmwareStateInstalling).ProgressPct)
}

func TestTwoPhonesThatInstallTogetherShareOneJob(t *testing.T) {
	f := startFirmwareTest(t)
	phones := []*harness.Phone{f.owner.ConnectPhone(f.station.ID), f.owner.ConnectPhone(f.station.ID)}

	statuses := make([]int, len(phones))
	var taps sync.WaitGroup
	for index := range phones {
		taps.Go(func() { statuses[index] = f.install().Status })
	}
	taps.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
	for _, phone := range phones {
		assert.Equal(t, f.waitFor(api.FirmwareStateDownloading), phone.ReceiveFirmwareJob(api.FirmwareStateDownloading))
	}
}

func TestInstallNeedsThirtyPercentCharge(t *testing.T) {
	f := startFirmwareTest(t)
	f.station.ReportCharge(45)

	f.station.ReportCharge(29)
	f.install().RequireError(http.StatusConflict, api.ErrorCodeChargeTooLow)
	f.station.ReportCharge(30)
	f.install().RequireStatus(http.StatusCreated)
}

func TestInstallIsRefusedForADisconnectedStation(t *testing.T) {
	f := startFirmwareTest(t)
	disconnect(t, f.server, f.station)

	f.install().RequireError(http.StatusConflict, api.ErrorCodeStationOffline)
}

func TestInstallIsRefusedForASilentStation(t *testing.T) {
	f := startFirmwareTest(t)
	f.server.Clock.Advance(time.Minute)

	f.install().RequireError(http.StatusConflict, api.ErrorCodeStationOffline)
}

func TestInstallDuringTheRebootReportsTheJobInProgress(t *testing.T) {
	f := startFirmwareTest(t)
	f.installUntil(api.FirmwareStateRebooting, 0)
	disconnect(t, f.server, f.station)

	f.install().RequireError(http.StatusConflict, api.ErrorCodeJobInProgress)
}

func TestInstallComparesVersionsNumerically(t *testing.T) {
	f := startFirmwareTest(t)
	f.server.PublishFirmware(firmwareModel, "1.9.9", []byte(firmwareImage))
	f.server.PublishFirmware(firmwareModel, "1.10.0", []byte(firmwareImage))

	f.reconnect("1.10.0")
	f.owner.StartFirmwareJob(f.station.ID, "1.9.9").RequireError(http.StatusConflict, api.ErrorCodeFirmwareUpToDate)
	f.reconnect("1.9.9")
	f.owner.StartFirmwareJob(f.station.ID, "1.10.0").RequireStatus(http.StatusCreated)
}

func TestInstallRefusesAnotherModelsRelease(t *testing.T) {
	f := startFirmwareTest(t)
	f.server.PublishFirmware("WK-3000", "2.0.0", []byte(firmwareImage))

	f.owner.StartFirmwareJob(f.station.ID, "2.0.0").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAStationCannotReportOnAnotherStationsJob(t *testing.T) {
	f := startFirmwareTest(t)
	started := f.installUntil(api.FirmwareStateInstalling, 40)

	f.server.SignIn(guestEmail).AddStation(firmwareModel).
		ReportFirmware(api.FirmwareProgress{ID: started.ID, State: api.FirmwareStateFailed})
	f.server.Restart()

	require.Nil(t, f.waitFor(api.FirmwareStateInstalling).Error)
}
