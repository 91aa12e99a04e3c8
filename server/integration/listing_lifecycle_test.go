package integration

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

// lifecycleEdges holds the source and target status of each action.
var lifecycleEdges = map[string][2]api.ListingStatus{
	"publish": {api.ListingStatusDraft, api.ListingStatusActive},
	"pause":   {api.ListingStatusActive, api.ListingStatusPaused},
	"resume":  {api.ListingStatusPaused, api.ListingStatusActive},
	"renew":   {api.ListingStatusExpired, api.ListingStatusActive},
}

var everyListingStatus = []api.ListingStatus{"draft", "active", "paused", "expired", "removed"}

func TestUnlistedTransitionIsConflict(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	for _, status := range everyListingStatus {
		stored := server.createListingWithStatus(owner, status)
		for action, edge := range lifecycleEdges {
			if !slices.Contains(edge[:], status) {
				owner.post(buildListingPath(stored)+"/"+action, nil).requireStatus(http.StatusConflict)
			}
		}
		require.Equal(t, status, owner.reloadListing(stored).Status)
	}
}

func TestRepeatedActionChangesNothing(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	for action, edge := range lifecycleEdges {
		expected := owner.applyAction(server.createListingWithStatus(owner, edge[0]), action)

		actual := owner.applyAction(expected, action)

		require.Equal(t, edge[1], actual.Status, action)
		require.Equal(t, expected.UpdatedAt, actual.UpdatedAt, action)
	}
}

func TestResumeRestoresRemainingTimeAndKeepsPublishedAt(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	published := owner.publishListing(nil)
	server.Clock.Advance(10 * dayLength)
	paused := owner.applyAction(published, "pause")
	server.Clock.Advance(40 * dayLength)
	server.runJob("expire-listings")

	actual := owner.applyAction(paused, "resume")

	require.InDelta(t, (20 * dayLength).Seconds(), *paused.RemainingSeconds, 60)
	require.InDelta(t, *paused.RemainingSeconds, *actual.RemainingSeconds, 60)
	require.Equal(t, published.PublishedAt, actual.PublishedAt)
}

func TestRenewGrants30FreshDays(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")

	actual := owner.applyAction(server.createListingWithStatus(owner, api.ListingStatusExpired), "renew")

	require.WithinDuration(t, server.Clock.Now(), *actual.PublishedAt, time.Minute)
	require.Equal(t, 30*dayLength, actual.ExpiresAt.Sub(*actual.PublishedAt))
}

func TestDeleteRemovesListingFromEveryStatus(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	for _, status := range everyListingStatus {
		stored := server.createListingWithStatus(owner, status)

		owner.delete(buildListingPath(stored)).requireStatus(http.StatusNoContent)

		require.Equal(t, api.ListingStatusRemoved, owner.reloadListing(stored).Status)
	}
}

func TestDeleteDropsPhoneDescriptionAndPhotos(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	published := owner.publishListing(object{"description": "Near the park"})

	owner.delete(buildListingPath(published)).requireStatus(http.StatusNoContent)

	actual := owner.reloadListing(published)
	require.Nil(t, actual.ContactPhone)
	require.Empty(t, actual.Description)
	require.Empty(t, actual.Photos)
}

func TestExpiryLeavesListingWithTimeLeft(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	published := owner.publishListing(nil)
	server.Clock.Advance(30*dayLength - time.Hour)

	server.runJob("expire-listings")

	require.Equal(t, api.ListingStatusActive, owner.reloadListing(published).Status)
}

func TestExpiryNotifiesEachOwnerOnce(t *testing.T) {
	server := startServer(t)
	landlord, owner := server.signIn("Landlord"), server.signIn("Owner")
	server.copyListing(landlord.publishListing(nil), 2)
	owner.publishListing(nil)
	server.Clock.Advance(30 * dayLength)

	server.runJob("expire-listings")
	server.runJob("expire-listings")

	for client, expectedTitle := range map[*testClient]string{landlord: "3 of your listings have expired", owner: "Your listing in HSR Layout has expired"} {
		actual := server.deliverAfter(0, client)
		require.Len(t, actual, 1)
		require.Equal(t, expectedTitle, actual[0].Title)
		require.Equal(t, api.TargetScreenExpiredListings, actual[0].Target.Screen)
	}
}
