package push

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"wattkeep/server/internal/database"
)

// deliveryWindow is how long a notification is resent to a device, and its email retried.
const deliveryWindow = 24 * time.Hour

// delivery is a notification that one device has not acknowledged.
type delivery struct {
	DeviceToken string
	Notification
}

// recipient is a device as one user's. Both parts must match for a delivery or
// an acknowledgement, so knowing another user's device token gives no access.
type recipient struct {
	userID      string
	deviceToken string
}

func (d delivery) getRecipient() recipient {
	return recipient{userID: d.UserID, deviceToken: d.DeviceToken}
}

func selectDeliveries(ctx context.Context, db *gorm.DB, storedAfter time.Time) *gorm.DB {
	return db.WithContext(ctx).Table("pending_deliveries").
		Joins("JOIN notifications ON notifications.id = pending_deliveries.notification_id").
		Where("pending_deliveries.stored_at > ?", storedAfter)
}

// findDeliveries returns the pending deliveries of deviceTokens, oldest first.
func findDeliveries(ctx context.Context, db *gorm.DB, deviceTokens []string, now time.Time) ([]delivery, error) {
	var deliveries []delivery
	err := selectDeliveries(ctx, db, now.Add(-deliveryWindow)).
		Select("pending_deliveries.device_token, notifications.*").
		Where("pending_deliveries.device_token IN ?", deviceTokens).
		Order("notifications.created_at, notifications.id").
		Scan(&deliveries).Error
	if err != nil {
		return nil, fmt.Errorf("find pending deliveries of %d devices: %w", len(deviceTokens), err)
	}
	return deliveries, nil
}

// findUsersWithDeliveries returns the ids of users with a pending delivery stored after storedAfter.
func findUsersWithDeliveries(ctx context.Context, db *gorm.DB, storedAfter time.Time) ([]string, error) {
	var userIDs []string
	if err := selectDeliveries(ctx, db, storedAfter).Distinct().Pluck("notifications.user_id", &userIDs).Error; err != nil {
		return nil, fmt.Errorf("find users with pending deliveries: %w", err)
	}
	return userIDs, nil
}

// completeDeliveries records that the device of each delivery has acknowledged it.
func completeDeliveries(ctx context.Context, db *gorm.DB, deliveries []delivery, now time.Time) error {
	return database.Transact(ctx, db, func(tx *gorm.DB) error {
		for _, completed := range deliveries {
			err := tx.Exec("UPDATE notifications SET acknowledged_at = ? WHERE id = ? AND acknowledged_at IS NULL",
				now, completed.ID).Error
			if err != nil {
				return fmt.Errorf("mark notification %s as acknowledged: %w", completed.ID, err)
			}
			err = tx.Exec("DELETE FROM pending_deliveries WHERE device_token = ? AND notification_id = ?",
				completed.DeviceToken, completed.ID).Error
			if err != nil {
				return fmt.Errorf("delete pending delivery of notification %s: %w", completed.ID, err)
			}
		}
		return nil
	})
}
