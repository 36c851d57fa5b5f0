package member_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

func postApplication(member *servertest.Member, clubID scalar.ID) *servertest.Response {
	return member.Post("/applications", object{"clubId": clubID})
}

func TestApplicationIsPendingWithItsNote(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	applicant := server.SignUp()

	application := servertest.Decode[memberapi.Application](applicant.Post("/applications", object{"clubId": club.ID, "note": " Ny i byen "}))

	assert.Equal(t, memberapi.ApplicationStatusPending, application.Status)
	assert.Equal(t, new("Ny i byen"), application.Note)
	assert.Equal(t, []memberapi.Application{application}, applicant.GetMe().Applications)
}

func TestSecondPendingApplicationIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	applicant := server.SignUp()
	applicant.Apply(club.ID)

	postApplication(applicant, club.ID).RequireProblem(http.StatusConflict, memberapi.ProblemCodeDuplicateApplication)
}

func TestTwentyConcurrentApplicationsLeaveOnePending(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	applicant := server.SignUp()

	statusCounts := servertest.RunConcurrently(20, func(int) *servertest.Response { return postApplication(applicant, club.ID) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, statusCounts)
	assert.Equal(t, 1, server.CountRows("applications"))
}

func TestActiveMemberCannotApply(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)

	postApplication(member, club.ID).RequireProblem(http.StatusConflict, memberapi.ProblemCodeAlreadyMember)
}

func TestUnlistedClubAcceptsNoApplication(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub(object{"listedOnMap": false})

	postApplication(server.SignUp(), club.ID).RequireProblem(http.StatusNotFound, memberapi.ProblemCodeNotFound)
}

func TestMeShowsOnlyTheLatestApplicationToAClub(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	applicant := server.SignUp()
	applicant.Delete("/applications/" + applicant.Apply(club.ID).ID.String()).RequireStatus(http.StatusNoContent)

	latest := applicant.Apply(club.ID)

	assert.Equal(t, []memberapi.Application{latest}, applicant.GetMe().Applications)
}

func TestWithdrawingIsIdempotent(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	applicant := server.SignUp()
	path := "/applications/" + applicant.Apply(club.ID).ID.String()

	applicant.Delete(path).RequireStatus(http.StatusNoContent)
	applicant.Delete(path).RequireStatus(http.StatusNoContent)

	assert.Equal(t, memberapi.ApplicationStatusWithdrawn, applicant.GetMe().Applications[0].Status)
}

func TestDecidedApplicationCannotBeWithdrawn(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	applicant := server.SignUp()
	path := "/applications/" + applicant.Apply(club.ID).ID.String()
	server.Platform.Patch(path, object{"status": "rejected"}).RequireStatus(http.StatusOK)

	applicant.Delete(path).RequireProblem(http.StatusConflict, memberapi.ProblemCodeApplicationDecided)
}

func TestJoiningByCodeApprovesThePendingApplication(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	applicant := server.SignUp()
	applicant.Apply(club.ID)

	applicant.Join(club)

	assert.Equal(t, memberapi.ApplicationStatusApproved, applicant.GetMe().Applications[0].Status)
}

func TestApplyingWhileJoiningLeavesNoPendingApplication(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	applicant := server.SignUp()

	servertest.RunConcurrently(10, func(index int) *servertest.Response {
		if index == 5 {
			return postInviteCode(applicant, club.InviteCode)
		}
		return postApplication(applicant, club.ID)
	})

	assert.Len(t, applicant.GetMe().Memberships, 1)
	assert.Empty(t, server.QueryRows(`SELECT id FROM applications WHERE status = 'pending'`))
}

func TestApplyingReachesTheMembersOtherDevices(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	applicant := server.SignUp()
	socket := server.SignIn(applicant.IDToken).OpenSocket()

	applicant.Apply(club.ID)

	socket.RequireInvalidation(club.ID, memberapi.ResourceMembership)
}
