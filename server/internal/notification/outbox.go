package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
)

// Topic names the notification setting that governs a Request.
type Topic string

const (
	TopicSearchAlert   Topic = "search_alert"
	TopicMessage       Topic = "message"
	TopicListingExpiry Topic = "listing_expiry"
	// TopicModeration has no setting: the user is always told.
	TopicModeration Topic = "moderation"
)

// enqueueBatchSize bounds the size of one statement's parameter.
const enqueueBatchSize = 5000

// isPermittedSQL is true for a row of `notifications` whose topic the user has switched on, unless
// the user or the sender has requested deletion.
const isPermittedSQL = `(
	SELECT deletion_requested_at IS NULL AND CASE notifications.topic
		WHEN 'search_alert' THEN notify_search_alerts
		WHEN 'message' THEN notify_messages
		WHEN 'listing_expiry' THEN notify_listing_expiry
		WHEN 'moderation' THEN true
	END
	FROM users WHERE users.id = notifications.user_id
) AND (
	notifications.sender_id IS NULL
	OR (SELECT deletion_requested_at IS NULL FROM users WHERE users.id = notifications.sender_id)
)`

// Request is one notification for one user.
type Request struct {
	UserID uuid.UUID `json:"user_id"`
	// SenderID is the other user whose name or text the notification holds, if any.
	SenderID *uuid.UUID             `json:"sender_id"`
	Topic    Topic                  `json:"topic"`
	Title    string                 `json:"title"`
	Body     string                 `json:"body"`
	Target   api.NotificationTarget `json:"target"`
}

type identifiedRequest struct {
	Request
	ID uuid.UUID `json:"id"`
}

// Enqueue adds requests to the outbox in tx, leaving out those that the user's settings turn off.
func Enqueue(ctx context.Context, tx pgx.Tx, now time.Time, requests ...Request) error {
	for batch := range slices.Chunk(requests, enqueueBatchSize) {
		rows := make([]identifiedRequest, len(batch))
		for index, request := range batch {
			// Version 7 ids ascend, which keeps the order of requests that share a timestamp.
			rows[index] = identifiedRequest{Request: request, ID: uuid.Must(uuid.NewV7())}
		}
		_, err := tx.Exec(ctx, `
			INSERT INTO notifications (id, user_id, sender_id, topic, title, body, target, created_at, next_attempt_at)
			SELECT id, user_id, sender_id, topic, title, body, target, $2, $2
			FROM json_populate_recordset(NULL::notifications, $1) AS notifications
			WHERE `+isPermittedSQL, rows, now)
		if err != nil {
			return fmt.Errorf("enqueue notifications: %w", err)
		}
	}
	return nil
}

// CancelForTarget deletes the undelivered and unacknowledged notifications of userID that open targetID.
func CancelForTarget(ctx context.Context, tx pgx.Tx, userID, targetID uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM notifications WHERE user_id = $1 AND target->>'id' = $2`, userID, targetID.String())
	if err != nil {
		return fmt.Errorf("cancel notifications: %w", err)
	}
	return nil
}
