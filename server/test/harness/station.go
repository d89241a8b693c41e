package harness

import (
	"crypto/rand"
	"encoding/base64"
	"net/http"

	"wattkeep/server/internal/api"
)

// Station is a provisioned unit with its current connection.
type Station struct {
	*Socket
	api.StationCredentials
	// ID is empty until the unit is claimed.
	ID string
	// FirmwareVersion and Network are sent in each handshake.
	FirmwareVersion string
	Network         api.NetworkInfo
	// Report is the state that SendReport sends.
	Report api.TelemetryReport
}

// Provision registers a unit of model on firmware 1.5.0, at 60 % with 600 Wh and no load.
func (c *Client) Provision(model string) *Station {
	c.t.Helper()
	response := c.CallAdmin(http.MethodPost, "/admin/stations", api.StationProvisioning{Serial: rand.Text(), Model: model})
	return &Station{
		StationCredentials: Decode[api.StationCredentials](response, http.StatusCreated),
		FirmwareVersion:    "1.5.0",
		Network:            api.NetworkInfo{Ssid: "Cabin", RssiDbm: -52, IP: "192.0.2.10", Mac: "02:00:00:00:00:01"},
		Report: api.TelemetryReport{
			SocPct: 60, WhRemaining: 600, TempC: new(25.0), InputSource: api.InputSourceNone,
			ProfileID: api.ProfileIDMax, MaxChargePct: 100,
			Ports: []api.PortState{{Key: api.PortKeyAc, On: true}, {Key: api.PortKeyV12}, {Key: api.PortKeyUsb, On: true}},
		},
	}
}

// NewBasicAuthHeader returns the header with which a unit opens its socket.
func NewBasicAuthHeader(serial, secret string) http.Header {
	return http.Header{"Authorization": {"Basic " + base64.StdEncoding.EncodeToString([]byte(serial+":"+secret))}}
}

// Dial opens a new socket to the instance of client and sends nothing. An earlier socket stays open.
func (s *Station) Dial(client *Client) {
	client.t.Helper()
	s.Socket = client.openSocket("/ws/station", NewBasicAuthHeader(s.Serial, s.Secret), "ServerToStationMessage")
}

// Connect is Dial followed by a plain handshake.
func (s *Station) Connect(client *Client) {
	client.t.Helper()
	s.Dial(client)
	s.SendHandshake(s.NewHandshake())
}

// NewHandshake returns a handshake without a claim secret or a factory reset.
func (s *Station) NewHandshake() api.HandshakeMessage {
	return api.HandshakeMessage{Type: api.HandshakeMessageTypeHandshake, FirmwareVersion: s.FirmwareVersion, Network: s.Network}
}

// SendHandshake sends handshake and waits for the acknowledgement.
func (s *Station) SendHandshake(handshake api.HandshakeMessage) api.HandshakeAckMessage {
	s.t.Helper()
	s.Send(handshake)
	return Receive[api.HandshakeAckMessage](s.Socket, "handshakeAck")
}

// ReportClaimSecret sends a handshake with a new claim secret and returns the secret.
func (s *Station) ReportClaimSecret() string {
	s.t.Helper()
	handshake := s.NewHandshake()
	handshake.ClaimSecret = new(NewClaimSecret())
	s.SendHandshake(handshake)
	return *handshake.ClaimSecret
}

// SendReport sends Report and returns when the server has handled it.
func (s *Station) SendReport() {
	s.t.Helper()
	s.Send(api.StationTelemetryMessage{Type: api.StationTelemetryMessageTypeTelemetry, Telemetry: s.Report})
	s.Sync()
}

// ReportCharge changes the socPct of Report and sends it.
func (s *Station) ReportCharge(socPct float64) {
	s.t.Helper()
	s.Report.SocPct = socPct
	s.SendReport()
}

// ReceiveCommand takes the oldest command.
func (s *Station) ReceiveCommand() api.CommandMessage {
	s.t.Helper()
	return Receive[api.CommandMessage](s.Socket, "command")
}

// ApplyPortCommand takes the oldest command, reports its effect and then its result, as firmware does.
func (s *Station) ApplyPortCommand() {
	s.t.Helper()
	command := s.ReceiveCommand()
	for index, port := range s.Report.Ports {
		if port.Key == command.Port.Key {
			s.Report.Ports[index].On = *command.Port.On
		}
	}
	s.SendReport()
	s.Send(api.CommandResultMessage{
		Type: api.CommandResultMessageTypeCommandResult, CommandID: command.CommandID, Status: api.CommandStatusApplied,
	})
}
