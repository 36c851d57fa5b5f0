package jobs_test

import (
	"log/slog"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/jobs"
	"klover/server/internal/live"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
	"klover/server/internal/store"
)

// newRunner returns a Runner on the server's database and queue that has no workers and no schedules.
func newRunner(t *testing.T, server *servertest.Server) *jobs.Runner {
	t.Helper()
	options, err := redis.ParseURL(servertest.GetRedisURL())
	require.NoError(t, err)
	redisClient := redis.NewClient(options)
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })
	var databaseName string
	require.NoError(t, server.DB.Get(&databaseName, `SELECT DATABASE()`))
	logger := slog.New(slog.DiscardHandler)
	return jobs.NewRunner(jobs.Options{
		Store:     store.New(server.DB, server.Clock.Now),
		Publisher: live.NewPublisher(redisClient, databaseName+":live", logger),
		Files:     server.Files,
		Redis:     redisClient,
		Queue:     databaseName + ":jobs",
		Logger:    logger,
	})
}

// sweepConcurrently runs the sweeps of several instances at once.
func sweepConcurrently(t *testing.T, server *servertest.Server) {
	t.Helper()
	var sweeps sync.WaitGroup
	for range 4 {
		runner := newRunner(t, server)
		sweeps.Go(func() { assert.NoError(t, runner.Sweep(t.Context())) })
	}
	sweeps.Wait()
}

// createAttendedTournament returns a tournament that the member attends and that has no waiting job.
func (c testClub) createAttendedTournament() scalar.ID {
	id := c.CreateTournament(c.club.ID, object{"startsAt": tournamentStart}).ID
	c.member.PutAttendance(memberapi.EventTypeTournament, id, true).RequireStatus(http.StatusOK)
	c.DB.MustExec(`DELETE FROM jobs`)
	return id
}

func TestReminderGoesOutOnceWithTwoInstances(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	c.createAttendedTournament()
	c.Clock.Set(tournamentStart.Add(-3 * time.Hour))
	sweepConcurrently(t, c.Server)

	c.StartPeer(servertest.WithJobs)
	c.StartPeer(servertest.WithJobs).WaitUntilJobsDone()
	sweepConcurrently(t, c.Server)
	c.WaitUntilJobsDone()

	assert.Len(t, c.Pushes.List(), 1)
}

func TestNoReminderIsScheduledMoreThanThreeHoursAhead(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	c.createAttendedTournament()
	c.Clock.Set(tournamentStart.Add(-3*time.Hour - time.Millisecond))

	sweepConcurrently(t, c.Server)

	assert.Empty(t, c.runJobs())
}

func TestCancelledEventGetsNoReminder(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	c.PutTournament(c.createAttendedTournament(), c.club.ID, object{"startsAt": tournamentStart, "status": "cancelled"})
	c.Clock.Set(tournamentStart.Add(-time.Hour))

	sweepConcurrently(t, c.Server)

	assert.Zero(t, c.CountRows("reminders"))
}

func TestPostponedEventGetsAnotherReminder(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	id := c.createAttendedTournament()
	c.Clock.Set(tournamentStart.Add(-time.Hour))
	sweepConcurrently(t, c.Server)
	c.PutTournament(id, c.club.ID, object{"startsAt": tournamentStart.AddDate(0, 0, 7)})
	pushCount := len(c.runJobs())

	c.Clock.Advance(7 * 24 * time.Hour)
	sweepConcurrently(t, c.Server)

	laterPushes := c.runJobs()[pushCount:]
	require.Len(t, laterPushes, 1)
	assert.Contains(t, laterPushes[0].Body, "Reminder")
}

func TestScheduledPostIsPushedOnceAtItsTime(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	c.CreatePost(c.club.ID, object{"publishedAt": servertest.StartTime.Add(time.Hour)})
	sweepConcurrently(t, c.Server)
	require.Empty(t, c.runJobs())

	c.Clock.Advance(time.Hour)
	sweepConcurrently(t, c.Server)

	assert.Len(t, c.runJobs(), 1)
}

func TestScheduledPostReachesOpenAppsAtItsTime(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, servertest.WithJobs)
	club := server.CreateClub()
	socket := server.AddMember(club).OpenSocket()
	server.CreatePost(club.ID, object{"publishedAt": servertest.StartTime.Add(time.Hour)})
	socket.RequireInvalidation(club.ID, memberapi.ResourceNews)

	server.Clock.Advance(time.Hour)

	socket.RequireInvalidation(club.ID, memberapi.ResourceNews)
}
