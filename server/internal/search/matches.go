package search

import (
	"context"
	"fmt"

	"thikana/server/api"
	"thikana/server/internal/database"
)

const maxCountedMatches = 1000

// buildNewestMatchesQuery selects columns, which every map index must hold, from the newest matches.
// The planner picks the index by the number of matches that it expects. It overestimates an empty
// area in line with large cities, so the min(lat) test stops that from scanning all of listings_recency.
func buildNewestMatchesQuery(columns string, limit int) string {
	return fmt.Sprintf(`
		SELECT %s FROM listings
		WHERE %s AND (SELECT min(lat) FROM listings WHERE status = 'active' AND %s) IS NOT NULL
		ORDER BY published_at DESC, id DESC LIMIT %d`, columns, Predicate, areaPredicate, limit)
}

var countQuery = `SELECT count(*) FROM (` + buildNewestMatchesQuery("id", maxCountedMatches+1) + `) AS newest`

// CountListings counts the matches, up to maxCountedMatches.
func (s *Service) CountListings(ctx context.Context, bbox api.BoundingBox, filters api.SearchFilters) (api.ListingCount, error) {
	criteria, err := BuildCriteria(bbox, filters)
	if err != nil {
		return api.ListingCount{}, err
	}
	var matchCount int
	if err := s.pool.QueryRow(ctx, countQuery, database.PlanEachCall, criteria).Scan(&matchCount); err != nil {
		return api.ListingCount{}, fmt.Errorf("count matches: %w", err)
	}
	return api.ListingCount{Count: min(matchCount, maxCountedMatches), HasMore: matchCount > maxCountedMatches}, nil
}
