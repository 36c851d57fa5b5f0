package live

import (
	"context"
	"fmt"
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

// sendDueHeartbeats sends nothing if MySQL cannot be read, so the app stops showing its clock as live.
func (h *Hub) sendDueHeartbeats(ctx context.Context) {
	if h.sockets.countSockets() == 0 {
		return
	}
	queryContext, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	if err := h.sendHeartbeatBatch(queryContext, time.Now()); err != nil && ctx.Err() == nil {
		h.options.Logger.ErrorContext(ctx, "send heartbeats", "error", err)
	}
}

// sendHeartbeatBatch resends the running clocks with each heartbeat, which repairs a lost event.
func (h *Hub) sendHeartbeatBatch(ctx context.Context, now time.Time) error {
	if err := h.checkAccess(ctx, now); err != nil {
		return fmt.Errorf("check access: %w", err)
	}
	clocks, err := h.options.Store.ListLiveClocks(ctx)
	if err != nil {
		return fmt.Errorf("read live clocks: %w", err)
	}
	beat := heartbeat{clocksByClubID: map[scalar.ID][]clockFrame{}, frame: h.prepareFrame(eventHeartbeat, nil)}
	for _, clock := range clocks {
		beat.clocksByClubID[clock.ClubID] = append(beat.clocksByClubID[clock.ClubID],
			clockFrame{clock.TournamentID, h.prepareFrame(eventClock, clock.ClockState)})
	}
	h.sockets.sendHeartbeats(beat, now, h.options.HeartbeatInterval)
	return nil
}
