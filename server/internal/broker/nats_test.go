package broker

import (
	"log/slog"
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/test/testnats"
)

// stalledDialer is a network partition: each dial reports its address and waits for the end of the test.
type stalledDialer struct {
	t         *testing.T
	addresses chan string
}

func (d stalledDialer) Dial(_, address string) (net.Conn, error) {
	select {
	case d.addresses <- address:
	case <-d.t.Context().Done():
	}
	<-d.t.Context().Done()
	return nil, d.t.Context().Err()
}

func TestStalledReconnectDelaysNoLocalMessage(t *testing.T) {
	instance := connectNATS(t, testnats.Start(t))
	payloads := subscribe(t, instance, "frames")
	dialer := stalledDialer{t, make(chan string)}
	instance.connection.Opts.CustomDialer = dialer
	require.NoError(t, instance.connection.ForceReconnect())
	receive(t, dialer.addresses)

	go func() {
		instance.Publish("frames", []byte("first"))
		instance.Publish("frames", []byte("second"))
	}()

	assert.Equal(t, "first", receive(t, payloads))
	assert.Equal(t, "second", receive(t, payloads))
}

func TestFullOutboxResyncsTheOtherInstances(t *testing.T) {
	address := testnats.Start(t)
	resyncs := subscribe(t, connectNATS(t, address), SubjectResync)
	outbox := newNATSOutbox(connectNATS(t, address).connection)
	for range outboxCapacity + 1 {
		outbox.add("unused", nil)
	}
	closed := make(chan struct{})
	close(closed)

	outbox.run(closed)

	assert.Empty(t, receive(t, resyncs))
}

func TestCloseSendsTheQueuedMessages(t *testing.T) {
	address := testnats.Start(t)
	payloads := subscribe(t, connectNATS(t, address), "revoked")
	sender, err := ConnectNATS("nats://"+address, slog.New(slog.DiscardHandler))
	require.NoError(t, err)

	sender.Publish("revoked", []byte("session"))
	sender.Close()

	assert.Equal(t, "session", receive(t, payloads))
}
