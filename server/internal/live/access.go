package live

import (
	"context"
	"slices"
	"time"

	"github.com/gorilla/websocket"

	"klover/server/internal/scalar"
)

// checkAccess compares the sockets whose heartbeat is due at now with MySQL. That repairs a sign-out
// or a membership change whose instance died between the commit and the publish.
func (h *Hub) checkAccess(ctx context.Context, now time.Time) error {
	sockets := h.sockets.listDueSockets(now)
	sessionIDs := make([]scalar.ID, len(sockets))
	for index, s := range sockets {
		sessionIDs[index] = s.sessionID
	}
	clubIDsBySessionID, err := h.options.Store.ListSessionClubIDs(ctx, sessionIDs)
	if err != nil {
		return err
	}
	h.sockets.closeOutdated(sockets, clubIDsBySessionID)
	return nil
}

// closeOutdated closes each socket whose session is not in clubIDsBySessionID, or whose clubs differ
// from its session's. The app then reconnects and refetches its memberships.
func (r *registry) closeOutdated(sockets []*socket, clubIDsBySessionID map[scalar.ID][]scalar.ID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, s := range sockets {
		clubIDs, isSessionValid := clubIDsBySessionID[s.sessionID]
		hasMismatch := !s.receivesExactly(clubIDs)
		switch {
		case !isSessionValid:
			r.removeLocked(s, closeUnauthorized)
		case hasMismatch && s.hadClubMismatch:
			r.removeLocked(s, websocket.CloseServiceRestart)
		}
		s.hadClubMismatch = hasMismatch
	}
}

// receivesExactly reports whether s receives the events of all of clubIDs, and of no other club.
func (s *socket) receivesExactly(clubIDs []scalar.ID) bool {
	for clubID, hasAccess := range s.clubAccess {
		if hasAccess && !slices.Contains(clubIDs, clubID) {
			return false
		}
	}
	return !slices.ContainsFunc(clubIDs, func(clubID scalar.ID) bool { return !s.clubAccess[clubID] })
}
