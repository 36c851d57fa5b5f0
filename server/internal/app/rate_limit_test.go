package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/app"
	"klover/server/internal/servertest"
)

func withDefaultRateLimit(config *app.Config, _ *app.Adapters) { config.RequestBurst = 0 }

func sendRequests(member *servertest.Member, requestCount int) map[int]int {
	statusCounts := map[int]int{}
	for range requestCount {
		statusCounts[member.Get("/clubs").Status]++
	}
	return statusCounts
}

func TestRequestAfterABurstOfTwoHundredIsRateLimited(t *testing.T) {
	t.Parallel()
	member := servertest.Start(t, withDefaultRateLimit).SignUp()
	require.Equal(t, map[int]int{http.StatusOK: 200}, sendRequests(member, 200))

	response := member.Get("/clubs")

	response.RequireProblem(http.StatusTooManyRequests, memberapi.ProblemCodeRateLimited)
	assert.Equal(t, "1", response.Header.Get("Retry-After"))
}

func TestRateLimitRefillsByTwentyRequestsASecond(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, withDefaultRateLimit)
	member := server.SignUp()
	sendRequests(member, 200)

	server.Clock.Advance(time.Second)

	assert.Equal(t, map[int]int{http.StatusOK: 20, http.StatusTooManyRequests: 1}, sendRequests(member, 21))
}

func TestRateLimitIsPerProfileAndNotPerAddress(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, withDefaultRateLimit)
	limited := server.SignUp()
	sendRequests(limited, 200)

	server.SignUp().Get("/clubs").RequireStatus(http.StatusOK)
	server.SignIn(limited.IDToken).Get("/clubs").RequireStatus(http.StatusTooManyRequests)
}

func withBurstOfOne(config *app.Config, _ *app.Adapters) { config.RequestBurst = 1 }

func TestSocketHandshakeAfterTheBurstIsRateLimited(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, withBurstOfOne)
	member := server.SignUp()
	member.DialSocket("")
	dialer := websocket.Dialer{Subprotocols: []string{"klover.v1", "bearer." + member.Token}}

	_, response, err := dialer.DialContext(t.Context(), "ws://"+server.Address+"/live", nil)

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	defer response.Body.Close()
	assert.Equal(t, http.StatusTooManyRequests, response.StatusCode)
}

func TestHandshakesOfOneSessionDoNotLimitAnother(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, withBurstOfOne)
	member := server.SignUp()
	member.DialSocket("")

	socket := server.SignIn(member.IDToken).DialSocket("")

	assert.Equal(t, "heartbeat", socket.ReadEvent().Type)
}
