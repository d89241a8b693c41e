package faults

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/test/harness"
)

const (
	ownerEmail   = "owner@example.com"
	historyModel = "WK-6000"
)

// deployment is one instance on which a user owns one connected station.
type deployment struct {
	*harness.Environment
	t       *testing.T
	server  *process
	owner   *harness.User
	station *harness.Station
}

func startDeployment(t *testing.T, environment *harness.Environment) *deployment {
	t.Helper()
	d := &deployment{Environment: environment, t: t, server: startProcess(t, environment)}
	d.owner = d.server.SignIn(ownerEmail)
	d.station = d.owner.AddStation(historyModel)
	return d
}

// runForEachOutage runs test against a service that has stopped, and against a network partition.
func runForEachOutage(t *testing.T, test func(t *testing.T, outage harness.ProxyState)) {
	t.Parallel()
	for name, outage := range map[string]harness.ProxyState{"stopped": harness.ProxyResetting, "partitioned": harness.ProxyDiscarding} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			test(t, outage)
		})
	}
}

// proxyServer returns a client whose connections to the server pass through the returned proxy.
func (d *deployment) proxyServer() (*harness.Client, *harness.Proxy) {
	proxy := harness.StartProxy(d.t, strings.TrimPrefix(d.server.URL, "http://"))
	client := harness.NewClient(d.t, d.Environment)
	client.URL = "http://" + proxy.GetAddress()
	return client, proxy
}

// requireControl switches a port from phone, which must then see the new state and the result.
func (d *deployment) requireControl(phone *harness.Phone) {
	d.t.Helper()
	harness.ReceiveAll[api.TelemetryMessage](phone.Socket, "telemetry")
	port := d.station.Report.Ports[0]
	phone.SwitchPort(d.station.ID, port.Key, !port.On)
	d.station.ApplyPortCommand()

	require.Equal(d.t, api.CommandStatusApplied, phone.ReceiveResult().Status)
	frames := harness.ReceiveAll[api.TelemetryMessage](phone.Socket, "telemetry")
	require.NotEmpty(d.t, frames)
	require.Equal(d.t, !port.On, frames[len(frames)-1].Telemetry.Ports[0].On)
}

func (d *deployment) waitForRowCount(table string, expected int) {
	d.t.Helper()
	waitUntil(d.t, table+" has the expected row count", func() bool { return d.CountRows(d.t, table) == expected })
}

// skipEmailDelay makes the pending emails due, which saves the 60 s delay or the retry delay.
func (d *deployment) skipEmailDelay() {
	d.t.Helper()
	require.NoError(d.t, d.DB.Exec("UPDATE notifications SET email_due_at = ? WHERE email_due_at IS NOT NULL", time.Now()).Error)
}
