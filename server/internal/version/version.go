// Package version compares firmware and app versions.
package version

import (
	"fmt"
	"strings"

	"github.com/Masterminds/semver/v3"
)

// Parse reads a version. Surrounding spaces and a leading "v" are ignored, and a missing part is 0.
func Parse(text string) (*semver.Version, error) {
	parsed, err := semver.NewVersion(strings.TrimSpace(text))
	if err != nil {
		return nil, fmt.Errorf("parse version %q: %w", text, err)
	}
	return parsed, nil
}

// Compare returns -1, 0 or 1 as left is older than, equal to or newer than right.
func Compare(left, right string) (int, error) {
	leftVersion, err := Parse(left)
	if err != nil {
		return 0, err
	}
	rightVersion, err := Parse(right)
	if err != nil {
		return 0, err
	}
	return leftVersion.Compare(rightVersion), nil
}

// IsAtLeast reports whether candidate is minimum or newer. It is false when either is unreadable.
func IsAtLeast(candidate, minimum string) bool {
	order, err := Compare(candidate, minimum)
	return err == nil && order >= 0
}

// IsNewer reports whether candidate is newer than installed. It is false when either is unreadable.
func IsNewer(candidate, installed string) bool {
	order, err := Compare(candidate, installed)
	return err == nil && order > 0
}
