package servertest

import (
	"encoding/json"
	"log/slog"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/database"
	"klover/server/internal/live"
	"klover/server/internal/scalar"
)

// markerPrefix starts the club ID of a marker event.
const markerPrefix = "00000000-0000-"

// Event is one SocketEvent.
type Event struct {
	Type       string
	Data       json.RawMessage
	ServerTime scalar.Time
}

// Socket is a connection to /live.
type Socket struct {
	Conn *websocket.Conn

	t      testing.TB
	client *Client
	// markerID is the marker that ReadPublishedEvents last sent to this socket.
	markerID scalar.ID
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
	return &Socket{Conn: conn, t: t, client: c}
}

// OpenSocket connects to /live and skips the opening events, so the next event is caused after this call.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	socket := c.DialSocket("")
	socket.ReadUntil("heartbeat")
	socket.ReadPublishedEvents()
	return socket
}

// ReadPublishedEvents returns the unread events that were published before this call. It publishes a
// marker event behind them, so a test can show that an event was not sent without waiting.
func (s *Socket) ReadPublishedEvents() []Event {
	s.t.Helper()
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(s.client.Token, &claims)
	require.NoError(s.t, err)
	profileID, err := scalar.ParseID(claims.Subject)
	require.NoError(s.t, err)
	databaseConfig, err := database.ParseURL(s.client.server.databaseURL)
	require.NoError(s.t, err)
	redisClient := connectToRedis(s.t)
	defer redisClient.Close()

	s.markerID = scalar.NewID()
	clear(s.markerID[:6])
	live.NewPublisher(redisClient, databaseConfig.DBName+":live", slog.Default()).InvalidateProfile(s.t.Context(), s.markerID, profileID)
	var events []Event
	for event := s.ReadEvent(); !strings.Contains(string(event.Data), s.markerID.String()); event = s.ReadEvent() {
		events = append(events, event)
	}
	return events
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

// ReadUntilClose skips the remaining events, and returns the socket's close code.
func (s *Socket) ReadUntilClose() int {
	s.t.Helper()
	var err error
	WaitUntil(s.t, "the socket is closed", func() bool {
		_, err = s.readFrame()
		return err != nil
	})
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}

// readFrame skips the markers for the profile's other sockets.
func (s *Socket) readFrame() ([]byte, error) {
	if err := s.Conn.SetReadDeadline(time.Now().Add(Timeout)); err != nil {
		return nil, err
	}
	for {
		_, payload, err := s.Conn.ReadMessage()
		if !strings.Contains(string(payload), markerPrefix) || strings.Contains(string(payload), s.markerID.String()) {
			return payload, err
		}
	}
}
