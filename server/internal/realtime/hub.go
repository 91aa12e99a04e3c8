// Package realtime delivers events to WebSockets in any process, through LISTEN and NOTIFY.
package realtime

import (
	"context"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/api"
)

const (
	defaultTokenTimeout      = 10 * time.Second
	defaultHeartbeatInterval = 25 * time.Second
)

// Hub tracks the sockets of this process.
type Hub struct {
	pool              *pgxpool.Pool
	tokenTimeout      time.Duration
	heartbeatInterval time.Duration
	openSockets       sync.WaitGroup

	mutex sync.Mutex
	// sockets holds every socket, and socketsByUser the authenticated ones.
	sockets       map[*socket]struct{}
	socketsByUser map[uuid.UUID][]*socket
	isListening   bool
	isStopped     bool
}

// NewHub returns a Hub that listens on a connection configured like pool's.
func NewHub(pool *pgxpool.Pool) *Hub {
	return &Hub{
		pool:              pool,
		tokenTimeout:      defaultTokenTimeout,
		heartbeatInterval: defaultHeartbeatInterval,
		sockets:           map[*socket]struct{}{},
		socketsByUser:     map[uuid.UUID][]*socket{},
	}
}

// Run delivers events until ctx is cancelled, then closes the sockets.
func (h *Hub) Run(ctx context.Context) error {
	err := listenForEvents(ctx, h)
	h.closeSockets()
	if ctx.Err() != nil {
		return nil
	}
	return err
}

// closeSockets refuses new sockets, and returns when the open ones have closed.
func (h *Hub) closeSockets() {
	h.mutex.Lock()
	h.isStopped = true
	for socket := range h.sockets {
		socket.requestClose(websocket.CloseGoingAway)
	}
	h.mutex.Unlock()
	h.openSockets.Wait()
}

// addSocket returns false once the hub has stopped. Otherwise the caller must call removeSocket.
func (h *Hub) addSocket(socket *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isStopped {
		return false
	}
	h.sockets[socket] = struct{}{}
	h.openSockets.Add(1)
	return true
}

func (h *Hub) removeSocket(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	userID := removed.session.UserID
	h.socketsByUser[userID] = slices.DeleteFunc(h.socketsByUser[userID], func(socket *socket) bool { return socket == removed })
	if len(h.socketsByUser[userID]) == 0 {
		delete(h.socketsByUser, userID)
	}
	delete(h.sockets, removed)
	h.openSockets.Done()
}

// subscribeSocket starts delivering the events of the session's user. While the hub is not
// listening, the socket's `ready` is left to setListening.
func (h *Hub) subscribeSocket(socket *socket, session Session) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	socket.session = session
	h.socketsByUser[session.UserID] = append(h.socketsByUser[session.UserID], socket)
	if h.isListening {
		socket.enqueueEvent(api.SocketEvent{Type: api.SocketEventTypeReady})
	}
}

// setListening records the state of the LISTEN connection, and sends `ready` when it is up.
func (h *Hub) setListening(isListening bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = isListening
	if !isListening {
		return
	}
	for _, userSockets := range h.socketsByUser {
		for _, socket := range userSockets {
			socket.enqueueEvent(api.SocketEvent{Type: api.SocketEventTypeReady})
		}
	}
}

func (h *Hub) listConnectedUsers() []uuid.UUID {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Collect(maps.Keys(h.socketsByUser))
}

func (h *Hub) findSockets(userIDs []uuid.UUID) []*socket {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	var sockets []*socket
	for _, userID := range userIDs {
		sockets = append(sockets, h.socketsByUser[userID]...)
	}
	return sockets
}
