package statistics

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
)

// RecordLead adds one lead to listingID. day is a value of clock.Clock.Today.
func RecordLead(ctx context.Context, tx pgx.Tx, listingID uuid.UUID, day time.Time) error {
	return incrementCounters(ctx, tx, listingID, day, api.DailyCounters{Leads: 1})
}

// RecordSave adds one save to listingID. day is a value of clock.Clock.Today.
func RecordSave(ctx context.Context, tx pgx.Tx, listingID uuid.UUID, day time.Time) error {
	return incrementCounters(ctx, tx, listingID, day, api.DailyCounters{Saves: 1})
}

// incrementCounters holds the lock on the day's row until tx ends.
func incrementCounters(ctx context.Context, tx pgx.Tx, listingID uuid.UUID, day time.Time, increments api.DailyCounters) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO listing_daily_counters AS stored (listing_id, day, views, saves, contacts, leads)
		VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (listing_id, day) DO UPDATE SET
			views = stored.views + excluded.views, saves = stored.saves + excluded.saves,
			contacts = stored.contacts + excluded.contacts, leads = stored.leads + excluded.leads`,
		listingID, day, increments.Views, increments.Saves, increments.Contacts, increments.Leads)
	if err != nil {
		return fmt.Errorf("increment counters: %w", err)
	}
	return nil
}
