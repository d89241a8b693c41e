package push

import (
	"slices"
	"sync"
)

// SendFunc queues a notification on a phone's socket without blocking. It
// returns false when the queue is full; the notification is then offered again.
type SendFunc func(Notification) bool

// listener is the open socket of one device.
type listener struct {
	recipient recipient
	send      SendFunc
	// sentIDs holds the unacknowledged notifications that this socket has received.
	// Only the dispatcher's goroutine uses it.
	sentIDs []string
}

// sendPending sends those of pending that the socket has not received, and reports whether it accepted all.
func (l *listener) sendPending(pending []Notification) bool {
	var sentIDs []string
	isComplete := true
	for _, notification := range pending {
		if slices.Contains(l.sentIDs, notification.ID) || (isComplete && l.send(notification)) {
			sentIDs = append(sentIDs, notification.ID)
		} else {
			isComplete = false
		}
	}
	l.sentIDs = sentIDs
	return isComplete
}

// listenerSet holds this instance's listeners. A listener is dirty while the
// database may hold a delivery that it has not received.
type listenerSet struct {
	mutex    sync.Mutex
	byUserID map[string][]*listener
	dirty    map[*listener]struct{}
}

func newListenerSet() *listenerSet {
	return &listenerSet{byUserID: map[string][]*listener{}, dirty: map[*listener]struct{}{}}
}

func (s *listenerSet) add(added *listener) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	userID := added.recipient.userID
	s.byUserID[userID] = append(s.byUserID[userID], added)
	s.dirty[added] = struct{}{}
}

func (s *listenerSet) remove(removed *listener) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	userID := removed.recipient.userID
	s.byUserID[userID] = slices.DeleteFunc(s.byUserID[userID], func(l *listener) bool { return l == removed })
	if len(s.byUserID[userID]) == 0 {
		delete(s.byUserID, userID)
	}
	delete(s.dirty, removed)
}

// markDirty marks every listener of userID.
func (s *listenerSet) markDirty(userID string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, marked := range s.byUserID[userID] {
		s.dirty[marked] = struct{}{}
	}
}

// takeDirty returns the dirty listeners and clears their marks.
func (s *listenerSet) takeDirty() []*listener {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	taken := make([]*listener, 0, len(s.dirty))
	for dirty := range s.dirty {
		taken = append(taken, dirty)
	}
	clear(s.dirty)
	return taken
}
