package integration

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/url"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

var (
	bengaluruBounds = api.BoundingBox{12.8, 77.4, 13.2, 77.8}
	chennaiBounds   = api.BoundingBox{12.8, 80.1, 13.2, 80.3}
)

// queryArea calls one of the routes that take bbox and filters. filters may be nil.
func (c *testClient) queryArea(path string, bbox api.BoundingBox, filters object) testResponse {
	c.t.Helper()
	query := url.Values{"bbox": {fmt.Sprintf("%v,%v,%v,%v", bbox[0], bbox[1], bbox[2], bbox[3])}}
	if filters != nil {
		encodedFilters, err := json.Marshal(filters)
		require.NoError(c.t, err)
		query.Set("filters", string(encodedFilters))
	}
	return c.get(path + "?" + query.Encode())
}

// searchListingIDs returns the ids that the map shows, newest first.
func (c *testClient) searchListingIDs(bbox api.BoundingBox, filters object) []uuid.UUID {
	c.t.Helper()
	listingIDs := []uuid.UUID{}
	for _, summary := range decodeBody[api.SearchResult](c.queryArea("/listings", bbox, filters)).Listings {
		listingIDs = append(listingIDs, summary.ID)
	}
	return listingIDs
}

// copyListing inserts copyCount copies of source, each published one second before the last.
func (s *testServer) copyListing(source api.Listing, copyCount int) {
	s.t.Helper()
	_, err := s.Services.Pool.Exec(s.t.Context(), `
		INSERT INTO listings
		SELECT duplicate.* FROM listings, generate_series(1, $2) AS number, jsonb_populate_record(listings,
			jsonb_build_object('id', gen_random_uuid(), 'published_at', published_at - number * interval '1 second')) AS duplicate
		WHERE listings.id = $1`, source.ID, copyCount)
	require.NoError(s.t, err)
}

// buildSearchInput returns an unfiltered search of Bengaluru with alerts on, with overrides applied.
func buildSearchInput(overrides object) object {
	input := object{"name": "Bengaluru homes", "bbox": bengaluruBounds, "filters": object{}, "alertsOn": true}
	maps.Copy(input, overrides)
	return input
}

// saveSearch creates buildSearchInput(overrides).
func (c *testClient) saveSearch(overrides object) api.SavedSearch {
	c.t.Helper()
	return decodeBody[api.SavedSearch](c.put("/searches/"+uuid.NewString(), buildSearchInput(overrides)))
}

// copySearch inserts copyCount copies of source, past the limit for one user.
func (s *testServer) copySearch(source api.SavedSearch, copyCount int) {
	s.t.Helper()
	_, err := s.Services.Pool.Exec(s.t.Context(), `
		INSERT INTO saved_searches
		SELECT duplicate.* FROM saved_searches, generate_series(1, $2) AS number,
			jsonb_populate_record(saved_searches, jsonb_build_object('id', gen_random_uuid(), 'name', number::text)) AS duplicate
		WHERE saved_searches.id = $1`, source.ID, copyCount)
	require.NoError(s.t, err)
}

func (c *testClient) listSavedSearches() []api.SavedSearch {
	c.t.Helper()
	return decodeBody[api.SavedSearchList](c.get("/searches")).Searches
}

func buildSearchPath(saved api.SavedSearch) string {
	return "/searches/" + saved.ID.String()
}

// deliverAlerts runs the alert and delivery jobs, and returns every notification that recipient has been sent.
func (s *testServer) deliverAlerts(recipient *testClient) []api.Notification {
	s.t.Helper()
	s.runJob("send-alerts")
	s.runJob("deliver-notifications")
	return s.Pushes.ListSent(recipient.user.ID)
}
