// Package listing implements drafts, the publish rules and the listing lifecycle.
package listing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/clock"
	"thikana/server/internal/geocode"
)

var errRemoved = apperror.New(apperror.KindConflict, "listing_removed", "This listing has been deleted")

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

// changeListing runs change in a transaction, and returns the resulting listing as its owner sees it.
// The lock on the owner's row serialises their writes with each other, and with a deletion or a suspension.
func (s *Service) changeListing(ctx context.Context, ownerID, listingID uuid.UUID, change func(pgx.Tx) error) (api.Listing, error) {
	var changed record
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		result, err := tx.Exec(ctx, `
			SELECT FROM users
			WHERE id = $1 AND deletion_requested_at IS NULL AND suspended_at IS NULL
			FOR NO KEY UPDATE`, ownerID)
		if err != nil {
			return fmt.Errorf("lock owner: %w", err)
		}
		if result.RowsAffected() == 0 {
			return apperror.ErrUnauthenticated
		}
		if err := change(tx); err != nil {
			return err
		}
		changed, err = queryRecord(ctx, tx, `WHERE l.id = $1`, listingID)
		return err
	})
	if err != nil {
		return api.Listing{}, err
	}
	return changed.buildOwnerView(s.clock.Now()), nil
}
