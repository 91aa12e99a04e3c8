package geocode

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

func loadGazetteer(t testing.TB) *Gazetteer {
	gazetteer, err := Load()
	require.NoError(t, err)
	return gazetteer
}

func requirePlace(t testing.TB, gazetteer *Gazetteer, id string) Place {
	place, isFound := gazetteer.GetPlace(id)
	require.True(t, isFound, "no place has the id %q", id)
	return place
}

func listIDs(places []Place) []string {
	var ids []string
	for _, place := range places {
		ids = append(ids, place.ID)
	}
	return ids
}

func TestGetPlaceFindsEveryPlaceByItsID(t *testing.T) {
	gazetteer := loadGazetteer(t)

	for _, expected := range gazetteer.ListPlaces() {
		if actual, _ := gazetteer.GetPlace(expected.ID); actual != expected {
			t.Fatalf("GetPlace(%q) = %v, expected %v", expected.ID, actual, expected)
		}
	}
}

func TestGetPlaceRejectsAnUnknownID(t *testing.T) {
	_, isFound := loadGazetteer(t).GetPlace("koramangala-mumbai")

	assert.False(t, isFound)
}

func TestRetiredPlaceIsFoundOnlyByItsID(t *testing.T) {
	place := Place{Place: api.Place{ID: "old-town-pune", Name: "Old Town", City: "Pune", Kind: api.PlaceKindLocality, Lat: 18.5, Lng: 73.8}}
	var data bytes.Buffer
	require.NoError(t, WriteRecords(&data, []Record{{Place: place, IsRetired: true}}))

	gazetteer, err := newGazetteer(data.Bytes())

	require.NoError(t, err)
	assert.Equal(t, place, requirePlace(t, gazetteer, place.ID))
	assert.Empty(t, gazetteer.Search("Old Town", nil))
	assert.Empty(t, gazetteer.FindLocalities(place.GetPoint()))
}
