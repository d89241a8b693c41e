package blackbox

import (
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/app"
	"wattkeep/server/internal/socket"
	"wattkeep/server/test/harness"
)

func TestGreetingsCarryTheServerTime(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	phone := server.DialPhone()

	phone.Send(api.AuthMessage{Type: api.AuthMessageTypeAuth, Token: owner.Token})

	assert.Equal(t, server.Now(), harness.Receive[api.ReadyMessage](phone.Socket, "ready").ServerTime)
	assert.Equal(t, server.Now(), station.SendHandshake(station.NewHandshake()).ServerTime)
}

func TestPhoneMustAuthenticateFirst(t *testing.T) {
	t.Parallel()
	server, _, station := startWithStation(t)
	station.SendReport()

	for _, message := range []string{
		`{"type":"subscribe","stationId":"` + station.ID + `"}`, `{"type":"auth"}`, `{"type":"auth","token":"wrong"}`, `{`,
	} {
		phone := server.DialPhone()
		phone.Send([]byte(message))
		assert.Equal(t, socket.CloseUnauthenticated, phone.WaitForClose(), message)
		assert.Empty(t, phone.ListTypes(), message)
	}
}

func TestStationMustSendItsHandshakeFirst(t *testing.T) {
	t.Parallel()
	server, _, station := startWithStation(t)
	station.Dial(server.Client)

	station.Send(api.StationTelemetryMessage{Type: api.StationTelemetryMessageTypeTelemetry, Telemetry: station.Report})

	assert.Equal(t, api.ErrorCodeMessageInvalid, harness.Receive[api.ErrorMessage](station.Socket, "error").Code)
	assert.Zero(t, server.GetMetric("wattkeep_frames_total"))
}

func TestPeerWithoutAGreetingIsClosed(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, func(options *app.Options) { options.SocketTimeouts.Greeting = time.Millisecond })
	station := server.Provision("WK-500")

	station.Dial(server.Client)

	assert.Equal(t, socket.CloseTimeout, station.WaitForClose())
	assert.Equal(t, socket.CloseTimeout, server.DialPhone().WaitForClose())
}

func TestMalformedMessageGetsAnErrorAndTheSocketStaysOpen(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	common := []string{"", "{", "null", "[]", "{}", `{"type":7}`, "\xff"}

	for peer, messages := range map[*harness.Socket][]string{
		owner.ConnectPhone().Socket: {
			`{"type":"subscribe","stationId":7}`, `{"type":"command"}`, `{"type":"ack"}`,
			`{"type":"command","commandId":"1","expiresAt":"soon"}`,
		},
		station.Socket: {
			`{"type":"handshake","claimSecret":"short"}`, `{"type":"network","network":[]}`, `{"type":"telemetry","telemetry":7}`,
			`{"type":"commandResult","commandId":"1","status":"maybe"}`, `{"type":"firmware","job":{"id":"1","state":"melting"}}`,
		},
	} {
		for _, message := range append(messages, common...) {
			peer.Send([]byte(message))
			failures := harness.ReceiveAll[api.ErrorMessage](peer, "error")
			if assert.Len(t, failures, 1, message) {
				assert.Equal(t, api.ErrorCodeMessageInvalid, failures[0].Code, message)
			}
		}
	}
}

func TestUnknownMessageTypesAndFieldsAreIgnored(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)

	for _, peer := range []*harness.Socket{owner.ConnectPhone().Socket, station.Socket} {
		peer.Send([]byte(`{"type":"addedLater","telemetry":7}`))
		peer.Send([]byte(`{"type":"ping","addedLater":true}`))
		harness.Receive[api.PongMessage](peer, "pong")
		assert.Empty(t, peer.ListTypes())
	}
}

func TestMessageMayHave4KiB(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	ping := `{"type":"ping"}`
	ping += strings.Repeat(" ", 4096-len(ping))

	for _, peer := range []*harness.Socket{owner.ConnectPhone().Socket, station.Socket} {
		peer.Send([]byte(ping))
		harness.Receive[api.PongMessage](peer, "pong")
		peer.Send([]byte(ping + " "))
		assert.Equal(t, websocket.CloseMessageTooBig, peer.WaitForClose())
	}
	assert.Len(t, owner.ListStations(), 1)
}

func TestSocketAllowsABurstOf200And20MessagesASecond(t *testing.T) {
	t.Parallel()
	server, owner, _ := startWithStation(t)
	phone, otherPhone := owner.ConnectPhone(), owner.ConnectPhone()
	sendMessages := func(messageCount int) {
		for range messageCount - 1 {
			phone.Send(api.PongMessage{Type: api.PongMessageTypePong})
		}
		phone.Sync()
	}

	server.Clock.Advance(time.Minute)
	sendMessages(200)
	server.Clock.Advance(time.Second)
	sendMessages(20)
	phone.Send(api.PingMessage{Type: api.PingMessageTypePing})

	assert.Equal(t, socket.CloseRateLimited, phone.WaitForClose())
	otherPhone.Sync()
}

func TestNewerConnectionOfAStationReplacesTheOlder(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	phone, olderSocket := owner.ConnectPhone(station.ID), station.Socket

	station.Connect(server.Client)
	assert.Equal(t, socket.CloseReplaced, olderSocket.WaitForClose())
	server.WaitForMetric(`wattkeep_connections{peer="station"}`, 1)

	phone.SwitchPort(station.ID, api.PortKeyAc, false)
	station.ApplyPortCommand()
	assert.Equal(t, api.CommandStatusApplied, phone.ReceiveResult().Status)
}

func TestShutdownClosesEverySocketAsRestarting(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	peers := []*harness.Socket{station.Socket, owner.ConnectPhone(station.ID).Socket, server.DialPhone().Socket}

	server.Stop()

	for _, peer := range peers {
		assert.Equal(t, socket.CloseRestarting, peer.WaitForClose())
	}
}
