package integration

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

func TestSearchOfEmptyAreaReturnsEmptyArray(t *testing.T) {
	server := startServer(t)
	server.signIn("Owner").publishListing(nil)

	response := server.newAnonymousClient().queryArea("/listings", chennaiBounds, nil).requireStatus(http.StatusOK)

	assert.JSONEq(t, `{"listings": [], "hasMore": false}`, string(response.body))
}

func TestSearchReturnsCardFieldsToAnonymousCaller(t *testing.T) {
	server := startServer(t)
	listing := server.signIn("Owner").publishListing(object{"areaSquareFeet": 950})

	result := decodeBody[api.SearchResult](server.newAnonymousClient().queryArea("/listings", bengaluruBounds, nil))

	require.Len(t, result.Listings, 1)
	actual := result.Listings[0]
	assert.WithinDuration(t, *listing.PublishedAt, actual.PublishedAt, time.Second)
	assert.Equal(t, api.ListingSummary{
		ID: listing.ID, Type: api.PropertyTypeFlat, Bedrooms: new(2), Furnishing: api.FurnishingSemi, AreaSquareFeet: new(950),
		Rent: 20_000, Deposit: *listing.Deposit, AvailableFrom: *listing.AvailableFrom, Lat: hsrLayoutLat, Lng: hsrLayoutLng,
		LocalityName: *listing.LocalityName, City: *listing.City, CoverPhotoURL: listing.CoverPhotoURL, PublishedAt: actual.PublishedAt,
	}, actual)
}

func TestSearchReturnsOnlyActiveListings(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	owner.publishListing(nil)
	server.Clock.Advance(31 * 24 * time.Hour)
	server.runJob("expire-listings")
	owner.saveDraft(owner.buildListingInput(nil))
	owner.post(buildListingPath(owner.publishListing(nil))+"/pause", nil).requireStatus(http.StatusOK)
	owner.delete(buildListingPath(owner.publishListing(nil))).requireStatus(http.StatusNoContent)
	active := owner.publishListing(nil)

	assert.Equal(t, []uuid.UUID{active.ID}, owner.searchListingIDs(bengaluruBounds, nil))
}

func TestSearchBoundsAreInclusiveAndExact(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	owner.publishListing(nil)
	const lat, lng, offset = hsrLayoutLat, hsrLayoutLng, 1e-7

	assert.Len(t, owner.searchListingIDs(api.BoundingBox{lat, lng, lat, lng}, nil), 1)
	for _, bbox := range []api.BoundingBox{{lat + offset, 77, 14, 78}, {12, lng + offset, 14, 78}, {12, 77, lat - offset, 78}, {12, 77, 14, lng - offset}} {
		assert.Empty(t, owner.searchListingIDs(bbox, nil), "bbox %v", bbox)
	}
}

func TestSearchOf200MatchesHasNoMore(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	server.copyListing(owner.publishListing(nil), 199)

	result := decodeBody[api.SearchResult](owner.queryArea("/listings", bengaluruBounds, nil))

	assert.Len(t, result.Listings, 200)
	assert.False(t, result.HasMore)
}

func TestSearchOf201MatchesLeavesOutTheOldest(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	oldest := owner.publishListing(nil)
	server.Clock.Advance(time.Hour)
	server.copyListing(owner.publishListing(nil), 199)

	result := decodeBody[api.SearchResult](owner.queryArea("/listings", bengaluruBounds, nil))

	assert.True(t, result.HasMore)
	assert.Len(t, result.Listings, 200)
	assert.NotContains(t, owner.searchListingIDs(bengaluruBounds, nil), oldest.ID)
	assert.True(t, slices.IsSortedFunc(result.Listings, func(a, b api.ListingSummary) int { return b.PublishedAt.Compare(a.PublishedAt) }))
}

func TestSearchOrdersEqualPublishTimesByID(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	server.copyListing(owner.publishListing(nil), 249)
	_, err := server.Services.Pool.Exec(t.Context(), `UPDATE listings SET published_at = $1`, server.Clock.Now())
	require.NoError(t, err)
	var expected []uuid.UUID
	require.NoError(t, server.Services.Pool.QueryRow(t.Context(), `SELECT ARRAY(SELECT id FROM listings ORDER BY id DESC LIMIT 200)`).Scan(&expected))

	assert.Equal(t, expected, owner.searchListingIDs(bengaluruBounds, nil))
}

func TestSearchRoutesNameTheInvalidParameter(t *testing.T) {
	client := startServer(t).newAnonymousClient()
	const validBounds = "12,77,13,78"
	for _, testCase := range []struct{ name, bbox, filters, expectedField string }{
		{"south above north", "13,77,12,78", `{}`, "bbox"},
		{"west beyond east", "12,78,13,77", `{}`, "bbox"},
		{"latitude above 90", "12,77,91,78", `{}`, "bbox"},
		{"latitude below -90", "-91,77,13,78", `{}`, "bbox"},
		{"longitude above 180", "12,77,13,181", `{}`, "bbox"},
		{"three numbers", "12,77,13", `{}`, "bbox"},
		{"text", "a,b,c,d", `{}`, "bbox"},
		{"not a number", "NaN,77,13,78", `{}`, "bbox"},
		{"empty", "", `{}`, "bbox"},
		{"malformed JSON", validBounds, `{"minRent":`, "filters"},
		{"unknown filter", validBounds, `{"colour":"red"}`, "filters"},
		{"unknown type", validBounds, `{"types":["castle"]}`, "filters.types"},
		{"bedrooms above 4", validBounds, `{"bedrooms":[5]}`, "filters.bedrooms"},
		{"negative rent", validBounds, `{"minRent":-1}`, "filters.minRent"},
		{"malformed date", validBounds, `{"availableBy":"tomorrow"}`, "filters.availableBy"},
		{"impossible date", validBounds, `{"availableBy":"2030-02-31"}`, "filters"},
	} {
		for _, path := range []string{"/listings", "/listings/count", "/listings/histogram"} {
			query := url.Values{"bbox": {testCase.bbox}, "filters": {testCase.filters}}
			body := client.get(path + "?" + query.Encode()).requireError(http.StatusBadRequest)
			assert.Contains(t, body.Message, testCase.expectedField, "%s: %s", path, testCase.name)
		}
	}
}

func TestSearchRefusesMinRentAboveMaxRent(t *testing.T) {
	client := startServer(t).newAnonymousClient()

	body := client.queryArea("/listings", bengaluruBounds, object{"minRent": 20_001, "maxRent": 20_000}).requireError(http.StatusBadRequest)

	assert.Equal(t, "filters.minRent must not be greater than filters.maxRent", body.FieldErrors["filters.minRent"])
}
