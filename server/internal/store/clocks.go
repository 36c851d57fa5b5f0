package store

import (
	"context"
	"fmt"
	"time"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

const (
	// maxClockSkew bounds updatedAt, because a state from the future would make the server ignore every later one.
	maxClockSkew = time.Minute

	clockColumns = `
		k.tournament_id, k.current_level_index, k.level_started_at, k.paused_remaining_sec, k.updated_at,
		k.entry_count, k.remaining_player_count, k.total_chip_count`
	clockQuery = `SELECT` + clockColumns + ` FROM clock_states k`
)

// ClubClock is a clock state with the club whose members may see it.
type ClubClock struct {
	ClubID scalar.ID
	memberapi.ClockState
}

// GetClock returns the tournament's clock, or problem.ErrNotFound before its first state.
func (s *Store) GetClock(ctx context.Context, tournamentID scalar.ID) (memberapi.ClockState, error) {
	return getRow[memberapi.ClockState](ctx, s.db, clockQuery+` WHERE k.tournament_id = ?`, tournamentID)
}

// ListLiveClocks returns the clock of every running or paused tournament.
func (s *Store) ListLiveClocks(ctx context.Context) ([]ClubClock, error) {
	return selectRows[ClubClock](ctx, s.db, `
		SELECT STRAIGHT_JOIN t.club_id,`+clockColumns+`
		FROM tournaments t FORCE INDEX (by_status) JOIN clock_states k ON k.tournament_id = t.id
		WHERE t.status IN ('running', 'paused')`)
}

// ListLiveTournaments returns the running and paused tournaments of clubIDs, with only their ID,
// Levels and Clock.
func (s *Store) ListLiveTournaments(ctx context.Context, clubIDs []scalar.ID) ([]memberapi.Tournament, error) {
	tournaments, err := selectRowsIn[memberapi.Tournament](ctx, s.db, `
		SELECT id FROM tournaments FORCE INDEX (by_status) WHERE status IN ('running', 'paused') AND club_id IN (?)`, clubIDs)
	if err != nil {
		return nil, err
	}
	return tournaments, s.attachLevelsAndClocks(ctx, tournaments)
}

// PutClock stores a clock state unless the stored one is newer, and returns whichever is stored.
// It also switches the tournament between running and paused, and reports whether it did.
func (s *Store) PutClock(ctx context.Context, tournamentID scalar.ID, input platformapi.ClockInput) (clock ClubClock, hasStatusChanged bool, err error) {
	if input.UpdatedAt.After(s.now().Add(maxClockSkew)) {
		return clock, false, problem.NewFieldError("updatedAt", memberapi.FieldErrorCodeInFuture,
			fmt.Sprintf("updatedAt is more than %s ahead of the server's clock", maxClockSkew))
	}
	err = s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		tournament, err := getRow[tournamentState](ctx, tx, tournamentStateQuery, tournamentID)
		if err != nil {
			return err
		}
		stored, err := findRow[memberapi.ClockState](ctx, tx, clockQuery+` WHERE k.tournament_id = ?`, tournamentID)
		if err != nil {
			return err
		}
		if stored != nil && input.UpdatedAt.Before(stored.UpdatedAt.Time) {
			clock, hasStatusChanged = ClubClock{tournament.ClubID, *stored}, false
			return nil
		}
		clock = ClubClock{tournament.ClubID, newClockState(tournamentID, input)}
		if err := replaceClock(ctx, tx, clock.ClockState); err != nil {
			return err
		}
		hasStatusChanged, err = matchStatusToClock(ctx, tx, tournament.Status, clock.ClockState)
		return err
	})
	return clock, hasStatusChanged, err
}

func newClockState(tournamentID scalar.ID, input platformapi.ClockInput) memberapi.ClockState {
	return memberapi.ClockState{
		TournamentID:         tournamentID,
		CurrentLevelIndex:    *input.CurrentLevelIndex,
		LevelStartedAt:       input.LevelStartedAt,
		PausedRemainingSec:   input.PausedRemainingSec,
		UpdatedAt:            input.UpdatedAt,
		EntryCount:           input.EntryCount,
		RemainingPlayerCount: input.RemainingPlayerCount,
		TotalChipCount:       input.TotalChipCount,
	}
}

func replaceClock(ctx context.Context, tx *sqlx.Tx, clock memberapi.ClockState) error {
	hasLevel, err := getRow[bool](ctx, tx, `
		SELECT EXISTS (SELECT 1 FROM levels WHERE tournament_id = ? AND level_index = ?)`,
		clock.TournamentID, clock.CurrentLevelIndex)
	if err != nil {
		return err
	}
	if !hasLevel {
		return problem.NewFieldError("currentLevelIndex", memberapi.FieldErrorCodeOutOfRange,
			fmt.Sprintf("the tournament has no level with index %d", clock.CurrentLevelIndex))
	}
	_, err = tx.NamedExecContext(ctx, `
		REPLACE INTO clock_states (tournament_id, current_level_index, level_started_at, paused_remaining_sec,
			updated_at, entry_count, remaining_player_count, total_chip_count)
		VALUES (:tournament_id, :current_level_index, :level_started_at, :paused_remaining_sec,
			:updated_at, :entry_count, :remaining_player_count, :total_chip_count)`, clock)
	return err
}

func matchStatusToClock(ctx context.Context, tx *sqlx.Tx, status memberapi.TournamentStatus, clock memberapi.ClockState) (hasChanged bool, err error) {
	clockStatus := memberapi.TournamentStatusRunning
	if clock.PausedRemainingSec != nil {
		clockStatus = memberapi.TournamentStatusPaused
	}
	if !IsLive(status) || status == clockStatus {
		return false, nil
	}
	_, err = tx.ExecContext(ctx, `UPDATE tournaments SET status = ? WHERE id = ?`, clockStatus, clock.TournamentID)
	return true, err
}
