// Package firmware publishes signed releases and tracks their installation on stations.
package firmware

import (
	"regexp"
	"slices"
	"time"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/version"
)

// ProgressTimeout is how long an active job may go without progress before it fails.
const ProgressTimeout = 5 * time.Minute

// The error codes that the server assigns. A station reports its own.
const (
	errorTimeout          = "timeout"
	errorVersionUnchanged = "version_unchanged"
	errorStationOffline   = string(api.ErrorCodeStationOffline)
	errorUnknown          = "unknown"
)

var errorCodePattern = regexp.MustCompile(`^[a-z0-9_]{1,64}$`)

// stages lists the states of an active job in order.
var stages = []api.FirmwareState{
	api.FirmwareStateDownloading,
	api.FirmwareStateTransferring,
	api.FirmwareStateInstalling,
	api.FirmwareStateRebooting,
}

// job is one attempt to install a release. Its apply methods are the state machine: each returns
// the job unchanged when the event does not concern it.
type job struct {
	ID          string
	StationID   string
	Version     string
	State       api.FirmwareState
	ProgressPct int
	ErrorCode   *string
	UpdatedAt   time.Time
}

func (job) TableName() string { return "firmware_jobs" }

func (j job) isActive() bool {
	return slices.Contains(stages, j.State)
}

// applyReport accepts a failure or progress. It ignores a reported "done", because only the version
// that the station boots proves success.
func (j job) applyReport(report api.FirmwareProgress) job {
	if report.ID != j.ID || !j.isActive() {
		return j
	}
	if report.State == api.FirmwareStateFailed {
		return j.applyFailure(sanitizeErrorCode(report.Error))
	}
	progressPct := min(max(report.ProgressPct, 0), 100)
	isLaterStage := slices.Index(stages, report.State) > slices.Index(stages, j.State)
	if isLaterStage || (report.State == j.State && progressPct > j.ProgressPct) {
		j.State, j.ProgressPct = report.State, progressPct
	}
	return j
}

// applyHandshake ends the job according to the version that the station runs. Before the install
// has completed, a handshake with the old version is only a reconnect, and the job continues.
func (j job) applyHandshake(firmwareVersion string) job {
	if version.IsAtLeast(firmwareVersion, j.Version) {
		j.State, j.ProgressPct, j.ErrorCode = api.FirmwareStateDone, 100, nil
		return j
	}
	isInstalled := j.State == api.FirmwareStateRebooting ||
		(j.State == api.FirmwareStateInstalling && j.ProgressPct == 100)
	if isInstalled {
		return j.applyFailure(errorVersionUnchanged)
	}
	return j
}

func (j job) applyTimeout(now time.Time) job {
	if now.Sub(j.UpdatedAt) < ProgressTimeout {
		return j
	}
	return j.applyFailure(errorTimeout)
}

func (j job) applyFailure(errorCode string) job {
	if j.isActive() {
		j.State, j.ErrorCode = api.FirmwareStateFailed, &errorCode
	}
	return j
}

func sanitizeErrorCode(reported *string) string {
	if reported == nil || !errorCodePattern.MatchString(*reported) {
		return errorUnknown
	}
	return *reported
}

func (j job) toAPI() api.FirmwareJob {
	return api.FirmwareJob{
		ID:          j.ID,
		StationID:   j.StationID,
		Version:     j.Version,
		State:       j.State,
		ProgressPct: j.ProgressPct,
		Error:       j.ErrorCode,
		UpdatedAt:   j.UpdatedAt,
	}
}
