package blackbox

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

func waitForNotificationCount(t *testing.T, user *harness.User, expected int) {
	t.Helper()
	harness.WaitUntil(t, "the notifications are stored", func() bool { return len(user.ListNotifications()) == expected })
}

func runEmailFallbackAfter(server *harness.Server, delay time.Duration) {
	server.Clock.Advance(delay)
	server.RunJob("notification-email")
}

func TestConnectedPhoneReceivesAnAlertAndItsAcknowledgementPreventsTheEmail(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	phone := owner.ConnectDevice(owner.RegisterDevice(api.DevicePlatformAndroid))

	station.ReportCharge(19)
	notification := phone.ReceiveNotification()
	server.WaitForMetric("wattkeep_undelivered_notifications", 1)
	phone.Acknowledge(notification)
	server.WaitForMetric("wattkeep_undelivered_notifications", 0)
	runEmailFallbackAfter(server, time.Minute)

	assert.Equal(t, []api.Notification{notification}, owner.ListNotifications())
	assert.Equal(t, api.Notification{
		ID: notification.ID, StationID: station.ID, Type: api.NotificationTypeLowCharge,
		Title: "Low battery", Body: "Cabin is at 19 %.", CreatedAt: harness.StartTime,
	}, notification)
	assert.Empty(t, server.Inbox.List(ownerEmail))
}

func TestAlertWithoutAConnectedPhoneIsEmailedOnceAndDeliveredOnceToEachPhone(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	deviceTokens := map[*harness.User]string{}
	for _, session := range []*harness.User{owner, server.SignIn(ownerEmail)} {
		deviceTokens[session] = session.RegisterDevice(api.DevicePlatformAndroid)
	}
	station.ReportCharge(19)
	waitForNotificationCount(t, owner, 1)

	runEmailFallbackAfter(server, time.Minute)
	runEmailFallbackAfter(server, time.Hour)
	assert.Len(t, server.Inbox.List(ownerEmail), 1)

	var reconnected []*harness.Phone
	for session, deviceToken := range deviceTokens {
		phone := session.ConnectDevice(deviceToken)
		phone.Acknowledge(phone.ReceiveNotification())
		phone.Close()
		reconnected = append(reconnected, session.ConnectDevice(deviceToken))
	}
	station.ReportOverheating()
	for _, phone := range reconnected {
		assert.Equal(t, api.NotificationTypeCriticalTemperature, phone.ReceiveNotification().Type)
	}
}

func TestSigningOutOnePhoneKeepsTheAlertsOfTheOther(t *testing.T) {
	t.Parallel()
	server, sessionA, station := startWithStation(t)
	phoneA := sessionA.ConnectDevice(sessionA.RegisterDevice(api.DevicePlatformAndroid))
	sessionB := server.SignIn(ownerEmail)
	sessionB.RegisterDevice(api.DevicePlatformIos)

	sessionB.Call(http.MethodPost, "/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	station.ReportCharge(19)

	assert.Equal(t, api.NotificationTypeLowCharge, phoneA.ReceiveNotification().Type)
	assert.Equal(t, 1, server.CountRows(t, "devices"))
}

func TestSecondUserOnTheSamePhoneReceivesNothingOfTheFirst(t *testing.T) {
	t.Parallel()
	server, first, firstStation := startWithStation(t)
	deviceToken := first.RegisterDevice(api.DevicePlatformAndroid)
	firstStation.ReportCharge(19)
	waitForNotificationCount(t, first, 1)

	second := server.SignIn(guestEmail)
	phone := second.ConnectDevice(deviceToken)
	second.Call(http.MethodPut, "/devices", api.DeviceRegistration{Token: deviceToken, Platform: api.DevicePlatformAndroid}).
		RequireStatus(http.StatusNoContent)
	firstStation.ReportOverheating()
	waitForNotificationCount(t, first, 2)
	secondStation := second.AddStation("WK-500")
	secondStation.ReportCharge(19)

	assert.Equal(t, secondStation.ID, phone.ReceiveNotification().StationID)
	assert.Empty(t, harness.ReceiveAll[api.NotificationMessage](phone.Socket, "notification"))
}

func TestDeletingTheAccountDeletesItsAlertData(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	owner.RegisterDevice(api.DevicePlatformIos)
	station.ReportCharge(19)
	waitForNotificationCount(t, owner, 1)

	owner.Call(http.MethodDelete, "/me", nil).RequireStatus(http.StatusNoContent)

	for _, table := range []string{"alert_rules", "devices", "notifications", "pending_deliveries"} {
		assert.Zero(t, server.CountRows(t, table), table)
	}
}

func TestStationNameStaysTextInTheEmail(t *testing.T) {
	t.Parallel()
	for name, expected := range map[string]string{
		"Van\r\nBcc: other@example.com": "Van Bcc: other@example.com",
		"Van\n\n.\nQUIT":                "Van . QUIT",
		`<a href="x">Van's</a> & "5G"`:  `<a href="x">Van's</a> & "5G"`,
		"Café ⚡🔋":                       "Café ⚡🔋",
	} {
		t.Run(expected, func(t *testing.T) {
			email := receiveAlertEmail(t, name)
			assert.Equal(t, expected+": Low battery", email.Subject)
			assert.True(t, strings.HasPrefix(email.Text, expected+" is at 19 %.\n"), email.Text)
			assert.Contains(t, email.Header.Get("Content-Type"), "text/plain")
			assert.Empty(t, email.Header.Get("Bcc"))
		})
	}
}

func TestStationNameIsNotDecodedAsAnEncodedWord(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "= ?utf-8?q?a=0Ab?=: Low battery", receiveAlertEmail(t, "=?utf-8?q?a=0Ab?=").Subject)
}

func receiveAlertEmail(t *testing.T, stationName string) harness.Email {
	server, owner, station := startWithStation(t)
	owner.Call(http.MethodPatch, "/stations/"+station.ID, api.StationUpdate{Name: &stationName}).RequireStatus(http.StatusOK)
	station.ReportCharge(19)
	waitForNotificationCount(t, owner, 1)
	runEmailFallbackAfter(server, time.Minute)
	return server.Inbox.Take(ownerEmail)
}

func TestPruneJobDeletesNotificationsAfter90Days(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	station.ReportCharge(19)
	waitForNotificationCount(t, owner, 1)
	server.RestartAfter(91 * 24 * time.Hour)
	server.RunJob("notification-prune")
	assert.Empty(t, owner.ListNotifications())
}

func TestInvalidDeviceIsRefused(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	owner := server.SignIn(ownerEmail)
	for _, device := range []api.DeviceRegistration{
		{Token: "not-a-uuid", Platform: api.DevicePlatformIos},
		{Token: owner.ID, Platform: "web"},
	} {
		owner.Call(http.MethodPut, "/devices", device).RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	}
	require.Zero(t, server.CountRows(t, "devices"))
}
