package harness

import (
	"io"
	"log"
	"mime"
	"mime/quotedprintable"
	"net/mail"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
)

// Email is a received message with its subject and body decoded.
type Email struct {
	To      string
	Subject string
	Text    string
	Header  mail.Header
}

// Inbox is an SMTP server that keeps what it receives.
type Inbox struct {
	Addr string

	t      testing.TB
	mutex  sync.Mutex
	emails []Email
}

// StartInbox runs an Inbox on loopback until the test ends.
func StartInbox(t testing.TB) *Inbox {
	t.Helper()
	listener := listenOnLoopback(t)
	inbox := &Inbox{Addr: listener.Addr().String(), t: t}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
	server.ErrorLog = log.New(io.Discard, "", 0)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() {
		_ = server.Close()
		_ = listener.Close()
	})
	return inbox
}

// List returns the emails for the address to that have not been taken, oldest first.
func (i *Inbox) List(to string) []Email {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(i.emails), func(email Email) bool { return email.To != to })
}

// Take waits for an email for the address to, and removes the oldest from the inbox.
func (i *Inbox) Take(to string) Email {
	i.t.Helper()
	WaitUntil(i.t, to+" has an email", func() bool { return len(i.List(to)) > 0 })
	i.mutex.Lock()
	defer i.mutex.Unlock()
	index := slices.IndexFunc(i.emails, func(email Email) bool { return email.To == to })
	email := i.emails[index]
	i.emails = slices.Delete(i.emails, index, index+1)
	return email
}

type smtpSession struct {
	inbox      *Inbox
	recipients []string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.recipients = append(s.recipients, to)
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	text := strings.ReplaceAll(string(body), "\r\n", "\n")

	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	for _, to := range s.recipients {
		s.inbox.emails = append(s.inbox.emails, Email{To: to, Subject: subject, Text: text, Header: message.Header})
	}
	return nil
}

func (s *smtpSession) Reset() { s.recipients = nil }

func (s *smtpSession) Logout() error { return nil }
