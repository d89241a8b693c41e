package realtime

import (
	"context"
	"errors"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/socket"
	"wattkeep/server/internal/station"
	"wattkeep/server/internal/telemetry"
)

// ownership ties a unit's connection to the station that an owner sees.
type ownership struct {
	stationID        string
	telemetrySubject string
	hooks            []StationHooks
	unsubscribes     []func()
}

func (c *stationConnection) handleHandshake(handshake api.HandshakeMessage) error {
	if !c.hasHandshake {
		c.hasHandshake = true
		c.socket.StartHeartbeat()
		c.unsubscribes = append(c.unsubscribes, c.hub.stations.WatchOwnership(c.unit.Serial, c.handleOwnershipChange))
	}
	c.setNetwork(handshake.Network)
	if err := c.applyHandshake(handshake); err != nil {
		c.closeAfterFailure(err)
	}
	return nil
}

func (c *stationConnection) applyHandshake(handshake api.HandshakeMessage) error {
	c.ownershipMutex.Lock()
	defer c.ownershipMutex.Unlock()
	ctx, cancel := newQueryContext()
	defer cancel()

	c.isActive = true
	c.detach()
	if err := c.hub.stations.RecordHandshake(ctx, c.unit, handshake); err != nil {
		return err
	}
	c.unit.FirmwareVersion = handshake.FirmwareVersion
	if err := c.loadOwnership(ctx); err != nil {
		return err
	}
	c.socket.Send(encodeMessage(api.HandshakeAckMessage{
		Type: api.HandshakeAckMessageTypeHandshakeAck, ServerTime: c.hub.clock.Now().UTC(),
	}))
	c.announceConnection()
	return nil
}

func (c *stationConnection) handleOwnershipChange() {
	if err := c.resync(); err != nil {
		c.closeAfterFailure(err)
	}
}

func (c *stationConnection) resync() error {
	c.ownershipMutex.Lock()
	defer c.ownershipMutex.Unlock()
	if !c.isActive {
		return nil
	}
	ctx, cancel := newQueryContext()
	defer cancel()
	if err := c.loadOwnership(ctx); err != nil {
		return err
	}
	c.announceConnection()
	return nil
}

// deactivate stops the connection from answering for its station.
func (c *stationConnection) deactivate() {
	c.ownershipMutex.Lock()
	defer c.ownershipMutex.Unlock()
	c.isActive = false
	c.detach()
}

func (c *stationConnection) closeAfterFailure(err error) {
	c.socket.Close(socket.CloseTryAgainLater, string(c.hub.toAPIError(err).Code))
}

// The functions below run under ownershipMutex, which every writer of c.ownership holds.

func (c *stationConnection) loadOwnership(ctx context.Context) error {
	owned, err := c.hub.stations.FindBySerial(ctx, c.unit.Serial)
	switch {
	case errors.Is(err, station.ErrNotFound):
		c.detach()
		return nil
	case err != nil:
		return err
	case c.ownership != nil && c.ownership.stationID == owned.ID:
		return nil
	default:
		c.detach()
		return c.attach(ctx, owned)
	}
}

func (c *stationConnection) attach(ctx context.Context, owned station.Station) error {
	hooks, err := c.hub.openStationHooks(ctx, owned)
	if err != nil {
		return err
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.filter = telemetry.NewFilter(c.ratings, c.adoptLastFrame(owned))

	messageBroker, downlinkSubject := c.hub.broker, getStationSubject(owned.ID, topicDownlink)
	c.ownership = &ownership{
		stationID:        owned.ID,
		telemetrySubject: getStationSubject(owned.ID, topicTelemetry),
		hooks:            hooks,
		unsubscribes: []func(){
			messageBroker.Subscribe(downlinkSubject, func(payload []byte) { c.socket.Send(payload) }),
			messageBroker.Respond(downlinkSubject, func(payload []byte) []byte { return encodeMessage(c.socket.Send(payload)) }),
			messageBroker.Respond(getStationSubject(owned.ID, topicCommand), c.answerCommand),
			messageBroker.Respond(getStationSubject(owned.ID, topicState), func([]byte) []byte { return c.encodeState(owned.ID) }),
		},
	}
	return nil
}

// adoptLastFrame returns the last frame of owned. A frame that this connection received before the
// claim counts, so that a new station is live at once.
func (c *stationConnection) adoptLastFrame(owned station.Station) *api.Telemetry {
	received := c.filter.GetLastAccepted()
	if received == nil {
		return c.hub.snapshots.GetLastFrame(owned)
	}
	frame := *received
	frame.StationID = owned.ID
	c.hub.snapshots.Put(&frame)
	return &frame
}

func (c *stationConnection) detach() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.ownership == nil {
		return
	}
	callAll(c.ownership.unsubscribes)
	closeStationHooks(c.ownership.hooks)
	c.hub.snapshots.Expedite(c.ownership.stationID)
	c.ownership = nil
}

// announceConnection makes the feeds of subscribed phones request their report interval.
func (c *stationConnection) announceConnection() {
	if c.ownership != nil {
		c.hub.broker.Publish(getStationSubject(c.ownership.stationID, topicConnected), nil)
	}
}

// encodeState has no frame for a request that was under way while stationID was removed.
func (c *stationConnection) encodeState(stationID string) []byte {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.ownership == nil || c.ownership.stationID != stationID {
		return encodeMessage(liveState{})
	}
	return encodeMessage(liveState{Telemetry: c.filter.GetLastAccepted(), Network: c.network})
}
