package station

import (
	"regexp"
	"strings"
	"time"
	_ "time/tzdata" // Time zones must not depend on the host having a zone database.
	"unicode/utf8"

	"wattkeep/server/internal/apierror"
)

const maxNameLength = 32

// A serial is part of broker subjects, so it must not contain dots, spaces or wildcards.
var serialPattern = regexp.MustCompile(`^[A-Z0-9-]{1,64}$`)

// time.LoadLocation also opens any path under the host's zone directory, such as "posix/UTC" or
// "./UTC". Another instance may lack that file, and could then store no energy at all.
var timeZonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

func normalizeSerial(text string) (string, error) {
	serial := strings.ToUpper(strings.TrimSpace(text))
	if !serialPattern.MatchString(serial) {
		return "", apierror.Invalid("serial", "must have 1 to 64 letters, digits or hyphens")
	}
	return serial, nil
}

// NormalizeModel returns the code of the supported model that text names in any case.
func NormalizeModel(text string) (string, error) {
	model, isSupported := LookupModel(strings.ToUpper(strings.TrimSpace(text)))
	if !isSupported {
		return "", apierror.Invalid("model", "must be a supported model code, such as WK-1500")
	}
	return model.Code, nil
}

func normalizeName(text string) (string, error) {
	name := strings.TrimSpace(text)
	if name == "" || utf8.RuneCountInString(name) > maxNameLength {
		return "", apierror.Invalid("name", "must have 1 to 32 characters")
	}
	return name, nil
}

func normalizeTimeZone(text string) (string, error) {
	name := strings.TrimSpace(text)
	// LoadLocation takes "Local" as the zone of the host.
	if _, err := time.LoadLocation(name); err != nil || !timeZonePattern.MatchString(name) || name == "Local" {
		return "", apierror.Invalid("timeZone", "must be an IANA time zone name")
	}
	return name, nil
}
