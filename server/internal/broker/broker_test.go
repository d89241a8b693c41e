package broker

import (
	"context"
	"log/slog"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"wattkeep/server/test/testnats"
)

const timeout = 30 * time.Second

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

// runOnEveryBroker runs test within one instance of each implementation, and across two NATS instances.
func runOnEveryBroker(t *testing.T, test func(t *testing.T, sender, receiver Broker)) {
	t.Run("local", func(t *testing.T) {
		local := NewLocal()
		test(t, local, local)
	})
	t.Run("NATS within an instance", func(t *testing.T) {
		instance := connectNATS(t, testnats.Start(t))
		test(t, instance, instance)
	})
	t.Run("NATS across instances", func(t *testing.T) {
		address := testnats.Start(t)
		test(t, connectNATS(t, address), connectNATS(t, address))
	})
}

func connectNATS(t *testing.T, address string) *NATS {
	instance, err := ConnectNATS("nats://"+address, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	t.Cleanup(instance.Close)
	return instance
}

// flushSubscriptions returns when the NATS server, if there is one, knows the subscriptions of receiver.
func flushSubscriptions(t *testing.T, receiver Broker) {
	_, err := sendRequest(t, receiver, "unused", "")
	require.ErrorIs(t, err, ErrNoResponder)
}

func sendRequest(t *testing.T, sender Broker, subject, payload string) (string, error) {
	ctx, cancel := context.WithTimeout(t.Context(), timeout)
	defer cancel()
	answer, err := sender.Request(ctx, subject, []byte(payload))
	return string(answer), err
}

func subscribe(t *testing.T, receiver Broker, subjects ...string) <-chan string {
	payloads := make(chan string, 1000)
	for _, subject := range subjects {
		receiver.Subscribe(subject, func(payload []byte) { payloads <- string(payload) })
	}
	flushSubscriptions(t, receiver)
	return payloads
}

func receive(t *testing.T, payloads <-chan string) string {
	select {
	case payload := <-payloads:
		return payload
	case <-time.After(timeout):
		require.FailNow(t, "no message arrived")
		return ""
	}
}

func TestEverySubscriberReceivesOnlyItsSubjectOnce(t *testing.T) {
	runOnEveryBroker(t, func(t *testing.T, sender, receiver Broker) {
		subscribers := []<-chan string{subscribe(t, receiver, "station.a"), subscribe(t, receiver, "station.a")}

		sender.Publish("station.a", []byte("first"))
		sender.Publish("station.b", []byte("other"))
		sender.Publish("station.a", []byte("second"))

		for _, payloads := range subscribers {
			assert.Equal(t, "first", receive(t, payloads))
			assert.Equal(t, "second", receive(t, payloads))
		}
	})
}

func TestOrderIsKeptAcrossSubjects(t *testing.T) {
	runOnEveryBroker(t, func(t *testing.T, sender, receiver Broker) {
		subjects := []string{"frames", "results"}
		payloads := subscribe(t, receiver, subjects...)

		for index := range 500 {
			sender.Publish(subjects[index%2], []byte(strconv.Itoa(index)))
		}

		for index := range 500 {
			require.Equal(t, strconv.Itoa(index), receive(t, payloads))
		}
	})
}

func TestUnsubscribingTwiceEndsOnlyThatSubscription(t *testing.T) {
	runOnEveryBroker(t, func(t *testing.T, sender, receiver Broker) {
		unsubscribe := receiver.Subscribe("station.a", func([]byte) { t.Error("delivered after unsubscribe") })
		remaining := subscribe(t, receiver, "station.a")

		unsubscribe()
		unsubscribe()
		flushSubscriptions(t, receiver)
		sender.Publish("station.a", []byte("frame"))

		assert.Equal(t, "frame", receive(t, remaining))
	})
}

func TestNewestResponderAnswersUntilItUnsubscribes(t *testing.T) {
	runOnEveryBroker(t, func(t *testing.T, sender, receiver Broker) {
		removeOlder := receiver.Respond("state", func([]byte) []byte { return []byte("older") })
		removeNewer := receiver.Respond("state", func(payload []byte) []byte { return append([]byte("newer "), payload...) })
		flushSubscriptions(t, receiver)

		answer, err := sendRequest(t, sender, "state", "request")
		require.NoError(t, err)
		assert.Equal(t, "newer request", answer)

		removeOlder()
		removeNewer()
		flushSubscriptions(t, receiver)
		_, err = sendRequest(t, sender, "state", "")
		assert.ErrorIs(t, err, ErrNoResponder)
	})
}

func TestBlockedResponderDelaysNoMessage(t *testing.T) {
	runOnEveryBroker(t, func(t *testing.T, sender, receiver Broker) {
		payloads := subscribe(t, receiver, "frames")
		receiver.Respond("reload", func([]byte) []byte {
			sender.Publish("frames", []byte("frame"))
			return []byte(<-payloads)
		})
		flushSubscriptions(t, receiver)

		answer, err := sendRequest(t, sender, "reload", "")

		require.NoError(t, err)
		assert.Equal(t, "frame", answer)
	})
}
