package push

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/broker"
	"wattkeep/server/test/testdb"
)

const android, ios = api.DevicePlatformAndroid, api.DevicePlatformIos

func TestEachConnectionReceivesANotificationOnceAndInOrder(t *testing.T) {
	f := newFixture(t)
	sockets := []*socket{f.connect(f.registerDevice(android)), f.connect(f.registerDevice(ios))}
	f.notify("first", "second")
	f.notify("third")
	for _, opened := range sockets {
		assert.Equal(t, []string{"first", "second", "third"}, listBodies(opened.received))
	}
}

func TestNotificationIsResentUntilThatDeviceAcknowledges(t *testing.T) {
	f := newFixture(t)
	acknowledging, other := f.registerDevice(android), f.registerDevice(android)
	f.notify("low")
	require.Len(t, f.connect(acknowledging).received, 1)

	f.acknowledgeAll(f.connect(acknowledging))

	assert.Empty(t, f.connect(acknowledging).received)
	assert.Len(t, f.connect(other).received, 1)
}

func TestResendingEndsAfter24Hours(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(android)
	f.notify("low")
	f.clock.Advance(24*time.Hour - time.Second)
	require.Len(t, f.connect(device).received, 1)
	f.clock.Advance(time.Second)
	assert.Empty(t, f.connect(device).received)
}

func TestFullSocketReceivesTheNotificationWhenItDrains(t *testing.T) {
	f := newFixture(t)
	opened := f.connect(f.registerDevice(android))
	opened.isFull = true
	f.notify("low")
	opened.isFull = false
	f.dispatch()
	assert.Len(t, opened.received, 1)
}

func TestPollDeliversANotificationWhoseWakeUpWasLost(t *testing.T) {
	f := newFixture(t)
	opened := f.connect(f.registerDevice(android))
	f.gateway = NewSocketGateway(f.db, broker.NewLocal(), f.clock)
	f.notify("low")
	require.Empty(t, opened.received)

	f.clock.Advance(pollInterval)
	f.dispatch()

	assert.Len(t, opened.received, 1)
}

func TestDeliveryAndAcknowledgementSurviveADatabaseError(t *testing.T) {
	f := newFixture(t)
	acknowledging, waiting := f.registerDevice(android), f.registerDevice(android)
	f.notify("low")
	notificationID := f.connect(acknowledging).received[0].ID
	f.execute("RENAME TABLE notifications TO unavailable")
	f.dispatcher.Acknowledge(f.userID, acknowledging.Token, notificationID)
	sendCount := 0
	f.dispatcher.Attach(f.userID, waiting.Token, func(Notification) bool { sendCount++; return true })
	require.Error(t, f.dispatcher.dispatch(t.Context()))

	f.execute("RENAME TABLE unavailable TO notifications")

	assert.Empty(t, f.connect(acknowledging).received)
	assert.Equal(t, 1, sendCount)
}

func TestRunStoresAcknowledgementsAtShutdown(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(android)
	f.notify("low")
	f.dispatcher.Acknowledge(f.userID, device.Token, f.connect(device).received[0].ID)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	f.dispatcher.Run(ctx)

	f.dispatcher = NewDispatcher(f.db, broker.NewLocal(), f.clock, discardLogger)
	assert.Empty(t, f.connect(device).received)
}

func TestAnotherUserCanNeitherReceiveNorAcknowledgeWithTheDeviceToken(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(android)
	f.notify("low")
	other := Device{Token: device.Token, UserID: testdb.InsertUser(t, f.db, "other@example.com")}

	f.dispatcher.Acknowledge(other.UserID, other.Token, f.connect(device).received[0].ID)

	assert.Empty(t, f.connect(other).received)
	assert.Len(t, f.connect(device).received, 1)
}

func TestFailedTransactionSendsNothing(t *testing.T) {
	f := newFixture(t)
	device := f.registerDevice(android)
	invalid := f.createMessage("second")
	invalid.StationID = "missing"

	err := NewOutbox(f.db, f.gateway, f.clock).Transact(t.Context(), func(*gorm.DB) ([]Message, error) {
		return []Message{f.createMessage("first"), invalid}, nil
	})

	require.ErrorIs(t, err, gorm.ErrForeignKeyViolated)
	assert.Empty(t, f.connect(device).received)
}
