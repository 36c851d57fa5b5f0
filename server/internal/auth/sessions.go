// Package auth verifies Google ID tokens, session tokens and platform API keys.
package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"klover/server/internal/problem"
	"klover/server/internal/scalar"
	"klover/server/internal/store"
)

// Sessions issues and checks session tokens. A token is a JWT that names a row in MySQL.
type Sessions struct {
	store  *store.Store
	secret []byte
	parser *jwt.Parser
}

// NewSessions returns Sessions that sign with HMAC-SHA256 and secret.
func NewSessions(records *store.Store, secret string, now func() time.Time) *Sessions {
	return &Sessions{
		store:  records,
		secret: []byte(secret),
		parser: jwt.NewParser(
			jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
			jwt.WithExpirationRequired(),
			jwt.WithTimeFunc(now),
		),
	}
}

// SignToken returns a token for session.
func (s *Sessions) SignToken(session store.Session) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   session.ProfileID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt.Time),
	}).SignedString(s.secret)
}

// ParseToken checks the signature and the expiry of token. The session may still be revoked, which
// CheckSession finds out.
func (s *Sessions) ParseToken(token string) (store.Session, error) {
	var claims jwt.RegisteredClaims
	if _, err := s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil }); err != nil {
		return store.Session{}, problem.ErrUnauthorized
	}
	sessionID, sessionIDError := scalar.ParseID(claims.ID)
	profileID, profileIDError := scalar.ParseID(claims.Subject)
	if sessionIDError != nil || profileIDError != nil {
		return store.Session{}, problem.ErrUnauthorized
	}
	return store.Session{ID: sessionID, ProfileID: profileID, ExpiresAt: scalar.NewTime(claims.ExpiresAt.Time)}, nil
}

// CheckSession returns problem.ErrUnauthorized for a revoked or expired session. A database failure
// is problem.ErrUnavailable, because a 401 would sign the member out.
func (s *Sessions) CheckSession(ctx context.Context, session store.Session) error {
	isValid, err := s.store.IsSessionValid(ctx, session)
	if err != nil {
		return fmt.Errorf("%w: check session: %w", problem.ErrUnavailable, err)
	}
	if !isValid {
		return problem.ErrUnauthorized
	}
	return nil
}

type sessionKey struct{}

// WithSession returns a context that carries the request's checked session.
func WithSession(ctx context.Context, session store.Session) context.Context {
	return context.WithValue(ctx, sessionKey{}, session)
}

// GetSession returns the request's session. It panics on a route that does not require one.
func GetSession(ctx context.Context) store.Session { return ctx.Value(sessionKey{}).(store.Session) }

// GetProfileID returns the profile of the request's session.
func GetProfileID(ctx context.Context) scalar.ID { return GetSession(ctx).ProfileID }
