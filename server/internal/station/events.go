package station

import (
	"context"
	"errors"
	"time"

	"wattkeep/server/internal/broker"
)

const ownershipTimeout = 2 * time.Second

// WatchStations calls onChange, which must not block, when a station of ownerID is added, changed
// or removed on any instance. removedID is empty unless a station was removed.
func (s *Service) WatchStations(ownerID string, onChange func(removedID string)) (unsubscribe func()) {
	return s.broker.Subscribe(getStationsSubject(ownerID), func(payload []byte) { onChange(string(payload)) })
}

// WatchOwnership calls onChange when the unit is claimed or removed on any instance. The claim or
// removal waits for onChange, so the unit's connection has followed by the time that it returns.
func (s *Service) WatchOwnership(serial string, onChange func()) (unsubscribe func()) {
	return s.broker.Respond(getOwnershipSubject(serial), func([]byte) []byte {
		onChange()
		return nil
	})
}

// AnnounceRemoval tells the unit's connection and the owner's phones that station has been deleted.
func (s *Service) AnnounceRemoval(ctx context.Context, station Station) {
	s.announceOwnership(ctx, station.Serial)
	s.broker.Publish(getStationsSubject(station.OwnerID), []byte(station.ID))
}

func (s *Service) announceChange(ownerID string) {
	s.broker.Publish(getStationsSubject(ownerID), nil)
}

func (s *Service) announceOwnership(ctx context.Context, serial string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), ownershipTimeout)
	defer cancel()
	_, err := s.broker.Request(ctx, getOwnershipSubject(serial), nil)
	if err != nil && !errors.Is(err, broker.ErrNoResponder) {
		s.logger.Warn("ownership change was not confirmed", "serial", serial, "error", err)
	}
}

func getStationsSubject(ownerID string) string {
	return "user." + ownerID + ".stations"
}

func getOwnershipSubject(serial string) string {
	return "unit." + serial + ".ownership"
}
