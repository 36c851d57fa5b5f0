package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
)

const platformReportQuery = `
	SELECT r.id, r.club_id, r.thread_id, m.profile_id, r.reason, r.text, r.created_at
	FROM reports r FORCE INDEX (PRIMARY, by_creation)
		LEFT JOIN threads t ON t.id = r.thread_id LEFT JOIN memberships m ON m.id = t.membership_id`

// CreateReport stores a report, flags its thread, and adds the job that mails it.
func (s *Store) CreateReport(ctx context.Context, parties ThreadParties, input memberapi.ReportInput) (memberapi.Report, error) {
	report := memberapi.Report{
		ID:        scalar.NewID(),
		ThreadID:  input.ThreadID,
		ProfileID: parties.ProfileID,
		Reason:    input.Reason,
		CreatedAt: s.now(),
	}
	if input.Text != nil && *input.Text != "" {
		report.Text = new(string(*input.Text))
	}
	// The profile's lock keeps the text from being stored after account deletion has removed texts.
	return report, s.runProfileTransaction(ctx, parties.ProfileID, func(tx *sqlx.Tx) error {
		if _, err := tx.ExecContext(ctx, `UPDATE threads SET reported = TRUE WHERE id = ?`, report.ThreadID); err != nil {
			return err
		}
		if _, err := tx.ExecContext(ctx, `
			INSERT INTO reports (id, club_id, thread_id, reason, text, created_at) VALUES (?, ?, ?, ?, ?, ?)`,
			report.ID, parties.ClubID, report.ThreadID, report.Reason, report.Text, report.CreatedAt); err != nil {
			return err
		}
		return s.insertJob(ctx, tx, JobReportCreated, parties.ClubID, report.ID)
	})
}

// GetReport returns one report.
func (s *Store) GetReport(ctx context.Context, id scalar.ID) (platformapi.Report, error) {
	return getRow[platformapi.Report](ctx, s.db, platformReportQuery+` WHERE r.id = ?`, id)
}

// ListReports returns a page of the reports of all clubs, newest first.
func (s *Store) ListReports(ctx context.Context, page PageRequest) (result platformapi.ReportPage, err error) {
	order := keyset[platformapi.Report]{
		columns:      []string{"r.created_at", "r.id"},
		isDescending: true,
		getKey:       func(report *platformapi.Report) []any { return []any{&report.CreatedAt, &report.ID} },
	}
	result.Items, result.NextCursor, err = selectPage(ctx, s.db, order, page, platformReportQuery+` WHERE TRUE`)
	return result, err
}
