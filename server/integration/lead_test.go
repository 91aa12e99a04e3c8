package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

func TestLeadShowsRenterAndFirstMessage(t *testing.T) {
	thread := startServer(t).createThread()
	thread.renter.sendMessage(thread, "Can I visit today?")

	actual := thread.owner.listLeads()[0]

	require.Equal(t, thread.id, actual.ConversationID)
	require.Equal(t, thread.listing.ID, actual.Listing.ID)
	require.Equal(t, "Ravi", actual.RenterName)
	require.Equal(t, "Is it available?", *actual.FirstMessage)
	require.Equal(t, api.LeadStatusNew, actual.Status)
}

func TestOwnerReplyMovesLeadToContacted(t *testing.T) {
	thread := startServer(t).createThread()

	thread.owner.sendMessage(thread, "Yes")

	require.Equal(t, api.LeadStatusContacted, thread.owner.listLeads()[0].Status)
}

func TestOwnerReplyLeavesLeadClosed(t *testing.T) {
	thread := startServer(t).createThread()
	thread.owner.patch(thread.path, object{"leadStatus": "closed"}).requireStatus(http.StatusOK)

	thread.owner.sendMessage(thread, "It has been taken")

	require.Equal(t, api.LeadStatusClosed, *thread.owner.getConversation(thread).LeadStatus)
}

func TestRenterCannotSeeLeadStatus(t *testing.T) {
	thread := startServer(t).createThread()

	require.Nil(t, thread.renter.getConversation(thread).LeadStatus)
	require.Empty(t, thread.renter.listLeads())
}

func TestRenterCannotSetLeadStatus(t *testing.T) {
	thread := startServer(t).createThread()

	thread.renter.patch(thread.path, object{"leadStatus": "closed"}).requireStatus(http.StatusForbidden)

	require.Equal(t, api.LeadStatusNew, thread.owner.listLeads()[0].Status)
}

func TestLeadsFilterByListing(t *testing.T) {
	thread := startServer(t).createThread()
	thread.renter.createThreadWith(thread.owner)

	actual := decodeBody[api.LeadPage](thread.owner.get("/leads?listingId=" + thread.listing.ID.String())).Leads

	require.Len(t, actual, 1)
	require.Equal(t, thread.id, actual[0].ConversationID)
}

func TestLeadListingsCountLeadsWithLatestLeadFirst(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	thread.renter.createThreadWith(thread.owner)
	thread.owner.sendMessage(thread, "Yes")
	server.signIn("Kiran").postFirstMessage(thread.listing, buildMessage("Hello")).requireStatus(http.StatusOK)

	actual := decodeBody[api.LeadListingPage](thread.owner.get("/leads/listings")).Listings

	require.Len(t, actual, 2)
	require.Equal(t, thread.listing.ID, actual[0].Listing.ID)
	require.Equal(t, 2, actual[0].LeadCount)
	require.Equal(t, 1, actual[0].NewLeadCount)
}
