// Package scheduler runs background jobs, each in one process at a time.
package scheduler

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/robfig/cron/v3"

	"thikana/server/internal/clock"
)

// Most jobs run once a day, so their lock connections are closed between runs.
const lockConnectionIdleTime = time.Minute

// Job is a repeatable task. Run must be idempotent: it also runs when any process starts.
type Job struct {
	Name string
	// Schedule is a cron expression in Indian time.
	Schedule string
	Run      func(ctx context.Context) error
}

// Scheduler runs a fixed set of jobs.
type Scheduler struct {
	lockPoolConfig *pgxpool.Config
	jobs           []Job
}

// New returns a Scheduler for the database of pool. A running job holds an advisory lock on a
// connection outside pool, so the locks never keep a request or a job from a connection.
func New(pool *pgxpool.Pool, jobs []Job) *Scheduler {
	config := pool.Config()
	config.MinConns, config.MaxConns, config.MaxConnIdleTime = 0, int32(len(jobs)), lockConnectionIdleTime
	return &Scheduler{lockPoolConfig: config, jobs: jobs}
}

// Run runs each job once and then on its schedule. A job that is already running, in any process,
// skips its turn. When ctx is cancelled, Run waits for the running jobs and returns.
func (s *Scheduler) Run(ctx context.Context) error {
	lockPool, err := pgxpool.NewWithConfig(ctx, s.lockPoolConfig)
	if err != nil {
		return fmt.Errorf("create lock pool: %w", err)
	}
	defer lockPool.Close()

	panicLogger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	runner := cron.New(cron.WithLocation(clock.India), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger), cron.Recover(panicLogger)))
	for _, job := range s.jobs {
		_, err := runner.AddFunc(job.Schedule, func() {
			if err := runUnlessLocked(ctx, lockPool, job); err != nil && ctx.Err() == nil {
				slog.Error("job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}

	var startupRuns sync.WaitGroup
	for _, entry := range runner.Entries() {
		startupRuns.Go(entry.WrappedJob.Run)
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
	startupRuns.Wait()
	return nil
}

// RunJob runs the job called name now, after any run that is in progress.
func (s *Scheduler) RunJob(ctx context.Context, name string) error {
	index := slices.IndexFunc(s.jobs, func(job Job) bool { return job.Name == name })
	if index < 0 {
		return fmt.Errorf("no job is named %q", name)
	}
	connection, err := pgx.ConnectConfig(ctx, s.lockPoolConfig.ConnConfig)
	if err != nil {
		return fmt.Errorf("open lock connection: %w", err)
	}
	defer connection.Close(ctx)

	return pgx.BeginFunc(ctx, connection, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended('job:' || $1, 0))`, name); err != nil {
			return fmt.Errorf("lock job: %w", err)
		}
		return s.jobs[index].Run(ctx)
	})
}

func runUnlessLocked(ctx context.Context, lockPool *pgxpool.Pool, job Job) error {
	return pgx.BeginFunc(ctx, lockPool, func(tx pgx.Tx) error {
		var isAcquired bool
		err := tx.QueryRow(ctx, `SELECT pg_try_advisory_xact_lock(hashtextextended('job:' || $1, 0))`, job.Name).Scan(&isAcquired)
		if err != nil {
			return fmt.Errorf("lock job: %w", err)
		}
		if !isAcquired {
			return nil
		}
		return job.Run(ctx)
	})
}
