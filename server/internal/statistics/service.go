// Package statistics counts views, saves, contact attempts and leads.
package statistics

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/internal/clock"
)

// Service holds the package's rules and their SQL.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}
