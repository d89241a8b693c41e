package broker

import (
	"slices"
	"sync"
)

// registry maps subjects to callbacks. Its slices are replaced and never modified, so a caller
// runs the callbacks without holding the lock.
type registry[T any] struct {
	mutex   sync.RWMutex
	entries map[string][]*T
}

func (r *registry[T]) add(subject string, callback T) (remove func()) {
	entry := &callback
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.entries == nil {
		r.entries = map[string][]*T{}
	}
	r.entries[subject] = append(slices.Clone(r.entries[subject]), entry)
	return func() { r.remove(subject, entry) }
}

func (r *registry[T]) remove(subject string, entry *T) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	remaining := slices.DeleteFunc(slices.Clone(r.entries[subject]), func(other *T) bool { return other == entry })
	if len(remaining) == 0 {
		delete(r.entries, subject)
		return
	}
	r.entries[subject] = remaining
}

func (r *registry[T]) list(subject string) []*T {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return r.entries[subject]
}
