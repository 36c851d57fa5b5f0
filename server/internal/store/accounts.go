package store

import (
	"context"
	"errors"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
)

// ExportAccount returns everything that is stored about the profile, also in clubs that it has left.
func (s *Store) ExportAccount(ctx context.Context, profileID scalar.ID) (memberapi.AccountExport, error) {
	me, err := s.GetMe(ctx, profileID)
	if err != nil {
		return memberapi.AccountExport{}, err
	}
	export := memberapi.AccountExport{ExportedAt: s.now(), Profile: me.Profile, NotificationPreferences: me.NotificationPreferences}
	if export.GoogleSubject, err = getRow[string](ctx, s.db, `SELECT google_subject FROM profiles WHERE id = ? AND deleted_at IS NULL`, profileID); err != nil {
		return export, err
	}
	return export, errors.Join(
		exportRows(ctx, s.db, &export.Sessions, `
			SELECT created_at, expires_at FROM sessions WHERE profile_id = ? ORDER BY created_at`, profileID),
		exportRows(ctx, s.db, &export.Devices, `
			SELECT d.token, d.platform, d.locale FROM sessions s JOIN device_tokens d ON d.session_id = s.id
			WHERE s.profile_id = ? ORDER BY d.id`, profileID),
		exportRows(ctx, s.db, &export.FailedJoinAttempts, `
			SELECT attempted_at FROM failed_join_attempts WHERE profile_id = ? ORDER BY attempted_at`, profileID),
		exportRows(ctx, s.db, &export.Memberships, `
			SELECT m.suspended_at, m.left_at,`+membershipColumns+membershipTables+`
			WHERE m.profile_id = ? ORDER BY m.joined_at`, profileID),
		exportRows(ctx, s.db, &export.Applications, applicationQuery+` WHERE a.profile_id = ? ORDER BY a.created_at`, profileID),
		exportRows(ctx, s.db, &export.Attendance, `
			SELECT a.event_type, a.event_id, a.created_at FROM memberships m JOIN attendance a ON a.membership_id = m.id
			WHERE m.profile_id = ? ORDER BY a.created_at`, profileID),
		exportRows(ctx, s.db, &export.Votes, `
			SELECT v.poll_id, p.question, v.option_index, v.updated_at
			FROM memberships m JOIN votes v ON v.membership_id = m.id JOIN polls p ON p.id = v.poll_id
			WHERE m.profile_id = ? ORDER BY v.updated_at`, profileID),
		exportRows(ctx, s.db, &export.Messages, `
			SELECT g.id, g.thread_id, g.sender, g.body, g.sent_at, g.read_at
			FROM memberships m JOIN threads t ON t.membership_id = m.id JOIN messages g ON g.thread_id = t.id
			WHERE m.profile_id = ? ORDER BY g.sequence_number`, profileID),
		exportRows(ctx, s.db, &export.Reports, `
			SELECT r.id, r.thread_id, m.profile_id, r.reason, r.text, r.created_at
			FROM memberships m JOIN threads t ON t.membership_id = m.id JOIN reports r ON r.thread_id = t.id
			WHERE m.profile_id = ? ORDER BY r.created_at`, profileID),
		exportRows(ctx, s.db, &export.Results, resultQuery+` WHERE m.profile_id = ? ORDER BY t.starts_at`, profileID),
		exportRows(ctx, s.db, &export.Rankings, rankingQuery+` WHERE m.profile_id = ? ORDER BY s.id`, profileID, profileID),
	)
}

func exportRows[T any](ctx context.Context, db *sqlx.DB, destination *[]T, query string, arguments ...any) (err error) {
	*destination, err = selectRows[T](ctx, db, query, arguments...)
	return err
}

// DeleteAccount empties the profile's row, and deletes or unlinks everything that refers to it. It
// returns the clubs in which the profile had a membership.
func (s *Store) DeleteAccount(ctx context.Context, profileID scalar.ID) (clubIDs []scalar.ID, err error) {
	err = s.runProfileTransaction(ctx, profileID, func(tx *sqlx.Tx) (err error) {
		// The lock on the threads keeps a new report from arriving after the texts are cleared, and
		// the lock on the memberships a signal or a vote after the counts are reduced.
		if clubIDs, err = selectRows[scalar.ID](ctx, tx, `
			SELECT t.club_id FROM memberships m JOIN threads t ON t.membership_id = m.id WHERE m.profile_id = ? FOR UPDATE`,
			profileID); err != nil {
			return err
		}
		for _, counts := range []countStatement{attendeeCounts, voteCounts} {
			if err := counts.where(`m.profile_id = ?`, profileID).addToCounts(ctx, tx, -1); err != nil {
				return err
			}
		}
		for _, statement := range []string{
			`UPDATE memberships m JOIN threads t ON t.membership_id = m.id JOIN reports r ON r.thread_id = t.id
				SET r.text = NULL WHERE m.profile_id = ?`,
			`DELETE j FROM memberships m JOIN threads t ON t.membership_id = m.id
				JOIN jobs j ON j.club_id = t.club_id AND j.target_id = t.id WHERE m.profile_id = ?`,
			// Foreign keys delete attendance, votes, threads and messages, and unlink results, ranking
			// rows and reports.
			`DELETE FROM memberships WHERE profile_id = ?`,
			`DELETE FROM applications WHERE profile_id = ?`,
			`DELETE FROM failed_join_attempts WHERE profile_id = ?`,
			`DELETE FROM notification_preferences WHERE profile_id = ?`,
			// A foreign key deletes the device tokens.
			`DELETE FROM sessions WHERE profile_id = ?`,
		} {
			if _, err := tx.ExecContext(ctx, statement, profileID); err != nil {
				return err
			}
		}
		_, err = tx.ExecContext(ctx, `
			UPDATE profiles SET google_subject = NULL, display_name = NULL, nickname = NULL, birth_date = NULL,
				player_code = NULL, deleted_at = ?
			WHERE id = ?`, s.now(), profileID)
		return err
	})
	return clubIDs, err
}
