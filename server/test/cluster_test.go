package blackbox

import (
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/socket"
	"wattkeep/server/test/harness"
	"wattkeep/server/test/testnats"
)

// cluster is two instances with one station on the first and a subscribed phone on each.
type cluster struct {
	first, second           *harness.Server
	firstUser, secondUser   *harness.User
	firstPhone, secondPhone *harness.Phone
	station                 *harness.Station
	// natsProxy is between the second instance and NATS.
	natsProxy *harness.Proxy
}

func startCluster(t *testing.T) cluster {
	t.Helper()
	environment, clock, natsAddress := harness.NewEnvironment(t), clockwork.NewFakeClockAt(harness.StartTime), testnats.Start(t)
	c := cluster{natsProxy: harness.StartProxy(t, natsAddress)}
	environment.Variables["NATS_URL"] = "nats://" + natsAddress
	c.first = harness.StartInstance(t, environment, clock)
	environment.Variables["NATS_URL"] = "nats://" + c.natsProxy.GetAddress()
	c.second = harness.StartInstance(t, environment, clock)

	c.firstUser, c.secondUser = c.first.SignIn(ownerEmail), c.second.SignIn(ownerEmail)
	c.station = c.firstUser.AddStation("WK-1000")
	c.station.SendReport()
	waitUntilReachable(t, c.secondUser, c.station)
	c.firstPhone, c.secondPhone = c.firstUser.ConnectPhone(c.station.ID), c.secondUser.ConnectPhone(c.station.ID)
	// The snapshot is requested after subscribing, so its arrival shows that NATS has the subscriptions.
	c.firstPhone.ReceiveTelemetry()
	c.secondPhone.ReceiveTelemetry()
	return c
}

// waitUntilReachable relies on only the station's connection knowing its network.
func waitUntilReachable(t *testing.T, user *harness.User, station *harness.Station) {
	t.Helper()
	harness.WaitUntil(t, "the instance reaches the station", func() bool {
		network := user.ListStations()[0].Network
		return network != nil && *network == station.Network
	})
}

func TestFrameReachesPhonesOnBothInstancesOnce(t *testing.T) {
	t.Parallel()
	c := startCluster(t)

	for _, socPct := range []int{59, 58} {
		c.station.ReportCharge(float64(socPct))
		assert.Equal(t, socPct, c.firstPhone.ReceiveTelemetry().Telemetry.SocPct)
		assert.Equal(t, socPct, c.secondPhone.ReceiveTelemetry().Telemetry.SocPct)
	}
}

func TestSnapshotComesFromTheInstanceThatHoldsTheStation(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	c.station.ReportCharge(59)
	c.secondPhone.ReceiveTelemetry()
	c.first.Clock.Advance(5 * time.Second)

	snapshot := c.secondUser.ConnectPhone(c.station.ID).ReceiveTelemetry()

	assert.Equal(t, 59, snapshot.Telemetry.SocPct)
	assert.Equal(t, int64(5000), snapshot.AgeMs)
}

func TestCommandAndItsResultCrossInstances(t *testing.T) {
	t.Parallel()
	c := startCluster(t)

	command := c.secondPhone.SwitchPort(c.station.ID, api.PortKeyUsb, false)
	c.station.ApplyPortCommand()

	assert.Equal(t, newResult(command, api.CommandStatusApplied, nil), c.secondPhone.ReceiveResult())
	assert.Equal(t, c.station.Report.Ports, receiveLastFrame(t, c.secondPhone).Ports)
	assert.Equal(t, c.station.Report.Ports, receiveLastFrame(t, c.firstPhone).Ports)
}

func TestRuleChangedOnOneInstanceFiresOnTheOtherAndNotifiesAcross(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	device := c.secondUser.ConnectDevice(c.secondUser.RegisterDevice(api.DevicePlatformAndroid))

	c.secondUser.EnableAlertRule(c.station.ID, api.AlertTypeLowCharge, new(55.0))
	c.station.ReportCharge(54)

	assert.Equal(t, api.NotificationTypeLowCharge, device.ReceiveNotification().Type)
}

func TestFirmwareJobAndItsProgressCrossInstances(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	c.first.PublishFirmware("WK-1000", newFirmware, []byte(firmwareImage))

	c.secondUser.StartFirmwareJob(c.station.ID, newFirmware).RequireStatus(http.StatusCreated)
	jobID := harness.Receive[api.InstallFirmwareMessage](c.station.Socket, "installFirmware").JobID
	c.station.ReportFirmware(api.FirmwareProgress{ID: jobID, State: api.FirmwareStateInstalling})

	for _, phone := range []*harness.Phone{c.firstPhone, c.secondPhone} {
		assert.Equal(t, jobID, phone.ReceiveFirmwareJob(api.FirmwareStateInstalling).ID)
	}
}

func TestSignOutClosesTheSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	c := startCluster(t)

	c.secondUser.WithClient(c.first.Client).Call(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	assert.Equal(t, socket.CloseUnauthenticated, c.secondPhone.WaitForClose())
	c.firstPhone.Sync()
}

func TestStationRemovedOnOneInstanceIsClaimableOnTheOtherAtOnce(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	claimSecret := c.station.ReportClaimSecret()

	c.secondUser.Call(http.MethodDelete, "/stations/"+c.station.ID, nil).RequireStatus(http.StatusNoContent)
	claimed := harness.Decode[api.Station](c.second.SignIn(guestEmail).Claim(c.station.Serial, claimSecret), http.StatusCreated)
	c.station.ReportCharge(59)

	assert.Equal(t, api.ConnectionKindRemote, claimed.Connection)
	harness.Receive[api.StationsChangedMessage](c.firstPhone.Socket, "stationsChanged")
	assert.Empty(t, harness.ReceiveAll[api.TelemetryMessage](c.firstPhone.Socket, "telemetry"))
}

func TestStationThatMovesToAnotherInstanceReplacesItsConnectionAndKeepsItsPhones(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	olderSocket := c.station.Socket

	c.station.Network.Ssid = "Van"
	c.station.Connect(c.second.Client)
	assert.Equal(t, socket.CloseReplaced, olderSocket.WaitForClose())
	harness.Receive[api.SetReportIntervalMessage](c.station.Socket, "setReportInterval")
	c.station.ReportCharge(59)
	waitUntilReachable(t, c.firstUser, c.station)

	for _, phone := range []*harness.Phone{c.firstPhone, c.secondPhone} {
		assert.Equal(t, 59, phone.ReceiveTelemetry().Telemetry.SocPct)
	}
	c.firstPhone.SwitchPort(c.station.ID, api.PortKeyAc, false)
	c.station.ApplyPortCommand()
	assert.Equal(t, api.CommandStatusApplied, c.firstPhone.ReceiveResult().Status)
}

func TestRemovalDuringANATSOutageReachesTheOtherInstanceAfterIt(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	c.natsProxy.SetState(harness.ProxyResetting)

	c.secondUser.Call(http.MethodDelete, "/stations/"+c.station.ID, nil).RequireStatus(http.StatusNoContent)
	c.natsProxy.SetState(harness.ProxyForwarding)

	harness.Receive[api.StationsChangedMessage](c.firstPhone.Socket, "stationsChanged")
	command := c.firstPhone.SwitchPort(c.station.ID, api.PortKeyAc, false)
	assert.Equal(t, newRejection(command, api.ErrorCodeNotFound), c.firstPhone.ReceiveResult())
}
