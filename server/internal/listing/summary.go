package listing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"thikana/server/api"
	"thikana/server/internal/database"
	"thikana/server/internal/photo"
)

// SummaryColumns is the select list for ScanSummary. The query must alias listings as l.
const SummaryColumns = `l.id, l.type, l.bedrooms, nullif(l.is_room_kitchen, false), l.furnishing, l.occupant_gender,
	l.sharing_count, l.meals_included, l.area_square_feet, l.bachelors_allowed, l.pets_allowed, l.rent, l.deposit,
	l.available_from, l.lat, l.lng, l.locality_name, l.city, l.photo_ids[1], l.published_at`

// ScanSummary is the pgx.RowToFunc for SummaryColumns.
func ScanSummary(row pgx.CollectableRow) (api.ListingSummary, error) {
	var summary api.ListingSummary
	var coverPhotoID pgtype.UUID
	// A [16]byte takes the binary form directly, where uuid.UUID would parse text.
	err := row.Scan((*[16]byte)(&summary.ID), &summary.Type, &summary.Bedrooms, &summary.IsRoomKitchen,
		&summary.Furnishing, &summary.OccupantGender, &summary.SharingCount, &summary.MealsIncluded,
		&summary.AreaSquareFeet, &summary.BachelorsAllowed, &summary.PetsAllowed, &summary.Rent, &summary.Deposit,
		&summary.AvailableFrom.Time, &summary.Lat, &summary.Lng, &summary.LocalityName, &summary.City,
		&coverPhotoID, &summary.PublishedAt)
	// Fractions of a second do not compress, and no card shows them.
	summary.PublishedAt = summary.PublishedAt.UTC().Truncate(time.Second)
	if coverPhotoID.Valid {
		summary.CoverPhotoURL = new(photo.BuildCardURL(coverPhotoID.Bytes))
	}
	return summary, err
}

// LoadSummaries returns the summaries of those listingIDs that were ever published, whatever their status.
func LoadSummaries(ctx context.Context, querier database.Querier, listingIDs []uuid.UUID) (map[uuid.UUID]api.ListingSummary, error) {
	rows, err := querier.Query(ctx,
		`SELECT `+SummaryColumns+` FROM listings l WHERE l.id = ANY($1) AND l.published_at IS NOT NULL`, listingIDs)
	if err != nil {
		return nil, fmt.Errorf("query listing summaries: %w", err)
	}
	summaries, err := pgx.CollectRows(rows, ScanSummary)
	if err != nil {
		return nil, fmt.Errorf("read listing summaries: %w", err)
	}
	summariesByID := make(map[uuid.UUID]api.ListingSummary, len(summaries))
	for _, summary := range summaries {
		summariesByID[summary.ID] = summary
	}
	return summariesByID, nil
}
