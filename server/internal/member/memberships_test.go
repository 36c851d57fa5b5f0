package member_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/servertest"
)

func postInviteCode(member *servertest.Member, code string) *servertest.Response {
	return member.Post("/memberships/join", object{"code": code})
}

func failJoinAttempts(member *servertest.Member, count int) {
	for range count {
		postInviteCode(member, "WRONG000").RequireProblem(http.StatusNotFound, memberapi.ProblemCodeInvalidInviteCode)
	}
}

func TestJoinIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub(object{"inviteCode": "AB12CD34"})

	for _, code := range []string{"ab12cd34", " AB12 CD34\n", "ab12-cd34", "AB12\u00a0–\u00a0CD34"} {
		membership := servertest.Decode[memberapi.Membership](postInviteCode(server.SignUp(), code))

		assert.Equal(t, club.ID, membership.Club.ID)
		assert.Equal(t, memberapi.MembershipStatusActive, membership.Status)
	}
}

func TestJoiningAgainReturnsTheSameMembership(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	first := member.Membership
	server.Clock.Advance(time.Hour)

	assert.Equal(t, first, member.Join(club))
}

func TestConcurrentJoinsCreateOneMembership(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.SignUp()

	statusCounts := servertest.RunConcurrently(20, func(int) *servertest.Response { return postInviteCode(member, club.InviteCode) })

	assert.Equal(t, map[int]int{http.StatusOK: 20}, statusCounts)
	assert.Equal(t, 1, server.CountRows("memberships"))
}

func TestMalformedCodeIsNotCountedAsAnAttempt(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()

	for _, code := range []string{"AB12", "AB12CD345", "ÅB12CD34", "AB12CD3'"} {
		postInviteCode(member, code).RequireFieldError("code", memberapi.FieldErrorCodeInvalid)
	}

	assert.Zero(t, server.CountRows("failed_join_attempts"))
}

func TestFiveWrongCodesBlockTheRightCode(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.SignUp()
	failJoinAttempts(member, 5)
	server.Clock.Advance(5 * time.Minute)

	response := postInviteCode(member, club.InviteCode)

	response.RequireProblem(http.StatusTooManyRequests, memberapi.ProblemCodeTooManyAttempts)
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
}

func TestAttemptLimitEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.SignUp()
	failJoinAttempts(member, 5)
	server.Clock.Advance(15 * time.Minute)

	postInviteCode(member, club.InviteCode).RequireStatus(http.StatusOK)
}

func TestAttemptLimitIsPerProfile(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	failJoinAttempts(server.SignUp(), 5)

	postInviteCode(server.SignUp(), club.InviteCode).RequireStatus(http.StatusOK)
}

func TestSuccessfulJoinDoesNotResetTheAttemptCount(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.SignUp()
	failJoinAttempts(member, 4)
	member.Join(club)
	failJoinAttempts(member, 1)

	postInviteCode(member, club.InviteCode).RequireProblem(http.StatusTooManyRequests, memberapi.ProblemCodeTooManyAttempts)
}

func TestTwentyConcurrentWrongCodesCountAsFiveAttempts(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()

	statusCounts := servertest.RunConcurrently(20, func(int) *servertest.Response { return postInviteCode(member, "WRONG000") })

	assert.Equal(t, map[int]int{http.StatusNotFound: 5, http.StatusTooManyRequests: 15}, statusCounts)
	assert.Equal(t, 5, server.CountRows("failed_join_attempts"))
}

func TestMemberWhoLeftCanRejoinWithTheSameThread(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	threadID := member.Membership.ThreadID
	member.Leave()
	require.Empty(t, member.GetMe().Memberships)

	membership := member.Join(club)

	assert.Equal(t, memberapi.MembershipStatusActive, membership.Status)
	assert.Equal(t, threadID, membership.ThreadID)
}

func TestSuspendedMemberCannotJoin(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusSuspended)

	postInviteCode(member, club.InviteCode).RequireProblem(http.StatusForbidden, memberapi.ProblemCodeMembershipPaused)
}

func TestSuspensionOutlastsLeaving(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusSuspended)
	member.Leave()

	postInviteCode(member, club.InviteCode).RequireProblem(http.StatusForbidden, memberapi.ProblemCodeMembershipPaused)
	member.Post("/applications", object{"clubId": club.ID}).RequireProblem(http.StatusForbidden, memberapi.ProblemCodeMembershipPaused)
}

func TestMutingIsStored(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)

	member.SetMessagesMuted(true)

	assert.True(t, member.GetMe().Memberships[0].MessagesMuted)
}

func TestSuspendedMembersMuteReachesTheirOtherDevices(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusSuspended)
	socket := server.SignIn(member.IDToken).OpenSocket()

	member.SetMessagesMuted(true)

	socket.RequireInvalidation(club.ID, memberapi.ResourceMembership)
}
