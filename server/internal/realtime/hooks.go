package realtime

import (
	"context"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/station"
)

// StationObserver is called after every handshake of a claimed station, and when a connected unit
// is claimed. It may read the database. On an error the station has to reconnect.
type StationObserver func(ctx context.Context, station station.Station) (StationHooks, error)

// StationHooks follow one station on one connection. Each is optional and must not block. The
// hooks of one connection never run concurrently.
type StationHooks struct {
	// OnTelemetry receives each accepted frame, which it may retain but not modify.
	OnTelemetry      func(frame *api.Telemetry)
	OnFirmwareReport func(report api.FirmwareProgress)
	// OnClose is the last call: the station disconnected, was removed or repeated its handshake.
	OnClose func()
}

// Phone is an authenticated phone connection.
type Phone struct {
	UserID string
	// DeviceToken is empty when the phone sent none.
	DeviceToken string
	// TrySend queues a message without blocking. It returns false when the queue is long or the
	// connection has ended.
	TrySend func(message any) bool
}

// PhoneObserver is called when a phone has authenticated. It must not block.
type PhoneObserver func(phone Phone) PhoneHooks

// PhoneHooks follow one phone connection. Each is optional.
type PhoneHooks struct {
	// OnSubscribe runs on its own goroutine, after the ownership check, and may read the database.
	OnSubscribe func(ctx context.Context, stationID string) error
	// OnAck must not block.
	OnAck func(notificationID string)
	// OnClose must not block.
	OnClose func()
}

// ObserveStations adds observer. It must be called before the hub serves a connection.
func (h *Hub) ObserveStations(observer StationObserver) {
	h.stationObservers = append(h.stationObservers, observer)
}

// ObservePhones adds observer. It must be called before the hub serves a connection.
func (h *Hub) ObservePhones(observer PhoneObserver) {
	h.phoneObservers = append(h.phoneObservers, observer)
}

func (h *Hub) openStationHooks(ctx context.Context, owned station.Station) ([]StationHooks, error) {
	var opened []StationHooks
	for _, observe := range h.stationObservers {
		hooks, err := observe(ctx, owned)
		if err != nil {
			closeStationHooks(opened)
			return nil, err
		}
		opened = append(opened, hooks)
	}
	return opened, nil
}

func closeStationHooks(opened []StationHooks) {
	for _, hooks := range opened {
		if hooks.OnClose != nil {
			hooks.OnClose()
		}
	}
}
