// Package mail sends plain-text email by SMTP.
package mail

import (
	"context"
	"fmt"
	"net"
	"strconv"

	gomail "github.com/wneessen/go-mail"

	"wattkeep/server/internal/config"
)

// Sender opens one SMTP connection for each message. It is safe for concurrent use.
type Sender struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSender returns a Sender for settings. It does not connect.
func NewSender(settings config.SMTP) (*Sender, error) {
	host, portText, err := net.SplitHostPort(settings.Addr)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP address: %w", err)
	}
	port, err := strconv.Atoi(portText)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP port: %w", err)
	}

	options := []gomail.Option{gomail.WithPort(port), selectTLSOption(settings.TLS)}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	return &Sender{host: host, from: settings.From, options: options}, nil
}

func selectTLSOption(mode string) gomail.Option {
	switch mode {
	case "tls":
		return gomail.WithSSL()
	case "none":
		return gomail.WithTLSPolicy(gomail.NoTLS)
	default:
		return gomail.WithTLSPolicy(gomail.TLSMandatory)
	}
}

// Send delivers one message and returns when the SMTP server has accepted or refused it.
func (s *Sender) Send(ctx context.Context, to, subject, text string) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.From(s.from); err != nil {
		return fmt.Errorf("set sender address: %w", err)
	}
	if err := message.To(to); err != nil {
		return fmt.Errorf("set recipient address: %w", err)
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, text)

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}
