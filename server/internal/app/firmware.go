package app

import (
	"context"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/firmware"
	"wattkeep/server/internal/realtime"
	"wattkeep/server/internal/station"
)

func (a *App) wireFirmware() error {
	releases, err := firmware.NewReleases(a.db, a.clock, a.config)
	if err != nil {
		return err
	}
	jobs := firmware.NewJobs(a.db, a.clock, releases, firmwareSockets{a.hub}, a.outbox)
	a.services.FirmwareReleases, a.services.FirmwareJobs = releases, jobs

	events := firmware.NewEventQueue(jobs, a.logger)
	a.addFlushingWorker("firmware", events.Run, events.Flush)
	a.hub.ObserveStations(func(_ context.Context, connected station.Station) (realtime.StationHooks, error) {
		stationID := connected.ID
		events.AddHandshake(stationID, connected.FirmwareVersion)
		return realtime.StationHooks{
			OnFirmwareReport: func(report api.FirmwareProgress) { events.AddReport(stationID, report) },
		}, nil
	})
	a.hub.ObservePhones(func(phone realtime.Phone) realtime.PhoneHooks {
		return realtime.PhoneHooks{OnSubscribe: func(ctx context.Context, stationID string) error {
			active, err := jobs.FindActive(ctx, stationID)
			if active != nil {
				phone.TrySend(firmware.NewJobMessage(*active))
			}
			return err
		}}
	})

	return a.scheduler.Add("firmware-timeout", "@every 10s", jobs.FailStalled)
}

// firmwareSockets adapts the hub to firmware.Sockets.
type firmwareSockets struct {
	*realtime.Hub
}

func (s firmwareSockets) GetLiveTelemetry(ctx context.Context, target station.Station) *api.Telemetry {
	status := s.GetStatus(ctx, target)
	if !status.IsConnected || !status.IsOnline {
		return nil
	}
	return status.Telemetry
}
