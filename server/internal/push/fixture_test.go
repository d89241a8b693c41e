package push

import (
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/broker"
	"wattkeep/server/test/testdb"
)

var (
	startTime     = time.Date(2026, 6, 1, 12, 0, 0, 0, time.UTC)
	discardLogger = slog.New(slog.DiscardHandler)
)

// fixture is the real gateway on a real database. It dispatches synchronously instead of calling Run.
type fixture struct {
	t          *testing.T
	db         *gorm.DB
	clock      *clockwork.FakeClock
	gateway    *SocketGateway
	dispatcher *Dispatcher
	userID     string
	stationID  string
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{t: t, db: testdb.New(t), clock: clockwork.NewFakeClockAt(startTime)}
	messages := broker.NewLocal()
	f.gateway = NewSocketGateway(f.db, messages, f.clock)
	f.dispatcher = NewDispatcher(f.db, messages, f.clock, discardLogger)
	f.userID = testdb.InsertUser(t, f.db, "owner@example.com")
	f.stationID = testdb.InsertStation(t, f.db, f.userID, "WK-1000")
	return f
}

func (f *fixture) registerDevice(platform api.DevicePlatform) Device {
	device := Device{Token: uuid.NewString(), Platform: platform, UserID: f.userID, SessionID: testdb.InsertSession(f.t, f.db, f.userID)}
	require.NoError(f.t, f.gateway.Register(f.t.Context(), device))
	return device
}

func (f *fixture) createMessage(body string) Message {
	return Message{UserID: f.userID, StationID: f.stationID, Type: "lowCharge", Title: "Low battery", Body: body, CreatedAt: f.clock.Now()}
}

// notify stores one notification for each body, and dispatches.
func (f *fixture) notify(bodies ...string) {
	var messages []Message
	for _, body := range bodies {
		messages = append(messages, f.createMessage(body))
	}
	err := NewOutbox(f.db, f.gateway, f.clock).Transact(f.t.Context(), func(*gorm.DB) ([]Message, error) { return messages, nil })
	require.NoError(f.t, err)
	f.dispatch()
}

func (f *fixture) dispatch() {
	require.NoError(f.t, f.dispatcher.dispatch(f.t.Context()))
}

func (f *fixture) execute(statement string, arguments ...any) {
	require.NoError(f.t, f.db.Exec(statement, arguments...).Error)
}

// socket records what the dispatcher sends to one connection of a device.
type socket struct {
	device   Device
	received []Notification
	isFull   bool
}

func (f *fixture) connect(device Device) *socket {
	opened := &socket{device: device}
	f.t.Cleanup(f.dispatcher.Attach(device.UserID, device.Token, func(notification Notification) bool {
		if !opened.isFull {
			opened.received = append(opened.received, notification)
		}
		return !opened.isFull
	}))
	f.dispatch()
	return opened
}

func (f *fixture) acknowledgeAll(opened *socket) {
	for _, notification := range opened.received {
		f.dispatcher.Acknowledge(opened.device.UserID, opened.device.Token, notification.ID)
	}
	f.dispatch()
}

func listBodies(notifications []Notification) []string {
	var bodies []string
	for _, notification := range notifications {
		bodies = append(bodies, notification.Body)
	}
	return bodies
}
