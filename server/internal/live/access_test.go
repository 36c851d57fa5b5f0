package live

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"klover/server/internal/scalar"
)

func TestClubMismatchAtOneHeartbeatKeepsTheSocketOpen(t *testing.T) {
	sockets, clubID := newRegistry(), scalar.NewID()
	s := addSocket(t, sockets)
	withClub := map[scalar.ID][]scalar.ID{s.sessionID: {clubID}}
	withoutClub := map[scalar.ID][]scalar.ID{s.sessionID: nil}

	sockets.closeOutdated([]*socket{s}, withClub)
	sockets.apply(command{Action: actionGrantClub, ClubID: clubID, ProfileID: s.profileID}, nil)
	sockets.closeOutdated([]*socket{s}, withClub)
	sockets.closeOutdated([]*socket{s}, withoutClub)

	assert.Equal(t, 1, sockets.countSockets())
}
