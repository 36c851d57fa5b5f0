package main

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

func TestProductionBinary(t *testing.T) {
	binaryPath := buildBinary(t)
	tests := map[string]func(*testing.T, *deployment){
		"refuses to start without settings":            testRefusesToStartWithoutSettings,
		"refuses the dev credentials":                  testRefusesDevCredentials,
		"rotates the platform key":                     testRotatesPlatformKey,
		"migrates with two instances at once":          testMigratesWithTwoInstances,
		"pushes a club message to the relay":           testPushesToRelay,
		"mails a report":                               testMailsReport,
		"serves metrics on a separate address":         testServesMetrics,
		"logs no token, text or birth date":            testLogsNoPrivateData,
		"finishes a request in flight when terminated": testFinishesRequestInFlight,
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			test(t, newDeployment(t, binaryPath))
		})
	}
}

// addMember returns a member of a new club, and their thread.
func addMember(t *testing.T, d *deployment, server *process) (*servertest.Client, scalar.ID) {
	t.Helper()
	member := server.NewClient(d.signUp(t, d.environment["SESSION_SECRET"]))
	membership := servertest.Decode[memberapi.Membership](member.Post("/memberships/join", object{"code": server.CreateClub().InviteCode}))
	member.Post("/devices", object{"token": "device-token", "platform": "ios", "locale": "nb"}).RequireStatus(http.StatusNoContent)
	return member, membership.ThreadID
}

func testRefusesToStartWithoutSettings(t *testing.T, d *deployment) {
	command := exec.CommandContext(t.Context(), d.binaryPath)
	command.Env = []string{}

	output, err := command.CombinedOutput()

	assert.EqualError(t, err, "exit status 2")
	assert.Contains(t, string(output), "DATABASE_URL is required")
}

func testRefusesDevCredentials(t *testing.T, d *deployment) {
	server := d.startProcess(t).waitUntilReady(t)

	for _, idToken := range []string{"any-token", "new:Kari"} {
		server.NewClient("").Post("/auth/google", object{"idToken": idToken, "birthDate": "1990-05-17"}).RequireStatus(http.StatusUnauthorized)
	}
	server.NewClient(d.signUp(t, "dev-session-secret-that-protects-nothing")).Get("/me").RequireStatus(http.StatusUnauthorized)
	server.NewPlatformClient("dev-platform-key").Get("/clubs").RequireStatus(http.StatusUnauthorized)
	server.NewClient("").Get("/dev/").RequireStatus(http.StatusNotFound)
}

func testRotatesPlatformKey(t *testing.T, d *deployment) {
	withBothKeys := d.startProcess(t).waitUntilReady(t)
	d.environment["PLATFORM_API_KEYS"] = nextPlatformKey
	withNextKey := d.startProcess(t).waitUntilReady(t)

	withBothKeys.NewPlatformClient(currentPlatformKey).Get("/clubs").RequireStatus(http.StatusOK)
	withBothKeys.NewPlatformClient(nextPlatformKey).Get("/clubs").RequireStatus(http.StatusOK)
	withNextKey.NewPlatformClient(nextPlatformKey).Get("/clubs").RequireStatus(http.StatusOK)
	withNextKey.NewPlatformClient(currentPlatformKey).Get("/clubs").RequireStatus(http.StatusUnauthorized)
}

func testMigratesWithTwoInstances(t *testing.T, d *deployment) {
	first, second := d.startProcess(t), d.startProcess(t)

	club := first.waitUntilReady(t).CreateClub()

	assert.Equal(t, []platformapi.Club{club}, servertest.ListAll[platformapi.Club](second.waitUntilReady(t).Platform, "/clubs"))
}

