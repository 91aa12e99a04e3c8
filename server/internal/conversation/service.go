// Package conversation implements threads, leads and blocks.
package conversation

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/internal/clock"
	"thikana/server/internal/mail"
)

// Service holds the package's rules and their SQL.
type Service struct {
	pool   *pgxpool.Pool
	clock  clock.Clock
	mailer *mail.Sender
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, mailer *mail.Sender) *Service {
	return &Service{pool: pool, clock: clock, mailer: mailer}
}
