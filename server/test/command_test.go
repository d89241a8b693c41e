package blackbox

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

func TestPortSwitchedOnOnePhoneIsShownOnAnother(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	phoneA, phoneB := owner.ConnectPhone(station.ID), owner.ConnectPhone(station.ID)

	command := phoneA.SwitchPort(station.ID, api.PortKeyUsb, false)
	station.ApplyPortCommand()

	assert.Contains(t, phoneB.ReceiveTelemetry().Telemetry.Ports, api.PortState{Key: api.PortKeyUsb, On: false})
	assert.Equal(t, newResult(command, api.CommandStatusApplied, nil), phoneA.ReceiveResult())
	assert.Empty(t, harness.ReceiveAll[api.CommandResultMessage](phoneB.Socket, "commandResult"))
}

func TestResultFollowsTheFrameThatShowsItsEffect(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	phone := owner.ConnectPhone(station.ID)

	phone.SwitchPort(station.ID, api.PortKeyAc, false)
	station.ApplyPortCommand()
	station.Sync()
	phone.Sync()

	assert.Equal(t, []string{"telemetry", "commandResult"}, phone.ListTypes())
}

func TestOpposingCommandsEachGetTheirResultAndBothPhonesShowTheLast(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	phoneA, phoneB := owner.ConnectPhone(station.ID), owner.ConnectPhone(station.ID)

	commandA := phoneA.SwitchPort(station.ID, api.PortKeyUsb, false)
	commandB := phoneB.SwitchPort(station.ID, api.PortKeyUsb, true)
	station.ApplyPortCommand()
	station.ApplyPortCommand()

	assert.Equal(t, newResult(commandA, api.CommandStatusApplied, nil), phoneA.ReceiveResult())
	assert.Equal(t, newResult(commandB, api.CommandStatusApplied, nil), phoneB.ReceiveResult())
	assert.Equal(t, station.Report.Ports, receiveLastFrame(t, phoneA).Ports)
	assert.Equal(t, station.Report.Ports, receiveLastFrame(t, phoneB).Ports)
}

func TestCommandForDisconnectedStationIsRejectedAndNeverDelivered(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	phone := owner.ConnectPhone(station.ID)
	disconnect(t, server, station)

	command := phone.SwitchPort(station.ID, api.PortKeyAc, false)
	assert.Equal(t, newRejection(command, api.ErrorCodeStationOffline), phone.ReceiveResult())

	station.Connect(server.Client)
	assert.Empty(t, harness.ReceiveAll[api.CommandMessage](station.Socket, "command"))
}

func TestValidProfileReachesTheStation(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	phone := owner.ConnectPhone()
	command := phone.NewCommand(station.ID)
	command.Profile = &api.ProfileCommand{ID: api.ProfileIDCustom, MaxChargePct: new(60), MinDischargePct: new(30)}

	phone.Send(command)

	assert.Equal(t, command, station.ReceiveCommand())
}

func TestInvalidCommandIsRejectedWithItsCause(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	phone := owner.ConnectPhone(station.ID)
	validPort := &api.PortCommand{Key: api.PortKeyAc, On: new(true)}
	validProfile := &api.ProfileCommand{ID: api.ProfileIDMax, MaxChargePct: new(100), MinDischargePct: new(0)}
	narrowProfile := &api.ProfileCommand{ID: api.ProfileIDCustom, MaxChargePct: new(60), MinDischargePct: new(50)}

	for name, test := range map[string]struct {
		port     *api.PortCommand
		profile  *api.ProfileCommand
		lifetime time.Duration
		expected api.ErrorCode
	}{
		"no action":         {nil, nil, time.Second, api.ErrorCodeCommandInvalid},
		"two actions":       {validPort, validProfile, time.Second, api.ErrorCodeCommandInvalid},
		"unknown port":      {&api.PortCommand{Key: "dc48", On: new(true)}, nil, time.Second, api.ErrorCodeCommandInvalid},
		"port without on":   {&api.PortCommand{Key: api.PortKeyAc}, nil, time.Second, api.ErrorCodeCommandInvalid},
		"span of 10":        {nil, narrowProfile, time.Second, api.ErrorCodeProfileInvalid},
		"missing limits":    {nil, &api.ProfileCommand{ID: api.ProfileIDCustom}, time.Second, api.ErrorCodeProfileInvalid},
		"expired in flight": {validPort, nil, 0, api.ErrorCodeCommandExpired},
	} {
		command := phone.NewCommand(station.ID)
		command.Port, command.Profile, command.ExpiresAt = test.port, test.profile, server.Now().Add(test.lifetime)
		phone.Send(command)
		assert.Equal(t, newRejection(command, test.expected), phone.ReceiveResult(), name)
	}
	assert.Empty(t, harness.ReceiveAll[api.CommandMessage](station.Socket, "command"))
}

func TestCommandExpiresWithin8SecondsWhateverThePhoneAsks(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	phone := owner.ConnectPhone()
	command := phone.NewCommand(station.ID)
	command.Port, command.ExpiresAt = &api.PortCommand{Key: api.PortKeyAc, On: new(false)}, server.Now().Add(time.Hour)

	phone.Send(command)

	assert.Equal(t, server.Now().Add(8*time.Second), station.ReceiveCommand().ExpiresAt)
}

func TestRejectionByTheStationReachesThePhone(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	phone := owner.ConnectPhone()

	for reported, expected := range map[api.ErrorCode]api.ErrorCode{
		api.ErrorCodeChargeTooLow: api.ErrorCodeChargeTooLow,
		"relay_stuck":             api.ErrorCodeCommandFailed,
	} {
		command := phone.SwitchPort(station.ID, api.PortKeyAc, true)
		station.Send(newRejection(station.ReceiveCommand(), reported))
		assert.Equal(t, newRejection(command, expected), phone.ReceiveResult())
	}
}

func newResult(command api.CommandMessage, status api.CommandStatus, code *api.ErrorCode) api.CommandResultMessage {
	return api.CommandResultMessage{
		Type: api.CommandResultMessageTypeCommandResult, CommandID: command.CommandID, Status: status, Code: code,
	}
}

func newRejection(command api.CommandMessage, code api.ErrorCode) api.CommandResultMessage {
	return newResult(command, api.CommandStatusRejected, &code)
}

func receiveLastFrame(t *testing.T, phone *harness.Phone) api.Telemetry {
	t.Helper()
	messages := harness.ReceiveAll[api.TelemetryMessage](phone.Socket, "telemetry")
	require.NotEmpty(t, messages)
	return messages[len(messages)-1].Telemetry
}
