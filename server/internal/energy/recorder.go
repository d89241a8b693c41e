package energy

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
)

const (
	// FlushInterval plus a station's 10 s report interval bounds the energy that a crash loses.
	FlushInterval = 15 * time.Second
	// readingsPerFlush bounds how many station rows one transaction locks.
	readingsPerFlush = 500
)

// Recorder writes the energy of this instance's station connections to the hour rows.
type Recorder struct {
	db     *gorm.DB
	clock  clockwork.Clock
	logger *slog.Logger

	meterClosed chan struct{}

	metersMutex    sync.Mutex
	openMeters     map[*Meter]struct{}
	closedReadings []reading

	flushMutex     sync.Mutex
	pendingFlushes []flush
}

// NewRecorder returns a Recorder, which writes nothing until Run or Flush is called.
func NewRecorder(db *gorm.DB, clock clockwork.Clock, logger *slog.Logger) *Recorder {
	return &Recorder{
		db:          db,
		clock:       clock,
		logger:      logger,
		meterClosed: make(chan struct{}, 1),
		openMeters:  map[*Meter]struct{}{},
	}
}

// OpenMeter returns the Meter for a new connection of the station. The caller must close it.
func (r *Recorder) OpenMeter(stationID string) *Meter {
	meter := &Meter{recorder: r, unflushed: reading{stationID: stationID}}
	r.metersMutex.Lock()
	defer r.metersMutex.Unlock()
	r.openMeters[meter] = struct{}{}
	return meter
}

func (r *Recorder) closeMeter(meter *Meter) {
	r.metersMutex.Lock()
	defer r.metersMutex.Unlock()
	delete(r.openMeters, meter)
	r.closedReadings = meter.appendReading(r.closedReadings)
	select {
	case r.meterClosed <- struct{}{}:
	default:
	}
}

// Run flushes all meters every FlushInterval, and a closed meter at once, until ctx is done.
func (r *Recorder) Run(ctx context.Context) {
	ticker := r.clock.NewTicker(FlushInterval)
	defer ticker.Stop()
	for {
		var err error
		select {
		case <-ctx.Done():
			return
		case <-ticker.Chan():
			err = r.Flush(ctx)
		case <-r.meterClosed:
			err = r.flushReadings(ctx, r.takeClosedReadings)
		}
		if err != nil && ctx.Err() == nil {
			r.logger.Error("energy flush failed and will be retried", "error", err)
		}
	}
}

// Flush writes all energy measured so far. After an error, the next call writes what remains.
func (r *Recorder) Flush(ctx context.Context) error {
	return r.flushReadings(ctx, r.takeAllReadings)
}

// flushReadings takes new readings only once earlier flushes have committed. During a database
// outage the energy therefore stays in the meters, at one bucket for each slotDuration.
func (r *Recorder) flushReadings(ctx context.Context, takeReadings func() []reading) error {
	r.flushMutex.Lock()
	defer r.flushMutex.Unlock()
	if err := r.writePendingFlushes(ctx); err != nil {
		return err
	}
	for readings := range slices.Chunk(takeReadings(), readingsPerFlush) {
		r.pendingFlushes = append(r.pendingFlushes, flush{uuid.NewString(), readings})
	}
	return r.writePendingFlushes(ctx)
}

func (r *Recorder) writePendingFlushes(ctx context.Context) error {
	for len(r.pendingFlushes) > 0 {
		next := r.pendingFlushes[0]
		if err := next.write(ctx, r.db, r.clock.Now()); err != nil {
			return fmt.Errorf("write energy flush %s of %d readings: %w", next.id, len(next.readings), err)
		}
		r.pendingFlushes = slices.Delete(r.pendingFlushes, 0, 1)
	}
	return nil
}

func (r *Recorder) takeClosedReadings() []reading {
	r.metersMutex.Lock()
	defer r.metersMutex.Unlock()
	readings := r.closedReadings
	r.closedReadings = nil
	return readings
}

// takeAllReadings lists closed connections first, because integrateReconnectGaps needs a station's
// previous connection before its current one.
func (r *Recorder) takeAllReadings() []reading {
	r.metersMutex.Lock()
	defer r.metersMutex.Unlock()
	readings := r.closedReadings
	r.closedReadings = nil
	for meter := range r.openMeters {
		readings = meter.appendReading(readings)
	}
	return readings
}
