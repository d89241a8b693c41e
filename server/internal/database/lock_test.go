package database_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wattkeep/server/internal/database"
	"wattkeep/server/test/testdb"
)

func tryLock(t *testing.T, db *gorm.DB, name string) error {
	return database.WithLock(t.Context(), db, name, 0, func() error { return nil })
}

func TestLockExcludesOnlyTheSameNameInTheSameDatabase(t *testing.T) {
	t.Parallel()
	db, otherDB := testdb.Open(t, testdb.CreateDSN(t)), testdb.Open(t, testdb.CreateDSN(t))

	require.NoError(t, database.WithLock(t.Context(), db, "job", 0, func() error {
		assert.ErrorIs(t, tryLock(t, db, "job"), database.ErrLockHeld)
		assert.NoError(t, tryLock(t, db, "other job"))
		assert.NoError(t, tryLock(t, otherDB, "job"))
		return nil
	}))
}

func TestLockIsReleasedAfterCancellation(t *testing.T) {
	t.Parallel()
	dsn := testdb.CreateDSN(t)
	ctx, cancel := context.WithCancel(t.Context())

	err := database.WithLock(ctx, testdb.Open(t, dsn), "job", 0, func() error {
		cancel()
		return ctx.Err()
	})

	require.ErrorIs(t, err, context.Canceled)
	assert.NoError(t, tryLock(t, testdb.Open(t, dsn), "job"))
}
