package store

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"

	"klover/server/internal/database"
	"klover/server/internal/scalar"
)

// reminderLeadTime is how long before its start an event's attendees are reminded.
const reminderLeadTime = 3 * time.Hour

type reminder struct {
	Kind     JobKind
	EventID  scalar.ID
	ClubID   scalar.ID
	StartsAt scalar.Time
}

// ScheduleReminders adds the job for each planned event that starts within reminderLeadTime. An
// event gets one reminder for each start time, across all instances.
func (s *Store) ScheduleReminders(ctx context.Context) error {
	const condition = `
		AND e.starts_at > ? AND e.starts_at <= ?
		AND NOT EXISTS (SELECT 1 FROM reminders WHERE event_id = e.id AND starts_at = e.starts_at)`
	now := s.now()
	latestStart := now.Add(reminderLeadTime)
	reminders, err := selectRows[reminder](ctx, s.db, `
		SELECT ? AS kind, e.id AS event_id, e.club_id, e.starts_at FROM tournaments e FORCE INDEX (by_start)
		WHERE e.status IN ('scheduled', 'registering')`+condition+`
		UNION ALL
		SELECT ?, e.id, e.club_id, e.starts_at FROM cash_nights e FORCE INDEX (by_start)
		WHERE e.status = 'planned'`+condition,
		JobTournamentReminder, now, latestStart, JobCashNightReminder, now, latestStart)
	if err != nil {
		return err
	}
	for _, due := range reminders {
		// A duplicate key means that another instance has scheduled this reminder.
		if err := s.insertReminder(ctx, due); err != nil && !database.HasErrorNumber(err, database.ErrorDuplicateKey) {
			return err
		}
	}
	return nil
}

func (s *Store) insertReminder(ctx context.Context, due reminder) error {
	return s.runTransaction(ctx, func(tx *sqlx.Tx) error {
		if _, err := tx.NamedExecContext(ctx, `
			INSERT INTO reminders (event_id, starts_at) VALUES (:event_id, :starts_at)`, due); err != nil {
			return err
		}
		return s.insertJob(ctx, tx, due.Kind, due.ClubID, due.EventID)
	})
}
