package live_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/servertest"
)

// openPeerSocket connects the member to a second instance, so every event has to cross Redis.
func openPeerSocket(server *servertest.Server, member *servertest.Member) *servertest.Socket {
	return server.StartPeer().NewClient(member.Token).OpenSocket()
}

func TestPauseReachesASocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID, running).ID
	socket := openPeerSocket(server, member)

	clock := server.PutClock(id, object{"pausedRemainingSec": 480})

	assert.Equal(t, clock, servertest.ReadData[memberapi.ClockState](socket, "clock"))
	socket.RequireInvalidation(club.ID, memberapi.ResourceSchedule)
}

func TestStaleClockStateIsNeverSent(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID, running).ID
	resumed := server.PutClock(id)
	socket := member.OpenSocket()

	server.PutClock(id, object{"pausedRemainingSec": 480, "updatedAt": servertest.StartTime.Add(-time.Second)})

	assert.Equal(t, resumed, servertest.ReadData[memberapi.ClockState](socket, "clock"))
}

func TestStartingATournamentSendsItsLevelsAndClock(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	tournament := server.CreateTournament(club.ID)
	clock := server.PutClock(tournament.ID)
	socket := member.OpenSocket()

	server.PutTournament(tournament.ID, club.ID, running)

	assert.Equal(t, tournament.Levels, servertest.ReadData[memberapi.TournamentLevels](socket, "levels").Levels)
	assert.Equal(t, clock, servertest.ReadData[memberapi.ClockState](socket, "clock"))
}

func TestEventsOfAnotherClubAreNotSent(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	socket := member.OpenSocket()

	server.PutClock(server.CreateTournament(server.CreateClub().ID, running).ID)

	assert.Empty(t, socket.ReadPublishedEvents())
}

func TestJoiningStartsDeliveryOnAnOpenSocket(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	id := server.CreateTournament(club.ID, running).ID
	member := server.SignUp()
	socket := openPeerSocket(server, member)

	member.Join(club)
	clock := server.PutClock(id)

	socket.RequireInvalidation(club.ID, memberapi.ResourceMembership)
	assert.Equal(t, clock, servertest.ReadData[memberapi.ClockState](socket, "clock"))
}

func TestSuspensionAndLeavingStopDelivery(t *testing.T) {
	t.Parallel()
	for name, endMembership := range map[string]func(*servertest.Server, *servertest.Member){
		"suspension": func(server *servertest.Server, member *servertest.Member) {
			server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusSuspended)
		},
		"leaving": func(_ *servertest.Server, member *servertest.Member) { member.Leave() },
	} {
		t.Run(name, func(t *testing.T) {
			server := servertest.Start(t)
			club := server.CreateClub()
			member := server.AddMember(club)
			id := server.CreateTournament(club.ID, running).ID
			socket := openPeerSocket(server, member)

			endMembership(server, member)
			server.PutClock(id)

			socket.RequireInvalidation(club.ID, memberapi.ResourceMembership)
			assert.Empty(t, socket.ReadPublishedEvents())
		})
	}
}

func TestSuspendedMembersNewSocketCarriesNothingOfTheClub(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID, running).ID
	server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusSuspended)
	socket := member.DialSocket("")
	require.Equal(t, "heartbeat", socket.ReadEvent().Type)
	socket.ReadPublishedEvents()

	server.PutClock(id)

	assert.Empty(t, socket.ReadPublishedEvents())
}

func TestSignOutClosesOnlyThatSessionsSocket(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	socket, otherDevicesSocket := openPeerSocket(server, member), server.SignIn(member.IDToken).OpenSocket()

	member.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	server.CreateCashNight(club.ID)

	socket.RequireClose(4401)
	otherDevicesSocket.RequireInvalidation(club.ID, memberapi.ResourceSchedule)
}
