package main

import (
	"context"
	"fmt"
	"io"
	"os"

	"wattkeep/server/internal/config"
	"wattkeep/server/internal/database"
	"wattkeep/server/migrations"
)

func runMigrate(args []string, stdout io.Writer) error {
	if len(args) > 0 {
		return errUnexpectedArguments
	}
	settings, err := config.LoadDatabase(os.Environ())
	if err != nil {
		return err
	}
	if err := database.Migrate(context.Background(), settings.DSN, migrations.Files); err != nil {
		return err
	}
	_, err = fmt.Fprintln(stdout, "The schema is up to date.")
	return err
}
