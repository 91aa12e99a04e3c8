package search

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/database"
	"thikana/server/internal/listing"
)

// MaxResultCount is the most listings in one result. One more match sets hasMore.
const MaxResultCount = 200

var newestIDsQuery = buildNewestMatchesQuery("id", MaxResultCount+1)

// SearchListings returns the newest matches.
func (s *Service) SearchListings(ctx context.Context, bbox api.BoundingBox, filters api.SearchFilters) (api.SearchResult, error) {
	criteria, err := BuildCriteria(bbox, filters)
	if err != nil {
		return api.SearchResult{}, err
	}
	return LoadResult(ctx, s.pool, newestIDsQuery, criteria)
}

// LoadResult returns the listings whose ids idQuery selects, newest first. Reading the table after
// the limit leaves idQuery inside one index.
func LoadResult(ctx context.Context, querier database.Querier, idQuery string, criteria Criteria) (api.SearchResult, error) {
	rows, err := querier.Query(ctx, `
		SELECT `+listing.SummaryColumns+` FROM listings l
		WHERE l.id = ANY (ARRAY(`+idQuery+`))
		ORDER BY l.published_at DESC, l.id DESC`, database.PlanEachCall, criteria)
	if err != nil {
		return api.SearchResult{}, fmt.Errorf("query matches: %w", err)
	}
	summaries, err := pgx.CollectRows(rows, listing.ScanSummary)
	if err != nil {
		return api.SearchResult{}, fmt.Errorf("read matches: %w", err)
	}
	return api.SearchResult{Listings: summaries[:min(len(summaries), MaxResultCount)], HasMore: len(summaries) > MaxResultCount}, nil
}
