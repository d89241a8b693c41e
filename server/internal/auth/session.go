package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
)

const sessionLifetime = 180 * 24 * time.Hour

var errUnauthenticated = apierror.New(api.ErrorCodeUnauthenticated, "the token is missing, expired or revoked")

// Session is one sign-in of a user on one phone. A token is valid only while its session row exists.
type Session struct {
	ID        string
	UserID    string
	ExpiresAt time.Time
	CreatedAt time.Time
}

// Authenticate returns the session of token. A database failure is never reported as unauthenticated.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	session, err := s.ParseToken(token)
	if err != nil {
		return Session{}, err
	}
	return session, s.CheckSession(ctx, session)
}

// ParseToken verifies the signature and expiry of token, and returns the ID and UserID that it
// names. The session may have been revoked: see CheckSession.
func (s *Service) ParseToken(token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.jwtSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now),
	)
	if err != nil {
		return Session{}, errUnauthenticated
	}
	return Session{ID: claims.ID, UserID: claims.Subject}, nil
}

// CheckSession returns an unauthenticated error when session has been revoked.
func (s *Service) CheckSession(ctx context.Context, session Session) error {
	err := s.db.WithContext(ctx).Take(&Session{}, "id = ? AND user_id = ?", session.ID, session.UserID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return errUnauthenticated
	}
	if err != nil {
		return fmt.Errorf("read session: %w", err)
	}
	return nil
}

// RefreshSession extends session and returns a new token for it.
func (s *Service) RefreshSession(ctx context.Context, session Session) (string, error) {
	session.ExpiresAt = s.clock.Now().Add(sessionLifetime)
	err := s.db.WithContext(ctx).Model(&Session{}).Where("id = ?", session.ID).Update("expires_at", session.ExpiresAt).Error
	if err != nil {
		return "", fmt.Errorf("extend session: %w", err)
	}
	return s.signToken(session)
}

// SignOut revokes session and leaves the user's other sessions alone.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	if err := s.db.WithContext(ctx).Delete(&Session{}, "id = ?", session.ID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	s.broker.Publish(getRevocationSubject(session.UserID), []byte(session.ID))
	return nil
}

// WatchRevocation calls onRevoked, which must not block, when any instance revokes session.
func (s *Service) WatchRevocation(session Session, onRevoked func()) (unsubscribe func()) {
	return s.broker.Subscribe(getRevocationSubject(session.UserID), func(sessionID []byte) {
		if len(sessionID) == 0 || string(sessionID) == session.ID {
			onRevoked()
		}
	})
}

// getRevocationSubject names the subject whose payload is a revoked session id, or empty for all.
func getRevocationSubject(userID string) string {
	return "user." + userID + ".revoked"
}

func (s *Service) createSession(tx *gorm.DB, userID string) (token string, err error) {
	now := s.clock.Now()
	session := Session{ID: uuid.NewString(), UserID: userID, ExpiresAt: now.Add(sessionLifetime), CreatedAt: now}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	return s.signToken(session)
}

func (s *Service) signToken(session Session) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID,
		Subject:   session.UserID,
		IssuedAt:  jwt.NewNumericDate(s.clock.Now()),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.jwtSecret)
}
