package station

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"wattkeep/server/internal/api"
)

const (
	snapshotInterval  = 30 * time.Second
	snapshotTimeout   = 5 * time.Second
	snapshotBatchSize = 500
)

// SnapshotWriter stores the last frame and last-seen time of each station in batches, so that no
// frame waits for the database. A failed write is repeated at the next interval.
type SnapshotWriter struct {
	db     *gorm.DB
	clock  clockwork.Clock
	logger *slog.Logger
	wake   chan struct{}

	mutex     sync.Mutex
	unwritten map[string]*api.Telemetry
	urgentIDs map[string]struct{}
}

// NewSnapshotWriter returns a SnapshotWriter that writes to db while Run is running.
func NewSnapshotWriter(db *gorm.DB, clock clockwork.Clock, logger *slog.Logger) *SnapshotWriter {
	return &SnapshotWriter{
		db: db, clock: clock, logger: logger,
		wake:      make(chan struct{}, 1),
		unwritten: map[string]*api.Telemetry{},
		urgentIDs: map[string]struct{}{},
	}
}

// Put replaces the unwritten frame of its station.
func (w *SnapshotWriter) Put(frame *api.Telemetry) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.unwritten[frame.StationID] = frame
}

// Expedite has the unwritten frame of stationID written without waiting for the interval.
func (w *SnapshotWriter) Expedite(stationID string) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	w.urgentIDs[stationID] = struct{}{}
	select {
	case w.wake <- struct{}{}:
	default:
	}
}

// GetLastFrame returns the newer of the frame stored with station and its unwritten frame, or nil.
func (w *SnapshotWriter) GetLastFrame(station Station) *api.Telemetry {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	frame, stored := w.unwritten[station.ID], station.LastTelemetry
	if frame == nil || (stored != nil && stored.TS.After(frame.TS)) {
		return stored
	}
	return frame
}

// Run writes frames until ctx is cancelled, and then writes those that remain.
func (w *SnapshotWriter) Run(ctx context.Context) {
	ticker := w.clock.NewTicker(snapshotInterval)
	defer ticker.Stop()
	for {
		select {
		case <-w.wake:
			w.writeFrames(ctx, w.takeUrgentFrames())
		case <-ticker.Chan():
			w.writeFrames(ctx, w.listFrames())
		case <-ctx.Done():
			w.writeFrames(ctx, w.listFrames())
			return
		}
	}
}

func (w *SnapshotWriter) listFrames() []*api.Telemetry {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	return slices.Collect(maps.Values(w.unwritten))
}

func (w *SnapshotWriter) takeUrgentFrames() []*api.Telemetry {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	var frames []*api.Telemetry
	for stationID := range w.urgentIDs {
		if frame := w.unwritten[stationID]; frame != nil {
			frames = append(frames, frame)
		}
	}
	clear(w.urgentIDs)
	return frames
}

func (w *SnapshotWriter) writeFrames(ctx context.Context, frames []*api.Telemetry) {
	// Locking rows in the order of their ids avoids deadlocks with other batched writes.
	slices.SortFunc(frames, func(left, right *api.Telemetry) int { return strings.Compare(left.StationID, right.StationID) })
	for batch := range slices.Chunk(frames, snapshotBatchSize) {
		if err := w.writeBatch(ctx, batch); err != nil {
			w.logger.Error("writing snapshots failed", "error", err)
			return
		}
		w.markWritten(batch)
	}
}

// writeBatch never replaces a newer frame, which another instance may have written.
func (w *SnapshotWriter) writeBatch(ctx context.Context, batch []*api.Telemetry) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), snapshotTimeout)
	defer cancel()
	values := make([]any, 0, 3*len(batch))
	for _, frame := range batch {
		encoded, err := json.Marshal(frame)
		if err != nil {
			return fmt.Errorf("encode frame: %w", err)
		}
		values = append(values, frame.StationID, frame.TS, string(encoded))
	}
	rows := "SELECT ? AS id, ? AS seen_at, ? AS frame" + strings.Repeat(" UNION ALL SELECT ?, ?, ?", len(batch)-1)
	return w.db.WithContext(ctx).Exec(`
		UPDATE (`+rows+`) AS batch STRAIGHT_JOIN stations FORCE INDEX (PRIMARY) ON stations.id = batch.id
		SET last_seen_at = batch.seen_at, last_telemetry = batch.frame
		WHERE last_seen_at IS NULL OR last_seen_at <= batch.seen_at`, values...).Error
}

func (w *SnapshotWriter) markWritten(batch []*api.Telemetry) {
	w.mutex.Lock()
	defer w.mutex.Unlock()
	for _, frame := range batch {
		if w.unwritten[frame.StationID] == frame {
			delete(w.unwritten, frame.StationID)
		}
	}
}
