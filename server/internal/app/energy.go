package app

import (
	"context"
	"errors"
	"time"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/energy"
	"wattkeep/server/internal/realtime"
	"wattkeep/server/internal/station"
)

// finalFlushTimeout bounds the last write of a worker at shutdown.
const finalFlushTimeout = 10 * time.Second

func (a *App) wireEnergy() error {
	service := energy.NewService(a.db, a.clock)
	a.services.Energy = service

	recorder := energy.NewRecorder(a.db, a.clock, a.logger)
	a.addFlushingWorker("energy", recorder.Run, recorder.Flush)
	a.hub.ObserveStations(func(_ context.Context, connected station.Station) (realtime.StationHooks, error) {
		if !connected.SupportsHistory() {
			return realtime.StationHooks{}, nil
		}
		meter := recorder.OpenMeter(connected.ID)
		return realtime.StationHooks{
			OnTelemetry: func(frame *api.Telemetry) { meter.Record(frame.TS, frame.WattsIn, frame.WattsOut) },
			OnClose:     meter.Close,
		}, nil
	})

	// The roll-up is hourly because every hour is midnight in some time zone.
	return errors.Join(
		a.scheduler.Add("energy-rollup", "5 * * * *", service.RollUp),
		a.scheduler.Add("energy-flush-cleanup", "35 * * * *", service.DeleteExpiredFlushes),
	)
}

// addFlushingWorker adds a worker that calls run, and flush once the sockets have closed.
func (a *App) addFlushingWorker(name string, run func(context.Context), flush func(context.Context) error) {
	a.addWorker(func(ctx context.Context) {
		run(ctx)
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), finalFlushTimeout)
		defer cancel()
		if err := flush(ctx); err != nil {
			a.logger.Error("final flush failed", "worker", name, "error", err)
		}
	})
}
