package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"slices"

	"github.com/go-sql-driver/mysql"
)

const (
	minJWTSecretBytes  = 32
	minAdminTokenBytes = 16
	// Each running scheduled job holds one connection for its lock and needs another to work.
	minDatabaseConnections = 8
)

func (d Database) validate() error {
	dsn, err := mysql.ParseDSN(d.DSN)
	return errors.Join(
		checkSetting(err == nil && dsn.DBName != "", "DATABASE_DSN", "must look like user:password@tcp(host:3306)/database"),
		checkSetting(d.MaxConnections >= minDatabaseConnections,
			"DATABASE_MAX_CONNECTIONS", fmt.Sprintf("must be at least %d", minDatabaseConnections)),
	)
}

func (s SMTP) validate() error {
	_, fromErr := mail.ParseAddress(s.From)
	return errors.Join(
		checkSetting(isHostPort(s.Addr), "SMTP_ADDR", "must be host:port"),
		checkSetting(slices.Contains([]string{"starttls", "tls", "none"}, s.TLS), "SMTP_TLS", "must be starttls, tls or none"),
		checkSetting((s.Username == "") == (s.Password == ""), "SMTP_USERNAME", "and "+prefix+"SMTP_PASSWORD must be set together"),
		checkSetting(fromErr == nil, "MAIL_FROM", "must be an email address"),
	)
}

func (c Config) validate() error {
	return errors.Join(
		checkSetting(isHostPort(c.HTTPAddr), "HTTP_ADDR", "must be host:port"),
		checkSetting(isHostPort(c.AdminAddr), "ADMIN_ADDR", "must be host:port"),
		checkSetting(isHTTPURL(c.PublicURL), "PUBLIC_URL", "must be an http or https URL"),
		checkSetting(len(c.JWTSecret) >= minJWTSecretBytes, "JWT_SECRET", fmt.Sprintf("must have at least %d bytes", minJWTSecretBytes)),
		checkSetting(len(c.AdminToken) >= minAdminTokenBytes, "ADMIN_TOKEN", fmt.Sprintf("must have at least %d bytes", minAdminTokenBytes)),
		checkSetting(matchesAll(c.CORSOrigins, isOrigin), "CORS_ORIGINS", "must list origins such as https://example.com"),
		checkSetting(c.AuthRateLimit > 0, "AUTH_RATE_LIMIT", "must be positive"),
	)
}

func checkSetting(isValid bool, variable, requirement string) error {
	if isValid {
		return nil
	}
	return fmt.Errorf("%s%s %s", prefix, variable, requirement)
}

func matchesAll(values []string, isValid func(string) bool) bool {
	return !slices.ContainsFunc(values, func(value string) bool { return !isValid(value) })
}

func isHostPort(address string) bool {
	_, port, err := net.SplitHostPort(address)
	return err == nil && port != ""
}

func isHTTPURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != ""
}

func isOrigin(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && isHTTPURL(text) && text == parsed.Scheme+"://"+parsed.Host
}
