package telemetry

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/vectors"
)

func TestTimeToCutoffMatchesTheSharedVectors(t *testing.T) {
	var loaded struct {
		Cases []struct {
			Name  string
			Input struct {
				api.Telemetry
				CapacityWh int
			}
			Expected struct{ MinutesToCutoff *int }
		}
	}
	vectors.Load(t, "estimates.json", &loaded)

	for _, test := range loaded.Cases {
		t.Run(test.Name, func(t *testing.T) {
			frame, capacityWh := &test.Input.Telemetry, test.Input.CapacityWh
			assert.Equal(t, test.Expected.MinutesToCutoff, toOptional(EstimateMinutesToCutoff(frame, capacityWh)))
		})
	}
}

func toOptional(minutes int, hasEstimate bool) *int {
	if !hasEstimate {
		return nil
	}
	return &minutes
}
