package photo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/internal/apperror"
)

// isUnreferenced is an SQL condition on photos. Only its owner's listings can refer to a photo.
const isUnreferenced = `NOT EXISTS (
	SELECT FROM listings WHERE listings.owner_id = photos.owner_id AND photos.id = ANY(listings.photo_ids))`

var errUnavailable = apperror.NewFieldError("photoIds", "One of the photos is no longer available. Remove it and add it again")

// ReplaceReferences records that a listing of ownerID goes from previousIDs to nextIDs, and refuses
// a photo that ownerID does not own. It restarts the grace period of each photo, which also stops a
// concurrent clean-up from revoking it.
func ReplaceReferences(ctx context.Context, tx pgx.Tx, now time.Time, ownerID uuid.UUID, previousIDs, nextIDs []uuid.UUID) error {
	if slices.Equal(previousIDs, nextIDs) {
		return nil
	}
	var ownedCount int
	err := tx.QueryRow(ctx, `
		WITH used AS (
			UPDATE photos SET last_used_at = $1 WHERE owner_id = $2 AND id = ANY($3::uuid[] || $4::uuid[]) RETURNING id
		)
		SELECT count(*) FROM used WHERE id = ANY($4)`,
		now, ownerID, previousIDs, nextIDs).Scan(&ownedCount)
	if err != nil {
		return fmt.Errorf("mark photos as used: %w", err)
	}
	if ownedCount != len(nextIDs) {
		return errUnavailable
	}
	return nil
}

// RevokeUnreferencedPhotos stops serving those photoIDs that no listing refers to.
func RevokeUnreferencedPhotos(ctx context.Context, tx pgx.Tx, photoIDs []uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE photos SET owner_id = NULL WHERE id = ANY($1) AND `+isUnreferenced, photoIDs); err != nil {
		return fmt.Errorf("revoke unreferenced photos: %w", err)
	}
	return nil
}

// RevokeOwnedPhotos stops serving every photo of ownerID.
func RevokeOwnedPhotos(ctx context.Context, tx pgx.Tx, ownerID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE photos SET owner_id = NULL WHERE owner_id = $1`, ownerID); err != nil {
		return fmt.Errorf("revoke owned photos: %w", err)
	}
	return nil
}
