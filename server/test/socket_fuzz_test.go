package blackbox

import (
	"strings"
	"testing"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

const (
	maxMessageBytes = 4096
	// stationIDPlaceholder stands for the id of the station in a fuzzed message.
	stationIDPlaceholder = "STATION"
)

// FuzzSocketMessage sends one message on both sockets. Both must stay open, and what reaches the
// other side must match the contract.
func FuzzSocketMessage(f *testing.F) {
	for _, seed := range []string{
		`{"type":"subscribe","stationId":"STATION"}`,
		`{"type":"unsubscribe","stationId":"station.*.>"}`,
		`{"type":"command","commandId":"1","stationId":"STATION","expiresAt":"9999-12-31T23:59:59-23:59","port":{"key":"ac","on":true}}`,
		`{"type":"command","commandId":"1","stationId":"STATION","expiresAt":"2030-01-01T00:00:00Z","profile":{"id":"custom","maxChargePct":60,"minDischargePct":30}}`,
		`{"type":"ack","notificationId":"\u0000"}`,
		`{"type":"handshake","firmwareVersion":"v1.\ud83d","network":{"ssid":"a"},"claimSecret":"0123456789abcdef"}`,
		`{"type":"telemetry","telemetry":{"socPct":60,"wattsIn":-0,"wattsOut":1e3,"whRemaining":600,"inputSource":"none","profileId":"max","maxChargePct":100,"ports":[{"key":"ac"},null]}}`,
		`{"type":"telemetry","telemetry":{"socPct":1e999}}`,
		`{"type":"commandResult","commandId":"1","status":"rejected","code":null}`,
		`{"type":"firmware","job":{"id":"1","state":"failed","progressPct":-1,"error":"\n"}}`,
		`{"type":"network","type":"ping","network":null}`,
	} {
		f.Add(seed)
	}
	server := harness.Start(f)
	signedIn := server.SignIn(ownerEmail)
	added := signedIn.AddStation("WK-1500")

	f.Fuzz(func(t *testing.T, template string) {
		message := []byte(strings.ReplaceAll(template, stationIDPlaceholder, added.ID))
		message = message[:min(len(message), maxMessageBytes)]
		client := harness.NewClient(t, server.Environment)
		client.URL = server.URL
		station := *added
		station.Connect(client)
		phone := signedIn.WithClient(client).ConnectPhone(station.ID)

		for _, peer := range []*harness.Socket{phone.Socket, station.Socket} {
			peer.Send(message)
			peer.Sync()
		}

		harness.ReceiveAll[api.CommandMessage](station.Socket, "command")
		harness.ReceiveAll[api.ErrorMessage](station.Socket, "error")
		harness.ReceiveAll[api.TelemetryMessage](phone.Socket, "telemetry")
		harness.ReceiveAll[api.CommandResultMessage](phone.Socket, "commandResult")
		harness.ReceiveAll[api.ErrorMessage](phone.Socket, "error")
	})
}
