package live_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

var running = object{"status": "running"}

func TestSocketOpensWithLevelsAndClockOfEachLiveTournament(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	tournament := server.CreateTournament(club.ID, running)
	clock := server.PutClock(tournament.ID, object{"pausedRemainingSec": 480})
	server.PutClock(server.CreateTournament(club.ID, object{"status": "finished"}).ID)
	server.PutClock(server.CreateTournament(server.CreateClub().ID, running).ID)

	socket := member.DialSocket("")

	assert.Equal(t, "klover.v1", socket.Conn.Subprotocol())
	assert.Equal(t, memberapi.TournamentLevels{TournamentID: tournament.ID, Levels: tournament.Levels}, servertest.ReadData[memberapi.TournamentLevels](socket, "levels"))
	assert.Equal(t, clock, servertest.ReadData[memberapi.ClockState](socket, "clock"))
	assert.Equal(t, "heartbeat", socket.ReadEvent().Type)
}

func TestSocketWithNothingRunningOpensWithTheServerTime(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	event := server.SignUp().DialSocket("").ReadEvent()

	assert.Equal(t, servertest.Event{Type: "heartbeat", Data: []byte("null"), ServerTime: scalar.NewTime(servertest.StartTime)}, event)
}

func TestSocketWithoutAValidSessionIsClosedWith4401(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	member.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	for _, token := range []string{"", "forged", servertest.PlatformAPIKey, member.Token} {
		server.NewClient(token).DialSocket("").RequireClose(4401)
	}
}

func TestSocketForAnInaccessibleTournamentIsClosedWith4403(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusSuspended)
	suspendedClubsID := server.CreateTournament(club.ID, running).ID
	otherClubsID := server.CreateTournament(server.CreateClub().ID, running).ID

	for _, id := range []string{suspendedClubsID.String(), otherClubsID.String(), scalar.NewID().String(), "malformed"} {
		member.DialSocket("?tournamentId=" + id).RequireClose(4403)
	}
}

func TestTournamentIDNarrowsClockAndLevelsOnly(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	followedID, otherID := server.CreateTournament(club.ID, running).ID, server.CreateTournament(club.ID, running).ID
	socket := member.DialSocket("?tournamentId=" + followedID.String())
	require.Equal(t, followedID, servertest.ReadData[memberapi.TournamentLevels](socket, "levels").TournamentID)
	require.Equal(t, "heartbeat", socket.ReadEvent().Type)
	socket.ReadPublishedEvents()

	server.PutClock(otherID)
	server.PutTournament(otherID, club.ID, running)
	clock := server.PutClock(followedID)

	socket.RequireInvalidation(club.ID, memberapi.ResourceSchedule)
	assert.Equal(t, clock, servertest.ReadData[memberapi.ClockState](socket, "clock"))
}

func TestPlainRequestToTheSocketIsMalformed(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	server.SignUp().Get("/live").RequireProblem(http.StatusBadRequest, memberapi.ProblemCodeMalformedRequest)
}

func TestOversizedFrameClosesTheSocket(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	socket := server.SignUp().OpenSocket()

	require.NoError(t, socket.Conn.WriteMessage(websocket.TextMessage, make([]byte, 513)))

	socket.RequireClose(websocket.CloseMessageTooBig)
}
