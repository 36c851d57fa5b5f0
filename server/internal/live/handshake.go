package live

import (
	"context"
	"errors"
	"math/rand/v2"
	"net"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"klover/server/api/memberapi"
	"klover/server/internal/auth"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
	"klover/server/internal/store"
)

const (
	subprotocol         = "klover.v1"
	maxClientFrameBytes = 512
	queryTimeout        = 20 * time.Second
	// kernelSendBufferBytes replaces a default that grows to megabytes if the client stops reading.
	kernelSendBufferBytes = 64 << 10
)

var upgrader = websocket.Upgrader{
	Subprotocols:     []string{subprotocol},
	HandshakeTimeout: writeTimeout,
	// A small read buffer and pooled write buffers keep an idle socket cheap.
	ReadBufferSize:  128,
	WriteBufferPool: &sync.Pool{},
	// The credential is a bearer token and not a cookie, so a foreign origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// ServeSocket returns the error, for the caller to write.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// ServeSocket upgrades the request and returns, which frees the buffers of net/http. An error means
// that nothing has been written. Later refusals are close codes, because React Native cannot read
// the status of a rejected handshake.
func (h *Hub) ServeSocket(w http.ResponseWriter, r *http.Request) error {
	if !h.IsSubscribed() {
		return problem.ErrUnavailable
	}
	conn, err := upgrader.Upgrade(w, r, nil)
	if _, isHandshakeError := errors.AsType[websocket.HandshakeError](err); isHandshakeError {
		return problem.ErrMalformedRequest.WithDetail("%v", err)
	}
	if err != nil {
		return nil // The client disconnected after the hijack, and Upgrade has closed the connection.
	}
	conn.SetReadLimit(maxClientFrameBytes)
	if tcpConn, isTCP := conn.NetConn().(*net.TCPConn); isTCP {
		_ = tcpConn.SetWriteBuffer(kernelSendBufferBytes) // It fails only on a closed connection.
	}

	s, err := h.registerSocket(conn, r)
	if err != nil {
		writeCloseFrame(conn, getCloseCode(err))
		_ = conn.Close()
		return nil
	}
	ctx, cancel := context.WithTimeout(r.Context(), queryTimeout)
	defer cancel()
	openingFrames, err := h.authorizeSocket(ctx, s)
	if err != nil {
		closeCode := getCloseCode(err)
		if closeCode == websocket.CloseTryAgainLater {
			h.options.Logger.ErrorContext(ctx, "open socket", "error", err)
		}
		h.sockets.remove(s, closeCode)
	}
	go s.writeFrames(openingFrames)
	go func() {
		s.discardInput()
		h.sockets.remove(s, websocket.CloseNormalClosure)
	}()
	return nil
}

// registerSocket runs before anything is read from MySQL, so no revocation can fall between the read
// and the registration.
func (h *Hub) registerSocket(conn *websocket.Conn, r *http.Request) (*socket, error) {
	session, err := h.options.Sessions.ParseToken(auth.GetSocketToken(r))
	if err != nil {
		return nil, err
	}
	s := &socket{
		conn:       conn,
		sessionID:  session.ID,
		profileID:  session.ProfileID,
		clubAccess: map[scalar.ID]bool{},
		// A random phase spreads the heartbeats of sockets that connect together.
		nextHeartbeatAt: time.Now().Add(rand.N(h.options.HeartbeatInterval)),
	}
	if text := r.URL.Query().Get("tournamentId"); text != "" {
		if s.tournamentID, err = scalar.ParseID(text); err != nil {
			return nil, problem.ErrNotFound
		}
	}
	if !h.sockets.add(s) {
		return nil, problem.ErrUnavailable
	}
	return s, nil
}

// authorizeSocket subscribes the socket to its member's clubs, and returns its opening events.
func (h *Hub) authorizeSocket(ctx context.Context, s *socket) ([]*websocket.PreparedMessage, error) {
	if err := h.options.Sessions.CheckSession(ctx, store.Session{ID: s.sessionID, ProfileID: s.profileID}); err != nil {
		return nil, err
	}
	clubIDs, err := h.options.Store.ListActiveClubIDs(ctx, s.profileID)
	if err != nil {
		return nil, err
	}
	if s.tournamentID != (scalar.ID{}) {
		clubID, err := h.options.Store.GetEventClubID(ctx, memberapi.EventTypeTournament, s.tournamentID)
		if err != nil {
			return nil, err
		}
		if !slices.Contains(clubIDs, clubID) {
			return nil, problem.ErrNotFound
		}
	}
	h.sockets.subscribe(s, clubIDs)

	tournaments, err := h.options.Store.ListLiveTournaments(ctx, clubIDs)
	if err != nil {
		return nil, err
	}
	var frames []*websocket.PreparedMessage
	for _, tournament := range tournaments {
		if !s.followsTournament(tournament.ID) {
			continue
		}
		frames = append(frames, h.prepareFrame(eventLevels, memberapi.TournamentLevels{TournamentID: tournament.ID, Levels: tournament.Levels}))
		if tournament.Clock != nil {
			frames = append(frames, h.prepareFrame(eventClock, tournament.Clock))
		}
	}
	return append(frames, h.prepareFrame(eventHeartbeat, nil)), nil
}

func getCloseCode(err error) int {
	switch {
	case errors.Is(err, problem.ErrUnauthorized):
		return closeUnauthorized
	case errors.Is(err, problem.ErrNotFound):
		return closeForbidden
	default:
		return websocket.CloseTryAgainLater
	}
}
