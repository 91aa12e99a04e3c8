package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"thikana/server/api"
	"thikana/server/internal/database"
)

// ReportedListing is a listing with its open reports. OwnerName, OwnerEmail, BuildingName and
// Description are users' text.
type ReportedListing struct {
	ID               uuid.UUID
	Status           api.ListingStatus
	Type             api.PropertyType
	Rent             int
	LocalityName     string
	City             string
	BuildingName     string
	Description      string
	PhotoIDs         []uuid.UUID
	OwnerID          uuid.UUID
	OwnerName        string
	OwnerEmail       string
	IsOwnerSuspended bool
	ReporterCount    int
	// Reasons has one element for each report.
	Reasons         []string
	FirstReportedAt time.Time
}

// ListOpenReports returns the listings that have open reports, those with the most reporters first.
func (o *Operator) ListOpenReports(ctx context.Context) ([]ReportedListing, error) {
	listings, err := database.QueryAll[ReportedListing](ctx, o.pool, `
		SELECT listings.id, status, type, rent, locality_name, city, coalesce(building_name, '') AS building_name,
			description, photo_ids, owner_id, coalesce(display_name, '') AS owner_name, email AS owner_email,
			suspended_at IS NOT NULL AS is_owner_suspended, reporter_count, reasons, first_reported_at
		FROM (
			SELECT listing_id, count(DISTINCT reporter_id) AS reporter_count, array_agg(reason::text) AS reasons,
				min(created_at) AS first_reported_at
			FROM reports WHERE closed_at IS NULL GROUP BY listing_id
		) AS open_reports
		JOIN listings ON listings.id = listing_id
		JOIN users ON users.id = owner_id
		ORDER BY reporter_count DESC, first_reported_at`)
	if err != nil {
		return nil, fmt.Errorf("list open reports: %w", err)
	}
	return listings, nil
}

// DismissReports closes the open reports of listingID, and returns their number.
func (o *Operator) DismissReports(ctx context.Context, listingID uuid.UUID) (int64, error) {
	reportCount, err := closeReports(ctx, o.pool, o.clock.Now(), listingID)
	if err == nil && reportCount == 0 {
		return 0, fmt.Errorf("listing %s has no open report", listingID)
	}
	return reportCount, err
}

func closeReports(ctx context.Context, querier database.Querier, now time.Time, listingID uuid.UUID) (int64, error) {
	result, err := querier.Exec(ctx, `UPDATE reports SET closed_at = $2 WHERE listing_id = $1 AND closed_at IS NULL`, listingID, now)
	if err != nil {
		return 0, fmt.Errorf("close reports: %w", err)
	}
	return result.RowsAffected(), nil
}
