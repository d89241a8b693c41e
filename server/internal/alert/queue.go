package alert

import "sync"

// transitionQueue holds transitions in order until the database has them. It
// never drops one; a rule adds at most a firing and a re-arming per 15 minutes.
type transitionQueue struct {
	mutex   sync.Mutex
	pending []transition
	wakeUp  chan struct{}
}

func newTransitionQueue() *transitionQueue {
	return &transitionQueue{wakeUp: make(chan struct{}, 1)}
}

func (q *transitionQueue) add(transitions []transition) {
	q.mutex.Lock()
	q.pending = append(q.pending, transitions...)
	q.mutex.Unlock()
	select {
	case q.wakeUp <- struct{}{}:
	default:
	}
}

// drain passes the transitions to store in order. After an error, the one that failed stays first.
func (q *transitionQueue) drain(store func(transition) error) error {
	q.mutex.Lock()
	taken := q.pending
	q.pending = nil
	q.mutex.Unlock()

	for index, change := range taken {
		if err := store(change); err != nil {
			q.mutex.Lock()
			defer q.mutex.Unlock()
			q.pending = append(taken[index:], q.pending...)
			return err
		}
	}
	return nil
}
