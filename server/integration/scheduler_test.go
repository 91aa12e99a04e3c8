package integration

import (
	"context"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/internal/scheduler"
)

// openSingleConnectionPool returns a pool on an empty database, and marks the test as parallel.
func openSingleConnectionPool(t *testing.T) *pgxpool.Pool {
	t.Helper()
	t.Parallel()
	config, err := pgxpool.ParseConfig(createDatabase(t))
	require.NoError(t, err)
	config.MaxConns = 1
	pool, err := pgxpool.NewWithConfig(t.Context(), config)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// startScheduler runs one job, and returns a function that stops the scheduler and waits for it.
func startScheduler(t *testing.T, pool *pgxpool.Pool, schedule string, run func(context.Context) error) func() {
	ctx, cancel := context.WithCancel(t.Context())
	var runner sync.WaitGroup
	runner.Go(func() {
		assert.NoError(t, scheduler.New(pool, []scheduler.Job{{Name: "job", Schedule: schedule, Run: run}}).Run(ctx))
	})
	stop := func() {
		cancel()
		runner.Wait()
	}
	t.Cleanup(stop)
	return stop
}

func TestShutdownWaitsForStartupRun(t *testing.T) {
	pool := openSingleConnectionPool(t)
	var isStarted, isFinished atomic.Bool
	stop := startScheduler(t, pool, "@yearly", func(ctx context.Context) error {
		isStarted.Store(true)
		<-ctx.Done()
		_, err := pool.Exec(context.WithoutCancel(ctx), `SELECT pg_sleep(0.1)`)
		isFinished.Store(true)
		return err
	})
	waitUntil(t, isStarted.Load, "the start-up run")

	stop()

	assert.True(t, isFinished.Load())
}

func TestJobLockTakesNoPooledConnection(t *testing.T) {
	pool := openSingleConnectionPool(t)
	var isPoolUsable atomic.Bool

	startScheduler(t, pool, "@yearly", func(ctx context.Context) error {
		isPoolUsable.Store(pool.Ping(ctx) == nil)
		return nil
	})

	waitUntil(t, isPoolUsable.Load, "the job to use the pool")
}

func TestSecondSchedulerSkipsRunningJob(t *testing.T) {
	pool := openSingleConnectionPool(t)
	var runCount atomic.Int32
	runUntilShutdown := func(ctx context.Context) error {
		runCount.Add(1)
		<-ctx.Done()
		return nil
	}
	startScheduler(t, pool, "@yearly", runUntilShutdown)
	waitUntil(t, func() bool { return runCount.Load() == 1 }, "the first run")

	startScheduler(t, pool, "@yearly", runUntilShutdown)

	// Only a lock connection that has given up its turn is idle after a commit.
	waitUntil(t, func() bool {
		var hasSkipped bool
		require.NoError(t, pool.QueryRow(t.Context(), `
			SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle' AND query = 'commit')`).Scan(&hasSkipped))
		return hasSkipped
	}, "the second scheduler to skip")
	assert.EqualValues(t, 1, runCount.Load())
}

func TestJobRunsAgainAfterPanic(t *testing.T) {
	var runCount atomic.Int32

	startScheduler(t, openSingleConnectionPool(t), "@every 1s", func(context.Context) error {
		if runCount.Add(1) == 1 {
			panic("first run")
		}
		return nil
	})

	waitUntil(t, func() bool { return runCount.Load() > 1 }, "the second run")
}
