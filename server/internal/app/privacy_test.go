package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/servertest"
)

// addOwnerActivity puts the owner in the club's attendance, votes, reports, results and rankings.
func addOwnerActivity(s scenario) {
	s.owner.PutAttendance(memberapi.EventTypeTournament, s.tournamentID, true).RequireStatus(http.StatusOK)
	s.owner.PutVote(s.pollID, 0).RequireStatus(http.StatusOK)
	s.owner.Post("/reports", object{"threadId": s.owner.Membership.ThreadID, "reason": "spam"}).RequireStatus(http.StatusOK)
	s.PutResults(s.tournamentID, object{"profileId": s.owner.Profile.ID, "position": 1})
	s.PutRankings(s.club.ID, "2027", object{"profileId": s.owner.Profile.ID, "rank": 1, "points": 10})
}

func TestNoMemberResponseContainsAnInviteCode(t *testing.T) {
	t.Parallel()
	runForOperations(t, isMemberOperation, func(t *testing.T, c operationCase) {
		body := string(c.send(c.sample).Body)

		for _, club := range c.QueryRows(`SELECT invite_code FROM clubs`) {
			assert.NotContains(t, body, club["invite_code"])
		}
	})
}

func TestNoMemberResponseIdentifiesAnotherMember(t *testing.T) {
	t.Parallel()
	runForOperations(t, isMemberOperation, func(t *testing.T, c operationCase) {
		addOwnerActivity(c.scenario)

		body := string(c.sendWithToken(c.AddMember(c.club).Token, c.sample).Body)

		for _, identifier := range []string{c.owner.Profile.ID.String(), c.owner.Profile.PlayerCode, c.owner.Membership.ID.String()} {
			assert.NotContains(t, body, identifier)
		}
	})
}

func TestNoPlatformResponseContainsAMembersPrivateFields(t *testing.T) {
	t.Parallel()
	runForOperations(t, servertest.Operation.IsPlatform, func(t *testing.T, c operationCase) {
		addOwnerActivity(c.scenario)
		googleSubject := c.owner.IDToken[len(servertest.IDTokenPrefix):]

		body := string(c.send(c.sample).Body)

		for _, value := range []string{c.owner.Profile.BirthDate.Format(time.DateOnly), c.owner.Profile.PlayerCode, googleSubject} {
			assert.NotContains(t, body, value)
		}
	})
}
