package store

import (
	"context"
	"time"

	"klover/server/internal/scalar"
)

// ListDueJobIDs returns up to limit jobs that are due, oldest first.
func (s *Store) ListDueJobIDs(ctx context.Context, limit int) ([]scalar.ID, error) {
	return selectRows[scalar.ID](ctx, s.db, `SELECT id FROM jobs WHERE run_at <= ? ORDER BY run_at LIMIT ?`, s.now(), limit)
}

// FindDueJob returns a job, or nil if it has been completed or postponed.
func (s *Store) FindDueJob(ctx context.Context, id scalar.ID) (*Job, error) {
	return findRow[Job](ctx, s.db, `
		SELECT id, kind, club_id, target_id, run_at, last_device_id, failure_count
		FROM jobs WHERE id = ? AND run_at <= ?`, id, s.now())
}

// SaveJobProgress records job.LastDeviceID, after which a retry resumes.
func (s *Store) SaveJobProgress(ctx context.Context, job Job) error {
	_, err := s.db.NamedExecContext(ctx, `UPDATE jobs SET last_device_id = :last_device_id WHERE id = :id`, job)
	return err
}

// PostponeJob counts a failure, and makes the job due again after delay.
func (s *Store) PostponeJob(ctx context.Context, id scalar.ID, delay time.Duration) error {
	_, err := s.db.ExecContext(ctx, `
		UPDATE jobs SET run_at = ?, failure_count = failure_count + 1 WHERE id = ?`, s.now().Add(delay), id)
	return err
}

// DeleteJob completes a job.
func (s *Store) DeleteJob(ctx context.Context, id scalar.ID) error {
	_, err := s.db.ExecContext(ctx, `DELETE FROM jobs WHERE id = ?`, id)
	return err
}

// JobBacklog describes the jobs that have not been completed.
type JobBacklog struct {
	JobCount         int
	OldestAgeSeconds int
}

// GetJobBacklog returns the current backlog.
func (s *Store) GetJobBacklog(ctx context.Context) (JobBacklog, error) {
	return getRow[JobBacklog](ctx, s.db, `
		SELECT COUNT(*) AS job_count, COALESCE(TIMESTAMPDIFF(SECOND, MIN(created_at), ?), 0) AS oldest_age_seconds
		FROM jobs`, s.now())
}
