package servertest

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
)

// Event is one SocketEvent.
type Event struct {
	Type       string
	Data       json.RawMessage
	ServerTime scalar.Time
}

// Socket is a connection to /live.
type Socket struct {
	Conn *websocket.Conn

	t testing.TB
}

// DialSocket connects to /live with query, such as "?tournamentId=…", and reads nothing.
func (c *Client) DialSocket(query string) *Socket {
	t := c.server.t
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"klover.v1", "bearer." + c.Token}}
	conn, response, err := dialer.DialContext(t.Context(), "ws://"+c.server.Address+"/live"+query, nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = conn.Close() })
	return &Socket{Conn: conn, t: t}
}

// OpenSocket connects to /live and skips the opening events. Every later event reaches the socket.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	socket := c.DialSocket("")
	socket.ReadUntil("heartbeat")
	return socket
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() Event {
	s.t.Helper()
	payload, err := s.readFrame()
	require.NoError(s.t, err)
	require.NoError(s.t, checkJSON(loadContract().socketEvent, payload), "the event does not match the OpenAPI file")
	return decodeJSON[Event](s.t, payload)
}

// ReadUntil returns the next event of eventType, and skips the events before it.
func (s *Socket) ReadUntil(eventType string) Event {
	s.t.Helper()
	for {
		if event := s.ReadEvent(); event.Type == eventType {
			return event
		}
	}
}

// ReadData returns the data of the next event, which must have eventType.
func ReadData[T any](socket *Socket, eventType string) T {
	socket.t.Helper()
	event := socket.ReadEvent()
	require.Equal(socket.t, eventType, event.Type, "event data: %s", event.Data)
	return decodeJSON[T](socket.t, event.Data)
}

// RequireInvalidation stops the test unless the next event invalidates resource in the club.
func (s *Socket) RequireInvalidation(clubID scalar.ID, resource memberapi.Resource) {
	s.t.Helper()
	require.Equal(s.t, memberapi.Invalidation{ClubID: clubID, Resource: resource}, ReadData[memberapi.Invalidation](s, "invalidate"))
}

// RequireClose stops the test unless the next frame closes the socket with code.
func (s *Socket) RequireClose(code int) {
	s.t.Helper()
	payload, err := s.readFrame()
	require.True(s.t, websocket.IsCloseError(err, code), "expected close code %d, got frame %q and error %v", code, payload, err)
}

func (s *Socket) readFrame() ([]byte, error) {
	if err := s.Conn.SetReadDeadline(time.Now().Add(Timeout)); err != nil {
		return nil, err
	}
	_, payload, err := s.Conn.ReadMessage()
	return payload, err
}
