package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"thikana/server/api"
	"thikana/server/internal/database"
)

// ListenerApplicationName identifies the LISTEN connection in pg_stat_activity.
const ListenerApplicationName = "thikana-listener"

const reconnectDelay = time.Second

// listenForEvents passes published events to the sockets of hub until ctx is cancelled.
func listenForEvents(ctx context.Context, hub *Hub) error {
	listener := pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			hub.setListening(false)
			config := hub.pool.Config().ConnConfig
			config.RuntimeParams["application_name"] = ListenerApplicationName
			connection, err := pgx.ConnectConfig(ctx, config)
			if err != nil {
				return nil, err
			}
			return connection, database.ScanTimesInUTC(ctx, connection)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				slog.Error("socket event listener failed", "error", err)
			}
		},
		ReconnectDelay: reconnectDelay,
	}
	listener.Handle(channelName, dispatcher{hub: hub})
	return listener.Listen(ctx)
}

// dispatcher implements pgxlisten's Handler and BacklogHandler. It closes the connection after any
// failure, since the reconnection sends `ready` and so makes clients fetch what they missed.
type dispatcher struct {
	hub *Hub
}

// HandleBacklog runs each time LISTEN starts, and applies the revocations that were missed.
func (d dispatcher) HandleBacklog(ctx context.Context, _ string, connection *pgx.Conn) error {
	if err := closeRevokedSockets(ctx, connection, d.hub.findSockets(d.hub.listConnectedUsers())); err != nil {
		return errors.Join(err, connection.Close(ctx))
	}
	d.hub.setListening(true)
	return nil
}

// HandleNotification runs for one event at a time, in commit order.
func (d dispatcher) HandleNotification(ctx context.Context, notification *pgconn.Notification, connection *pgx.Conn) error {
	if err := d.dispatchPayload(ctx, connection, notification.Payload); err != nil {
		return errors.Join(err, connection.Close(ctx))
	}
	return nil
}

func (d dispatcher) dispatchPayload(ctx context.Context, querier database.Querier, payload string) error {
	var published envelope
	if err := json.Unmarshal([]byte(payload), &published); err != nil {
		return fmt.Errorf("decode payload: %w", err)
	}
	sockets := d.hub.findSockets(published.UserIDs)
	if len(sockets) == 0 {
		return nil
	}
	if published.Type == revocationType {
		return closeRevokedSockets(ctx, querier, sockets)
	}

	event, err := loadEvent(ctx, querier, published)
	if errors.Is(err, pgx.ErrNoRows) {
		// The row was deleted after it was published, as when a notification is cancelled.
		return nil
	}
	if err != nil {
		return fmt.Errorf("load %s event: %w", published.Type, err)
	}
	for _, socket := range sockets {
		socket.enqueueEvent(event)
	}
	return nil
}

func loadEvent(ctx context.Context, querier database.Querier, published envelope) (api.SocketEvent, error) {
	switch published.Type {
	case api.SocketEventTypeMessage:
		message, err := database.QueryOne[api.Message](ctx, querier,
			`SELECT id, conversation_id, sender_id, text, sent_at, sequence FROM messages WHERE id = $1`, published.ID)
		return api.SocketEvent{Type: published.Type, ConversationID: &message.ConversationID, Message: &message}, err
	case api.SocketEventTypeNotification:
		notification, err := database.QueryOne[api.Notification](ctx, querier,
			`SELECT id, title, body, target, created_at FROM notifications WHERE id = $1`, published.ID)
		return api.SocketEvent{Type: published.Type, Notification: &notification}, err
	default:
		return api.SocketEvent{Type: published.Type, ConversationID: &published.ID}, nil
	}
}

func closeRevokedSockets(ctx context.Context, querier database.Querier, sockets []*socket) error {
	socketsBySession := map[uuid.UUID][]*socket{}
	var sessionIDs []uuid.UUID
	for _, socket := range sockets {
		socketsBySession[socket.session.ID] = append(socketsBySession[socket.session.ID], socket)
		sessionIDs = append(sessionIDs, socket.session.ID)
	}
	revokedSessions, err := database.QueryAll[Session](ctx, querier, `
		SELECT id FROM unnest($1::uuid[]) AS connected (id)
		WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = connected.id)`, sessionIDs)
	if err != nil {
		return fmt.Errorf("find revoked sessions: %w", err)
	}
	for _, session := range revokedSessions {
		for _, socket := range socketsBySession[session.ID] {
			socket.requestClose(CloseUnauthenticated)
		}
	}
	return nil
}