func testPushesToRelay(t *testing.T, d *deployment) {
	server := d.startProcess(t).waitUntilReady(t)
	_, threadID := addMember(t, d, server)

	server.Platform.SendMessage(threadID, "Privat tekst")

	servertest.WaitUntil(t, "the relay has a request", func() bool { return len(d.relayRequests.List()) > 0 })
	request := d.relayRequests.List()[0]
	assert.Contains(t, request, `"tokens":["device-token"]`)
	assert.Contains(t, request, `"topic":"no.example.klover"`)
	assert.NotContains(t, request, "Privat tekst")
}

func testMailsReport(t *testing.T, d *deployment) {
	member, threadID := addMember(t, d, d.startProcess(t).waitUntilReady(t))

	member.Post("/reports", object{"threadId": threadID, "reason": "spam", "text": "Støy"}).RequireStatus(http.StatusOK)

	servertest.WaitUntil(t, "the mail has arrived", func() bool { return len(d.smtpServer.ListMail()) > 0 })
	received := d.smtpServer.ListMail()[0]
	assert.Equal(t, []string{"review@example.com"}, received.Recipients)
	assert.Contains(t, received.Body, "Støy")
}

func testServesMetrics(t *testing.T, d *deployment) {
	server := d.startProcess(t).waitUntilReady(t)
	member, _ := addMember(t, d, server)
	member.DialSocket("").ReadUntil("heartbeat")
	// The job for a new event waits for more events of the same club.
	server.CreateTournament(server.CreateClub().ID, object{"startsAt": time.Now().AddDate(0, 0, 1)})

	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+server.metricsAddress+"/metrics", nil)
	require.NoError(t, err)
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	metrics, err := io.ReadAll(response.Body)
	require.NoError(t, err)

	assert.Contains(t, string(metrics), `klover_http_request_duration_seconds_count{route="POST /devices",status="204"} 1`)
	assert.Contains(t, string(metrics), "klover_sockets_open 1")
	assert.Contains(t, string(metrics), "klover_jobs_waiting 1")
	server.NewClient("").Get("/metrics").RequireStatus(http.StatusNotFound)
}

func testLogsNoPrivateData(t *testing.T, d *deployment) {
	server := d.startProcess(t).waitUntilReady(t)
	member, threadID := addMember(t, d, server)
	member.DialSocket("").ReadUntil("heartbeat")
	server.NewClient("").Post("/auth/google", object{"idToken": "id-token", "birthDate": "1990-05-17"})
	requestID := member.Get("/me").Header.Get("X-Request-Id")
	member.PostMessage(threadID, scalar.NewID(), strings.Repeat("Privat tekst", 200))
	server.Platform.SendMessage(threadID, "Privat tekst")
	servertest.WaitUntil(t, "the relay has a request", func() bool { return len(d.relayRequests.List()) > 0 })
	require.NoError(t, server.stop())

	log := server.readLog(t)

	assert.Contains(t, log, `"request_id":"`+requestID+`","route":"GET /me"`)
	secrets := []string{member.Token, currentPlatformKey, d.environment["SESSION_SECRET"], "id-token", "device-token"}
	for _, private := range append(secrets, "Privat tekst", "1990-05-17") {
		assert.NotContains(t, log, private)
	}
}

func testFinishesRequestInFlight(t *testing.T, d *deployment) {
	server := d.startProcess(t).waitUntilReady(t)
	body, err := json.Marshal(servertest.NewClubInput())
	require.NoError(t, err)
	connection := server.DialConnection()
	connection.WriteText(fmt.Sprintf("PUT /platform/clubs/%s HTTP/1.1\r\nHost: klover\r\nAuthorization: Bearer %s\r\n"+
		"Content-Length: %d\r\nExpect: 100-continue\r\n\r\n", scalar.NewID(), currentPlatformKey, len(body)))
	require.Equal(t, http.StatusContinue, connection.ReadStatus())

	go func() { _ = server.stop() }()
	server.WaitUntilListenerClosed()
	connection.WriteText(string(body))

	assert.Equal(t, http.StatusOK, connection.ReadStatus())
}
