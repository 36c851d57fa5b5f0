package app

import (
	"context"
	"net/http"
	"time"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/problem"
)

const (
	// signInRoute is the only operation that needs no credential.
	signInRoute = "POST /auth/google"
	// uploadRoute is the only operation whose body is not JSON.
	uploadRoute = "PUT /platform/clubs/{id}/files/{fileId}"

	platformPathPrefix = "/platform"
	readinessTimeout   = 2 * time.Second
)

// Handler returns the routes of both APIs, the socket and the health checks.
func (a *App) Handler() http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /healthz", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusOK) })
	mux.HandleFunc("GET /readyz", a.serveReadiness)
	mux.Handle("GET /live", a.limitHandshakes(a.handleErrors(a.hub.ServeSocket)))
	mux.Handle("/", a.handleErrors(func(http.ResponseWriter, *http.Request) error {
		return problem.ErrNotFound.WithDetail("no operation has this method and path")
	}))

	validateRequest := newValidationMiddleware()
	memberapi.HandlerWithOptions(
		memberapi.NewStrictHandlerWithOptions(a.member, []memberapi.StrictMiddlewareFunc{validateRequest},
			memberapi.StrictHTTPServerOptions{RequestErrorHandlerFunc: a.writeRequestError, ResponseErrorHandlerFunc: a.writeError}),
		memberapi.StdHTTPServerOptions{
			BaseRouter:       authenticatingRouter{mux, a, a.requireSession},
			ErrorHandlerFunc: a.writeRequestError,
		})
	platformapi.HandlerWithOptions(
		platformapi.NewStrictHandlerWithOptions(a.platform, []platformapi.StrictMiddlewareFunc{validateRequest},
			platformapi.StrictHTTPServerOptions{RequestErrorHandlerFunc: a.writeRequestError, ResponseErrorHandlerFunc: a.writeError}),
		platformapi.StdHTTPServerOptions{
			BaseURL:          platformPathPrefix,
			BaseRouter:       authenticatingRouter{mux, a, a.requireAPIKey},
			ErrorHandlerFunc: a.writeRequestError,
		})
	return a.logRequests(a.recoverPanics(mux))
}

// authenticatingRouter receives the generated routes. It puts authentication in front of each, so a
// new operation is denied by default, and nothing of an unauthenticated request is parsed.
type authenticatingRouter struct {
	*http.ServeMux
	app          *App
	authenticate func(http.Handler) http.Handler
}

func (r authenticatingRouter) HandleFunc(pattern string, operation func(http.ResponseWriter, *http.Request)) {
	var handler http.Handler = http.HandlerFunc(operation)
	if pattern == uploadRoute {
		handler = http.MaxBytesHandler(handler, maxUploadBodyBytes)
	} else {
		handler = r.app.readJSONBody(handler)
	}
	if pattern != signInRoute {
		handler = r.authenticate(handler)
	}
	r.Handle(pattern, limitDuration(handler))
}

// serveReadiness logs no error. An instance is not ready while it starts, and the hub and the jobs log
// a lost connection.
func (a *App) serveReadiness(w http.ResponseWriter, r *http.Request) {
	ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
	defer cancel()
	switch {
	case a.db.PingContext(ctx) != nil:
		writeProblem(w, problem.ErrUnavailable.WithDetail("MySQL is unreachable"))
	case !a.hub.IsSubscribed():
		writeProblem(w, problem.ErrUnavailable.WithDetail("Redis is unreachable"))
	default:
		w.WriteHeader(http.StatusOK)
	}
}
