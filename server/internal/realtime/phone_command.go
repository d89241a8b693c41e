package realtime

import (
	"context"
	"time"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/station"
)

const (
	commandLifetime    = 8 * time.Second
	maxCommandIDLength = 64
)

// commandRequest is what a phone's connection sends to a station's connection on topicCommand.
type commandRequest struct {
	Command      api.CommandMessage
	ReplySubject string
}

func (p *phoneConnection) handleCommand(command api.CommandMessage) error {
	if command.CommandID == "" || len(command.CommandID) > maxCommandIDLength {
		return apierror.New(api.ErrorCodeMessageInvalid, "commandId must have 1 to %d bytes", maxCommandIDLength)
	}
	if err := p.forwardCommand(command); err != nil {
		p.socket.Send(encodeMessage(api.CommandResultMessage{
			Type:      api.CommandResultMessageTypeCommandResult,
			CommandID: command.CommandID,
			Status:    api.CommandStatusRejected,
			Code:      &p.hub.toAPIError(err).Code,
		}))
	}
	return nil
}

func (p *phoneConnection) forwardCommand(command api.CommandMessage) error {
	if err := p.authorize(command.StationID); err != nil {
		return err
	}
	now := p.hub.clock.Now()
	if err := validateCommand(command, now); err != nil {
		return err
	}
	// A phone with a wrong clock must not be able to have a command applied late.
	command.ExpiresAt = now.Add(min(command.ExpiresAt.Sub(now), commandLifetime)).UTC()
	request := commandRequest{Command: command, ReplySubject: p.replySubject}
	return p.hub.deliverToStation(context.Background(), command.StationID, topicCommand, request)
}

func validateCommand(command api.CommandMessage, now time.Time) error {
	switch {
	case (command.Port == nil) == (command.Profile == nil):
		return apierror.New(api.ErrorCodeCommandInvalid, "a command must carry either port or profile")
	case command.Port != nil && (!command.Port.Key.Valid() || command.Port.On == nil):
		return apierror.New(api.ErrorCodeCommandInvalid, "port must carry a known key and on")
	case command.Profile != nil && !station.IsValidProfile(*command.Profile):
		return apierror.New(api.ErrorCodeProfileInvalid, "the profile's limits are not allowed")
	case !command.ExpiresAt.After(now):
		return apierror.New(api.ErrorCodeCommandExpired, "expiresAt has passed")
	default:
		return nil
	}
}
