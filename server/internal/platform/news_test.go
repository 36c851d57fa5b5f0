package platform_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

func putPost(server *servertest.Server, id, clubID scalar.ID, override object) *servertest.Response {
	return server.Platform.Put("/news/"+id.String(), servertest.NewPostInput(clubID, override))
}

// createVotedPoll returns a poll with one vote, for its second option.
func createVotedPoll(server *servertest.Server, club platformapi.Club) platformapi.Poll {
	poll := server.CreatePoll(club.ID)
	server.AddMember(club).PutVote(poll.ID, 1).RequireStatus(http.StatusOK)
	return poll
}

func TestPostChangesReachMembersLive(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	socket := server.AddMember(club).OpenSocket()

	post := server.CreatePost(club.ID)
	socket.RequireInvalidation(club.ID, memberapi.ResourceNews)

	server.Platform.Delete("/news/" + post.ID.String()).RequireStatus(http.StatusNoContent)
	socket.RequireInvalidation(club.ID, memberapi.ResourceNews)
}

func TestPostCannotChangeClub(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	post := server.CreatePost(club.ID)

	putPost(server, post.ID, server.CreateClub().ID, nil).RequireFieldError("clubId", memberapi.FieldErrorCodeImmutable)
}

func TestPostCannotUseAnotherClubsImage(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	file := server.CreateFile(server.CreateClub().ID)

	response := putPost(server, scalar.NewID(), club.ID, object{"imageFileId": file.ID})

	response.RequireFieldError("imageFileId", memberapi.FieldErrorCodeUnknownReference)
}

func TestOmittedPollKeepsTheStoredOne(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	poll := server.CreatePoll(club.ID)

	post := server.PutPost(poll.PostID, club.ID, object{"title": "Rettet"})

	assert.Equal(t, "Rettet", post.Title)
	assert.Equal(t, &poll, post.Poll)
}

func TestPollCanBeReplacedBeforeTheFirstVote(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	postID, newPollID := server.CreatePoll(club.ID).PostID, scalar.NewID()

	post := server.PutPost(postID, club.ID, object{"poll": servertest.NewPollInput(object{"id": newPollID, "options": []string{"Ja", "Nei"}})})

	assert.Equal(t, newPollID, post.Poll.ID)
	assert.Equal(t, scalar.TextList{"Ja", "Nei"}, post.Poll.Options)
}

func TestPollOptionsAndIDAreFixedAfterTheFirstVote(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	poll := createVotedPoll(server, club)
	before := server.DumpTables()

	for _, change := range []object{{"id": poll.ID, "options": []string{"Ja", "Nei"}}, {"id": scalar.NewID()}} {
		response := putPost(server, poll.PostID, club.ID, object{"title": "Rettet", "poll": servertest.NewPollInput(change)})

		response.RequireProblem(http.StatusConflict, memberapi.ProblemCodePollHasVotes)
	}
	assert.Equal(t, before, server.DumpTables())
}

func TestClosingAPollKeepsItsVotes(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	poll := createVotedPoll(server, club)

	server.PutPost(poll.PostID, club.ID, object{"poll": servertest.NewPollInput(object{"id": poll.ID, "closesAt": servertest.StartTime})})

	closed := servertest.Decode[platformapi.Poll](server.Platform.Get("/polls/" + poll.ID.String()))
	assert.Equal(t, new(scalar.NewTime(servertest.StartTime)), closed.ClosesAt)
	assert.Equal(t, []int{0, 1, 0}, closed.VoteCounts)
}

func TestPollIDOfAnotherPostIsAConflict(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	poll := server.CreatePoll(club.ID)

	response := putPost(server, scalar.NewID(), club.ID, object{"poll": servertest.NewPollInput(object{"id": poll.ID})})

	response.RequireProblem(http.StatusConflict, memberapi.ProblemCodeIDConflict)
	assert.Equal(t, 1, server.CountRows("news_posts"))
}

func TestDeletingAPostDeletesItsVotes(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	poll := createVotedPoll(server, club)

	server.Platform.Delete("/news/" + poll.PostID.String()).RequireStatus(http.StatusNoContent)

	assert.Zero(t, server.CountRows("votes"))
}

func TestDeletingAMissingPostSucceeds(t *testing.T) {
	t.Parallel()
	servertest.Start(t).Platform.Delete("/news/" + scalar.NewID().String()).RequireStatus(http.StatusNoContent)
}
