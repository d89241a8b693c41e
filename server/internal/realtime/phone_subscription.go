package realtime

import (
	"context"
	"errors"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/station"
)

func (p *phoneConnection) handleSubscribe(message api.SubscribeMessage) error {
	sendSnapshot, err := p.joinFeed(message.StationID)
	if err != nil {
		p.socket.Send(p.hub.encodeError(err, &message.StationID))
		return nil
	}
	// The initial state may need the database, for which the phone's commands must not wait.
	p.hub.goroutines.Go(func() {
		ctx, cancel := newQueryContext()
		defer cancel()
		err := errors.Join(p.loadSnapshot(ctx, message.StationID, sendSnapshot), p.runSubscribeHooks(ctx, message.StationID))
		if err != nil && !errors.Is(err, station.ErrNotFound) {
			p.hub.logger.Warn("sending the initial state failed", "stationId", message.StationID, "error", err)
		}
	})
	return nil
}

func (p *phoneConnection) handleUnsubscribe(message api.UnsubscribeMessage) error {
	p.hub.feeds.unsubscribe(message.StationID, p.socket)
	return nil
}

func (p *phoneConnection) joinFeed(stationID string) (sendSnapshot func([]byte), err error) {
	if err := p.authorize(stationID); err != nil {
		return nil, err
	}
	// The lock keeps a concurrent removal from leaving a subscription that nothing would end.
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if !p.ownedIDs[stationID] {
		return nil, station.ErrNotFound
	}
	return p.hub.feeds.subscribe(stationID, p.socket), nil
}

func (p *phoneConnection) loadSnapshot(ctx context.Context, stationID string, sendSnapshot func([]byte)) error {
	state, isConnected := p.hub.requestState(ctx, stationID)
	if !isConnected {
		owned, err := p.hub.stations.Find(ctx, p.getSession().UserID, stationID)
		if err != nil {
			return err
		}
		state.Telemetry = p.hub.snapshots.GetLastFrame(owned)
	}
	if state.Telemetry != nil {
		sendSnapshot(encodeTelemetry(state.Telemetry, p.hub.getAge(state.Telemetry).Milliseconds()))
	}
	return nil
}

func (p *phoneConnection) runSubscribeHooks(ctx context.Context, stationID string) error {
	var err error
	for _, hooks := range p.hooks {
		if hooks.OnSubscribe != nil {
			err = errors.Join(err, hooks.OnSubscribe(ctx, stationID))
		}
	}
	return err
}
