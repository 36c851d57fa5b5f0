package store

import (
	"context"
	"fmt"
	"slices"

	"github.com/jmoiron/sqlx"

	"klover/server/internal/scalar"
)

// countStatement maintains a table of stored counts, which lets a page show a count without reading
// the counted rows. It adds its two placeholders' value for each row that matches the condition at %s.
type countStatement string

const (
	attendeeCounts countStatement = `
		INSERT INTO attendee_counts (event_type, event_id, attendee_count)
		SELECT a.event_type, a.event_id, ? FROM memberships m JOIN attendance a ON a.membership_id = m.id
		WHERE m.status = 'active' AND %s
		ON DUPLICATE KEY UPDATE attendee_count = attendee_count + ?`
	voteCounts countStatement = `
		INSERT INTO vote_counts (poll_id, option_index, vote_count)
		SELECT v.poll_id, v.option_index, ? FROM memberships m JOIN votes v ON v.membership_id = m.id WHERE %s
		ON DUPLICATE KEY UPDATE vote_count = vote_count + ?`
	// The lock keeps a membership from being deleted between the read and the insert.
	resultCounts countStatement = `
		INSERT INTO result_counts (membership_id, result_count)
		SELECT m.id, ? FROM results r JOIN memberships m ON m.id = r.membership_id WHERE %s
		ORDER BY m.id LOCK IN SHARE MODE
		ON DUPLICATE KEY UPDATE result_count = result_count + ?`
)

// countedRows are some of the rows that a countStatement counts.
type countedRows struct {
	statement string
	arguments []any
}

func (c countStatement) where(condition string, arguments ...any) countedRows {
	return countedRows{fmt.Sprintf(string(c), condition), arguments}
}

// change runs write, which may insert, update or delete the rows, and keeps their counts correct.
// tx must hold a lock that keeps other transactions from changing the same rows.
func (r countedRows) change(ctx context.Context, tx *sqlx.Tx, write func() error) error {
	if err := r.addToCounts(ctx, tx, -1); err != nil {
		return err
	}
	if err := write(); err != nil {
		return err
	}
	return r.addToCounts(ctx, tx, +1)
}

func (r countedRows) addToCounts(ctx context.Context, tx *sqlx.Tx, delta int) error {
	_, err := tx.ExecContext(ctx, r.statement, slices.Concat([]any{delta}, r.arguments, []any{delta})...)
	return err
}

// lockMembership serializes changes to a membership's status, attendance and votes.
func lockMembership(ctx context.Context, tx *sqlx.Tx, id scalar.ID) error {
	_, err := getRow[scalar.ID](ctx, tx, `SELECT id FROM memberships WHERE id = ? FOR UPDATE`, id)
	return err
}
