package listing

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/database"
	"thikana/server/internal/notification"
)

// A batch holds whole owners, so that each gets one notification from a run.
const expiryBatchOwnerCount = 500

// expiredGroup describes the listings of one owner that a run expired.
type expiredGroup struct {
	OwnerID      uuid.UUID
	ListingCount int
	LocalityName string
}

// ExpireListings moves the active listings that are past expiresAt to expired, and notifies their owners.
func (s *Service) ExpireListings(ctx context.Context) error {
	now := s.clock.Now()
	var ownerIDs []uuid.UUID
	err := s.pool.QueryRow(ctx,
		`SELECT array_agg(DISTINCT owner_id) FROM listings WHERE status = 'active' AND expires_at <= $1`, now).Scan(&ownerIDs)
	if err != nil {
		return fmt.Errorf("find owners of overdue listings: %w", err)
	}
	for batch := range slices.Chunk(ownerIDs, expiryBatchOwnerCount) {
		err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error { return expireOwnedListings(ctx, tx, now, batch) })
		if err != nil {
			return err
		}
	}
	return nil
}

func expireOwnedListings(ctx context.Context, tx pgx.Tx, now time.Time, ownerIDs []uuid.UUID) error {
	groups, err := database.QueryAll[expiredGroup](ctx, tx, `
		WITH expired AS (
			UPDATE listings SET status = 'expired', updated_at = $2
			WHERE owner_id = ANY($1) AND status = 'active' AND expires_at <= $2
			RETURNING owner_id, locality_name
		)
		SELECT owner_id, count(*) AS listing_count, min(locality_name) AS locality_name FROM expired GROUP BY owner_id`,
		ownerIDs, now)
	if err != nil {
		return fmt.Errorf("expire listings: %w", err)
	}
	requests := make([]notification.Request, len(groups))
	for index, group := range groups {
		requests[index] = buildExpiryNotification(group)
	}
	return notification.Enqueue(ctx, tx, now, requests...)
}

func buildExpiryNotification(group expiredGroup) notification.Request {
	request := notification.Request{
		UserID: group.OwnerID,
		Topic:  notification.TopicListingExpiry,
		Title:  fmt.Sprintf("Your listing in %s has expired", group.LocalityName),
		Body:   "Still available? Renew it for another 30 days.",
		Target: api.NotificationTarget{Screen: api.TargetScreenExpiredListings},
	}
	if group.ListingCount > 1 {
		request.Title = fmt.Sprintf("%d of your listings have expired", group.ListingCount)
		request.Body = "Still available? Renew them for another 30 days."
	}
	return request
}
