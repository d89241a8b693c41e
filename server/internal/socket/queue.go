package socket

import (
	"slices"
	"time"

	"github.com/fasthttp/websocket"
)

const (
	maxQueueLength = 512
	// maxOptionalQueueLength leaves room for the messages whose overflow closes the socket.
	maxOptionalQueueLength = maxQueueLength / 2
)

type entry struct {
	frameType int
	// key is empty unless a newer payload with the same key may replace this one.
	key     string
	payload []byte
}

// Send queues payload and never blocks. It closes a socket whose peer has let the queue fill up.
func (s *Socket) Send(payload []byte) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.sendLocked("", payload)
}

// TrySend queues payload, or returns false without closing the socket when the queue is long.
func (s *Socket) TrySend(payload []byte) bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return len(s.queue) < maxOptionalQueueLength && s.sendLocked("", payload)
}

// SendLatest is Send for a payload that makes the queued one with the same key obsolete. It takes
// that one's position, so it is never overtaken by a message that was queued after either of them.
func (s *Socket) SendLatest(key string, payload []byte) (hasReplaced bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for index := range s.queue {
		if s.queue[index].key == key {
			s.queue[index].payload = payload
			return true
		}
	}
	s.sendLocked(key, payload)
	return false
}

func (s *Socket) sendLocked(key string, payload []byte) bool {
	if len(s.queue) >= maxQueueLength {
		s.closeLocked(CloseTimeout, "the send queue is full")
	}
	if s.closeCode != 0 {
		return false
	}
	s.appendLocked(entry{frameType: websocket.TextMessage, key: key, payload: payload})
	return true
}

// appendLocked starts a writer when none is running, so an idle socket costs no second goroutine.
func (s *Socket) appendLocked(next entry) {
	s.queue = append(s.queue, next)
	if !s.isWriting {
		s.isWriting = true
		s.writer.Go(s.writeQueue)
	}
}

func (s *Socket) writeQueue() {
	for {
		next, timeout, ok := s.takeNext()
		if !ok {
			return
		}
		// After a failure the library refuses every further write at once, which empties the queue.
		_ = s.conn.SetWriteDeadline(time.Now().Add(timeout))
		if err := s.conn.WriteMessage(next.frameType, next.payload); err != nil {
			s.Close(websocket.CloseAbnormalClosure, "")
		}
	}
}

// takeNext returns the oldest entry and its write timeout. On an empty queue it ends the writer.
func (s *Socket) takeNext() (next entry, timeout time.Duration, ok bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.queue) == 0 {
		s.isWriting = false
		return entry{}, 0, false
	}
	next = s.queue[0]
	s.queue = slices.Delete(s.queue, 0, 1)
	if s.closeCode != 0 {
		return next, closeTimeout, true
	}
	return next, s.timeouts.Write, true
}
