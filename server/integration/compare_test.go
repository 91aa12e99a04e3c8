package integration

import (
	"cmp"
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/internal/geocode"
)

const twoBedroomFlats = "type=flat&bedrooms=2"

// compareLocalities takes the query string of the home's type and size in homeQuery.
func (c *testClient) compareLocalities(locality, homeQuery string) []api.LocalityRents {
	c.t.Helper()
	return decodeBody[api.LocalityComparison](c.get("/compare?locality=" + url.QueryEscape(locality) + "&" + homeQuery)).Localities
}

// getDefaultLocality returns the locality of the default listing.
func (s *testServer) getDefaultLocality() geocode.Place {
	return s.Services.Gazetteer.FindLocalities(geocode.Point{Lat: hsrLayoutLat, Lng: hsrLayoutLng})[0]
}

func listLocalityIDs(rows []api.LocalityRents) []string {
	var localityIDs []string
	for _, row := range rows {
		localityIDs = append(localityIDs, row.ID)
	}
	return localityIDs
}

func TestCompareReportsMedianCountAndRange(t *testing.T) {
	server := startServer(t)
	owner, locality := server.signIn("Owner"), server.getDefaultLocality()
	owner.publishAtRents(nil, 15_000, 18_000, 30_000)

	actual := server.newAnonymousClient().compareLocalities(locality.ID, twoBedroomFlats)[0]

	assert.Equal(t, api.LocalityRents{
		ID: locality.ID, Name: locality.Name, City: locality.City, Lat: locality.Lat, Lng: locality.Lng,
		MedianRent: new(18_000), ListingCount: 3, MinRent: new(15_000), MaxRent: new(30_000),
	}, actual)
}

func TestCompareRoundsMeanOfMiddleRentsHalfUp(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	owner.publishAtRents(nil, 10_000, 18_000, 18_001, 30_000)

	assert.Equal(t, new(18_001), owner.compareLocalities(server.getDefaultLocality().ID, twoBedroomFlats)[0].MedianRent)
}

func TestCompareWithholdsOnlyTheMedianBelowThreeListings(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	owner.publishAtRents(nil, 15_000, 18_000)

	actual := owner.compareLocalities(server.getDefaultLocality().ID, twoBedroomFlats)[0]

	assert.Nil(t, actual.MedianRent)
	assert.Equal(t, []int{2, 15_000, 18_000}, []int{actual.ListingCount, *actual.MinRent, *actual.MaxRent})
}

func TestCompareIgnoresPausedListings(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	owner.post(buildListingPath(owner.publishListing(nil))+"/pause", nil).requireStatus(http.StatusOK)

	actual := owner.compareLocalities(server.getDefaultLocality().ID, twoBedroomFlats)[0]

	assert.Zero(t, actual.ListingCount)
	assert.Nil(t, actual.MinRent)
}

func TestCompareGroupsByTypeAndSize(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	for _, overrides := range filterFixtures {
		owner.publishListing(overrides)
	}

	for homeQuery, expectedRange := range map[string][]int{
		"type=flat":            {9_000, 20_000},
		"type=flat&bedrooms=1": {15_000, 15_000},
		"type=flat&bedrooms=1&isRoomKitchen=true": {9_000, 9_000},
		"type=flat&isRoomKitchen=true":            {9_000, 9_000},
		"type=flat&bedrooms=2&sharingCount=2":     {20_000, 20_000},
		"type=villa&bedrooms=4":                   {90_000, 1_000_000},
		"type=pg&bedrooms=2":                      {5_000, 9_500},
		"type=pg&sharingCount=2":                  {9_500, 9_500},
		"type=pg&sharingCount=4":                  {5_000, 5_000},
	} {
		actual := owner.compareLocalities(server.getDefaultLocality().ID, homeQuery)[0]
		require.Positive(t, actual.ListingCount, homeQuery)
		assert.Equal(t, expectedRange, []int{*actual.MinRent, *actual.MaxRent}, homeQuery)
	}
}

func TestCompareListsTheFourNearestLocalities(t *testing.T) {
	server := startServer(t)
	locality := server.getDefaultLocality()
	neighbors := server.Services.Gazetteer.FindNeighbors(locality, 10_000)

	rows := server.newAnonymousClient().compareLocalities(locality.ID, twoBedroomFlats)

	assert.Equal(t, []string{locality.ID, neighbors[0].ID, neighbors[1].ID, neighbors[2].ID, neighbors[3].ID}, listLocalityIDs(rows))
	assert.Positive(t, rows[1].DistanceMeters)
	assert.True(t, slices.IsSortedFunc(rows, func(a, b api.LocalityRents) int { return cmp.Compare(a.DistanceMeters, b.DistanceMeters) }))
}

func TestComparePrefersLocalitiesWithListingsWithin10Kilometers(t *testing.T) {
	server := startServer(t)
	owner, locality := server.signIn("Owner"), server.getDefaultLocality()
	neighbors := server.Services.Gazetteer.FindNeighbors(locality, 20_000)
	inRangeCount := len(server.Services.Gazetteer.FindNeighbors(locality, 10_000))
	lastInRange, firstOutOfRange := neighbors[inRangeCount-1], neighbors[inRangeCount]
	for _, place := range []geocode.Place{lastInRange, firstOutOfRange} {
		owner.publishListing(object{"lat": place.Lat, "lng": place.Lng, "localityId": place.ID})
	}

	rows := owner.compareLocalities(locality.ID, twoBedroomFlats)

	assert.Equal(t, []string{locality.ID, neighbors[0].ID, neighbors[1].ID, neighbors[2].ID, lastInRange.ID}, listLocalityIDs(rows))
}

func TestCompareResolvesATypedName(t *testing.T) {
	rows := startServer(t).newAnonymousClient().compareLocalities("koramangla", twoBedroomFlats)

	assert.Equal(t, "koramangala-bengaluru", rows[0].ID)
}

func TestCompareResolvesALandmarkToItsLocality(t *testing.T) {
	server := startServer(t)
	gazetteer := server.Services.Gazetteer
	places := gazetteer.ListPlaces()
	landmark := places[slices.IndexFunc(places, func(place geocode.Place) bool { return place.Kind == api.PlaceKindLandmark })]

	rows := server.newAnonymousClient().compareLocalities(landmark.ID, twoBedroomFlats)

	assert.Equal(t, gazetteer.FindLocalities(landmark.GetPoint())[0].ID, rows[0].ID)
}

func TestCompareOfUnknownPlaceIsNotFound(t *testing.T) {
	body := startServer(t).newAnonymousClient().get("/compare?locality=zzqqxxzz&type=flat").requireError(http.StatusNotFound)

	assert.Equal(t, "Couldn't find that place", body.Message)
}

func TestSimilarMedianRentNeedsThreeOtherSimilarHomes(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	path := buildListingPath(owner.publishListing(object{"rent": 90_000}))
	owner.publishAtRents(nil, 15_000, 18_000)
	owner.publishAtRents(object{"bedrooms": 3}, 40_000)
	assert.Nil(t, decodeBody[api.Listing](owner.get(path)).SimilarMedianRent)

	owner.publishAtRents(nil, 30_000)

	assert.Equal(t, new(18_000), decodeBody[api.Listing](owner.get(path)).SimilarMedianRent)
}
