package station

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/broker"
	"wattkeep/server/internal/database"
)

// ErrNotFound is also the answer for a station of another user.
var ErrNotFound = apierror.New(api.ErrorCodeNotFound, "the station does not exist")

// Service stores units and stations, and announces their changes to all instances.
type Service struct {
	db     *gorm.DB
	broker broker.Broker
	clock  clockwork.Clock
	logger *slog.Logger
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, messageBroker broker.Broker, clock clockwork.Clock, logger *slog.Logger) *Service {
	return &Service{db: db, broker: messageBroker, clock: clock, logger: logger}
}

// List returns the stations of ownerID, oldest first.
func (s *Service) List(ctx context.Context, ownerID string) ([]Station, error) {
	var stations []Station
	if err := s.db.WithContext(ctx).Order("created_at, serial").Find(&stations, "owner_id = ?", ownerID).Error; err != nil {
		return nil, fmt.Errorf("list stations: %w", err)
	}
	return stations, nil
}

// ListIDs returns the ids of the stations of ownerID.
func (s *Service) ListIDs(ctx context.Context, ownerID string) ([]string, error) {
	var ids []string
	if err := s.db.WithContext(ctx).Model(&Station{}).Where("owner_id = ?", ownerID).Pluck("id", &ids).Error; err != nil {
		return nil, fmt.Errorf("list station ids: %w", err)
	}
	return ids, nil
}

// Find returns the station with stationID when ownerID owns it, and otherwise ErrNotFound.
func (s *Service) Find(ctx context.Context, ownerID, stationID string) (Station, error) {
	station, err := takeStation(s.db.WithContext(ctx).Where("id = ? AND owner_id = ?", stationID, ownerID))
	// MySQL ignores trailing spaces in the comparison, but callers use stationID as a key.
	if err == nil && station.ID != stationID {
		return Station{}, ErrNotFound
	}
	return station, err
}

// FindBySerial returns the current ownership of a unit, or ErrNotFound when it is unclaimed.
func (s *Service) FindBySerial(ctx context.Context, serial string) (Station, error) {
	return takeStation(s.db.WithContext(ctx).Where("serial = ?", serial))
}

// Update changes the fields that update carries and returns the changed station.
func (s *Service) Update(ctx context.Context, station Station, update api.StationUpdate) (Station, error) {
	var changes Station
	var err error
	if update.Name != nil {
		if changes.Name, err = normalizeName(*update.Name); err != nil {
			return Station{}, err
		}
	}
	if update.TimeZone != nil {
		if changes.TimeZone, err = normalizeTimeZone(*update.TimeZone); err != nil {
			return Station{}, err
		}
	}
	// Updates skips the fields that are empty.
	if err := s.db.WithContext(ctx).Model(&Station{}).Where("id = ?", station.ID).Updates(changes).Error; err != nil {
		return Station{}, fmt.Errorf("update station: %w", err)
	}
	s.announceChange(station.OwnerID)
	return s.Find(ctx, station.OwnerID, station.ID)
}

// Remove deletes station and, through foreign keys, its rules, history, jobs and notifications.
func (s *Service) Remove(ctx context.Context, station Station) error {
	if err := database.Transact(ctx, s.db, func(tx *gorm.DB) error { return deleteStation(tx, station) }); err != nil {
		return err
	}
	s.AnnounceRemoval(ctx, station)
	return nil
}

func takeStation(query *gorm.DB) (Station, error) {
	var station Station
	err := query.Take(&station).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Station{}, ErrNotFound
	}
	if err != nil {
		return Station{}, fmt.Errorf("read station: %w", err)
	}
	return station, nil
}

func deleteStation(tx *gorm.DB, station Station) error {
	if err := tx.Delete(&Station{}, "id = ?", station.ID).Error; err != nil {
		return fmt.Errorf("delete station: %w", err)
	}
	return nil
}
