package alert

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
)

func TestWordingNamesTheStationAndTheValue(t *testing.T) {
	cases := []struct {
		ruleType api.AlertType
		frame    api.Telemetry
		expected string
	}{
		{lowCharge, api.Telemetry{SocPct: 19, WhRemaining: 190, WattsOut: 163}, "Cabin is at 19 %. About 1 h 10 m left."},
		{lowCharge, api.Telemetry{SocPct: 19, WhRemaining: 190, WattsIn: 200}, "Cabin is at 19 %."},
		{lowCharge, api.Telemetry{SocPct: 70, WhRemaining: 700, WattsOut: 6}, "Cabin is at 70 %."},
		{lowCharge, api.Telemetry{SocPct: 20, WhRemaining: 200, WattsOut: 90, MinDischargePct: 20}, "Cabin is at 20 %. Outputs are about to stop."},
		{api.AlertTypeTimeToEmpty, api.Telemetry{SocPct: 30, WhRemaining: 300, WattsOut: 100, MinDischargePct: 20}, "Cabin is at 30 %. Outputs stop in 1 h 0 m."},
		{api.AlertTypeTimeToEmpty, api.Telemetry{SocPct: 60, WhRemaining: 599, WattsOut: 300}, "Cabin is at 60 %. About 2 h 0 m left."},
		{api.AlertTypeFull, api.Telemetry{SocPct: 100, MaxChargePct: 100}, "Cabin is fully charged at 100 %."},
		{api.AlertTypeFull, api.Telemetry{SocPct: 80, MaxChargePct: 80}, "Cabin is at 80 %. It has reached its 80 % charge limit."},
		{api.AlertTypeHighUse, api.Telemetry{WhRemaining: 480, WattsOut: 960.2}, "Cabin is supplying 961 W, above your 960 W alert level. About 0 h 30 m left."},
		{api.AlertTypeCriticalTemperature, api.Telemetry{TempC: new(56.5)}, "Cabin has a battery temperature of 57 °C. Reduce the load and move it somewhere cooler."},
		{api.AlertTypeOutage, api.Telemetry{SocPct: 90, WhRemaining: 900, WattsOut: 100}, "Cabin lost mains power and is at 90 %. About 9 h 0 m left."},
	}
	for _, c := range cases {
		text := describeFrame(&Rule{Type: c.ruleType, Threshold: new(960)}, &c.frame, testCapacityWh)
		assert.Equal(t, c.expected, text.formatBody("Cabin"))
	}
}

func TestOfflineWordingScalesItsUnit(t *testing.T) {
	for silence, expected := range map[time.Duration]string{
		5*time.Minute + 14*time.Second: "for 5 minutes.",
		90 * time.Minute:               "for 1 h 30 m.",
		80 * time.Hour:                 "for 3 days.",
	} {
		assert.Contains(t, describeOffline(silence).formatBody("Cabin"), expected)
	}
}
