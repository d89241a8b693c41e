package mail_test

import (
	"context"
	"log/slog"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wattkeep/server/internal/config"
	"wattkeep/server/internal/mail"
	"wattkeep/server/test/harness"
)

const recipient = "owner@example.com"

func newSender(t *testing.T, address, tlsMode string) *mail.Sender {
	sender, err := mail.NewSender(config.SMTP{Addr: address, TLS: tlsMode, From: "wattkeep@example.com"})
	require.NoError(t, err)
	return sender
}

func newQueueWithMessage(t *testing.T, address string) *mail.Queue {
	queue := mail.NewQueue(newSender(t, address, "none"), slog.New(slog.DiscardHandler))
	require.True(t, queue.Enqueue(mail.Message{To: recipient, Subject: "Code", Text: "123456"}))
	return queue
}

func TestTLSModesNeverFallBackToPlainText(t *testing.T) {
	inbox := harness.StartInbox(t)

	for _, tlsMode := range []string{"starttls", "tls"} {
		require.Error(t, newSender(t, inbox.Addr, tlsMode).Send(t.Context(), recipient, "Code", "123456"), tlsMode)
	}

	assert.Empty(t, inbox.List(recipient))
}

func TestQueueRetriesAfterAnSMTPOutage(t *testing.T) {
	inbox := harness.StartInbox(t)
	proxy := harness.StartProxy(t, inbox.Addr)
	proxy.SetState(harness.ProxyResetting)
	queue := newQueueWithMessage(t, proxy.GetAddress())
	var running sync.WaitGroup
	running.Go(func() { queue.Run(t.Context()) })
	t.Cleanup(running.Wait)

	harness.WaitUntil(t, "the first attempt fails", func() bool { return proxy.GetLostCount() > 0 })
	proxy.SetState(harness.ProxyForwarding)

	assert.Equal(t, "Code", inbox.Take(recipient).Subject)
}

func TestQueueSendsItsMessagesAtShutdown(t *testing.T) {
	inbox := harness.StartInbox(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	newQueueWithMessage(t, inbox.Addr).Run(ctx)

	assert.Len(t, inbox.List(recipient), 1)
}
