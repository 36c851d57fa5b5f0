// Package jobs runs the server's background work: pushes, mail, reminders, scheduled posts and cleanup.
//
// MySQL is the source of truth. A job is a row that is committed with its cause, and deleted when its
// handler succeeds. A sweep enqueues each due row in asynq under the row's ID, so one worker among all
// instances runs it, and losing Redis or an instance only delays it.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"

	"klover/server/api/memberapi"
	"klover/server/internal/files"
	"klover/server/internal/live"
	"klover/server/internal/mail"
	"klover/server/internal/push"
	"klover/server/internal/store"
)

const (
	workerCount       = 8
	queuePollInterval = 200 * time.Millisecond
	// recoveryDelay applies to a task whose worker died or panicked. Other failures postpone the row.
	recoveryDelay   = time.Second
	cleanupInterval = time.Hour
	sweepTimeout    = 10 * time.Second
	cleanupTimeout  = 10 * time.Minute
)

// Options are the dependencies of a Runner.
type Options struct {
	Store         *store.Store
	Publisher     *live.Publisher
	Files         files.Store
	PushSender    push.Sender
	Mailer        mail.Mailer
	Redis         *redis.Client
	Queue         string
	SweepInterval time.Duration
	Logger        *slog.Logger
}

// Runner runs the jobs of one instance.
type Runner struct {
	Options
	client *asynq.Client
}

// NewRunner returns a Runner that does nothing until Run is called.
func NewRunner(options Options) *Runner {
	return &Runner{Options: options, client: asynq.NewClientFromRedisClient(options.Redis)}
}

// Run runs the schedules and the workers until ctx ends, and then waits for the work in progress.
func (r *Runner) Run(ctx context.Context) error {
	workers := asynq.NewServerFromRedisClient(r.Redis, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{r.Queue: 1},
		TaskCheckInterval: queuePollInterval,
		RetryDelayFunc:    func(int, error, *asynq.Task) time.Duration { return recoveryDelay },
		Logger:            asynqLogger{r.Logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := workers.Start(asynq.HandlerFunc(r.processTask)); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer workers.Shutdown()

	cronLogger := cron.PrintfLogger(slog.NewLogLogger(r.Logger.Handler(), slog.LevelError))
	// Recover is innermost, because SkipIfStillRunning would skip every run after a panic.
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	scheduler.Schedule(fixedInterval(r.SweepInterval), r.newCronJob(ctx, "sweep", sweepTimeout, r.Sweep))
	scheduler.Schedule(fixedInterval(cleanupInterval), r.newCronJob(ctx, "cleanup", cleanupTimeout, r.DeleteExpiredData))
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

// Sweep adds the jobs of reminders and scheduled posts that have become due, and enqueues all due jobs.
func (r *Runner) Sweep(ctx context.Context) error {
	return errors.Join(r.Store.ScheduleReminders(ctx), r.announceDuePosts(ctx), r.enqueueDueJobs(ctx))
}

// DeleteExpiredData deletes expired rows and unused files.
func (r *Runner) DeleteExpiredData(ctx context.Context) error {
	return errors.Join(r.Store.DeleteExpiredRows(ctx), r.Store.DeleteUnusedFiles(ctx, r.Files.Delete))
}

func (r *Runner) announceDuePosts(ctx context.Context) error {
	clubIDs, err := r.Store.AnnounceDuePosts(ctx)
	for _, clubID := range clubIDs {
		r.Publisher.InvalidateClub(ctx, clubID, memberapi.ResourceNews)
	}
	return err
}

func (r *Runner) newCronJob(ctx context.Context, name string, timeout time.Duration, run func(context.Context) error) cron.FuncJob {
	return func() {
		runContext, cancel := context.WithTimeout(ctx, timeout)
		defer cancel()
		if err := run(runContext); err != nil && ctx.Err() == nil {
			r.Logger.ErrorContext(ctx, "scheduled work failed", "schedule", name, "error", err)
		}
	}
}

// fixedInterval is a cron.Schedule that is aligned to the clock, so a restart does not postpone it.
type fixedInterval time.Duration

func (i fixedInterval) Next(now time.Time) time.Time {
	return now.Truncate(time.Duration(i)).Add(time.Duration(i))
}
