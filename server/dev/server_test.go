package main

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/servertest"
)

func TestMain(m *testing.M) { servertest.Main(m) }

// newSettings returns the settings of a database that does not exist yet.
func newSettings(t *testing.T) settings {
	t.Helper()
	config := settings{
		DatabaseURL:    servertest.CreateDatabase(t),
		RedisURL:       servertest.GetRedisURL(),
		FilesDirectory: t.TempDir(),
		LogLevel:       slog.LevelWarn,
	}
	require.NoError(t, resetData(t.Context(), config))
	t.Cleanup(func() { assert.NoError(t, resetData(context.Background(), config)) })
	return config
}

func startDevServer(t *testing.T, config settings) *servertest.Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() { assert.NoError(t, runServer(ctx, config, listener, t.Output())) })
	stop := func() {
		cancel()
		running.Wait()
	}
	t.Cleanup(stop)

	server := servertest.Connect(t, listener.Addr().String(), platformAPIKey)
	server.Stop = stop
	return server
}

// connectSubtest returns clients of server that report their failures to the subtest t.
func connectSubtest(t *testing.T, server *servertest.Server) *servertest.Server {
	t.Helper()
	return servertest.Connect(t, server.Address, platformAPIKey)
}

func signIn(t *testing.T, server *servertest.Server, idToken string) *servertest.Member {
	t.Helper()
	return connectSubtest(t, server).SignIn(idToken)
}

// sendRequest calls a route that the OpenAPI files do not describe.
func sendRequest(t *testing.T, server *servertest.Server, method, path string, header http.Header) servertest.Response {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, "http://"+server.Address+path, nil)
	require.NoError(t, err)
	request.Header, request.Close = header, true
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return servertest.Response{Status: response.StatusCode, Header: response.Header, Body: body}
}

func TestDevEntry(t *testing.T) {
	server := startDevServer(t, newSettings(t))

	t.Run("an unknown ID token signs in as the default member", func(t *testing.T) {
		assert.Equal(t, new("Ingrid Solberg"), signIn(t, server, "anything").GetMe().Profile.DisplayName)
	})

	t.Run("a login signs in as its member", func(t *testing.T) {
		assert.Equal(t, new("Kari Nygaard"), signIn(t, server, "kari").GetMe().Profile.DisplayName)
	})

	t.Run("a new: token has no profile yet", func(t *testing.T) {
		response := connectSubtest(t, server).NewClient("").Post("/auth/google", servertest.Object{"idToken": "new:ola"})

		response.RequireProblem(http.StatusUnprocessableEntity, memberapi.ProblemCodeBirthDateRequired)
	})

	t.Run("any origin may send an authorized write", func(t *testing.T) {
		response := sendRequest(t, server, http.MethodOptions, "/me", http.Header{
			"Origin":                         {"http://localhost:8081"},
			"Access-Control-Request-Method":  {http.MethodPatch},
			"Access-Control-Request-Headers": {"authorization,content-type"},
		})

		assert.Equal(t, "*", response.Header.Get("Access-Control-Allow-Origin"))
	})

	t.Run("the stand-in page is served", func(t *testing.T) {
		response := sendRequest(t, server, http.MethodGet, "/dev/", http.Header{})

		assert.Contains(t, string(response.Body), "Club platform stand-in")
	})

	t.Run("recorded pushes are served", func(t *testing.T) {
		response := sendRequest(t, server, http.MethodGet, "/dev/pushes?token=phone", http.Header{})

		assert.JSONEq(t, `{"items": []}`, string(response.Body))
	})
}

func TestRestartKeepsChangesAndDoesNotSeedAgain(t *testing.T) {
	config := newSettings(t)
	server := startDevServer(t, config)
	server.CreateClub()
	expectedClubs := servertest.ListAll[platformapi.Club](server.Platform, "/clubs")
	server.Stop()

	server = startDevServer(t, config)

	assert.Equal(t, expectedClubs, servertest.ListAll[platformapi.Club](server.Platform, "/clubs"))
}

func TestResetDiscardsChanges(t *testing.T) {
	config := newSettings(t)
	server := startDevServer(t, config)
	club := server.CreateClub()
	server.Stop()

	require.NoError(t, resetData(t.Context(), config))

	assert.NotContains(t, servertest.ListAll[platformapi.Club](startDevServer(t, config).Platform, "/clubs"), club)
}

func TestResetDeletesUploadedFiles(t *testing.T) {
	config := newSettings(t)
	directory, err := config.getDatabaseFilesDirectory()
	require.NoError(t, err)
	require.NoError(t, os.Mkdir(directory, 0o750))

	require.NoError(t, resetData(t.Context(), config))

	assert.NoDirExists(t, directory)
}
