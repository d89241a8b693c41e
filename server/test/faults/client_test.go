package faults

import (
	"io"
	"net"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/socket"
	"wattkeep/server/test/harness"
	"wattkeep/server/test/testdb"
)

const (
	// clientCount is large enough that one leaked goroutine for each client exceeds the tolerance.
	clientCount = 2 * goroutineTolerance
	// goroutineTolerance allows for the database pool, which runs one goroutine for each connection.
	goroutineTolerance = testdb.MaxConnections

	phoneCountSeries   = `wattkeep_connections{peer="phone"}`
	stationCountSeries = `wattkeep_connections{peer="station"}`
)

var pingMessage = api.PingMessage{Type: api.PingMessageTypePing}

// requireDropped runs openClients, and requires that the server drops those clients, releases
// their goroutines, and serves a well-behaved phone and its station before and after that.
func (d *deployment) requireDropped(openClients func()) {
	d.t.Helper()
	phone := d.owner.ConnectPhone(d.station.ID)
	phoneCount, stationCount := d.server.GetMetric(phoneCountSeries), d.server.GetMetric(stationCountSeries)
	goroutineCount := d.server.GetMetric("go_goroutines")

	openClients()
	d.requireControl(phone)
	waitUntil(d.t, "the clients are dropped", func() bool {
		return d.server.GetMetric(phoneCountSeries) == phoneCount && d.server.GetMetric(stationCountSeries) <= stationCount
	})
	d.requireControl(phone)
	waitUntil(d.t, "their goroutines have ended", func() bool {
		return d.server.GetMetric("go_goroutines") <= goroutineCount+goroutineTolerance
	})
}

// dialAuthenticatedPhone returns a connection that nothing reads after `ready`.
func (d *deployment) dialAuthenticatedPhone() *websocket.Conn {
	conn, _ := d.server.Dial("/ws", nil)
	require.NoError(d.t, conn.WriteJSON(api.AuthMessage{Type: api.AuthMessageTypeAuth, Token: d.owner.Token}))
	skipToMessage(d.t, conn, "ready")
	return conn
}

func TestPhonesThatNeverReadAreDropped(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, harness.NewEnvironment(t))
	var stationIDs []string
	for range 2 * loadStationCount {
		stationIDs = append(stationIDs, d.startStream().station.ID)
	}
	d.requireDropped(func() {
		for range clientCount {
			conn := d.dialAuthenticatedPhone()
			for _, stationID := range stationIDs {
				require.NoError(t, conn.WriteJSON(api.SubscribeMessage{Type: api.SubscribeMessageTypeSubscribe, StationID: stationID}))
			}
			// Sending satisfies the heartbeat, so the phone is dropped only for not reading.
			go sendPeriodically(conn, pingMessage)
		}
	})
}

func TestClientsThatNeverAuthenticateAreDropped(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, harness.NewEnvironment(t))
	var sockets []*harness.Socket
	var silentConns []net.Conn
	d.requireDropped(func() {
		for range clientCount {
			unit := d.server.Provision(historyModel)
			unit.Dial(d.server.Client)
			sockets = append(sockets, unit.Socket, d.server.DialPhone().Socket)
			silentConns = append(silentConns, d.server.dialTCP())
		}
	})

	for _, opened := range sockets {
		assert.Equal(t, socket.CloseTimeout, opened.WaitForClose())
	}
	for _, conn := range silentConns {
		requireClosedByServer(t, conn)
	}
}

func requireClosedByServer(t *testing.T, conn net.Conn) {
	t.Helper()
	require.NoError(t, conn.SetReadDeadline(time.Now().Add(waitTimeout)))
	_, err := io.Copy(io.Discard, conn)
	require.NoError(t, err, "a connection without a request must be closed")
	require.NoError(t, conn.Close())
}

func TestPhonesThatFloodAreDropped(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, harness.NewEnvironment(t))
	var closeCodes []chan int
	d.requireDropped(func() {
		for range clientCount {
			conn := d.dialAuthenticatedPhone()
			closeCodes = append(closeCodes, watchCloseCode(conn))
			go func() {
				for err := error(nil); err == nil; {
					err = conn.WriteJSON(pingMessage)
				}
			}()
		}
	})
	for _, closeCode := range closeCodes {
		assert.Equal(t, socket.CloseRateLimited, <-closeCode)
	}
}

func TestClientsThatVanishWithoutClosingAreDropped(t *testing.T) {
	t.Parallel()
	d := startDeployment(t, harness.NewEnvironment(t))
	client, network := d.proxyServer()
	d.requireDropped(func() {
		for range clientCount {
			d.owner.WithClient(client).ConnectPhone(d.station.ID)
			d.server.Provision(historyModel).Connect(client)
		}
		network.SetState(harness.ProxyDiscarding)
	})
	assert.EqualValues(t, clientCount, d.server.GetMetric(`wattkeep_connections_closed_total{code="4408",peer="phone"}`))
	assert.EqualValues(t, clientCount, d.server.GetMetric(`wattkeep_connections_closed_total{code="4408",peer="station"}`))
}
