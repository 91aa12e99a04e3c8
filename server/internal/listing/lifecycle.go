package listing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/apperror"
)

// listingTerm is the time on the map that Publish and Renew grant.
const listingTerm = 30 * 24 * time.Hour

// pauseActiveListings takes the current time as $1. The caller appends a condition.
const pauseActiveListings = `
	UPDATE listings SET
		status = 'paused', paused_remaining_seconds = greatest(extract(epoch FROM expires_at - $1), 0),
		expires_at = NULL, updated_at = $1
	WHERE status = 'active' AND `

// transitionErrors holds the refusal of an action that does not apply to the stored status.
var transitionErrors = map[api.ListingStatus]error{
	api.ListingStatusDraft:   apperror.New(apperror.KindConflict, "invalid_transition", "This listing is a draft. Publish it first"),
	api.ListingStatusPaused:  apperror.New(apperror.KindConflict, "invalid_transition", "This listing is paused. Resume it instead"),
	api.ListingStatusExpired: apperror.New(apperror.KindConflict, "invalid_transition", "This listing has expired. Renew it instead"),
	api.ListingStatusRemoved: errRemoved,
}

// transition is one edge of the lifecycle.
type transition struct {
	from, to api.ListingStatus
	apply    func(tx pgx.Tx, now time.Time, stored record) error
}

// PublishListing makes a draft that passes the publish rules active for listingTerm.
func (s *Service) PublishListing(ctx context.Context, ownerID, listingID uuid.UUID) (api.Listing, error) {
	return s.runTransition(ctx, ownerID, listingID, transition{
		from: api.ListingStatusDraft,
		to:   api.ListingStatusActive,
		apply: func(tx pgx.Tx, now time.Time, stored record) error {
			applyPublishDefaults(&stored.Listing, s.clock.Today())
			if err := checkPublishRules(stored.Listing); err != nil {
				return err
			}
			// The new version makes a late draft sync a conflict.
			stored.Version++
			if err := updateFields(ctx, tx, now, stored.Listing); err != nil {
				return err
			}
			return activateListing(ctx, tx, now, listingID, now, listingTerm)
		},
	})
}

// PauseListing hides an active listing and keeps its remaining time.
func (s *Service) PauseListing(ctx context.Context, ownerID, listingID uuid.UUID) (api.Listing, error) {
	return s.runTransition(ctx, ownerID, listingID, transition{
		from: api.ListingStatusActive,
		to:   api.ListingStatusPaused,
		apply: func(tx pgx.Tx, now time.Time, _ record) error {
			if _, err := tx.Exec(ctx, pauseActiveListings+`id = $2`, now, listingID); err != nil {
				return fmt.Errorf("pause listing: %w", err)
			}
			return nil
		},
	})
}

// ResumeListing makes a paused listing active for its remaining time.
func (s *Service) ResumeListing(ctx context.Context, ownerID, listingID uuid.UUID) (api.Listing, error) {
	return s.runTransition(ctx, ownerID, listingID, transition{
		from: api.ListingStatusPaused,
		to:   api.ListingStatusActive,
		apply: func(tx pgx.Tx, now time.Time, stored record) error {
			remainingTime := time.Duration(*stored.PausedRemainingSeconds * float64(time.Second)).Round(time.Microsecond)
			return activateListing(ctx, tx, now, listingID, *stored.PublishedAt, remainingTime)
		},
	})
}

// RenewListing makes an expired listing active for listingTerm.
func (s *Service) RenewListing(ctx context.Context, ownerID, listingID uuid.UUID) (api.Listing, error) {
	return s.runTransition(ctx, ownerID, listingID, transition{
		from: api.ListingStatusExpired,
		to:   api.ListingStatusActive,
		apply: func(tx pgx.Tx, now time.Time, _ record) error {
			return activateListing(ctx, tx, now, listingID, now, listingTerm)
		},
	})
}

// PauseOwnedListings pauses every active listing of ownerID.
func PauseOwnedListings(ctx context.Context, tx pgx.Tx, now time.Time, ownerID uuid.UUID) error {
	if _, err := tx.Exec(ctx, pauseActiveListings+`owner_id = $2`, now, ownerID); err != nil {
		return fmt.Errorf("pause owned listings: %w", err)
	}
	return nil
}

// runTransition leaves a listing that already has the target status unchanged, so that a retry is safe.
func (s *Service) runTransition(ctx context.Context, ownerID, listingID uuid.UUID, edge transition) (api.Listing, error) {
	return s.changeListing(ctx, ownerID, listingID, func(tx pgx.Tx) error {
		stored, err := lockOwnedRecord(ctx, tx, ownerID, listingID)
		if err != nil {
			return err
		}
		switch stored.Status {
		case edge.to:
			return nil
		case edge.from:
			return edge.apply(tx, s.clock.Now(), stored)
		default:
			return transitionErrors[stored.Status]
		}
	})
}

// activateListing also writes the alert outbox.
func activateListing(ctx context.Context, tx pgx.Tx, now time.Time, listingID uuid.UUID, publishedAt time.Time, remainingTime time.Duration) error {
	_, err := tx.Exec(ctx, `
		WITH activation AS (INSERT INTO listing_activations (listing_id, activated_at) VALUES ($1, $2))
		UPDATE listings SET
			status = 'active', published_at = $3, expires_at = $4, paused_remaining_seconds = NULL, updated_at = $2
		WHERE id = $1`,
		listingID, now, publishedAt, now.Add(remainingTime))
	if err != nil {
		return fmt.Errorf("activate listing: %w", err)
	}
	return nil
}
