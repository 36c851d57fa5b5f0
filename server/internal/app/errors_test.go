package app_test

import (
	"context"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"klover/server/api/memberapi"
	"klover/server/internal/app"
	"klover/server/internal/servertest"
)

func startBehindDatabaseProxy(t *testing.T, options ...servertest.Option) (*servertest.Server, *servertest.Proxy) {
	t.Helper()
	proxy := &servertest.Proxy{}
	withProxy := func(config *app.Config, _ *app.Adapters) { config.DatabaseURL = proxy.Route(t, config.DatabaseURL) }
	return servertest.Start(t, append(options, withProxy)...), proxy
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

func TestFailedReadinessCheckLogsNoError(t *testing.T) {
	t.Parallel()
	var log strings.Builder
	server, proxy := startBehindDatabaseProxy(t, func(_ *app.Config, adapters *app.Adapters) {
		adapters.Logger = slog.New(slog.NewTextHandler(&log, &slog.HandlerOptions{Level: slog.LevelError}))
	})
	proxy.Disconnect()

	server.NewClient("").Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
	server.Stop()

	assert.NotContains(t, log.String(), "/readyz")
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
