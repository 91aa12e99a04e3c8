package integration

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

// testSocket is a client of GET /socket.
type testSocket struct {
	t          *testing.T
	connection *websocket.Conn
}

// openSocket connects with the client's token and waits for `ready`.
func (c *testClient) openSocket() *testSocket {
	c.t.Helper()
	socket := c.dialSocket()
	socket.sendToken(c.token)
	socket.requireEvent(api.SocketEventTypeReady)
	return socket
}

// dialSocket connects without sending a token.
func (c *testClient) dialSocket() *testSocket {
	c.t.Helper()
	connection, _, err := websocket.DefaultDialer.DialContext(c.t.Context(), strings.Replace(c.url, "http", "ws", 1)+"/socket", nil)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { connection.Close() })
	return &testSocket{t: c.t, connection: connection}
}

func (s *testSocket) sendToken(token string) {
	s.t.Helper()
	require.NoError(s.t, s.connection.WriteJSON(object{"token": token}))
}

// requireEvent asserts the type of the next event, and returns it.
func (s *testSocket) requireEvent(expected api.SocketEventType) api.SocketEvent {
	s.t.Helper()
	event, err := s.readEvent()
	require.NoError(s.t, err)
	require.Equal(s.t, expected, event.Type)
	return event
}

// requireClose asserts that the server closes the socket with expectedCode before any other event.
func (s *testSocket) requireClose(expectedCode int) {
	s.t.Helper()
	event, err := s.readEvent()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError, "event: %+v", event)
	require.Equal(s.t, expectedCode, closeError.Code)
}

// readEvent returns the next event that is not a heartbeat.
func (s *testSocket) readEvent() (api.SocketEvent, error) {
	s.t.Helper()
	require.NoError(s.t, s.connection.SetReadDeadline(time.Now().Add(conditionTimeout)))
	for {
		var event api.SocketEvent
		if err := s.connection.ReadJSON(&event); err != nil || event.Type != api.SocketEventTypeHeartbeat {
			return event, err
		}
	}
}
