package telemetry_test

import (
	"encoding/json"
	"maps"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/station"
	"wattkeep/server/internal/telemetry"
	"wattkeep/server/test/vectors"
)

type fields = map[string]any

type telemetryVectors struct {
	Model      string
	BaseReport fields
	Ranges     []struct {
		Name                string
		Overrides, Expected fields
		OmittedFields       []string
	}
	Jumps []struct {
		Name   string
		Frames []struct {
			AtSeconds, SocPct int
			Accepted          bool
		}
	}
}

func loadVectors(t testing.TB) telemetryVectors {
	var loaded telemetryVectors
	vectors.Load(t, "telemetry.json", &loaded)
	return loaded
}

func (v telemetryVectors) newFilter() telemetry.Filter {
	model, _ := station.LookupModel(v.Model)
	return telemetry.NewFilter(telemetry.Ratings{CapacityWh: model.CapacityWh, RatedOutputW: model.RatedOutputW}, nil)
}

func (v telemetryVectors) encodeReport(t testing.TB, overrides fields, omittedFields ...string) []byte {
	report := maps.Clone(v.BaseReport)
	maps.Copy(report, overrides)
	for _, name := range omittedFields {
		delete(report, name)
	}
	payload, err := json.Marshal(report)
	require.NoError(t, err)
	return payload
}

func acceptPayload(filter *telemetry.Filter, payload []byte, atSeconds int) (*api.Telemetry, error) {
	report := telemetry.NewReport()
	if err := json.Unmarshal(payload, &report); err != nil {
		return nil, err
	}
	return filter.Accept(&report, "station", time.Unix(int64(atSeconds), 0))
}

func TestRangesMatchTheSharedVectors(t *testing.T) {
	loaded := loadVectors(t)
	for _, test := range loaded.Ranges {
		t.Run(test.Name, func(t *testing.T) {
			frame, err := acceptPayload(new(loaded.newFilter()), loaded.encodeReport(t, test.Overrides, test.OmittedFields...), 0)
			if test.Expected == nil {
				require.ErrorIs(t, err, telemetry.ErrOutOfRange)
				return
			}
			require.NoError(t, err)
			encoded, err := json.Marshal(frame)
			require.NoError(t, err)
			var actual fields
			require.NoError(t, json.Unmarshal(encoded, &actual))
			assert.Subset(t, actual, test.Expected)
		})
	}
}

func TestJumpsMatchTheSharedVectors(t *testing.T) {
	loaded := loadVectors(t)
	for _, test := range loaded.Jumps {
		t.Run(test.Name, func(t *testing.T) {
			filter := loaded.newFilter()
			for index, frame := range test.Frames {
				_, err := acceptPayload(&filter, loaded.encodeReport(t, fields{"socPct": frame.SocPct}), frame.AtSeconds)
				assert.Equal(t, frame.Accepted, err == nil, "frame %d", index)
			}
		})
	}
}

func TestImplausiblePortWattsDropTheFrame(t *testing.T) {
	loaded := loadVectors(t)
	payload := loaded.encodeReport(t, fields{"ports": []fields{{"key": "ac", "watts": 65535}}})

	_, err := acceptPayload(new(loaded.newFilter()), payload, 0)

	assert.ErrorIs(t, err, telemetry.ErrOutOfRange)
}

func TestSettingsOfNewerFirmwareDoNotDropTheFrame(t *testing.T) {
	loaded := loadVectors(t)
	payload := loaded.encodeReport(t, fields{"inputSource": "generator", "profileId": "storage"})

	frame, err := acceptPayload(new(loaded.newFilter()), payload, 0)

	require.NoError(t, err)
	assert.Equal(t, api.InputSourceNone, frame.InputSource)
	assert.Equal(t, api.ProfileIDCustom, frame.ProfileID)
}

func TestMissingSourceAndInvalidLimitsKeepTheirPreviousValues(t *testing.T) {
	loaded := loadVectors(t)
	filter := loaded.newFilter()
	expected, err := acceptPayload(&filter, loaded.encodeReport(t, fields{"inputSource": "mains", "maxChargePct": 80, "minDischargePct": 20}), 0)
	require.NoError(t, err)

	for _, limits := range []fields{{"maxChargePct": nil}, {"maxChargePct": 101}, {"minDischargePct": -1}} {
		frame, err := acceptPayload(&filter, loaded.encodeReport(t, limits, "inputSource"), 0)
		require.NoError(t, err)
		assert.Equal(t, expected, frame, "%v", limits)
	}
}

func TestUnknownPortIsOmitted(t *testing.T) {
	loaded := loadVectors(t)
	payload := loaded.encodeReport(t, fields{"ports": []fields{{"key": "dc48"}, {"key": "usb", "on": true, "watts": -1}}})

	frame, err := acceptPayload(new(loaded.newFilter()), payload, 0)

	require.NoError(t, err)
	assert.Equal(t, []api.PortState{{Key: api.PortKeyUsb, On: true}}, frame.Ports)
}

func FuzzAcceptedFrameIsInRangeAndEncodable(f *testing.F) {
	loaded := loadVectors(f)
	for _, test := range loaded.Ranges {
		f.Add(loaded.encodeReport(f, test.Overrides, test.OmittedFields...))
	}
	f.Fuzz(func(t *testing.T, payload []byte) {
		frame, err := acceptPayload(new(loaded.newFilter()), payload, 0)
		if err != nil {
			return
		}
		require.InDelta(t, 50, frame.SocPct, 50)
		require.InDelta(t, 1200, frame.WattsIn, 1200)
		require.InDelta(t, 1200, frame.WattsOut, 1200)
		_, err = json.Marshal(frame)
		require.NoError(t, err)
	})
}
