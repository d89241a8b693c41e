package realtime

import (
	"encoding/json"
	"slices"
	"time"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
)

// maxPendingCommands bounds the memory of a station that never answers.
const maxPendingCommands = 256

// pendingCommand remembers which phone gets the result of a command.
type pendingCommand struct {
	commandID    string
	replySubject string
	sentAt       time.Time
}

// answerCommand forwards a commandRequest and answers whether the command was queued.
func (c *stationConnection) answerCommand(payload []byte) []byte {
	var request commandRequest
	return encodeMessage(json.Unmarshal(payload, &request) == nil && c.sendCommand(request))
}

func (c *stationConnection) sendCommand(request commandRequest) bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	isCurrentOwner := c.ownership != nil && c.ownership.stationID == request.Command.StationID
	if !isCurrentOwner || !c.socket.Send(encodeMessage(request.Command)) {
		return false
	}
	if len(c.pendingCommands) == maxPendingCommands {
		c.pendingCommands = slices.Delete(c.pendingCommands, 0, 1)
	}
	c.pendingCommands = append(c.pendingCommands, pendingCommand{
		commandID: request.Command.CommandID, replySubject: request.ReplySubject, sentAt: c.hub.clock.Now(),
	})
	return true
}

func (c *stationConnection) handleCommandResult(result api.CommandResultMessage) error {
	if !result.Status.Valid() {
		return apierror.New(api.ErrorCodeMessageInvalid, "status must be applied or rejected")
	}
	pending, isPending := c.takePendingCommand(result.CommandID)
	if !isPending {
		return nil
	}
	c.hub.metrics.commandSeconds.Observe(c.hub.clock.Since(pending.sentAt).Seconds())

	if result.Status == api.CommandStatusApplied {
		result.Code = nil
	} else if result.Code == nil || !result.Code.Valid() {
		result.Code = new(api.ErrorCodeCommandFailed)
	}
	c.hub.broker.Publish(pending.replySubject, encodeMessage(result))
	return nil
}

func (c *stationConnection) takePendingCommand(commandID string) (pendingCommand, bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	index := slices.IndexFunc(c.pendingCommands, func(pending pendingCommand) bool { return pending.commandID == commandID })
	if index < 0 {
		return pendingCommand{}, false
	}
	pending := c.pendingCommands[index]
	c.pendingCommands = slices.Delete(c.pendingCommands, index, index+1)
	return pending, true
}
