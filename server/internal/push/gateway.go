package push

import (
	"context"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/broker"
)

const (
	// wakeUpSubject carries the id of a user who has a new notification.
	wakeUpSubject        = "notifications"
	maxDevicesPerSession = 5
)

// Device is one installation of the app, signed in through one session.
type Device struct {
	Token     string `gorm:"primaryKey"`
	Platform  api.DevicePlatform
	UserID    string
	SessionID string
}

// Gateway takes notifications to a user's devices.
type Gateway interface {
	// Register makes device a recipient of its user's future notifications, and of nobody else's.
	Register(ctx context.Context, device Device) error
	// Send starts the delivery of a committed notification. It does not block.
	Send(notification Notification)
}

// SocketGateway is the Gateway that delivers through the Dispatcher of whichever instance holds a device's socket.
type SocketGateway struct {
	db     *gorm.DB
	broker broker.Broker
	clock  clockwork.Clock
}

// NewSocketGateway returns a SocketGateway.
func NewSocketGateway(db *gorm.DB, messageBroker broker.Broker, clock clockwork.Clock) *SocketGateway {
	return &SocketGateway{db: db, broker: messageBroker, clock: clock}
}

// Register implements Gateway. Each statement is idempotent, so they need no
// transaction, whose gap locks would deadlock with other registrations.
func (g *SocketGateway) Register(ctx context.Context, device Device) error {
	db := g.db.WithContext(ctx)
	// The previous user's pending deliveries are deleted with their row.
	if err := db.Exec("DELETE FROM devices WHERE token = ? AND user_id <> ?", device.Token, device.UserID).Error; err != nil {
		return fmt.Errorf("delete device of previous user: %w", err)
	}
	row := struct {
		Device
		RegisteredAt time.Time
	}{device, g.clock.Now()}
	if err := db.Table("devices").Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("store device of session %s: %w", device.SessionID, err)
	}
	return deleteExcessDevices(db, device.SessionID)
}

// deleteExcessDevices bounds the deliveries that one session adds to each notification.
func deleteExcessDevices(db *gorm.DB, sessionID string) error {
	var tokens []string
	err := db.Table("devices").Where("session_id = ?", sessionID).Order("registered_at DESC").Pluck("token", &tokens).Error
	if err == nil && len(tokens) > maxDevicesPerSession {
		err = db.Exec("DELETE FROM devices WHERE token IN ?", tokens[maxDevicesPerSession:]).Error
	}
	if err != nil {
		return fmt.Errorf("limit devices of session %s: %w", sessionID, err)
	}
	return nil
}

// Send implements Gateway. A lost wake-up only delays delivery until the dispatchers' next poll.
func (g *SocketGateway) Send(notification Notification) {
	g.broker.Publish(wakeUpSubject, []byte(notification.UserID))
}
