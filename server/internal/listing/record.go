package listing

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
	"thikana/server/internal/photo"
)

// api's date type scans only from JSON.
const selectRecords = `
	SELECT l.id, l.owner_id, u.display_name AS owner_name, l.status, l.version, l.type, l.bedrooms,
		l.is_room_kitchen, l.furnishing, l.facing, l.parking, l.description, l.occupant_gender, l.sharing_count,
		l.meals_included, l.area_square_feet, l.bathroom_count, l.building_name, l.bachelors_allowed, l.pets_allowed,
		l.lat, l.lng, l.geohash, l.locality_id, l.locality_name, l.city, l.rent, l.deposit, l.maintenance,
		to_json(l.available_from) AS available_from, l.photo_ids, l.contact_phone, l.show_phone,
		l.published_at, l.expires_at, l.paused_remaining_seconds, l.updated_at
	FROM listings l JOIN users u ON u.id = l.owner_id `

// record is a row of listings. It holds the phone number, so a response takes one of its views.
type record struct {
	api.Listing
	PausedRemainingSeconds *float64
}

func (r record) buildPublicView() api.Listing {
	view := r.Listing
	view.ContactPhone = nil
	view.Photos = make([]string, len(view.PhotoIds))
	for index, photoID := range view.PhotoIds {
		view.Photos[index] = photo.BuildURL(photoID)
	}
	if len(view.PhotoIds) > 0 {
		view.CoverPhotoURL = new(photo.BuildCardURL(view.PhotoIds[0]))
	}
	return view
}

func (r record) buildOwnerView(now time.Time) api.Listing {
	view := r.buildPublicView()
	view.ContactPhone = r.ContactPhone
	switch r.Status {
	case api.ListingStatusActive:
		view.RemainingSeconds = new(int(math.Ceil(max(r.ExpiresAt.Sub(now), 0).Seconds())))
	case api.ListingStatusPaused:
		view.RemainingSeconds = new(int(math.Ceil(*r.PausedRemainingSeconds)))
	}
	return view
}

// queryRecord returns the first row that clauses select, or apperror.ErrListingNotFound.
func queryRecord(ctx context.Context, querier database.Querier, clauses string, arguments ...any) (record, error) {
	stored, err := database.QueryOne[record](ctx, querier, selectRecords+clauses, arguments...)
	if errors.Is(err, pgx.ErrNoRows) {
		return record{}, apperror.ErrListingNotFound
	}
	if err != nil {
		return record{}, fmt.Errorf("read listing: %w", err)
	}
	return stored, nil
}

func lockOwnedRecord(ctx context.Context, tx pgx.Tx, ownerID, listingID uuid.UUID) (record, error) {
	return queryRecord(ctx, tx, `WHERE l.id = $1 AND l.owner_id = $2 FOR NO KEY UPDATE OF l`, listingID, ownerID)
}

// updateFields stores the editable fields and the version of listing.
func updateFields(ctx context.Context, tx pgx.Tx, now time.Time, listing api.Listing) error {
	var availableFrom *time.Time
	if listing.AvailableFrom != nil {
		availableFrom = &listing.AvailableFrom.Time
	}
	_, err := tx.Exec(ctx, `
		UPDATE listings SET
			version = $2, updated_at = $3,
			type = $4, bedrooms = $5, is_room_kitchen = $6, furnishing = $7, facing = $8, parking = $9,
			description = $10, occupant_gender = $11, sharing_count = $12, meals_included = $13,
			area_square_feet = $14, bathroom_count = $15, building_name = $16,
			bachelors_allowed = $17, pets_allowed = $18,
			lat = $19, lng = $20, geohash = $21, locality_id = $22, locality_name = $23, city = $24,
			rent = $25, deposit = $26, maintenance = $27, available_from = $28,
			photo_ids = $29, contact_phone = $30, show_phone = $31
		WHERE id = $1`,
		listing.ID, listing.Version, now,
		listing.Type, listing.Bedrooms, listing.IsRoomKitchen, listing.Furnishing, listing.Facing, listing.Parking,
		listing.Description, listing.OccupantGender, listing.SharingCount, listing.MealsIncluded,
		listing.AreaSquareFeet, listing.BathroomCount, listing.BuildingName,
		listing.BachelorsAllowed, listing.PetsAllowed,
		listing.Lat, listing.Lng, listing.Geohash, listing.LocalityID, listing.LocalityName, listing.City,
		listing.Rent, listing.Deposit, listing.Maintenance, availableFrom,
		listing.PhotoIds, listing.ContactPhone, listing.ShowPhone)
	if err != nil {
		return fmt.Errorf("update listing: %w", err)
	}
	return nil
}
