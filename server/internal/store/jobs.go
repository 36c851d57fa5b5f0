package store

import (
	"context"
	"time"

	"github.com/jmoiron/sqlx"

	"klover/server/internal/scalar"
)

// eventBatchWindow is how long the push for a new event waits for more events of the same club.
const eventBatchWindow = 30 * time.Second

// JobKind names the cause of a job, and with it the type of the job's TargetID.
type JobKind string

// The target is a tournament.
const (
	JobTournamentAdded     JobKind = "tournament_added"
	JobTournamentMoved     JobKind = "tournament_moved"
	JobTournamentCancelled JobKind = "tournament_cancelled"
	JobTournamentReminder  JobKind = "tournament_reminder"
	JobTournamentStarted   JobKind = "tournament_started"
	JobResultsPublished    JobKind = "results_published"
)

// The target is a cash night.
const (
	JobCashNightAdded     JobKind = "cash_night_added"
	JobCashNightMoved     JobKind = "cash_night_moved"
	JobCashNightCancelled JobKind = "cash_night_cancelled"
	JobCashNightReminder  JobKind = "cash_night_reminder"
)

// The target is the record that the kind names. JobEventsAdded has none.
const (
	JobEventsAdded        JobKind = "events_added"
	JobApplicationDecided JobKind = "application_decided"
	JobNewsPostPublished  JobKind = "news_post_published"
	JobMessageSent        JobKind = "message_sent"
	JobReportCreated      JobKind = "report_created"
)

// Job is background work. It holds only IDs: recipients and preferences are read when it runs.
type Job struct {
	ID           scalar.ID
	Kind         JobKind
	ClubID       scalar.ID
	TargetID     *scalar.ID
	RunAt        scalar.Time
	LastDeviceID int64
	FailureCount int
}

// insertJob adds a job that is due at once. It takes the transaction of the job's cause, so that
// both are committed or neither is.
func (s *Store) insertJob(ctx context.Context, tx *sqlx.Tx, kind JobKind, clubID, targetID scalar.ID) error {
	return s.insertDelayedJob(ctx, tx, kind, clubID, targetID, 0)
}

func (s *Store) insertDelayedJob(ctx context.Context, tx *sqlx.Tx, kind JobKind, clubID, targetID scalar.ID, delay time.Duration) error {
	now := s.now()
	_, err := tx.ExecContext(ctx, `
		INSERT INTO jobs (id, kind, club_id, target_id, run_at, created_at) VALUES (?, ?, ?, ?, ?, ?)`,
		scalar.NewID(), kind, clubID, targetID, now.Add(delay), now)
	return err
}

// insertEventAddedJob adds the job for a new event. If the club has such a job that is not yet due,
// that job becomes JobEventsAdded instead, so a batch gives one push. tx must hold the club's lock.
func (s *Store) insertEventAddedJob(ctx context.Context, tx *sqlx.Tx, kind JobKind, clubID, eventID scalar.ID) error {
	waitingJobID, err := findRow[scalar.ID](ctx, tx, `
		SELECT id FROM jobs WHERE club_id = ? AND run_at > ? AND kind IN (?, ?, ?)`,
		clubID, s.now(), JobTournamentAdded, JobCashNightAdded, JobEventsAdded)
	if err != nil {
		return err
	}
	if waitingJobID == nil {
		return s.insertDelayedJob(ctx, tx, kind, clubID, eventID, eventBatchWindow)
	}
	_, err = tx.ExecContext(ctx, `UPDATE jobs SET kind = ?, target_id = NULL WHERE id = ?`, JobEventsAdded, waitingJobID)
	return err
}
