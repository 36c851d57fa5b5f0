package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

const (
	membershipColumns = `
		m.id, m.profile_id, m.club_id, m.status, m.messages_muted, m.joined_at, t.id AS thread_id,
		IF(m.status = 'active', c.address, NULL) AS 'club.address',` + embeddedClubColumns
	membershipTables = `
		FROM memberships m JOIN clubs c ON c.id = m.club_id JOIN threads t ON t.membership_id = m.id`
	membershipQuery = `SELECT` + membershipColumns + membershipTables

	platformMembershipQuery = `
		SELECT STRAIGHT_JOIN m.id, m.club_id, m.profile_id, p.display_name, p.nickname, m.status, m.messages_muted,
			m.joined_at, m.suspended_at, t.id AS thread_id
		FROM memberships m JOIN profiles p ON p.id = m.profile_id JOIN threads t ON t.membership_id = m.id`
)

// membershipState is what access checks need to know about a membership.
type membershipState struct {
	ID          scalar.ID
	Status      memberapi.MembershipStatus
	IsSuspended bool
}

func findMembershipState(ctx context.Context, db sqlx.QueryerContext, profileID, clubID scalar.ID) (*membershipState, error) {
	return findRow[membershipState](ctx, db, `
		SELECT id, status, suspended_at IS NOT NULL AS is_suspended
		FROM memberships WHERE profile_id = ? AND club_id = ?`, profileID, clubID)
}

// RequireActiveMembership is the access check for all club content. It returns the membership's ID,
// problem.ErrMembershipPaused for a suspended member, and problem.ErrNotFound for anyone else.
func (s *Store) RequireActiveMembership(ctx context.Context, profileID, clubID scalar.ID) (scalar.ID, error) {
	membership, err := findMembershipState(ctx, s.db, profileID, clubID)
	switch {
	case err != nil:
		return scalar.ID{}, err
	case membership == nil || membership.Status == memberapi.MembershipStatusLeft:
		return scalar.ID{}, problem.ErrNotFound
	case membership.IsSuspended:
		return scalar.ID{}, problem.ErrMembershipPaused
	}
	return membership.ID, nil
}

// ListActiveClubIDs returns the clubs in which the profile has an active membership.
func (s *Store) ListActiveClubIDs(ctx context.Context, profileID scalar.ID) ([]scalar.ID, error) {
	return selectRows[scalar.ID](ctx, s.db, `SELECT club_id FROM memberships WHERE profile_id = ? AND status = 'active'`, profileID)
}

// GetOwnMembership returns an active or suspended membership of the profile.
func (s *Store) GetOwnMembership(ctx context.Context, profileID, id scalar.ID) (memberapi.Membership, error) {
	return getRow[memberapi.Membership](ctx, s.db, membershipQuery+`
		WHERE m.id = ? AND m.profile_id = ? AND m.status <> 'left'`, id, profileID)
}

// SetMessagesMuted mutes or unmutes the thread of a membership.
func (s *Store) SetMessagesMuted(ctx context.Context, id scalar.ID, isMuted bool) error {
	_, err := s.db.ExecContext(ctx, `UPDATE memberships SET messages_muted = ? WHERE id = ?`, isMuted, id)
	return err
}

// SetMembershipStatus suspends a member, lifts the suspension, or ends the membership. Leaving and
// suspension are independent: neither undoes the other.
func (s *Store) SetMembershipStatus(ctx context.Context, id scalar.ID, status memberapi.MembershipStatus) (platformapi.Membership, error) {
	err := s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		switch status {
		case memberapi.MembershipStatusSuspended:
			return changeMembershipStatus(ctx, tx, id, `
				UPDATE memberships SET suspended_at = COALESCE(suspended_at, ?) WHERE id = ?`, s.now(), id)
		case memberapi.MembershipStatusLeft:
			return changeMembershipStatus(ctx, tx, id, `UPDATE memberships SET left_at = COALESCE(left_at, ?) WHERE id = ?`, s.now(), id)
		default:
			return changeMembershipStatus(ctx, tx, id, `UPDATE memberships SET suspended_at = NULL WHERE id = ?`, id)
		}
	})
	if err != nil {
		return platformapi.Membership{}, err
	}
	return getRow[platformapi.Membership](ctx, s.db, platformMembershipQuery+` WHERE m.id = ?`, id)
}

// changeMembershipStatus runs statement and adjusts the attendee counts, which include only active members.
func changeMembershipStatus(ctx context.Context, tx *sqlx.Tx, id scalar.ID, statement string, arguments ...any) error {
	if err := lockMembership(ctx, tx, id); err != nil {
		return err
	}
	return attendeeCounts.where(`m.id = ?`, id).change(ctx, tx, func() error {
		_, err := tx.ExecContext(ctx, statement, arguments...)
		return err
	})
}

// ListMemberships returns a page of a club's memberships, newest first.
func (s *Store) ListMemberships(ctx context.Context, clubID scalar.ID, page PageRequest) (result platformapi.MembershipPage, err error) {
	order := keyset[platformapi.Membership]{
		columns:      []string{"m.joined_at", "m.id"},
		isDescending: true,
		getKey:       func(membership *platformapi.Membership) []any { return []any{&membership.JoinedAt, &membership.ID} },
	}
	result.Items, result.NextCursor, err = selectPage(ctx, s.db, order, page, platformMembershipQuery+` WHERE m.club_id = ?`, clubID)
	return result, err
}

// GetMembershipByPlayerCode returns the active or suspended membership that a player code
// identifies in one club.
func (s *Store) GetMembershipByPlayerCode(ctx context.Context, clubID scalar.ID, code scalar.Code) (platformapi.Membership, error) {
	return getRow[platformapi.Membership](ctx, s.db, platformMembershipQuery+`
		WHERE m.profile_id = (SELECT id FROM profiles WHERE player_code = ?) AND m.club_id = ? AND m.status <> 'left'`,
		code, clubID)
}

// admitMember creates the membership with its thread, or renews one that has been left. It does not
// lift a suspension. tx must hold the profile's lock.
func (s *Store) admitMember(ctx context.Context, tx *sqlx.Tx, profileID, clubID scalar.ID) error {
	membership, err := findMembershipState(ctx, tx, profileID, clubID)
	if err != nil {
		return err
	}
	now := s.now()
	if membership != nil {
		return changeMembershipStatus(ctx, tx, membership.ID, `
			UPDATE memberships SET left_at = NULL, joined_at = ? WHERE id = ? AND left_at IS NOT NULL`, now, membership.ID)
	}
	id := scalar.NewID()
	if _, err := tx.ExecContext(ctx, `
		INSERT INTO memberships (id, profile_id, club_id, joined_at) VALUES (?, ?, ?, ?)`, id, profileID, clubID, now); err != nil {
		return err
	}
	_, err = tx.ExecContext(ctx, `
		INSERT INTO threads (id, membership_id, club_id, last_activity_at) VALUES (?, ?, ?, ?)`, scalar.NewID(), id, clubID, now)
	return err
}
