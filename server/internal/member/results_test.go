package member_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/servertest"
)

func getRankings(member *servertest.Member, query string) memberapi.RankingPage {
	return servertest.Decode[memberapi.RankingPage](member.Get("/clubs/" + member.Membership.ClubID.String() + "/rankings" + query))
}

func newRankingRow(member *servertest.Member, rank int, points float64) object {
	return object{"profileId": member.Profile.ID, "rank": rank, "points": points}
}

func TestResultsListOnlyOwnPlacementsNewestFirst(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	other := server.AddMember(club)
	for daysAgo, position := range []int{7, 2, 11} {
		tournament := server.CreateTournament(club.ID, object{"status": "finished", "startsAt": servertest.StartTime.AddDate(0, 0, -daysAgo)})
		server.PutResults(tournament.ID, object{"profileId": other.Profile.ID, "position": 1}, object{"profileId": member.Profile.ID, "position": position})
	}

	var positions []int
	for _, result := range servertest.ListAll[memberapi.Result](member.Client, "/clubs/"+club.ID.String()+"/results?limit=2") {
		positions = append(positions, result.Position)
	}

	assert.Equal(t, []int{7, 2, 11}, positions)
}

func TestResultsSummaryCoversAllPages(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	for _, position := range []int{7, 2, 11} {
		server.PutResults(server.CreateTournament(club.ID).ID, object{"profileId": member.Profile.ID, "position": position})
	}

	page := servertest.Decode[memberapi.ResultPage](member.Get("/clubs/" + club.ID.String() + "/results?limit=1"))

	assert.Equal(t, 3, page.TotalCount)
	assert.Equal(t, new(2), page.BestPosition)
}

func TestResultsAndRankingsAreRefusedUnlessPublished(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub(object{"publishesRankings": false})
	member := server.AddMember(club)

	for _, resource := range []string{"/results", "/rankings"} {
		member.Get("/clubs/"+club.ID.String()+resource).RequireProblem(http.StatusForbidden, memberapi.ProblemCodeRankingsNotPublished)
	}
}

func TestRankingsKeepTiesAndFractionalPoints(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.PutRankings(club.ID, "2027", object{"rank": 4, "points": 0}, object{"rank": 2, "points": 87.25},
		object{"rank": 1, "points": 100.1}, newRankingRow(member, 2, 87.25))

	var ranks []int
	var points []float64
	for _, row := range servertest.ListAll[memberapi.RankingRow](member.Client, "/clubs/"+club.ID.String()+"/rankings?limit=2") {
		ranks, points = append(ranks, row.Rank), append(points, row.Points)
	}

	assert.Equal(t, []int{1, 2, 2, 4}, ranks)
	assert.Equal(t, []float64{100.1, 87.25, 87.25, 0}, points)
}

func TestRankingsIncludeOwnRowAndTheNextRankBeyondThePage(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.PutRankings(club.ID, "2027", object{"rank": 1, "points": 90}, object{"rank": 2, "points": 80},
		object{"rank": 3, "points": 70}, newRankingRow(member, 3, 70))

	page := getRankings(member, "?limit=1")

	assert.Equal(t, 4, page.TotalCount)
	assert.Equal(t, &memberapi.RankingRow{ClubID: club.ID, Season: "2027", Index: 3, Rank: 3, Points: 70, IsMe: true}, page.MyRow)
	assert.Equal(t, &memberapi.RankingRow{ClubID: club.ID, Season: "2027", Index: 1, Rank: 2, Points: 80}, page.NextRankRow)
}

func TestRankingsShowTheNicknameElseTheDisplayName(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	member.UpdateProfile(object{"displayName": "Kari Nordmann", "nickname": "Kløverdame"})
	other, nonMember := server.AddMember(club), server.SignUp()
	other.UpdateProfile(object{"displayName": "Ola Nordmann"})
	nonMember.UpdateProfile(object{"displayName": "Per Hansen"})
	server.PutRankings(club.ID, "2027", newRankingRow(member, 1, 30), newRankingRow(other, 2, 20), newRankingRow(nonMember, 3, 10))

	rows := getRankings(member, "").Items

	assert.Equal(t, []*string{new("Kløverdame"), new("Ola Nordmann"), nil}, []*string{rows[0].Name, rows[1].Name, rows[2].Name})
}

func TestDefaultSeasonIsTheMostRecentlyPublished(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.PutRankings(club.ID, "Høst 2026", newRankingRow(member, 5, 10))
	server.PutRankings(club.ID, "Vår 2027", newRankingRow(member, 1, 20))
	server.Clock.Advance(time.Hour)
	server.PutRankings(club.ID, "Høst 2026", newRankingRow(member, 5, 10))

	page := getRankings(member, "")

	assert.Equal(t, new("Vår 2027"), page.Season)
	assert.Equal(t, []string{"Vår 2027", "Høst 2026"}, page.Seasons)
}

func TestSeasonParameterSelectsAnEarlierSeason(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.PutRankings(club.ID, "Høst 2026", newRankingRow(member, 5, 10))
	server.PutRankings(club.ID, "Vår 2027", newRankingRow(member, 1, 20))

	assert.Equal(t, 5, getRankings(member, "?season="+url.QueryEscape("Høst 2026")).MyRow.Rank)
}

func TestRankingsAreEmptyOnceTheOnlySeasonIsRemoved(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.PutRankings(club.ID, "2027", newRankingRow(member, 1, 20))
	server.PutRankings(club.ID, "2027")

	assert.Equal(t, memberapi.RankingPage{Items: []memberapi.RankingRow{}, Seasons: []string{}}, getRankings(member, ""))
}
