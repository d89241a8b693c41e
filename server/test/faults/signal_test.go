package faults

import (
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/socket"
	"wattkeep/server/test/harness"
)

const (
	loadStationCount = 30
	maxEnergyLoss    = 30 * time.Second
)

func TestSIGTERMUnderLoadClosesWith1012AndLosesNoEnergy(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, harness.NewEnvironment(t))
	phones := map[*stream]*harness.Phone{}
	for range loadStationCount {
		started := d.startStream()
		phones[started] = d.owner.ConnectPhone(started.station.ID)
	}
	loadedAt := time.Now().Add(time.Second)
	for _, phone := range phones {
		receiveFrameAfter(phone, loadedAt)
	}

	d.server.terminate()

	for stopped, phone := range phones {
		assert.Equal(t, socket.CloseRestarting, phone.WaitForClose())
		assert.Equal(t, socket.CloseRestarting, <-stopped.closeCode)
		assert.True(t, stopped.getStoredLastSeenAt().After(loadedAt))
		stopped.requireExactEnergy()
	}
}

func TestSIGTERMStoresTheAlertsThatAreStillQueued(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, harness.NewEnvironment(t))
	deviceToken := d.owner.RegisterDevice(api.DevicePlatformAndroid)
	// The lock keeps both firings in the server's queue until the shutdown has begun.
	lock := d.DB.Begin()
	defer lock.Rollback()
	require.NoError(t, lock.Exec("SELECT id FROM alert_rules FOR UPDATE").Error)
	d.station.ReportCharge(19)
	d.station.ReportOverheating()

	d.server.sendSignal(syscall.SIGTERM)
	d.station.WaitForClose()
	require.NoError(t, lock.Commit().Error)
	require.NoError(t, d.server.waitForExit())
	d.server.start()

	phone := d.owner.ConnectDevice(deviceToken)
	assert.Equal(t, api.NotificationTypeLowCharge, phone.ReceiveNotification().Type)
	assert.Equal(t, api.NotificationTypeCriticalTemperature, phone.ReceiveNotification().Type)
}

func TestSIGKILLLosesAtMost30SecondsOfEnergyAndCountsNoneTwice(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, harness.NewEnvironment(t))
	load := d.startStream()
	killedAt := receiveFrameAfter(d.owner.ConnectPhone(load.station.ID), load.firstFrameAt.Add(maxEnergyLoss+10*time.Second))

	d.server.kill()
	d.server.start()
	restartedAt := time.Now()
	load.connect()
	receiveFrameAfter(d.owner.ConnectPhone(load.station.ID), time.Now().Add(time.Second))
	d.server.terminate()

	reported := killedAt.Sub(load.firstFrameAt) + load.getStoredLastSeenAt().Sub(restartedAt)
	lost := reported - load.getStoredDuration()
	t.Logf("lost %s of %s", lost, reported)
	assert.LessOrEqual(t, lost, maxEnergyLoss)
	assert.LessOrEqual(t, load.getStoredDuration(), load.getStoredLastSeenAt().Sub(load.firstFrameAt))
}

func TestSIGKILLBetweenStoringAndDeliveryDeliversTheNotificationOnce(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, harness.NewEnvironment(t))
	deviceToken := d.owner.RegisterDevice(api.DevicePlatformAndroid)
	client, network := d.proxyServer()
	d.owner.WithClient(client).ConnectDevice(deviceToken)
	network.SetState(harness.ProxyDiscarding)
	d.station.ReportCharge(19)
	d.waitForRowCount("notifications", 1)

	d.server.kill()
	d.server.start()
	phone := d.owner.ConnectDevice(deviceToken)
	notification := phone.ReceiveNotification()
	require.Equal(t, api.NotificationTypeLowCharge, notification.Type)
	phone.Acknowledge(notification)
	d.waitForRowCount("pending_deliveries", 0)

	d.server.kill()
	d.server.start()
	phone = d.owner.ConnectDevice(deviceToken)
	d.station.Connect(d.server.Client)
	d.station.ReportCharge(18)
	d.station.ReportOverheating()
	assert.Equal(t, api.NotificationTypeCriticalTemperature, phone.ReceiveNotification().Type)
}

func TestSIGKILLBeforeTheEmailIsDueStillSendsIt(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, harness.NewEnvironment(t))
	d.station.ReportCharge(19)
	d.waitForRowCount("notifications", 1)

	d.server.kill()
	d.skipEmailDelay()
	d.server.start()

	assert.Equal(t, "Cabin: Low battery", d.Inbox.Take(ownerEmail).Subject)
}

func TestSIGKILLBeforeStoringFiresAgainWhenTheStationReconnects(t *testing.T) {
	t.Parallel()
	environment := harness.NewEnvironment(t)
	database := environment.ProxyDatabase(t)
	d := startDeployment(t, environment)
	deviceToken := d.owner.RegisterDevice(api.DevicePlatformAndroid)
	database.SetState(harness.ProxyResetting)
	d.station.ReportCharge(19)

	d.server.kill()
	database.SetState(harness.ProxyForwarding)
	d.server.start()
	d.station.Connect(d.server.Client)
	d.station.ReportCharge(18)

	assert.Equal(t, "Cabin is at 18 %.", d.owner.ConnectDevice(deviceToken).ReceiveNotification().Body)
}
