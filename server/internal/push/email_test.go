package push

import (
	"context"
	"errors"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type sentEmail struct{ to, subject, body string }

type recordingMailer struct {
	mutex sync.Mutex
	sent  []sentEmail
	err   error
}

func (m *recordingMailer) Send(_ context.Context, to, subject, body string) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.err == nil {
		m.sent = append(m.sent, sentEmail{to, subject, body})
	}
	return m.err
}

// sendEmailsAfter advances the clock by delay and runs the fallback once.
func (f *fixture) sendEmailsAfter(delay time.Duration, mailer *recordingMailer) []sentEmail {
	f.clock.Advance(delay)
	require.NoError(f.t, NewEmailFallback(f.db, mailer, f.clock, discardLogger).SendDueEmails(f.t.Context()))
	return mailer.sent
}

func TestUnacknowledgedNotificationIsEmailedOnceAfter60Seconds(t *testing.T) {
	f, mailer := newFixture(t), &recordingMailer{}
	f.execute("UPDATE stations SET time_zone = 'America/Denver'")
	f.notify("Cabin is at 19 %.")

	require.Empty(t, f.sendEmailsAfter(59*time.Second, mailer))
	require.Len(t, f.sendEmailsAfter(time.Second, mailer), 1)

	expected := sentEmail{"owner@example.com", "Cabin: Low battery", "Cabin is at 19 %.\nMon 1 Jun 2026, 06:00 MDT\n\n" + emailFooter + "\n"}
	assert.Equal(t, []sentEmail{expected}, f.sendEmailsAfter(time.Hour, mailer))
}

func TestAcknowledgementByOneAndroidPhonePreventsTheEmail(t *testing.T) {
	f := newFixture(t)
	opened := f.connect(f.registerDevice(android))
	f.registerDevice(android)
	f.notify("low")
	f.acknowledgeAll(opened)
	assert.Empty(t, f.sendEmailsAfter(time.Minute, &recordingMailer{}))
}

func TestIPhoneThatHasNotAcknowledgedCausesTheEmail(t *testing.T) {
	f := newFixture(t)
	opened := f.connect(f.registerDevice(android))
	f.registerDevice(ios)
	f.notify("low")
	f.acknowledgeAll(opened)
	assert.Len(t, f.sendEmailsAfter(time.Minute, &recordingMailer{}), 1)
}

func TestAcknowledgementByTheIPhonePreventsTheEmail(t *testing.T) {
	f := newFixture(t)
	opened := f.connect(f.registerDevice(ios))
	f.notify("low")
	f.acknowledgeAll(opened)
	assert.Empty(t, f.sendEmailsAfter(time.Minute, &recordingMailer{}))
}

func TestUserWhoTurnedEmailOffGetsNoneEvenAfterTurningItOnAgain(t *testing.T) {
	f, mailer := newFixture(t), &recordingMailer{}
	f.execute("UPDATE users SET email_alerts_enabled = FALSE")
	f.notify("low")
	f.sendEmailsAfter(time.Minute, mailer)
	f.execute("UPDATE users SET email_alerts_enabled = TRUE")
	assert.Empty(t, f.sendEmailsAfter(time.Hour, mailer))
}

func TestEmailIsRetriedUntilSMTPRecovers(t *testing.T) {
	f, mailer := newFixture(t), &recordingMailer{err: errors.New("connection refused")}
	f.notify("low")
	for range 20 {
		f.sendEmailsAfter(time.Hour, mailer)
	}
	mailer.err = nil
	assert.Len(t, f.sendEmailsAfter(maxEmailRetryDelay, mailer), 1)
}

func TestEmailIsAbandonedAfter24Hours(t *testing.T) {
	f, mailer := newFixture(t), &recordingMailer{err: errors.New("mailbox unknown")}
	f.notify("low")
	f.sendEmailsAfter(24*time.Hour, mailer)
	mailer.err = nil
	assert.Empty(t, f.sendEmailsAfter(time.Hour, mailer))
}

func TestConcurrentRunsSendEachEmailOfABacklogOnce(t *testing.T) {
	f, mailer := newFixture(t), &recordingMailer{}
	f.notify(slices.Repeat([]string{"low"}, emailBatchSize+20)...)
	f.clock.Advance(time.Minute)
	var instances sync.WaitGroup
	for range 2 {
		instances.Go(func() {
			assert.NoError(t, NewEmailFallback(f.db, mailer, f.clock, discardLogger).SendDueEmails(t.Context()))
		})
	}
	instances.Wait()
	assert.Len(t, mailer.sent, emailBatchSize+20)
}

func TestLineBreaksInAStationNameBecomeSpaces(t *testing.T) {
	name := "A\r\nBcc: b@example.com\u2028<b>\""
	due := dueEmail{StationName: name, Notification: Notification{Message: Message{Title: "Low battery", Body: name + " is at 19 %."}}}
	subject, body, err := composeEmail(due)
	require.NoError(t, err)
	assert.Equal(t, `A Bcc: b@example.com <b>": Low battery`, subject)
	assert.Contains(t, body, `A Bcc: b@example.com <b>" is at 19 %.`)
}
