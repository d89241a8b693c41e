package app

import (
	"wattkeep/server/internal/realtime"
	"wattkeep/server/internal/station"
)

func (a *App) wireStations() error {
	a.stations = station.NewService(a.db, a.broker, a.clock, a.logger)
	snapshots := station.NewSnapshotWriter(a.db, a.clock, a.logger)
	a.hub = realtime.NewHub(realtime.Options{
		Auth:      a.services.Auth,
		Stations:  a.stations,
		Snapshots: snapshots,
		Broker:    a.broker,
		Clock:     a.clock,
		Logger:    a.logger,
		Metrics:   a.metrics,
		Timeouts:  a.options.SocketTimeouts,
	})
	a.addWorker(snapshots.Run)
	a.addWorker(a.hub.Run)
	a.services.Stations = a.stations
	a.services.Hub = a.hub
	return nil
}
