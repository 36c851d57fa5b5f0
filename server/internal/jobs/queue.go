package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"time"

	"github.com/hibiken/asynq"

	"klover/server/internal/scalar"
	"klover/server/internal/store"
)

const (
	taskType       = "job"
	sweepBatchSize = 1000
	minRetryDelay  = 2 * time.Second
	maxRetryDelay  = 5 * time.Minute
)

func (r *Runner) enqueueDueJobs(ctx context.Context) error {
	ids, err := r.Store.ListDueJobIDs(ctx, sweepBatchSize)
	if err != nil {
		return fmt.Errorf("list due jobs: %w", err)
	}
	for _, id := range ids {
		// A task that ran out of retries would be archived, and its ID would block the row.
		_, err := r.client.EnqueueContext(ctx, asynq.NewTask(taskType, nil),
			asynq.Queue(r.Queue), asynq.TaskID(id.String()), asynq.MaxRetry(math.MaxInt32))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue job %s: %w", id, err)
		}
	}
	return nil
}

// processTask also completes the task of a failed job. The row stays, and a later sweep enqueues it.
func (r *Runner) processTask(ctx context.Context, _ *asynq.Task) error {
	taskID, _ := asynq.GetTaskID(ctx)
	if err := r.runJob(ctx, taskID); err != nil {
		r.Logger.ErrorContext(ctx, "job failed", "job_id", taskID, "error", err)
	}
	return nil
}

func (r *Runner) runJob(ctx context.Context, taskID string) error {
	id, err := scalar.ParseID(taskID)
	if err != nil {
		return err
	}
	job, err := r.Store.FindDueJob(ctx, id)
	if err != nil || job == nil {
		return err
	}
	handle := r.sendNotifications
	if job.Kind == store.JobReportCreated {
		handle = r.mailReport
	}
	if err := handle(ctx, *job); err != nil {
		return errors.Join(fmt.Errorf("%s: %w", job.Kind, err), r.Store.PostponeJob(ctx, id, getRetryDelay(job.FailureCount)))
	}
	return r.Store.DeleteJob(ctx, id)
}

func getRetryDelay(failureCount int) time.Duration {
	const maxDoublings = 10 // Keeps the shift from overflowing.
	return min(minRetryDelay<<min(failureCount, maxDoublings), maxRetryDelay)
}

// asynqLogger implements asynq.Logger.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(arguments ...any) { l.logger.Debug(fmt.Sprint(arguments...)) }
func (l asynqLogger) Info(arguments ...any)  { l.logger.Info(fmt.Sprint(arguments...)) }
func (l asynqLogger) Warn(arguments ...any)  { l.logger.Warn(fmt.Sprint(arguments...)) }
func (l asynqLogger) Error(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
func (l asynqLogger) Fatal(arguments ...any) { l.logger.Error(fmt.Sprint(arguments...)) }
