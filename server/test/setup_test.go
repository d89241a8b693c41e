package blackbox

import (
	"testing"

	"wattkeep/server/test/harness"
)

const (
	ownerEmail = "owner@example.com"
	guestEmail = "guest@example.com"
)

// startWithStation returns a server on which a user owns one connected WK-1000 that has sent no frame.
func startWithStation(t *testing.T, options ...harness.Option) (*harness.Server, *harness.User, *harness.Station) {
	t.Helper()
	server := harness.Start(t, options...)
	owner := server.SignIn(ownerEmail)
	return server, owner, owner.AddStation("WK-1000")
}

// disconnect drops the connection of the server's only station and waits until the server has noticed.
func disconnect(t *testing.T, server *harness.Server, station *harness.Station) {
	t.Helper()
	station.Close()
	server.WaitForMetric(`wattkeep_connections{peer="station"}`, 0)
}
