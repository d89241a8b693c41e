package socket

import (
	"sync"
	"time"
)

// Batch holds routine payloads back briefly and then starts the writers of all their sockets
// together. Waking a thread costs more than the write that it performs, so sharing one wake-up
// among many writes saves CPU. Any other message on a socket takes the waiting payloads with it.
type Batch struct {
	delay time.Duration

	mutex   sync.Mutex
	sockets []*Socket
}

// NewBatch returns a Batch that holds a payload for at most delay, on the system clock.
func NewBatch(delay time.Duration) *Batch {
	return &Batch{delay: delay}
}

// SendLatest is Socket.SendLatest with the delay of the batch.
func (b *Batch) SendLatest(target *Socket, key string, payload []byte) (hasReplaced bool) {
	hasReplaced = target.queueLatest(key, payload)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if len(b.sockets) == 0 {
		time.AfterFunc(b.delay, b.flushSockets)
	}
	b.sockets = append(b.sockets, target)
	return hasReplaced
}

func (b *Batch) flushSockets() {
	b.mutex.Lock()
	sockets := b.sockets
	b.sockets = nil
	b.mutex.Unlock()
	for _, target := range sockets {
		target.Flush()
	}
}
