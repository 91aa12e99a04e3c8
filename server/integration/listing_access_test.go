package integration

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/internal/pagination"
)

func TestOnlyOwnerReadsInactiveListing(t *testing.T) {
	server := startServer(t)
	owner, stranger := server.signIn("Owner"), server.signIn("Stranger")
	for _, status := range []api.ListingStatus{"draft", "paused", "expired", "removed"} {
		path := buildListingPath(server.createListingWithStatus(owner, status))

		stranger.get(path).requireStatus(http.StatusNotFound)
		server.newAnonymousClient().get(path).requireStatus(http.StatusNotFound)
		stranger.get(path + "/phone").requireStatus(http.StatusNotFound)
	}
}

func TestStrangerCannotChangeListing(t *testing.T) {
	server := startServer(t)
	owner, stranger := server.signIn("Owner"), server.signIn("Stranger")
	for _, status := range []api.ListingStatus{"draft", "active", "paused", "expired"} {
		expected := server.createListingWithStatus(owner, status)
		path := buildListingPath(expected)

		stranger.put(path, stranger.buildListingInput(object{"version": expected.Version})).requireStatus(http.StatusNotFound)
		stranger.delete(path).requireStatus(http.StatusNotFound)
		for action := range lifecycleEdges {
			stranger.post(path+"/"+action, nil).requireStatus(http.StatusNotFound)
		}

		require.Equal(t, expected.UpdatedAt, owner.reloadListing(expected).UpdatedAt)
	}
}

func TestStrangerCannotAttachPhoto(t *testing.T) {
	server := startServer(t)
	foreignPhoto := server.signIn("Owner").uploadPhoto()
	stranger := server.signIn("Stranger")
	path := "/listings/" + uuid.NewString()

	actual := stranger.put(path, object{"photoIds": []uuid.UUID{foreignPhoto.ID}}).requireError(http.StatusBadRequest)

	require.Contains(t, actual.FieldErrors, "photoIds")
	stranger.get(path).requireStatus(http.StatusNotFound)
}

func TestPublicListingHoldsNoPhoneOrEmail(t *testing.T) {
	server := startServer(t)
	published := server.signIn("Owner").publishListing(nil)

	actual := string(server.signIn("Renter").get(buildListingPath(published)).requireStatus(http.StatusOK).body)

	require.NotContains(t, actual, "9845012345")
	require.NotContains(t, actual, "@example.com")
}

func TestPhoneIsRevealedWithoutSignIn(t *testing.T) {
	server := startServer(t)
	published := server.signIn("Owner").publishListing(nil)

	actual := decodeBody[api.ListingPhone](server.newAnonymousClient().get(buildListingPath(published) + "/phone"))

	require.Equal(t, "+919845012345", actual.Phone)
}

func TestHiddenPhoneIsRefused(t *testing.T) {
	server := startServer(t)
	published := server.signIn("Owner").publishListing(object{"showPhone": false})

	actual := server.signIn("Renter").get(buildListingPath(published) + "/phone").requireError(http.StatusForbidden)

	require.Equal(t, "phone_hidden", actual.Code)
}

func TestOwnedListingsAreCountedByStatus(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	for _, status := range []api.ListingStatus{"expired", "active", "active", "paused", "removed"} {
		server.createListingWithStatus(owner, status)
	}
	draft := owner.saveDraft(object{})
	server.signIn("Stranger").saveDraft(object{})

	actual := decodeBody[api.OwnedListingPage](owner.get("/me/listings?status=draft"))

	require.Equal(t, api.StatusCounts{Active: 2, Paused: 1, Draft: 1, Expired: 1}, actual.Counts)
	require.Equal(t, []api.OwnedListing{{Listing: draft}}, actual.Listings)
}

func TestOwnedListingsArePaginatedWithoutRepeats(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	server.copyListing(owner.publishListing(nil), pagination.PageSize+1)

	firstPage := decodeBody[api.OwnedListingPage](owner.get("/me/listings?status=active"))
	lastPage := decodeBody[api.OwnedListingPage](owner.get("/me/listings?status=active&cursor=" + *firstPage.NextCursor))

	distinctIDs := map[uuid.UUID]bool{}
	for _, owned := range slices.Concat(firstPage.Listings, lastPage.Listings) {
		distinctIDs[owned.Listing.ID] = true
	}
	require.Len(t, distinctIDs, pagination.PageSize+2)
	require.Len(t, lastPage.Listings, 2)
	require.Nil(t, lastPage.NextCursor)
}

func TestRequestAuthenticatedBeforeSuspensionCannotPublish(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	draft := owner.saveDraft(owner.buildListingInput(nil))
	// The session stays, so the request passes authentication as one in flight would.
	_, err := server.Services.Pool.Exec(t.Context(), `UPDATE users SET suspended_at = $1`, server.Clock.Now())
	require.NoError(t, err)

	owner.post(buildListingPath(draft)+"/publish", nil).requireError(http.StatusUnauthorized)
}
