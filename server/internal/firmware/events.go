package firmware

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"time"

	"wattkeep/server/internal/api"
)

const (
	// RetryInterval is the delay before events that could not be stored are tried again.
	RetryInterval = 2 * time.Second
	// maxQueuedEvents bounds one station's queue. The oldest event goes first: later ones supersede it.
	maxQueuedEvents = 32
)

// EventQueue applies what stations report to their jobs in the background, in order for each
// station, so that a station's socket never waits on the database.
type EventQueue struct {
	jobs   *Jobs
	logger *slog.Logger

	eventAdded chan struct{}
	mutex      sync.Mutex
	events     map[string][]transition
}

// NewEventQueue returns an EventQueue, which applies nothing until Run or Flush is called.
func NewEventQueue(jobs *Jobs, logger *slog.Logger) *EventQueue {
	return &EventQueue{
		jobs:       jobs,
		logger:     logger,
		eventAdded: make(chan struct{}, 1),
		events:     map[string][]transition{},
	}
}

// AddHandshake queues the version that a station reported on connecting.
func (q *EventQueue) AddHandshake(stationID, firmwareVersion string) {
	q.addEvent(stationID, func(latest job) job { return latest.applyHandshake(firmwareVersion) })
}

// AddReport queues a station's progress report.
func (q *EventQueue) AddReport(stationID string, report api.FirmwareProgress) {
	q.addEvent(stationID, func(latest job) job { return latest.applyReport(report) })
}

func (q *EventQueue) addEvent(stationID string, event transition) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.events[stationID] = keepNewest(append(q.events[stationID], event))
	select {
	case q.eventAdded <- struct{}{}:
	default:
	}
}

func keepNewest(events []transition) []transition {
	return events[max(0, len(events)-maxQueuedEvents):]
}

// Run applies events as they arrive until ctx is done.
func (q *EventQueue) Run(ctx context.Context) {
	wake, retry := q.eventAdded, (<-chan time.Time)(nil)
	for {
		select {
		case <-ctx.Done():
			return
		case <-wake:
		case <-retry:
		}
		wake, retry = q.eventAdded, nil
		if err := q.Flush(ctx); err != nil && ctx.Err() == nil {
			q.logger.Error("firmware events were not stored and will be retried", "error", err)
			wake, retry = nil, q.jobs.clock.After(RetryInterval)
		}
	}
}

// Flush applies the queued events, and keeps those that remain after an error.
// It must not be called while Run is running.
func (q *EventQueue) Flush(ctx context.Context) error {
	remaining := q.takeEvents()
	defer q.restoreEvents(remaining)
	for stationID := range remaining {
		for len(remaining[stationID]) > 0 {
			if err := q.jobs.changeLatestJob(ctx, stationID, remaining[stationID][0]); err != nil {
				return err
			}
			remaining[stationID] = remaining[stationID][1:]
		}
		delete(remaining, stationID)
	}
	return nil
}

func (q *EventQueue) takeEvents() map[string][]transition {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	events := q.events
	q.events = map[string][]transition{}
	return events
}

func (q *EventQueue) restoreEvents(older map[string][]transition) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for stationID, events := range older {
		q.events[stationID] = keepNewest(slices.Concat(events, q.events[stationID]))
	}
}
