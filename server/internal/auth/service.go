// Package auth signs users in with emailed codes and manages their sessions and accounts.
package auth

import (
	"context"
	"fmt"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"wattkeep/server/internal/broker"
	"wattkeep/server/internal/mail"
)

// Options are the dependencies and settings of a Service.
type Options struct {
	DB         *gorm.DB
	Broker     broker.Broker
	Mail       *mail.Queue
	Clock      clockwork.Clock
	JWTSecret  []byte
	BcryptCost int
}

// Service implements sign-in, sessions and accounts.
type Service struct {
	db         *gorm.DB
	broker     broker.Broker
	mail       *mail.Queue
	clock      clockwork.Clock
	jwtSecret  []byte
	bcryptCost int
}

// NewService returns a Service for options.
func NewService(options Options) *Service {
	return &Service{
		db:         options.DB,
		broker:     options.Broker,
		mail:       options.Mail,
		clock:      options.Clock,
		jwtSecret:  options.JWTSecret,
		bcryptCost: options.BcryptCost,
	}
}

// DeleteExpired deletes the codes, counters and sessions that have expired.
func (s *Service) DeleteExpired(ctx context.Context) error {
	for _, model := range []any{&signInCode{}, &rateCounter{}, &Session{}} {
		if err := s.db.WithContext(ctx).Delete(model, "expires_at <= ?", s.clock.Now()).Error; err != nil {
			return fmt.Errorf("delete expired %T: %w", model, err)
		}
	}
	return nil
}
