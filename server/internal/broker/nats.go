package broker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/nats-io/nats.go"
)

const (
	// subjectPrefix lets a NATS server be shared with other applications.
	subjectPrefix    = "wattkeep."
	inboxCapacity    = 32768
	reconnectWait    = 500 * time.Millisecond
	natsPingPeriod   = 5 * time.Second
	natsWriteWait    = 2 * time.Second
	disableBuffering = -1
)

// NATS is the Broker of several instances. Messages within one instance never pass through the
// NATS server, and Publish never waits for it, so they are unaffected by its outage.
type NATS struct {
	local      *Local
	connection *nats.Conn
	logger     *slog.Logger
	// inbox is shared by all subscriptions, which keeps the order of messages across subjects.
	inbox      chan *nats.Msg
	outbox     *natsOutbox
	closed     chan struct{}
	goroutines sync.WaitGroup

	mutex     sync.Mutex
	interests map[string]*interest
}

// interest is the one NATS subscription that all local subscribers of a subject share.
type interest struct {
	subscription   *nats.Subscription
	referenceCount int
}

// ConnectNATS connects to the NATS servers at url, and reconnects for as long as it is open.
func ConnectNATS(url string, logger *slog.Logger) (*NATS, error) {
	n := &NATS{
		local:     NewLocal(),
		logger:    logger,
		inbox:     make(chan *nats.Msg, inboxCapacity),
		closed:    make(chan struct{}),
		interests: map[string]*interest{},
	}
	connection, err := nats.Connect(url,
		nats.NoEcho(),
		nats.MaxReconnects(-1),
		nats.ReconnectWait(reconnectWait),
		nats.PingInterval(natsPingPeriod),
		nats.FlusherTimeout(natsWriteWait),
		nats.ReconnectOnFlusherError(),
		// A command or a frame must not be delivered late, after the outage.
		nats.ReconnectBufSize(disableBuffering),
		nats.NoCallbacksAfterClientClose(),
		nats.DisconnectErrHandler(func(_ *nats.Conn, err error) { logger.Warn("NATS disconnected", "error", err) }),
		nats.ReconnectHandler(n.handleReconnect),
		nats.ErrorHandler(n.handleError),
	)
	if err != nil {
		return nil, fmt.Errorf("connect to NATS: %w", err)
	}
	n.connection, n.outbox = connection, newNATSOutbox(connection)
	n.goroutines.Go(n.dispatchMessages)
	n.goroutines.Go(func() { n.outbox.run(n.closed) })
	return n, nil
}

// Close sends the queued messages, waits for the responders that are running and disconnects.
func (n *NATS) Close() {
	close(n.closed)
	n.goroutines.Wait()
	n.connection.Close()
}

// Publish implements Broker.
func (n *NATS) Publish(subject string, payload []byte) {
	n.local.Publish(subject, payload)
	n.outbox.add(subjectPrefix+subject, payload)
}

// Subscribe implements Broker.
func (n *NATS) Subscribe(subject string, handler Handler) func() {
	return n.addInterest(subject, n.local.Subscribe(subject, handler))
}

// Request implements Broker.
func (n *NATS) Request(ctx context.Context, subject string, payload []byte) ([]byte, error) {
	if answer, err := n.local.Request(ctx, subject, payload); err == nil {
		return answer, nil
	}
	reply, err := n.connection.RequestWithContext(ctx, subjectPrefix+subject, payload)
	if errors.Is(err, nats.ErrNoResponders) || errors.Is(err, nats.ErrReconnectBufExceeded) {
		return nil, ErrNoResponder
	}
	if err != nil {
		return nil, fmt.Errorf("request %s: %w", subject, err)
	}
	return reply.Data, nil
}

// Respond implements Broker.
func (n *NATS) Respond(subject string, responder Responder) func() {
	return n.addInterest(subject, n.local.Respond(subject, responder))
}

func (n *NATS) addInterest(subject string, unsubscribeLocally func()) (unsubscribe func()) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	shared := n.interests[subject]
	if shared == nil {
		subscription, err := n.connection.ChanSubscribe(subjectPrefix+subject, n.inbox)
		if err != nil {
			n.logger.Error("NATS subscription failed", "subject", subject, "error", err)
			return unsubscribeLocally
		}
		shared = &interest{subscription: subscription}
		n.interests[subject] = shared
	}
	shared.referenceCount++
	return sync.OnceFunc(func() {
		unsubscribeLocally()
		n.removeInterest(subject, shared)
	})
}

func (n *NATS) removeInterest(subject string, shared *interest) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	shared.referenceCount--
	if shared.referenceCount == 0 {
		delete(n.interests, subject)
		// Unsubscribing fails only on a closed connection, which has no subscriptions.
		_ = shared.subscription.Unsubscribe()
	}
}

func (n *NATS) dispatchMessages() {
	for {
		select {
		case <-n.closed:
			return
		case message := <-n.inbox:
			subject := strings.TrimPrefix(message.Subject, subjectPrefix)
			if message.Reply == "" {
				n.local.Publish(subject, message.Data)
			} else {
				n.goroutines.Go(func() { n.answerRequest(subject, message) })
			}
		}
	}
}

// answerRequest leaves the requester to its timeout when the responder or the connection is gone.
func (n *NATS) answerRequest(subject string, request *nats.Msg) {
	if answer, err := n.local.Request(context.Background(), subject, request.Data); err == nil {
		n.outbox.add(request.Reply, answer)
	}
}

// handleReconnect resyncs every instance, because the others missed what this one published.
func (n *NATS) handleReconnect(connection *nats.Conn) {
	n.logger.Info("NATS reconnected")
	n.local.Publish(SubjectResync, nil)
	_ = connection.Publish(subjectPrefix+SubjectResync, nil)
}

func (n *NATS) handleError(_ *nats.Conn, _ *nats.Subscription, err error) {
	n.logger.Warn("NATS reported an error", "error", err)
	if errors.Is(err, nats.ErrSlowConsumer) {
		n.local.Publish(SubjectResync, nil)
	}
}
