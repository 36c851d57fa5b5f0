package store

import (
	"context"
	"slices"
	"time"

	"github.com/jmoiron/sqlx"

	"klover/server/internal/scalar"
)

const (
	sessionLifetime = 90 * 24 * time.Hour
	// sessionBatchSize bounds the length of an IN list.
	sessionBatchSize = 500
)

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

// ListSessionClubIDs has a key for each of sessionIDs that is valid. Its value is the clubs in which
// the session's profile has an active membership.
func (s *Store) ListSessionClubIDs(ctx context.Context, sessionIDs []scalar.ID) (map[scalar.ID][]scalar.ID, error) {
	type sessionClub struct {
		SessionID scalar.ID
		ClubID    *scalar.ID
	}
	clubIDsBySessionID := make(map[scalar.ID][]scalar.ID, len(sessionIDs))
	for batch := range slices.Chunk(sessionIDs, sessionBatchSize) {
		rows, err := selectRowsIn[sessionClub](ctx, s.db, `
			SELECT s.id AS session_id, m.club_id
			FROM sessions s FORCE INDEX (PRIMARY)
			LEFT JOIN memberships m ON m.profile_id = s.profile_id AND m.status = 'active'
			WHERE s.expires_at > ? AND s.id IN (?)`, batch, s.now())
		if err != nil {
			return nil, err
		}
		for _, row := range rows {
			clubIDs := clubIDsBySessionID[row.SessionID]
			if row.ClubID != nil {
				clubIDs = append(clubIDs, *row.ClubID)
			}
			clubIDsBySessionID[row.SessionID] = clubIDs
		}
	}
	return clubIDsBySessionID, nil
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
