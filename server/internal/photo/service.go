// Package photo validates, resizes and stores listing photos.
package photo

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/internal/clock"
)

// Service holds the package's rules and their SQL.
type Service struct {
	pool    *pgxpool.Pool
	clock   clock.Clock
	storage Storage
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, storage Storage) *Service {
	return &Service{pool: pool, clock: clock, storage: storage}
}

func (s *Service) DeleteUnreferencedPhotos(ctx context.Context) error { return nil }
