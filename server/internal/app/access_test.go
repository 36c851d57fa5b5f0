package app_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
	"klover/server/internal/servertest"
)

// caller is a signed-in profile, described by its relation to the scenario's club.
type caller struct {
	name string
	// isOwner is true for the profile whose membership, thread and application the samples name.
	isOwner bool
	// status is empty for a profile that has never been a member.
	status memberapi.MembershipStatus
	signIn func(scenario) *servertest.Member
}

// callerGroups are the callers that can share a scenario. An admitted request may change or delete the
// owner, so each owner has its own.
var callerGroups = [][]caller{{
	{"non-member", false, "", func(s scenario) *servertest.Member { return s.SignUp() }},
	{"applicant", false, "", func(s scenario) *servertest.Member {
		applicant := s.SignUp()
		applicant.Apply(s.club.ID)
		return applicant
	}},
	{"another club's member", false, "", func(s scenario) *servertest.Member { return s.AddMember(s.CreateClub()) }},
	{"another member of the club", false, memberapi.MembershipStatusActive, func(s scenario) *servertest.Member { return s.AddMember(s.club) }},
}, {
	{"suspended member", true, memberapi.MembershipStatusSuspended, signInOwnerWithStatus(memberapi.MembershipStatusSuspended)},
}, {
	{"former member", true, memberapi.MembershipStatusLeft, signInOwnerWithStatus(memberapi.MembershipStatusLeft)},
}}

func signInOwnerWithStatus(status memberapi.MembershipStatus) func(scenario) *servertest.Member {
	return func(s scenario) *servertest.Member {
		s.SetMembershipStatus(s.owner.Membership.ID, status)
		return s.SignIn(s.owner.IDToken)
	}
}

// getExpectedRefusal returns the status with which caller is refused, or 0 if it is admitted.
func getExpectedRefusal(audience audience, caller caller) int {
	needsOwner := audience == activeOwner || audience == activeOrSuspendedOwner || audience == anyOwner
	switch {
	case needsOwner && !caller.isOwner:
		return http.StatusNotFound
	case audience == anyone || audience == anySession || audience == anyOwner:
		return 0
	case caller.status == memberapi.MembershipStatusActive:
		return 0
	case caller.status != memberapi.MembershipStatusSuspended:
		return http.StatusNotFound
	case audience == activeOrSuspendedOwner:
		return 0
	default:
		return http.StatusForbidden
	}
}

func TestEveryOperationAcceptsOnlyItsOwnCredential(t *testing.T) {
	t.Parallel()
	runForOperations(t, isAnyOperation, func(t *testing.T, c operationCase) {
		isPublic := c.operation.Security != nil && len(*c.operation.Security) == 0
		require.Equal(t, isPublic, c.sample.audience == anyone, "the OpenAPI file and the sample disagree")
		if !isPublic {
			otherAPIsCredential := servertest.PlatformAPIKey
			if c.operation.IsPlatform() {
				otherAPIsCredential = c.owner.Token
			}
			before := c.DumpTables()
			for _, token := range []string{"", "forged", otherAPIsCredential} {
				c.sendWithToken(token, c.sample).RequireProblem(http.StatusUnauthorized, memberapi.ProblemCodeUnauthorized)
			}
			assert.Equal(t, before, c.DumpTables())
		}

		assertSuccess(t, c.send(c.sample), "valid credential")
	})
}

func TestEveryMemberOperationAdmitsOnlyItsAudience(t *testing.T) {
	t.Parallel()
	for _, group := range callerGroups {
		t.Run(group[0].name, func(t *testing.T) {
			runForOperations(t, isMemberOperation, func(t *testing.T, c operationCase) {
				for _, caller := range group {
					checkAccess(t, c, caller)
				}
			})
		})
	}
}

func checkAccess(t *testing.T, c operationCase, caller caller) {
	t.Helper()
	token := caller.signIn(c.scenario).Token
	before := c.DumpTables()

	response := c.sendWithToken(token, c.sample)

	if refusal := getExpectedRefusal(c.sample.audience, caller); refusal != 0 {
		assert.Equal(t, refusal, response.Status, caller.name)
		assert.Equal(t, before, c.DumpTables(), caller.name)
	} else {
		assertSuccess(t, response, caller.name)
	}
	// The export holds the member's own messages, whatever the membership's status.
	isOwnExport := caller.isOwner && c.operation.OperationID == "exportAccount"
	if caller.status != memberapi.MembershipStatusActive && !isOwnExport {
		assert.NotContains(t, string(response.Body), confidentialMarker, caller.name)
	}
}

func TestUnknownIDIsNotFound(t *testing.T) {
	t.Parallel()
	// These create the record, or succeed when it is already gone.
	excluded := []string{"putClub", "putTournament", "putCashNight", "putNewsPost", "deleteNewsPost"}
	needsExistingID := func(operation servertest.Operation) bool {
		return strings.Contains(operation.Path, "{id}") && !slices.Contains(excluded, operation.OperationID)
	}
	runForOperations(t, needsExistingID, func(_ *testing.T, c operationCase) {
		c.sample.pathValues[0] = scalar.NewID()

		c.send(c.sample).RequireProblem(http.StatusNotFound, memberapi.ProblemCodeNotFound)
	})
}
