// Package socket wraps one WebSocket with the limits, the heartbeat and the bounded send queue
// that phones and stations share.
package socket

import (
	"errors"
	"io"
	"sync"
	"sync/atomic"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/jonboulle/clockwork"
	"golang.org/x/time/rate"
)

// Close codes of the protocol.
const (
	CloseUnauthenticated = 4401
	CloseTimeout         = 4408
	CloseReplaced        = 4409
	CloseRateLimited     = 4429
	CloseRestarting      = websocket.CloseServiceRestart
	CloseTryAgainLater   = websocket.CloseTryAgainLater
)

const (
	maxMessageBytes   = 4096
	messagesPerSecond = 20
	messageBurst      = 200
	// closeTimeout is how long a closing socket may take to flush and to get the peer's close frame.
	closeTimeout = time.Second
)

// Timeouts are measured on the system clock, like the network deadlines that enforce them.
type Timeouts struct {
	// Greeting is the time that a peer has for its auth or handshake message.
	Greeting time.Duration
	// Heartbeat is the silence after which a peer gets a ping frame, and then the time that it has to answer.
	Heartbeat time.Duration
	// Write is the time that a peer has to accept one message.
	Write time.Duration
}

// DefaultTimeouts returns the timeouts of the protocol.
func DefaultTimeouts() Timeouts {
	return Timeouts{Greeting: 10 * time.Second, Heartbeat: 20 * time.Second, Write: 10 * time.Second}
}

// Socket is one connection. One goroutine calls Read and then Release; any goroutine may send or close.
type Socket struct {
	conn     *websocket.Conn
	timeouts Timeouts
	clock    clockwork.Clock
	limiter  *rate.Limiter
	// hasReceived is set by every incoming frame and cleared by each heartbeat check.
	hasReceived atomic.Bool
	writer      sync.WaitGroup

	mutex sync.Mutex
	queue []entry
	// timer runs the greeting timeout first, and the heartbeat after it.
	timer          *time.Timer
	isAwaitingPong bool
	isWriting      bool
	// closeCode is 0 while the socket is open.
	closeCode int
	// closeDeadline ends every read and write of a closing socket.
	closeDeadline time.Time
}

// New takes over conn and starts the greeting timeout. clock drives the rate limit.
func New(conn *websocket.Conn, timeouts Timeouts, clock clockwork.Clock) *Socket {
	s := &Socket{conn: conn, timeouts: timeouts, clock: clock, limiter: rate.NewLimiter(messagesPerSecond, messageBurst)}
	conn.SetReadLimit(maxMessageBytes)
	sendPong := conn.PingHandler()
	conn.SetPingHandler(func(data string) error {
		if !s.admitFrame() {
			return nil
		}
		return sendPong(data)
	})
	conn.SetPongHandler(func(string) error {
		s.admitFrame()
		return nil
	})
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.timer = time.AfterFunc(timeouts.Greeting, func() { s.Close(CloseTimeout, "no auth or handshake message") })
	return s
}

// Read returns the next message, and false once the connection has ended.
func (s *Socket) Read() ([]byte, bool) {
	for {
		_, payload, err := s.conn.ReadMessage()
		if err != nil {
			s.handleReadError(err)
			return nil, false
		}
		// A closing socket reads on until the peer's close frame. Closing with unread input would
		// reset the TCP connection, and the peer could lose the close code.
		if s.admitFrame() {
			return payload, true
		}
	}
}

func (s *Socket) handleReadError(err error) {
	if !errors.Is(err, websocket.ErrReadLimit) {
		s.Close(websocket.CloseAbnormalClosure, "")
		return
	}
	// The library has sent the close frame, but refuses further reads.
	s.Close(websocket.CloseMessageTooBig, "")
	_, _ = io.Copy(io.Discard, s.conn.NetConn())
}

// admitFrame applies the rate limit, and returns false when the socket is closing.
func (s *Socket) admitFrame() bool {
	s.hasReceived.Store(true)
	if !s.limiter.AllowN(s.clock.Now(), 1) {
		s.Close(CloseRateLimited, "too many messages")
	}
	return s.IsOpen()
}

// IsOpen reports whether the socket still accepts messages.
func (s *Socket) IsOpen() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.closeCode == 0
}

// Close sends the queued messages and a close frame, and makes Read return false within
// closeTimeout. It does not block, and only the first call has an effect.
func (s *Socket) Close(code int, reason string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.closeLocked(code, reason)
}

func (s *Socket) closeLocked(code int, reason string) {
	if s.closeCode != 0 {
		return
	}
	s.closeCode, s.closeDeadline = code, time.Now().Add(closeTimeout)
	s.timer.Stop()
	// 1006 means that the connection is already gone, and is never sent.
	if code != websocket.CloseAbnormalClosure {
		s.sendControlLocked(websocket.CloseMessage, websocket.FormatCloseMessage(code, reason))
	}
	// A deadline ends the reader and a blocked writer, and leaves time for the closing handshake.
	_ = s.conn.NetConn().SetDeadline(s.closeDeadline)
}

// Release waits for the writer, closes the connection and returns the close code.
func (s *Socket) Release() (closeCode int) {
	s.Close(websocket.CloseInternalServerErr, "")
	s.writer.Wait()
	_ = s.conn.Close()
	return s.closeCode
}
