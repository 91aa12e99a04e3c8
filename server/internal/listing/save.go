package listing

import (
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/photo"
)

var errVersionConflict = apperror.New(apperror.KindConflict, "version_conflict", "This listing has changed since you opened it")

// SaveListing creates a draft, or replaces the editable fields of ownerID's listing.
func (s *Service) SaveListing(ctx context.Context, ownerID, listingID uuid.UUID, input api.ListingInput) (api.Listing, error) {
	return s.changeListing(ctx, ownerID, listingID, func(tx pgx.Tx) error {
		result, err := tx.Exec(ctx,
			`INSERT INTO listings (id, owner_id, updated_at) VALUES ($1, $2, $3) ON CONFLICT (id) DO NOTHING`,
			listingID, ownerID, s.clock.Now())
		if err != nil {
			return fmt.Errorf("insert draft: %w", err)
		}
		stored, err := lockOwnedRecord(ctx, tx, ownerID, listingID)
		if err != nil {
			return err
		}
		edited := s.applyInput(stored.Listing, input)
		if result.RowsAffected() == 1 {
			return s.storeEdit(ctx, tx, stored.Listing, edited)
		}
		return s.replaceFields(ctx, tx, stored.Listing, edited, input.Version)
	})
}

// replaceFields stores edited when it is based on the stored version and is valid for the stored status.
func (s *Service) replaceFields(ctx context.Context, tx pgx.Tx, stored, edited api.Listing, baseVersion *int) error {
	if stored.Status == api.ListingStatusRemoved {
		return errRemoved
	}
	isPublished := stored.Status != api.ListingStatusDraft
	if isPublished {
		applyPublishDefaults(&edited, s.clock.Today())
	}
	// A retry carries a stale version, and the same fields.
	if reflect.DeepEqual(stored, edited) {
		return nil
	}
	if baseVersion == nil || *baseVersion != stored.Version {
		return errVersionConflict
	}
	if isPublished {
		if err := checkPublishRules(edited); err != nil {
			return err
		}
	}
	edited.Version++
	return s.storeEdit(ctx, tx, stored, edited)
}

func (s *Service) storeEdit(ctx context.Context, tx pgx.Tx, stored, edited api.Listing) error {
	now := s.clock.Now()
	if err := photo.ReplaceReferences(ctx, tx, now, stored.OwnerID, stored.PhotoIds, edited.PhotoIds); err != nil {
		return err
	}
	return updateFields(ctx, tx, now, edited)
}
