package mail

import (
	"context"
	"log/slog"
	"sync"
	"time"
)

const (
	queueCapacity = 1024
	workerCount   = 8
	maxAttempts   = 4
	// firstRetryDelay doubles with each further attempt.
	firstRetryDelay = 2 * time.Second
	drainTimeout    = 5 * time.Second
)

// Message is a plain-text email.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Queue sends short-lived messages outside the request that caused them. It keeps them in memory only.
type Queue struct {
	sender   *Sender
	logger   *slog.Logger
	messages chan Message
}

// NewQueue returns a Queue that sends through sender while Run is running.
func NewQueue(sender *Sender, logger *slog.Logger) *Queue {
	return &Queue{sender: sender, logger: logger, messages: make(chan Message, queueCapacity)}
}

// Enqueue accepts message without blocking, and returns false when the queue is full.
func (q *Queue) Enqueue(message Message) bool {
	select {
	case q.messages <- message:
		return true
	default:
		return false
	}
}

// Run sends messages until ctx is cancelled, then tries the queued ones for up to drainTimeout.
func (q *Queue) Run(ctx context.Context) {
	sendCtx, cancelSends := context.WithCancel(context.WithoutCancel(ctx))
	defer cancelSends()
	var workers sync.WaitGroup
	for range workerCount {
		workers.Go(func() {
			for message, ok := q.receive(ctx); ok; message, ok = q.receive(ctx) {
				q.sendWithRetries(sendCtx, message, ctx.Done())
			}
		})
	}
	<-ctx.Done()
	defer time.AfterFunc(drainTimeout, cancelSends).Stop()
	workers.Wait()
}

// receive returns false once ctx is cancelled and the queue is empty.
func (q *Queue) receive(ctx context.Context) (Message, bool) {
	select {
	case message := <-q.messages:
		return message, true
	case <-ctx.Done():
	}
	select {
	case message := <-q.messages:
		return message, true
	default:
		return Message{}, false
	}
}

func (q *Queue) sendWithRetries(ctx context.Context, message Message, stopRetries <-chan struct{}) {
	for attempt := 1; ; attempt++ {
		err := q.sender.Send(ctx, message.To, message.Subject, message.Text)
		if err == nil {
			return
		}
		q.logger.Error("sending email failed", "attempt", attempt, "error", err)
		if attempt == maxAttempts {
			return
		}
		select {
		case <-time.After(firstRetryDelay << (attempt - 1)):
		case <-stopRetries:
			return
		}
	}
}
