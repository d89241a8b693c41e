package auth

import (
	"net/mail"
	"strings"

	"wattkeep/server/internal/apierror"
)

const maxEmailBytes = 254

// normalizeEmail trims and lowercases text, which must be one bare address with a dotted domain.
func normalizeEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(text))
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") || len(email) > maxEmailBytes {
		return "", apierror.Invalid("email", "must be an email address")
	}
	return email, nil
}

// normalizeCode removes the whitespace around and inside text.
func normalizeCode(text string) string {
	return strings.Join(strings.Fields(text), "")
}
