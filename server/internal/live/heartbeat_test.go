package live

import (
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"klover/server/internal/scalar"
)

const testInterval = 10 * time.Second

var testTime = time.Date(2027, time.January, 15, 17, 0, 0, 0, time.UTC)

func TestHeartbeatGoesOnlyToSocketsThatAreDue(t *testing.T) {
	sockets := newRegistry()
	due, notDue := addSocket(t, sockets), addSocket(t, sockets)
	due.nextHeartbeatAt, notDue.nextHeartbeatAt = testTime, testTime.Add(time.Second)

	sockets.sendHeartbeats(heartbeat{}, testTime, testInterval)

	assert.Len(t, takeFrames(due), 1)
	assert.Empty(t, takeFrames(notDue))
}

func TestLateHeartbeatKeepsTheSocketsPhase(t *testing.T) {
	sockets := newRegistry()
	s := addSocket(t, sockets)
	s.nextHeartbeatAt = testTime

	sockets.sendHeartbeats(heartbeat{}, testTime.Add(23*time.Second), testInterval)

	assert.Equal(t, testTime.Add(30*time.Second), s.nextHeartbeatAt)
}

func TestHeartbeatResendsOnlyTheClocksThatTheSocketFollows(t *testing.T) {
	clubID, tournamentID := scalar.NewID(), scalar.NewID()
	beat := heartbeat{clocksByClubID: map[scalar.ID][]clockFrame{clubID: {{tournamentID, &websocket.PreparedMessage{}}}}}
	testCases := map[string]struct {
		socket             *socket
		expectedClockCount int
	}{
		"active member":      {&socket{clubAccess: map[scalar.ID]bool{clubID: true}}, 1},
		"revoked access":     {&socket{clubAccess: map[scalar.ID]bool{clubID: false}}, 0},
		"another club":       {&socket{clubAccess: map[scalar.ID]bool{scalar.NewID(): true}}, 0},
		"another tournament": {&socket{clubAccess: map[scalar.ID]bool{clubID: true}, tournamentID: scalar.NewID()}, 0},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Len(t, beat.selectFrames(testCase.socket), testCase.expectedClockCount+1)
		})
	}
}
