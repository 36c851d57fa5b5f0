package platform_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

func TestOmittedLevelsKeepTheStoredOnes(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	tournament := server.CreateTournament(club.ID)
	input := servertest.NewTournamentInput(club.ID, object{"title": "Nytt navn"})
	delete(input, "levels")

	updated := servertest.Decode[platformapi.Tournament](server.Platform.Put("/tournaments/"+tournament.ID.String(), input))

	assert.Equal(t, "Nytt navn", updated.Title)
	assert.Equal(t, tournament.Levels, updated.Levels)
}

func TestEmptyLevelsRemoveTheStoredOnes(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	id := server.CreateTournament(club.ID).ID

	assert.Empty(t, server.PutTournament(id, club.ID, object{"levels": []object{}}).Levels)
}

func TestRepublishingAnEventChangesNothing(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	tournament, cashNight := server.CreateTournament(club.ID), server.CreateCashNight(club.ID)
	before := server.DumpTables()
	server.Clock.Advance(time.Second)

	server.PutTournament(tournament.ID, club.ID)
	server.PutCashNight(cashNight.ID, club.ID)

	assert.Equal(t, before, server.DumpTables())
}

func TestEventCannotChangeItsClub(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	otherClubID := server.CreateClub().ID

	server.Platform.Put("/tournaments/"+server.CreateTournament(club.ID).ID.String(), servertest.NewTournamentInput(otherClubID)).RequireFieldError("clubId", memberapi.FieldErrorCodeImmutable)
	server.Platform.Put("/cash-nights/"+server.CreateCashNight(club.ID).ID.String(), servertest.NewCashNightInput(otherClubID)).RequireFieldError("clubId", memberapi.FieldErrorCodeImmutable)
}

func TestEventNeedsAKnownClub(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	server.Platform.Put("/tournaments/"+scalar.NewID().String(), servertest.NewTournamentInput(scalar.NewID())).RequireFieldError("clubId", memberapi.FieldErrorCodeUnknownReference)
}

func TestCashNightCannotEndBeforeItStarts(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()

	response := server.Platform.Put("/cash-nights/"+scalar.NewID().String(), servertest.NewCashNightInput(club.ID, object{"endsAt": servertest.StartTime}))

	response.RequireFieldError("endsAt", memberapi.FieldErrorCodeOutOfRange)
}

func TestConcurrentPutsOfANewTournamentCountItOnce(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	path, input := "/tournaments/"+scalar.NewID().String(), servertest.NewTournamentInput(club.ID, object{"status": "finished"})

	statusCounts := servertest.RunConcurrently(10, func(int) *servertest.Response { return server.Platform.Put(path, input) })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, statusCounts)
	page := servertest.Decode[memberapi.TournamentPage](member.Get("/clubs/" + club.ID.String() + "/tournaments?period=past"))
	assert.Equal(t, new(1), page.TotalCount)
}

func TestListTournamentsReturnsWhatWasPublished(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	tournament := server.CreateTournament(club.ID, object{"description": "Ta med kortbeskytter", "startingStack": 30000, "anteType": "bigBlind", "lateRegistrationEndIndex": 1})

	assert.Equal(t, []platformapi.Tournament{tournament}, servertest.ListAll[platformapi.Tournament](server.Platform, "/clubs/"+club.ID.String()+"/tournaments"))
	assert.Equal(t, new(30000), tournament.StartingStack)
}

func TestListAttendanceNamesTheMembersOldestSignalFirst(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	id := server.CreateTournament(club.ID).ID
	names := []string{"Ola", "Kari", "Åse"}
	for _, name := range names {
		member := server.AddMember(club)
		member.UpdateProfile(object{"displayName": name})
		member.PutAttendance(memberapi.EventTypeTournament, id, true).RequireStatus(http.StatusOK)
		server.Clock.Advance(time.Minute)
	}

	var listedNames []string
	for _, attendance := range servertest.ListAll[platformapi.Attendance](server.Platform, "/attendance?limit=2&eventType=tournament&eventId="+id.String()) {
		listedNames = append(listedNames, *attendance.DisplayName)
	}

	assert.Equal(t, names, listedNames)
}

func TestScheduleChangesReachMembersLive(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	socket := member.OpenSocket()

	server.CreateTournament(club.ID)
	server.CreateCashNight(club.ID)

	socket.RequireInvalidation(club.ID, memberapi.ResourceSchedule)
	socket.RequireInvalidation(club.ID, memberapi.ResourceSchedule)
}
