package firmware

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/push"
	"wattkeep/server/internal/station"
)

// transition is a step of the state machine.
type transition func(job) job

// FailStalled fails every active job that has made no progress for ProgressTimeout.
func (j *Jobs) FailStalled(ctx context.Context) error {
	now := j.clock.Now()
	var stationIDs []string
	err := j.db.WithContext(ctx).Model(&job{}).
		Where("is_active = 1 AND updated_at <= ?", now.Add(-ProgressTimeout)).
		Pluck("station_id", &stationIDs).Error
	if err != nil {
		return fmt.Errorf("list stalled firmware jobs: %w", err)
	}
	for _, stationID := range stationIDs {
		if err := j.changeLatestJob(ctx, stationID, func(latest job) job { return latest.applyTimeout(now) }); err != nil {
			return err
		}
	}
	return nil
}

// changeLatestJob applies apply to the station's newest job, then stores and broadcasts the result.
// When another instance changes the job in between, it starts again from that change.
func (j *Jobs) changeLatestJob(ctx context.Context, stationID string, apply transition) error {
	for {
		previous, err := findLatestJob(j.db.WithContext(ctx), stationID)
		if previous == nil {
			return err
		}
		next := apply(*previous)
		if next == *previous {
			return nil
		}
		next.UpdatedAt = j.getNow()
		isStored, err := j.storeChange(ctx, *previous, next)
		if err != nil {
			return fmt.Errorf("change firmware job %s to %s: %w", next.ID, next.State, err)
		}
		if isStored {
			j.broadcastJob(next)
			return nil
		}
	}
}

// storeChange replaces previous unless it is outdated, and notifies the owner when next has ended.
func (j *Jobs) storeChange(ctx context.Context, previous, next job) (isStored bool, err error) {
	err = j.outbox.Transact(ctx, func(tx *gorm.DB) ([]push.Message, error) {
		result := tx.Model(&job{}).
			Where("id = ? AND state = ? AND progress_pct = ?", previous.ID, previous.State, previous.ProgressPct).
			Updates(map[string]any{
				"state": next.State, "progress_pct": next.ProgressPct, "error_code": next.ErrorCode, "updated_at": next.UpdatedAt,
			})
		isStored = result.RowsAffected == 1
		if !isStored || next.isActive() {
			return nil, result.Error
		}
		var target station.Station
		if err := tx.Select("owner_id", "name", "firmware_version").Take(&target, "id = ?", next.StationID).Error; err != nil {
			return nil, err
		}
		return []push.Message{describeEnd(next, target)}, nil
	})
	return isStored, err
}

func describeEnd(ended job, target station.Station) push.Message {
	message := push.Message{UserID: target.OwnerID, StationID: ended.StationID, CreatedAt: ended.UpdatedAt}
	if ended.State == api.FirmwareStateDone {
		message.Type = string(api.NotificationTypeFirmwareDone)
		message.Title = "Firmware updated"
		// A direct update may have installed a newer version than the job's.
		message.Body = fmt.Sprintf("%s now runs firmware %s.", target.Name, target.FirmwareVersion)
	} else {
		message.Type = string(api.NotificationTypeFirmwareFailed)
		message.Title = "Firmware update didn't finish"
		message.Body = fmt.Sprintf("%s didn't finish installing firmware %s. Open Wattkeep to try again.",
			target.Name, ended.Version)
	}
	return message
}

func (j *Jobs) broadcastJob(changed job) {
	j.sockets.SendToSubscribers(changed.StationID, NewJobMessage(changed.toAPI()))
}

// NewJobMessage returns the socket message that shows current to a phone.
func NewJobMessage(current api.FirmwareJob) api.FirmwareMessage {
	return api.FirmwareMessage{Type: api.FirmwareMessageTypeFirmware, Job: current}
}
