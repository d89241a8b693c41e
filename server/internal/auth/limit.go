package auth

import (
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"

	"wattkeep/server/internal/apierror"
)

// limit allows maxCount events for key in a window that starts with the first event.
type limit struct {
	key      string
	maxCount int
	window   time.Duration
	message  string
}

type rateCounter struct {
	ID         string
	EventCount int
	ExpiresAt  time.Time
}

func newCodeLimit(email string) limit {
	return limit{"codes " + email, 5, 15 * time.Minute, "too many codes were requested for this address"}
}

// newFailureLimits keeps one IP address from using up the failures that the address has in all.
func newFailureLimits(email, clientIP string) []limit {
	const message = "too many sign-in attempts failed for this address"
	return []limit{
		{"failures " + email + " " + clientIP, 20, 24 * time.Hour, message},
		{"failures " + email, 100, 24 * time.Hour, message},
	}
}

// increment counts one event. Past the limit it returns a rate limit error, which rolls tx back.
func (l limit) increment(tx *gorm.DB, now time.Time) error {
	err := tx.Exec(`
		INSERT INTO rate_counters (id, event_count, expires_at) VALUES (@id, 1, @expiresAt)
		ON DUPLICATE KEY UPDATE
			event_count = IF(expires_at <= @now, 1, event_count + 1),
			expires_at = IF(expires_at <= @now, @expiresAt, expires_at)`,
		map[string]any{"id": l.getID(), "now": now, "expiresAt": now.Add(l.window)}).Error
	if err != nil {
		return fmt.Errorf("increment rate counter: %w", err)
	}
	var counter rateCounter
	if err := tx.Take(&counter, "id = ?", l.getID()).Error; err != nil {
		return fmt.Errorf("read rate counter: %w", err)
	}
	if counter.EventCount > l.maxCount {
		return apierror.RateLimited(l.message, counter.ExpiresAt.Sub(now))
	}
	return nil
}

func (l limit) decrement(tx *gorm.DB) error {
	return tx.Exec("UPDATE rate_counters SET event_count = event_count - 1 WHERE id = ?", l.getID()).Error
}

func (l limit) getID() string {
	return fmt.Sprintf("%x", sha256.Sum256([]byte(l.key)))
}
