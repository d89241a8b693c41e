// Package harness runs the server against real HTTP, sockets, SMTP and MySQL, and provides clients
// that check every response and message against api/openapi.yaml.
package harness

import (
	"crypto/ed25519"
	"crypto/rand"
	"encoding/base64"
	"strconv"
	"testing"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wattkeep/server/test/testdb"
)

const (
	// Timeout bounds every wait. It is generous, because only a failing test reaches it.
	Timeout         = 30 * time.Second
	pollInterval    = 5 * time.Millisecond
	anyLoopbackPort = "127.0.0.1:0"
)

// Environment is what the instances of one deployment share.
type Environment struct {
	// Variables are the server's settings, by name without the WATTKEEP_ prefix.
	Variables   map[string]string
	DB          *gorm.DB
	Inbox       *Inbox
	FirmwareKey ed25519.PrivateKey
}

// NewEnvironment creates an empty database, an SMTP inbox and a firmware signing key for one test.
func NewEnvironment(t testing.TB) *Environment {
	t.Helper()
	publicKey, privateKey, err := ed25519.GenerateKey(nil)
	require.NoError(t, err)
	dsn, inbox := testdb.CreateDSN(t), StartInbox(t)
	return &Environment{
		DB:          testdb.Open(t, dsn),
		Inbox:       inbox,
		FirmwareKey: privateKey,
		Variables: map[string]string{
			"DATABASE_DSN":             dsn,
			"DATABASE_MAX_CONNECTIONS": strconv.Itoa(testdb.MaxConnections),
			"HTTP_ADDR":                anyLoopbackPort,
			"ADMIN_ADDR":               anyLoopbackPort,
			"PUBLIC_URL":               "http://127.0.0.1",
			"JWT_SECRET":               rand.Text() + rand.Text(),
			"ADMIN_TOKEN":              rand.Text(),
			"SMTP_ADDR":                inbox.Addr,
			"SMTP_TLS":                 "none",
			"MAIL_FROM":                "Wattkeep <wattkeep@example.com>",
			"FIRMWARE_DIR":             t.TempDir(),
			"FIRMWARE_PUBLIC_KEY":      base64.StdEncoding.EncodeToString(publicKey),
			"AUTH_RATE_LIMIT":          "100000",
		},
	}
}

// ListVariables returns Variables in the form of os.Environ.
func (e *Environment) ListVariables() []string {
	var variables []string
	for name, value := range e.Variables {
		variables = append(variables, "WATTKEEP_"+name+"="+value)
	}
	return variables
}

// ProxyDatabase puts a Proxy between MySQL and the instances that start afterwards. DB stays direct.
func (e *Environment) ProxyDatabase(t testing.TB) *Proxy {
	t.Helper()
	config, err := mysql.ParseDSN(e.Variables["DATABASE_DSN"])
	require.NoError(t, err)
	require.Equal(t, "tcp", config.Net, "an outage test needs a TCP address of MySQL")
	proxy := StartProxy(t, config.Addr)
	config.Addr = proxy.GetAddress()
	e.Variables["DATABASE_DSN"] = config.FormatDSN()
	return proxy
}

// CountRows returns the number of rows in table.
func (e *Environment) CountRows(t testing.TB, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, e.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// WaitUntil polls condition on the calling goroutine, so that condition may fail the test.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	deadline := time.Now().Add(Timeout)
	for !condition() {
		if now := <-ticker.C; now.After(deadline) {
			t.Fatalf("timed out waiting until %s", description)
		}
	}
}
