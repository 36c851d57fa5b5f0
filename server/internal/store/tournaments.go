package store

import (
	"context"
	"strconv"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/scalar"
)

const tournamentStateQuery = `SELECT club_id, starts_at, status FROM tournaments WHERE id = ? FOR UPDATE`

var tournamentSelection = `
	SELECT e.id, e.club_id, e.title, e.starts_at, e.structure_name, e.status, e.description, e.starting_stack,
		e.late_registration_end_index, e.ante_type,` + buildAttendanceColumns(memberapi.EventTypeTournament) + `
	FROM tournaments e`

type tournamentState struct {
	ClubID   scalar.ID
	StartsAt scalar.Time
	Status   memberapi.TournamentStatus
}

func (t *tournamentState) toEventState() *eventState {
	if t == nil {
		return nil
	}
	return &eventState{
		ClubID:      t.ClubID,
		StartsAt:    t.StartsAt,
		IsPlanned:   isPlanned(t.Status),
		IsCancelled: t.Status == memberapi.TournamentStatusCancelled,
	}
}

// IsLive reports whether a tournament with status has a clock to follow.
func IsLive(status memberapi.TournamentStatus) bool {
	return status == memberapi.TournamentStatusRunning || status == memberapi.TournamentStatusPaused
}

func isPlanned(status memberapi.TournamentStatus) bool {
	return status == memberapi.TournamentStatusScheduled || status == memberapi.TournamentStatusRegistering
}

// GetTournament returns a tournament with its levels and clock, and with IsAttending for membershipID.
func (s *Store) GetTournament(ctx context.Context, id, membershipID scalar.ID) (memberapi.Tournament, error) {
	tournament, err := getRow[memberapi.Tournament](ctx, s.db, tournamentSelection+` WHERE e.id = ?`, membershipID, id)
	if err != nil {
		return tournament, err
	}
	tournaments := []memberapi.Tournament{tournament}
	err = s.attachLevelsAndClocks(ctx, tournaments)
	return tournaments[0], err
}

// ListTournaments returns a page of tournaments. Upcoming ones come with their levels and clocks.
func (s *Store) ListTournaments(ctx context.Context, query EventQuery) (result memberapi.TournamentPage, err error) {
	getKey := func(tournament *memberapi.Tournament) []any { return []any{&tournament.StartsAt, &tournament.ID} }
	if result.Items, result.NextCursor, err = selectEventPage(ctx, s, tournamentSelection, query, getKey); err != nil {
		return result, err
	}
	if query.isPast() {
		result.TotalCount, err = s.countPastEvents(ctx, tournamentTable, query.ClubID)
		return result, err
	}
	return result, s.attachLevelsAndClocks(ctx, result.Items)
}

// PutTournament creates or replaces a tournament. It replaces the levels unless input has none.
func (s *Store) PutTournament(ctx context.Context, id scalar.ID, input platformapi.TournamentInput) error {
	row := struct {
		ID scalar.ID
		platformapi.TournamentInput
	}{id, input}
	return s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if err := lockClub(ctx, tx, input.ClubID); err != nil {
			return err
		}
		previous, err := findRow[tournamentState](ctx, tx, tournamentStateQuery, id)
		if err != nil {
			return err
		}
		current := tournamentState{ClubID: input.ClubID, StartsAt: input.StartsAt, Status: input.Status}
		if err := s.recordEventChange(ctx, tx, tournamentTable, id, previous.toEventState(), *current.toEventState()); err != nil {
			return err
		}
		if previous != nil && isPlanned(previous.Status) && IsLive(input.Status) && s.isRecent(input.StartsAt) {
			if err := s.insertJob(ctx, tx, JobTournamentStarted, input.ClubID, id); err != nil {
				return err
			}
		}
		if _, err := tx.NamedExecContext(ctx, `
			INSERT INTO tournaments (id, club_id, title, starts_at, structure_name, status, description,
				starting_stack, late_registration_end_index, ante_type)
			VALUES (:id, :club_id, :title, :starts_at, :structure_name, :status, :description,
				:starting_stack, :late_registration_end_index, :ante_type)
			ON DUPLICATE KEY UPDATE title = :title, starts_at = :starts_at, structure_name = :structure_name,
				status = :status, description = :description, starting_stack = :starting_stack,
				late_registration_end_index = :late_registration_end_index, ante_type = :ante_type`, row); err != nil {
			return err
		}
		if _, err := tx.NamedExecContext(ctx, `UPDATE results SET starts_at = :starts_at WHERE tournament_id = :id`, row); err != nil {
			return err
		}
		if input.Levels == nil {
			return nil
		}
		return replaceLevels(ctx, tx, id, input.Levels)
	})
}

// attachLevelsAndClocks fills Levels and Clock with two statements, for any number of tournaments.
func (s *Store) attachLevelsAndClocks(ctx context.Context, tournaments []memberapi.Tournament) error {
	ids := make([]scalar.ID, len(tournaments))
	tournamentsByID := make(map[scalar.ID]*memberapi.Tournament, len(tournaments))
	for index := range tournaments {
		tournament := &tournaments[index]
		tournament.Levels = []memberapi.Level{}
		ids[index], tournamentsByID[tournament.ID] = tournament.ID, tournament
	}
	levels, err := selectRowsIn[memberapi.Level](ctx, s.db, `
		SELECT id, tournament_id, level_index AS 'index', kind, duration_sec, small_blind, big_blind, ante, note
		FROM levels WHERE tournament_id IN (?) ORDER BY tournament_id, level_index`, ids)
	if err != nil {
		return err
	}
	for _, level := range levels {
		tournament := tournamentsByID[level.TournamentID]
		tournament.Levels = append(tournament.Levels, level)
	}
	clocks, err := selectRowsIn[memberapi.ClockState](ctx, s.db, clockQuery+` WHERE k.tournament_id IN (?)`, ids)
	for _, clock := range clocks {
		tournamentsByID[clock.TournamentID].Clock = &clock
	}
	return err
}

func replaceLevels(ctx context.Context, tx *sqlx.Tx, tournamentID scalar.ID, levels []platformapi.LevelInput) error {
	type levelRow struct {
		ID           scalar.ID
		TournamentID scalar.ID
		LevelIndex   int
		platformapi.LevelInput
	}
	rows := make([]levelRow, len(levels))
	for index, level := range levels {
		rows[index] = levelRow{scalar.DeriveID(tournamentID, "level "+strconv.Itoa(index)), tournamentID, index, level}
	}
	if _, err := tx.ExecContext(ctx, `DELETE FROM levels WHERE tournament_id = ?`, tournamentID); err != nil {
		return err
	}
	return insertRows(ctx, tx, `
		INSERT INTO levels (id, tournament_id, level_index, kind, duration_sec, small_blind, big_blind, ante, note)
		VALUES (:id, :tournament_id, :level_index, :kind, :duration_sec, :small_blind, :big_blind, :ante, :note)`, rows)
}
