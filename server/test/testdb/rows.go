package testdb

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

const (
	createdAt       = "2020-01-01 00:00:00"
	firmwareVersion = "1.5.0"
)

// InsertUser inserts a user with email alerts enabled and returns its id.
func InsertUser(t testing.TB, db *gorm.DB, email string) string {
	t.Helper()
	id := uuid.NewString()
	insertRow(t, db, "users", map[string]any{
		"id": id, "email": email, "email_alerts_enabled": true, "created_at": createdAt,
	})
	return id
}

// InsertSession inserts a session of userID and returns its id.
func InsertSession(t testing.TB, db *gorm.DB, userID string) string {
	t.Helper()
	id := uuid.NewString()
	insertRow(t, db, "sessions", map[string]any{
		"id": id, "user_id": userID, "created_at": createdAt,
		"expires_at": time.Date(2100, 1, 1, 0, 0, 0, 0, time.UTC),
	})
	return id
}

// InsertStation inserts a station named Cabin, in UTC and on firmware 1.5.0, and returns its id.
func InsertStation(t testing.TB, db *gorm.DB, ownerID, model string) string {
	t.Helper()
	id := uuid.NewString()
	serial := strings.ToUpper(id)
	insertRow(t, db, "units", map[string]any{
		"serial": serial, "model": model, "secret_hash": "", "firmware_version": firmwareVersion,
		"created_at": createdAt,
	})
	insertRow(t, db, "stations", map[string]any{
		"id": id, "owner_id": ownerID, "serial": serial, "model": model, "firmware_version": firmwareVersion,
		"name": "Cabin", "time_zone": "UTC", "created_at": createdAt,
	})
	return id
}

func insertRow(t testing.TB, db *gorm.DB, table string, columns map[string]any) {
	t.Helper()
	require.NoError(t, db.Table(table).Create(columns).Error)
}
