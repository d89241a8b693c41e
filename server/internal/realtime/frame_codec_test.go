package realtime

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/telemetry"
)

const validFrameJSON = `{"type":"telemetry","telemetry":{"ts":"2036-01-01T00:00:00Z","socPct":71,"wattsIn":411.2,` +
	`"wattsOut":1.8e2,"whRemaining":710,"tempC":-7.5,"charging":true,"inputSource":"solar",` +
	`"ports":[{"key":"ac","on":true,"watts":145.2,"pending":false},{"key":"usb","on":false,"watts":0}],` +
	`"profileId":"balanced","maxChargePct":95,"minDischargePct":5}}`

// acceptReport returns the frame that phones would get for report, or nil when it is dropped.
func acceptReport(report *api.TelemetryReport) *api.Telemetry {
	filter := telemetry.NewFilter(telemetry.Ratings{CapacityWh: 1000, RatedOutputW: 1200}, nil)
	frame, _ := filter.Accept(report, "station-1", time.Unix(1_780_000_000, 0))
	return frame
}

// FuzzFrameCodec requires that every frame that reaches phones is the one that encoding/json would
// have decoded and encoded.
func FuzzFrameCodec(f *testing.F) {
	f.Add([]byte(validFrameJSON))
	for _, replacement := range []string{"null", `"71"`, "1e999", "[71]", `71,"extra":{"a":["\u00e9\"",{}]}`} {
		f.Add([]byte(strings.Replace(validFrameJSON, "71", replacement, 1)))
	}
	f.Add([]byte(validFrameJSON[:len(validFrameJSON)/2]))
	f.Fuzz(func(t *testing.T, payload []byte) {
		report, isReport := decodeReport(payload)
		frame := acceptReport(report)
		if !isReport || frame == nil {
			return
		}
		reference := api.StationTelemetryMessage{Telemetry: telemetry.NewReport()}
		require.NoError(t, json.Unmarshal(payload, &reference))
		require.Equal(t, acceptReport(&reference.Telemetry), frame)
		expected := encodeMessage(api.TelemetryMessage{Type: api.TelemetryMessageTypeTelemetry, Telemetry: *frame})
		require.JSONEq(t, string(expected), string(encodeTelemetry(frame, 0)))
	})
}
