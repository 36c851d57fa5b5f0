package platform_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

func TestPublishedProfileWithoutAMembershipIsStoredAsNull(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	otherClubsMember := server.AddMember(server.CreateClub())

	results := server.PutResults(server.CreateTournament(club.ID).ID,
		object{"profileId": member.Profile.ID, "position": 1},
		object{"profileId": otherClubsMember.Profile.ID, "position": 2},
		object{"profileId": scalar.NewID(), "position": 3})

	assert.Equal(t, []platformapi.ResultRow{{ProfileID: &member.Profile.ID, Position: new(1)}, {Position: new(2)}, {Position: new(3)}}, results.Rows)
	assert.Len(t, server.QueryRows(`SELECT id FROM results WHERE membership_id IS NULL`), 2)
}

func TestPutResultsReplacesTheStoredRows(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID).ID
	server.PutResults(id, object{"position": 1}, object{"profileId": member.Profile.ID, "position": 2})

	server.PutResults(id, object{"profileId": member.Profile.ID, "position": 1, "points": 12.5})

	results := servertest.ListAll[memberapi.Result](member.Client, "/clubs/"+club.ID.String()+"/results")
	require.Len(t, results, 1)
	assert.Equal(t, 1, results[0].Position)
	assert.Equal(t, new(12.5), results[0].Points)
}

func TestPutResultsRefusesAPositionBeyondTheField(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	path := "/tournaments/" + server.CreateTournament(club.ID).ID.String() + "/results"

	response := server.Platform.Put(path, object{"fieldSize": 2, "rows": []object{{"position": 2}, {"position": 3}}})

	response.RequireFieldError("rows[1].position", memberapi.FieldErrorCodeOutOfRange)
}

func TestPutRankingsRefusesARepeatedProfile(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	row := object{"profileId": member.Profile.ID, "rank": 1, "points": 1}

	response := server.Platform.Put("/clubs/"+club.ID.String()+"/rankings", object{"season": "2027", "rows": []object{row, row}})

	response.RequireFieldError("rows[1].profileId", memberapi.FieldErrorCodeDuplicate)
}

func TestPutRankingsStoresTheLargestLeaderboard(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	rows := make([]object, 10_000)
	for index := range rows {
		rows[index] = object{"profileId": scalar.NewID(), "rank": index + 1, "points": 0.5}
	}

	server.PutRankings(club.ID, "2027", rows...)

	assert.Equal(t, len(rows), server.CountRows("ranking_rows"))
}

func TestPublishedResultsReachMembersLive(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	id := server.CreateTournament(club.ID).ID
	socket := member.OpenSocket()

	server.PutResults(id, object{"position": 1})
	server.PutRankings(club.ID, "2027", object{"rank": 1, "points": 1})

	socket.RequireInvalidation(club.ID, memberapi.ResourceResults)
	socket.RequireInvalidation(club.ID, memberapi.ResourceResults)
}
