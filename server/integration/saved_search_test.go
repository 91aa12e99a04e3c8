package integration

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

func TestSavedSearchKeepsItsAreaAndFilters(t *testing.T) {
	renter := startServer(t).signIn("Renter")
	const filters = `{"bedrooms": [4, 2], "maxRent": 30000, "parking": "two_wheeler", "availableBy": "2090-03-15"}`

	renter.saveSearch(object{"name": "  घर near\nO'Neil's ", "filters": json.RawMessage(filters)})

	actual := renter.listSavedSearches()[0]
	actualFilters, err := json.Marshal(actual.Filters)
	require.NoError(t, err)
	assert.JSONEq(t, filters, string(actualFilters))
	assert.Equal(t, "घर near O'Neil's", actual.Name)
	assert.Equal(t, bengaluruBounds, actual.Bbox)
}

func TestSavedSearchesAreListedNewestFirst(t *testing.T) {
	renter := startServer(t).signIn("Renter")
	older, newer := renter.saveSearch(nil), renter.saveSearch(nil)

	assert.Equal(t, []api.SavedSearch{newer, older}, renter.listSavedSearches())
}

func TestSavingTheSameIDReplacesTheSearch(t *testing.T) {
	renter := startServer(t).signIn("Renter")
	expected := renter.saveSearch(nil)

	renter.put(buildSearchPath(expected), buildSearchInput(object{"name": "Chennai", "bbox": chennaiBounds})).requireStatus(http.StatusOK)

	expected.Name, expected.Bbox = "Chennai", chennaiBounds
	assert.Equal(t, []api.SavedSearch{expected}, renter.listSavedSearches())
}

func TestAlertToggleChangesOnlyAlertsOn(t *testing.T) {
	renter := startServer(t).signIn("Renter")
	expected := renter.saveSearch(nil)

	actual := decodeBody[api.SavedSearch](renter.patch(buildSearchPath(expected), object{"alertsOn": false}))

	expected.AlertsOn = false
	assert.Equal(t, expected, actual)
}

func TestDeletedSearchIsNotListed(t *testing.T) {
	renter := startServer(t).signIn("Renter")

	renter.delete(buildSearchPath(renter.saveSearch(nil))).requireStatus(http.StatusNoContent)

	assert.JSONEq(t, `{"searches": []}`, string(renter.get("/searches").body))
}

func TestSavedSearchNamesTheInvalidField(t *testing.T) {
	renter := startServer(t).signIn("Renter")
	for _, testCase := range []struct {
		overrides     object
		expectedField string
	}{
		{object{"name": "   "}, "name"},
		{object{"name": "\u200b"}, "name"},
		{object{"name": strings.Repeat("a", 41)}, "name"},
		{object{"bbox": []int{13, 77, 12, 78}}, "bbox"},
		{object{"filters": object{"minRent": 2, "maxRent": 1}}, "filters.minRent"},
	} {
		body := renter.put("/searches/"+uuid.NewString(), buildSearchInput(testCase.overrides)).requireError(http.StatusBadRequest)
		assert.Contains(t, body.FieldErrors, testCase.expectedField)
	}
}

func TestSearchOfVanishingAreaKeepsTheAreaIndexWritable(t *testing.T) {
	server := startServer(t)
	saved := server.signIn("Renter").saveSearch(object{"bbox": api.BoundingBox{0, 0, 1e-200, 1e-200}})

	// This many rows split an index page.
	server.copySearch(saved, 500)

	assert.Equal(t, api.BoundingBox{0, 0, 0, 0}, saved.Bbox)
}

func TestAnotherUserCannotReachASavedSearch(t *testing.T) {
	server := startServer(t)
	renter, stranger := server.signIn("Renter"), server.signIn("Stranger")
	saved := renter.saveSearch(nil)

	stranger.put(buildSearchPath(saved), buildSearchInput(object{"name": "Mine"})).requireStatus(http.StatusNotFound)
	stranger.patch(buildSearchPath(saved), object{"alertsOn": false}).requireStatus(http.StatusNotFound)
	stranger.delete(buildSearchPath(saved)).requireStatus(http.StatusNotFound)

	assert.Empty(t, stranger.listSavedSearches())
	assert.Equal(t, []api.SavedSearch{saved}, renter.listSavedSearches())
}

func TestTwentyFirstSearchIsRefused(t *testing.T) {
	renter := startServer(t).signIn("Renter")
	for range 20 {
		renter.saveSearch(nil)
	}

	body := renter.put("/searches/"+uuid.NewString(), buildSearchInput(nil)).requireError(http.StatusConflict)

	assert.Equal(t, "You can keep up to 20 saved searches. Delete one to save another", body.Message)
}

func TestSearchCanBeReplacedAtTheLimit(t *testing.T) {
	renter := startServer(t).signIn("Renter")
	var last api.SavedSearch
	for range 20 {
		last = renter.saveSearch(nil)
	}

	renter.put(buildSearchPath(last), buildSearchInput(nil)).requireStatus(http.StatusOK)
}

func TestSimultaneousSavesStopAtTwenty(t *testing.T) {
	renter := startServer(t).signIn("Renter")

	var group sync.WaitGroup
	for range 40 {
		group.Go(func() {
			response := renter.put("/searches/"+uuid.NewString(), buildSearchInput(nil))
			assert.Contains(t, []int{http.StatusOK, http.StatusConflict}, response.status)
		})
	}
	group.Wait()

	assert.Len(t, renter.listSavedSearches(), 20)
}
