package config

import (
	"encoding/base64"
	"net/netip"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var requiredVariables = []string{
	"WATTKEEP_DATABASE_DSN=wattkeep@tcp(db.example.com:3306)/wattkeep",
	"WATTKEEP_PUBLIC_URL=https://api.example.com/",
	"WATTKEEP_JWT_SECRET=" + strings.Repeat("j", 32),
	"WATTKEEP_ADMIN_TOKEN=" + strings.Repeat("a", 16),
	"WATTKEEP_SMTP_ADDR=smtp.example.com:587",
	"WATTKEEP_MAIL_FROM=Wattkeep <wattkeep@example.com>",
	"WATTKEEP_FIRMWARE_DIR=firmware",
	"WATTKEEP_FIRMWARE_PUBLIC_KEY=" + base64.StdEncoding.EncodeToString(make([]byte, 32)),
}

func loadWith(variables ...string) (Config, error) {
	return Load(slices.Concat(requiredVariables, variables))
}

func TestDefaultsAreSafe(t *testing.T) {
	config, err := loadWith()

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8081", config.AdminAddr)
	assert.Equal(t, "starttls", config.SMTP.TLS)
	assert.Equal(t, 20, config.AuthRateLimit)
	assert.Empty(t, config.CORSOrigins)
	assert.Empty(t, config.TrustedProxies)
}

func TestEveryMissingVariableIsNamedAtOnce(t *testing.T) {
	_, err := Load(nil)

	for _, variable := range requiredVariables {
		name, _, _ := strings.Cut(variable, "=")
		assert.ErrorContains(t, err, name)
	}
}

func TestWeakOrMalformedVariableIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"WATTKEEP_JWT_SECRET":               strings.Repeat("j", 31),
		"WATTKEEP_ADMIN_TOKEN":              "admin",
		"WATTKEEP_DATABASE_DSN":             "wattkeep@tcp(db.example.com:3306)/",
		"WATTKEEP_DATABASE_MAX_CONNECTIONS": "1",
		"WATTKEEP_PUBLIC_URL":               "api.example.com",
		"WATTKEEP_HTTP_ADDR":                "8080",
		"WATTKEEP_SMTP_ADDR":                "smtp.example.com",
		"WATTKEEP_SMTP_TLS":                 "off",
		"WATTKEEP_SMTP_USERNAME":            "without a password",
		"WATTKEEP_MAIL_FROM":                "Wattkeep",
		"WATTKEEP_FIRMWARE_PUBLIC_KEY":      "c2hvcnQ=",
		"WATTKEEP_TRUSTED_PROXIES":          "proxy.example.com",
		"WATTKEEP_CORS_ORIGINS":             "*",
		"WATTKEEP_AUTH_RATE_LIMIT":          "0",
	} {
		_, err := loadWith(name + "=" + value)
		assert.ErrorContains(t, err, name)
	}
}

func TestListsAndURLsAreNormalized(t *testing.T) {
	config, err := loadWith(
		"WATTKEEP_TRUSTED_PROXIES=192.0.2.1, 2001:db8::/32",
		"WATTKEEP_CORS_ORIGINS=https://a.example.com, https://b.example.com",
	)

	require.NoError(t, err)
	assert.Equal(t, "https://api.example.com", config.PublicURL)
	assert.Equal(t, []string{"https://a.example.com", "https://b.example.com"}, config.CORSOrigins)
	assert.Equal(t, []IPRange{{netip.MustParsePrefix("192.0.2.1/32")}, {netip.MustParsePrefix("2001:db8::/32")}}, config.TrustedProxies)
}

func TestMigrateNeedsOnlyTheDatabase(t *testing.T) {
	_, err := LoadDatabase(requiredVariables[:1])

	assert.NoError(t, err)
}
