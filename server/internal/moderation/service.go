// Package moderation implements reports and the operator's actions on them.
package moderation

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/clock"
)

var errOwnListing = apperror.New(apperror.KindInvalid, "own_listing", "You cannot report your own listing")

// Service takes users' reports.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}

// ReportListing stores report, unless it repeats one. Any listing that was ever published can be
// reported, so an owner cannot escape a report by taking the listing down.
func (s *Service) ReportListing(ctx context.Context, reporterID uuid.UUID, report api.ReportInput) error {
	var ownerID uuid.UUID
	err := s.pool.QueryRow(ctx, `SELECT owner_id FROM listings WHERE id = $1 AND published_at IS NOT NULL`, report.ListingID).Scan(&ownerID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return apperror.ErrListingNotFound
	case err != nil:
		return fmt.Errorf("read reported listing: %w", err)
	case ownerID == reporterID:
		return errOwnListing
	}

	_, err = s.pool.Exec(ctx, `
		INSERT INTO reports (id, listing_id, reporter_id, reason, created_at) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT DO NOTHING`, report.ID, report.ListingID, reporterID, report.Reason, s.clock.Now())
	if err != nil {
		return fmt.Errorf("insert report: %w", err)
	}
	return nil
}
