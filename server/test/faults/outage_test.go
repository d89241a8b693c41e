package faults

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/energy"
	"wattkeep/server/internal/socket"
	"wattkeep/server/test/harness"
)

func TestMySQLOutageKeepsPhonesLiveAndWritesCatchUp(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, outage harness.ProxyState) {
		environment := harness.NewEnvironment(t)
		database := environment.ProxyDatabase(t)
		d := startDeployment(t, environment)
		load := d.startStream()
		loadPhone := d.owner.ConnectPhone(load.station.ID)
		phone := d.owner.ConnectDevice(d.owner.RegisterDevice(api.DevicePlatformAndroid))
		phone.Subscribe(d.station.ID)

		database.SetState(outage)
		// The outage lasts until an energy flush has met it.
		outageEnd := time.Now().Add(energy.FlushInterval + time.Second)
		d.station.ReportCharge(19)
		d.requireControl(phone)
		requireUnavailableWithoutSignOut(t, d)
		receiveFrameAfter(loadPhone, outageEnd)
		d.requireControl(phone)
		database.SetState(harness.ProxyForwarding)

		assert.Equal(t, "Cabin is at 19 %.", phone.ReceiveNotification().Body)
		waitUntil(t, "energy and the last-seen time have caught up", func() bool {
			return load.getStoredDuration() >= outageEnd.Sub(load.firstFrameAt) && load.getStoredLastSeenAt().After(outageEnd)
		})
		assert.Len(t, d.owner.ListNotifications(), 1)
		d.server.terminate()
		load.requireExactEnergy()
	})
}

func requireUnavailableWithoutSignOut(t *testing.T, d *deployment) {
	t.Helper()
	newPhone := d.server.DialPhone()
	newPhone.Send(api.AuthMessage{Type: api.AuthMessageTypeAuth, Token: d.owner.Token})
	d.owner.Call(http.MethodGet, "/stations", nil).RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	require.Equal(t, socket.CloseTryAgainLater, newPhone.WaitForClose())
}

func TestSMTPOutageDelaysTheAlertEmailAndSendsItOnce(t *testing.T) {
	runForEachOutage(t, func(t *testing.T, outage harness.ProxyState) {
		environment := harness.NewEnvironment(t)
		smtp := harness.StartProxy(t, environment.Inbox.Addr)
		environment.Variables["SMTP_ADDR"] = smtp.GetAddress()
		d := startDeployment(t, environment)
		phone := d.owner.ConnectPhone(d.station.ID)
		d.station.ReportCharge(19)
		d.waitForRowCount("notifications", 1)

		smtp.SetState(outage)
		lostCount := smtp.GetLostCount()
		d.skipEmailDelay()
		waitUntil(t, "an email attempt has met the outage", func() bool { return smtp.GetLostCount() > lostCount })
		d.requireControl(phone)
		smtp.SetState(harness.ProxyForwarding)
		d.skipEmailDelay()

		waitUntil(t, "the email has arrived", func() bool { return len(d.Inbox.List(ownerEmail)) > 0 })
		assert.Equal(t, "Cabin: Low battery", d.Inbox.Take(ownerEmail).Subject)
		d.server.SignIn(ownerEmail)
		d.server.terminate()
		assert.Empty(t, d.Inbox.List(ownerEmail))
	})
}
