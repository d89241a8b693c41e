package database_test

import (
	"io/fs"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wattkeep/server/internal/database"
	"wattkeep/server/migrations"
	"wattkeep/server/test/testdb"
)

// copyMigrations returns the first fileCount migrations, as an earlier release would embed them.
func copyMigrations(t *testing.T, fileCount int) fstest.MapFS {
	files := fstest.MapFS{}
	for _, name := range listMigrations(t)[:fileCount] {
		script, err := migrations.Files.ReadFile(name)
		require.NoError(t, err)
		files[name] = &fstest.MapFile{Data: script}
	}
	return files
}

func listMigrations(t *testing.T) []string {
	names, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	return names
}

func TestDataSurvivesEachUpgradeInTurn(t *testing.T) {
	t.Parallel()
	dsn := testdb.CreateDSN(t)
	db := testdb.Open(t, dsn)
	const stationsMigration = 2
	require.NoError(t, database.Migrate(t.Context(), dsn, copyMigrations(t, stationsMigration)))
	stationID := testdb.InsertStation(t, db, testdb.InsertUser(t, db, "owner@example.com"), "WK-1500")

	for fileCount := stationsMigration + 1; fileCount <= len(listMigrations(t)); fileCount++ {
		require.NoError(t, database.Migrate(t.Context(), dsn, copyMigrations(t, fileCount)))
	}

	var email string
	query := db.Raw("SELECT email FROM users JOIN stations ON owner_id = users.id WHERE stations.id = ?", stationID)
	require.NoError(t, query.Scan(&email).Error)
	assert.Equal(t, "owner@example.com", email)
}

func TestOlderBinaryRefusesANewerSchema(t *testing.T) {
	t.Parallel()
	dsn := testdb.CreateDSN(t)
	require.NoError(t, database.Migrate(t.Context(), dsn, copyMigrations(t, 2)))

	err := database.Migrate(t.Context(), dsn, copyMigrations(t, 1))

	assert.ErrorContains(t, err, "the database schema is newer than this binary")
}

func TestInterruptedMigrationsCanRunAgain(t *testing.T) {
	t.Parallel()
	dsn := testdb.CreateDSN(t)
	require.NoError(t, database.Migrate(t.Context(), dsn, migrations.Files))
	require.NoError(t, testdb.Open(t, dsn).Exec("DELETE FROM schema_migrations").Error)

	assert.NoError(t, database.Migrate(t.Context(), dsn, migrations.Files))
}

func TestInstancesThatStartTogetherApplyAMigrationOnce(t *testing.T) {
	t.Parallel()
	dsn := testdb.CreateDSN(t)
	notRepeatable := fstest.MapFS{"0001_once.sql": {Data: []byte("CREATE TABLE once (id INT);\n")}}

	var instances errgroup.Group
	for range 4 {
		instances.Go(func() error { return database.Migrate(t.Context(), dsn, notRepeatable) })
	}

	assert.NoError(t, instances.Wait())
}

func TestEveryTableStoresEmojiAndComparesExactly(t *testing.T) {
	t.Parallel()
	var collations []string

	err := testdb.New(t).Raw(`SELECT DISTINCT table_collation FROM information_schema.tables
		WHERE table_schema = DATABASE() AND table_name <> 'schema_migrations'`).Scan(&collations).Error

	require.NoError(t, err)
	assert.Equal(t, []string{"utf8mb4_bin"}, collations)
}
