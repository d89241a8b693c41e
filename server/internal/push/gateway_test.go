package push

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/test/testdb"
)

func TestRegisteringInANewSessionKeepsPendingDeliveries(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(android)
	f.notify("low")
	previousSessionID := device.SessionID
	device.SessionID = testdb.InsertSession(t, f.db, f.userID)

	require.NoError(t, f.gateway.Register(t.Context(), device))
	f.execute("DELETE FROM sessions WHERE id = ?", previousSessionID)

	assert.Len(t, f.connect(device).received, 1)
}

func TestRegisteringForAnotherUserEndsTheFirstUsersDeliveries(t *testing.T) {
	f := newFixture(t)
	first := f.registerDevice(android)
	f.notify("before")
	second := first
	second.UserID = testdb.InsertUser(t, f.db, "second@example.com")
	second.SessionID = testdb.InsertSession(t, f.db, second.UserID)

	require.NoError(t, f.gateway.Register(t.Context(), second))
	f.notify("after")

	assert.Empty(t, f.connect(first).received)
	assert.Empty(t, f.connect(second).received)
}

func TestSessionKeepsOnlyItsNewestDevices(t *testing.T) {
	f := newFixture(t)
	oldest := f.registerDevice(android)
	newest := oldest
	for range maxDevicesPerSession {
		f.clock.Advance(time.Second)
		newest.Token = uuid.NewString()
		require.NoError(t, f.gateway.Register(t.Context(), newest))
	}
	f.notify("low")
	assert.Empty(t, f.connect(oldest).received)
	assert.Len(t, f.connect(newest).received, 1)
}
