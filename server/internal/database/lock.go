package database

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"gorm.io/gorm"
)

// ErrLockHeld means that another connection kept the lock for the whole wait.
var ErrLockHeld = errors.New("lock is held by another connection")

// MySQL lock names are server-wide and at most 64 characters long, so the name is hashed with the
// name of the database.
const lockNameSQL = "SHA2(CONCAT(DATABASE(), ':', ?), 224)"

const releaseTimeout = 5 * time.Second

// WithLock runs fn while it holds the named lock, which it waits for up to maxWait.
// The lock occupies one pooled connection, and MySQL releases it if the process dies.
func WithLock(ctx context.Context, db *gorm.DB, name string, maxWait time.Duration, fn func() error) error {
	return db.WithContext(ctx).Connection(func(connection *gorm.DB) (err error) {
		// WithContext starts a session, without which the statements below would share their state.
		connection = connection.WithContext(ctx)
		var isAcquired bool
		err = connection.Raw("SELECT GET_LOCK("+lockNameSQL+", ?) <=> 1", name, int(maxWait.Seconds())).
			Scan(&isAcquired).Error
		if err != nil {
			return fmt.Errorf("acquire lock %q: %w", name, err)
		}
		if !isAcquired {
			return fmt.Errorf("acquire lock %q: %w", name, ErrLockHeld)
		}
		defer func() { err = errors.Join(err, releaseLock(ctx, connection, name)) }()
		defer keepAlive(connection)()
		return fn()
	})
}

// keepAlive keeps MySQL from closing connection as idle, which would release its lock.
func keepAlive(connection *gorm.DB) (stop func()) {
	stopped := make(chan struct{})
	var pinger sync.WaitGroup
	pinger.Go(func() {
		for {
			select {
			case <-stopped:
				return
			case <-time.After(maxIdleTime):
				// A lost connection is reported when the lock is released.
				connection.Exec("DO 1")
			}
		}
	})
	return func() {
		close(stopped)
		pinger.Wait()
	}
}

// releaseLock ignores the cancellation of ctx, because the connection returns to the pool.
func releaseLock(ctx context.Context, connection *gorm.DB, name string) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), releaseTimeout)
	defer cancel()
	return connection.WithContext(ctx).Exec("DO RELEASE_LOCK("+lockNameSQL+")", name).Error
}
