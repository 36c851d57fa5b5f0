package store

import (
	"context"
	"fmt"
	"reflect"
	"slices"
	"strconv"
	"time"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

const (
	// recentResultsWindow is how long after a tournament's start its results are announced. Older
	// results count as imported history.
	recentResultsWindow = 7 * 24 * time.Hour

	resultQuery = `
		SELECT STRAIGHT_JOIN r.id, r.tournament_id, m.profile_id, r.position, r.field_size, r.points, t.title, t.starts_at
		FROM memberships m JOIN results r FORCE INDEX (by_membership) ON r.membership_id = m.id
			JOIN tournaments t ON t.id = r.tournament_id`
)

type resultRow struct {
	ID           scalar.ID
	TournamentID scalar.ID
	StartsAt     scalar.Time
	RowIndex     int
	MembershipID *scalar.ID
	Position     int
	FieldSize    int
	Points       *float64
}

// ListResults returns a page of one member's placements, newest first.
func (s *Store) ListResults(ctx context.Context, membershipID scalar.ID, page PageRequest) (memberapi.ResultPage, error) {
	result, err := getRow[memberapi.ResultPage](ctx, s.db, `
		SELECT COALESCE((SELECT result_count FROM result_counts WHERE membership_id = ?), 0) AS total_count,
			(SELECT MIN(position) FROM results WHERE membership_id = ?) AS best_position`, membershipID, membershipID)
	if err != nil {
		return result, err
	}
	order := keyset[memberapi.Result]{
		columns:      []string{"r.starts_at", "r.tournament_id"},
		isDescending: true,
		getKey:       func(row *memberapi.Result) []any { return []any{&row.StartsAt, &row.TournamentID} },
	}
	result.Items, result.NextCursor, err = selectPage(ctx, s.db, order, page, resultQuery+` WHERE m.id = ?`, membershipID)
	return result, err
}

// PutResults replaces a tournament's results, and returns them with each unknown profile set to nil.
func (s *Store) PutResults(ctx context.Context, club platformapi.Club, tournamentID scalar.ID, input platformapi.ResultsInput) (platformapi.Results, error) {
	profileIDs := make([]*scalar.ID, len(input.Rows))
	for index, row := range input.Rows {
		if *row.Position > *input.FieldSize {
			field := fmt.Sprintf("rows[%d].position", index)
			return platformapi.Results{}, problem.NewFieldError(field, memberapi.FieldErrorCodeOutOfRange, field+" exceeds fieldSize")
		}
		profileIDs[index] = row.ProfileID
	}
	var membershipIDs []*scalar.ID
	err := s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		tournament, err := getRow[tournamentState](ctx, tx, tournamentStateQuery, tournamentID)
		if err != nil {
			return err
		}
		if membershipIDs, err = resolvePlayers(ctx, tx, club.ID, profileIDs); err != nil {
			return err
		}
		rows := buildResultRows(tournamentID, tournament.StartsAt, input, membershipIDs)
		hasChanged, err := replaceResults(ctx, tx, tournamentID, rows)
		isRecent := tournament.StartsAt.Add(recentResultsWindow).After(s.now().Time)
		if err != nil || !hasChanged || len(rows) == 0 || !isRecent || !club.PublishesRankings {
			return err
		}
		return s.insertJob(ctx, tx, JobResultsPublished, club.ID, tournamentID)
	})
	results := platformapi.Results{TournamentID: tournamentID, FieldSize: *input.FieldSize, Rows: slices.Clone(input.Rows)}
	for index, membershipID := range membershipIDs {
		if membershipID == nil {
			results.Rows[index].ProfileID = nil
		}
	}
	return results, err
}

func buildResultRows(tournamentID scalar.ID, startsAt scalar.Time, input platformapi.ResultsInput, membershipIDs []*scalar.ID) []resultRow {
	rows := make([]resultRow, len(input.Rows))
	for index, row := range input.Rows {
		rows[index] = resultRow{
			ID:           scalar.DeriveID(tournamentID, "result "+strconv.Itoa(index)),
			TournamentID: tournamentID,
			StartsAt:     startsAt,
			RowIndex:     index,
			MembershipID: membershipIDs[index],
			Position:     *row.Position,
			FieldSize:    *input.FieldSize,
			Points:       row.Points,
		}
	}
	return rows
}

// indexPlacements returns what each member sees of rows, which does not depend on their order.
func indexPlacements(rows []resultRow) map[scalar.ID]resultRow {
	placements := map[scalar.ID]resultRow{}
	for _, row := range rows {
		if row.MembershipID != nil {
			placements[*row.MembershipID] = resultRow{Position: row.Position, FieldSize: row.FieldSize, Points: row.Points}
		}
	}
	return placements
}

// replaceResults reports whether any member's placement has changed.
func replaceResults(ctx context.Context, tx *sqlx.Tx, tournamentID scalar.ID, rows []resultRow) (hasChanged bool, err error) {
	storedRows, err := selectRows[resultRow](ctx, tx, `
		SELECT membership_id, position, field_size, points FROM results WHERE tournament_id = ?`, tournamentID)
	if err != nil {
		return false, err
	}
	hasChanged = !reflect.DeepEqual(indexPlacements(storedRows), indexPlacements(rows))
	return hasChanged, resultCounts.where(`r.tournament_id = ?`, tournamentID).change(ctx, tx, func() error {
		if _, err := tx.ExecContext(ctx, `DELETE FROM results WHERE tournament_id = ?`, tournamentID); err != nil {
			return err
		}
		return insertRows(ctx, tx, `
			INSERT INTO results (id, tournament_id, starts_at, row_index, membership_id, position, field_size, points)
			VALUES (:id, :tournament_id, :starts_at, :row_index, :membership_id, :position, :field_size, :points)`, rows)
	})
}
