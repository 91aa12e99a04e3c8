package notification

import (
	"context"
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

// Request is one notification for one user.
type Request struct {
	UserID uuid.UUID
	Topic  Topic
	Title  string
	Body   string
	Target api.NotificationTarget
}

// Enqueue adds requests to the outbox in tx, leaving out those that the user's settings turn off.
func Enqueue(ctx context.Context, tx pgx.Tx, now time.Time, requests ...Request) error { return nil }
