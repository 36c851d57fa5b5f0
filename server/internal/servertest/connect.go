package servertest

import (
	"net/http"
	"testing"
)

// Connect waits until a server that the test started itself is ready at address, and returns its
// clients. The result has no DB, Clock or Stop.
func Connect(t testing.TB, address, platformAPIKey string) *Server {
	t.Helper()
	server := &Server{Address: address, t: t, httpClient: &http.Client{Transport: &http.Transport{}, Timeout: Timeout}}
	server.Platform = server.NewPlatformClient(platformAPIKey)
	t.Cleanup(server.httpClient.CloseIdleConnections)
	server.WaitUntilReady()
	return server
}
