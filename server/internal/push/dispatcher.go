package push

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"wattkeep/server/internal/broker"
)

const (
	// batchSize is the number of devices in one query, which bounds the load when every phone reconnects.
	batchSize    = 500
	queryTimeout = 10 * time.Second
	// retryInterval is the delay before work that failed is tried again.
	retryInterval = time.Second
	// pollInterval bounds the delay of a notification whose wake-up was lost.
	pollInterval = 5 * time.Second
	// pollOverlap covers transactions that commit late and clock differences between instances.
	pollOverlap = time.Minute
)

// Dispatcher sends pending notifications to the sockets of this instance and
// stores their acknowledgements. Only Run waits for the database.
type Dispatcher struct {
	db     *gorm.DB
	clock  clockwork.Clock
	logger *slog.Logger

	listeners        *listenerSet
	acknowledgements acknowledgementQueue
	wakeUp           chan struct{}
	polledAt         time.Time
}

// NewDispatcher returns a Dispatcher that is subscribed to the wake-ups of every instance.
func NewDispatcher(db *gorm.DB, messageBroker broker.Broker, clock clockwork.Clock, logger *slog.Logger) *Dispatcher {
	d := &Dispatcher{
		db: db, clock: clock, logger: logger,
		listeners: newListenerSet(), wakeUp: make(chan struct{}, 1), polledAt: clock.Now(),
	}
	messageBroker.Subscribe(wakeUpSubject, func(userID []byte) {
		d.listeners.markDirty(string(userID))
		d.requestDispatch()
	})
	return d
}

// Attach delivers to send, once each, the notifications that userID's device
// has not acknowledged, until detach is called.
func (d *Dispatcher) Attach(userID, deviceToken string, send SendFunc) (detach func()) {
	attached := &listener{recipient: recipient{userID, deviceToken}, send: send}
	d.listeners.add(attached)
	d.requestDispatch()
	return func() { d.listeners.remove(attached) }
}

// Acknowledge ends the delivery of notificationID to userID's device. An unknown id is ignored.
func (d *Dispatcher) Acknowledge(userID, deviceToken, notificationID string) {
	d.acknowledgements.add(acknowledgement{recipient{userID, deviceToken}, notificationID})
	d.requestDispatch()
}

func (d *Dispatcher) requestDispatch() {
	select {
	case d.wakeUp <- struct{}{}:
	default:
	}
}

// Run dispatches until ctx is cancelled, then stores the remaining acknowledgements.
func (d *Dispatcher) Run(ctx context.Context) {
	ticker := d.clock.NewTicker(retryInterval)
	defer ticker.Stop()
	for {
		select {
		case <-d.wakeUp:
		case <-ticker.Chan():
		case <-ctx.Done():
			if err := d.acknowledgements.flush(context.WithoutCancel(ctx), d.db, d.clock.Now()); err != nil {
				d.logger.Error("storing acknowledgements at shutdown failed", "error", err)
			}
			return
		}
		if err := d.dispatch(ctx); err != nil && ctx.Err() == nil {
			d.logger.Error("dispatching notifications failed", "error", err)
		}
	}
}

func (d *Dispatcher) dispatch(ctx context.Context) error {
	pollErr := d.pollDeliveries(ctx)
	// Listeners are taken before the flush, so that a phone that acknowledged
	// and then reconnected is not sent the same notification again.
	dirty := d.listeners.takeDirty()
	errs := []error{pollErr, d.acknowledgements.flush(ctx, d.db, d.clock.Now())}
	for batch := range slices.Chunk(dirty, batchSize) {
		errs = append(errs, d.deliverBatch(ctx, batch))
	}
	return errors.Join(errs...)
}

// pollDeliveries marks the listeners that a lost wake-up or a crashed instance would leave waiting.
func (d *Dispatcher) pollDeliveries(ctx context.Context) error {
	now := d.clock.Now()
	if now.Sub(d.polledAt) < pollInterval {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	userIDs, err := findUsersWithDeliveries(ctx, d.db, d.polledAt.Add(-pollOverlap))
	if err != nil {
		return err
	}
	d.polledAt = now
	for _, userID := range userIDs {
		d.listeners.markDirty(userID)
	}
	return nil
}

// deliverBatch sends each listener its pending notifications, and leaves dirty those that did not get all.
func (d *Dispatcher) deliverBatch(ctx context.Context, batch []*listener) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	deviceTokens := make([]string, len(batch))
	for index, dirty := range batch {
		deviceTokens[index] = dirty.recipient.deviceToken
	}
	deliveries, err := findDeliveries(ctx, d.db, deviceTokens, d.clock.Now())
	pending := map[recipient][]Notification{}
	for _, found := range deliveries {
		pending[found.getRecipient()] = append(pending[found.getRecipient()], found.Notification)
	}
	for _, dirty := range batch {
		if err != nil || !dirty.sendPending(pending[dirty.recipient]) {
			d.listeners.markDirty(dirty.recipient.userID)
		}
	}
	return err
}
