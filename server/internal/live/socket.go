package live

import (
	"sync"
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

// socket is one connection. It has a writer goroutine only while it has frames to write, because an
// idle goroutine's stack would nearly double its memory.
type socket struct {
	conn      *websocket.Conn
	sessionID scalar.ID
	profileID scalar.ID
	// tournamentID narrows clock and levels events. The zero value matches every tournament.
	tournamentID scalar.ID
	// onClosed is called once conn is closed.
	onClosed func()

	// The registry's mutex guards these fields.
	// clubAccess is true for each club whose events the socket receives, and false once revoked.
	clubAccess      map[scalar.ID]bool
	nextHeartbeatAt time.Time
	isRemoved       bool
	// hadClubMismatch is true if clubAccess differed from MySQL at the last heartbeat. One mismatch
	// is tolerated, because the change's event may be on its way.
	hadClubMismatch bool

	queueMutex sync.Mutex
	sendQueue  []*websocket.PreparedMessage
	closeCode  int
	// isIdle is true while there is no writer. It starts false, so that events wait for the
	// writer of the opening frames.
	isIdle bool
}

func (s *socket) followsTournament(tournamentID scalar.ID) bool {
	var none scalar.ID
	return s.tournamentID == none || tournamentID == none || s.tournamentID == tournamentID
}

// enqueueFrame never blocks. It returns false if the queue is full.
func (s *socket) enqueueFrame(frame *websocket.PreparedMessage) bool {
	s.queueMutex.Lock()
	defer s.queueMutex.Unlock()
	if len(s.sendQueue) == sendQueueLength {
		return false
	}
	s.sendQueue = append(s.sendQueue, frame)
	s.startWriterLocked()
	return true
}

// enqueueClose closes the connection with closeCode, after the queued frames.
func (s *socket) enqueueClose(closeCode int) {
	s.queueMutex.Lock()
	defer s.queueMutex.Unlock()
	s.closeCode = closeCode
	s.startWriterLocked()
}

func (s *socket) startWriterLocked() {
	if s.isIdle {
		s.isIdle = false
		go s.writeFrames(nil)
	}
}

// takeQueue empties the queue. If it returns no frames and no closeCode, the writer must return.
func (s *socket) takeQueue() (frames []*websocket.PreparedMessage, closeCode int) {
	s.queueMutex.Lock()
	defer s.queueMutex.Unlock()
	frames, s.sendQueue = s.sendQueue, nil
	s.isIdle = len(frames) == 0 && s.closeCode == 0
	return frames, s.closeCode
}

// writeFrames is the connection's only writer. It writes frames, and then the queue until that is
// empty. It closes the connection after enqueueClose or a failed write.
func (s *socket) writeFrames(frames []*websocket.PreparedMessage) {
	closeCode := 0
	for {
		if err := s.write(frames); err != nil {
			break
		}
		if closeCode != 0 {
			writeCloseFrame(s.conn, closeCode)
			break
		}
		if frames, closeCode = s.takeQueue(); len(frames) == 0 && closeCode == 0 {
			return
		}
	}
	_ = s.conn.Close()
	s.onClosed()
}

func (s *socket) write(frames []*websocket.PreparedMessage) error {
	for _, frame := range frames {
		if err := s.conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
			return err
		}
		if err := s.conn.WritePreparedMessage(frame); err != nil {
			return err
		}
	}
	return nil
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
