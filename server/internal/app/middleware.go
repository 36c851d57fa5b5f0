package app

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/felixge/httpsnoop"

	"klover/server/internal/auth"
	"klover/server/internal/problem"
)

const (
	requestIDHeader = "X-Request-Id"
	requestTimeout  = 45 * time.Second
)

// handleErrors adapts a handler that returns its error.
func (a *App) handleErrors(handle func(http.ResponseWriter, *http.Request) error) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := handle(w, r); err != nil {
			a.writeError(w, r, err)
		}
	})
}

// logRequests logs the route's pattern and not the path, which can hold a player code.
func (a *App) logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestID := rand.Text()
		w.Header().Set(requestIDHeader, requestID)
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		response := httpsnoop.CaptureMetrics(next, w, r)
		a.metrics.observeRequest(r.Pattern, response.Code, response.Duration)
		a.logger.InfoContext(r.Context(), "request",
			"request_id", requestID, "route", r.Pattern, "status", response.Code, "duration", response.Duration)
	})
}

func (a *App) recoverPanics(next http.Handler) http.Handler {
	return a.handleErrors(func(w http.ResponseWriter, r *http.Request) (err error) {
		defer func() {
			if recovered := recover(); recovered != nil {
				err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
			}
		}()
		next.ServeHTTP(w, r)
		return nil
	})
}

// limitDuration cancels a request after requestTimeout, so an unresponsive database cannot block it.
func limitDuration(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func (a *App) requireSession(next http.Handler) http.Handler {
	return a.handleErrors(func(w http.ResponseWriter, r *http.Request) error {
		session, err := a.sessions.ParseToken(auth.GetBearerToken(r))
		if err != nil {
			return err
		}
		if err := a.sessions.CheckSession(r.Context(), session); err != nil {
			return err
		}
		if err := a.rateLimiter.admitRequest(session.ProfileID); err != nil {
			return err
		}
		next.ServeHTTP(w, r.WithContext(auth.WithSession(r.Context(), session)))
		return nil
	})
}

func (a *App) requireAPIKey(next http.Handler) http.Handler {
	return a.handleErrors(func(w http.ResponseWriter, r *http.Request) error {
		if !auth.APIKeys(a.config.PlatformAPIKeys).Contains(auth.GetBearerToken(r)) {
			return problem.ErrUnauthorized
		}
		next.ServeHTTP(w, r)
		return nil
	})
}

// limitHandshakes leaves an invalid token to the hub, which refuses it with a close code. It counts by
// session, because the token may be revoked, and must then not limit the profile's other sessions.
func (a *App) limitHandshakes(next http.Handler) http.Handler {
	return a.handleErrors(func(w http.ResponseWriter, r *http.Request) error {
		if session, err := a.sessions.ParseToken(auth.GetSocketToken(r)); err == nil {
			if err := a.rateLimiter.admitRequest(session.ID); err != nil {
				return err
			}
		}
		next.ServeHTTP(w, r)
		return nil
	})
}
