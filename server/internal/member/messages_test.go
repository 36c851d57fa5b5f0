package member_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

// startThread starts a server with one member, and returns that member's thread.
func startThread(t *testing.T) (*servertest.Server, *servertest.Member, scalar.ID) {
	t.Helper()
	server := servertest.Start(t)
	member := server.AddMember(server.CreateClub())
	return server, member, member.Membership.ThreadID
}

func listMessages(client *servertest.Client, threadID scalar.ID) []memberapi.Message {
	return servertest.ListAll[memberapi.Message](client, "/threads/"+threadID.String()+"/messages?limit=200")
}

func TestBothSidesSeeMessagesNewestFirst(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)

	question := member.SendMessage(threadID, "Når åpner dørene?")
	reply := server.Platform.SendMessage(threadID, "18.30")

	assert.Equal(t, memberapi.MessageSenderMember, question.Sender)
	assert.Equal(t, memberapi.MessageSenderClub, reply.Sender)
	assert.Equal(t, []memberapi.Message{reply, question}, listMessages(member.Client, threadID))
	assert.Equal(t, []memberapi.Message{reply, question}, listMessages(server.Platform, threadID))
}

func TestMessagesOfBothSidesArriveLive(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)
	socket := member.OpenSocket()

	question := member.SendMessage(threadID, "Hei")
	reply := server.Platform.SendMessage(threadID, "Hei igjen")

	assert.Equal(t, question, servertest.ReadData[memberapi.Message](socket, "message"))
	assert.Equal(t, reply, servertest.ReadData[memberapi.Message](socket, "message"))
}

func TestMessageReachesNoOtherMembersSocket(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	recipient, other := server.AddMember(club), server.AddMember(club)
	socket := other.OpenSocket()

	server.Platform.SendMessage(recipient.Membership.ThreadID, "Privat")
	expected := server.Platform.SendMessage(other.Membership.ThreadID, "Til deg")

	assert.Equal(t, expected, servertest.ReadData[memberapi.Message](socket, "message"))
}

func TestRepeatedIDReturnsTheStoredMessage(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)
	stored := member.SendMessage(threadID, "Hei")
	server.Clock.Advance(time.Minute)

	repeated := servertest.Decode[memberapi.Message](member.PostMessage(threadID, stored.ID, "Endret"))

	assert.Equal(t, stored, repeated)
}

func TestFiftyConcurrentIdenticalMessagesLeaveOneRow(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)
	id := scalar.NewID()

	statusCounts := servertest.RunConcurrently(50, func(int) *servertest.Response { return member.PostMessage(threadID, id, "Hei") })

	assert.Equal(t, map[int]int{http.StatusOK: 50}, statusCounts)
	assert.Equal(t, 1, server.CountRows("messages"))
}

func TestIDOfTheOtherSidesMessageIsAConflict(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)
	reply := server.Platform.SendMessage(threadID, "Hei")

	member.PostMessage(threadID, reply.ID, "Hei").RequireProblem(http.StatusConflict, memberapi.ProblemCodeIDConflict)
}

func TestIDFromAnotherThreadIsAConflict(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)
	stored := member.SendMessage(threadID, "Hei")
	otherThreadID := member.Join(server.CreateClub()).ThreadID

	member.PostMessage(otherThreadID, stored.ID, "Hei").RequireProblem(http.StatusConflict, memberapi.ProblemCodeIDConflict)
}

func TestMessageOfTwoThousandEmojiIsStoredIntact(t *testing.T) {
	t.Parallel()
	_, member, threadID := startThread(t)
	body := strings.Repeat("🃏", 2000)

	member.SendMessage(threadID, " "+body+"\n")

	assert.Equal(t, body, listMessages(member.Client, threadID)[0].Body)
}

func TestMessageOfTwoThousandAndOneEmojiIsRefused(t *testing.T) {
	t.Parallel()
	_, member, threadID := startThread(t)

	response := member.PostMessage(threadID, scalar.NewID(), strings.Repeat("🃏", 2001))

	response.RequireFieldError("body", memberapi.FieldErrorCodeTooLong)
}

func TestBlankMessageIsRefused(t *testing.T) {
	t.Parallel()
	_, member, threadID := startThread(t)

	member.PostMessage(threadID, scalar.NewID(), " \n ").RequireFieldError("body", memberapi.FieldErrorCodeRequired)
}

func TestMutedThreadRefusesBothSides(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)
	member.SetMessagesMuted(true)

	member.PostMessage(threadID, scalar.NewID(), "Hei").RequireProblem(http.StatusConflict, memberapi.ProblemCodeThreadMuted)
	server.Platform.PostMessage(threadID, scalar.NewID(), "Hei").RequireProblem(http.StatusConflict, memberapi.ProblemCodeThreadMuted)
}

func TestRetryAfterMutingReturnsTheStoredMessage(t *testing.T) {
	t.Parallel()
	_, member, threadID := startThread(t)
	stored := member.SendMessage(threadID, "Hei")
	member.SetMessagesMuted(true)

	assert.Equal(t, stored, servertest.Decode[memberapi.Message](member.PostMessage(threadID, stored.ID, "Hei")))
}

func TestThreadOfAnotherMemberOfTheClubIsNotFound(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	path := "/threads/" + server.AddMember(club).Membership.ThreadID.String() + "/messages"

	server.AddMember(club).Get(path).RequireProblem(http.StatusNotFound, memberapi.ProblemCodeNotFound)
}

func TestThreadOfFiveThousandMessagesIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	server, member, threadID := startThread(t)
	rows := make([]object, 5000)
	expectedBodies := make([]string, len(rows))
	for index := range rows {
		rows[index] = object{"id": scalar.NewID(), "thread": threadID, "body": strconv.Itoa(index), "time": servertest.StartTime}
		expectedBodies[len(rows)-1-index] = strconv.Itoa(index)
	}
	_, err := server.DB.NamedExec(`
		INSERT INTO messages (id, thread_id, sender, body, sent_at) VALUES (:id, :thread, 'club', :body, :time)`, rows)
	require.NoError(t, err)

	firstPage := servertest.Decode[memberapi.MessagePage](member.Get("/threads/" + threadID.String() + "/messages"))
	var listedBodies []string
	for _, message := range listMessages(member.Client, threadID) {
		listedBodies = append(listedBodies, message.Body)
	}

	assert.Len(t, firstPage.Items, 30)
	assert.Equal(t, expectedBodies, listedBodies)
}
