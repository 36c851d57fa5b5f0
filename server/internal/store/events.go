package store

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/internal/scalar"
)

// recentEventWindow is how long after its start a change to an event is announced. It matches past_at.
const recentEventWindow = 12 * time.Hour

// eventTable describes what differs between tournaments and cash nights in the SQL that they share.
type eventTable struct {
	name            string
	clubCountColumn string
	addedJob        JobKind
	movedJob        JobKind
	cancelledJob    JobKind
}

var (
	tournamentTable = eventTable{"tournaments", "tournament_count", JobTournamentAdded, JobTournamentMoved, JobTournamentCancelled}
	cashNightTable  = eventTable{"cash_nights", "cash_night_count", JobCashNightAdded, JobCashNightMoved, JobCashNightCancelled}
)

func getEventTable(eventType memberapi.EventType) eventTable {
	if eventType == memberapi.EventTypeCash {
		return cashNightTable
	}
	return tournamentTable
}

// EventQuery selects a page of a club's tournaments or cash nights.
type EventQuery struct {
	ClubID scalar.ID
	// MembershipID is the membership for which IsAttending is computed. The platform has none.
	MembershipID scalar.ID
	Period       *memberapi.Period
	Page         PageRequest
}

func (q EventQuery) isPast() bool { return q.Period != nil && *q.Period == memberapi.PeriodPast }

// GetEventClubID returns the club of a tournament or a cash night.
func (s *Store) GetEventClubID(ctx context.Context, eventType memberapi.EventType, id scalar.ID) (scalar.ID, error) {
	return getRow[scalar.ID](ctx, s.db, `SELECT club_id FROM `+getEventTable(eventType).name+` WHERE id = ?`, id)
}

// selectEventPage lists one period. selection names its table `e`, and has one placeholder, for the
// membership. getKey returns pointers to an event's StartsAt and ID.
func selectEventPage[T any](ctx context.Context, s *Store, selection string, query EventQuery, getKey func(*T) []any) ([]T, *string, error) {
	// Without the hint, MySQL finds the upcoming events by reading the club's history in order.
	condition := ` FORCE INDEX (by_club_past_at) WHERE e.club_id = ? AND e.past_at > ?`
	if query.isPast() {
		condition = ` FORCE INDEX (by_club_start) WHERE e.club_id = ? AND e.past_at <= ?`
	}
	order := keyset[T]{columns: []string{"e.starts_at", "e.id"}, isDescending: query.isPast(), getKey: getKey}
	return selectPage(ctx, s.db, order, query.Page, selection+condition, query.MembershipID, query.ClubID, s.now())
}

func (s *Store) countPastEvents(ctx context.Context, table eventTable, clubID scalar.ID) (*int, error) {
	return findRow[int](ctx, s.db, `
		SELECT `+table.clubCountColumn+` - (SELECT COUNT(*) FROM `+table.name+` WHERE club_id = ? AND past_at > ?)
		FROM clubs WHERE id = ?`, clubID, s.now(), clubID)
}

// eventState is what decides whether a change to an event is announced.
type eventState struct {
	ClubID   scalar.ID
	StartsAt scalar.Time
	// IsPlanned is true for an event that has neither begun nor been cancelled.
	IsPlanned   bool
	IsCancelled bool
}

// recordEventChange refuses a change of club, counts a new event, and adds the job that announces the
// change. previous is nil for a new event. tx must hold the club's lock.
func (s *Store) recordEventChange(ctx context.Context, tx *sqlx.Tx, table eventTable, id scalar.ID, previous *eventState, current eventState) error {
	isUpcoming := current.IsPlanned && current.StartsAt.After(s.now().Time)
	switch {
	case previous == nil:
		_, err := tx.ExecContext(ctx, `
			UPDATE clubs SET `+table.clubCountColumn+` = `+table.clubCountColumn+` + 1 WHERE id = ?`, current.ClubID)
		if err != nil || !isUpcoming {
			return err
		}
		return s.insertEventAddedJob(ctx, tx, table.addedJob, current.ClubID, id)
	case previous.ClubID != current.ClubID:
		return errClubImmutable
	case current.IsCancelled && !previous.IsCancelled && s.isRecent(current.StartsAt):
		return s.insertJob(ctx, tx, table.cancelledJob, current.ClubID, id)
	case isUpcoming && !current.StartsAt.Equal(previous.StartsAt.Time):
		return s.insertJob(ctx, tx, table.movedJob, current.ClubID, id)
	}
	return nil
}

func (s *Store) isRecent(startsAt scalar.Time) bool {
	return startsAt.Add(recentEventWindow).After(s.now().Time)
}
