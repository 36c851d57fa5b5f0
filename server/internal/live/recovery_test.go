package live_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/app"
	"klover/server/internal/servertest"
)

func withFrequentHeartbeats(config *app.Config, _ *app.Adapters) {
	config.HeartbeatInterval = 50 * time.Millisecond
}

func TestHeartbeatRepairsALostClockEvent(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, withFrequentHeartbeats)
	club := server.CreateClub()
	server.PutClock(server.CreateTournament(club.ID, running).ID)
	socket := server.AddMember(club).OpenSocket()

	server.DB.MustExec(`UPDATE clock_states SET current_level_index = 2`)

	servertest.WaitUntil(t, "the stored clock is resent", func() bool {
		return strings.Contains(string(socket.ReadUntil("clock").Data), `"currentLevelIndex":2`)
	})
	assert.Equal(t, "heartbeat", socket.ReadEvent().Type)
}

// Changing a row directly has the effect of an instance that dies between its commit and its publish.
func TestHeartbeatRepairsALostAccessChange(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		statement         string
		expectedCloseCode int
	}{
		"sign-out":        {`DELETE FROM sessions`, 4401},
		"expired session": {`UPDATE sessions SET expires_at = created_at`, 4401},
		"suspension":      {`UPDATE memberships SET suspended_at = joined_at`, websocket.CloseServiceRestart},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := servertest.Start(t, withFrequentHeartbeats)
			socket := server.AddMember(server.CreateClub()).OpenSocket()

			server.DB.MustExec(testCase.statement)

			assert.Equal(t, testCase.expectedCloseCode, socket.ReadUntilClose())
		})
	}
}

func TestHeartbeatRepairsALostEndOfASuspension(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, withFrequentHeartbeats)
	member := server.AddMember(server.CreateClub())
	server.DB.MustExec(`UPDATE memberships SET suspended_at = joined_at`)
	socket := member.OpenSocket()

	server.DB.MustExec(`UPDATE memberships SET suspended_at = NULL`)

	assert.Equal(t, websocket.CloseServiceRestart, socket.ReadUntilClose())
}

func TestHeartbeatsKeepTheSocketOfAProfileWithoutAClubOpen(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, withFrequentHeartbeats)
	socket := server.SignUp().OpenSocket()

	for range 3 {
		assert.Equal(t, "heartbeat", socket.ReadEvent().Type)
	}
}

func TestLosingRedisClosesSocketsUntilItIsBack(t *testing.T) {
	t.Parallel()
	var proxy servertest.Proxy
	server := servertest.Start(t, func(config *app.Config, _ *app.Adapters) { config.RedisURL = proxy.Route(t, config.RedisURL) })
	club := server.CreateClub()
	member := server.AddMember(club)
	socket := member.OpenSocket()

	proxy.Disconnect()
	socket.RequireClose(websocket.CloseServiceRestart)
	member.Get("/live").RequireProblem(http.StatusServiceUnavailable, memberapi.ProblemCodeUnavailable)
	proxy.Reconnect()
	server.WaitUntilReady()

	socket = member.OpenSocket()
	server.CreateCashNight(club.ID)
	socket.RequireInvalidation(club.ID, memberapi.ResourceSchedule)
}

func TestWriteSucceedsWithoutRedis(t *testing.T) {
	t.Parallel()
	var proxy servertest.Proxy
	server := servertest.Start(t, func(config *app.Config, _ *app.Adapters) { config.RedisURL = proxy.Route(t, config.RedisURL) })
	club := server.CreateClub()
	proxy.Disconnect()

	server.CreateCashNight(club.ID)

	assert.Equal(t, 1, server.CountRows("cash_nights"))
}

func TestDatabaseFailureDoesNotCloseASocketAsUnauthorized(t *testing.T) {
	t.Parallel()
	var proxy servertest.Proxy
	server := servertest.Start(t, func(config *app.Config, _ *app.Adapters) { config.DatabaseURL = proxy.Route(t, config.DatabaseURL) })
	member := server.SignUp()

	proxy.Disconnect()

	member.DialSocket("").RequireClose(websocket.CloseTryAgainLater)
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	socket := server.SignUp().OpenSocket()

	server.Stop()

	socket.RequireClose(websocket.CloseServiceRestart)
}
