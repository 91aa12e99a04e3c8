package listing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/photo"
)

// removeListings keeps only the summary fields. It takes the current time as $1, and the caller appends a condition.
const removeListings = `
	UPDATE listings SET
		status = 'removed', contact_phone = NULL, description = '', building_name = NULL, photo_ids = '{}',
		expires_at = NULL, paused_remaining_seconds = NULL, updated_at = $1
	WHERE status <> 'removed' AND `

// DeleteListing removes ownerID's listing. Its photos get a grace period, since a duplicate that
// is still on the device may use them.
func (s *Service) DeleteListing(ctx context.Context, ownerID, listingID uuid.UUID) error {
	_, err := s.changeListing(ctx, ownerID, listingID, func(tx pgx.Tx) error {
		stored, err := lockOwnedRecord(ctx, tx, ownerID, listingID)
		if err != nil {
			return err
		}
		return removeRecord(ctx, tx, s.clock.Now(), stored.Listing)
	})
	return err
}

// RemoveListing removes any owner's listing, and revokes the photos that no other listing shows.
// It returns apperror.ErrListingNotFound for an unknown listingID.
func RemoveListing(ctx context.Context, tx pgx.Tx, now time.Time, listingID uuid.UUID) error {
	// The owner's row comes first, as in changeListing.
	_, err := tx.Exec(ctx, `SELECT FROM users WHERE id = (SELECT owner_id FROM listings WHERE id = $1) FOR NO KEY UPDATE`, listingID)
	if err != nil {
		return fmt.Errorf("lock owner: %w", err)
	}
	stored, err := queryRecord(ctx, tx, `WHERE l.id = $1 FOR NO KEY UPDATE OF l`, listingID)
	if err != nil {
		return err
	}
	if err := removeRecord(ctx, tx, now, stored.Listing); err != nil {
		return err
	}
	return photo.RevokeUnreferencedPhotos(ctx, tx, stored.PhotoIds)
}

// RemoveOwnedListings removes every listing of ownerID, and revokes all of their photos.
func RemoveOwnedListings(ctx context.Context, tx pgx.Tx, now time.Time, ownerID uuid.UUID) error {
	if _, err := tx.Exec(ctx, removeListings+`owner_id = $2`, now, ownerID); err != nil {
		return fmt.Errorf("remove owned listings: %w", err)
	}
	return photo.RevokeOwnedPhotos(ctx, tx, ownerID)
}

func removeRecord(ctx context.Context, tx pgx.Tx, now time.Time, stored api.Listing) error {
	if _, err := tx.Exec(ctx, removeListings+`id = $2`, now, stored.ID); err != nil {
		return fmt.Errorf("remove listing: %w", err)
	}
	return photo.ReplaceReferences(ctx, tx, now, stored.OwnerID, stored.PhotoIds, nil)
}
