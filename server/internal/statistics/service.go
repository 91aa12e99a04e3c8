// Package statistics counts views, saves, contact attempts and leads.
package statistics

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/internal/apperror"
	"thikana/server/internal/clock"
)

var errListingNotFound = apperror.New(apperror.KindNotFound, "listing_not_found", "This listing is no longer available")

// Service holds the package's rules and their SQL.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}
