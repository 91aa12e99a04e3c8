package statistics

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
)

const (
	weekDayCount  = 7
	monthDayCount = 30
)

type dailyRow struct {
	api.DailyCounters
	Day time.Time
}

type totalRow struct {
	api.Counters
	ListingID uuid.UUID
}

// GetListingStats returns the counters of ownerID's listing.
func (s *Service) GetListingStats(ctx context.Context, ownerID, listingID uuid.UUID) (api.ListingStats, error) {
	// The series has no row for another owner's listing, and at least monthDayCount rows otherwise.
	rows, err := database.QueryAll[dailyRow](ctx, s.pool, `
		SELECT series.day::date AS day, coalesce(views, 0) AS views, coalesce(saves, 0) AS saves,
			coalesce(contacts, 0) AS contacts, coalesce(leads, 0) AS leads
		FROM listings l
		CROSS JOIN generate_series(
			least($3::date - $4::integer + 1, (SELECT min(day) FROM listing_daily_counters WHERE listing_id = $1))::timestamp,
			$3::date::timestamp, '1 day'
		) AS series (day)
		LEFT JOIN listing_daily_counters counters ON counters.listing_id = $1 AND counters.day = series.day::date
		WHERE l.id = $1 AND l.owner_id = $2
		ORDER BY series.day DESC`,
		listingID, ownerID, s.clock.Today(), monthDayCount)
	if err != nil {
		return api.ListingStats{}, fmt.Errorf("read daily counters: %w", err)
	}
	if len(rows) == 0 {
		return api.ListingStats{}, apperror.ErrListingNotFound
	}

	daily := make(map[string]api.DailyCounters, len(rows))
	for _, row := range rows {
		daily[row.Day.Format(time.DateOnly)] = row.DailyCounters
	}
	total := sumCounters(rows)
	return api.ListingStats{
		ListingID:       listingID,
		Views:           total.Views,
		Saves:           total.Saves,
		ContactAttempts: total.ContactAttempts,
		Leads:           total.Leads,
		Last7Days:       sumCounters(rows[:weekDayCount]),
		Last30Days:      sumCounters(rows[:monthDayCount]),
		Daily:           daily,
	}, nil
}

// LoadTotals returns the all-time counters of listingIDs. A listing with no activity has no entry.
func LoadTotals(ctx context.Context, querier database.Querier, listingIDs []uuid.UUID) (map[uuid.UUID]api.Counters, error) {
	rows, err := database.QueryAll[totalRow](ctx, querier, `
		SELECT listing_id, sum(views) AS views, sum(saves) AS saves, sum(contacts) AS contact_attempts, sum(leads) AS leads
		FROM listing_daily_counters WHERE listing_id = ANY($1) GROUP BY listing_id`, listingIDs)
	if err != nil {
		return nil, fmt.Errorf("read total counters: %w", err)
	}
	totals := make(map[uuid.UUID]api.Counters, len(rows))
	for _, row := range rows {
		totals[row.ListingID] = row.Counters
	}
	return totals, nil
}

func sumCounters(rows []dailyRow) api.Counters {
	var total api.Counters
	for _, row := range rows {
		total.Views += row.Views
		total.Saves += row.Saves
		total.ContactAttempts += row.Contacts
		total.Leads += row.Leads
	}
	return total
}
