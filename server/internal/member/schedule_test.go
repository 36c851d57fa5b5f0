package member_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

func listTitles(member *servertest.Member, query string) []string {
	var titles []string
	path := "/clubs/" + member.Membership.ClubID.String() + "/tournaments" + query
	for _, tournament := range servertest.ListAll[memberapi.Tournament](member.Client, path) {
		titles = append(titles, tournament.Title)
	}
	return titles
}

func TestTournamentsAreSplitIntoUpcomingAndPast(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	for _, tournament := range []struct {
		title, status string
		startOffset   time.Duration
	}{
		{"next week", "scheduled", 7 * 24 * time.Hour},
		{"cancelled tomorrow", "cancelled", 24 * time.Hour},
		{"finished early", "finished", -time.Hour},
		{"started under 12 hours ago", "registering", -12*time.Hour + time.Millisecond},
		{"started 12 hours ago", "scheduled", -12 * time.Hour},
		{"running since yesterday", "running", -24 * time.Hour},
		{"paused since last week", "paused", -7 * 24 * time.Hour},
	} {
		server.CreateTournament(club.ID, object{"title": tournament.title, "status": tournament.status, "startsAt": servertest.StartTime.Add(tournament.startOffset)})
	}

	assert.Equal(t, []string{"paused since last week", "running since yesterday", "started under 12 hours ago", "cancelled tomorrow", "next week"}, listTitles(member, "?limit=2"))
	assert.Equal(t, []string{"finished early", "started 12 hours ago"}, listTitles(member, "?period=past&limit=1"))
}

func TestCashNightsAreSplitIntoUpcomingAndPast(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	createCashNight := func(status string, startOffset time.Duration) scalar.ID {
		return server.CreateCashNight(club.ID, object{"status": status, "startsAt": servertest.StartTime.Add(startOffset)}).ID
	}
	upcomingIDs := []scalar.ID{
		createCashNight("ongoing", -24*time.Hour),
		createCashNight("planned", -12*time.Hour+time.Millisecond),
		createCashNight("cancelled", time.Hour),
	}
	pastIDs := []scalar.ID{createCashNight("ended", -time.Hour), createCashNight("planned", -12*time.Hour)}

	for period, expectedIDs := range map[string][]scalar.ID{"upcoming": upcomingIDs, "past": pastIDs} {
		var listedIDs []scalar.ID
		for _, cashNight := range servertest.ListAll[memberapi.CashNight](member.Client, "/clubs/"+club.ID.String()+"/cash-nights?period="+period) {
			listedIDs = append(listedIDs, cashNight.ID)
		}
		assert.Equal(t, expectedIDs, listedIDs, period)
	}
}

func TestPagesOfTournamentsWithEqualStartsHaveNoGapOrRepeat(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	titles := []string{"a", "b", "c", "d", "e"}
	for _, title := range titles {
		server.CreateTournament(club.ID, object{"title": title})
	}

	assert.ElementsMatch(t, titles, listTitles(member, "?limit=2"))
}

func TestPastListReportsItsTotalCount(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.CreateTournament(club.ID)
	server.CreateTournament(club.ID, object{"status": "finished"})
	republished := server.CreateTournament(club.ID)
	server.PutTournament(republished.ID, club.ID, object{"status": "finished"})
	server.CreateCashNight(club.ID, object{"status": "ended"})
	clubPath := "/clubs/" + club.ID.String()

	tournaments := servertest.Decode[memberapi.TournamentPage](member.Get(clubPath + "/tournaments?period=past&limit=1"))
	cashNights := servertest.Decode[memberapi.CashNightPage](member.Get(clubPath + "/cash-nights?period=past"))

	assert.Equal(t, new(2), tournaments.TotalCount)
	assert.Equal(t, new(1), cashNights.TotalCount)
}

func TestUpcomingTournamentsCarryTheirLevelsAndClock(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	running := server.CreateTournament(club.ID, object{"status": "running", "startsAt": servertest.StartTime})
	clock := server.PutClock(running.ID)
	server.CreateTournament(club.ID, object{"levels": nil})

	items := servertest.ListAll[memberapi.Tournament](member.Client, "/clubs/"+club.ID.String()+"/tournaments")

	require.Len(t, items, 2)
	assert.Equal(t, running.Levels, items[0].Levels)
	assert.Equal(t, &clock, items[0].Clock)
	assert.Equal(t, []memberapi.Level{}, items[1].Levels)
	assert.Nil(t, items[1].Clock)
}

func TestGetTournamentReturnsItsLevelsInOrder(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID, object{"status": "finished"}).ID

	levels := servertest.Decode[memberapi.Tournament](member.Get("/tournaments/" + id.String())).Levels

	require.Len(t, levels, 3)
	assert.Equal(t, memberapi.Level{ID: levels[1].ID, TournamentID: id, Index: 1, Kind: memberapi.LevelKindBreak, DurationSec: 300}, levels[1])
	assert.Equal(t, new(100), levels[2].Ante)
}

func TestGetClockIsNotFoundBeforeTheFirstState(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID).ID
	path := "/tournaments/" + id.String() + "/clock"

	member.Get(path).RequireProblem(http.StatusNotFound, memberapi.ProblemCodeNotFound)
	clock := server.PutClock(id)

	assert.Equal(t, clock, servertest.Decode[memberapi.ClockState](member.Get(path)))
}

func TestOngoingCashNightStaysFirstAndOpenAfterMidnight(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.CreateCashNight(club.ID, object{"startsAt": "2027-01-16T19:00:00+01:00"})
	friday := server.CreateCashNight(club.ID, object{"startsAt": "2027-01-15T19:00:00+01:00", "status": "ongoing"})
	server.Clock.Set(time.Date(2027, time.January, 15, 23, 30, 0, 0, time.UTC))

	items := servertest.ListAll[memberapi.CashNight](member.Client, "/clubs/"+club.ID.String()+"/cash-nights")

	assert.Equal(t, friday.ID, items[0].ID)
	member.PutAttendance(memberapi.EventTypeCash, friday.ID, true).RequireStatus(http.StatusOK)
}

func TestCursorOfAnotherListIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.CreateClub()
	cursor := servertest.Decode[memberapi.ClubPage](member.Get("/clubs?limit=1")).NextCursor

	member.Get("/clubs/"+club.ID.String()+"/tournaments?cursor="+*cursor).RequireFieldError("cursor", memberapi.FieldErrorCodeInvalid)
}
