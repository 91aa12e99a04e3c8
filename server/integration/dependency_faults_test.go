package integration

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/dev/sandbox"
)

// lockUserRows blocks every update of a user until the returned function is called.
func (s *testServer) lockUserRows() func() {
	s.t.Helper()
	connection, err := pgx.Connect(s.t.Context(), s.Config.DatabaseURL)
	require.NoError(s.t, err)
	unlock := func() { require.NoError(s.t, connection.Close(context.Background())) }
	s.t.Cleanup(unlock)
	_, err = connection.Exec(s.t.Context(), `BEGIN; SELECT FROM users FOR NO KEY UPDATE`)
	require.NoError(s.t, err)
	return unlock
}

// disconnectDatabase ends every connection to the test's database, and refuses new ones until the
// returned function is called.
func (s *testServer) disconnectDatabase() func() {
	s.t.Helper()
	ctx, config := s.t.Context(), s.Services.Pool.Config().ConnConfig
	name := config.Database
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { require.NoError(s.t, connection.Close(context.Background())) })

	allowConnections := func(value string) {
		_, err := connection.Exec(ctx, "ALTER DATABASE "+pgx.Identifier{name}.Sanitize()+" ALLOW_CONNECTIONS "+value)
		require.NoError(s.t, err)
	}
	allowConnections("false")
	_, err = connection.Exec(ctx, `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user`, name)
	require.NoError(s.t, err)
	return func() { allowConnections("true") }
}

func TestLostDatabaseIsClearErrorUntilItReturns(t *testing.T) {
	server := startServer(t)
	user := server.signIn("Asha")

	reconnectDatabase := server.disconnectDatabase()
	// The first requests meet dead pooled connections, and the later ones a refused connection.
	for range 20 {
		assert.Equal(t, "service_unavailable", user.get("/me").requireError(http.StatusServiceUnavailable).Code)
	}
	server.newAnonymousClient().get("/healthz").requireError(http.StatusServiceUnavailable)
	reconnectDatabase()

	user.get("/me").requireStatus(http.StatusOK)
}

func TestSocketsAndJobsResumeAfterLostDatabase(t *testing.T) {
	server := startServer(t)
	process := server.startProcess(nil)
	owner, renter := server.signIn("Owner"), server.signIn("Renter")
	renter.saveSearch(nil)
	socket := process.redirectClient(renter).openSocket()

	server.disconnectDatabase()()
	socket.requireEvent(api.SocketEventTypeReady)
	server.Services.Pool.Reset()
	owner.publishListing(nil)

	socket.requireEvent(api.SocketEventTypeNotification)
}

func TestBlockedQueryFailsAtRequestDeadline(t *testing.T) {
	server := startServer(t)
	user := server.signIn("Asha")
	user.url = startServerWith(t, sandbox.Options{
		Environment: map[string]string{"DATABASE_URL": server.Config.DatabaseURL, "HTTP_REQUEST_TIMEOUT": "200ms"},
	}).url
	server.lockUserRows()

	actual := user.patch("/me", object{"displayName": "Asha Rao"}).requireError(http.StatusServiceUnavailable)

	assert.Equal(t, "service_unavailable", actual.Code)
}

func TestHungSMTPServerFailsRequestWithoutLockingUserOut(t *testing.T) {
	t.Parallel()
	// The kernel completes the handshake, and nothing ever sends the SMTP greeting.
	hungListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer hungListener.Close()
	server := startServerWith(t, sandbox.Options{
		EnableRateLimits: true,
		Environment:      map[string]string{"SMTP_ADDRESS": hungListener.Addr().String(), "SMTP_TIMEOUT": "20ms"},
	})

	// Neither the resend interval nor the quota of 10 counts a code that was not sent.
	for range 11 {
		assert.Equal(t, "mail_unavailable", server.postCodeRequest(signInEmail).requireError(http.StatusServiceUnavailable).Code)
	}
}
