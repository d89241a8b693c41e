package harness

import (
	"time"

	"github.com/google/uuid"

	"wattkeep/server/internal/api"
)

// Phone is a connection to the phone socket.
type Phone struct {
	*Socket

	client *Client
}

// DialPhone opens the phone socket and sends nothing.
func (c *Client) DialPhone() *Phone {
	c.t.Helper()
	return &Phone{Socket: c.openSocket("/ws", nil, "ServerToPhoneMessage"), client: c}
}

// ConnectPhone authenticates a phone without a device token and subscribes it to stationIDs.
func (u *User) ConnectPhone(stationIDs ...string) *Phone {
	u.client.t.Helper()
	phone := u.connect(nil)
	for _, stationID := range stationIDs {
		phone.Subscribe(stationID)
	}
	return phone
}

// ConnectDevice authenticates a phone with deviceToken.
func (u *User) ConnectDevice(deviceToken string) *Phone {
	u.client.t.Helper()
	return u.connect(&deviceToken)
}

func (u *User) connect(deviceToken *string) *Phone {
	u.client.t.Helper()
	phone := u.client.DialPhone()
	phone.Send(api.AuthMessage{Type: api.AuthMessageTypeAuth, Token: u.Token, DeviceToken: deviceToken})
	Receive[api.ReadyMessage](phone.Socket, "ready")
	phone.Sync()
	return phone
}

// Subscribe returns once live messages of stationID are routed to the phone. The snapshot may follow later.
func (p *Phone) Subscribe(stationID string) {
	p.t.Helper()
	p.Send(api.SubscribeMessage{Type: api.SubscribeMessageTypeSubscribe, StationID: stationID})
	p.Sync()
}

// NewCommand returns a command for stationID with a new id and the usual expiry, and without an action.
func (p *Phone) NewCommand(stationID string) api.CommandMessage {
	return api.CommandMessage{
		Type:      api.CommandMessageTypeCommand,
		CommandID: uuid.NewString(),
		StationID: stationID,
		ExpiresAt: p.client.Now().Add(8 * time.Second),
	}
}

// SwitchPort sends a port command and returns it.
func (p *Phone) SwitchPort(stationID string, key api.PortKey, isOn bool) api.CommandMessage {
	p.t.Helper()
	command := p.NewCommand(stationID)
	command.Port = &api.PortCommand{Key: key, On: &isOn}
	p.Send(command)
	return command
}

// ReceiveTelemetry takes the oldest telemetry message.
func (p *Phone) ReceiveTelemetry() api.TelemetryMessage {
	p.t.Helper()
	return Receive[api.TelemetryMessage](p.Socket, "telemetry")
}

// ReceiveResult takes the oldest command result.
func (p *Phone) ReceiveResult() api.CommandResultMessage {
	p.t.Helper()
	return Receive[api.CommandResultMessage](p.Socket, "commandResult")
}
