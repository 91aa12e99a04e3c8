package statistics

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
)

const (
	// eventRetention is how long a retry of an event is recognised.
	eventRetention    = 30 * 24 * time.Hour
	deletionBatchSize = 10_000
)

var errMissingViewer = apperror.NewFieldError("installationId", "installationId is required without a token")

// RecordEvent counts a view or a contact attempt by userID, which is uuid.Nil for an anonymous viewer.
// An event that was queued offline still counts after its listing has left the map.
func (s *Service) RecordEvent(ctx context.Context, userID uuid.UUID, event api.ContactEvent) error {
	viewerID := uuid.NullUUID{UUID: userID, Valid: userID != uuid.Nil}
	if !viewerID.Valid && event.InstallationID == nil {
		return errMissingViewer
	}
	today := s.clock.Today()
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		var ownerID uuid.UUID
		err := tx.QueryRow(ctx, `SELECT owner_id FROM listings WHERE id = $1 AND published_at IS NOT NULL`, event.ListingID).Scan(&ownerID)
		if errors.Is(err, pgx.ErrNoRows) {
			return apperror.ErrListingNotFound
		}
		if err != nil {
			return fmt.Errorf("read listing owner: %w", err)
		}
		if ownerID == userID {
			return nil
		}

		result, err := tx.Exec(ctx, `
			INSERT INTO contact_events (id, listing_id, user_id, installation_id, kind, day, occurred_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING`,
			event.ID, event.ListingID, viewerID, event.InstallationID, event.Kind, today, s.clock.Now())
		switch {
		case err != nil:
			return fmt.Errorf("insert event: %w", err)
		case result.RowsAffected() == 0:
			return nil
		case event.Kind == api.EventKindView:
			return countView(ctx, tx, viewerID, event, today)
		default:
			return incrementCounters(ctx, tx, event.ListingID, today, api.DailyCounters{Contacts: 1})
		}
	})
}

// countView counts the viewer's first view of the day. An installation is the same viewer before
// and after signing in, but two accounts on one installation are two viewers.
func countView(ctx context.Context, tx pgx.Tx, userID uuid.NullUUID, event api.ContactEvent, today time.Time) error {
	// Adding zero locks the day's row, so that simultaneous views see each other.
	if err := incrementCounters(ctx, tx, event.ListingID, today, api.DailyCounters{}); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		UPDATE listing_daily_counters SET views = views + 1
		WHERE listing_id = $1 AND day = $2 AND NOT EXISTS (
			SELECT FROM contact_events
			WHERE listing_id = $1 AND day = $2 AND kind = 'view' AND id <> $3
				AND (user_id = $4 OR installation_id = $5 AND (user_id IS NULL OR $4 IS NULL))
		)`,
		event.ListingID, today, event.ID, userID, event.InstallationID)
	if err != nil {
		return fmt.Errorf("count view: %w", err)
	}
	return nil
}

// DeleteOldEvents deletes the events older than eventRetention. The counters stay.
func (s *Service) DeleteOldEvents(ctx context.Context) error {
	return database.DeleteInBatches(ctx, s.pool, s.clock.Now().Add(-eventRetention), deletionBatchSize, `
		DELETE FROM contact_events WHERE id = ANY(ARRAY(SELECT id FROM contact_events WHERE occurred_at < $1 LIMIT $2))`)
}
