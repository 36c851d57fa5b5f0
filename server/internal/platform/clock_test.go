package platform_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

func putClock(server *servertest.Server, tournamentID scalar.ID, overrides object) *servertest.Response {
	return server.Platform.Put("/tournaments/"+tournamentID.String()+"/clock", servertest.NewClockInput(server.Clock.Now(), overrides))
}

func getTournament(member *servertest.Member, id scalar.ID) memberapi.Tournament {
	return servertest.Decode[memberapi.Tournament](member.Get("/tournaments/" + id.String()))
}

func TestClockSwitchesALiveTournamentBetweenRunningAndPaused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID, object{"status": "running"}).ID

	server.PutClock(id, object{"pausedRemainingSec": 0})
	assert.Equal(t, memberapi.TournamentStatusPaused, getTournament(member, id).Status)
	server.PutClock(id)
	assert.Equal(t, memberapi.TournamentStatusRunning, getTournament(member, id).Status)
}

func TestClockChangesNoOtherStatus(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)

	for _, status := range []memberapi.TournamentStatus{memberapi.TournamentStatusRegistering, memberapi.TournamentStatusFinished} {
		id := server.CreateTournament(club.ID, object{"status": status}).ID

		server.PutClock(id)

		assert.Equal(t, status, getTournament(member, id).Status)
	}
}

func TestOldPauseArrivingAfterTheResumeIsIgnored(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID, object{"status": "running"}).ID
	pause := object{"levelStartedAt": servertest.StartTime.Add(-120 * time.Second), "pausedRemainingSec": 480, "updatedAt": servertest.StartTime}
	server.PutClock(id, pause)
	server.Clock.Advance(90 * time.Second)
	resumed := server.PutClock(id, object{"levelStartedAt": server.Clock.Now().Add(-120 * time.Second)})
	server.Clock.Advance(10 * time.Second)

	assert.Equal(t, resumed, server.PutClock(id, pause))

	tournament := getTournament(member, id)
	assert.Equal(t, &resumed, tournament.Clock)
	assert.Equal(t, memberapi.TournamentStatusRunning, tournament.Status)
}

func TestConcurrentClockStatesEndOnTheNewest(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID, object{"status": "running"}).ID

	statusCounts := servertest.RunConcurrently(20, func(index int) *servertest.Response {
		return putClock(server, id, object{"entryCount": index, "updatedAt": servertest.StartTime.Add(-time.Duration(index) * time.Millisecond)})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, statusCounts)
	assert.Equal(t, new(0), getTournament(member, id).Clock.EntryCount)
}

func TestClockStateMoreThanAMinuteAheadIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	id := server.CreateTournament(club.ID).ID

	putClock(server, id, object{"updatedAt": servertest.StartTime.Add(time.Minute + time.Millisecond)}).RequireFieldError("updatedAt", memberapi.FieldErrorCodeInFuture)
	putClock(server, id, object{"updatedAt": servertest.StartTime.Add(time.Minute)}).RequireStatus(http.StatusOK)
}

func TestClockMustNameAnExistingLevel(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	tournament := server.CreateTournament(club.ID)

	putClock(server, tournament.ID, object{"currentLevelIndex": len(tournament.Levels)}).RequireFieldError("currentLevelIndex", memberapi.FieldErrorCodeOutOfRange)
}
