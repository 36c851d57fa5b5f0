package app_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/app"
	"klover/server/internal/servertest"
)

func startBehindDatabaseProxy(t *testing.T) (*servertest.Server, *servertest.Proxy) {
	t.Helper()
	proxy := &servertest.Proxy{}
	return servertest.Start(t, func(config *app.Config, _ *app.Adapters) { config.DatabaseURL = proxy.Route(t, config.DatabaseURL) }), proxy
}

func TestDatabaseFailureIsUnavailableAndSignsNobodyOut(t *testing.T) {
	t.Parallel()
	server, proxy := startBehindDatabaseProxy(t)
	member := server.SignUp()

	proxy.Disconnect()
	member.Get("/me").RequireProblem(http.StatusServiceUnavailable, memberapi.ProblemCodeUnavailable)
	server.Platform.Get("/clubs").RequireProblem(http.StatusServiceUnavailable, memberapi.ProblemCodeUnavailable)
	proxy.Reconnect()

	member.Get("/me").RequireStatus(http.StatusOK)
}

func TestServerWithoutItsDatabaseIsHealthyButNotReady(t *testing.T) {
	t.Parallel()
	server, proxy := startBehindDatabaseProxy(t)

	proxy.Disconnect()

	server.NewClient("").Get("/healthz").RequireStatus(http.StatusOK)
	server.NewClient("").Get("/readyz").RequireProblem(http.StatusServiceUnavailable, memberapi.ProblemCodeUnavailable)
}

func TestUnknownRouteIsAProblemDocument(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	server.NewClient("").Get("/unknown").RequireProblem(http.StatusNotFound, memberapi.ProblemCodeNotFound)
}

type panickingVerifier struct{}

func (panickingVerifier) VerifyIDToken(context.Context, string) (string, error) {
	panic("internal state")
}

func TestPanicIsAnInternalErrorThatRevealsNothing(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t, func(_ *app.Config, adapters *app.Adapters) { adapters.IDTokenVerifier = panickingVerifier{} })

	response := server.NewClient("").Post("/auth/google", object{"idToken": "any"})

	response.RequireProblem(http.StatusInternalServerError, memberapi.ProblemCodeInternalError)
	assert.NotContains(t, string(response.Body), "internal state")
}
