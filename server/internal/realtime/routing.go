package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/broker"
	"wattkeep/server/internal/station"
	"wattkeep/server/internal/telemetry"
)

var errStationOffline = apierror.New(api.ErrorCodeStationOffline, "the station is not connected")

// Status is what the instances currently know about a station.
type Status struct {
	// IsConnected is true while some instance holds the station's socket.
	IsConnected bool
	// IsOnline is true while the last frame is younger than telemetry.OfflineAfter.
	IsOnline bool
	// Telemetry is the last frame, or nil before the first.
	Telemetry *api.Telemetry
	// Age is the time since Telemetry was received.
	Age time.Duration
	// Network is nil unless the station is connected and online.
	Network *api.NetworkInfo
}

// liveState is the answer of a station's connection on topicState.
type liveState struct {
	Telemetry *api.Telemetry
	Network   api.NetworkInfo
}

// GetStatus asks the station's connection, on whichever instance, and otherwise uses the stored frame.
func (h *Hub) GetStatus(ctx context.Context, owned station.Station) Status {
	state, isConnected := h.requestState(ctx, owned.ID)
	if !isConnected {
		state.Telemetry = h.snapshots.GetLastFrame(owned)
	}
	status := Status{IsConnected: isConnected, Telemetry: state.Telemetry}
	if state.Telemetry != nil {
		status.Age = h.getAge(state.Telemetry)
		status.IsOnline = status.Age < telemetry.OfflineAfter
	}
	if status.IsConnected && status.IsOnline {
		status.Network = &state.Network
	}
	return status
}

// SendToStation queues message on the station's socket, on whichever instance. It returns a
// station_offline error when there is none, and never delivers the message later.
func (h *Hub) SendToStation(ctx context.Context, stationID string, message any) error {
	return h.deliverToStation(ctx, stationID, topicDownlink, message)
}

// SendToSubscribers sends message to every phone that subscribes to the station, on all instances.
func (h *Hub) SendToSubscribers(stationID string, message any) {
	h.broker.Publish(getStationSubject(stationID, topicEvents), encodeMessage(message))
}

func (h *Hub) deliverToStation(ctx context.Context, stationID string, name topic, message any) error {
	var isQueued bool
	err := h.requestStation(ctx, stationID, name, encodeMessage(message), &isQueued)
	if errors.Is(err, broker.ErrNoResponder) || (err == nil && !isQueued) {
		return errStationOffline
	}
	return err
}

func (h *Hub) requestState(ctx context.Context, stationID string) (state liveState, isConnected bool) {
	err := h.requestStation(ctx, stationID, topicState, nil, &state)
	if err != nil && !errors.Is(err, broker.ErrNoResponder) {
		h.logger.Warn("requesting the live state failed", "stationId", stationID, "error", err)
	}
	return state, err == nil
}

func (h *Hub) requestStation(ctx context.Context, stationID string, name topic, payload []byte, answer any) error {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	encodedAnswer, err := h.broker.Request(ctx, getStationSubject(stationID, name), payload)
	if err != nil {
		return err
	}
	return json.Unmarshal(encodedAnswer, answer)
}

// getAge is never negative, although another instance's clock may have stamped the frame.
func (h *Hub) getAge(frame *api.Telemetry) time.Duration {
	return max(h.clock.Since(frame.TS), 0)
}
