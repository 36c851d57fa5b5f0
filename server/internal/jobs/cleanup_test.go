package jobs_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/platformapi"
	"klover/server/internal/files"
	"klover/server/internal/servertest"
)

func deleteExpiredData(t *testing.T, server *servertest.Server) {
	t.Helper()
	require.NoError(t, newRunner(t, server).DeleteExpiredData(t.Context()))
}

func TestCleanupDeletesOnlyExpiredSessionsWithTheirDevices(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	c.Clock.Advance(90 * 24 * time.Hour)
	c.SignUp().RegisterDevice("current")

	deleteExpiredData(t, c.Server)

	assert.Equal(t, 1, c.CountRows("sessions"))
	assert.Equal(t, []object{{"token": "current"}}, c.QueryRows(`SELECT token FROM device_tokens`))
}

func TestCleanupKeepsFailedJoinAttemptsThatStillCount(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	for _, delay := range []time.Duration{time.Minute, 14 * time.Minute} {
		c.member.Post("/memberships/join", object{"code": "WRONG000"}).RequireStatus(http.StatusNotFound)
		c.Clock.Advance(delay)
	}

	deleteExpiredData(t, c.Server)

	assert.Equal(t, 1, c.CountRows("failed_join_attempts"))
}

func TestCleanupKeepsAReminderRecordUntilItsEventHasStarted(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	c.CreateTournament(c.club.ID, object{"startsAt": servertest.StartTime.Add(time.Hour)})
	sweepConcurrently(t, c.Server)

	deleteExpiredData(t, c.Server)
	assert.Equal(t, 1, c.CountRows("reminders"))

	c.Clock.Advance(2 * time.Hour)
	deleteExpiredData(t, c.Server)
	assert.Zero(t, c.CountRows("reminders"))
}

func TestCleanupDeletesAnUnusedFileAfterADay(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	file := c.CreateFile(c.club.ID)
	c.Clock.Advance(24 * time.Hour)

	deleteExpiredData(t, c.Server)

	_, err := c.Files.Open(t.Context(), file.ID.String())
	assert.ErrorIs(t, err, files.ErrNotFound)
	assert.Zero(t, c.CountRows("files"))
}

func TestCleanupKeepsUsedAndRecentFiles(t *testing.T) {
	t.Parallel()
	c := startTestClub(t)
	logo, photo := c.CreateFile(c.club.ID), c.CreateFile(c.club.ID)
	c.PutClub(c.club.ID, object{"logoFileId": logo.ID})
	c.CreatePost(c.club.ID, object{"imageFileId": photo.ID})
	c.Clock.Advance(24 * time.Hour)
	recent := c.CreateFile(c.club.ID)

	deleteExpiredData(t, c.Server)

	for _, file := range []platformapi.File{logo, photo, recent} {
		c.member.Get("/files/" + file.ID.String()).RequireStatus(http.StatusOK)
	}
}
