package app_test

import (
	"fmt"
	"io"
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

func TestSlowHeadersAreDisconnected(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(config *app.Config, _ *app.Adapters) { config.ReadHeaderTimeout = time.Second })
	connection := server.DialConnection()

	connection.WriteText(signInHead)

	_, err := connection.Reader.ReadByte()
	assert.ErrorIs(t, err, io.EOF)
}

func TestSlowBodyIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(config *app.Config, _ *app.Adapters) { config.ReadTimeout = time.Second })
	connection := server.DialConnection()

	connection.WriteText(signInHead + "Content-Length: 100\r\n\r\n{")

	assert.Equal(t, http.StatusRequestTimeout, connection.ReadStatus())
}

func TestOversizedHeadersAreRefused(t *testing.T) {
	t.Parallel()
	connection := servertest.Start(t).DialConnection()

	connection.WriteText(signInHead + "Cookie: " + strings.Repeat("a", 32<<10) + "\r\n\r\n")

	assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, connection.ReadStatus())
}

func TestOversizedBodyIsRefusedBeforeItIsSent(t *testing.T) {
	t.Parallel()
	connection := servertest.Start(t).DialConnection()

	connection.WriteText(signInHead + "Content-Length: 1000000000\r\n\r\n")

	assert.Equal(t, http.StatusRequestEntityTooLarge, connection.ReadStatus())
}

func TestChunkedBodyIsRefusedAtTheLimit(t *testing.T) {
	t.Parallel()
	connection := servertest.Start(t).DialConnection()
	const chunkSize = 1<<20 + 1

	connection.WriteText(signInHead + fmt.Sprintf("Transfer-Encoding: chunked\r\n\r\n%x\r\n%s\r\n0\r\n\r\n", chunkSize, strings.Repeat(" ", chunkSize)))

	assert.Equal(t, http.StatusRequestEntityTooLarge, connection.ReadStatus())
}

func TestShutdownFinishesARequestInFlight(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	body := `{"idToken": "` + servertest.IDTokenPrefix + `new", "birthDate": "1990-05-17"}`
	connection := server.DialConnection()
	connection.WriteText(signInHead + fmt.Sprintf("Content-Length: %d\r\nExpect: 100-continue\r\n\r\n", len(body)))
	require.Equal(t, http.StatusContinue, connection.ReadStatus())

	go server.Stop()
	server.WaitUntilListenerClosed()
	connection.WriteText(body)

	assert.Equal(t, http.StatusOK, connection.ReadStatus())
}
