// Package database opens MySQL, migrates its schema and provides named locks.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"net"
	"slices"
	"strconv"
	"time"

	"github.com/go-sql-driver/mysql"
	gormmysql "gorm.io/driver/mysql"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	dialTimeout = 5 * time.Second
	// ioTimeout ends a call on a partitioned network, also one that takes no context, such as a commit.
	ioTimeout = 60 * time.Second
	// serverIdleTimeout makes MySQL release the locks of an instance whose host has died.
	serverIdleTimeout = 90 * time.Second
	maxIdleTime       = serverIdleTimeout / 2
)

// MySQL error numbers.
const (
	errTooManyConnections = 1040
	errServerShutdown     = 1053
	errLockWaitTimeout    = 1205
	errDeadlock           = 1213
	errReadOnly           = 1290
)

// Open connects to dsn with a pool of at most maxConnections.
func Open(dsn string, maxConnections int) (*gorm.DB, error) {
	return openPool(dsn, maxConnections, ioTimeout)
}

// openPool sets no read timeout when readTimeout is 0.
func openPool(dsn string, maxConnections int, readTimeout time.Duration) (*gorm.DB, error) {
	connector, err := newConnector(dsn, readTimeout)
	if err != nil {
		return nil, fmt.Errorf("parse database DSN: %w", err)
	}
	pool := sql.OpenDB(connector)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)

	db, err := gorm.Open(gormmysql.New(gormmysql.Config{Conn: pool}), &gorm.Config{
		// Callers log the returned errors. GORM's own log would print query parameters.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to MySQL: %w", err), pool.Close())
	}
	return db, nil
}

func newConnector(dsn string, readTimeout time.Duration) (driver.Connector, error) {
	config, err := mysql.ParseDSN(dsn)
	if err != nil {
		return nil, err
	}
	config.ParseTime = true
	config.Loc = time.UTC
	config.InterpolateParams = true
	config.ClientFoundRows = false
	config.Timeout = dialTimeout
	config.ReadTimeout = readTimeout
	config.WriteTimeout = ioTimeout
	if config.Params == nil {
		config.Params = map[string]string{}
	}
	config.Params["wait_timeout"] = strconv.Itoa(int(serverIdleTimeout.Seconds()))
	config.Logger = &mysql.NopLogger{}
	// MySQL would round a time up to the precision of its DATETIME(3) column.
	err = config.Apply(mysql.TimeTruncate(time.Millisecond), mysql.Charset("utf8mb4", "utf8mb4_bin"))
	if err != nil {
		return nil, err
	}
	return mysql.NewConnector(config)
}

// Close closes the connection pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// IsUnavailable reports whether err is a temporary database failure, after which a retry may succeed.
func IsUnavailable(err error) bool {
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, mysql.ErrInvalidConn) ||
		errors.Is(err, context.DeadlineExceeded) ||
		hasErrorNumber(err, errTooManyConnections, errServerShutdown, errLockWaitTimeout, errDeadlock, errReadOnly)
}

// Transact runs fn in a transaction, and again when MySQL rolls it back to resolve a deadlock.
func Transact(ctx context.Context, db *gorm.DB, fn func(tx *gorm.DB) error) error {
	for {
		err := db.WithContext(ctx).Transaction(fn)
		if !hasErrorNumber(err, errDeadlock) {
			return err
		}
	}
}

func hasErrorNumber(err error, numbers ...uint16) bool {
	mysqlErr, ok := errors.AsType[*mysql.MySQLError](err)
	return ok && slices.Contains(numbers, mysqlErr.Number)
}
