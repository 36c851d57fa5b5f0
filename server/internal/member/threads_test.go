package member_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

func listThreads(member *servertest.Member) []memberapi.Thread {
	return servertest.ListAll[memberapi.Thread](member.Client, "/threads?limit=1")
}

func markThreadRead(client *servertest.Client, threadID, messageID scalar.ID) *servertest.Response {
	return client.Put("/threads/"+threadID.String()+"/read", object{"messageId": messageID})
}

func TestThreadsAreListedByLatestActivity(t *testing.T) {
	t.Parallel()
	server, member, olderThreadID := startThread(t)
	olderClubID := member.Membership.ClubID
	newer := member.Join(server.CreateClub())
	server.Clock.Advance(time.Minute)
	server.Platform.SendMessage(olderThreadID, "Hei")
	lastMessage := member.SendMessage(olderThreadID, "Hei igjen")

	assert.Equal(t, []memberapi.Thread{
		{ID: olderThreadID, ClubID: olderClubID, ProfileID: member.Profile.ID, UnreadCount: 1, LastMessage: &lastMessage},
		{ID: newer.ThreadID, ClubID: newer.ClubID, ProfileID: member.Profile.ID},
	}, listThreads(member))
}

func TestThreadsOfSuspendedAndLeftMembershipsAreNotListed(t *testing.T) {
	t.Parallel()
	server, member, _ := startThread(t)
	server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusSuspended)
	member.Join(server.CreateClub())
	member.Leave()

	assert.Empty(t, listThreads(member))
}

func TestReadMarkCoversTheClubsMessagesUpToTheNamedOne(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)
	member.SendMessage(threadID, "own")
	server.Platform.SendMessage(threadID, "earlier")
	named := server.Platform.SendMessage(threadID, "named")
	server.Platform.SendMessage(threadID, "later")

	markThreadRead(member.Client, threadID, named.ID).RequireStatus(http.StatusNoContent)

	isRead := map[string]bool{}
	for _, message := range listMessages(member.Client, threadID) {
		isRead[message.Body] = message.ReadAt != nil
	}
	assert.Equal(t, map[string]bool{"own": false, "earlier": true, "named": true, "later": false}, isRead)
	assert.Equal(t, 1, listThreads(member)[0].UnreadCount)
}

func TestRepeatedReadMarkKeepsTheFirstTime(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)
	message := server.Platform.SendMessage(threadID, "Hei")
	markThreadRead(member.Client, threadID, message.ID).RequireStatus(http.StatusNoContent)
	server.Clock.Advance(time.Minute)

	markThreadRead(member.Client, threadID, message.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, new(scalar.NewTime(servertest.StartTime)), listMessages(member.Client, threadID)[0].ReadAt)
}

func TestReadMarkForAMessageOfAnotherThreadIsNotFound(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)
	otherMessage := server.Platform.SendMessage(member.Join(server.CreateClub()).ThreadID, "Hei")

	markThreadRead(member.Client, threadID, otherMessage.ID).RequireProblem(http.StatusNotFound, memberapi.ProblemCodeNotFound)
}

func TestClubsReadMarkReachesTheMemberLive(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)
	message := member.SendMessage(threadID, "Hei")
	socket := member.OpenSocket()

	markThreadRead(server.Platform, threadID, message.ID).RequireStatus(http.StatusNoContent)

	assert.JSONEq(t, fmt.Sprintf(`{"clubId": %q, "resource": "threads"}`, member.Membership.ClubID), string(socket.ReadUntil("invalidate").Data))
	assert.NotNil(t, listMessages(member.Client, threadID)[0].ReadAt)
}

func TestReportFlagsTheThreadAndLeavesItReadable(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)
	server.Platform.SendMessage(threadID, "Hei")

	member.Post("/reports", object{"threadId": threadID, "reason": "spam"}).RequireStatus(http.StatusOK)

	assert.True(t, listThreads(member)[0].Reported)
	assert.Len(t, listMessages(member.Client, threadID), 1)
}

func TestSuspendedMemberCanReport(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)
	server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusSuspended)

	report := servertest.Decode[memberapi.Report](member.Post("/reports", object{"threadId": threadID, "reason": "other", "text": " Hvorfor? "}))

	assert.Equal(t, new("Hvorfor?"), report.Text)
}
