package station

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/database"
)

const claimLifetime = 30 * time.Minute

// RecordHandshake stores the firmware version and claim secret of a unit, and removes the unit from
// its profile after a factory reset. The caller then reloads the ownership with FindBySerial.
func (s *Service) RecordHandshake(ctx context.Context, unit Unit, handshake api.HandshakeMessage) error {
	isReset := handshake.FactoryReset != nil && *handshake.FactoryReset
	if !isReset && handshake.ClaimSecret == nil && handshake.FirmwareVersion == unit.FirmwareVersion {
		return nil
	}

	var announce func()
	err := database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		announce = func() {}
		isRepeated, err := s.updateHandshakeColumns(tx, unit.Serial, handshake, isReset)
		if err != nil {
			return err
		}
		station, err := takeStation(tx.Where("serial = ?", unit.Serial))
		switch {
		case errors.Is(err, ErrNotFound):
			return nil
		case err != nil:
			return err
		case isReset && !isRepeated:
			announce = func() { s.broker.Publish(getStationsSubject(station.OwnerID), []byte(station.ID)) }
			return deleteStation(tx, station)
		case station.FirmwareVersion != handshake.FirmwareVersion:
			announce = func() { s.announceChange(station.OwnerID) }
			return tx.Model(&Station{}).Where("id = ?", station.ID).Update("firmware_version", handshake.FirmwareVersion).Error
		default:
			return nil
		}
	})
	if err != nil {
		return fmt.Errorf("record handshake: %w", err)
	}
	announce()
	return nil
}

// updateHandshakeColumns returns true when the claim secret is already stored. The unit then missed
// the acknowledgement, and its repeated handshake must not undo a claim that was made since.
func (s *Service) updateHandshakeColumns(
	tx *gorm.DB, serial string, handshake api.HandshakeMessage, isReset bool,
) (isRepeated bool, err error) {
	unit, err := lockUnit(tx, serial)
	if err != nil {
		return false, err
	}
	isRepeated = handshake.ClaimSecret != nil && unit.hasClaimSecret(*handshake.ClaimSecret)

	columns := map[string]any{"firmware_version": handshake.FirmwareVersion}
	switch {
	case isRepeated:
	case handshake.ClaimSecret != nil:
		columns["claim_hash"] = hashSecret(*handshake.ClaimSecret)
		columns["claim_expires_at"] = s.clock.Now().Add(claimLifetime)
		columns["claim_user_id"] = nil
	case isReset:
		columns["claim_hash"] = nil
	}
	return isRepeated, updateUnit(tx, serial, columns)
}
