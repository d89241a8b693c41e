package harness

import (
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/api"
)

// Socket is a client connection that keeps each received message until a test takes it.
type Socket struct {
	t    testing.TB
	conn *websocket.Conn
	// schemaName is the union of the contract that every received message must match.
	schemaName string

	mutex    sync.Mutex
	messages []message
	// closeCode is 0 while the connection is open.
	closeCode int
}

type message struct {
	messageType string
	payload     []byte
}

// Dial opens a connection to path that nothing reads, or returns nil and the status of the refusal.
func (c *Client) Dial(path string, header http.Header) (*websocket.Conn, int) {
	c.t.Helper()
	dialer := websocket.Dialer{HandshakeTimeout: Timeout}
	conn, response, err := dialer.Dial("ws"+strings.TrimPrefix(c.URL, "http")+path, header)
	require.NotNil(c.t, response, "dial %s: %v", path, err)
	require.NoError(c.t, response.Body.Close())
	if conn != nil {
		c.t.Cleanup(func() { _ = conn.Close() })
	}
	return conn, response.StatusCode
}

func (c *Client) openSocket(path string, header http.Header, schemaName string) *Socket {
	c.t.Helper()
	conn, status := c.Dial(path, header)
	require.Equal(c.t, http.StatusSwitchingProtocols, status)
	socket := &Socket{t: c.t, conn: conn, schemaName: schemaName}
	go socket.readMessages()
	return socket
}

func (s *Socket) readMessages() {
	for {
		_, payload, err := s.conn.ReadMessage()
		if err != nil {
			s.recordClose(err)
			return
		}
		var envelope struct{ Type string }
		_ = json.Unmarshal(payload, &envelope)
		s.mutex.Lock()
		s.messages = append(s.messages, message{messageType: envelope.Type, payload: payload})
		s.mutex.Unlock()
	}
}

func (s *Socket) recordClose(err error) {
	s.Close()
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.closeCode = websocket.CloseAbnormalClosure
	if closeErr, ok := errors.AsType[*websocket.CloseError](err); ok {
		s.closeCode = closeErr.Code
	}
}

// Send writes a value as JSON, or []byte as it is.
func (s *Socket) Send(value any) {
	s.t.Helper()
	require.NoError(s.t, s.conn.WriteMessage(websocket.TextMessage, encodeJSON(s.t, value)))
}

// Sync returns when the server has handled every message that was sent before it, and every
// message that the server had queued by then has arrived.
func (s *Socket) Sync() {
	s.t.Helper()
	s.Send(api.PingMessage{Type: api.PingMessageTypePing})
	Receive[api.PongMessage](s, "pong")
}

// Close drops the connection without a close frame.
func (s *Socket) Close() {
	_ = s.conn.Close()
}

// WaitForClose returns the close code once the connection has ended.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	WaitUntil(s.t, "the socket closes", func() bool { return s.getCloseCode() != 0 })
	return s.getCloseCode()
}

func (s *Socket) getCloseCode() int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.closeCode
}

// Receive waits for a message of messageType and takes the oldest. Other types stay queued.
func Receive[T any](s *Socket, messageType string) T {
	s.t.Helper()
	var payload []byte
	WaitUntil(s.t, "a "+messageType+" message arrives", func() bool {
		closeCode := s.getCloseCode()
		payload = s.takeMessage(messageType)
		require.True(s.t, payload != nil || closeCode == 0, "closed with %d before a %s message", closeCode, messageType)
		return payload != nil
	})
	return decodeMessage[T](s, payload)
}

// ReceiveAll takes every message of messageType that has arrived after a Sync, which may be none.
func ReceiveAll[T any](s *Socket, messageType string) []T {
	s.t.Helper()
	s.Sync()
	var values []T
	for payload := s.takeMessage(messageType); payload != nil; payload = s.takeMessage(messageType) {
		values = append(values, decodeMessage[T](s, payload))
	}
	return values
}

// ListTypes returns the types of the messages that have not been taken, in the order of arrival.
func (s *Socket) ListTypes() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var types []string
	for _, queued := range s.messages {
		types = append(types, queued.messageType)
	}
	return types
}

func (s *Socket) takeMessage(messageType string) []byte {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	index := slices.IndexFunc(s.messages, func(queued message) bool { return queued.messageType == messageType })
	if index < 0 {
		return nil
	}
	payload := s.messages[index].payload
	s.messages = slices.Delete(s.messages, index, index+1)
	return payload
}

func decodeMessage[T any](s *Socket, payload []byte) T {
	s.t.Helper()
	require.NoError(s.t, GetContract(s.t).validateJSON(s.schemaName, payload))
	var value T
	require.NoError(s.t, json.Unmarshal(payload, &value))
	return value
}
