package push

import (
	"context"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"wattkeep/server/internal/apierror"
)

const (
	pageSize        = 50
	retentionPeriod = 90 * 24 * time.Hour
	// pruneBatchSize keeps each DELETE short, so that it does not delay new notifications.
	pruneBatchSize = 1000
)

// History reads and prunes stored notifications.
type History struct {
	db    *gorm.DB
	clock clockwork.Clock
}

// NewHistory returns a History.
func NewHistory(db *gorm.DB, clock clockwork.Clock) *History {
	return &History{db: db, clock: clock}
}

// ListNotifications returns the page of userID's notifications that follows cursor,
// newest first. An empty cursor gives the first page; nextCursor is nil on the last.
func (h *History) ListNotifications(ctx context.Context, userID, cursor string) (page []Notification, nextCursor *string, err error) {
	query := h.db.WithContext(ctx).Where("user_id = ?", userID)
	if cursor != "" {
		createdAt, id, isValid := parseCursor(cursor)
		if !isValid {
			return nil, nil, apierror.Invalid("cursor", "must be the nextCursor of a page")
		}
		query = query.Where("created_at < ? OR (created_at = ? AND id < ?)", createdAt, createdAt, id)
	}
	if err := query.Order("created_at DESC, id DESC").Limit(pageSize + 1).Find(&page).Error; err != nil {
		return nil, nil, fmt.Errorf("list notifications of user %s: %w", userID, err)
	}
	if len(page) <= pageSize {
		return page, nil, nil
	}
	last := page[pageSize-1]
	return page[:pageSize], new(fmt.Sprintf("%d_%s", last.CreatedAt.UnixMilli(), last.ID)), nil
}

func parseCursor(cursor string) (createdAt time.Time, id string, isValid bool) {
	millisecondsText, id, _ := strings.Cut(cursor, "_")
	// 46 bits end in the year 4199, within the range of DATETIME.
	milliseconds, err := strconv.ParseUint(millisecondsText, 10, 46)
	return time.UnixMilli(int64(milliseconds)), id, err == nil && uuid.Validate(id) == nil
}

// CountUndelivered returns how many notifications of the delivery window no device has acknowledged.
func (h *History) CountUndelivered(ctx context.Context) (int64, error) {
	var count int64
	err := h.db.WithContext(ctx).Model(&Notification{}).
		Where("created_at > ? AND acknowledged_at IS NULL", h.clock.Now().Add(-deliveryWindow)).Count(&count).Error
	if err != nil {
		return 0, fmt.Errorf("count undelivered notifications: %w", err)
	}
	return count, nil
}

// PruneNotifications deletes the notifications older than retentionPeriod, with their pending deliveries.
func (h *History) PruneNotifications(ctx context.Context) error {
	cutoff := h.clock.Now().Add(-retentionPeriod)
	for {
		result := h.db.WithContext(ctx).Exec(
			"DELETE FROM notifications WHERE created_at < ? ORDER BY created_at, id LIMIT ?", cutoff, pruneBatchSize)
		if result.Error != nil {
			return fmt.Errorf("prune notifications: %w", result.Error)
		}
		if result.RowsAffected < pruneBatchSize {
			return nil
		}
	}
}
