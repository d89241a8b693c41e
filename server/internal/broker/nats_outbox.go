package broker

import (
	"sync/atomic"

	"github.com/nats-io/nats.go"
)

const outboxCapacity = 32768

// natsOutbox publishes on a goroutine of its own. The client library holds its lock during each
// reconnect attempt and each blocked write, so its Publish waits for seconds in a network partition.
type natsOutbox struct {
	connection *nats.Conn
	messages   chan outgoingMessage
	hasDropped atomic.Bool
}

type outgoingMessage struct {
	subject string
	payload []byte
}

func newNATSOutbox(connection *nats.Conn) *natsOutbox {
	return &natsOutbox{connection: connection, messages: make(chan outgoingMessage, outboxCapacity)}
}

// add never blocks. It drops the message when the outbox is full.
func (o *natsOutbox) add(subject string, payload []byte) {
	select {
	case o.messages <- outgoingMessage{subject, payload}:
	default:
		o.hasDropped.Store(true)
	}
}

// run publishes messages until closed is closed, and then those that remain.
func (o *natsOutbox) run(closed <-chan struct{}) {
	for {
		select {
		case message := <-o.messages:
			o.publishMessage(message)
		case <-closed:
			for len(o.messages) > 0 {
				o.publishMessage(<-o.messages)
			}
			return
		}
	}
}

// publishMessage ignores errors: publishing fails only when the connection is lost, and the
// reconnect triggers SubjectResync.
func (o *natsOutbox) publishMessage(message outgoingMessage) {
	_ = o.connection.Publish(message.subject, message.payload)
	if len(o.messages) == 0 && o.hasDropped.Swap(false) {
		_ = o.connection.Publish(subjectPrefix+SubjectResync, nil)
	}
}
