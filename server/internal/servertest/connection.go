package servertest

import (
	"bufio"
	"io"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// Connection sends HTTP as raw text, so a test controls when each part arrives.
type Connection struct {
	Reader *bufio.Reader

	t    testing.TB
	conn net.Conn
}

// DialConnection opens a TCP connection to the server.
func (s *Server) DialConnection() Connection {
	s.t.Helper()
	conn, err := net.Dial("tcp", s.Address)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { _ = conn.Close() })
	require.NoError(s.t, conn.SetDeadline(time.Now().Add(Timeout)))
	return Connection{Reader: bufio.NewReader(conn), t: s.t, conn: conn}
}

// WriteText sends text.
func (c Connection) WriteText(text string) {
	c.t.Helper()
	_, err := io.WriteString(c.conn, text)
	require.NoError(c.t, err)
}

// ReadStatus returns the status of the next response.
func (c Connection) ReadStatus() int {
	c.t.Helper()
	response, err := http.ReadResponse(c.Reader, nil)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	return response.StatusCode
}

// WaitUntilListenerClosed waits until the server refuses new connections.
func (s *Server) WaitUntilListenerClosed() {
	s.t.Helper()
	WaitUntil(s.t, "the listener is closed", func() bool {
		conn, err := net.Dial("tcp", s.Address)
		return err != nil || conn.Close() != nil
	})
}
