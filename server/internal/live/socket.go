package live

import (
	"time"

	"github.com/gorilla/websocket"

	"klover/server/internal/scalar"
)

const (
	// Close codes of the member API.
	closeUnauthorized = 4401
	closeForbidden    = 4403

	// sendQueueLength is how many events a socket may fall behind before it is disconnected.
	sendQueueLength = 64
	writeTimeout    = 5 * time.Second
)

// socket is one connection. Its fields, apart from conn, are guarded by the registry's mutex.
type socket struct {
	conn      *websocket.Conn
	sessionID scalar.ID
	profileID scalar.ID
	// tournamentID narrows clock and levels events. The zero value matches every tournament.
	tournamentID scalar.ID
	// clubAccess is true for each club whose events the socket receives, and false once revoked.
	clubAccess map[scalar.ID]bool
	sendQueue  chan *websocket.PreparedMessage
	// closeCode is set just before sendQueue is closed.
	closeCode int
}

func (s *socket) followsTournament(tournamentID scalar.ID) bool {
	var none scalar.ID
	return s.tournamentID == none || tournamentID == none || s.tournamentID == tournamentID
}

// writeEvents is the connection's only writer. It closes the connection when sendQueue is closed or
// a write fails.
func (s *socket) writeEvents(openingFrames []*websocket.PreparedMessage) {
	defer s.conn.Close()
	for _, frame := range openingFrames {
		if s.write(frame) != nil {
			return
		}
	}
	for frame := range s.sendQueue {
		if s.write(frame) != nil {
			return
		}
	}
	writeCloseFrame(s.conn, s.closeCode)
}

func (s *socket) write(frame *websocket.PreparedMessage) error {
	if err := s.conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.conn.WritePreparedMessage(frame)
}

// discardInput returns when the connection closes. Clients send no events, but only a reader sees
// their control frames.
func (s *socket) discardInput() {
	for {
		if _, _, err := s.conn.NextReader(); err != nil {
			return
		}
	}
}

// writeCloseFrame ignores a failure, because the caller closes the connection either way.
func writeCloseFrame(conn *websocket.Conn, code int) {
	_ = conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
}
