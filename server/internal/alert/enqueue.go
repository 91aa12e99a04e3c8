package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/internal/database"
	"thikana/server/internal/listing"
	"thikana/server/internal/notification"
)

// dueMatchBatchSize limits the matches that select a batch's searches, and so the searches too.
const dueMatchBatchSize = 500

// takeDueAlertsQuery consumes every pending match of the selected searches. A search whose matches
// have all lapsed returns no row and starts no new window. LIMIT and the second `= ANY ($1)` keep
// the lookups on primary keys: with stale statistics on pending_matches, a join scans all listings.
var takeDueAlertsQuery = `
	WITH matches AS (
		DELETE FROM pending_matches WHERE saved_search_id = ANY ($1) RETURNING saved_search_id, listing_id
	), alerts AS (
		SELECT matches.saved_search_id AS id, count(*) AS listing_count, (array_agg(matches.listing_id))[1] AS listing_id
		FROM matches CROSS JOIN LATERAL (
			SELECT FROM saved_searches AS saved, listings
			WHERE saved.id = matches.saved_search_id AND listings.id = matches.listing_id AND ` + alertPredicate + `
			LIMIT 1
		) AS recheck
		GROUP BY matches.saved_search_id
	)
	UPDATE saved_searches AS saved SET last_alerted_at = $2 FROM alerts WHERE saved.id = ANY ($1) AND saved.id = alerts.id
	RETURNING saved.id AS search_id, saved.name AS search_name, saved.user_id, alerts.listing_count, alerts.listing_id`

// dueAlert is one notification to send. ListingID is any one of its listings.
type dueAlert struct {
	SearchID     uuid.UUID
	SearchName   string
	UserID       uuid.UUID
	ListingCount int
	ListingID    uuid.UUID
}

// enqueueDueAlerts queues one notification for each search in a batch of those whose window has ended.
func enqueueDueAlerts(ctx context.Context, tx pgx.Tx, now time.Time) (hasMore bool, err error) {
	// Deleting a search locks it and then its matches, so the same order here prevents a deadlock.
	var searchIDs []uuid.UUID
	err = tx.QueryRow(ctx, `
		SELECT ARRAY(
			SELECT id FROM saved_searches
			WHERE id = ANY (ARRAY(SELECT saved_search_id FROM pending_matches WHERE due_at <= $1 ORDER BY due_at LIMIT $2))
			FOR NO KEY UPDATE)`, database.PlanEachCall, now, dueMatchBatchSize).Scan(&searchIDs)
	if err != nil {
		return false, fmt.Errorf("lock due searches: %w", err)
	}
	if len(searchIDs) == 0 {
		return false, nil
	}

	alerts, err := database.QueryAll[dueAlert](ctx, tx, takeDueAlertsQuery, database.PlanEachCall, searchIDs, now)
	if err != nil {
		return false, fmt.Errorf("take due alerts: %w", err)
	}
	listingIDs := make([]uuid.UUID, len(alerts))
	for index, alert := range alerts {
		listingIDs[index] = alert.ListingID
	}
	summaries, err := listing.LoadSummaries(ctx, tx, listingIDs)
	if err != nil {
		return false, err
	}

	requests := make([]notification.Request, len(alerts))
	for index, alert := range alerts {
		requests[index] = buildRequest(alert, summaries[alert.ListingID])
	}
	return true, notification.Enqueue(ctx, tx, now, requests...)
}
