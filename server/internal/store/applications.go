package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/database"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

const (
	applicationQuery = `
		SELECT a.id, a.profile_id, a.club_id, a.note, a.status, a.created_at, a.decided_at,` + embeddedClubColumns + `
		FROM applications a JOIN clubs c ON c.id = a.club_id`

	platformApplicationQuery = `
		SELECT STRAIGHT_JOIN a.id, a.club_id, a.profile_id, p.display_name, p.nickname, a.note, a.status, a.created_at, a.decided_at
		FROM applications a JOIN profiles p ON p.id = a.profile_id`
)

// CreateApplication applies to a listed club.
func (s *Store) CreateApplication(ctx context.Context, profileID scalar.ID, input memberapi.ApplicationInput) (memberapi.Application, error) {
	id := scalar.NewID()
	err := s.runProfileTransaction(ctx, profileID, func(tx *sqlx.Tx) error {
		if _, err := getRow[scalar.ID](ctx, tx, `SELECT id FROM clubs WHERE id = ? AND listed_on_map`, input.ClubID); err != nil {
			return err
		}
		membership, err := findMembershipState(ctx, tx, profileID, input.ClubID)
		switch {
		case err != nil:
			return err
		case membership != nil && membership.IsSuspended:
			return problem.ErrMembershipPaused
		case membership != nil && membership.Status == memberapi.MembershipStatusActive:
			return problem.ErrAlreadyMember
		}
		_, err = tx.ExecContext(ctx, `
			INSERT INTO applications (id, profile_id, club_id, note, status, created_at) VALUES (?, ?, ?, ?, 'pending', ?)`,
			id, profileID, input.ClubID, input.Note, s.now())
		if database.HasErrorNumber(err, database.ErrorDuplicateKey) {
			return problem.ErrDuplicateApplication
		}
		return err
	})
	if err != nil {
		return memberapi.Application{}, err
	}
	return getRow[memberapi.Application](ctx, s.db, applicationQuery+` WHERE a.id = ?`, id)
}

// GetApplication returns any profile's application.
func (s *Store) GetApplication(ctx context.Context, id scalar.ID) (platformapi.Application, error) {
	return getRow[platformapi.Application](ctx, s.db, platformApplicationQuery+` WHERE a.id = ?`, id)
}

// CloseApplication approves, rejects or withdraws a pending application. Approval admits the member.
// Repeating the same status changes nothing.
func (s *Store) CloseApplication(ctx context.Context, application platformapi.Application, status memberapi.ApplicationStatus) error {
	return s.runProfileTransaction(ctx, application.ProfileID, func(tx *sqlx.Tx) error {
		storedStatus, err := getRow[memberapi.ApplicationStatus](ctx, tx, `SELECT status FROM applications WHERE id = ?`, application.ID)
		if err != nil || storedStatus == status {
			return err
		}
		if storedStatus != memberapi.ApplicationStatusPending {
			return problem.ErrApplicationDecided.WithDetail("the application is already %s", storedStatus)
		}
		if _, err := tx.ExecContext(ctx, `
			UPDATE applications SET status = ?, decided_at = ? WHERE id = ?`, status, s.now(), application.ID); err != nil {
			return err
		}
		if status == memberapi.ApplicationStatusWithdrawn {
			return nil
		}
		if status == memberapi.ApplicationStatusApproved {
			if err := s.admitMember(ctx, tx, application.ProfileID, application.ClubID); err != nil {
				return err
			}
		}
		return s.insertJob(ctx, tx, JobApplicationDecided, application.ClubID, application.ID)
	})
}

// ListApplications returns a page of a club's applications, newest first. A nil status matches all.
func (s *Store) ListApplications(ctx context.Context, clubID scalar.ID, status *memberapi.ApplicationStatus, page PageRequest) (result platformapi.ApplicationPage, err error) {
	order := keyset[platformapi.Application]{
		columns:      []string{"a.created_at", "a.id"},
		isDescending: true,
		getKey: func(application *platformapi.Application) []any {
			return []any{&application.CreatedAt, &application.ID}
		},
	}
	query, arguments := platformApplicationQuery+` WHERE a.club_id = ?`, []any{clubID}
	if status != nil {
		query, arguments = query+` AND a.status = ?`, append(arguments, status)
	}
	result.Items, result.NextCursor, err = selectPage(ctx, s.db, order, page, query, arguments...)
	return result, err
}

// listLatestApplications returns the profile's latest application to each club, newest first.
func (s *Store) listLatestApplications(ctx context.Context, profileID scalar.ID) ([]memberapi.Application, error) {
	return selectRows[memberapi.Application](ctx, s.db, applicationQuery+`
		WHERE a.profile_id = ? AND a.id = (
			SELECT id FROM applications FORCE INDEX (by_profile) WHERE profile_id = a.profile_id AND club_id = a.club_id
			ORDER BY is_pending DESC, created_at DESC LIMIT 1)
		ORDER BY a.created_at DESC, a.id`, profileID)
}
