// Package testdb gives each test its own MySQL database.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"strings"
	"testing"

	"github.com/go-sql-driver/mysql"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wattkeep/server/internal/database"
	"wattkeep/server/migrations"
)

const (
	dsnVariable = "WATTKEEP_TEST_DATABASE_DSN"
	defaultDSN  = "root@tcp(127.0.0.1:3306)/"
	// MaxConnections keeps parallel tests below MySQL's default limit of 151 connections.
	MaxConnections = 8
)

// New returns a database with the current schema. It is dropped when the test ends.
func New(t testing.TB) *gorm.DB {
	t.Helper()
	dsn := CreateDSN(t)
	require.NoError(t, database.Migrate(context.Background(), dsn, migrations.Files))
	return Open(t, dsn)
}

// Open connects to dsn until the test ends.
func Open(t testing.TB, dsn string) *gorm.DB {
	t.Helper()
	db, err := database.Open(dsn, MaxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

// CreateDSN creates an empty database, which is dropped when the test ends, and returns its DSN.
func CreateDSN(t testing.TB) string {
	t.Helper()
	config, err := mysql.ParseDSN(cmp.Or(os.Getenv(dsnVariable), defaultDSN))
	require.NoError(t, err, "%s is not a valid DSN", dsnVariable)
	config.DBName = ""
	serverDSN := config.FormatDSN()

	config.DBName = "wattkeep_test_" + strings.ToLower(rand.Text())
	executeStatement(t, serverDSN, "CREATE DATABASE "+config.DBName)
	t.Cleanup(func() { executeStatement(t, serverDSN, "DROP DATABASE "+config.DBName) })
	return config.FormatDSN()
}

func executeStatement(t testing.TB, dsn, statement string) {
	t.Helper()
	db, err := database.Open(dsn, 1)
	require.NoError(t, err, "the tests need MySQL: start it at 127.0.0.1:3306 or set %s", dsnVariable)
	defer func() { require.NoError(t, database.Close(db)) }()
	require.NoError(t, db.Exec(statement).Error)
}
