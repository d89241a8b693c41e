package station

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/vectors"
)

func TestProfileLimitsMatchTheSharedVectors(t *testing.T) {
	var loaded struct {
		Fixed []api.ProfileCommand
		Cases []struct {
			Name    string
			Profile api.ProfileCommand
			Valid   bool
		}
	}
	vectors.Load(t, "profiles.json", &loaded)

	for _, profile := range loaded.Fixed {
		assert.True(t, IsValidProfile(profile), profile.ID)
	}
	for _, test := range loaded.Cases {
		assert.Equal(t, test.Valid, IsValidProfile(test.Profile), test.Name)
	}
}
