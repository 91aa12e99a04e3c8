// Package search answers the map query and the rent summaries. Its queries are planned on each call,
// so that PostgreSQL drops the absent filters and chooses an index by the area and the filters given.
package search

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/internal/geocode"
)

// Service holds the package's rules and their SQL.
type Service struct {
	pool      *pgxpool.Pool
	gazetteer *geocode.Gazetteer
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, gazetteer *geocode.Gazetteer) *Service {
	return &Service{pool: pool, gazetteer: gazetteer}
}
