package geocode

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

func TestFindLocalitiesGivesTheNameThatRentersUse(t *testing.T) {
	for expectedID, point := range map[string]Point{
		"indiranagar-bengaluru": {Lat: 12.9719, Lng: 77.6412},
		"madhapur-hyderabad":    {Lat: 17.4415, Lng: 78.3915},
		"bandra-west-mumbai":    {Lat: 19.0550, Lng: 72.8290},
		"vashi-navi-mumbai":     {Lat: 19.0771, Lng: 72.9986},
	} {
		localities := loadGazetteer(t).FindLocalities(point)

		require.NotEmpty(t, localities)
		assert.Equal(t, expectedID, localities[0].ID)
	}
}

func TestFindLocalitiesNeverGivesALandmark(t *testing.T) {
	gazetteer := loadGazetteer(t)
	for _, place := range gazetteer.ListPlaces() {
		if place.Kind != api.PlaceKindLandmark {
			continue
		}
		localities := gazetteer.FindLocalities(place.GetPoint())

		require.NotEmpty(t, localities, place.ID)
		assert.NotContains(t, listIDs(localities), place.ID)
	}
}

func TestFindLocalitiesGivesOnlyCuratedLocalitiesInAMetro(t *testing.T) {
	gazetteer := loadGazetteer(t)
	for _, place := range gazetteer.ListPlaces() {
		if place.IsCurated && place.Kind == api.PlaceKindLocality {
			localities := gazetteer.FindLocalities(place.GetPoint())

			assert.Equal(t, place.ID, localities[0].ID)
			assert.False(t, slices.ContainsFunc(localities, func(locality Place) bool { return !locality.IsCurated }), place.ID)
		}
	}
}

func TestFindLocalitiesOmitsACityThatHasLocalities(t *testing.T) {
	gazetteer := loadGazetteer(t)
	for _, id := range []string{"bengaluru", "jaipur"} {
		city := requirePlace(t, gazetteer, id)

		localities := gazetteer.FindLocalities(city.GetPoint())

		assert.NotContains(t, listIDs(localities), id)
		assert.Equal(t, city.Name, localities[0].City)
	}
}

func TestFindLocalitiesGivesASmallTownItself(t *testing.T) {
	localities := loadGazetteer(t).FindLocalities(Point{Lat: 32.25, Lng: 77.18})

	assert.Equal(t, "manali-kullu", localities[0].ID)
}

func TestFindLocalitiesCoversRemoteRegions(t *testing.T) {
	for name, point := range map[string]Point{
		"Leh":         {Lat: 34.16, Lng: 77.58},
		"Tawang":      {Lat: 27.59, Lng: 91.87},
		"Kavaratti":   {Lat: 10.56, Lng: 72.64},
		"Port Blair":  {Lat: 11.62, Lng: 92.72},
		"Thar Desert": {Lat: 27.2, Lng: 70.3},
	} {
		assert.NotEmpty(t, loadGazetteer(t).FindLocalities(point), name)
	}
}

func TestFindLocalitiesGivesNoneAbroadOrAtSea(t *testing.T) {
	for name, point := range map[string]Point{
		"Dhaka":         {Lat: 23.81, Lng: 90.41},
		"Kathmandu":     {Lat: 27.71, Lng: 85.32},
		"Colombo":       {Lat: 6.93, Lng: 79.86},
		"Lahore":        {Lat: 31.52, Lng: 74.35},
		"Arabian Sea":   {Lat: 15.59, Lng: 72.5},
		"Bay of Bengal": {Lat: 13, Lng: 81},
		"North Pole":    {Lat: 90, Lng: 180},
	} {
		assert.Empty(t, listIDs(loadGazetteer(t).FindLocalities(point)), name)
	}
}

func TestFindNeighborsGivesOtherCuratedLocalitiesInAMetro(t *testing.T) {
	gazetteer := loadGazetteer(t)

	neighbors := gazetteer.FindNeighbors(requirePlace(t, gazetteer, "koramangala-bengaluru"), 10_000)

	assert.Contains(t, listIDs(neighbors), "hsr-layout-bengaluru")
	assert.NotContains(t, listIDs(neighbors), "koramangala-bengaluru")
	for _, neighbor := range neighbors {
		assert.True(t, neighbor.IsCurated && neighbor.Kind == api.PlaceKindLocality, neighbor.ID)
	}
}

func TestFindNeighborsSortsByDistanceWithinTheRadius(t *testing.T) {
	gazetteer := loadGazetteer(t)
	locality := requirePlace(t, gazetteer, "gomti-nagar-lucknow")

	var distances []float64
	for _, neighbor := range gazetteer.FindNeighbors(locality, 10_000) {
		distances = append(distances, MeasureDistance(locality.GetPoint(), neighbor.GetPoint()))
	}

	require.NotEmpty(t, distances)
	assert.IsNonDecreasing(t, distances)
	assert.LessOrEqual(t, slices.Max(distances), 10_000.0)
}
