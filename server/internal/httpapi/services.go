package httpapi

import (
	"context"

	"github.com/prometheus/client_golang/prometheus"

	"wattkeep/server/internal/alert"
	"wattkeep/server/internal/auth"
	"wattkeep/server/internal/energy"
	"wattkeep/server/internal/firmware"
	"wattkeep/server/internal/push"
	"wattkeep/server/internal/realtime"
	"wattkeep/server/internal/station"
)

// Services are what the handlers call.
type Services struct {
	// CheckDatabase returns an error while the database is unreachable.
	CheckDatabase func(ctx context.Context) error
	Metrics       *prometheus.Registry
	Auth          *auth.Service
	Stations      *station.Service
	Hub           *realtime.Hub

	Alerts        *alert.Engine
	PushGateway   push.Gateway
	Notifications *push.History

	Energy           *energy.Service
	FirmwareReleases *firmware.Releases
	FirmwareJobs     *firmware.Jobs
}

// handlers implements the generated strict servers, with one file for each feature.
type handlers struct {
	Services
}
