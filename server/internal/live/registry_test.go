package live

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/internal/scalar"
)

func addSocket(t *testing.T, sockets *registry) *socket {
	t.Helper()
	s := &socket{profileID: scalar.NewID(), clubAccess: map[scalar.ID]bool{}}
	sockets.open()
	require.True(t, sockets.add(s))
	return s
}

// takeFrames empties the queue as a running writer would.
func takeFrames(s *socket) []*websocket.PreparedMessage {
	frames := s.sendQueue
	s.sendQueue = nil
	return frames
}

func TestSlowSocketIsDisconnectedWithoutBlockingOthers(t *testing.T) {
	sockets, clubID := newRegistry(), scalar.NewID()
	slow, fast := addSocket(t, sockets), addSocket(t, sockets)
	sockets.subscribe(slow, []scalar.ID{clubID})
	sockets.subscribe(fast, []scalar.ID{clubID})

	for range 2 * sendQueueLength {
		frame := &websocket.PreparedMessage{}
		sockets.apply(command{Action: actionSendToClub, ClubID: clubID}, frame)
		require.Same(t, frame, takeFrames(fast)[0])
	}

	assert.Equal(t, websocket.CloseTryAgainLater, slow.closeCode)
	assert.Equal(t, 1, sockets.countSockets())
}

func TestRevocationDuringTheHandshakeOutranksTheMembershipsRead(t *testing.T) {
	sockets, clubID := newRegistry(), scalar.NewID()
	s := addSocket(t, sockets)

	sockets.apply(command{Action: actionRevokeClub, ClubID: clubID, ProfileID: s.profileID}, nil)
	sockets.subscribe(s, []scalar.ID{clubID})

	assert.Empty(t, sockets.byClub)
}

func TestSocketClosedDuringTheHandshakeIsNotSubscribed(t *testing.T) {
	sockets := newRegistry()
	s := addSocket(t, sockets)

	sockets.apply(command{Action: actionRevokeProfile, ProfileID: s.profileID}, nil)
	sockets.subscribe(s, []scalar.ID{scalar.NewID()})

	assert.Empty(t, sockets.byClub)
	assert.Empty(t, sockets.byProfile)
}
