package blackbox

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

// describeRules writes each rule as "type enabled threshold".
func describeRules(rules []api.AlertRule) []string {
	var descriptions []string
	for _, rule := range rules {
		description := fmt.Sprintf("%s %t", rule.Type, rule.Enabled)
		if rule.Threshold != nil {
			description += fmt.Sprintf(" %v", *rule.Threshold)
		}
		descriptions = append(descriptions, description)
	}
	return descriptions
}

func TestNewStationHasTheDefaultAlertRules(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	assert.Equal(t, []string{
		"lowCharge true 20", "timeToEmpty false 60", "full true", "highUse false 960",
		"criticalTemperature true", "outage false", "offline false",
	}, describeRules(owner.ListAlertRules(station.ID)))
}

func TestUpdateChangesOnlyTheListedAlertRules(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)

	updated := harness.Decode[api.AlertRuleList](owner.UpdateAlertRules(station.ID,
		api.AlertRuleUpdate{Type: api.AlertTypeHighUse, Enabled: new(true), Threshold: new(500.0)},
		api.AlertRuleUpdate{Type: api.AlertTypeLowCharge, Enabled: new(false)},
	), http.StatusOK)

	assert.Equal(t, []string{
		"lowCharge false 20", "timeToEmpty false 60", "full true", "highUse true 500",
		"criticalTemperature true", "outage false", "offline false",
	}, describeRules(updated.Rules))
	assert.Equal(t, updated.Rules, owner.ListAlertRules(station.ID))
}

func TestOneInvalidAlertRuleRejectsTheWholeUpdate(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	expected := owner.ListAlertRules(station.ID)
	valid := api.AlertRuleUpdate{Type: api.AlertTypeFull, Enabled: new(false)}

	for field, invalid := range map[string]api.AlertRuleUpdate{
		"threshold": {Type: api.AlertTypeHighUse, Enabled: new(true), Threshold: new(1201.0)},
		"enabled":   {Type: api.AlertTypeHighUse},
	} {
		failure := owner.UpdateAlertRules(station.ID, valid, invalid).RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
		assert.Contains(t, failure.Message, field)
	}

	assert.Equal(t, expected, owner.ListAlertRules(station.ID))
}

func TestAnotherUserCanNeitherReadNorChangeAlerts(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	guest := server.SignIn(guestEmail)
	station.ReportCharge(19)
	waitForNotificationCount(t, owner, 1)

	guest.Call(http.MethodGet, "/stations/"+station.ID+"/alerts", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	guest.UpdateAlertRules(station.ID, api.AlertRuleUpdate{Type: api.AlertTypeFull, Enabled: new(false)}).
		RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Empty(t, guest.ListNotifications())
}

func TestRemovingAStationDeletesItsAlertRulesAndNotifications(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	station.ReportCharge(19)
	waitForNotificationCount(t, owner, 1)
	require.Equal(t, 7, server.CountRows(t, "alert_rules"))

	owner.Call(http.MethodDelete, "/stations/"+station.ID, nil).RequireStatus(http.StatusNoContent)

	assert.Zero(t, server.CountRows(t, "alert_rules"))
	assert.Empty(t, owner.ListNotifications())
}

func TestRepeatingTheClaimKeepsTheAlertRules(t *testing.T) {
	t.Parallel()
	_, owner, station := startWithStation(t)
	owner.EnableAlertRule(station.ID, api.AlertTypeLowCharge, new(35.0))
	expected := owner.ListAlertRules(station.ID)

	owner.Claim(station.Serial, station.ReportClaimSecret()).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, owner.ListAlertRules(station.ID))
}

func TestFactoryResetMovesAlertsToTheNewOwner(t *testing.T) {
	t.Parallel()
	server, owner, station := startWithStation(t)
	owner.EnableAlertRule(station.ID, api.AlertTypeLowCharge, new(5.0))
	handshake := station.NewHandshake()
	handshake.FactoryReset = new(true)
	station.SendHandshake(handshake)
	newOwner := server.SignIn(guestEmail)
	newOwner.Claim(station.Serial, station.ReportClaimSecret()).RequireStatus(http.StatusCreated)

	station.ReportCharge(19)

	waitForNotificationCount(t, newOwner, 1)
	assert.Empty(t, owner.ListNotifications())
}
