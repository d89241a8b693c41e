package socket

import (
	"sync"
	"time"
)

// maxInlineDuration is how long a slow peer can delay the sockets that follow it in a batch.
const maxInlineDuration = 10 * time.Millisecond

// Batch holds routine payloads back briefly and then writes them to all their sockets from one
// goroutine. Waking a thread costs more than the write that it performs, so sharing one wake-up
// among many writes saves CPU. Any other message on a socket takes the waiting payloads with it.
type Batch struct {
	delay time.Duration

	mutex   sync.Mutex
	sockets []*Socket
}

// NewBatch returns a Batch that starts writing a payload after at most delay, on the system clock.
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
	b.sockets = make([]*Socket, 0, len(sockets))
	b.mutex.Unlock()
	// When one goroutine is too slow or blocked, each remaining socket gets a writer of its own.
	handover := time.AfterFunc(maxInlineDuration, func() {
		for _, target := range sockets {
			target.Flush()
		}
	})
	defer handover.Stop()
	for _, target := range sockets {
		target.flushInline()
	}
}
