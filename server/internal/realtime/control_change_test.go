package realtime

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
)

func TestOnlyTheEffectOfACommandIsAControlChange(t *testing.T) {
	newFrame := func() *api.Telemetry {
		return &api.Telemetry{Ports: []api.PortState{{Key: api.PortKeyAc}}, ProfileID: api.ProfileIDCustom, MaxChargePct: 90}
	}
	cases := map[string]struct {
		change   func(*api.Telemetry)
		expected bool
	}{
		"port switched": {func(frame *api.Telemetry) { frame.Ports[0].On = true }, true},
		"profile":       {func(frame *api.Telemetry) { frame.ProfileID = api.ProfileIDMax }, true},
		"ceiling":       {func(frame *api.Telemetry) { frame.MaxChargePct = 80 }, true},
		"floor":         {func(frame *api.Telemetry) { frame.MinDischargePct = 20 }, true},
		"port watts":    {func(frame *api.Telemetry) { frame.Ports[0].Watts = 60 }, false},
		"charge":        {func(frame *api.Telemetry) { frame.SocPct = 50 }, false},
	}
	for name, c := range cases {
		frame := newFrame()
		c.change(frame)
		assert.Equal(t, c.expected, hasControlChange(newFrame(), frame), name)
	}
}
