// Package telemetry holds the rules for a station's frames: ranges, glitches and estimates.
package telemetry

import (
	"math"

	"wattkeep/server/internal/api"
)

const (
	// rangeTolerance is how far outside its range a value is clamped instead of refused.
	rangeTolerance = 5
	// ratingFactor times a nominal rating is the largest plausible value.
	ratingFactor = 2
	minTempC     = -60
	maxTempC     = 120
)

// NewReport returns the value to decode a report into. Its required numbers are NaN, which JSON
// cannot express, so that a missing or null field is distinguishable from 0.
func NewReport() api.TelemetryReport {
	missing := math.NaN()
	return api.TelemetryReport{SocPct: missing, WattsIn: missing, WattsOut: missing, WhRemaining: missing}
}

// normalizeReport converts report to a frame without a station id or time. It returns false when a
// required value is missing or implausible.
func normalizeReport(report *api.TelemetryReport, ratings Ratings) (*api.Telemetry, bool) {
	maxWatts := float64(ratingFactor * ratings.RatedOutputW)
	socPct, isSocValid := clampValue(report.SocPct, 100)
	wattsIn, isInputValid := clampValue(report.WattsIn, maxWatts)
	wattsOut, isOutputValid := clampValue(report.WattsOut, maxWatts)
	whRemaining, isEnergyValid := clampValue(report.WhRemaining, float64(ratingFactor*ratings.CapacityWh))
	if !isSocValid || !isInputValid || !isOutputValid || !isEnergyValid {
		return nil, false
	}
	ports, arePortsValid := normalizePorts(report.Ports, maxWatts)
	if !arePortsValid {
		return nil, false
	}
	return &api.Telemetry{
		SocPct:          int(math.Round(socPct)),
		WattsIn:         wattsIn,
		WattsOut:        wattsOut,
		WhRemaining:     whRemaining,
		TempC:           normalizeTemperature(report.TempC),
		Charging:        report.Charging,
		InputSource:     report.InputSource,
		Ports:           ports,
		ProfileID:       report.ProfileID,
		MaxChargePct:    report.MaxChargePct,
		MinDischargePct: report.MinDischargePct,
	}, true
}

// clampValue limits value to the range from 0 to maximum. It returns false for NaN and for a value
// further out than rangeTolerance.
func clampValue(value, maximum float64) (float64, bool) {
	return min(max(value, 0), maximum), value >= -rangeTolerance && value <= maximum+rangeTolerance
}

// normalizeSettings repairs the fields that describe the station rather than measure it. They never
// drop a frame, since that would show the station as offline and silence its alerts. previous may be nil.
func normalizeSettings(frame, previous *api.Telemetry) {
	if previous == nil {
		previous = &api.Telemetry{InputSource: api.InputSourceNone, MaxChargePct: 100}
	}
	// A missing source must not look like an outage. An unknown one is not mains.
	if frame.InputSource == "" {
		frame.InputSource = previous.InputSource
	} else if !frame.InputSource.Valid() {
		frame.InputSource = api.InputSourceNone
	}
	if !frame.ProfileID.Valid() {
		frame.ProfileID = api.ProfileIDCustom
	}
	if frame.MinDischargePct < 0 || frame.MinDischargePct >= frame.MaxChargePct || frame.MaxChargePct > 100 {
		frame.MaxChargePct, frame.MinDischargePct = previous.MaxChargePct, previous.MinDischargePct
	}
}

// normalizePorts clamps the watts of each port, and omits ports that only newer firmware knows.
func normalizePorts(reported []api.PortState, maxWatts float64) ([]api.PortState, bool) {
	ports := make([]api.PortState, 0, len(reported))
	for _, port := range reported {
		if !port.Key.Valid() {
			continue
		}
		watts, isValid := clampValue(port.Watts, maxWatts)
		if !isValid {
			return nil, false
		}
		port.Watts = watts
		ports = append(ports, port)
	}
	return ports, true
}

func normalizeTemperature(tempC *float64) *float64 {
	if tempC == nil || *tempC < minTempC || *tempC > maxTempC {
		return nil
	}
	return tempC
}
