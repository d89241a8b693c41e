// Package config reads the server's settings from environment variables.
package config

import (
	"crypto/ed25519"
	"encoding/base64"
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"strings"

	"github.com/caarlos0/env/v11"
)

const prefix = "WATTKEEP_"

// Database holds the settings that `wattkeep migrate` needs.
type Database struct {
	DSN            string `env:"DATABASE_DSN,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// SMTP holds the settings for outgoing mail.
type SMTP struct {
	Addr string `env:"SMTP_ADDR,notEmpty"`
	// TLS is "starttls", "tls" or "none".
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// Config holds the settings of `wattkeep serve`.
type Config struct {
	Database Database
	SMTP     SMTP

	HTTPAddr string `env:"HTTP_ADDR" envDefault:":8080"`
	// PublicURL has no trailing slash.
	PublicURL  string `env:"PUBLIC_URL,notEmpty"`
	JWTSecret  string `env:"JWT_SECRET,notEmpty"`
	AdminAddr  string `env:"ADMIN_ADDR" envDefault:"127.0.0.1:8081"`
	AdminToken string `env:"ADMIN_TOKEN,notEmpty"`

	FirmwareDir       string    `env:"FIRMWARE_DIR,notEmpty"`
	FirmwarePublicKey PublicKey `env:"FIRMWARE_PUBLIC_KEY,notEmpty"`

	NATSURL        string    `env:"NATS_URL"`
	TrustedProxies []IPRange `env:"TRUSTED_PROXIES"`
	CORSOrigins    []string  `env:"CORS_ORIGINS"`
	// AuthRateLimit is the number of sign-in requests that one IP address may make in a minute.
	AuthRateLimit int        `env:"AUTH_RATE_LIMIT" envDefault:"20"`
	LogLevel      slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// PublicKey is an Ed25519 public key, written as base64.
type PublicKey ed25519.PublicKey

// UnmarshalText implements encoding.TextUnmarshaler.
func (k *PublicKey) UnmarshalText(text []byte) error {
	key, err := base64.StdEncoding.DecodeString(strings.TrimSpace(string(text)))
	if err != nil || len(key) != ed25519.PublicKeySize {
		return fmt.Errorf("%sFIRMWARE_PUBLIC_KEY must be the base64 of %d bytes", prefix, ed25519.PublicKeySize)
	}
	*k = key
	return nil
}

// IPRange is a CIDR range or a single IP address.
type IPRange struct {
	netip.Prefix
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (r *IPRange) UnmarshalText(text []byte) error {
	trimmed := strings.TrimSpace(string(text))
	if address, err := netip.ParseAddr(trimmed); err == nil {
		r.Prefix = netip.PrefixFrom(address, address.BitLen())
		return nil
	}
	var err error
	if r.Prefix, err = netip.ParsePrefix(trimmed); err != nil {
		return fmt.Errorf("%sTRUSTED_PROXIES must list IP addresses or CIDR ranges: %w", prefix, err)
	}
	return nil
}

// Load reads environment, in the form of os.Environ. Its error names each missing or invalid variable.
func Load(environment []string) (Config, error) {
	config, err := parseEnvironment[Config](environment)
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	for index, origin := range config.CORSOrigins {
		config.CORSOrigins[index] = strings.TrimSpace(origin)
	}
	return config, errors.Join(config.Database.validate(), config.SMTP.validate(), config.validate())
}

// LoadDatabase reads only the database settings from environment.
func LoadDatabase(environment []string) (Database, error) {
	database, err := parseEnvironment[Database](environment)
	if err != nil {
		return Database{}, err
	}
	return database, database.validate()
}

func parseEnvironment[T any](environment []string) (T, error) {
	return env.ParseAsWithOptions[T](env.Options{Prefix: prefix, Environment: env.ToMap(environment)})
}
