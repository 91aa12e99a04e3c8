package integration

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

func TestDraftMayBeIncompleteAndInvalid(t *testing.T) {
	owner := startServer(t).signIn("Owner")

	actual := owner.saveDraft(object{"rent": 5, "contactPhone": "984"})

	require.Equal(t, api.ListingStatusDraft, actual.Status)
	require.Equal(t, 5, *actual.Rent)
	require.Equal(t, "984", *actual.ContactPhone)
	require.Nil(t, actual.Type)
}

func TestSaveNormalisesPhone(t *testing.T) {
	actual := startServer(t).signIn("Owner").saveDraft(object{"contactPhone": "०९८४५० १२३४५"})

	require.Equal(t, "+919845012345", *actual.ContactPhone)
}

func TestSaveDerivesLocalityFromPin(t *testing.T) {
	actual := startServer(t).signIn("Owner").saveDraft(object{"lat": hsrLayoutLat, "lng": hsrLayoutLng, "localityId": "whitefield-bengaluru"})

	require.Equal(t, "hsr-layout-bengaluru", *actual.LocalityID)
	require.Equal(t, "HSR Layout", *actual.LocalityName)
	require.Equal(t, "Bengaluru", *actual.City)
	require.Regexp(t, "^tdr1.{3}$", *actual.Geohash)
}

func TestSaveKeepsChosenNearbyLocality(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	expected := decodeBody[api.PlaceList](owner.get(fmt.Sprintf("/places/reverse?lat=%v&lng=%v", hsrLayoutLat, hsrLayoutLng))).Places[1]

	actual := owner.saveDraft(object{"lat": hsrLayoutLat, "lng": hsrLayoutLng, "localityId": expected.ID})

	require.Equal(t, expected.Name, *actual.LocalityName)
}

func TestSaveClearsWholeHomeFieldsOfPG(t *testing.T) {
	actual := startServer(t).signIn("Owner").saveDraft(object{"type": "pg", "bedrooms": 1, "isRoomKitchen": true, "areaSquareFeet": 300, "sharingCount": 2})

	require.Nil(t, actual.Bedrooms)
	require.Nil(t, actual.AreaSquareFeet)
	require.False(t, actual.IsRoomKitchen)
	require.Equal(t, 2, *actual.SharingCount)
}

func TestSaveClearsPGFieldsOfWholeHome(t *testing.T) {
	actual := startServer(t).signIn("Owner").saveDraft(object{"type": "flat", "occupantGender": "women", "sharingCount": 2, "mealsIncluded": true})

	require.Nil(t, actual.OccupantGender)
	require.Nil(t, actual.SharingCount)
	require.Nil(t, actual.MealsIncluded)
}

func TestRoomKitchenNeedsOneBedroom(t *testing.T) {
	owner := startServer(t).signIn("Owner")

	require.True(t, owner.saveDraft(object{"bedrooms": 1, "isRoomKitchen": true}).IsRoomKitchen)
	require.False(t, owner.saveDraft(object{"bedrooms": 2, "isRoomKitchen": true}).IsRoomKitchen)
}

func TestRetriedCreationChangesNothing(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	input := owner.buildListingInput(object{"availableFrom": "2030-01-31", "description": " Sunny \n"})
	expected := owner.saveDraft(input)

	actual := decodeBody[api.Listing](owner.put(buildListingPath(expected), input))

	require.Equal(t, expected, actual)
}

func TestRetriedEditIncrementsVersionOnce(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	draft := owner.saveDraft(object{})
	edit := object{"version": draft.Version, "rent": 18000}
	owner.put(buildListingPath(draft), edit).requireStatus(http.StatusOK)

	actual := decodeBody[api.Listing](owner.put(buildListingPath(draft), edit))

	require.Equal(t, draft.Version+1, actual.Version)
}

func TestOnlyOneOfSimultaneousEditsIsStored(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	draft := owner.saveDraft(object{})

	responses := sendSimultaneously(6, func(index int) testResponse {
		return owner.put(buildListingPath(draft), object{"version": draft.Version, "rent": index})
	})

	storedRent := *owner.reloadListing(draft).Rent
	for index, response := range responses {
		if index == storedRent {
			response.requireStatus(http.StatusOK)
		} else {
			require.Equal(t, "version_conflict", response.requireError(http.StatusConflict).Code)
		}
	}
}

func TestLateDraftSyncLeavesPublishedListingUnchanged(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	draft := owner.saveDraft(owner.buildListingInput(nil))
	owner.applyAction(draft, "publish")

	for _, version := range []any{draft.Version, nil} {
		response := owner.put(buildListingPath(draft), owner.buildListingInput(object{"version": version, "rent": 9000}))

		require.Equal(t, "version_conflict", response.requireError(http.StatusConflict).Code)
	}
	require.Equal(t, 20000, *owner.reloadListing(draft).Rent)
}

func TestLateDraftSyncDoesNotRestoreDeletedDraft(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	draft := owner.saveDraft(object{})
	owner.delete(buildListingPath(draft)).requireStatus(http.StatusNoContent)

	actual := owner.put(buildListingPath(draft), object{"version": draft.Version, "rent": 9000}).requireError(http.StatusConflict)

	require.Equal(t, "listing_removed", actual.Code)
}

func TestEditOfActiveListingGoesLiveAndKeepsItsTerm(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	published := owner.publishListing(nil)

	owner.put(buildListingPath(published), owner.buildListingInput(object{"version": published.Version, "rent": 21000})).requireStatus(http.StatusOK)

	actual := server.newAnonymousClient().reloadListing(published)
	require.Equal(t, 21000, *actual.Rent)
	require.Equal(t, published.ExpiresAt, actual.ExpiresAt)
}

func TestInvalidEditOfPublishedListingChangesNothing(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	for _, status := range []api.ListingStatus{api.ListingStatusActive, api.ListingStatusPaused, api.ListingStatusExpired} {
		stored := server.createListingWithStatus(owner, status)
		edit := owner.buildListingInput(object{"version": stored.Version, "description": "New text", "rent": nil})

		require.Contains(t, owner.put(buildListingPath(stored), edit).requireError(http.StatusBadRequest).FieldErrors, "rent")
		require.Empty(t, owner.reloadListing(stored).Description)
	}
}

func TestFirstPhotoIsTheCover(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	first, second := owner.uploadPhoto(), owner.uploadPhoto()

	actual := owner.saveDraft(object{"photoIds": []uuid.UUID{second.ID, first.ID}})

	require.Equal(t, []string{second.URL, first.URL}, actual.Photos)
	require.Equal(t, second.URL+"/card", *actual.CoverPhotoURL)
}
