package app_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/internal/app"
	"klover/server/internal/servertest"
)

const signInHead = "POST /auth/google HTTP/1.1\r\nHost: klover\r\n"

// rawConnection sends HTTP by hand, so a test controls when each part arrives.
type rawConnection struct {
	t      *testing.T
	conn   net.Conn
	reader *bufio.Reader
}

func dialRaw(t *testing.T, server *servertest.Server) rawConnection {
	t.Helper()
	conn, err := net.Dial("tcp", server.Address)
	require.NoError(t, err)
	t.Cleanup(func() { _ = conn.Close() })
	require.NoError(t, conn.SetDeadline(time.Now().Add(servertest.Timeout)))
	return rawConnection{t, conn, bufio.NewReader(conn)}
}

func (c rawConnection) write(text string) {
	c.t.Helper()
	_, err := io.WriteString(c.conn, text)
	require.NoError(c.t, err)
}

func (c rawConnection) readStatus() int {
	c.t.Helper()
	response, err := http.ReadResponse(c.reader, nil)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	return response.StatusCode
}

func TestSlowHeadersAreDisconnected(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(config *app.Config, _ *app.Adapters) { config.ReadHeaderTimeout = time.Second })
	connection := dialRaw(t, server)

	connection.write(signInHead)

	_, err := connection.reader.ReadByte()
	assert.ErrorIs(t, err, io.EOF)
}

func TestSlowBodyIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(config *app.Config, _ *app.Adapters) { config.ReadTimeout = time.Second })
	connection := dialRaw(t, server)

	connection.write(signInHead + "Content-Length: 100\r\n\r\n{")

	assert.Equal(t, http.StatusRequestTimeout, connection.readStatus())
}

func TestOversizedHeadersAreRefused(t *testing.T) {
	t.Parallel()
	connection := dialRaw(t, servertest.Start(t))

	connection.write(signInHead + "Cookie: " + strings.Repeat("a", 32<<10) + "\r\n\r\n")

	assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, connection.readStatus())
}

func TestOversizedBodyIsRefusedBeforeItIsSent(t *testing.T) {
	t.Parallel()
	connection := dialRaw(t, servertest.Start(t))

	connection.write(signInHead + "Content-Length: 1000000000\r\n\r\n")

	assert.Equal(t, http.StatusRequestEntityTooLarge, connection.readStatus())
}

func TestChunkedBodyIsRefusedAtTheLimit(t *testing.T) {
	t.Parallel()
	connection := dialRaw(t, servertest.Start(t))
	const chunkSize = 1<<20 + 1

	connection.write(signInHead + fmt.Sprintf("Transfer-Encoding: chunked\r\n\r\n%x\r\n%s\r\n0\r\n\r\n", chunkSize, strings.Repeat(" ", chunkSize)))

	assert.Equal(t, http.StatusRequestEntityTooLarge, connection.readStatus())
}

func TestShutdownFinishesARequestInFlight(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	body := `{"idToken": "` + servertest.IDTokenPrefix + `new", "birthDate": "1990-05-17"}`
	connection := dialRaw(t, server)
	connection.write(signInHead + fmt.Sprintf("Content-Length: %d\r\nExpect: 100-continue\r\n\r\n", len(body)))
	require.Equal(t, http.StatusContinue, connection.readStatus())

	go server.Stop()
	servertest.WaitUntil(t, "the listener is closed", func() bool {
		conn, err := net.Dial("tcp", server.Address)
		return err != nil || conn.Close() != nil
	})
	connection.write(body)

	assert.Equal(t, http.StatusOK, connection.readStatus())
}
