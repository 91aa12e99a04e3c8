package realtime

import (
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/internal/apperror"
)

const testTimeout = 15 * time.Second

func acceptAnyToken(context.Context, string) (Session, error) {
	return Session{ID: uuid.New(), UserID: uuid.New()}, nil
}

// dialHub serves hub on loopback, and connects from another origin.
func dialHub(t *testing.T, hub *Hub, authenticate Authenticator) (*websocket.Conn, error) {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := hub.ServeSocket(w, r, authenticate); err != nil {
			http.Error(w, err.Error(), http.StatusServiceUnavailable)
		}
	}))
	t.Cleanup(server.Close)
	connection, _, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1), http.Header{"Origin": {"http://localhost:1"}})
	if err != nil {
		return nil, err
	}
	t.Cleanup(func() { connection.Close() })
	return connection, connection.SetReadDeadline(time.Now().Add(testTimeout))
}

// openConnection is dialHub followed by the token frame.
func openConnection(t *testing.T, hub *Hub, authenticate Authenticator) *websocket.Conn {
	t.Helper()
	connection, err := dialHub(t, hub, authenticate)
	require.NoError(t, err)
	require.NoError(t, connection.WriteJSON(map[string]string{"token": "token"}))
	return connection
}

func readEventType(t *testing.T, connection *websocket.Conn) api.SocketEventType {
	t.Helper()
	var event api.SocketEvent
	require.NoError(t, connection.ReadJSON(&event))
	return event.Type
}

// readCloseCode discards events until the close frame.
func readCloseCode(t *testing.T, connection *websocket.Conn) int {
	t.Helper()
	var err error
	for err == nil {
		_, _, err = connection.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code
}

func TestReadyWaitsUntilHubListens(t *testing.T) {
	hub := NewHub(nil)
	hub.heartbeatInterval = 500 * time.Millisecond
	connection := openConnection(t, hub, acceptAnyToken)
	require.Equal(t, api.SocketEventTypeHeartbeat, readEventType(t, connection))

	hub.setListening(true)

	require.Equal(t, api.SocketEventTypeReady, readEventType(t, connection))
}

func TestSocketWithoutTokenIsClosed(t *testing.T) {
	hub := NewHub(nil)
	hub.tokenTimeout = 10 * time.Millisecond

	connection, err := dialHub(t, hub, acceptAnyToken)

	require.NoError(t, err)
	require.Equal(t, websocket.ClosePolicyViolation, readCloseCode(t, connection))
}

func TestPeerThatSendsNoPongIsClosed(t *testing.T) {
	hub := NewHub(nil)
	hub.heartbeatInterval = 10 * time.Millisecond
	connection := openConnection(t, hub, acceptAnyToken)

	connection.SetPingHandler(func(string) error { return nil })

	require.Equal(t, websocket.CloseGoingAway, readCloseCode(t, connection))
}

func TestPongsKeepSocketOpen(t *testing.T) {
	hub := NewHub(nil)
	hub.heartbeatInterval = 250 * time.Millisecond
	connection := openConnection(t, hub, acceptAnyToken)

	for range pongTimeoutIntervals + 2 {
		require.Equal(t, api.SocketEventTypeHeartbeat, readEventType(t, connection))
	}
}

func TestFailureToCheckTokenDoesNotSignUserOut(t *testing.T) {
	connection := openConnection(t, NewHub(nil), func(context.Context, string) (Session, error) {
		return Session{}, errors.New("database is unreachable")
	})

	require.Equal(t, websocket.CloseTryAgainLater, readCloseCode(t, connection))
}

func TestSessionRevokedDuringAuthenticationClosesSocket(t *testing.T) {
	var isRevoked atomic.Bool
	connection := openConnection(t, NewHub(nil), func(ctx context.Context, token string) (Session, error) {
		if isRevoked.Swap(true) {
			return Session{}, apperror.New(apperror.KindUnauthenticated, "unauthenticated", "")
		}
		return acceptAnyToken(ctx, token)
	})

	require.Equal(t, CloseUnauthenticated, readCloseCode(t, connection))
}

func TestSocketIsClosedWhenItsQueueOverflows(t *testing.T) {
	socket := newSocket()

	for range maxQueuedEvents + 1 {
		socket.enqueueEvent(api.SocketEvent{Type: api.SocketEventTypeHeartbeat})
	}

	require.Equal(t, websocket.CloseTryAgainLater, socket.closeCode)
}

func TestShutdownClosesAuthenticatedAndPendingSockets(t *testing.T) {
	hub := NewHub(nil)
	hub.setListening(true)
	authenticated := openConnection(t, hub, acceptAnyToken)
	require.Equal(t, api.SocketEventTypeReady, readEventType(t, authenticated))
	pending, err := dialHub(t, hub, acceptAnyToken)
	require.NoError(t, err)

	hub.closeSockets()

	require.Empty(t, hub.listConnectedUsers())
	require.Equal(t, websocket.CloseGoingAway, readCloseCode(t, authenticated))
	require.Equal(t, websocket.CloseGoingAway, readCloseCode(t, pending))
}

func TestStoppedHubRefusesNewSockets(t *testing.T) {
	hub := NewHub(nil)
	hub.closeSockets()

	_, err := dialHub(t, hub, acceptAnyToken)

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
}
