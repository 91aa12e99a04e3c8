// Package notification queues notifications and delivers them through a PushGateway.
package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/api"
	"thikana/server/internal/clock"
	"thikana/server/internal/database"
)

const (
	listLimit         = 50
	retentionPeriod   = 14 * 24 * time.Hour
	deletionBatchSize = 5000
)

// Service holds the package's rules and their SQL.
type Service struct {
	pool    *pgxpool.Pool
	clock   clock.Clock
	gateway PushGateway
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, gateway PushGateway) *Service {
	return &Service{pool: pool, clock: clock, gateway: gateway}
}

// RegisterDevice passes the device of sessionID to the gateway.
func (s *Service) RegisterDevice(ctx context.Context, sessionID uuid.UUID, device api.DeviceRegistration) error {
	return s.gateway.Register(ctx, sessionID, device)
}

// ListNotifications returns the oldest unacknowledged notifications of userID.
func (s *Service) ListNotifications(ctx context.Context, userID uuid.UUID) (api.NotificationList, error) {
	notifications, err := database.QueryAll[api.Notification](ctx, s.pool, `
		SELECT id, title, body, target, created_at FROM notifications
		WHERE user_id = $1 AND is_fetchable AND `+isPermittedSQL+`
		ORDER BY created_at, id LIMIT $2`, userID, listLimit)
	if err != nil {
		return api.NotificationList{}, fmt.Errorf("list notifications: %w", err)
	}
	return api.NotificationList{Notifications: notifications}, nil
}

// AcknowledgeNotifications deletes those of ids that belong to userID.
func (s *Service) AcknowledgeNotifications(ctx context.Context, userID uuid.UUID, ids []uuid.UUID) error {
	// Rows are locked in id order, as recordAttempts locks them, to avoid a deadlock.
	_, err := s.pool.Exec(ctx, `
		DELETE FROM notifications WHERE id IN (
			SELECT id FROM notifications WHERE user_id = $1 AND id = ANY($2) ORDER BY id FOR UPDATE
		)`, userID, ids)
	if err != nil {
		return fmt.Errorf("acknowledge notifications: %w", err)
	}
	return nil
}

// DeleteOldNotifications deletes the notifications older than retentionPeriod, delivered or not.
func (s *Service) DeleteOldNotifications(ctx context.Context) error {
	return database.DeleteInBatches(ctx, s.pool, s.clock.Now().Add(-retentionPeriod), deletionBatchSize, `
		DELETE FROM notifications WHERE id = ANY(ARRAY(
			SELECT id FROM notifications WHERE created_at < $1 LIMIT $2 FOR UPDATE SKIP LOCKED
		))`)
}
