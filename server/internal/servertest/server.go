// Package servertest starts the server on real MySQL and Redis, and builds fixtures through its
// HTTP APIs. Every response and socket event is checked against the OpenAPI files.
package servertest

import (
	"context"
	"log/slog"
	"math"
	"net"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jmoiron/sqlx"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/internal/app"
	"klover/server/internal/files"
	"klover/server/internal/problem"
)

const (
	// PlatformAPIKey is the key of Server.Platform.
	PlatformAPIKey = "test-platform-key"
	// IDTokenPrefix, followed by a Google subject, is an ID token that the test server accepts.
	IDTokenPrefix = "valid:"
	// Timeout bounds every wait for a condition. Only a failing test reaches it.
	Timeout = 30 * time.Second

	pollInterval = 5 * time.Millisecond
)

// StartTime is where each Clock starts: Friday 15 January 2027, 18:00 in Oslo.
var StartTime = time.Date(2027, time.January, 15, 17, 0, 0, 0, time.UTC)

// Clock is the server's time. It moves only when the test moves it.
type Clock struct{ unixNano atomic.Int64 }

// Now returns the current time.
func (c *Clock) Now() time.Time { return time.Unix(0, c.unixNano.Load()).UTC() }

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) { c.unixNano.Store(instant.UnixNano()) }

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) { c.unixNano.Add(int64(duration)) }

// Option changes the settings of a server before it starts.
type Option func(config *app.Config, adapters *app.Adapters)

// Server is a running instance.
type Server struct {
	// Address is the host and port.
	Address string
	// DB is a separate connection to the server's database, for what no API shows.
	DB    *sqlx.DB
	Clock *Clock
	// Files, Pushes and Mails are the default adapters, which peers share.
	Files  files.Store
	Pushes *PushRecorder
	Mails  *MailRecorder
	// Platform calls the platform API with its key. Its paths omit the /platform prefix.
	Platform *Client
	// Stop shuts the server down and waits for it. It also runs when the test ends.
	Stop func()

	t           testing.TB
	databaseURL string
	httpClient  *http.Client
}

// Start starts a server on an empty database of its own.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	databaseURL, db := acquireDatabase(t)
	clock := &Clock{}
	clock.Set(StartTime)
	fileStore, err := files.NewDiskStore(t.TempDir())
	require.NoError(t, err)
	shared := &Server{
		DB: db, Clock: clock, Files: fileStore, Pushes: &PushRecorder{}, Mails: &MailRecorder{}, t: t, databaseURL: databaseURL,
	}
	return shared.StartPeer(options...)
}

// StartPeer starts another instance on the same database, clock and adapters.
func (s *Server) StartPeer(options ...Option) *Server {
	t := s.t
	t.Helper()
	config := app.Config{
		DatabaseURL:            s.databaseURL,
		RedisURL:               GetRedisURL(),
		SessionSecret:          "test-session-secret-of-32-bytes!",
		PlatformAPIKeys:        []string{PlatformAPIKey},
		MaxDatabaseConnections: maxConnectionsPerServer,
		// A test that needs heartbeats shortens this.
		HeartbeatInterval: time.Hour,
		// WithJobs shortens this.
		JobSweepInterval: math.MaxInt64,
		// The rate limit refills by Clock, which does not advance by itself.
		RequestBurst: math.MaxInt32,
	}
	adapters := app.Adapters{
		IDTokenVerifier: prefixVerifier{},
		Files:           s.Files,
		PushSender:      s.Pushes,
		Mailer:          s.Mails,
		Now:             s.Clock.Now,
		Logger:          slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
	for _, option := range options {
		option(&config, &adapters)
	}
	application, err := app.New(t.Context(), config, adapters)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	var running sync.WaitGroup
	running.Go(func() { assert.NoError(t, application.Run(ctx, listener, application.Handler())) })
	server := new(*s)
	server.Address = listener.Addr().String()
	server.httpClient = &http.Client{Transport: &http.Transport{}, Timeout: Timeout}
	server.Platform = server.NewPlatformClient(PlatformAPIKey)
	server.Stop = sync.OnceFunc(func() {
		server.httpClient.CloseIdleConnections()
		cancel()
		running.Wait()
		assert.NoError(t, application.Close())
	})
	t.Cleanup(server.Stop)
	server.WaitUntilReady()
	return server
}

// WaitUntilReady waits until the server reaches both MySQL and Redis.
func (s *Server) WaitUntilReady() {
	s.t.Helper()
	WaitUntil(s.t, "the server is ready", func() bool { return s.NewClient("").Get("/readyz").Status == http.StatusOK })
}

// WaitUntil polls condition, and fails the test after Timeout.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, Timeout, pollInterval, "timeout waiting until %s", description)
}

// RunConcurrently sends count requests at once, and returns how many got each status.
func RunConcurrently(count int, send func(index int) *Response) map[int]int {
	responses := make([]*Response, count)
	var requests sync.WaitGroup
	for index := range count {
		requests.Go(func() { responses[index] = send(index) })
	}
	requests.Wait()
	statusCounts := map[int]int{}
	for _, response := range responses {
		statusCounts[response.Status]++
	}
	return statusCounts
}

type prefixVerifier struct{}

func (prefixVerifier) VerifyIDToken(_ context.Context, idToken string) (string, error) {
	subject, isValid := strings.CutPrefix(idToken, IDTokenPrefix)
	if !isValid {
		return "", problem.ErrUnauthorized
	}
	return subject, nil
}
