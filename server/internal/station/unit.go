package station

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"crypto/subtle"
	"encoding/hex"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
)

var errUnitUnauthenticated = apierror.New(api.ErrorCodeUnauthenticated, "the serial or the secret is wrong")

// Unit is a manufactured device, claimed or not.
type Unit struct {
	Serial          string `gorm:"primaryKey"`
	Model           string
	SecretHash      string
	FirmwareVersion string
	// The claim fields describe the newest claim secret. ClaimUserID is the user who consumed it.
	ClaimHash      *string
	ClaimExpiresAt *time.Time
	ClaimUserID    *string
	CreatedAt      time.Time
}

// Provision registers a unit and returns its credentials. Only a hash of the secret is stored.
func (s *Service) Provision(ctx context.Context, request api.StationProvisioning) (api.StationCredentials, error) {
	serial, err := normalizeSerial(request.Serial)
	if err != nil {
		return api.StationCredentials{}, err
	}
	model, err := NormalizeModel(request.Model)
	if err != nil {
		return api.StationCredentials{}, err
	}

	secret := rand.Text()
	unit := Unit{Serial: serial, Model: model, SecretHash: hashSecret(secret), CreatedAt: s.clock.Now()}
	err = s.db.WithContext(ctx).Create(&unit).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return api.StationCredentials{}, apierror.New(api.ErrorCodeSerialExists, "serial %s is already provisioned", serial)
	}
	if err != nil {
		return api.StationCredentials{}, fmt.Errorf("create unit: %w", err)
	}
	return api.StationCredentials{Serial: serial, Secret: secret}, nil
}

// AuthenticateUnit returns the unit that has these credentials.
func (s *Service) AuthenticateUnit(ctx context.Context, serialText, secret string) (Unit, error) {
	serial, err := normalizeSerial(serialText)
	if err != nil {
		return Unit{}, errUnitUnauthenticated
	}
	var unit Unit
	if err := s.db.WithContext(ctx).Limit(1).Find(&unit, "serial = ?", serial).Error; err != nil {
		return Unit{}, fmt.Errorf("read unit: %w", err)
	}
	if !matchesHash(secret, unit.SecretHash) {
		return Unit{}, errUnitUnauthenticated
	}
	return unit, nil
}

// lockUnit reads the unit for update, which serializes its claims and handshakes. An unknown
// serial gives the zero Unit.
func lockUnit(tx *gorm.DB, serial string) (Unit, error) {
	var unit Unit
	if err := lockRows(tx).Limit(1).Find(&unit, "serial = ?", serial).Error; err != nil {
		return Unit{}, fmt.Errorf("lock unit: %w", err)
	}
	return unit, nil
}

func lockRows(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate})
}

func updateUnit(tx *gorm.DB, serial string, columns map[string]any) error {
	if err := tx.Model(&Unit{}).Where("serial = ?", serial).Updates(columns).Error; err != nil {
		return fmt.Errorf("update unit: %w", err)
	}
	return nil
}

func (u Unit) hasClaimSecret(secret string) bool {
	return u.ClaimHash != nil && matchesHash(secret, *u.ClaimHash)
}

// hashSecret uses a fast hash, because the secrets are random and too long to guess.
func hashSecret(secret string) string {
	hash := sha256.Sum256([]byte(secret))
	return hex.EncodeToString(hash[:])
}

func matchesHash(secret, hash string) bool {
	return subtle.ConstantTimeCompare([]byte(hashSecret(secret)), []byte(hash)) == 1
}
