package realtime

import (
	gojson "github.com/goccy/go-json"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/telemetry"
)

// Frames are nearly all of the traffic, so they alone use goccy/go-json, which is several times
// faster than encoding/json. It relies on package unsafe: FuzzFrameCodec compares the two.

// decodeReport returns false for any payload that is not a well-formed telemetry message.
func decodeReport(payload []byte) (*api.TelemetryReport, bool) {
	message := api.StationTelemetryMessage{Telemetry: telemetry.NewReport()}
	err := gojson.Unmarshal(payload, &message)
	return &message.Telemetry, err == nil && message.Type == api.StationTelemetryMessageTypeTelemetry
}

// encodeTelemetry panics for a value that JSON cannot represent, which no accepted frame holds.
func encodeTelemetry(frame *api.Telemetry, ageMs int64) []byte {
	payload, err := gojson.Marshal(&api.TelemetryMessage{Type: api.TelemetryMessageTypeTelemetry, Telemetry: *frame, AgeMs: ageMs})
	if err != nil {
		panic(err)
	}
	return payload
}
