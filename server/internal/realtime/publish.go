package realtime

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/database"
)

const (
	channelName = "socket_events"
	publishSQL  = `SELECT pg_notify($1, $2::json::text)`
	// revocationType is handled by the hub, and never sent to a client.
	revocationType api.SocketEventType = "revocation"
)

// envelope is a NOTIFY payload. It carries only ids, since a payload holds under 8,000 bytes.
type envelope struct {
	Type    api.SocketEventType `json:"type"`
	ID      uuid.UUID           `json:"id,omitzero"`
	UserIDs []uuid.UUID         `json:"userIds"`
}

// PublishMessage sends, on commit, a message to the sockets of userIDs.
func PublishMessage(ctx context.Context, querier database.Querier, messageID uuid.UUID, userIDs ...uuid.UUID) error {
	return publishEnvelope(ctx, querier, envelope{Type: api.SocketEventTypeMessage, ID: messageID, UserIDs: userIDs})
}

// PublishConversationChange tells, on commit, the sockets of userIDs that a conversation changed.
func PublishConversationChange(ctx context.Context, querier database.Querier, conversationID uuid.UUID, userIDs ...uuid.UUID) error {
	return publishEnvelope(ctx, querier, envelope{Type: api.SocketEventTypeConversation, ID: conversationID, UserIDs: userIDs})
}

// QueueNotification adds to batch the statement that sends a notification to the sockets of userID.
func QueueNotification(batch *pgx.Batch, notificationID, userID uuid.UUID) {
	batch.Queue(publishSQL, channelName, envelope{Type: api.SocketEventTypeNotification, ID: notificationID, UserIDs: []uuid.UUID{userID}})
}

// PublishRevocation closes, on commit, each socket of userID whose session row is gone.
func PublishRevocation(ctx context.Context, querier database.Querier, userID uuid.UUID) error {
	return publishEnvelope(ctx, querier, envelope{Type: revocationType, UserIDs: []uuid.UUID{userID}})
}

func publishEnvelope(ctx context.Context, querier database.Querier, payload envelope) error {
	if _, err := querier.Exec(ctx, publishSQL, channelName, payload); err != nil {
		return fmt.Errorf("publish %s event: %w", payload.Type, err)
	}
	return nil
}
