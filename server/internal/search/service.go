// Package search answers the map query and the rent summaries.
package search

import (
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/internal/clock"
	"thikana/server/internal/geocode"
)

// planEachCall is a query's first argument. A prepared statement would switch to a generic plan,
// which can neither drop the absent filters nor choose an index by the size of the area.
const planEachCall = pgx.QueryExecModeCacheDescribe

// Service holds the package's rules and their SQL.
type Service struct {
	pool      *pgxpool.Pool
	gazetteer *geocode.Gazetteer
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, _ clock.Clock, gazetteer *geocode.Gazetteer) *Service {
	return &Service{pool: pool, gazetteer: gazetteer}
}
