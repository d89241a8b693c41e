package harness

import (
	"net/http"

	"github.com/google/uuid"

	"wattkeep/server/internal/api"
)

// RegisterDevice registers a new device token for the session and returns it.
func (u *User) RegisterDevice(platform api.DevicePlatform) string {
	u.client.t.Helper()
	token := uuid.NewString()
	u.Call(http.MethodPut, "/devices", api.DeviceRegistration{Token: token, Platform: platform}).RequireStatus(http.StatusNoContent)
	return token
}

// ListAlertRules returns the rules of stationID.
func (u *User) ListAlertRules(stationID string) []api.AlertRule {
	u.client.t.Helper()
	return Decode[api.AlertRuleList](u.Call(http.MethodGet, "/stations/"+stationID+"/alerts", nil), http.StatusOK).Rules
}

// UpdateAlertRules sends updates for stationID.
func (u *User) UpdateAlertRules(stationID string, updates ...api.AlertRuleUpdate) Response {
	u.client.t.Helper()
	return u.Call(http.MethodPut, "/stations/"+stationID+"/alerts", api.AlertRulesUpdate{Rules: updates})
}

// EnableAlertRule turns one rule on. A nil threshold keeps the stored one.
func (u *User) EnableAlertRule(stationID string, ruleType api.AlertType, threshold *float64) {
	u.client.t.Helper()
	u.UpdateAlertRules(stationID, api.AlertRuleUpdate{Type: ruleType, Enabled: new(true), Threshold: threshold}).RequireStatus(http.StatusOK)
}

// ListNotifications returns the first page of the user's notifications.
func (u *User) ListNotifications() []api.Notification {
	u.client.t.Helper()
	return Decode[api.NotificationPage](u.Call(http.MethodGet, "/notifications", nil), http.StatusOK).Notifications
}

// ReceiveNotification takes the oldest notification.
func (p *Phone) ReceiveNotification() api.Notification {
	p.t.Helper()
	return Receive[api.NotificationMessage](p.Socket, "notification").Notification
}

// Acknowledge returns when the server has read the acknowledgement. It stores it in the background.
func (p *Phone) Acknowledge(notification api.Notification) {
	p.t.Helper()
	p.Send(api.AckMessage{Type: api.AckMessageTypeAck, NotificationID: notification.ID})
	p.Sync()
}

// ReportOverheating fires criticalTemperature. One station's alerts are stored and delivered in
// order, so once this one has arrived, an alert that has not was never fired.
func (s *Station) ReportOverheating() {
	s.t.Helper()
	s.Report.TempC = new(60.0)
	s.SendReport()
}
