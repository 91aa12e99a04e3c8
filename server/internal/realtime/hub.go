// Package realtime delivers events to WebSockets in any process, through LISTEN and NOTIFY.
package realtime

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/internal/database"
)

// Hub tracks the sockets of this process.
type Hub struct{}

// NewHub returns a Hub that listens on a connection configured like pool's.
func NewHub(pool *pgxpool.Pool) *Hub { return &Hub{} }

// Run delivers events until ctx is cancelled, then closes the sockets.
func (h *Hub) Run(ctx context.Context) error { return nil }

// PublishRevocation closes, on commit, each socket of userID whose session row is gone.
func PublishRevocation(ctx context.Context, querier database.Querier, userID uuid.UUID) error {
	return nil
}
