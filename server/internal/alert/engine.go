package alert

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"wattkeep/server/internal/broker"
	"wattkeep/server/internal/push"
)

const (
	// pollInterval bounds how long a monitor uses a rule that is out of date: after
	// a broker outage, or a late write by the station's previous instance.
	pollInterval = 10 * time.Second
	// pollOverlap covers transactions that commit late and clock differences between instances.
	pollOverlap = 30 * time.Second
)

// Engine owns the alert rules, and evaluates those of the stations connected to this instance.
type Engine struct {
	db     *gorm.DB
	broker broker.Broker
	clock  clockwork.Clock
	logger *slog.Logger
	store  *transitionStore
	writer *writer
	// polledAt belongs to the goroutine of Run.
	polledAt time.Time

	mutex sync.Mutex
	// monitors holds the newest monitor of each station id.
	monitors map[string]*Monitor
}

// NewEngine returns an Engine. It stores no firing until Run is called.
func NewEngine(db *gorm.DB, outbox *push.Outbox, messages broker.Broker, clock clockwork.Clock, logger *slog.Logger) *Engine {
	store := &transitionStore{db: db, outbox: outbox, clock: clock}
	return &Engine{
		db: db, broker: messages, clock: clock, logger: logger,
		store: store, writer: newWriter(store, logger), polledAt: clock.Now(), monitors: map[string]*Monitor{},
	}
}

// Run stores transitions and polls for changed rules until ctx is cancelled, then stores what remains.
func (e *Engine) Run(ctx context.Context) {
	var writing sync.WaitGroup
	defer writing.Wait()
	writing.Go(func() { e.writer.run(ctx) })

	ticker := e.clock.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.Chan():
			if err := e.pollChangedRules(ctx); err != nil && ctx.Err() == nil {
				e.logger.Error("polling alert rules failed", "error", err)
			}
		}
	}
}

func (e *Engine) pollChangedRules(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	now := e.clock.Now()
	var changed []Rule
	if err := e.db.WithContext(ctx).Where("changed_at > ?", e.polledAt.Add(-pollOverlap)).Find(&changed).Error; err != nil {
		return fmt.Errorf("find changed alert rules: %w", err)
	}
	e.polledAt = now
	e.mutex.Lock()
	defer e.mutex.Unlock()
	for _, rule := range changed {
		if monitor := e.monitors[rule.StationID]; monitor != nil {
			monitor.mergeRules(rule)
		}
	}
	return nil
}
