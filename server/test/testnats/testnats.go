// Package testnats runs a real NATS server inside a test.
package testnats

import (
	"testing"
	"time"

	"github.com/nats-io/nats-server/v2/server"
	"github.com/stretchr/testify/require"
)

const startTimeout = 30 * time.Second

// Start runs a NATS server on loopback until the test ends, and returns its host and port.
func Start(t testing.TB) string {
	t.Helper()
	natsServer, err := server.NewServer(&server.Options{Host: "127.0.0.1", Port: server.RANDOM_PORT, NoLog: true, NoSigs: true})
	require.NoError(t, err)
	natsServer.Start()
	t.Cleanup(func() {
		natsServer.Shutdown()
		natsServer.WaitForShutdown()
	})
	require.True(t, natsServer.ReadyForConnections(startTimeout), "the NATS server did not start")
	return natsServer.Addr().String()
}
