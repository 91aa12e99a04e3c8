package alert

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"math"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
	"thikana/server/internal/search"
	"thikana/server/internal/usertext"
)

const (
	maxSavedSearchCount    = 20
	minCoordinateMagnitude = 1e-9
	savedSearchColumns     = `id, name, ARRAY[south, west, north, east] AS bbox, filters, alerts_on, last_alerted_at, created_at`
)

var (
	errSearchNotFound = apperror.New(apperror.KindNotFound, "search_not_found", "This saved search no longer exists")
	errBlankName      = apperror.NewFieldError("name", "Give this search a name")
	errSearchLimit    = apperror.New(apperror.KindConflict, "search_limit_reached",
		fmt.Sprintf("You can keep up to %d saved searches. Delete one to save another", maxSavedSearchCount))
)

// ListSavedSearches returns the user's searches, newest first.
func (s *Service) ListSavedSearches(ctx context.Context, userID uuid.UUID) ([]api.SavedSearch, error) {
	searches, err := database.QueryAll[api.SavedSearch](ctx, s.pool, `
		SELECT `+savedSearchColumns+` FROM saved_searches WHERE user_id = $1 ORDER BY created_at DESC, id DESC`, userID)
	if err != nil {
		return nil, fmt.Errorf("list saved searches: %w", err)
	}
	return searches, nil
}

// SaveSearch creates the search, or replaces the user's search with that id.
func (s *Service) SaveSearch(ctx context.Context, userID, id uuid.UUID, input api.SavedSearchInput) (api.SavedSearch, error) {
	name := usertext.NormalizeLine(input.Name)
	if usertext.IsBlank(name) {
		return api.SavedSearch{}, errBlankName
	}
	criteria, err := search.BuildCriteria(flushToZero(input.Bbox), input.Filters)
	if err != nil {
		return api.SavedSearch{}, err
	}
	arguments := pgx.NamedArgs{
		"id": id, "user_id": userID, "name": name, "filters": input.Filters, "alerts_on": input.AlertsOn, "now": s.clock.Now(),
	}
	maps.Copy(arguments, criteria)

	var saved api.SavedSearch
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := checkSearchLimit(ctx, tx, userID, id); err != nil {
			return err
		}
		saved, err = database.QueryOne[api.SavedSearch](ctx, tx, buildUpsertQuery(criteria), arguments)
		return translateWriteError(err)
	})
	return saved, err
}

// SetAlertsOn turns the alerts of the user's search on or off.
func (s *Service) SetAlertsOn(ctx context.Context, userID, id uuid.UUID, alertsOn bool) (api.SavedSearch, error) {
	saved, err := database.QueryOne[api.SavedSearch](ctx, s.pool, `
		UPDATE saved_searches SET alerts_on = $3, alerts_since = CASE WHEN alerts_on THEN alerts_since ELSE $4 END
		WHERE id = $1 AND user_id = $2
		RETURNING `+savedSearchColumns, id, userID, alertsOn, s.clock.Now())
	return saved, translateWriteError(err)
}

// DeleteSavedSearch deletes the user's search and its pending matches.
func (s *Service) DeleteSavedSearch(ctx context.Context, userID, id uuid.UUID) error {
	err := s.pool.QueryRow(ctx, `DELETE FROM saved_searches WHERE id = $1 AND user_id = $2 RETURNING id`, id, userID).Scan(nil)
	return translateWriteError(err)
}

// flushToZero replaces each coordinate below minCoordinateMagnitude with 0. The area of a box such as
// 1e-200 by 1e-200 underflows, which fails a page split of saved_searches_area for any user.
func flushToZero(bbox api.BoundingBox) api.BoundingBox {
	flushed := slices.Clone(bbox)
	for index, degrees := range flushed {
		if math.Abs(degrees) < minCoordinateMagnitude {
			flushed[index] = 0
		}
	}
	return flushed
}

// checkSearchLimit locks the user's row until tx ends, so that simultaneous saves are counted in turn.
func checkSearchLimit(ctx context.Context, tx pgx.Tx, userID, id uuid.UUID) error {
	if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID); err != nil {
		return fmt.Errorf("lock user: %w", err)
	}
	var otherSearchCount int
	err := tx.QueryRow(ctx, `SELECT count(*) FROM saved_searches WHERE user_id = $1 AND id <> $2`, userID, id).Scan(&otherSearchCount)
	if err != nil {
		return fmt.Errorf("count saved searches: %w", err)
	}
	if otherSearchCount >= maxSavedSearchCount {
		return errSearchLimit
	}
	return nil
}

// buildUpsertQuery stores each key of criteria in the column of that name. Repeating a save keeps
// alerts_since, so that a retry drops no alert.
func buildUpsertQuery(criteria search.Criteria) string {
	names := append(slices.Sorted(maps.Keys(criteria)), "name", "filters", "alerts_on")
	columns, values := strings.Join(names, ", "), "@"+strings.Join(names, ", @")
	return `
		INSERT INTO saved_searches AS stored (id, user_id, created_at, alerts_since, ` + columns + `)
		VALUES (@id, @user_id, @now, @now, ` + values + `)
		ON CONFLICT (id) DO UPDATE SET (` + columns + `) = (` + values + `),
			alerts_since = CASE
				WHEN (stored.south, stored.west, stored.north, stored.east, stored.filters, stored.alerts_on)
					= (@south, @west, @north, @east, @filters, true)
				THEN stored.alerts_since ELSE @now END
		WHERE stored.user_id = @user_id
		RETURNING ` + savedSearchColumns
}

func translateWriteError(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return errSearchNotFound
	}
	if err != nil {
		return fmt.Errorf("write saved search: %w", err)
	}
	return nil
}
