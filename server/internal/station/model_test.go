package station

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/test/vectors"
)

type modelVectors struct {
	Supported        []Model
	UnsupportedCodes []string
	HistorySupport   []struct {
		Model, FirmwareVersion string
		Expected               bool
	}
}

func loadModelVectors(t *testing.T) modelVectors {
	var loaded modelVectors
	vectors.Load(t, "models.json", &loaded)
	return loaded
}

func TestModelTableMatchesTheSharedVectors(t *testing.T) {
	assert.Equal(t, loadModelVectors(t).Supported, models)
}

func TestOtherModelCodesAreUnsupported(t *testing.T) {
	for _, code := range loadModelVectors(t).UnsupportedCodes {
		_, isSupported := LookupModel(code)
		assert.False(t, isSupported, code)
	}
}

func TestHistoryNeedsANewerModelAndItsMinimumFirmware(t *testing.T) {
	for _, test := range loadModelVectors(t).HistorySupport {
		station := Station{Model: test.Model, FirmwareVersion: test.FirmwareVersion}
		assert.Equal(t, test.Expected, station.SupportsHistory(), "%s on %q", test.Model, test.FirmwareVersion)
	}
}
