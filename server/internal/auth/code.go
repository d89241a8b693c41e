package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/database"
	"wattkeep/server/internal/mail"
)

const (
	codeLifetime    = 10 * time.Minute
	maxCodeAttempts = 5
	codeCount       = 1_000_000
)

const codeEmailFormat = `Your Wattkeep sign-in code is %s.

It works once and expires in 10 minutes.
If you didn't ask for it, you can ignore this email.
`

var errCodeInvalid = apierror.New(api.ErrorCodeCodeInvalid, "the code is wrong, used or expired")

type signInCode struct {
	Email        string `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// RequestCode emails a new code to address, which replaces any earlier one.
func (s *Service) RequestCode(ctx context.Context, address string) error {
	email, err := normalizeEmail(address)
	if err != nil {
		return err
	}
	err = database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		return newCodeLimit(email).increment(tx, s.clock.Now())
	})
	if err != nil {
		return err
	}
	code, err := s.storeNewCode(ctx, email)
	if err != nil {
		return err
	}
	message := mail.Message{
		To:      email,
		Subject: code + " is your Wattkeep sign-in code",
		Text:    fmt.Sprintf(codeEmailFormat, code),
	}
	if !s.mail.Enqueue(message) {
		return apierror.New(api.ErrorCodeServiceUnavailable, "the mail queue is full")
	}
	return nil
}

func (s *Service) storeNewCode(ctx context.Context, email string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(codeCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	hash, err := bcrypt.GenerateFromPassword([]byte(code), s.bcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash code: %w", err)
	}
	row := signInCode{Email: email, CodeHash: string(hash), ExpiresAt: s.clock.Now().Add(codeLifetime)}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return "", fmt.Errorf("store code: %w", err)
	}
	return code, nil
}

// VerifyCode consumes the code of address and returns a session token. It creates the user on
// the first sign-in.
func (s *Service) VerifyCode(ctx context.Context, address, code, clientIP string) (string, User, error) {
	email, err := normalizeEmail(address)
	if err != nil {
		return "", User{}, err
	}
	limits := newFailureLimits(email, clientIP)
	stored, err := s.countAttempt(ctx, email, limits)
	if err != nil {
		return "", User{}, err
	}
	if bcrypt.CompareHashAndPassword([]byte(stored.CodeHash), []byte(normalizeCode(code))) != nil {
		return "", User{}, errCodeInvalid
	}

	var user User
	var token string
	err = database.Transact(ctx, s.db, func(tx *gorm.DB) (err error) {
		if err = consumeCode(tx, stored, limits); err != nil {
			return err
		}
		if user, err = s.findOrCreateUser(tx, email); err != nil {
			return err
		}
		token, err = s.createSession(tx, user.ID)
		return err
	})
	return token, user, err
}

// countAttempt records the attempt as failed before the code is compared, so that parallel
// requests cannot exceed the limits. An attempt that is refused here counts toward nothing.
func (s *Service) countAttempt(ctx context.Context, email string, limits []limit) (signInCode, error) {
	var stored signInCode
	now := s.clock.Now()
	err := database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		for _, limit := range limits {
			if err := limit.increment(tx, now); err != nil {
				return err
			}
		}
		result := tx.Model(&signInCode{}).
			Where("email = ? AND attempt_count < ? AND expires_at > ?", email, maxCodeAttempts, now).
			Update("attempt_count", gorm.Expr("attempt_count + 1"))
		if err := requireRow(result); err != nil {
			return err
		}
		return tx.Take(&stored, "email = ?", email).Error
	})
	return stored, err
}

// consumeCode deletes the code and withdraws the failure that countAttempt recorded. Of several
// parallel calls, one succeeds.
func consumeCode(tx *gorm.DB, stored signInCode, limits []limit) error {
	for _, limit := range limits {
		if err := limit.decrement(tx); err != nil {
			return fmt.Errorf("decrement rate counter: %w", err)
		}
	}
	return requireRow(tx.Delete(&signInCode{}, "email = ? AND code_hash = ?", stored.Email, stored.CodeHash))
}

func requireRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return errCodeInvalid
	}
	return result.Error
}
