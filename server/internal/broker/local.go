package broker

import "context"

// Local is the Broker of a single instance. It calls handlers and responders on the caller's goroutine.
type Local struct {
	handlers   registry[Handler]
	responders registry[Responder]
}

// NewLocal returns a Local without subscriptions.
func NewLocal() *Local {
	return &Local{}
}

// Publish implements Broker.
func (l *Local) Publish(subject string, payload []byte) {
	for _, handler := range l.handlers.list(subject) {
		(*handler)(payload)
	}
}

// Subscribe implements Broker.
func (l *Local) Subscribe(subject string, handler Handler) func() {
	return l.handlers.add(subject, handler)
}

// Request implements Broker.
func (l *Local) Request(_ context.Context, subject string, payload []byte) ([]byte, error) {
	responders := l.responders.list(subject)
	if len(responders) == 0 {
		return nil, ErrNoResponder
	}
	newest := *responders[len(responders)-1]
	return newest(payload), nil
}

// Respond implements Broker.
func (l *Local) Respond(subject string, responder Responder) func() {
	return l.responders.add(subject, responder)
}
