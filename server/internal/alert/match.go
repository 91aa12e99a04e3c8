package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"thikana/server/internal/database"
)

// activationBatchSize is small because one listing can match thousands of searches.
const activationBatchSize = 20

// matchQuery finds candidates through the GiST index, which serves `box @> box` but not `box @> point`.
// The row lock skips a search that is being deleted, which would violate the foreign key.
var matchQuery = `
	WITH activations AS (
		DELETE FROM listing_activations
		WHERE id = ANY (ARRAY(SELECT id FROM listing_activations ORDER BY id LIMIT $1))
		RETURNING listing_id, activated_at
	), inserted AS (
		INSERT INTO pending_matches (saved_search_id, listing_id, due_at)
		SELECT matched.id, listings.id, greatest($2, matched.last_alerted_at + $3::interval)
		FROM activations
		JOIN listings ON listings.id = activations.listing_id
		CROSS JOIN LATERAL (
			SELECT saved.id, saved.last_alerted_at FROM saved_searches AS saved
			WHERE box(point(saved.west, saved.south), point(saved.east, saved.north)) @> box(point(listings.lng, listings.lat))
				AND saved.alerts_since <= activations.activated_at
				AND ` + alertPredicate + `
			FOR KEY SHARE
		) AS matched
		ON CONFLICT DO NOTHING
	)
	SELECT count(*) FROM activations`

// matchActivations turns the oldest activations into pending matches.
func matchActivations(ctx context.Context, tx pgx.Tx, now time.Time) (hasMore bool, err error) {
	var activationCount int
	err = tx.QueryRow(ctx, matchQuery, database.PlanEachCall, activationBatchSize, now, alertInterval).Scan(&activationCount)
	if err != nil {
		return false, fmt.Errorf("match activations: %w", err)
	}
	return activationCount == activationBatchSize, nil
}
