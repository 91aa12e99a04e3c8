// Package scheduler runs background jobs, each in one process at a time.
package scheduler

import (
	"context"
	"fmt"
	"log/slog"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/robfig/cron/v3"

	"thikana/server/internal/clock"
)

// Job is a repeatable task. Run must be idempotent: it also runs at start-up.
type Job struct {
	Name string
	// Schedule is a cron expression in Indian time.
	Schedule string
	Run      func(ctx context.Context) error
}

// Scheduler runs a fixed set of jobs.
type Scheduler struct {
	pool *pgxpool.Pool
	jobs []Job
}

// New returns a Scheduler that takes its advisory locks from pool.
func New(pool *pgxpool.Pool, jobs []Job) *Scheduler {
	return &Scheduler{pool: pool, jobs: jobs}
}

// Run runs each job once and then on its schedule, until ctx is cancelled.
func (s *Scheduler) Run(ctx context.Context) error {
	runner := cron.New(cron.WithLocation(clock.India), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger), cron.Recover(cron.DefaultLogger)))
	for _, job := range s.jobs {
		entryID, err := runner.AddFunc(job.Schedule, func() {
			if err := s.runExclusively(ctx, job); err != nil && ctx.Err() == nil {
				slog.Error("job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
		go runner.Entry(entryID).WrappedJob.Run()
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
	return nil
}

// RunJob runs the job called name now, after any run that is in progress.
func (s *Scheduler) RunJob(ctx context.Context, name string) error {
	index := slices.IndexFunc(s.jobs, func(job Job) bool { return job.Name == name })
	if index < 0 {
		return fmt.Errorf("no job is named %q", name)
	}
	return s.runExclusively(ctx, s.jobs[index])
}

func (s *Scheduler) runExclusively(ctx context.Context, job Job) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, "job:"+job.Name); err != nil {
			return fmt.Errorf("lock job: %w", err)
		}
		return job.Run(ctx)
	})
}
