package socket

import (
	"time"

	"github.com/fasthttp/websocket"
)

// StartHeartbeat ends the greeting timeout. From then on a silent peer gets a ping frame, and is
// closed when it stays silent.
func (s *Socket) StartHeartbeat() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.closeCode == 0 {
		s.timer.Stop()
		s.timer = time.AfterFunc(s.timeouts.Heartbeat, s.checkHeartbeat)
	}
}

func (s *Socket) checkHeartbeat() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	switch {
	case s.closeCode != 0:
		return
	case s.hasReceived.Swap(false):
		s.isAwaitingPong = false
	case s.isAwaitingPong:
		s.closeLocked(CloseTimeout, "no answer to ping")
		return
	default:
		s.isAwaitingPong = true
		s.sendControlLocked(websocket.PingMessage, nil)
	}
	s.timer.Reset(s.timeouts.Heartbeat)
}
