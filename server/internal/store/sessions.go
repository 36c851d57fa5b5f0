package store

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"

	"klover/server/internal/scalar"
)

const sessionLifetime = 90 * 24 * time.Hour

// Session is one sign-in on one device.
type Session struct {
	ID        scalar.ID
	ProfileID scalar.ID
	ExpiresAt scalar.Time
}

// CreateSession starts a session, unless the profile has been deleted.
func (s *Store) CreateSession(ctx context.Context, profileID scalar.ID) (Session, error) {
	now := s.now()
	session := Session{ID: scalar.NewID(), ProfileID: profileID, ExpiresAt: scalar.NewTime(now.Add(sessionLifetime))}
	return session, s.runProfileTransaction(ctx, profileID, func(tx *sqlx.Tx) error {
		_, err := tx.ExecContext(ctx, `
			INSERT INTO sessions (id, profile_id, created_at, expires_at) VALUES (?, ?, ?, ?)`,
			session.ID, profileID, now, session.ExpiresAt)
		return err
	})
}

// IsSessionValid reports whether the session exists and has not expired.
func (s *Store) IsSessionValid(ctx context.Context, session Session) (bool, error) {
	return getRow[bool](ctx, s.db, `
		SELECT EXISTS (SELECT 1 FROM sessions WHERE id = ? AND profile_id = ? AND expires_at > ?)`,
		session.ID, session.ProfileID, s.now())
}

// ExtendSession restarts the session's lifetime.
func (s *Store) ExtendSession(ctx context.Context, session Session) (Session, error) {
	session.ExpiresAt = scalar.NewTime(s.now().Add(sessionLifetime))
	_, err := s.db.ExecContext(ctx, `UPDATE sessions SET expires_at = ? WHERE id = ?`, session.ExpiresAt, session.ID)
	return session, err
}

// DeleteSession revokes the session. Its device token is deleted with it.
func (s *Store) DeleteSession(ctx context.Context, id scalar.ID) error {
	_, err := s.db.ExecContext(ctx, `DELETE FROM sessions WHERE id = ?`, id)
	return err
}
