package realtime

import (
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"thikana/server/api"
)

// CloseUnauthenticated is the close code for an invalid or revoked session.
const CloseUnauthenticated = 4401

const (
	// A client that falls this many events behind is dropped, and catches up when it reconnects.
	maxQueuedEvents = 128
	writeTimeout    = 10 * time.Second
)

// socket is the outgoing side of one WebSocket. Only writeEvents writes data frames.
type socket struct {
	// session is set once, under the hub's mutex.
	session Session
	events  chan api.SocketEvent

	closeOnce      sync.Once
	closeCode      int
	closeRequested chan struct{}
}

func newSocket() *socket {
	return &socket{events: make(chan api.SocketEvent, maxQueuedEvents), closeRequested: make(chan struct{})}
}

// enqueueEvent never blocks, and discards the event once a close has been requested.
func (s *socket) enqueueEvent(event api.SocketEvent) {
	select {
	case <-s.closeRequested:
		return
	default:
	}
	select {
	case s.events <- event:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose makes writeEvents send a close frame and return. The first code wins.
func (s *socket) requestClose(code int) {
	s.closeOnce.Do(func() {
		s.closeCode = code
		close(s.closeRequested)
	})
}

// writeEvents writes events and heartbeats until a write fails or a close is requested.
func (s *socket) writeEvents(connection *websocket.Conn, heartbeatInterval time.Duration) error {
	heartbeats := time.NewTicker(heartbeatInterval)
	defer heartbeats.Stop()
	for {
		select {
		case <-s.closeRequested:
			return writeControlFrame(connection, websocket.CloseMessage, websocket.FormatCloseMessage(s.closeCode, ""))
		case event := <-s.events:
			if err := writeEvent(connection, event); err != nil {
				return err
			}
		case <-heartbeats.C:
			// The ping lets the server detect a dead peer. JavaScript cannot see pings, so the app needs an event.
			if err := writeControlFrame(connection, websocket.PingMessage, nil); err != nil {
				return err
			}
			s.enqueueEvent(api.SocketEvent{Type: api.SocketEventTypeHeartbeat})
		}
	}
}

func writeEvent(connection *websocket.Conn, event api.SocketEvent) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(event)
}

func writeControlFrame(connection *websocket.Conn, frameType int, payload []byte) error {
	return connection.WriteControl(frameType, payload, time.Now().Add(writeTimeout))
}
