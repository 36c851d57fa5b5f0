package member_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/servertest"
)

const (
	tournamentEvent = memberapi.EventTypeTournament
	cashEvent       = memberapi.EventTypeCash
)

func TestAttendanceCarriesTheDesiredState(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID).ID
	server.AddMember(club).PutAttendance(tournamentEvent, id, true).RequireStatus(http.StatusOK)

	for _, expected := range []memberapi.AttendanceState{
		{IsAttending: true, AttendeeCount: 2},
		{IsAttending: true, AttendeeCount: 2},
		{IsAttending: false, AttendeeCount: 1},
		{IsAttending: false, AttendeeCount: 1},
	} {
		assert.Equal(t, expected, servertest.Decode[memberapi.AttendanceState](member.PutAttendance(tournamentEvent, id, expected.IsAttending)))
	}
}

func TestEventShowsTheCountAndOnlyTheCallersOwnSignal(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateCashNight(club.ID).ID
	member.PutAttendance(cashEvent, id, true).RequireStatus(http.StatusOK)

	own := servertest.Decode[memberapi.CashNight](member.Get("/cash-nights/" + id.String()))
	others := servertest.Decode[memberapi.CashNight](server.AddMember(club).Get("/cash-nights/" + id.String()))

	assert.True(t, own.IsAttending)
	assert.False(t, others.IsAttending)
	assert.Equal(t, 1, others.AttendeeCount)
}

func TestAttendanceIsOpenOnlyInSomeStatuses(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)

	for status, expected := range map[string]int{"scheduled": 200, "registering": 200, "running": 409, "paused": 409, "finished": 409, "cancelled": 409} {
		id := server.CreateTournament(club.ID, object{"status": status}).ID
		assert.Equal(t, expected, member.PutAttendance(tournamentEvent, id, true).Status, "tournament is %s", status)
	}
	for status, expected := range map[string]int{"planned": 200, "ongoing": 200, "ended": 409, "cancelled": 409} {
		id := server.CreateCashNight(club.ID, object{"status": status}).ID
		assert.Equal(t, expected, member.PutAttendance(cashEvent, id, true).Status, "cash night is %s", status)
	}
}

func TestTournamentAttendanceClosesAtTheStart(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	tournament := server.CreateTournament(club.ID)
	server.Clock.Set(tournament.StartsAt.Add(-time.Millisecond))
	member.PutAttendance(tournamentEvent, tournament.ID, true).RequireStatus(http.StatusOK)

	server.Clock.Set(tournament.StartsAt.Time)

	member.PutAttendance(tournamentEvent, tournament.ID, false).RequireProblem(http.StatusConflict, memberapi.ProblemCodeAttendanceClosed)
}

func TestRetryOfAStoredSignalSucceedsAfterClosing(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	tournament := server.CreateTournament(club.ID)
	member.PutAttendance(tournamentEvent, tournament.ID, true).RequireStatus(http.StatusOK)
	server.Clock.Set(tournament.StartsAt.Time)

	member.PutAttendance(tournamentEvent, tournament.ID, true).RequireStatus(http.StatusOK)
}

func TestAttendanceWithTheWrongEventTypeIsNotFound(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)

	member.PutAttendance(cashEvent, server.CreateTournament(club.ID).ID, true).RequireProblem(http.StatusNotFound, memberapi.ProblemCodeNotFound)
}

func TestConcurrentSignalsLeaveOneRow(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID).ID

	statusCounts := servertest.RunConcurrently(20, func(int) *servertest.Response { return member.PutAttendance(tournamentEvent, id, true) })

	assert.Equal(t, map[int]int{http.StatusOK: 20}, statusCounts)
	assert.Equal(t, 1, server.CountRows("attendance"))
}

func TestMemberWhoLeftIsNotCounted(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID).ID
	member.PutAttendance(tournamentEvent, id, true).RequireStatus(http.StatusOK)

	member.Leave()

	assert.Zero(t, server.PutTournament(id, club.ID).AttendeeCount)
}
