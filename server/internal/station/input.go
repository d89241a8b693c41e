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

func normalizeSerial(text string) (string, error) {
	serial := strings.ToUpper(strings.TrimSpace(text))
	if !serialPattern.MatchString(serial) {
		return "", apierror.Invalid("serial", "must have 1 to 64 letters, digits or hyphens")
	}
	return serial, nil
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
	// LoadLocation takes "" as UTC and "Local" as the zone of the host.
	if _, err := time.LoadLocation(name); err != nil || name == "" || name == "Local" {
		return "", apierror.Invalid("timeZone", "must be an IANA time zone name")
	}
	return name, nil
}
