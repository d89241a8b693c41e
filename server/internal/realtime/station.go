package realtime

import (
	"encoding/json"
	"errors"
	"slices"
	"sync"

	"github.com/fasthttp/websocket"
	"github.com/google/uuid"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/socket"
	"wattkeep/server/internal/station"
	"wattkeep/server/internal/telemetry"
)

var errHandshakeRequired = apierror.New(api.ErrorCodeMessageInvalid, "the first message must be handshake")

// stationConnection is one socket of a unit, which may be claimed and removed while it stays open.
type stationConnection struct {
	hub     *Hub
	socket  *socket.Socket
	ratings telemetry.Ratings
	// hasHandshake and unsubscribes belong to the goroutine that reads the socket.
	hasHandshake bool
	unsubscribes []func()

	// ownershipMutex serializes the changes of ownership, which read the database. It guards unit
	// and isActive, and is taken before mutex.
	ownershipMutex sync.Mutex
	unit           station.Unit
	// isActive is true from the first handshake until the connection ends.
	isActive bool

	// mutex is never held during a database query, so no frame waits for one.
	mutex   sync.Mutex
	filter  telemetry.Filter
	network api.NetworkInfo
	// ownership is nil while the unit is unclaimed.
	ownership       *ownership
	pendingCommands []pendingCommand
}

// ServeStation serves the station socket conn, which unit has authenticated, until it ends.
func (h *Hub) ServeStation(conn *websocket.Conn, unit station.Unit) {
	model, _ := station.LookupModel(unit.Model)
	ratings := telemetry.Ratings{CapacityWh: model.CapacityWh, RatedOutputW: model.RatedOutputW}
	connection := &stationConnection{
		hub:     h,
		socket:  socket.New(conn, h.timeouts, h.clock),
		ratings: ratings,
		unit:    unit,
		filter:  telemetry.NewFilter(ratings, nil),
	}
	h.serveConnection(peerStation, connection.socket, connection)
}

func (c *stationConnection) serve() {
	defer c.release()
	c.replaceOlderConnections()
	for payload, ok := c.socket.Read(); ok; payload, ok = c.socket.Read() {
		if err := c.handleMessage(payload); err != nil {
			c.socket.Send(c.hub.encodeError(err, nil))
		}
	}
}

func (c *stationConnection) replaceOlderConnections() {
	subject, connectionID := getConnectionSubject(c.unit.Serial), uuid.NewString()
	c.unsubscribes = append(c.unsubscribes, c.hub.broker.Subscribe(subject, func(newestID []byte) {
		if string(newestID) != connectionID {
			c.socket.Close(socket.CloseReplaced, "replaced by a newer connection")
			// A broker handler must not wait for ownershipMutex.
			go c.deactivate()
		}
	}))
	c.hub.broker.Publish(subject, []byte(connectionID))
}

// handleMessage tries every message as telemetry first, so that a frame is decoded only once.
func (c *stationConnection) handleMessage(payload []byte) error {
	report, isReport := decodeReport(payload)
	if isReport && c.hasHandshake {
		c.handleTelemetry(report)
		return nil
	}
	switch messageType, err := decodeType(payload); {
	case err != nil:
		return err
	case messageType == string(api.HandshakeMessageTypeHandshake):
		return dispatchMessage(c.hub.validator, payload, c.handleHandshake)
	case !c.hasHandshake:
		return errHandshakeRequired
	default:
		return c.handleOtherMessage(messageType, payload)
	}
}

func (c *stationConnection) handleOtherMessage(messageType string, payload []byte) error {
	switch messageType {
	case string(api.StationTelemetryMessageTypeTelemetry):
		c.hub.metrics.droppedFrames.WithLabelValues(dropMalformed).Inc()
		return describeDecodeError(json.Unmarshal(payload, &api.StationTelemetryMessage{}))
	case string(api.NetworkMessageTypeNetwork):
		return dispatchMessage(c.hub.validator, payload, c.handleNetwork)
	case string(api.CommandResultMessageTypeCommandResult):
		return dispatchMessage(c.hub.validator, payload, c.handleCommandResult)
	case string(api.StationFirmwareMessageTypeFirmware):
		return dispatchMessage(c.hub.validator, payload, c.handleFirmwareReport)
	case string(api.PingMessageTypePing):
		c.socket.Send(encodePong())
	}
	return nil
}

func (c *stationConnection) handleTelemetry(report *api.TelemetryReport) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	var stationID string
	if c.ownership != nil {
		stationID = c.ownership.stationID
	}
	previous := c.filter.GetLastAccepted()
	frame, err := c.filter.Accept(report, stationID, c.hub.clock.Now())
	if err != nil {
		c.hub.metrics.droppedFrames.WithLabelValues(getDropReason(err)).Inc()
		return
	}
	c.hub.metrics.frames.Inc()
	if c.ownership == nil {
		return
	}

	c.hub.snapshots.Put(frame)
	// The stored last-seen time must show at once that the station is back.
	if previous == nil || frame.TS.Sub(previous.TS) >= telemetry.OfflineAfter {
		c.hub.snapshots.Expedite(stationID)
	}
	for _, hooks := range c.ownership.hooks {
		if hooks.OnTelemetry != nil {
			hooks.OnTelemetry(frame)
		}
	}
	c.hub.broker.Publish(c.ownership.telemetrySubject, encodeTelemetry(frame, 0))
	if hasControlChange(previous, frame) {
		c.hub.broker.Publish(c.ownership.telemetrySubject, nil)
	}
}

// hasControlChange reports whether frame may show the effect of a command.
func hasControlChange(previous, frame *api.Telemetry) bool {
	isSamePortState := func(left, right api.PortState) bool { return left.Key == right.Key && left.On == right.On }
	return previous == nil || !slices.EqualFunc(previous.Ports, frame.Ports, isSamePortState) ||
		previous.ProfileID != frame.ProfileID ||
		previous.MaxChargePct != frame.MaxChargePct || previous.MinDischargePct != frame.MinDischargePct
}

func getDropReason(err error) string {
	if errors.Is(err, telemetry.ErrSocJump) {
		return dropSocJump
	}
	return dropOutOfRange
}

func (c *stationConnection) handleNetwork(message api.NetworkMessage) error {
	c.setNetwork(message.Network)
	return nil
}

func (c *stationConnection) setNetwork(network api.NetworkInfo) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.network = network
}

func (c *stationConnection) handleFirmwareReport(message api.StationFirmwareMessage) error {
	if !message.Job.State.Valid() {
		return apierror.New(api.ErrorCodeMessageInvalid, "job.state is unknown")
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.ownership == nil {
		return nil
	}
	for _, hooks := range c.ownership.hooks {
		if hooks.OnFirmwareReport != nil {
			hooks.OnFirmwareReport(message.Job)
		}
	}
	return nil
}

func (c *stationConnection) release() {
	callAll(c.unsubscribes)
	c.deactivate()
}
