// Package migrations embeds the goose migrations. MySQL commits DDL implicitly, so each file holds
// one DDL statement.
package migrations

import "embed"

// Files contains every migration.
//
//go:embed *.sql
var Files embed.FS
