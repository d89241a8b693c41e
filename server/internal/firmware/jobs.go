package firmware

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/push"
	"wattkeep/server/internal/station"
	"wattkeep/server/internal/version"
)

const minChargePct = 30

// Sockets reaches a station and its phones on any instance.
type Sockets interface {
	// GetLiveTelemetry returns the latest frame of the station, or nil when it is offline.
	GetLiveTelemetry(ctx context.Context, target station.Station) *api.Telemetry
	SendToStation(ctx context.Context, stationID string, message any) error
	SendToSubscribers(stationID string, message any)
}

// Jobs starts firmware jobs and stores and broadcasts their changes.
type Jobs struct {
	db       *gorm.DB
	clock    clockwork.Clock
	releases *Releases
	sockets  Sockets
	outbox   *push.Outbox
}

// NewJobs returns Jobs.
func NewJobs(db *gorm.DB, clock clockwork.Clock, releases *Releases, sockets Sockets, outbox *push.Outbox) *Jobs {
	return &Jobs{db: db, clock: clock, releases: releases, sockets: sockets, outbox: outbox}
}

// Start creates a job for the release of target's model with targetVersion and sends it to the station.
func (j *Jobs) Start(ctx context.Context, target station.Station, targetVersion string) (api.FirmwareJob, error) {
	release, err := j.releases.find(ctx, target.Model, targetVersion)
	if err != nil {
		return api.FirmwareJob{}, err
	}
	if err := j.checkPreconditions(ctx, target, release); err != nil {
		return api.FirmwareJob{}, err
	}
	created := job{
		ID:        uuid.NewString(),
		StationID: target.ID,
		Version:   release.Version,
		State:     api.FirmwareStateDownloading,
		UpdatedAt: j.getNow(),
	}
	if err := j.insertJob(ctx, created); err != nil {
		return api.FirmwareJob{}, err
	}
	j.broadcastJob(created)
	message := api.InstallFirmwareMessage{
		Type: api.InstallFirmwareMessageTypeInstallFirmware, JobID: created.ID, Release: release,
	}
	if err := j.sockets.SendToStation(ctx, target.ID, message); err != nil {
		// Failing the job at once allows a retry without waiting for ProgressTimeout.
		failErr := j.changeLatestJob(ctx, target.ID, func(latest job) job {
			return latest.applyReport(api.FirmwareProgress{
				ID: created.ID, State: api.FirmwareStateFailed, Error: new(errorStationOffline),
			})
		})
		return api.FirmwareJob{}, errors.Join(err, failErr)
	}
	return created.toAPI(), nil
}

// checkPreconditions reports an active job first, since a rebooting station is also offline.
func (j *Jobs) checkPreconditions(ctx context.Context, target station.Station, release api.FirmwareRelease) error {
	active, err := j.FindActive(ctx, target.ID)
	if err != nil {
		return err
	}
	if active != nil {
		return newJobInProgressError(target.ID)
	}
	if !version.IsNewer(release.Version, target.FirmwareVersion) {
		return apierror.New(api.ErrorCodeFirmwareUpToDate,
			"version %s is not newer than the installed version %q", release.Version, target.FirmwareVersion)
	}
	frame := j.sockets.GetLiveTelemetry(ctx, target)
	if frame == nil {
		return apierror.New(api.ErrorCodeStationOffline, "station %s is offline", target.ID)
	}
	if frame.SocPct < minChargePct {
		return apierror.New(api.ErrorCodeChargeTooLow,
			"the charge is %d %%; an update needs at least %d %%", frame.SocPct, minChargePct)
	}
	return nil
}

func (j *Jobs) insertJob(ctx context.Context, created job) error {
	err := j.db.WithContext(ctx).Create(&created).Error
	switch {
	case errors.Is(err, gorm.ErrDuplicatedKey):
		return newJobInProgressError(created.StationID)
	case errors.Is(err, gorm.ErrForeignKeyViolated):
		return apierror.New(api.ErrorCodeNotFound, "station %s does not exist", created.StationID)
	default:
		return err
	}
}

func newJobInProgressError(stationID string) error {
	return apierror.New(api.ErrorCodeJobInProgress, "station %s already has an active firmware job", stationID)
}

// GetLatest returns the station's newest job, or not_found.
func (j *Jobs) GetLatest(ctx context.Context, stationID string) (api.FirmwareJob, error) {
	latest, err := findLatestJob(j.db.WithContext(ctx), stationID)
	if err != nil {
		return api.FirmwareJob{}, err
	}
	if latest == nil {
		return api.FirmwareJob{}, apierror.New(api.ErrorCodeNotFound, "station %s has no firmware job", stationID)
	}
	return latest.toAPI(), nil
}

// FindActive returns the station's active job, or nil.
func (j *Jobs) FindActive(ctx context.Context, stationID string) (*api.FirmwareJob, error) {
	latest, err := findLatestJob(j.db.WithContext(ctx), stationID)
	if latest == nil || !latest.isActive() {
		return nil, err
	}
	return new(latest.toAPI()), nil
}

// findLatestJob returns nil when the station has no job.
func findLatestJob(db *gorm.DB, stationID string) (*job, error) {
	var jobs []job
	if err := db.Where("station_id = ?", stationID).Order("sequence_number DESC").Limit(1).Find(&jobs).Error; err != nil {
		return nil, fmt.Errorf("read latest firmware job of station %s: %w", stationID, err)
	}
	if len(jobs) == 0 {
		return nil, nil
	}
	return &jobs[0], nil
}

// getNow returns the time at the precision of the database, so that every phone sees one UpdatedAt.
func (j *Jobs) getNow() time.Time {
	return j.clock.Now().UTC().Truncate(time.Millisecond)
}
