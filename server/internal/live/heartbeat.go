package live

import (
	"context"
	"time"

	"github.com/gorilla/websocket"

	"klover/server/internal/scalar"
)

// heartbeatBatchCount is how many times in each interval the hub sends the heartbeats that are due.
// One batch for all sockets would delay a clock update that arrives behind it.
const heartbeatBatchCount = 20

// heartbeat holds the frames of one batch.
type heartbeat struct {
	clocksByClubID map[scalar.ID][]clockFrame
	frame          *websocket.PreparedMessage
}

type clockFrame struct {
	tournamentID scalar.ID
	frame        *websocket.PreparedMessage
}

// selectFrames returns the running clocks that s follows, and then the heartbeat event.
func (b heartbeat) selectFrames(s *socket) (frames []*websocket.PreparedMessage) {
	for clubID, hasAccess := range s.clubAccess {
		for _, clock := range b.clocksByClubID[clubID] {
			if hasAccess && s.followsTournament(clock.tournamentID) {
				frames = append(frames, clock.frame)
			}
		}
	}
	return append(frames, b.frame)
}

// sendDueHeartbeats resends the running clocks with each heartbeat, which repairs a lost event. If
// they cannot be read it sends nothing, so the app stops showing its clock as live.
func (h *Hub) sendDueHeartbeats(ctx context.Context) {
	if h.sockets.countSockets() == 0 {
		return
	}
	queryContext, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	clocks, err := h.options.Store.ListLiveClocks(queryContext)
	if err != nil {
		if ctx.Err() == nil {
			h.options.Logger.ErrorContext(ctx, "read live clocks", "error", err)
		}
		return
	}
	beat := heartbeat{clocksByClubID: map[scalar.ID][]clockFrame{}, frame: h.prepareFrame(eventHeartbeat, nil)}
	for _, clock := range clocks {
		beat.clocksByClubID[clock.ClubID] = append(beat.clocksByClubID[clock.ClubID],
			clockFrame{clock.TournamentID, h.prepareFrame(eventClock, clock.ClockState)})
	}
	h.sockets.sendHeartbeats(beat, time.Now(), h.options.HeartbeatInterval)
}
