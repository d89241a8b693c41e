package socket_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/socket"
)

// neverDelay outlasts the test, so a payload that arrives did not wait for its batch.
const neverDelay = time.Hour

func TestBatchWritesToEverySocketAfterItsDelay(t *testing.T) {
	batch := socket.NewBatch(time.Millisecond)
	firstEnd, firstPeer, _ := connect(t, getLongTimeouts())
	secondEnd, secondPeer, _ := connect(t, getLongTimeouts())

	for _, frame := range []string{"first batch", "next batch"} {
		batch.SendLatest(firstEnd, "a", []byte(frame))
		batch.SendLatest(secondEnd, "a", []byte(frame))

		assert.Equal(t, []string{frame, frame}, []string{readText(t, firstPeer), readText(t, secondPeer)})
	}
}

func TestAnotherMessageIsNotDelayedByABatchAndFollowsItsFrame(t *testing.T) {
	serverEnd, peer, _ := connect(t, getLongTimeouts())

	socket.NewBatch(neverDelay).SendLatest(serverEnd, "a", []byte("frame"))
	serverEnd.Send([]byte("notification"))

	assert.Equal(t, []string{"frame", "notification"}, []string{readText(t, peer), readText(t, peer)})
}

func TestFlushWritesABatchedFrameAtOnce(t *testing.T) {
	serverEnd, peer, _ := connect(t, getLongTimeouts())

	socket.NewBatch(neverDelay).SendLatest(serverEnd, "a", []byte("frame"))
	serverEnd.Flush()

	assert.Equal(t, "frame", readText(t, peer))
}

func TestAPeerThatKeepsUpLosesNoFrameToABatch(t *testing.T) {
	batch := socket.NewBatch(neverDelay)
	serverEnd, peer, _ := connect(t, getLongTimeouts())

	batch.SendLatest(serverEnd, "a", []byte("first"))
	batch.SendLatest(serverEnd, "a", []byte("second"))

	assert.Equal(t, []string{"first", "second"}, []string{readText(t, peer), readText(t, peer)})
}

func TestAPeerThatNeverReadsDoesNotHoldUpItsBatch(t *testing.T) {
	batch := socket.NewBatch(50 * time.Millisecond)
	stalledEnd, _, _ := connect(t, socket.Timeouts{Greeting: neverDelay, Heartbeat: neverDelay, Write: neverDelay})
	serverEnd, peer, _ := connect(t, getLongTimeouts())

	batch.SendLatest(stalledEnd, "a", make([]byte, 32<<20))
	batch.SendLatest(serverEnd, "a", []byte("frame"))

	assert.Equal(t, "frame", readText(t, peer))
}
