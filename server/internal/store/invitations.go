package store

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

const (
	maxFailedJoinAttempts = 5
	joinAttemptWindow     = 15 * time.Minute
)

// JoinClub makes the profile an active member of the club that has the invitation code, and approves
// its pending application to that club. A wrong code counts toward the attempt limit.
func (s *Store) JoinClub(ctx context.Context, profileID scalar.ID, code scalar.Code) (memberapi.Membership, error) {
	var membership *memberapi.Membership
	err := s.runProfileTransaction(ctx, profileID, func(tx *sqlx.Tx) error {
		if err := s.checkJoinAttemptLimit(ctx, tx, profileID); err != nil {
			return err
		}
		clubID, err := findRow[scalar.ID](ctx, tx, `SELECT id FROM clubs WHERE invite_code = ?`, code)
		if err != nil {
			return err
		}
		if clubID == nil {
			// The refusal follows the commit, because an error here would roll the attempt back.
			membership = nil
			_, err = tx.ExecContext(ctx, `INSERT INTO failed_join_attempts (profile_id, attempted_at) VALUES (?, ?)`, profileID, s.now())
			return err
		}
		membership, err = s.acceptInvitation(ctx, tx, profileID, *clubID)
		return err
	})
	if err != nil {
		return memberapi.Membership{}, err
	}
	if membership == nil {
		return memberapi.Membership{}, problem.ErrInvalidInviteCode
	}
	return *membership, nil
}

func (s *Store) checkJoinAttemptLimit(ctx context.Context, tx *sqlx.Tx, profileID scalar.ID) error {
	windowStart := s.now().Add(-joinAttemptWindow)
	oldestCountedAttempt, err := findRow[time.Time](ctx, tx, `
		SELECT attempted_at FROM failed_join_attempts WHERE profile_id = ? AND attempted_at > ?
		ORDER BY attempted_at DESC LIMIT 1 OFFSET ?`, profileID, windowStart, maxFailedJoinAttempts-1)
	if err != nil || oldestCountedAttempt == nil {
		return err
	}
	return problem.ErrTooManyAttempts.WithRetryAfter(oldestCountedAttempt.Sub(windowStart))
}

func (s *Store) acceptInvitation(ctx context.Context, tx *sqlx.Tx, profileID, clubID scalar.ID) (*memberapi.Membership, error) {
	previous, err := findMembershipState(ctx, tx, profileID, clubID)
	if err != nil {
		return nil, err
	}
	if previous != nil && previous.IsSuspended {
		return nil, problem.ErrMembershipPaused
	}
	if err := s.admitMember(ctx, tx, profileID, clubID); err != nil {
		return nil, err
	}
	if _, err := tx.ExecContext(ctx, `
		UPDATE applications SET status = 'approved', decided_at = ? WHERE profile_id = ? AND club_id = ? AND is_pending = TRUE`,
		s.now(), profileID, clubID); err != nil {
		return nil, err
	}
	return findRow[memberapi.Membership](ctx, tx, membershipQuery+` WHERE m.profile_id = ? AND m.club_id = ?`, profileID, clubID)
}
