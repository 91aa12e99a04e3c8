package notification

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"thikana/server/api"
	"thikana/server/internal/database"
)

const (
	deliveryBatchSize = 500
	// Each send of the socket gateway takes a pool connection.
	maxConcurrentSends = 4
	sendTimeout        = 10 * time.Second
	// The delay doubles with each failure, up to 2^9 times this value: 43 minutes.
	firstRetryDelay    = 5 * time.Second
	maxBackoffExponent = 9
)

// delivery is an outbox row and the outcome of its attempt.
type delivery struct {
	api.Notification
	UserID        uuid.UUID
	NextAttemptAt time.Time
	IsPermitted   bool
	sendError     error
}

// DeliverNotifications sends every due notification. A batch for messages precedes each batch for the
// other topics, so a burst of alerts delays a message by one batch at most. A gateway failure is logged
// and retried in a later run.
func (s *Service) DeliverNotifications(ctx context.Context) error {
	// Each batch of a burst starts after the previous one, so it skips the index entries of delivered rows.
	var previous delivery
	for {
		messages, err := s.deliverBatch(ctx, `topic = 'message'`, delivery{})
		if err != nil {
			return err
		}
		others, err := s.deliverBatch(ctx, `topic <> 'message'`, previous)
		if err != nil {
			return err
		}
		if len(others) > 0 {
			previous = others[len(others)-1]
		} else if len(messages) < deliveryBatchSize {
			return nil
		}
	}
}

// deliverBatch attempts the due notifications that meet topicSQL and come after previous, and returns them.
func (s *Service) deliverBatch(ctx context.Context, topicSQL string, previous delivery) ([]delivery, error) {
	deliveries, err := database.QueryAll[delivery](ctx, s.pool, `
		SELECT id, user_id, title, body, target, created_at, next_attempt_at, `+isPermittedSQL+` AS is_permitted
		FROM notifications WHERE `+topicSQL+` AND next_attempt_at <= $1 AND (next_attempt_at, id) > ($2, $3)
		ORDER BY next_attempt_at, id LIMIT $4`,
		database.PlanEachCall, s.clock.Now(), previous.NextAttemptAt, previous.ID, deliveryBatchSize)
	if err != nil {
		return nil, fmt.Errorf("read notification outbox: %w", err)
	}
	if len(deliveries) == 0 {
		return nil, nil
	}
	s.sendBatch(ctx, deliveries)
	return deliveries, s.recordAttempts(ctx, deliveries)
}

// sendBatch sets the sendError of each delivery. One user's notifications go out in order.
func (s *Service) sendBatch(ctx context.Context, deliveries []delivery) {
	deliveriesByUser := map[uuid.UUID][]*delivery{}
	for index, item := range deliveries {
		if item.IsPermitted {
			deliveriesByUser[item.UserID] = append(deliveriesByUser[item.UserID], &deliveries[index])
		}
	}

	var group errgroup.Group
	group.SetLimit(maxConcurrentSends)
	for userID, userDeliveries := range deliveriesByUser {
		group.Go(func() (lastError error) {
			for _, item := range userDeliveries {
				sendContext, cancel := context.WithTimeout(ctx, sendTimeout)
				item.sendError = s.gateway.Send(sendContext, userID, item.Notification)
				cancel()
				if item.sendError != nil {
					lastError = item.sendError
				}
			}
			return lastError
		})
	}
	if err := group.Wait(); err != nil && ctx.Err() == nil {
		slog.Warn("push gateway failed", "error", err)
	}
}

// recordAttempts reschedules the deliveries that failed, and takes the others out of the outbox.
func (s *Service) recordAttempts(ctx context.Context, deliveries []delivery) error {
	var attemptedIDs, failedIDs []uuid.UUID
	for _, item := range deliveries {
		attemptedIDs = append(attemptedIDs, item.ID)
		if item.sendError != nil {
			failedIDs = append(failedIDs, item.ID)
		}
	}
	_, err := s.pool.Exec(ctx, `
		UPDATE notifications SET
			next_attempt_at = CASE WHEN id = ANY($2) THEN $3::timestamptz + $4::interval * 2 ^ least(failure_count, $5) END,
			failure_count = failure_count + CASE WHEN id = ANY($2) THEN 1 ELSE 0 END
		WHERE id = ANY(ARRAY(SELECT id FROM notifications WHERE id = ANY($1) ORDER BY id FOR UPDATE))`,
		database.PlanEachCall, attemptedIDs, failedIDs, s.clock.Now(), firstRetryDelay, maxBackoffExponent)
	if err != nil {
		return fmt.Errorf("record delivery attempts: %w", err)
	}
	return nil
}
