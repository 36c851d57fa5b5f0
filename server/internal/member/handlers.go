// Package member implements the member API, in one file per resource. A handler checks access, calls
// the store, and publishes after the commit.
package member

import (
	"time"

	"klover/server/internal/auth"
	"klover/server/internal/files"
	"klover/server/internal/live"
	"klover/server/internal/store"
)

// Handlers implements memberapi.StrictServerInterface.
type Handlers struct {
	Store           *store.Store
	Files           files.Store
	Publisher       *live.Publisher
	Sessions        *auth.Sessions
	IDTokenVerifier auth.IDTokenVerifier
	Now             func() time.Time
}
