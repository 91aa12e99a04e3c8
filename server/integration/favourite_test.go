package integration

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/internal/pagination"
)

func buildFavouritePath(listing api.Listing) string {
	return "/favourites/" + listing.ID.String()
}

func (c *testClient) addFavourite(listing api.Listing) {
	c.t.Helper()
	c.put(buildFavouritePath(listing), nil).requireStatus(http.StatusNoContent)
}

func (c *testClient) listFavourites() []api.Favourite {
	c.t.Helper()
	return decodeBody[api.FavouritePage](c.get("/favourites")).Favourites
}

// fillFavourites gives the renter favouriteCount favourites, which are copies of the scenario's listing.
func (s counterScenario) fillFavourites(favouriteCount int) {
	s.server.t.Helper()
	s.server.copyListing(s.listing, favouriteCount)
	_, err := s.server.Services.Pool.Exec(s.server.t.Context(),
		`INSERT INTO favourites SELECT $1, id, published_at FROM listings WHERE id <> $2`, s.renter.user.ID, s.listing.ID)
	require.NoError(s.server.t, err)
}

func TestFavouritesAreListedNewestFirst(t *testing.T) {
	scenario := startCounterScenario(t)
	other := scenario.owner.publishListing(nil)
	scenario.renter.addFavourite(other)
	scenario.renter.addFavourite(scenario.listing)

	actual := scenario.renter.listFavourites()

	expected := []uuid.UUID{scenario.listing.ID, other.ID}
	require.Equal(t, expected, []uuid.UUID{actual[0].Listing.ID, actual[1].Listing.ID})
	require.Equal(t, expected, decodeBody[api.FavouriteIds](scenario.renter.get("/favourites/ids")).ListingIds)
}

func TestAvailableFavouriteCarriesPublicDetails(t *testing.T) {
	scenario := startCounterScenario(t)
	scenario.renter.addFavourite(scenario.listing)

	actual := scenario.renter.listFavourites()[0]

	require.True(t, actual.IsAvailable)
	require.Equal(t, scenario.listing.Photos, actual.Details.Photos)
	require.Nil(t, actual.Details.ContactPhone)
}

func TestInactiveFavouriteKeepsOnlyItsSummary(t *testing.T) {
	scenario := startCounterScenario(t)
	paused, deleted := scenario.owner.publishListing(nil), scenario.owner.publishListing(nil)
	for _, listing := range []api.Listing{scenario.listing, paused, deleted} {
		scenario.renter.addFavourite(listing)
	}
	scenario.owner.applyAction(paused, "pause")
	scenario.owner.delete(buildListingPath(deleted)).requireStatus(http.StatusNoContent)
	scenario.server.Clock.Advance(31 * dayLength)
	scenario.server.runJob("expire-listings")

	actual := scenario.renter.listFavourites()

	require.Len(t, actual, 3)
	for _, favourite := range actual {
		require.False(t, favourite.IsAvailable)
		require.Nil(t, favourite.Details)
		require.Equal(t, "HSR Layout", favourite.Listing.LocalityName)
	}
}

func TestRepeatedFavouriteAddsOneSave(t *testing.T) {
	scenario := startCounterScenario(t)

	responses := sendSimultaneously(5, func(int) testResponse { return scenario.renter.put(buildFavouritePath(scenario.listing), nil) })

	for _, response := range responses {
		response.requireStatus(http.StatusNoContent)
	}
	require.Equal(t, 1, scenario.getStats().Saves)
}

func TestRemovingFavouriteKeepsTheSave(t *testing.T) {
	scenario := startCounterScenario(t)
	scenario.renter.addFavourite(scenario.listing)

	scenario.renter.delete(buildFavouritePath(scenario.listing)).requireStatus(http.StatusNoContent)

	require.JSONEq(t, `{"listingIds": []}`, string(scenario.renter.get("/favourites/ids").body))
	require.Equal(t, 1, scenario.getStats().Saves)
}

func TestFavouritesArePrivate(t *testing.T) {
	scenario := startCounterScenario(t)
	scenario.renter.addFavourite(scenario.listing)

	scenario.owner.delete(buildFavouritePath(scenario.listing)).requireStatus(http.StatusNoContent)

	require.Empty(t, scenario.owner.listFavourites())
	require.Len(t, scenario.renter.listFavourites(), 1)
}

func TestInactiveListingCannotBecomeFavourite(t *testing.T) {
	scenario := startCounterScenario(t)
	for _, status := range []api.ListingStatus{"draft", "paused", "removed"} {
		inactive := scenario.server.createListingWithStatus(scenario.owner, status)

		scenario.renter.put(buildFavouritePath(inactive), nil).requireError(http.StatusNotFound)
	}
}

func TestFavouritesArePaginated(t *testing.T) {
	scenario := startCounterScenario(t)
	scenario.fillFavourites(pagination.PageSize + 1)

	firstPage := decodeBody[api.FavouritePage](scenario.renter.get("/favourites"))
	lastPage := decodeBody[api.FavouritePage](scenario.renter.get("/favourites?cursor=" + *firstPage.NextCursor))

	require.Len(t, firstPage.Favourites, pagination.PageSize)
	require.Len(t, lastPage.Favourites, 1)
	require.NotContains(t, firstPage.Favourites, lastPage.Favourites[0])
}

func TestFavouriteBeyond1000IsRefused(t *testing.T) {
	scenario := startCounterScenario(t)
	scenario.fillFavourites(1000)

	actual := scenario.renter.put(buildFavouritePath(scenario.listing), nil).requireError(http.StatusConflict)

	require.Equal(t, "favourite_limit", actual.Code)
}
