package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

func TestThreadIsReadOnlyFromDeletionRequest(t *testing.T) {
	thread := startServer(t).createThread()

	thread.renter.requestDeletion()

	actual := thread.owner.getConversation(thread)
	require.Equal(t, "Deleted user", actual.CounterpartName)
	require.Equal(t, api.ConversationStateCounterpartDeleted, actual.State)
	require.Equal(t, "counterpart_deleted", thread.owner.postMessage(thread, buildMessage("Yes")).requireError(http.StatusConflict).Code)
}

func TestDeletionRequestHidesNotificationsFromUser(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	server.runJob("deliver-notifications")

	thread.renter.requestDeletion()

	require.Empty(t, thread.owner.listNotifications())
}

func TestOwnerKeepsOnlyOwnMessagesAfterRenterIsPurged(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	thread.owner.sendMessage(thread, "Yes")
	thread.renter.sendMessage(thread, "Can I visit today?")

	server.purgeAccounts(thread.renter)

	actual := thread.owner.getConversation(thread)
	require.Equal(t, api.ConversationStateCounterpartDeleted, actual.State)
	require.Nil(t, actual.RenterID)
	require.Zero(t, actual.UnreadCount)
	require.Equal(t, "Yes", actual.LastMessage.Text)
	require.Equal(t, []string{"Yes"}, thread.owner.listMessageTexts(thread))
}

func TestLeadOutlivesPurgedRenter(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()

	server.purgeAccounts(thread.renter)

	actual := thread.owner.listLeads()[0]
	require.Equal(t, "Deleted user", actual.RenterName)
	require.Nil(t, actual.FirstMessage)
}

func TestRenterKeepsOnlyOwnMessagesAfterOwnerIsPurged(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	thread.owner.sendMessage(thread, "Yes")

	server.purgeAccounts(thread.owner)

	actual := thread.renter.listConversations()[0]
	require.Equal(t, "Deleted user", actual.CounterpartName)
	require.Nil(t, actual.OwnerID)
	require.Nil(t, actual.Listing)
	require.Equal(t, []string{"Is it available?"}, thread.renter.listMessageTexts(thread))
}

func TestFirstMessageRetrySucceedsAfterOwnerIsPurged(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	first := thread.renter.getConversation(thread).LastMessage
	server.purgeAccounts(thread.owner)

	actual := decodeBody[api.Conversation](thread.renter.postFirstMessage(thread.listing, object{"id": first.ID, "text": first.Text}))

	require.Equal(t, thread.id, actual.ID)
}

func TestPurgeDeletesNotificationsThatQuoteUser(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	server.runJob("deliver-notifications")
	thread.renter.createThreadWith(thread.owner)

	server.purgeAccounts(thread.renter)

	require.Zero(t, server.countRows(`notifications`))
}

func TestPurgeOfBothParticipantsDeletesConversations(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	thread.owner.createThreadWith(thread.renter)

	server.purgeAccounts(thread.renter, thread.owner)

	require.Zero(t, server.countRows(`conversations`))
}
