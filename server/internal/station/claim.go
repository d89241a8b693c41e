package station

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/database"
)

// MaxStationsPerUser is the number of stations that one profile may hold.
const MaxStationsPerUser = 100

var (
	errClaimUnconfirmed = apierror.New(api.ErrorCodeClaimUnconfirmed, "the station has not reported this claimSecret")
	errStationOwned     = apierror.New(api.ErrorCodeStationOwned, "the station belongs to another account")
	errLimitReached     = apierror.New(api.ErrorCodeStationLimitReached, "a profile holds at most %d stations", MaxStationsPerUser)
)

// Claim adds the unit to the profile of userID. When it is there already, Claim returns the
// existing station unchanged, and isCreated is false.
func (s *Service) Claim(ctx context.Context, userID string, claim api.StationClaim) (station Station, isCreated bool, err error) {
	candidate, err := s.newStation(userID, claim)
	if err != nil {
		return Station{}, false, err
	}
	err = database.Transact(ctx, s.db, func(tx *gorm.DB) error {
		// The lock on the user serializes the check of MaxStationsPerUser.
		if err := lockRows(tx).Table("users").Where("id = ?", userID).Pluck("id", &[]string{}).Error; err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		unit, err := s.consumeClaimSecret(tx, candidate.Serial, claim.ClaimSecret, userID)
		if err != nil {
			return err
		}
		station, err = takeStation(tx.Where("serial = ?", unit.Serial))
		if !errors.Is(err, ErrNotFound) {
			return err
		}
		station = candidate
		station.Model, station.FirmwareVersion = unit.Model, unit.FirmwareVersion
		return createStation(tx, &station)
	})
	if err != nil {
		return Station{}, false, err
	}
	if station.OwnerID != userID {
		return Station{}, false, errStationOwned
	}
	isCreated = station.ID == candidate.ID
	if isCreated {
		s.announceOwnership(ctx, station.Serial)
		s.announceChange(userID)
	}
	return station, isCreated, nil
}

func (s *Service) newStation(userID string, claim api.StationClaim) (Station, error) {
	name, err := normalizeName(claim.Name)
	if err != nil {
		return Station{}, err
	}
	timeZone, err := normalizeTimeZone(claim.TimeZone)
	if err != nil {
		return Station{}, err
	}
	serial, err := normalizeSerial(claim.Serial)
	if err != nil {
		return Station{}, errClaimUnconfirmed
	}
	return Station{
		ID: uuid.NewString(), OwnerID: userID, Serial: serial, Name: name, TimeZone: timeZone, CreatedAt: s.clock.Now(),
	}, nil
}

// consumeClaimSecret binds the secret to the first user who presents it.
func (s *Service) consumeClaimSecret(tx *gorm.DB, serial, secret, userID string) (Unit, error) {
	unit, err := lockUnit(tx, serial)
	if err != nil {
		return Unit{}, err
	}
	isConsumedByOther := unit.ClaimUserID != nil && *unit.ClaimUserID != userID
	if !unit.hasClaimSecret(secret) || !s.clock.Now().Before(*unit.ClaimExpiresAt) || isConsumedByOther {
		return Unit{}, errClaimUnconfirmed
	}
	return unit, updateUnit(tx, serial, map[string]any{"claim_user_id": userID})
}

func createStation(tx *gorm.DB, station *Station) error {
	var stationCount int64
	if err := tx.Model(&Station{}).Where("owner_id = ?", station.OwnerID).Count(&stationCount).Error; err != nil {
		return fmt.Errorf("count stations: %w", err)
	}
	if stationCount >= MaxStationsPerUser {
		return errLimitReached
	}
	if err := tx.Create(station).Error; err != nil {
		return fmt.Errorf("create station: %w", err)
	}
	return nil
}
