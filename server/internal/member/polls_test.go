package member_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/servertest"
)

func getFeedPoll(member *servertest.Member) memberapi.Poll { return *getNewsPage(member).Items[0].Poll }

func TestVoteCountsAreHiddenBeforeVoting(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	poll := server.CreatePoll(club.ID)
	server.AddMember(club).PutVote(poll.ID, 1).RequireStatus(http.StatusOK)

	listed := getFeedPoll(server.AddMember(club))

	assert.Nil(t, listed.MyOptionIndex)
	assert.Nil(t, listed.VoteCounts)
}

func TestVoteShowsTheCounts(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	poll := server.CreatePoll(club.ID)
	server.AddMember(club).PutVote(poll.ID, 2).RequireStatus(http.StatusOK)
	member := server.AddMember(club)

	voted := servertest.Decode[memberapi.Poll](member.PutVote(poll.ID, 0))

	assert.Equal(t, new(0), voted.MyOptionIndex)
	assert.Equal(t, []int{1, 0, 1}, voted.VoteCounts)
	assert.Equal(t, voted, getFeedPoll(member))
}

func TestChangedVoteCountsOnce(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	poll, member := server.CreatePoll(club.ID), server.AddMember(club)
	member.PutVote(poll.ID, 0).RequireStatus(http.StatusOK)

	changed := servertest.Decode[memberapi.Poll](member.PutVote(poll.ID, 1))

	assert.Equal(t, []int{0, 1, 0}, changed.VoteCounts)
}

func TestFiftyConcurrentVotesLeaveOneRow(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	poll, member := server.CreatePoll(club.ID), server.AddMember(club)

	statusCounts := servertest.RunConcurrently(50, func(index int) *servertest.Response { return member.PutVote(poll.ID, index%3) })

	assert.Equal(t, map[int]int{http.StatusOK: 50}, statusCounts)
	assert.Equal(t, 1, server.CountRows("votes"))
}

func TestVoteIsRefusedFromClosesAt(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	poll, member := server.CreatePoll(club.ID, object{"closesAt": servertest.StartTime.Add(time.Hour)}), server.AddMember(club)
	server.Clock.Advance(time.Hour - time.Millisecond)
	member.PutVote(poll.ID, 0).RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Millisecond)

	member.PutVote(poll.ID, 1).RequireProblem(http.StatusGone, memberapi.ProblemCodePollClosed)
	assert.Equal(t, []int{1, 0, 0}, getFeedPoll(member).VoteCounts)
}

func TestClosedPollShowsCountsWithoutAVote(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	server.CreatePoll(club.ID, object{"closesAt": servertest.StartTime})

	assert.Equal(t, []int{0, 0, 0}, getFeedPoll(server.AddMember(club)).VoteCounts)
}

func TestVoteForAMissingOptionIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	poll := server.CreatePoll(club.ID)

	server.AddMember(club).PutVote(poll.ID, 3).RequireFieldError("optionIndex", memberapi.FieldErrorCodeOutOfRange)
}

func TestPollOfAScheduledPostIsNotFound(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	post := server.CreatePost(club.ID, object{"publishedAt": servertest.StartTime.Add(time.Hour), "poll": servertest.NewPollInput()})

	server.AddMember(club).PutVote(post.Poll.ID, 0).RequireProblem(http.StatusNotFound, memberapi.ProblemCodeNotFound)
}
