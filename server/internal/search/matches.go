package search

import (
	"context"
	"fmt"

	"thikana/server/api"
)

const maxCountedMatches = 1000

// buildNewestMatchesQuery selects columns, which both map indexes must hold, from the newest matches.
// The planner reads listings_location for a small area and listings_recency for a large one.
// The min(lat) test stops an empty area from scanning all of listings_recency.
func buildNewestMatchesQuery(columns string, limit int) string {
	return fmt.Sprintf(`
		SELECT %s FROM listings
		WHERE %s AND (
			SELECT min(lat) FROM listings
			WHERE status = 'active' AND lat BETWEEN @south AND @north AND lng BETWEEN @west AND @east
		) IS NOT NULL
		ORDER BY published_at DESC, id DESC LIMIT %d`, columns, Predicate, limit)
}

var countQuery = `SELECT count(*) FROM (` + buildNewestMatchesQuery("id", maxCountedMatches+1) + `) AS newest`

// CountListings counts the matches, up to maxCountedMatches.
func (s *Service) CountListings(ctx context.Context, bbox api.BoundingBox, filters api.SearchFilters) (api.ListingCount, error) {
	criteria, err := BuildCriteria(bbox, filters)
	if err != nil {
		return api.ListingCount{}, err
	}
	var matchCount int
	if err := s.pool.QueryRow(ctx, countQuery, planEachCall, criteria).Scan(&matchCount); err != nil {
		return api.ListingCount{}, fmt.Errorf("count matches: %w", err)
	}
	return api.ListingCount{Count: min(matchCount, maxCountedMatches), HasMore: matchCount > maxCountedMatches}, nil
}
