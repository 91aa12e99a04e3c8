package integration

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

func requireOneLead(t *testing.T, owner *testClient, listing api.Listing) {
	t.Helper()
	require.Len(t, owner.listLeads(), 1)
	require.Equal(t, 1, decodeBody[api.ListingStats](owner.get(buildListingPath(listing)+"/stats")).Leads)
}

func TestFirstMessageCreatesConversationAndLead(t *testing.T) {
	thread := startServer(t).createThread()

	actual := thread.renter.getConversation(thread)

	require.Equal(t, "Meera", actual.CounterpartName)
	require.Equal(t, api.ConversationStateOpen, actual.State)
	require.Equal(t, thread.listing.ID, actual.Listing.ID)
	require.True(t, actual.IsListingAvailable)
	require.Equal(t, "Is it available?", actual.LastMessage.Text)
	require.Equal(t, 1, actual.LastMessage.Sequence)
	requireOneLead(t, thread.owner, thread.listing)
}

func TestSecondStartContinuesConversation(t *testing.T) {
	thread := startServer(t).createThread()

	actual := decodeBody[api.Conversation](thread.renter.postFirstMessage(thread.listing, buildMessage("Can I visit today?")))

	require.Equal(t, thread.id, actual.ID)
	require.Equal(t, []string{"Is it available?", "Can I visit today?"}, thread.owner.listMessageTexts(thread))
	requireOneLead(t, thread.owner, thread.listing)
}

func TestFirstMessageRepeatedAfterLostResponseCountsOnce(t *testing.T) {
	server := startServer(t)
	owner, renter := server.signIn("Meera"), server.signIn("Ravi")
	listing, message := owner.publishListing(nil), buildMessage("Is it available?")
	expected := decodeBody[api.Conversation](renter.postFirstMessage(listing, message))

	actual := decodeBody[api.Conversation](renter.postFirstMessage(listing, message))

	require.Equal(t, expected, actual)
	require.Equal(t, 1, owner.getBadges().UnreadMessageCount)
	requireOneLead(t, owner, listing)
}

func TestFirstMessageRetrySucceedsAfterListingIsRemoved(t *testing.T) {
	server := startServer(t)
	owner, renter := server.signIn("Meera"), server.signIn("Ravi")
	listing, message := owner.publishListing(nil), buildMessage("Is it available?")
	expected := decodeBody[api.Conversation](renter.postFirstMessage(listing, message))
	owner.delete(buildListingPath(listing)).requireStatus(http.StatusNoContent)

	actual := decodeBody[api.Conversation](renter.postFirstMessage(listing, message))

	require.Equal(t, expected.LastMessage, actual.LastMessage)
}

func TestSimultaneousFirstMessagesCreateOneConversation(t *testing.T) {
	server := startServer(t)
	owner, renter := server.signIn("Meera"), server.signIn("Ravi")
	listing := owner.publishListing(nil)

	responses := sendSimultaneously(10, func(int) testResponse { return renter.postFirstMessage(listing, buildMessage("Hello")) })

	conversations := owner.listConversations()
	require.Len(t, conversations, 1)
	require.Equal(t, 10, conversations[0].LastMessage.Sequence)
	for _, response := range responses {
		require.Equal(t, conversations[0].ID, decodeBody[api.Conversation](response).ID)
	}
	requireOneLead(t, owner, listing)
}

func TestSimultaneousCopiesOfFirstMessageAreStoredOnce(t *testing.T) {
	server := startServer(t)
	owner, renter := server.signIn("Meera"), server.signIn("Ravi")
	listing, message := owner.publishListing(nil), buildMessage("Hello")

	responses := sendSimultaneously(10, func(int) testResponse { return renter.postFirstMessage(listing, message) })

	for _, response := range responses {
		require.Equal(t, 1, decodeBody[api.Conversation](response).LastMessage.Sequence)
	}
	requireOneLead(t, owner, listing)
}

func TestRefusedFirstMessageCreatesNothing(t *testing.T) {
	server := startServer(t)
	owner, renter := server.signIn("Meera"), server.signIn("Ravi")

	renter.postFirstMessage(owner.publishListing(nil), buildMessage("  ")).requireStatus(http.StatusBadRequest)

	require.Empty(t, renter.listConversations())
	require.Empty(t, owner.listLeads())
}

func TestOwnerCannotMessageOwnListing(t *testing.T) {
	owner := startServer(t).signIn("Meera")

	actual := owner.postFirstMessage(owner.publishListing(nil), buildMessage("Hello")).requireError(http.StatusConflict)

	require.Equal(t, "own_listing", actual.Code)
}

func TestUnavailableListingTakesNoNewConversation(t *testing.T) {
	server := startServer(t)
	owner, renter := server.signIn("Meera"), server.signIn("Ravi")
	listing := owner.publishListing(nil)
	owner.post(buildListingPath(listing)+"/pause", nil).requireStatus(http.StatusOK)

	actual := renter.postFirstMessage(listing, buildMessage("Hello")).requireError(http.StatusConflict)

	require.Equal(t, "listing_unavailable", actual.Code)
}

func TestMessageAboutDraftIsAnsweredLikeUnknownListing(t *testing.T) {
	server := startServer(t)
	draft, renter := server.signIn("Meera").saveDraft(object{}), server.signIn("Ravi")
	expected := renter.postFirstMessage(api.Listing{ID: uuid.New()}, buildMessage("Hello")).requireError(http.StatusNotFound)

	actual := renter.postFirstMessage(draft, buildMessage("Hello")).requireError(http.StatusNotFound)

	require.Equal(t, expected, actual)
}

func TestThreadContinuesAfterListingIsRemoved(t *testing.T) {
	thread := startServer(t).createThread()
	thread.owner.delete(buildListingPath(thread.listing)).requireStatus(http.StatusNoContent)

	thread.renter.sendMessage(thread, "Do you have another flat?")

	actual := thread.renter.getConversation(thread)
	require.False(t, actual.IsListingAvailable)
	require.Equal(t, thread.listing.ID, actual.Listing.ID)
}
