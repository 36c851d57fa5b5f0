package jobs_test

import (
	"context"
	"log/slog"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/internal/app"
	"klover/server/internal/push"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
	"klover/server/internal/store"
)

// interruptingSender calls interrupt during its first delivery.
type interruptingSender struct {
	push.Sender
	interrupt func()
	once      sync.Once
}

func (s *interruptingSender) Send(ctx context.Context, notifications []push.Notification) ([]int64, error) {
	s.once.Do(s.interrupt)
	return s.Sender.Send(ctx, notifications)
}

func TestJobSurvivesRedisLosingItsTask(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	c.CreatePost(c.club.ID)
	c.Stop()
	runner := newRunner(t, c.Server)
	require.NoError(t, runner.Sweep(t.Context()))
	keys := runner.Redis.Keys(t.Context(), "asynq:{"+runner.Queue+"}:*").Val()
	require.NotEmpty(t, keys)

	require.NoError(t, runner.Redis.Del(t.Context(), keys...).Err())

	assert.Len(t, c.runJobs(), 1)
}

func TestJobWrittenDuringARedisOutageRunsAfterIt(t *testing.T) {
	t.Parallel()
	var proxy servertest.Proxy
	c := startTestClub(t, servertest.WithJobs, func(config *app.Config, _ *app.Adapters) {
		config.RedisURL = proxy.Route(t, config.RedisURL)
	})
	proxy.Disconnect()
	c.CreatePost(c.club.ID)
	require.Empty(t, c.Pushes.List())

	proxy.Reconnect()
	c.WaitUntilJobsDone()

	assert.Len(t, c.Pushes.List(), 1)
}

func TestJobInterruptedByAMySQLOutageRunsAgainAfterIt(t *testing.T) {
	t.Parallel()
	var proxy servertest.Proxy
	var logs servertest.Recorder[string]
	c := startTestClub(t, servertest.WithJobs, func(config *app.Config, adapters *app.Adapters) {
		config.DatabaseURL = proxy.Route(t, config.DatabaseURL)
		adapters.PushSender = &interruptingSender{Sender: adapters.PushSender, interrupt: proxy.Disconnect}
		adapters.Logger = slog.New(slog.NewTextHandler(logWriter{&logs}, nil))
	})
	c.DB.MustExec(`INSERT INTO jobs (id, kind, club_id, run_at, created_at) VALUES (?, ?, ?, ?, ?)`,
		scalar.NewID(), store.JobEventsAdded, c.club.ID, servertest.StartTime, servertest.StartTime)
	servertest.WaitUntil(t, "the job has failed", func() bool { return strings.Contains(strings.Join(logs.List(), ""), "job failed") })

	proxy.Reconnect()
	c.WaitUntilJobsDone()

	// The outage kept the first delivery from being recorded, so its batch is repeated.
	assert.Equal(t, []string{"phone", "phone"}, listTokens(c.Pushes.List()))
}

type logWriter struct{ lines *servertest.Recorder[string] }

func (w logWriter) Write(line []byte) (int, error) {
	w.lines.Add(string(line))
	return len(line), nil
}
