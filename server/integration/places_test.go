package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

func (c *testClient) getPlaces(path string) []api.Place {
	return decodeBody[api.PlaceList](c.get(path).requireStatus(http.StatusOK)).Places
}

func TestPlaceSearchReturnsThePlaceMeantFirst(t *testing.T) {
	places := startServer(t).newAnonymousClient().getPlaces("/places?query=koramangla")

	require.NotEmpty(t, places)
	expected := api.Place{ID: "koramangala-bengaluru", Name: "Koramangala", City: "Bengaluru", Kind: api.PlaceKindLocality, Lat: 12.9352, Lng: 77.6245}
	assert.Equal(t, expected, places[0])
}

func TestPlaceSearchPrefersTheMapCenter(t *testing.T) {
	client := startServer(t).newAnonymousClient()

	assert.Equal(t, "Pune", client.getPlaces("/places?query=shivaji+nagar&lat=18.52&lng=73.85")[0].City)
	assert.Equal(t, "Bengaluru", client.getPlaces("/places?query=shivaji+nagar&lat=12.97&lng=77.59")[0].City)
}

func TestPlaceSearchMissIsAnEmptyList(t *testing.T) {
	assert.Equal(t, []api.Place{}, startServer(t).newAnonymousClient().getPlaces("/places?query=xqzvk"))
}

func TestReverseLookupOffersTheNearestLocalities(t *testing.T) {
	places := startServer(t).newAnonymousClient().getPlaces("/places/reverse?lat=12.912&lng=77.64")

	require.Len(t, places, 5)
	assert.Equal(t, "hsr-layout-bengaluru", places[0].ID)
}

func TestReverseLookupInDhakaIsAnEmptyList(t *testing.T) {
	assert.Equal(t, []api.Place{}, startServer(t).newAnonymousClient().getPlaces("/places/reverse?lat=23.81&lng=90.41"))
}

func TestInvalidPlaceParameterIsNamed(t *testing.T) {
	client := startServer(t).newAnonymousClient()

	for path, expectedName := range map[string]string{
		"/places?query=" + strings.Repeat("a", 121): "query",
		"/places?query=hsr&lat=NaN&lng=77":          "lat",
		"/places/reverse?lat=12":                    "lng",
		"/places/reverse?lat=91&lng=77":             "lat",
	} {
		assert.Contains(t, client.get(path).requireError(http.StatusBadRequest).Message, expectedName, path)
	}
}
