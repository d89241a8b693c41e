package faults

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/socket"
	"wattkeep/server/test/harness"
	"wattkeep/server/test/testnats"
)

// startCluster returns a deployment, and the owner's session on a second instance.
func startCluster(t *testing.T) (d *deployment, remoteOwner *harness.User, nats *harness.Proxy) {
	environment := harness.NewEnvironment(t)
	nats = harness.StartProxy(t, testnats.Start(t))
	environment.Variables["NATS_URL"] = "nats://" + nats.GetAddress()
	d = startDeployment(t, environment)
	return d, d.owner.WithClient(startProcess(t, environment).Client), nats
}

// waitForLiveFrame has the station report until a live frame reaches phone.
func (d *deployment) waitForLiveFrame(phone *harness.Phone) {
	d.t.Helper()
	harness.ReceiveAll[api.TelemetryMessage](phone.Socket, "telemetry")
	waitUntil(d.t, "a frame reaches the other instance", func() bool {
		d.station.SendReport()
		return len(harness.ReceiveAll[api.TelemetryMessage](phone.Socket, "telemetry")) > 0
	})
}

func TestNATSOutageSparesLocalPhonesAndRecoversWithoutARestart(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, outage harness.ProxyState) {
		d, remoteOwner, nats := startCluster(t)
		localPhone, remotePhone := d.owner.ConnectPhone(d.station.ID), remoteOwner.ConnectPhone(d.station.ID)
		d.waitForLiveFrame(remotePhone)

		nats.SetState(outage)
		d.requireControl(localPhone)
		remotePhone.SwitchPort(d.station.ID, api.PortKeyUsb, false)
		require.Equal(t, api.CommandStatusRejected, remotePhone.ReceiveResult().Status)
		nats.SetState(harness.ProxyForwarding)

		d.waitForLiveFrame(remotePhone)
		assert.Empty(t, harness.ReceiveAll[api.CommandMessage](d.station.Socket, "command"), "the rejected command was sent late")
		d.requireControl(remotePhone)
	})
}

func TestRuleChangesAndNotificationsCrossInstancesWithoutNATS(t *testing.T) {
	t.Parallel()
	d, remoteOwner, nats := startCluster(t)
	remotePhone := remoteOwner.ConnectDevice(remoteOwner.RegisterDevice(api.DevicePlatformAndroid))
	nats.SetState(harness.ProxyResetting)

	remoteOwner.EnableAlertRule(d.station.ID, api.AlertTypeLowCharge, new(70.0))
	waitUntil(t, "the changed rule fires", func() bool {
		d.station.SendReport()
		return d.CountRows(t, "notifications") > 0
	})

	assert.Equal(t, "Cabin is at 60 %.", remotePhone.ReceiveNotification().Body)
}

func TestSignOutDuringANATSOutageClosesTheSocketAfterIt(t *testing.T) {
	t.Parallel()
	d, remoteOwner, nats := startCluster(t)
	remotePhone := remoteOwner.ConnectPhone()
	nats.SetState(harness.ProxyResetting)

	d.owner.Call(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	nats.SetState(harness.ProxyForwarding)

	assert.Equal(t, socket.CloseUnauthenticated, remotePhone.WaitForClose())
}
