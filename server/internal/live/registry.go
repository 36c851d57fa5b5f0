package live

import (
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"klover/server/internal/scalar"
)

// socketIndex groups sockets by a club's or a profile's ID.
type socketIndex map[scalar.ID]map[*socket]struct{}

func (i socketIndex) add(key scalar.ID, s *socket) {
	if i[key] == nil {
		i[key] = map[*socket]struct{}{}
	}
	i[key][s] = struct{}{}
}

func (i socketIndex) remove(key scalar.ID, s *socket) {
	delete(i[key], s)
	if len(i[key]) == 0 {
		delete(i, key)
	}
}

// registry holds an instance's sockets. Nothing that runs under its mutex blocks or does I/O.
type registry struct {
	mutex     sync.Mutex
	isOpen    bool
	byProfile socketIndex
	byClub    socketIndex
	// connections counts the sockets whose connection is not yet closed.
	connections sync.WaitGroup
}

func newRegistry() *registry { return &registry{byProfile: socketIndex{}, byClub: socketIndex{}} }

func (r *registry) open() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = true
}

func (r *registry) acceptsSockets() bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.isOpen
}

func (r *registry) countSockets() (socketCount int) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, sockets := range r.byProfile {
		socketCount += len(sockets)
	}
	return socketCount
}

// closeAll disconnects every socket, and refuses new ones until the next call to open.
func (r *registry) closeAll(closeCode int) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = false
	for _, sockets := range r.byProfile {
		for s := range sockets {
			r.removeLocked(s, closeCode)
		}
	}
}

// add reports whether the registry is open. If so, the caller must start s.writeFrames.
func (r *registry) add(s *socket) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isOpen {
		r.byProfile.add(s.profileID, s)
		r.connections.Add(1)
		s.onClosed = r.connections.Done
	}
	return r.isOpen
}

// subscribe starts the events of clubIDs, which were read from MySQL after add. A change that has
// arrived since add may be newer than that read, so it takes precedence.
func (r *registry) subscribe(s *socket, clubIDs []scalar.ID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, clubID := range clubIDs {
		if _, hasChanged := s.clubAccess[clubID]; !hasChanged && !s.isRemoved {
			r.setClubAccessLocked(s, clubID, true)
		}
	}
}

func (r *registry) remove(s *socket, closeCode int) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.removeLocked(s, closeCode)
}

// listDueSockets returns the sockets whose heartbeat is due at now.
func (r *registry) listDueSockets(now time.Time) (dueSockets []*socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, sockets := range r.byProfile {
		for s := range sockets {
			if !now.Before(s.nextHeartbeatAt) {
				dueSockets = append(dueSockets, s)
			}
		}
	}
	return dueSockets
}

// sendHeartbeats sends beat to each socket whose heartbeat is due at now, and schedules its next one.
func (r *registry) sendHeartbeats(beat heartbeat, now time.Time, interval time.Duration) {
	dueSockets := r.listDueSockets(now)
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, s := range dueSockets {
		overdue := now.Sub(s.nextHeartbeatAt)
		s.nextHeartbeatAt = now.Add(interval - overdue%interval)
		for _, frame := range beat.selectFrames(s) {
			r.sendLocked(s, frame)
		}
	}
}

// apply carries out message on the sockets that it addresses. frame is the message's event.
func (r *registry) apply(message command, frame *websocket.PreparedMessage) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	addressees := r.byProfile[message.ProfileID]
	if message.Action == actionSendToClub {
		addressees = r.byClub[message.ClubID]
	}
	for s := range addressees {
		switch message.Action {
		case actionSendToClub:
			if s.followsTournament(message.TournamentID) {
				r.sendLocked(s, frame)
			}
		case actionSendToMember:
			if s.clubAccess[message.ClubID] {
				r.sendLocked(s, frame)
			}
		case actionSendToProfile:
			r.sendLocked(s, frame)
		case actionGrantClub, actionRevokeClub:
			r.setClubAccessLocked(s, message.ClubID, message.Action == actionGrantClub)
			r.sendLocked(s, frame)
		case actionRevokeSession:
			if s.sessionID == message.SessionID {
				r.removeLocked(s, closeUnauthorized)
			}
		case actionRevokeProfile:
			r.removeLocked(s, closeUnauthorized)
		}
	}
}

func (r *registry) setClubAccessLocked(s *socket, clubID scalar.ID, hasAccess bool) {
	s.clubAccess[clubID] = hasAccess
	if hasAccess {
		r.byClub.add(clubID, s)
	} else {
		r.byClub.remove(clubID, s)
	}
}

// sendLocked disconnects a socket whose queue is full, so a slow client delays nobody.
func (r *registry) sendLocked(s *socket, frame *websocket.PreparedMessage) {
	if !s.isRemoved && !s.enqueueFrame(frame) {
		r.removeLocked(s, websocket.CloseTryAgainLater)
	}
}

func (r *registry) removeLocked(s *socket, closeCode int) {
	if s.isRemoved {
		return
	}
	r.byProfile.remove(s.profileID, s)
	for clubID := range s.clubAccess {
		r.byClub.remove(clubID, s)
	}
	s.isRemoved = true
	s.enqueueClose(closeCode)
}
