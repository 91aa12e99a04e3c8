// Package notification queues notifications and delivers them through a PushGateway.
package notification

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/internal/clock"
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

func (s *Service) DeliverNotifications(ctx context.Context) error { return nil }

func (s *Service) DeleteOldNotifications(ctx context.Context) error { return nil }
