// Package platform implements the platform API, in one file per resource. A handler publishes after
// the commit even when nothing changed, so the platform's retry repairs a lost event.
package platform

import (
	"klover/server/internal/files"
	"klover/server/internal/live"
	"klover/server/internal/store"
)

// Handlers implements platformapi.StrictServerInterface.
type Handlers struct {
	Store     *store.Store
	Files     files.Store
	Publisher *live.Publisher
}
