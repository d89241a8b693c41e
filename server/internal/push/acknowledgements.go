package push

import (
	"context"
	"slices"
	"sync"
	"time"

	"gorm.io/gorm"
)

// maxQueuedAcknowledgements bounds memory during a database outage. A dropped
// acknowledgement causes a repeated delivery, never a lost one.
const maxQueuedAcknowledgements = 50_000

type acknowledgement struct {
	recipient      recipient
	notificationID string
}

// acknowledgementQueue holds acknowledgements until the database has them.
type acknowledgementQueue struct {
	mutex  sync.Mutex
	queued []acknowledgement
}

func (q *acknowledgementQueue) add(added ...acknowledgement) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if len(q.queued) < maxQueuedAcknowledgements {
		q.queued = append(q.queued, added...)
	}
}

// flush stores the queued acknowledgements and keeps those that it could not store.
func (q *acknowledgementQueue) flush(ctx context.Context, db *gorm.DB, now time.Time) error {
	q.mutex.Lock()
	remaining := q.queued
	q.queued = nil
	q.mutex.Unlock()

	for batch := range slices.Chunk(remaining, batchSize) {
		if err := storeAcknowledgements(ctx, db, batch, now); err != nil {
			q.add(remaining...)
			return err
		}
		remaining = remaining[len(batch):]
	}
	return nil
}

// storeAcknowledgements completes the deliveries that match an acknowledgement and ignores the rest of batch.
func storeAcknowledgements(ctx context.Context, db *gorm.DB, batch []acknowledgement, now time.Time) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	deviceTokens := make([]string, len(batch))
	for index, received := range batch {
		deviceTokens[index] = received.recipient.deviceToken
	}
	deliveries, err := findDeliveries(ctx, db, deviceTokens, now)
	if err != nil {
		return err
	}
	acknowledged := slices.DeleteFunc(deliveries, func(pending delivery) bool {
		return !slices.Contains(batch, acknowledgement{pending.getRecipient(), pending.ID})
	})
	if len(acknowledged) == 0 {
		return nil
	}
	return completeDeliveries(ctx, db, acknowledged, now)
}
