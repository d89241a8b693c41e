package blackbox

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/app"
	"wattkeep/server/internal/push"
	"wattkeep/server/test/harness"
	"wattkeep/server/test/pushtest"
)

// alertFixture is a server with one connected WK-1000 and the recording gateway.
type alertFixture struct {
	t       *testing.T
	server  *harness.Server
	owner   *harness.User
	station *harness.Station
	gateway *pushtest.Gateway
}

func startAlertFixture(t *testing.T) alertFixture {
	f := alertFixture{t: t, gateway: &pushtest.Gateway{}}
	f.server, f.owner, f.station = startWithStation(t, func(options *app.Options) { options.PushGateway = f.gateway })
	return f
}

// collectSentBodies overheats the station, and returns the bodies that were sent before that alert.
func (f alertFixture) collectSentBodies() []string {
	f.station.ReportOverheating()
	var sent []push.Notification
	harness.WaitUntil(f.t, "the temperature alert is sent", func() bool {
		sent = f.gateway.Sent()
		return len(sent) > 0 && sent[len(sent)-1].Type == string(api.AlertTypeCriticalTemperature)
	})
	var bodies []string
	for _, notification := range sent[:len(sent)-1] {
		assert.Equal(f.t, f.owner.ID, notification.UserID)
		bodies = append(bodies, notification.Body)
	}
	return bodies
}

func TestAcceptance10LowChargeSendsOnePushNotification(t *testing.T) {
	t.Parallel()
	f := startAlertFixture(t)
	f.owner.EnableAlertRule(f.station.ID, api.AlertTypeLowCharge, new(20.0))
	f.station.Report.WhRemaining, f.station.Report.WattsOut = 190, 163

	for _, socPct := range []float64{21, 19, 18} {
		f.station.ReportCharge(socPct)
		f.server.Clock.Advance(20 * time.Minute)
	}

	assert.Equal(t, []string{"Cabin is at 19 %. About 1 h 10 m left."}, f.collectSentBodies())
}

func TestRegisteredDeviceReachesThePushGateway(t *testing.T) {
	t.Parallel()
	f := startAlertFixture(t)
	token := f.owner.RegisterDevice(api.DevicePlatformIos)
	var sessionID string
	require.NoError(t, f.server.DB.Raw("SELECT id FROM sessions").Scan(&sessionID).Error)
	expected := push.Device{Token: token, Platform: api.DevicePlatformIos, UserID: f.owner.ID, SessionID: sessionID}
	assert.Equal(t, []push.Device{expected}, f.gateway.Registered())
}

func TestChangedRuleAppliesToTheNextFrame(t *testing.T) {
	t.Parallel()
	f := startAlertFixture(t)
	f.station.ReportCharge(46)
	f.owner.EnableAlertRule(f.station.ID, api.AlertTypeLowCharge, new(50.0))
	f.station.ReportCharge(45)
	assert.Equal(t, []string{"Cabin is at 45 %."}, f.collectSentBodies())
}

func TestDisabledRuleIgnoresTheNextFrame(t *testing.T) {
	t.Parallel()
	f := startAlertFixture(t)
	f.owner.UpdateAlertRules(f.station.ID, api.AlertRuleUpdate{Type: api.AlertTypeLowCharge, Enabled: new(false)})
	f.station.ReportCharge(5)
	assert.Empty(t, f.collectSentBodies())
}

func TestChargeGlitchFiresNoAlert(t *testing.T) {
	t.Parallel()
	f := startAlertFixture(t)
	for _, socPct := range []float64{78, 0, 78} {
		f.station.ReportCharge(socPct)
	}
	assert.Empty(t, f.collectSentBodies())
}

func TestOutputSpikeFiresNoAlert(t *testing.T) {
	t.Parallel()
	f := startAlertFixture(t)
	f.owner.EnableAlertRule(f.station.ID, api.AlertTypeHighUse, nil)
	for _, wattsOut := range []float64{80, 65535, 80} {
		f.station.Report.WattsOut = wattsOut
		f.station.SendReport()
	}
	assert.Empty(t, f.collectSentBodies())
}

func TestColdOrImplausibleTemperatureFiresNoAlert(t *testing.T) {
	t.Parallel()
	f := startAlertFixture(t)
	for _, tempC := range []float64{-7, 255} {
		f.station.Report.TempC = &tempC
		f.station.SendReport()
	}
	assert.Empty(t, f.collectSentBodies())
	assert.Contains(t, f.gateway.Sent()[0].Body, " 60 °C")
}

func TestTimeToEmptyAlertUsesTheCutoffAndItsWords(t *testing.T) {
	t.Parallel()
	f := startAlertFixture(t)
	f.owner.EnableAlertRule(f.station.ID, api.AlertTypeTimeToEmpty, new(90.0))
	report := &f.station.Report
	report.ProfileID, report.MaxChargePct, report.MinDischargePct = api.ProfileIDConservative, 80, 20
	report.WhRemaining, report.WattsOut = 300, 100

	f.station.ReportCharge(30)

	assert.Equal(t, []string{"Cabin is at 30 %. Outputs stop in 1 h 0 m."}, f.collectSentBodies())
}

func TestAlternatingChargeSendsOneAlertAcrossAServerRestart(t *testing.T) {
	t.Parallel()
	f := startAlertFixture(t)
	for minute := range 60 {
		if minute == 31 {
			f.server.Restart()
			f.station.Connect(f.server.Client)
		}
		f.station.ReportCharge(float64(21 - minute%2*2))
		f.server.Clock.Advance(time.Minute)
	}
	assert.Equal(t, []string{"Cabin is at 19 %."}, f.collectSentBodies())
}

func TestStationThatReturnsBelowTheThresholdSendsOneAlert(t *testing.T) {
	t.Parallel()
	f := startAlertFixture(t)
	f.station.ReportCharge(35)
	disconnect(t, f.server, f.station)
	f.server.Clock.Advance(time.Hour)
	f.station.Connect(f.server.Client)
	f.station.ReportCharge(12)
	assert.Equal(t, []string{"Cabin is at 12 %."}, f.collectSentBodies())
}

func TestSilentStationSendsTheOfflineAlert(t *testing.T) {
	t.Parallel()
	f := startAlertFixture(t)
	f.owner.EnableAlertRule(f.station.ID, api.AlertTypeOffline, nil)
	f.station.SendReport()
	f.server.RunJob("alert-offline")
	for range 5 {
		f.server.Clock.Advance(time.Minute)
		f.server.RunJob("alert-offline")
	}
	assert.Equal(t, []string{"Cabin has not reported for 5 minutes. Check its power and its Wi-Fi."}, f.collectSentBodies())
}

func TestStationThatReconnectsAfterServerDowntimeSendsNoOfflineAlert(t *testing.T) {
	t.Parallel()
	f := startAlertFixture(t)
	f.owner.EnableAlertRule(f.station.ID, api.AlertTypeOffline, nil)
	f.station.SendReport()
	f.server.RunJob("alert-offline")
	f.server.RestartAfter(10 * time.Minute)
	f.server.RunJob("alert-offline")
	f.station.Connect(f.server.Client)

	assert.Empty(t, f.collectSentBodies())
}
