package jobs_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/internal/app"
	"klover/server/internal/push"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

// startRelay starts a push relay that records the tokens of each request that it accepts. respond
// may block, and returns the status and the body for the request with the given number, from 1.
func startRelay(t *testing.T, respond func(requestNumber int64) (int, string)) (servertest.Option, *servertest.Recorder[[]string]) {
	t.Helper()
	batches := &servertest.Recorder[[]string]{}
	var requestCount atomic.Int64
	relay := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		var request struct{ Notifications []struct{ Tokens []string } }
		assert.NoError(t, json.NewDecoder(r.Body).Decode(&request))
		status, body := respond(requestCount.Add(1))
		if status == http.StatusOK {
			var tokens []string
			for _, item := range request.Notifications {
				tokens = append(tokens, item.Tokens...)
			}
			batches.Add(tokens)
		}
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	}))
	t.Cleanup(relay.Close)
	return func(config *app.Config, adapters *app.Adapters) {
		servertest.WithJobs(config, adapters)
		adapters.PushSender = push.NewRelay(relay.URL, "no.example.klover", adapters.Logger)
	}, batches
}

// insertMembers adds members with one device each, and returns their tokens in order of device ID.
func insertMembers(t *testing.T, server *servertest.Server, clubID scalar.ID, memberCount int) []string {
	t.Helper()
	rows, tokens := make([]object, memberCount), make([]string, memberCount)
	for index := range rows {
		tokens[index] = fmt.Sprint("token-", index)
		rows[index] = object{"id": scalar.NewID(), "club": clubID, "token": tokens[index], "now": servertest.StartTime}
	}
	for _, statement := range []string{
		`INSERT INTO profiles (id, created_at) VALUES (:id, :now)`,
		`INSERT INTO notification_preferences (profile_id) VALUES (:id)`,
		`INSERT INTO memberships (id, profile_id, club_id, joined_at) VALUES (:id, :id, :club, :now)`,
		`INSERT INTO sessions (id, profile_id, created_at, expires_at) VALUES (:id, :id, :now, '2100-01-01')`,
		`INSERT INTO device_tokens (session_id, token, platform, locale) VALUES (:id, :token, 'ios', 'en')`,
	} {
		_, err := server.DB.NamedExec(statement, rows)
		require.NoError(t, err)
	}
	return tokens
}

func waitForFailureCount(t *testing.T, server *servertest.Server, failureCount int) {
	t.Helper()
	servertest.WaitUntil(t, "the job has failed", func() bool {
		return len(server.QueryRows(`SELECT 1 FROM jobs WHERE failure_count = ?`, failureCount)) == 1
	})
}

func TestPostToFiveThousandMembersReturnsBeforeDeliveryInBatches(t *testing.T) {
	t.Parallel()
	hasPostReturned := make(chan struct{})
	withRelay, batches := startRelay(t, func(int64) (int, string) {
		select {
		case <-hasPostReturned:
		case <-t.Context().Done():
		}
		return http.StatusOK, `{}`
	})
	server := servertest.Start(t, withRelay)
	club := server.CreateClub()
	tokens := insertMembers(t, server, club.ID, 5000)

	server.CreatePost(club.ID)
	close(hasPostReturned)
	server.WaitUntilJobsDone()

	assert.Equal(t, slices.Collect(slices.Chunk(tokens, 100)), batches.List())
}

func TestFailedPushResumesAfterTheLastAcceptedBatch(t *testing.T) {
	t.Parallel()
	withRelay, batches := startRelay(t, func(requestNumber int64) (int, string) {
		if requestNumber == 2 {
			return http.StatusBadGateway, ""
		}
		return http.StatusOK, `{}`
	})
	server := servertest.Start(t, withRelay)
	club := server.CreateClub()
	tokens := insertMembers(t, server, club.ID, 250)
	server.CreatePost(club.ID)
	waitForFailureCount(t, server, 1)

	server.Clock.Advance(2 * time.Second)
	server.WaitUntilJobsDone()

	assert.Equal(t, tokens, slices.Concat(batches.List()...))
}

func TestRetryDelayDoublesUpToFiveMinutes(t *testing.T) {
	t.Parallel()
	withRelay, _ := startRelay(t, func(int64) (int, string) { return http.StatusBadGateway, "" })
	c := startTestClub(t, withRelay)
	c.CreatePost(c.club.ID)

	var delaySeconds []float64
	for failureCount := 1; failureCount <= 9; failureCount++ {
		waitForFailureCount(t, c.Server, failureCount)
		var runAt time.Time
		require.NoError(t, c.DB.Get(&runAt, `SELECT run_at FROM jobs`))
		delaySeconds = append(delaySeconds, runAt.Sub(c.Clock.Now()).Seconds())
		c.Clock.Set(runAt)
	}

	assert.Equal(t, []float64{2, 4, 8, 16, 32, 64, 128, 256, 300}, delaySeconds)
}

func TestOnlyTheUnregisteredTokenIsRemoved(t *testing.T) {
	t.Parallel()
	var deviceID atomic.Int64
	withRelay, _ := startRelay(t, func(int64) (int, string) {
		return http.StatusOK, fmt.Sprintf(`{"logs": [{"notif_id": "%d", "error": "Unregistered"}]}`, deviceID.Load())
	})
	c := startTestClub(t, withRelay)
	c.AddMember(c.club).RegisterDevice("uninstalled")
	deviceID.Store(c.QueryRows(`SELECT id FROM device_tokens WHERE token = 'uninstalled'`)[0]["id"].(int64))

	c.CreatePost(c.club.ID)
	c.WaitUntilJobsDone()

	assert.Equal(t, []object{{"token": "phone"}}, c.QueryRows(`SELECT token FROM device_tokens`))
}
