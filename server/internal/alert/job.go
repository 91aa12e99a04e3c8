package alert

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"thikana/server/internal/search"
)

// alertInterval is the shortest time between two alerts for one search.
const alertInterval = 6 * time.Hour

// alertPredicate tests whether the user of the row `saved` should hear of the row `listings`.
// It is applied when a listing becomes active, and again when the alert is sent.
var alertPredicate = search.BindPredicate("saved") + `
	AND saved.alerts_on
	AND saved.user_id <> listings.owner_id
	AND (SELECT notify_search_alerts AND suspended_at IS NULL AND deletion_requested_at IS NULL FROM users WHERE id = saved.user_id)`

// processBatchFunc does a bounded amount of work in tx, and reports whether more may remain.
type processBatchFunc func(ctx context.Context, tx pgx.Tx, now time.Time) (hasMore bool, err error)

// SendAlerts matches newly active listings against the saved searches, then queues the alerts that
// are due. Each batch deletes its input and writes its output in one transaction, so a crash loses
// and repeats nothing.
func (s *Service) SendAlerts(ctx context.Context) error {
	// min() reads one end of an index, where EXISTS would scan the dead rows of these queue tables.
	var hasWork bool
	err := s.pool.QueryRow(ctx, `
		SELECT (SELECT min(id) FROM listing_activations) IS NOT NULL
			OR (SELECT min(due_at) <= $1 FROM pending_matches) IS TRUE`, s.clock.Now()).Scan(&hasWork)
	if err != nil {
		return fmt.Errorf("check for alert work: %w", err)
	}
	if !hasWork {
		return nil
	}
	if err := s.runBatches(ctx, matchActivations); err != nil {
		return err
	}
	return s.runBatches(ctx, enqueueDueAlerts)
}

// runBatches takes a lock in each transaction. The scheduler's lock is on another connection, and
// losing that one must not let two processes alert for one search.
func (s *Service) runBatches(ctx context.Context, processBatch processBatchFunc) error {
	for hasMore := true; hasMore; {
		err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
			_, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended('alert-batch', 0))`)
			if err != nil {
				return fmt.Errorf("lock alert batch: %w", err)
			}
			hasMore, err = processBatch(ctx, tx, s.clock.Now())
			return err
		})
		if err != nil {
			return err
		}
	}
	return nil
}
