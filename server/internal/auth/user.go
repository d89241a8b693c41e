package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/database"
)

// User is an account. It exists from the first verified code.
type User struct {
	ID                 string
	Email              string
	EmailAlertsEnabled bool
	CreatedAt          time.Time
}

// FindUser returns the user with userID.
func (s *Service) FindUser(ctx context.Context, userID string) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, errUnauthenticated
	}
	if err != nil {
		return User{}, fmt.Errorf("read user: %w", err)
	}
	return user, nil
}

// UpdateUser changes the settings that update carries and returns the user.
func (s *Service) UpdateUser(ctx context.Context, userID string, update api.UserUpdate) (User, error) {
	if update.EmailAlertsEnabled != nil {
		err := s.db.WithContext(ctx).Model(&User{}).Where("id = ?", userID).
			Update("email_alerts_enabled", *update.EmailAlertsEnabled).Error
		if err != nil {
			return User{}, fmt.Errorf("update user: %w", err)
		}
	}
	return s.FindUser(ctx, userID)
}

// DeleteUser deletes the account and, through foreign keys, its sessions and all its data.
func (s *Service) DeleteUser(ctx context.Context, userID string) error {
	err := database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		email := tx.Model(&User{}).Select("email").Where("id = ?", userID)
		if err := tx.Delete(&signInCode{}, "email IN (?)", email).Error; err != nil {
			return err
		}
		return tx.Delete(&User{}, "id = ?", userID).Error
	})
	if err != nil {
		return fmt.Errorf("delete user: %w", err)
	}
	s.broker.Publish(getRevocationSubject(userID), nil)
	return nil
}

func (s *Service) findOrCreateUser(tx *gorm.DB, email string) (User, error) {
	candidate := User{ID: uuid.NewString(), Email: email, EmailAlertsEnabled: true, CreatedAt: s.clock.Now()}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&candidate).Error; err != nil {
		return User{}, fmt.Errorf("create user: %w", err)
	}
	var user User
	if err := tx.Take(&user, "email = ?", email).Error; err != nil {
		return User{}, fmt.Errorf("read user: %w", err)
	}
	return user, nil
}
