package integration

import (
	"context"
	"errors"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"thikana/server/dev/sandbox"
)

// DROP DATABASE forces a checkpoint, which takes longer than most tests. So a database serves one
// test at a time, is emptied for the next, and is dropped when the suite ends.
var databases struct {
	sync.Mutex
	idleURLs      []string
	dropFunctions []func() error
}

// createDatabase returns the URL of an empty database that no other running test uses.
func createDatabase(t *testing.T) string {
	t.Helper()
	databaseURL, err := acquireDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() {
		require.NoError(t, emptyDatabase(context.Background(), databaseURL))
		databases.Lock()
		defer databases.Unlock()
		databases.idleURLs = append(databases.idleURLs, databaseURL)
	})
	return databaseURL
}

func acquireDatabase(ctx context.Context) (string, error) {
	databases.Lock()
	defer databases.Unlock()
	if len(databases.idleURLs) > 0 {
		databaseURL := databases.idleURLs[0]
		databases.idleURLs = databases.idleURLs[1:]
		return databaseURL, nil
	}
	databaseURL, dropDatabase, err := sandbox.CreateTemporaryDatabase(ctx)
	if err == nil {
		databases.dropFunctions = append(databases.dropFunctions, dropDatabase)
	}
	return databaseURL, err
}

func emptyDatabase(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid();
		DROP SCHEMA public CASCADE;
		CREATE SCHEMA public`)
	return errors.Join(err, connection.Close(ctx))
}

func dropDatabases() error {
	var err error
	for _, dropDatabase := range databases.dropFunctions {
		err = errors.Join(err, dropDatabase())
	}
	return err
}
