package station

import "wattkeep/server/internal/api"

const (
	minChargeCeilingPct  = 50
	maxDischargeFloorPct = 50
	minProfileSpanPct    = 20
)

// IsValidProfile reports whether a fixed profile carries its own limits, or a custom profile
// carries limits within the allowed range.
func IsValidProfile(profile api.ProfileCommand) bool {
	if profile.MaxChargePct == nil || profile.MinDischargePct == nil {
		return false
	}
	ceiling, floor := *profile.MaxChargePct, *profile.MinDischargePct
	switch profile.ID {
	case api.ProfileIDMax:
		return ceiling == 100 && floor == 0
	case api.ProfileIDBalanced:
		return ceiling == 95 && floor == 5
	case api.ProfileIDConservative:
		return ceiling == 80 && floor == 20
	case api.ProfileIDCustom:
		return ceiling >= minChargeCeilingPct && ceiling <= 100 &&
			floor >= 0 && floor <= maxDischargeFloorPct &&
			ceiling-floor >= minProfileSpanPct
	default:
		return false
	}
}
