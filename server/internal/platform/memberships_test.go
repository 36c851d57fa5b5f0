package platform_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

func decideApplication(server *servertest.Server, applicationID scalar.ID, status string) *servertest.Response {
	return server.Platform.Patch("/applications/"+applicationID.String(), object{"status": status})
}

func TestApprovalCreatesAnActiveMembership(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	applicant := server.SignUp()

	application := servertest.Decode[platformapi.Application](decideApplication(server, applicant.Apply(club.ID).ID, "approved"))

	assert.Equal(t, new(scalar.NewTime(servertest.StartTime)), application.DecidedAt)
	assert.Equal(t, memberapi.MembershipStatusActive, applicant.GetMe().Memberships[0].Status)
}

func TestRejectionCreatesNoMembership(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	applicant := server.SignUp()

	decideApplication(server, applicant.Apply(club.ID).ID, "rejected").RequireStatus(http.StatusOK)

	me := applicant.GetMe()
	assert.Empty(t, me.Memberships)
	assert.Equal(t, memberapi.ApplicationStatusRejected, me.Applications[0].Status)
}

func TestDecisionCannotBeReversed(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	id := server.SignUp().Apply(club.ID).ID
	decideApplication(server, id, "rejected").RequireStatus(http.StatusOK)

	decideApplication(server, id, "approved").RequireProblem(http.StatusConflict, memberapi.ProblemCodeApplicationDecided)
}

func TestRepeatedApprovalDoesNotReadmitAMemberWhoLeft(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	applicant := server.SignUp()
	id := applicant.Apply(club.ID).ID
	decideApplication(server, id, "approved").RequireStatus(http.StatusOK)
	applicant.Membership = applicant.GetMe().Memberships[0]
	applicant.Leave()

	decideApplication(server, id, "approved").RequireStatus(http.StatusOK)

	assert.Empty(t, applicant.GetMe().Memberships)
}

func TestDecisionReachesTheApplicantLive(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()

	for _, status := range []string{"approved", "rejected"} {
		applicant := server.SignUp()
		id := applicant.Apply(club.ID).ID
		socket := applicant.OpenSocket()

		decideApplication(server, id, status).RequireStatus(http.StatusOK)

		socket.RequireInvalidation(club.ID, memberapi.ResourceMembership)
	}
}

func TestListApplicationsFiltersByStatusNewestFirst(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	var ids []scalar.ID
	for range 3 {
		ids = append(ids, server.SignUp().Apply(club.ID).ID)
		server.Clock.Advance(time.Minute)
	}
	decideApplication(server, ids[1], "rejected").RequireStatus(http.StatusOK)
	server.SignUp().Apply(server.CreateClub().ID)

	pending := servertest.ListAll[platformapi.Application](server.Platform, "/clubs/"+club.ID.String()+"/applications?status=pending&limit=1")

	require.Len(t, pending, 2)
	assert.Equal(t, []scalar.ID{ids[2], ids[0]}, []scalar.ID{pending[0].ID, pending[1].ID})
}

func TestListMembershipsReturnsOnlyTheClubsMembersNewestFirst(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.Clock.Advance(time.Minute)
	newer := server.AddMember(club)
	server.AddMember(server.CreateClub())

	memberships := servertest.ListAll[platformapi.Membership](server.Platform, "/clubs/"+club.ID.String()+"/memberships?limit=1")

	require.Len(t, memberships, 2)
	assert.Equal(t, []scalar.ID{newer.Profile.ID, member.Profile.ID}, []scalar.ID{memberships[0].ProfileID, memberships[1].ProfileID})
}

func TestLiftingASuspensionRestoresAccess(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusSuspended)

	server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusActive)

	member.Get("/clubs/" + club.ID.String() + "/tournaments").RequireStatus(http.StatusOK)
}

func TestLiftingASuspensionLetsAMemberWhoLeftRejoin(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusSuspended)
	member.Leave()

	membership := server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusActive)

	assert.Equal(t, memberapi.MembershipStatusLeft, membership.Status)
	assert.Equal(t, memberapi.MembershipStatusActive, member.Join(club).Status)
}

func TestPlayerCodeIsFoundAsScannedOrTyped(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	code := member.Profile.PlayerCode

	for _, input := range []string{code, "pc:" + code, strings.ToLower(code[:4] + " " + code[4:8] + "-" + code[8:])} {
		response := server.Platform.Get("/clubs/" + club.ID.String() + "/players/" + url.PathEscape(input))

		assert.Equal(t, member.Profile.ID, servertest.Decode[platformapi.Membership](response).ProfileID, input)
	}
}

func TestPlayerCodeIdentifiesOnlyTheClubsCurrentMembers(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	member.Leave()
	otherClubsMember := server.AddMember(server.CreateClub())

	for _, code := range []string{member.Profile.PlayerCode, otherClubsMember.Profile.PlayerCode, "ÅÅÅÅ"} {
		server.Platform.Get("/clubs/"+club.ID.String()+"/players/"+url.PathEscape(code)).RequireProblem(http.StatusNotFound, memberapi.ProblemCodeNotFound)
	}
}
