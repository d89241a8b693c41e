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
	hasReplaced = s.queueLatest(key, payload)
	s.Flush()
	return hasReplaced
}

// queueLatest is SendLatest without starting the writer. It replaces only a payload that a busy
// writer has not reached; one that merely waits for its Batch is sent, and payload after it.
func (s *Socket) queueLatest(key string, payload []byte) (hasReplaced bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for index, queued := range slices.Backward(s.queue) {
		if queued.key != key {
			continue
		}
		if s.isWriting {
			s.queue[index].payload = payload
			return true
		}
		s.sendLocked(key, payload)
		return false
	}
	s.queueLocked(key, payload)
	return false
}

// Flush starts writing the payloads that wait for a Batch.
func (s *Socket) Flush() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.needsWriterLocked() {
		s.startWriterLocked()
	}
}

// flushInline is Flush with the calling goroutine as the writer, so a slow peer blocks it.
func (s *Socket) flushInline() {
	s.mutex.Lock()
	if !s.needsWriterLocked() {
		s.mutex.Unlock()
		return
	}
	s.isWriting = true
	s.writer.Add(1)
	s.mutex.Unlock()
	defer s.writer.Done()
	s.writeQueue()
}

func (s *Socket) needsWriterLocked() bool {
	return s.closeCode == 0 && len(s.queue) > 0 && !s.isWriting
}

func (s *Socket) sendLocked(key string, payload []byte) bool {
	isQueued := s.queueLocked(key, payload)
	if isQueued {
		s.startWriterLocked()
	}
	return isQueued
}

func (s *Socket) queueLocked(key string, payload []byte) bool {
	if len(s.queue) >= maxQueueLength {
		s.closeLocked(CloseTimeout, "the send queue is full")
	}
	if s.closeCode != 0 {
		return false
	}
	s.queue = append(s.queue, entry{frameType: websocket.TextMessage, key: key, payload: payload})
	return true
}

func (s *Socket) sendControlLocked(frameType int, payload []byte) {
	s.queue = append(s.queue, entry{frameType: frameType, payload: payload})
	s.startWriterLocked()
}

// startWriterLocked starts a writer when none is running, so an idle socket costs no second goroutine.
func (s *Socket) startWriterLocked() {
	if !s.isWriting {
		s.isWriting = true
		s.writer.Go(s.writeQueue)
	}
}

func (s *Socket) writeQueue() {
	for {
		next, deadline, ok := s.takeNext()
		if !ok {
			return
		}
		// After a failure the library refuses every further write at once, which empties the queue.
		_ = s.conn.SetWriteDeadline(deadline)
		if err := s.conn.WriteMessage(next.frameType, next.payload); err != nil {
			s.Close(websocket.CloseAbnormalClosure, "")
		}
	}
}

// takeNext returns the oldest entry and its write deadline. On an empty queue it ends the writer.
func (s *Socket) takeNext() (next entry, deadline time.Time, ok bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.queue) == 0 {
		s.isWriting = false
		return entry{}, time.Time{}, false
	}
	next = s.queue[0]
	s.queue = slices.Delete(s.queue, 0, 1)
	if s.closeCode != 0 {
		return next, s.closeDeadline, true
	}
	return next, time.Now().Add(s.timeouts.Write), true
}
