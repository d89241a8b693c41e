package socket_test

import (
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"wattkeep/server/internal/socket"
)

const longTimeout = 30 * time.Second

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// connect returns both ends of a connection, and a channel for the close code of the server's end.
func connect(t *testing.T, timeouts socket.Timeouts) (*socket.Socket, *websocket.Conn, <-chan int) {
	accepted, closeCodes := make(chan *socket.Socket), make(chan int, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		conn, err := new(websocket.Upgrader).Upgrade(writer, request, nil)
		if !assert.NoError(t, err) {
			return
		}
		serverEnd := socket.New(conn, timeouts, clockwork.NewRealClock())
		serverEnd.StartHeartbeat()
		accepted <- serverEnd
		for isOpen := true; isOpen; {
			_, isOpen = serverEnd.Read()
		}
		closeCodes <- serverEnd.Release()
		_ = conn.Close()
	}))
	t.Cleanup(server.Close)

	peer, response, err := new(websocket.Dialer).Dial("ws"+strings.TrimPrefix(server.URL, "http"), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.NoError(t, peer.SetReadDeadline(time.Now().Add(longTimeout)))
	t.Cleanup(func() { _ = peer.Close() })
	return <-accepted, peer, closeCodes
}

func getLongTimeouts() socket.Timeouts {
	return socket.Timeouts{Greeting: longTimeout, Heartbeat: longTimeout, Write: longTimeout}
}

// stallWriter sends more than the kernel buffers, so that later messages wait until the peer reads.
func stallWriter(serverEnd *socket.Socket) {
	serverEnd.Send(make([]byte, 32<<20))
}

func readText(t *testing.T, peer *websocket.Conn) string {
	_, payload, err := peer.ReadMessage()
	require.NoError(t, err)
	return string(payload)
}

func TestSlowPeerGetsOnlyTheNewestFrameOfEachStation(t *testing.T) {
	serverEnd, peer, _ := connect(t, getLongTimeouts())
	stallWriter(serverEnd)

	for index := range 10_000 {
		serverEnd.SendLatest("a", []byte("a"+strconv.Itoa(index)))
		serverEnd.SendLatest("b", []byte("b"+strconv.Itoa(index)))
	}
	serverEnd.Send([]byte("result"))

	readText(t, peer)
	assert.Equal(t, []string{"a9999", "b9999", "result"}, []string{readText(t, peer), readText(t, peer), readText(t, peer)})
}

func TestFullQueueRefusesOptionalMessagesFirstAndThenClosesTheSocket(t *testing.T) {
	serverEnd, _, closeCodes := connect(t, getLongTimeouts())
	stallWriter(serverEnd)

	for range 1000 {
		serverEnd.TrySend([]byte("notification"))
	}
	assert.False(t, serverEnd.TrySend([]byte("notification")))
	assert.True(t, serverEnd.Send([]byte("result")))

	for range 1000 {
		serverEnd.Send([]byte("result"))
	}
	assert.Equal(t, socket.CloseTimeout, <-closeCodes)
}

func TestPeerThatNeverReadsIsDroppedAtTheWriteTimeout(t *testing.T) {
	timeouts := getLongTimeouts()
	timeouts.Write = time.Millisecond
	serverEnd, _, closeCodes := connect(t, timeouts)

	stallWriter(serverEnd)

	assert.Equal(t, websocket.CloseAbnormalClosure, <-closeCodes)
}

func TestSilentPeerIsPingedAndThenClosed(t *testing.T) {
	timeouts := getLongTimeouts()
	timeouts.Heartbeat = time.Millisecond
	_, peer, _ := connect(t, timeouts)
	pingCount := 0
	peer.SetPingHandler(func(string) error {
		pingCount++
		return nil
	})

	_, _, err := peer.ReadMessage()

	assert.True(t, websocket.IsCloseError(err, socket.CloseTimeout), err)
	assert.Equal(t, 1, pingCount)
}

func TestQueuedMessagesPrecedeTheCloseFrame(t *testing.T) {
	serverEnd, peer, _ := connect(t, getLongTimeouts())

	serverEnd.Send([]byte("result"))
	serverEnd.Close(socket.CloseRestarting, "restarting")

	assert.False(t, serverEnd.Send([]byte("too late")))
	assert.Equal(t, "result", readText(t, peer))
	_, _, err := peer.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, socket.CloseRestarting), err)
}
