package member_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/api/memberapi"
	"klover/server/internal/app"
	"klover/server/internal/servertest"
)

const sessionLifetime = 90 * 24 * time.Hour

func signUpWithBirthDate(server *servertest.Server, birthDate string) *servertest.Response {
	return server.NewClient("").Post("/auth/google", object{"idToken": servertest.IDTokenPrefix + birthDate, "birthDate": birthDate})
}

func parseTime(t *testing.T, text string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return instant
}

func TestFirstSignInCreatesAProfileWithoutAName(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	profile := servertest.Decode[memberapi.SignInResult](signUpWithBirthDate(server, "1990-05-17")).Profile

	assert.Nil(t, profile.DisplayName)
	assert.Equal(t, "1990-05-17", profile.BirthDate.Format(time.DateOnly))
	assert.Regexp(t, `^[2-9A-HJKMNP-Z]{12}$`, profile.PlayerCode)
}

func TestReturningMemberNeedsNoBirthDate(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()

	result := servertest.Decode[memberapi.SignInResult](server.NewClient("").Post("/auth/google", object{"idToken": member.IDToken}))

	assert.Equal(t, member.Profile, result.Profile)
}

func TestSignUpNeedsABirthDate(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	response := server.NewClient("").Post("/auth/google", object{"idToken": servertest.IDTokenPrefix + "new"})

	response.RequireProblem(http.StatusUnprocessableEntity, memberapi.ProblemCodeBirthDateRequired)
}

func TestRejectedIDTokenIsUnauthorized(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	response := server.NewClient("").Post("/auth/google", object{"idToken": "forged", "birthDate": "1990-05-17"})

	response.RequireProblem(http.StatusUnauthorized, memberapi.ProblemCodeUnauthorized)
}

func TestUnderAgeSignUpStoresNothing(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	before := server.DumpTables()

	signUpWithBirthDate(server, "2009-06-01").RequireProblem(http.StatusUnprocessableEntity, memberapi.ProblemCodeUnderAge)

	assert.Equal(t, before, server.DumpTables())
}

func TestEighteenthBirthdayStartsAtMidnightInOslo(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ name, birthDate, refusedAt, acceptedAt string }{
		{"winter time", "2009-01-15", "2027-01-14T22:59:00Z", "2027-01-14T23:15:00Z"},
		{"summer time", "2009-07-01", "2027-06-30T21:59:59Z", "2027-06-30T22:00:00Z"},
		{"29 February counts from 1 March", "2012-02-29", "2030-02-28T22:59:59Z", "2030-02-28T23:00:00Z"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			server := servertest.Start(t)

			server.Clock.Set(parseTime(t, testCase.refusedAt))
			signUpWithBirthDate(server, testCase.birthDate).RequireProblem(http.StatusUnprocessableEntity, memberapi.ProblemCodeUnderAge)
			server.Clock.Set(parseTime(t, testCase.acceptedAt))
			signUpWithBirthDate(server, testCase.birthDate).RequireStatus(http.StatusOK)
		})
	}
}

func TestGoogleSubjectsThatDifferInCaseAreDifferentAccounts(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	assert.NotEqual(t, server.SignIn(servertest.IDTokenPrefix+"abc").Profile.ID, server.SignIn(servertest.IDTokenPrefix+"ABC").Profile.ID)
}

func TestConcurrentFirstSignInsCreateOneProfile(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	statusCounts := servertest.RunConcurrently(10, func(int) *servertest.Response { return signUpWithBirthDate(server, "1990-05-17") })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, statusCounts)
	assert.Equal(t, 1, server.CountRows("profiles"))
}

func TestSessionExpiresAfterNinetyDays(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()

	server.Clock.Advance(sessionLifetime - time.Second)
	member.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	member.Get("/me").RequireProblem(http.StatusUnauthorized, memberapi.ProblemCodeUnauthorized)
}

func TestRefreshExtendsTheSession(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()
	server.Clock.Advance(sessionLifetime - time.Hour)

	token := servertest.Decode[memberapi.SessionToken](member.Post("/auth/refresh", nil)).Token
	server.Clock.Advance(sessionLifetime - time.Hour)

	server.NewClient(token).Get("/me").RequireStatus(http.StatusOK)
}

func TestRefreshLeavesTheOldTokenValid(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()
	server.Clock.Advance(time.Hour)

	member.Post("/auth/refresh", nil).RequireStatus(http.StatusOK)

	member.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()
	otherDevice := server.SignIn(member.IDToken)

	member.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	member.Get("/me").RequireProblem(http.StatusUnauthorized, memberapi.ProblemCodeUnauthorized)
	otherDevice.Get("/me").RequireStatus(http.StatusOK)
}

func TestTokenWithAnotherSignatureIsUnauthorized(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	member := server.SignUp()
	peer := server.StartPeer(func(config *app.Config, _ *app.Adapters) { config.SessionSecret = strings.Repeat("x", 32) })

	peer.NewClient(member.Token).Get("/me").RequireProblem(http.StatusUnauthorized, memberapi.ProblemCodeUnauthorized)
}
