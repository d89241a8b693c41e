package telemetry

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/vectors"
)

func TestEstimatesMatchTheSharedVectors(t *testing.T) {
	var loaded struct {
		Cases []struct {
			Name  string
			Input struct {
				api.Telemetry
				CapacityWh int
			}
			Expected struct{ MinutesToEmpty, MinutesToFull, MinutesToCutoff *int }
		}
	}
	vectors.Load(t, "estimates.json", &loaded)

	for _, test := range loaded.Cases {
		t.Run(test.Name, func(t *testing.T) {
			frame, capacityWh := &test.Input.Telemetry, test.Input.CapacityWh
			assert.Equal(t, test.Expected.MinutesToEmpty, toOptional(MinutesToEmpty(frame)))
			assert.Equal(t, test.Expected.MinutesToFull, toOptional(MinutesToFull(frame, capacityWh)))
			assert.Equal(t, test.Expected.MinutesToCutoff, toOptional(MinutesToCutoff(frame, capacityWh)))
		})
	}
}

func toOptional(minutes int, hasEstimate bool) *int {
	if !hasEstimate {
		return nil
	}
	return &minutes
}
