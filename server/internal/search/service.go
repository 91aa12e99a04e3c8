// Package search answers the map query and the rent summaries.
package search

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/internal/clock"
	"thikana/server/internal/geocode"
)

// Service holds the package's rules and their SQL.
type Service struct {
	pool      *pgxpool.Pool
	clock     clock.Clock
	gazetteer *geocode.Gazetteer
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, gazetteer *geocode.Gazetteer) *Service {
	return &Service{pool: pool, clock: clock, gazetteer: gazetteer}
}
