package database

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"strings"
	"time"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"
)

const (
	migrationLockWait = 10 * time.Minute
	// One connection holds the lock while the other runs the statements.
	migrationConnections = 2
)

// Migrate applies the pending SQL files of files in name order, under a lock shared by all
// instances. It refuses a database that has a migration which files lacks.
func Migrate(ctx context.Context, dsn string, files fs.FS) error {
	migrations, err := loadMigrations(files)
	if err != nil {
		return err
	}
	// The pool has no read timeout, because altering a large table takes long.
	db, err := openPool(dsn, migrationConnections, 0)
	if err != nil {
		return err
	}
	options := &gormigrate.Options{TableName: "schema_migrations", ValidateUnknownMigrations: true}
	err = WithLock(ctx, db, "migrations", migrationLockWait, func() error {
		return gormigrate.New(db.WithContext(ctx), options, migrations).Migrate()
	})
	if errors.Is(err, gormigrate.ErrUnknownPastMigration) {
		err = fmt.Errorf("the database schema is newer than this binary: %w", err)
	}
	return errors.Join(err, Close(db))
}

func loadMigrations(files fs.FS) ([]*gormigrate.Migration, error) {
	names, err := fs.Glob(files, "*.sql")
	if err != nil {
		return nil, fmt.Errorf("list migrations: %w", err)
	}
	migrations := make([]*gormigrate.Migration, len(names))
	for index, name := range names {
		migrations[index] = &gormigrate.Migration{
			ID:      strings.TrimSuffix(name, ".sql"),
			Migrate: func(db *gorm.DB) error { return executeFile(db, files, name) },
		}
	}
	return migrations, nil
}

func executeFile(db *gorm.DB, files fs.FS, name string) error {
	script, err := fs.ReadFile(files, name)
	if err != nil {
		return fmt.Errorf("read migration %s: %w", name, err)
	}
	for statement := range strings.SplitSeq(strings.TrimSpace(string(script)), ";\n") {
		if err := db.Exec(statement).Error; err != nil {
			return fmt.Errorf("apply migration %s: %w", name, err)
		}
	}
	return nil
}
