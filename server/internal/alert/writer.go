package alert

import (
	"context"
	"hash/crc32"
	"log/slog"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
)

const (
	// queueCount is the number of concurrent writes. A regional power cut fires many rules at once.
	queueCount    = 4
	queryTimeout  = 10 * time.Second
	retryInterval = time.Second
	// shutdownTimeout limits the last drain. A rule whose firing is not stored
	// stays armed in the database and fires when its station reconnects.
	shutdownTimeout = 5 * time.Second
)

// writer stores transitions in the background, in order for each station.
type writer struct {
	store  *transitionStore
	clock  clockwork.Clock
	logger *slog.Logger
	queues [queueCount]*transitionQueue
}

func newWriter(store *transitionStore, logger *slog.Logger) *writer {
	w := &writer{store: store, clock: store.clock, logger: logger}
	for index := range w.queues {
		w.queues[index] = newTransitionQueue()
	}
	return w
}

func (w *writer) getQueue(stationID string) *transitionQueue {
	return w.queues[crc32.ChecksumIEEE([]byte(stationID))%queueCount]
}

// run writes until ctx is cancelled, then drains the queues once more.
func (w *writer) run(ctx context.Context) {
	var workers sync.WaitGroup
	for _, queue := range w.queues {
		workers.Go(func() {
			w.drainUntilCancelled(ctx, queue)
			shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
			defer cancel()
			if err := w.drainQueue(shutdownCtx, queue); err != nil {
				w.logger.Error("storing alert transitions at shutdown failed", "error", err)
			}
		})
	}
	workers.Wait()
}

func (w *writer) drainUntilCancelled(ctx context.Context, queue *transitionQueue) {
	for ctx.Err() == nil {
		if err := w.drainQueue(ctx, queue); err != nil && ctx.Err() == nil {
			w.logger.Error("storing alert transitions failed", "error", err)
			select {
			case <-w.clock.After(retryInterval):
			case <-ctx.Done():
			}
			continue
		}
		select {
		case <-queue.wakeUp:
		case <-ctx.Done():
		}
	}
}

func (w *writer) drainQueue(ctx context.Context, queue *transitionQueue) error {
	return queue.drain(func(change transition) error {
		ctx, cancel := context.WithTimeout(ctx, queryTimeout)
		defer cancel()
		return w.store.storeTransition(ctx, change)
	})
}
