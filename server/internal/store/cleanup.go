package store

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"
)

// DeleteExpiredRows deletes expired sessions with their device tokens, failed join attempts that no
// longer count, and the reminder records of events that have started.
func (s *Store) DeleteExpiredRows(ctx context.Context) error {
	now := s.now().Time
	deletions := []struct {
		statement string
		cutoff    time.Time
	}{
		{`DELETE FROM sessions WHERE expires_at <= ?`, now},
		{`DELETE FROM failed_join_attempts WHERE attempted_at <= ?`, now.Add(-joinAttemptWindow)},
		// The margin covers an instance whose clock is behind, which would remind again.
		{`DELETE FROM reminders WHERE starts_at <= ?`, now.Add(-time.Hour)},
	}
	return s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		for _, deletion := range deletions {
			if _, err := tx.ExecContext(ctx, deletion.statement, deletion.cutoff); err != nil {
				return err
			}
		}
		return nil
	})
}
