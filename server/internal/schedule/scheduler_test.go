package schedule

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wattkeep/server/test/testdb"
)

var firstTick = time.Date(2026, time.June, 15, 10, 5, 0, 0, time.UTC)

func newScheduler(t *testing.T, db *gorm.DB, spec string, run func(context.Context) error) *Scheduler {
	scheduler := New(db, slog.New(slog.DiscardHandler))
	require.NoError(t, scheduler.Add("job", spec, run))
	return scheduler
}

func TestJobRunsOnceForEachTickAcrossInstances(t *testing.T) {
	t.Parallel()
	db, runCount := testdb.New(t), 0
	countRun := func(context.Context) error {
		runCount++
		return nil
	}
	first, second := newScheduler(t, db, "5 * * * *", countRun), newScheduler(t, db, "5 * * * *", countRun)

	require.NoError(t, first.RunIfDue(t.Context(), "job", firstTick))
	require.NoError(t, second.RunIfDue(t.Context(), "job", firstTick.Add(2*time.Second)))
	assert.Equal(t, 1, runCount)

	require.NoError(t, second.RunIfDue(t.Context(), "job", firstTick.Add(time.Hour)))
	require.NoError(t, first.RunIfDue(t.Context(), "job", firstTick.Add(time.Hour)))
	assert.Equal(t, 2, runCount)
}

func TestJobIsSkippedWhileAnotherInstanceStillRunsIt(t *testing.T) {
	t.Parallel()
	db := testdb.New(t)
	second := newScheduler(t, db, "5 * * * *", func(context.Context) error { return assert.AnError })
	first := newScheduler(t, db, "5 * * * *", func(ctx context.Context) error {
		return second.RunIfDue(ctx, "job", firstTick.Add(time.Hour))
	})

	assert.NoError(t, first.RunIfDue(t.Context(), "job", firstTick))
}

func TestJobRunsAgainAfterAPanic(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	var runCount atomic.Int32
	scheduler := newScheduler(t, testdb.New(t), "@every 1s", func(context.Context) error {
		if runCount.Add(1) == 1 {
			panic("first run")
		}
		cancel()
		return nil
	})

	scheduler.Run(ctx)

	assert.EqualValues(t, 2, runCount.Load())
}
