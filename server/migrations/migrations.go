// Package migrations embeds the schema changes, one numbered SQL file each.
//
// A released file never changes. Each statement ends with a semicolon at the end of a line and
// must be safe to repeat, because MySQL commits DDL at once and an interrupted file runs again.
package migrations

import "embed"

// Files holds the migrations, which are applied in the order of their names.
//
//go:embed *.sql
var Files embed.FS
