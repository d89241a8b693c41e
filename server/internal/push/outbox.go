package push

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"wattkeep/server/internal/database"
)

// Outbox stores notifications atomically with the change that causes them.
type Outbox struct {
	db      *gorm.DB
	gateway Gateway
	clock   clockwork.Clock
}

// NewOutbox returns an Outbox that hands committed notifications to gateway.
func NewOutbox(db *gorm.DB, gateway Gateway, clock clockwork.Clock) *Outbox {
	return &Outbox{db: db, gateway: gateway, clock: clock}
}

// Transact runs change in a transaction, stores the messages that it returns in
// the same transaction, and sends them after the commit. After a deadlock,
// change runs again.
func (o *Outbox) Transact(ctx context.Context, change func(tx *gorm.DB) ([]Message, error)) error {
	var notifications []Notification
	err := database.Transact(ctx, o.db, func(tx *gorm.DB) error {
		notifications = nil
		messages, err := change(tx)
		if err != nil {
			return err
		}
		for _, message := range messages {
			notification, err := o.storeMessage(tx, message)
			if err != nil {
				return fmt.Errorf("store %s notification for station %s: %w", message.Type, message.StationID, err)
			}
			notifications = append(notifications, notification)
		}
		return nil
	})
	if err != nil {
		return err
	}
	for _, notification := range notifications {
		o.gateway.Send(notification)
	}
	return nil
}

// storeMessage inserts the notification and one pending delivery for each of the user's devices.
func (o *Outbox) storeMessage(tx *gorm.DB, message Message) (Notification, error) {
	// Version 7 ids increase with time, so they order notifications with equal CreatedAt.
	id, err := uuid.NewV7()
	if err != nil {
		return Notification{}, err
	}
	notification := Notification{ID: id.String(), Message: message}
	now := o.clock.Now()
	if err := tx.Create(&notificationRow{Notification: notification, EmailDueAt: new(now.Add(emailDelay))}).Error; err != nil {
		return Notification{}, err
	}
	return notification, tx.Exec(`
		INSERT INTO pending_deliveries (device_token, notification_id, stored_at)
		SELECT token, ?, ? FROM devices WHERE user_id = ?`, notification.ID, now, message.UserID).Error
}
