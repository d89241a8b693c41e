package version

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/test/vectors"
)

type versionVectors struct {
	Comparisons []struct {
		Left, Right string
		Expected    int
	}
	Unreadable []string
}

func loadVectors(t testing.TB) versionVectors {
	var loaded versionVectors
	vectors.Load(t, "versions.json", &loaded)
	return loaded
}

func TestVersionsCompareNumericallyPartByPart(t *testing.T) {
	for _, test := range loadVectors(t).Comparisons {
		t.Run(test.Left+" against "+test.Right, func(t *testing.T) {
			assert.Equal(t, test.Expected > 0, IsNewer(test.Left, test.Right))
			assert.Equal(t, test.Expected >= 0, IsAtLeast(test.Left, test.Right))
		})
	}
}

func TestUnreadableVersionIsNeverEligible(t *testing.T) {
	for _, text := range loadVectors(t).Unreadable {
		assert.False(t, IsAtLeast(text, "0.0.0"), text)
		assert.False(t, IsNewer("1.0.0", text), text)
	}
}

func FuzzCompare(f *testing.F) {
	loaded := loadVectors(f)
	for _, test := range loaded.Comparisons {
		f.Add(test.Left, test.Right)
	}
	for _, text := range append(loaded.Unreadable, "18446744073709551616", "1.0.0-18446744073709551616", "01.02") {
		f.Add(text, "1.5.0")
	}
	f.Fuzz(func(t *testing.T, left, right string) {
		order, err := Compare(left, right)
		reverseOrder, reverseErr := Compare(right, left)
		require.Equal(t, err == nil, reverseErr == nil)
		require.Equal(t, order, -reverseOrder)

		if parsed, err := Parse(left); err == nil {
			require.True(t, IsAtLeast(parsed.String(), left) && IsAtLeast(left, parsed.String()), "normalized to %s", parsed)
		}
	})
}
