// Package push stores notifications and delivers them without a push vendor:
// over the socket of each registered device until it acknowledges, and by email.
package push

import (
	"time"

	"wattkeep/server/internal/api"
)

// Message is what a feature tells a user about one station.
type Message struct {
	UserID    string
	StationID string
	Type      string
	Title     string
	Body      string
	// CreatedAt is the time of the event, which precedes the time of storage after a database outage.
	CreatedAt time.Time
}

// Notification is a stored Message.
type Notification struct {
	ID string
	Message
}

// ToAPI returns the notification as the HTTP API and the phone socket send it.
func (n Notification) ToAPI() api.Notification {
	return api.Notification{
		ID: n.ID, StationID: n.StationID, Type: api.NotificationType(n.Type), Title: n.Title, Body: n.Body, CreatedAt: n.CreatedAt,
	}
}

// notificationRow adds the delivery state to a Notification.
type notificationRow struct {
	Notification
	// EmailDueAt is the time of the next email attempt, and nil once no email remains to be sent.
	EmailDueAt *time.Time
}

func (notificationRow) TableName() string { return "notifications" }
