package push

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
)

const (
	// emailDelay is how long devices have to acknowledge a notification before it is emailed.
	emailDelay   = 60 * time.Second
	emailTimeout = 20 * time.Second
	// minEmailRetryDelay exceeds emailTimeout, so an attempt has ended before the next is due.
	minEmailRetryDelay = 30 * time.Second
	maxEmailRetryDelay = 5 * time.Minute
	emailBatchSize     = 100
	emailConcurrency   = 4
)

// Mailer sends one plain-text email and returns once the SMTP server has accepted it.
type Mailer interface {
	Send(ctx context.Context, to, subject, body string) error
}

// dueEmail is a notification whose email is due, with what its email needs.
type dueEmail struct {
	Notification
	EmailDueAt  time.Time
	Address     string
	StationName string
	TimeZone    string
	// IsNeeded is false when the user turned email off or the acknowledgements suffice.
	IsNeeded bool
}

// EmailFallback emails the notifications that may not have reached a phone.
type EmailFallback struct {
	db     *gorm.DB
	mailer Mailer
	clock  clockwork.Clock
	logger *slog.Logger
}

// NewEmailFallback returns an EmailFallback.
func NewEmailFallback(db *gorm.DB, mailer Mailer, clock clockwork.Clock, logger *slog.Logger) *EmailFallback {
	return &EmailFallback{db: db, mailer: mailer, clock: clock, logger: logger}
}

// SendDueEmails makes one attempt at each due email. Concurrent calls send no email twice.
func (f *EmailFallback) SendDueEmails(ctx context.Context) error {
	startedAt := f.clock.Now()
	for {
		batch, err := f.findDueEmails(ctx, startedAt)
		if err != nil {
			return err
		}
		var group errgroup.Group
		group.SetLimit(emailConcurrency)
		for _, due := range batch {
			group.Go(func() error { return f.attemptEmail(ctx, due) })
		}
		if err := group.Wait(); err != nil || len(batch) < emailBatchSize {
			return err
		}
	}
}

func (f *EmailFallback) findDueEmails(ctx context.Context, dueBy time.Time) ([]dueEmail, error) {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	var batch []dueEmail
	err := f.db.WithContext(ctx).Raw(`
		SELECT notifications.*, users.email AS address, stations.name AS station_name, stations.time_zone,
			users.email_alerts_enabled AND (notifications.acknowledged_at IS NULL OR EXISTS (
				SELECT 1 FROM pending_deliveries JOIN devices ON devices.token = pending_deliveries.device_token
				WHERE pending_deliveries.notification_id = notifications.id AND devices.platform = 'ios'
			)) AS is_needed
		FROM notifications
		JOIN users ON users.id = notifications.user_id
		JOIN stations ON stations.id = notifications.station_id
		WHERE notifications.email_due_at <= ?
		ORDER BY notifications.email_due_at LIMIT ?`, dueBy, emailBatchSize).Scan(&batch).Error
	if err != nil {
		return nil, fmt.Errorf("find due emails: %w", err)
	}
	return batch, nil
}

// attemptEmail returns database errors only: an SMTP error leaves the email due again.
func (f *EmailFallback) attemptEmail(ctx context.Context, due dueEmail) error {
	if err := ctx.Err(); err != nil {
		return err
	}
	// An attempt runs to its end at shutdown; interrupting it could send the email twice.
	ctx = context.WithoutCancel(ctx)
	if !due.IsNeeded {
		return f.finishEmail(ctx, due)
	}
	now := f.clock.Now()
	age := now.Sub(due.CreatedAt)
	// Scheduling the retry first claims this attempt and survives a crash during it.
	retryAt := now.Add(min(max(age/4, minEmailRetryDelay), maxEmailRetryDelay))
	claim := f.executeUpdate(ctx, "UPDATE notifications SET email_due_at = ? WHERE id = ? AND email_due_at = ?",
		retryAt, due.ID, due.EmailDueAt)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}
	if err := f.sendEmail(ctx, due); err != nil {
		isRetried := age < deliveryWindow
		f.logger.Error("sending a notification email failed", "notificationId", due.ID, "isRetried", isRetried, "error", err)
		if isRetried {
			return nil
		}
	}
	return f.finishEmail(ctx, due)
}

func (f *EmailFallback) sendEmail(ctx context.Context, due dueEmail) error {
	ctx, cancel := context.WithTimeout(ctx, emailTimeout)
	defer cancel()
	subject, body, err := composeEmail(due)
	if err != nil {
		return err
	}
	return f.mailer.Send(ctx, due.Address, subject, body)
}

func (f *EmailFallback) finishEmail(ctx context.Context, due dueEmail) error {
	return f.executeUpdate(ctx, "UPDATE notifications SET email_due_at = NULL WHERE id = ?", due.ID).Error
}

// executeUpdate has its own timeout, so that a slow SMTP server leaves time to record the email.
func (f *EmailFallback) executeUpdate(ctx context.Context, statement string, arguments ...any) *gorm.DB {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	return f.db.WithContext(ctx).Exec(statement, arguments...)
}
