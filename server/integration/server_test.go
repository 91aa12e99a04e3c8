// Package integration tests the server through HTTP, each test on its own PostgreSQL database.
package integration

import (
	"context"
	"errors"
	"log"
	"maps"
	"net/http/httptest"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"thikana/server/dev/sandbox"
)

func TestMain(m *testing.M) {
	m.Run()
	if err := errors.Join(dropDatabases(), os.RemoveAll(binaryDirectory)); err != nil {
		log.Fatal(err)
	}
}

// testServer is a running server. Its jobs run only when a test calls runJob.
type testServer struct {
	*sandbox.Sandbox
	t   *testing.T
	url string
}

// startServer starts a server on an empty database, and marks the test as parallel.
func startServer(t *testing.T) *testServer {
	t.Helper()
	t.Parallel()
	return startServerWith(t, sandbox.Options{})
}

// startServerWith starts a server with options. It creates a database and a data directory unless
// options.Environment names them.
func startServerWith(t *testing.T, options sandbox.Options) *testServer {
	t.Helper()
	// The long timeouts keep a busy machine from failing a request.
	environment := map[string]string{"DATA_DIRECTORY": t.TempDir(), "HTTP_REQUEST_TIMEOUT": "2m", "SMTP_TIMEOUT": "2m"}
	maps.Copy(environment, options.Environment)
	if environment["DATABASE_URL"] == "" {
		environment["DATABASE_URL"] = createDatabase(t)
	}
	options.Environment = environment

	server, err := sandbox.Open(t.Context(), options)
	require.NoError(t, err)
	httpServer := httptest.NewServer(server.Handler)

	hubContext, stopHub := context.WithCancel(context.Background())
	hubResult := make(chan error)
	go func() { hubResult <- server.Services.Sockets.Run(hubContext) }()

	t.Cleanup(func() {
		stopHub()
		require.NoError(t, <-hubResult)
		httpServer.Close()
		require.NoError(t, server.Close())
	})
	return &testServer{Sandbox: server, t: t, url: httpServer.URL}
}

func (s *testServer) runJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.Scheduler.RunJob(s.t.Context(), name))
}

// startRateLimitedServer is startServer with the rate limits of production.
func startRateLimitedServer(t *testing.T) *testServer {
	t.Helper()
	t.Parallel()
	return startServerWith(t, sandbox.Options{EnableRateLimits: true})
}

// countRows returns the number of rows in source, which is the text after FROM.
func (s *testServer) countRows(source string, arguments ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.Services.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+source, arguments...).Scan(&rowCount))
	return rowCount
}
