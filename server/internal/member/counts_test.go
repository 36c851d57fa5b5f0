package member_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

func getAttendeeCount(viewer *servertest.Member, tournamentID scalar.ID) int {
	return servertest.Decode[memberapi.Tournament](viewer.Get("/tournaments/" + tournamentID.String())).AttendeeCount
}

func getResultPage(member *servertest.Member) memberapi.ResultPage {
	return servertest.Decode[memberapi.ResultPage](member.Get("/clubs/" + member.Membership.ClubID.String() + "/results"))
}

func TestAttendeeCountFollowsTheMembershipStatus(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	viewer, member, id := server.AddMember(club), server.AddMember(club), server.CreateTournament(club.ID).ID
	member.PutAttendance(tournamentEvent, id, true).RequireStatus(http.StatusOK)
	suspend := func() { server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusSuspended) }
	reinstate := func() { server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusActive) }
	rejoin := func() { member.Join(club) }

	var counts []int
	for _, changeStatus := range []func(){suspend, suspend, reinstate, reinstate, suspend, member.Leave, reinstate, rejoin, rejoin} {
		changeStatus()
		counts = append(counts, getAttendeeCount(viewer, id))
	}

	assert.Equal(t, []int{0, 0, 1, 1, 0, 0, 0, 1, 1}, counts)
}

func TestDeletedAccountIsNotCountedAsAttending(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member, id := server.AddMember(club), server.CreateTournament(club.ID).ID
	member.PutAttendance(tournamentEvent, id, true).RequireStatus(http.StatusOK)

	member.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Zero(t, getAttendeeCount(server.AddMember(club), id))
}

func TestDeletedAccountsVoteIsNotCounted(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	poll, viewer, member := server.CreatePoll(club.ID), server.AddMember(club), server.AddMember(club)
	viewer.PutVote(poll.ID, 0).RequireStatus(http.StatusOK)
	member.PutVote(poll.ID, 1).RequireStatus(http.StatusOK)

	member.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, []int{1, 0, 0}, getFeedPoll(viewer).VoteCounts)
}

func TestConcurrentSignalsAndSuspensionsKeepTheAttendeeCountExact(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	id := server.CreateTournament(club.ID).ID
	members := []*servertest.Member{server.AddMember(club), server.AddMember(club), server.AddMember(club)}

	statusCounts := servertest.RunConcurrently(60, func(index int) *servertest.Response {
		member := members[index%len(members)]
		if index%4 == 0 {
			status := []string{"suspended", "active"}[index/4%2]
			return server.Platform.Patch("/memberships/"+member.Membership.ID.String(), object{"status": status})
		}
		return member.PutAttendance(tournamentEvent, id, index%5 > 0)
	})

	assert.Equal(t, 60, statusCounts[http.StatusOK]+statusCounts[http.StatusForbidden])
	attendees := servertest.ListAll[object](server.Platform, "/attendance?eventType=tournament&eventId="+id.String())
	assert.Len(t, attendees, getAttendeeCount(server.AddMember(club), id))
}

func TestConcurrentChangedVotesKeepTheCountsExact(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	poll := server.CreatePoll(club.ID)
	members := []*servertest.Member{server.AddMember(club), server.AddMember(club), server.AddMember(club), server.AddMember(club)}

	statusCounts := servertest.RunConcurrently(60, func(index int) *servertest.Response {
		return members[index%len(members)].PutVote(poll.ID, index%len(poll.Options))
	})

	assert.Equal(t, map[int]int{http.StatusOK: 60}, statusCounts)
	expectedCounts := make([]int, len(poll.Options))
	for _, member := range members {
		expectedCounts[*getFeedPoll(member).MyOptionIndex]++
	}
	assert.Equal(t, expectedCounts, getFeedPoll(members[0]).VoteCounts)
}

func TestRepublishedResultsAreCountedOnce(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	kept, removed, id := server.AddMember(club), server.AddMember(club), server.CreateTournament(club.ID).ID
	server.PutResults(id, object{"profileId": kept.Profile.ID, "position": 2}, object{"profileId": removed.Profile.ID, "position": 1})

	server.PutResults(id, object{"profileId": kept.Profile.ID, "position": 1})

	assert.Equal(t, 1, getResultPage(kept).TotalCount)
	assert.Zero(t, getResultPage(removed).TotalCount)
}

func TestMovingATournamentReordersItsResult(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	var ids []scalar.ID
	for daysAgo := range 2 {
		id := server.CreateTournament(club.ID, object{"startsAt": servertest.StartTime.AddDate(0, 0, -daysAgo)}).ID
		server.PutResults(id, object{"profileId": member.Profile.ID, "position": 1})
		ids = append(ids, id)
	}

	server.PutTournament(ids[0], club.ID, object{"startsAt": servertest.StartTime.AddDate(0, 0, -7)})

	assert.Equal(t, ids[1], getResultPage(member).Items[0].TournamentID)
}
