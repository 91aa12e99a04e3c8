package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"thikana/server/internal/apperror"
)

const (
	// The only data frame that a client sends holds its token.
	maxFrameBytes = 2048
	// closeTimeout is how long the peer has to answer a close frame.
	closeTimeout = time.Second
	// A peer is dropped when it sends no pong for this many heartbeat intervals.
	pongTimeoutIntervals = 3
)

var (
	errNotWebSocket = apperror.New(apperror.KindInvalid, "websocket_required", "This address accepts only WebSocket connections")
	errShuttingDown = apperror.New(apperror.KindUnavailable, "shutting_down", "The server is restarting. Please try again")
)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	// The credential is the first frame, never a cookie, so a page on another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// ServeSocket's caller writes the error, in the API's format.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// Session identifies the user of a socket, and the row in `sessions` that keeps it open.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
}

// Authenticator returns the session that token names, or an error of apperror.KindUnauthenticated.
type Authenticator func(ctx context.Context, token string) (Session, error)

// ServeSocket upgrades the request, and returns when the socket has closed. It returns an error only
// when it has written no response.
func (h *Hub) ServeSocket(w http.ResponseWriter, r *http.Request, authenticate Authenticator) error {
	socket := newSocket()
	if !h.addSocket(socket) {
		return errShuttingDown
	}
	defer h.removeSocket(socket)

	connection, err := upgrader.Upgrade(w, r, nil)
	if _, isHandshakeError := errors.AsType[websocket.HandshakeError](err); isHandshakeError {
		return errNotWebSocket
	}
	if err != nil {
		slog.Debug("upgrade socket", "error", err)
		return nil
	}
	defer connection.Close()
	connection.SetReadLimit(maxFrameBytes)

	ctx, cancel := context.WithCancel(r.Context())
	defer cancel()
	readerDone := make(chan struct{})
	go func() {
		defer close(readerDone)
		socket.requestClose(h.readFrames(ctx, connection, socket, authenticate))
	}()

	if err := socket.writeEvents(connection, h.heartbeatInterval); err != nil {
		slog.Debug("write to socket", "error", err)
	}
	cancel()
	// Closing the connection ends the reader, if the peer's close frame has not.
	closeTimer := time.AfterFunc(closeTimeout, func() { connection.Close() })
	defer closeTimer.Stop()
	<-readerDone
	return nil
}

// readFrames authenticates the first frame, then handles control frames until the connection ends.
// It returns the close code to send.
func (h *Hub) readFrames(ctx context.Context, connection *websocket.Conn, socket *socket, authenticate Authenticator) int {
	token, err := readToken(connection, h.tokenTimeout)
	if err != nil {
		// Not CloseUnauthenticated, which would sign out a user whose network is merely slow.
		return websocket.ClosePolicyViolation
	}
	session, err := authenticate(ctx, token)
	if err != nil {
		return selectCloseCode(ctx, err)
	}
	h.subscribeSocket(socket, session)
	// A revocation published before the subscription did not find this socket.
	if _, err := authenticate(ctx, token); err != nil {
		return selectCloseCode(ctx, err)
	}

	extendDeadline := func(string) error {
		return connection.SetReadDeadline(time.Now().Add(pongTimeoutIntervals * h.heartbeatInterval))
	}
	connection.SetPongHandler(extendDeadline)
	err = extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
	return websocket.CloseGoingAway
}

func readToken(connection *websocket.Conn, timeout time.Duration) (string, error) {
	if err := connection.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return "", err
	}
	var frame struct {
		Token string `json:"token"`
	}
	err := connection.ReadJSON(&frame)
	return frame.Token, err
}

// selectCloseCode tells a refused token from a failure to check it.
func selectCloseCode(ctx context.Context, authenticationError error) int {
	if refusal, ok := errors.AsType[*apperror.Error](authenticationError); ok && refusal.Kind == apperror.KindUnauthenticated {
		return CloseUnauthenticated
	}
	if ctx.Err() == nil {
		slog.Error("authenticate socket", "error", authenticationError)
	}
	return websocket.CloseTryAgainLater
}
