package member_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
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

// personalMarker is part of every text that addFullAccount's member writes or is sent.
const personalMarker = "Personlig"

// addFullAccount creates a member with a row in every table that holds personal data.
func addFullAccount(server *servertest.Server, club platformapi.Club) *servertest.Member {
	member := server.SignIn(servertest.IDTokenPrefix + personalMarker + "-subject")
	member.UpdateProfile(object{"displayName": personalMarker + " navn", "nickname": personalMarker + " kallenavn"})
	member.RegisterDevice(personalMarker + "-token")
	member.Post("/applications", object{"clubId": club.ID, "note": personalMarker + " søknad"}).RequireStatus(http.StatusOK)
	failJoinAttempts(member, 1)
	threadID := member.Join(club).ThreadID

	tournamentID := server.CreateTournament(club.ID).ID
	member.PutAttendance(tournamentEvent, tournamentID, true).RequireStatus(http.StatusOK)
	member.PutVote(server.CreatePoll(club.ID).ID, 1).RequireStatus(http.StatusOK)
	member.SendMessage(threadID, personalMarker+" melding")
	server.Platform.SendMessage(threadID, personalMarker+" svar")
	member.Post("/reports", object{"threadId": threadID, "reason": "spam", "text": personalMarker + " rapport"}).RequireStatus(http.StatusOK)
	server.PutResults(tournamentID, object{"profileId": member.Profile.ID, "position": 1})
	server.PutRankings(club.ID, "2027", newRankingRow(member, 1, 50))
	return member
}

// findInTables returns every stored value that contains text, with its table and column.
func findInTables(server *servertest.Server, text string) map[string]string {
	matches := map[string]string{}
	for table, rows := range server.DumpTables() {
		for index, row := range rows {
			for column, value := range row {
				if strings.Contains(fmt.Sprint(value), text) {
					matches[fmt.Sprintf("%s[%d].%s", table, index, column)] = fmt.Sprint(value)
				}
			}
		}
	}
	return matches
}

func TestExportFillsEveryListAlsoAfterLeaving(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := addFullAccount(server, club)
	member.Leave()

	for name, value := range servertest.Decode[object](member.Get("/me/export")) {
		assert.NotEmpty(t, value, name)
	}
}

func TestExportHoldsEveryStoredTextOfTheMember(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := addFullAccount(server, club)

	export := string(member.Get("/me/export").Body)

	storedTexts := findInTables(server, personalMarker)
	require.NotEmpty(t, storedTexts)
	for location, text := range storedTexts {
		assert.Contains(t, export, text, location)
	}
}

func TestExportShowsASuspensionThatOutlastsLeaving(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.AddMember(server.CreateClub())
	suspended := server.SetMembershipStatus(member.Membership.ID, memberapi.MembershipStatusSuspended)
	server.Clock.Advance(time.Hour)
	member.Leave()

	membership := servertest.Decode[memberapi.AccountExport](member.Get("/me/export")).Memberships[0]

	assert.Equal(t, suspended.SuspendedAt, membership.SuspendedAt)
	assert.Equal(t, new(scalar.NewTime(server.Clock.Now())), membership.LeftAt)
}

func TestExportHoldsNothingOfOtherMembers(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	other := addFullAccount(server, club)

	export := string(member.Get("/me/export").Body)

	assert.NotContains(t, export, personalMarker)
	assert.NotContains(t, export, other.Profile.ID.String())
}

func TestDeletionLeavesNoTraceInAnyTable(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := addFullAccount(server, club)
	traces := []string{personalMarker, member.Profile.PlayerCode, member.Profile.BirthDate.Format(time.DateOnly),
		member.Membership.ID.String(), member.Membership.ThreadID.String()}
	for _, trace := range traces {
		require.NotEmpty(t, findInTables(server, trace), trace)
	}

	member.Delete("/me").RequireStatus(http.StatusNoContent)
	server.PutRankings(club.ID, "2027", newRankingRow(member, 1, 60))

	assert.Equal(t, map[string]string{"profiles[0].id": member.Profile.ID.String()}, findInTables(server, member.Profile.ID.String()))
	for _, trace := range traces {
		assert.Empty(t, findInTables(server, trace), trace)
	}
}

func TestDeletionLeavesOnlyTheIDAndTimestampsInTheProfile(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()

	addFullAccount(server, club).Delete("/me").RequireStatus(http.StatusNoContent)

	profile := server.QueryRows(`SELECT * FROM profiles`)[0]
	maps.DeleteFunc(profile, func(_ string, value any) bool { return value == nil })
	assert.ElementsMatch(t, []string{"id", "created_at", "deleted_at"}, slices.Collect(maps.Keys(profile)))
}

func TestDeletionKeepsOtherMembersRanks(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	deleted := addFullAccount(server, club)
	server.PutRankings(club.ID, "2027", newRankingRow(deleted, 1, 50), newRankingRow(member, 2, 40))
	expected := getRankings(member, "").Items
	expected[0].Name = nil

	deleted.Delete("/me").RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, getRankings(member, "").Items)
}

func TestDeletionKeepsTheReportUnlinkedAndWithoutText(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()

	addFullAccount(server, club).Delete("/me").RequireStatus(http.StatusNoContent)

	reports := servertest.ListAll[platformapi.Report](server.Platform, "/reports")
	require.Len(t, reports, 1)
	assert.Equal(t, platformapi.Report{ID: reports[0].ID, ClubID: club.ID, Reason: memberapi.ReportReasonSpam, CreatedAt: scalar.NewTime(servertest.StartTime)}, reports[0])
}

func TestDeletionRevokesEverySessionAndSocket(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	otherDevice := server.StartPeer().SignIn(member.IDToken)
	socket := otherDevice.OpenSocket()

	member.Delete("/me").RequireStatus(http.StatusNoContent)

	member.Get("/me").RequireProblem(http.StatusUnauthorized, memberapi.ProblemCodeUnauthorized)
	otherDevice.Get("/me").RequireProblem(http.StatusUnauthorized, memberapi.ProblemCodeUnauthorized)
	socket.RequireClose(4401)
}

func TestDeletedGoogleAccountSignsUpAsNew(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	member.Delete("/me").RequireStatus(http.StatusNoContent)

	me := server.SignIn(member.IDToken).GetMe()

	assert.NotEqual(t, member.Profile.ID, me.Profile.ID)
	assert.Empty(t, me.Memberships)
}

func TestWritesDuringDeletionLeaveNoTrace(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	club := server.CreateClub()
	member := server.AddMember(club)
	otherClub, threadID := server.CreateClub(), member.Membership.ThreadID
	requests := []func() *servertest.Response{
		func() *servertest.Response { return postInviteCode(member, otherClub.InviteCode) },
		func() *servertest.Response { return member.Patch("/me", object{"displayName": personalMarker}) },
		func() *servertest.Response { return member.Delete("/me") },
		func() *servertest.Response { return member.PostMessage(threadID, scalar.NewID(), personalMarker) },
		func() *servertest.Response {
			return member.Post("/reports", object{"threadId": threadID, "reason": "spam", "text": personalMarker})
		},
	}

	statusCounts := servertest.RunConcurrently(30, func(index int) *servertest.Response { return requests[index%len(requests)]() })

	assert.NotContains(t, statusCounts, http.StatusInternalServerError)
	assert.Equal(t, map[string]string{"profiles[0].id": member.Profile.ID.String()}, findInTables(server, member.Profile.ID.String()))
	assert.Empty(t, findInTables(server, personalMarker))
}
