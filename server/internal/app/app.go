// Package app wires the server together, with one file for each feature, and runs it.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"gorm.io/gorm"

	"wattkeep/server/internal/broker"
	"wattkeep/server/internal/config"
	"wattkeep/server/internal/database"
	"wattkeep/server/internal/httpapi"
	"wattkeep/server/internal/mail"
	"wattkeep/server/internal/push"
	"wattkeep/server/internal/realtime"
	"wattkeep/server/internal/schedule"
	"wattkeep/server/internal/station"
	"wattkeep/server/migrations"
)

// App is one instance of the server.
type App struct {
	options Options
	config  config.Config
	clock   clockwork.Clock
	logger  *slog.Logger
	metrics *prometheus.Registry

	db          *gorm.DB
	broker      broker.Broker
	closeBroker func()
	mailer      *mail.Sender
	scheduler   *schedule.Scheduler
	stations    *station.Service
	hub         *realtime.Hub
	outbox      *push.Outbox

	services httpapi.Services
	workers  []func(context.Context)
}

// New applies pending migrations, connects to the database and the broker, and wires the features.
// The caller must Close the App.
func New(ctx context.Context, options Options) (*App, error) {
	if err := database.Migrate(ctx, options.Config.Database.DSN, migrations.Files); err != nil {
		return nil, err
	}
	db, err := database.Open(options.Config.Database.DSN, options.Config.Database.MaxConnections)
	if err != nil {
		return nil, err
	}
	a := &App{
		options:     options,
		config:      options.Config,
		clock:       options.Clock,
		logger:      options.Logger,
		metrics:     prometheus.NewRegistry(),
		db:          db,
		broker:      broker.NewLocal(),
		closeBroker: func() {},
		scheduler:   schedule.New(db, options.Logger),
	}
	if err := a.initialize(); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	return a, nil
}

// RunJob runs the scheduled job with name once, whatever its schedule.
func (a *App) RunJob(ctx context.Context, name string) error {
	return a.scheduler.RunNow(ctx, name)
}

// Close disconnects from the broker and the database. Serve must have returned.
func (a *App) Close() error {
	a.closeBroker()
	return database.Close(a.db)
}

func (a *App) initialize() (err error) {
	if a.config.NATSURL != "" {
		natsBroker, err := broker.ConnectNATS(a.config.NATSURL, a.logger)
		if err != nil {
			return err
		}
		a.broker, a.closeBroker = natsBroker, natsBroker.Close
	}
	if a.mailer, err = mail.NewSender(a.config.SMTP); err != nil {
		return err
	}
	return a.wireFeatures()
}

func (a *App) wireMonitoring() error {
	pool, err := a.db.DB()
	if err != nil {
		return fmt.Errorf("get connection pool: %w", err)
	}
	a.metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "wattkeep"),
	)
	a.services.Metrics = a.metrics
	a.services.CheckDatabase = pool.PingContext
	return nil
}

// addWorker runs worker on this instance during Serve. Its context is cancelled after every socket
// has closed. Workers stop one at a time, the last added first.
func (a *App) addWorker(worker func(context.Context)) {
	a.workers = append(a.workers, worker)
}
