// Package broker carries live messages between connections, within one instance or across several.
package broker

import (
	"context"
	"errors"
)

// SubjectResync receives an empty message when earlier messages may have been lost. Subscribers
// then reload from the database whatever they keep current through the broker.
const SubjectResync = "resync"

// ErrNoResponder means that a request was not delivered, because no reachable instance responds
// to its subject.
var ErrNoResponder = errors.New("no responder")

// Handler receives a published payload. It must neither block nor modify the payload.
type Handler func(payload []byte)

// Responder answers a request. It may block, and may be called concurrently.
type Responder func(payload []byte) []byte

// Broker delivers each message at most once, in the order in which one goroutine published them.
// A subject is a dot-separated list of tokens without spaces or wildcards.
type Broker interface {
	// Publish delivers payload to every subscriber of subject. Subscribers on this instance
	// receive it before Publish returns. The caller must not modify payload afterwards.
	Publish(subject string, payload []byte)
	// Subscribe registers handler. A delivery in progress may still arrive after unsubscribe.
	Subscribe(subject string, handler Handler) (unsubscribe func())
	// Request returns the answer of the responder of subject, or ErrNoResponder.
	Request(ctx context.Context, subject string, payload []byte) ([]byte, error)
	// Respond registers responder. On one instance, the newest responder of a subject answers.
	Respond(subject string, responder Responder) (unsubscribe func())
}
