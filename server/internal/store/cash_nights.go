package store

import (
	"context"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

var cashNightSelection = `
	SELECT e.id, e.club_id, e.starts_at, e.ends_at, e.games, e.status, e.description,` +
	buildAttendanceColumns(memberapi.EventTypeCash) + `
	FROM cash_nights e`

// GetCashNight returns a cash night, with IsAttending for membershipID.
func (s *Store) GetCashNight(ctx context.Context, id, membershipID scalar.ID) (memberapi.CashNight, error) {
	return getRow[memberapi.CashNight](ctx, s.db, cashNightSelection+` WHERE e.id = ?`, membershipID, id)
}

// ListCashNights returns a page of cash nights.
func (s *Store) ListCashNights(ctx context.Context, query EventQuery) (result memberapi.CashNightPage, err error) {
	getKey := func(cashNight *memberapi.CashNight) []any { return []any{&cashNight.StartsAt, &cashNight.ID} }
	result.Items, result.NextCursor, err = selectEventPage(ctx, s, cashNightSelection, query, getKey)
	if err == nil && query.isPast() {
		result.TotalCount, err = s.countPastEvents(ctx, cashNightTable, query.ClubID)
	}
	return result, err
}

// PutCashNight creates or replaces a cash night.
func (s *Store) PutCashNight(ctx context.Context, id scalar.ID, input platformapi.CashNightInput) error {
	if input.EndsAt != nil && input.EndsAt.Before(input.StartsAt.Time) {
		return problem.NewFieldError("endsAt", memberapi.FieldErrorCodeOutOfRange, "endsAt is before startsAt")
	}
	row := struct {
		ID scalar.ID
		platformapi.CashNightInput
	}{id, input}
	return s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if err := lockClub(ctx, tx, input.ClubID); err != nil {
			return err
		}
		previous, err := findRow[eventState](ctx, tx, `
			SELECT club_id, starts_at, status = 'planned' AS is_planned, status = 'cancelled' AS is_cancelled
			FROM cash_nights WHERE id = ? FOR UPDATE`, id)
		if err != nil {
			return err
		}
		if err := s.recordEventChange(ctx, tx, cashNightTable, id, previous, eventState{
			ClubID:      input.ClubID,
			StartsAt:    input.StartsAt,
			IsPlanned:   input.Status == memberapi.CashNightStatusPlanned,
			IsCancelled: input.Status == memberapi.CashNightStatusCancelled,
		}); err != nil {
			return err
		}
		_, err = tx.NamedExecContext(ctx, `
			INSERT INTO cash_nights (id, club_id, starts_at, ends_at, games, status, description)
			VALUES (:id, :club_id, :starts_at, :ends_at, :games, :status, :description)
			ON DUPLICATE KEY UPDATE starts_at = :starts_at, ends_at = :ends_at, games = :games, status = :status,
				description = :description`, row)
		return err
	})
}
