// Package schedule runs each periodic job on one instance at a time.
package schedule

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wattkeep/server/internal/database"
)

// manualRunWait is how long RunNow waits for a run that is in progress.
const manualRunWait = time.Minute

// Scheduler starts jobs by the system clock, in UTC.
type Scheduler struct {
	db     *gorm.DB
	logger *slog.Logger
	jobs   map[string]job
}

type job struct {
	schedule cron.Schedule
	run      func(context.Context) error
}

type jobRun struct {
	Name      string `gorm:"primaryKey"`
	StartedAt time.Time
}

// New returns a Scheduler without jobs.
func New(db *gorm.DB, logger *slog.Logger) *Scheduler {
	return &Scheduler{db: db, logger: logger, jobs: map[string]job{}}
}

// Add registers a job before Run. spec is a cron expression or a descriptor such as "@every 30s".
func (s *Scheduler) Add(name, spec string, run func(context.Context) error) error {
	schedule, err := cron.ParseStandard(spec)
	if err != nil {
		return fmt.Errorf("parse schedule %q of job %s: %w", spec, name, err)
	}
	s.jobs[name] = job{schedule: schedule, run: run}
	return nil
}

// Run starts the jobs on schedule until ctx is cancelled, then waits for those that are running.
func (s *Scheduler) Run(ctx context.Context) {
	logger := cron.PrintfLogger(slog.NewLogLogger(s.logger.Handler(), slog.LevelError))
	runner := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	for name, job := range s.jobs {
		runner.Schedule(job.schedule, cron.FuncJob(func() {
			if err := s.RunIfDue(ctx, name, time.Now()); err != nil && ctx.Err() == nil {
				s.logger.Error("scheduled job failed", "job", name, "error", err)
			}
		}))
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
}

// RunIfDue runs the job unless an instance is running it or has already run it for the time now.
func (s *Scheduler) RunIfDue(ctx context.Context, name string, now time.Time) error {
	err := s.withJobLock(ctx, name, 0, func(job job) error {
		var previous jobRun
		if err := s.db.WithContext(ctx).Limit(1).Find(&previous, "name = ?", name).Error; err != nil {
			return fmt.Errorf("read last run: %w", err)
		}
		if job.schedule.Next(previous.StartedAt).After(now) {
			return nil
		}
		current := jobRun{Name: name, StartedAt: now}
		if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&current).Error; err != nil {
			return fmt.Errorf("record run: %w", err)
		}
		return job.run(ctx)
	})
	if errors.Is(err, database.ErrLockHeld) {
		return nil
	}
	return err
}

// RunNow runs the job once, whatever its schedule.
func (s *Scheduler) RunNow(ctx context.Context, name string) error {
	return s.withJobLock(ctx, name, manualRunWait, func(job job) error { return job.run(ctx) })
}

func (s *Scheduler) withJobLock(ctx context.Context, name string, maxWait time.Duration, fn func(job) error) error {
	job, ok := s.jobs[name]
	if !ok {
		return fmt.Errorf("job %s is not registered", name)
	}
	return database.WithLock(ctx, s.db, "job:"+name, maxWait, func() error { return fn(job) })
}
