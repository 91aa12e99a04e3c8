package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

// purgeClients requests the deletion of each account, and runs the purge when it is due.
func purgeClients(server *testServer, clients ...*testClient) {
	server.t.Helper()
	for _, client := range clients {
		client.post("/me/delete-request", nil).requireStatus(http.StatusNoContent)
	}
	server.Clock.Advance(29 * 24 * time.Hour)
	server.runJob("purge-accounts")
}

func TestThreadIsReadOnlyFromDeletionRequest(t *testing.T) {
	thread := startServer(t).createThread()

	thread.renter.post("/me/delete-request", nil).requireStatus(http.StatusNoContent)

	actual := thread.owner.getConversation(thread)
	require.Equal(t, "Deleted user", actual.CounterpartName)
	require.Equal(t, api.ConversationStateCounterpartDeleted, actual.State)
	require.Equal(t, "counterpart_deleted", thread.owner.postMessage(thread, buildMessage("Yes")).requireError(http.StatusConflict).Code)
}

func TestDeletionRequestHidesNotificationsFromUser(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	server.runJob("deliver-notifications")

	thread.renter.post("/me/delete-request", nil).requireStatus(http.StatusNoContent)

	require.Empty(t, thread.owner.listNotifications())
}

func TestOwnerKeepsOnlyOwnMessagesAfterRenterIsPurged(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	thread.owner.sendMessage(thread, "Yes")
	thread.renter.sendMessage(thread, "Can I visit today?")

	purgeClients(server, thread.renter)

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

	purgeClients(server, thread.renter)

	actual := thread.owner.listLeads()[0]
	require.Equal(t, "Deleted user", actual.RenterName)
	require.Nil(t, actual.FirstMessage)
}

func TestRenterKeepsOnlyOwnMessagesAfterOwnerIsPurged(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	thread.owner.sendMessage(thread, "Yes")

	purgeClients(server, thread.owner)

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
	purgeClients(server, thread.owner)

	actual := decodeBody[api.Conversation](thread.renter.postFirstMessage(thread.listing, object{"id": first.ID, "text": first.Text}))

	require.Equal(t, thread.id, actual.ID)
}

func TestPurgeDeletesNotificationsThatQuoteUser(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	server.runJob("deliver-notifications")
	thread.renter.createThreadWith(thread.owner)

	purgeClients(server, thread.renter)

	requireEmptyTable(server, "notifications")
}

func TestPurgeOfBothParticipantsDeletesConversations(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	thread.owner.createThreadWith(thread.renter)

	purgeClients(server, thread.renter, thread.owner)

	requireEmptyTable(server, "conversations")
}

func requireEmptyTable(server *testServer, table string) {
	server.t.Helper()
	var rowCount int
	require.NoError(server.t, server.Services.Pool.QueryRow(server.t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	require.Zero(server.t, rowCount, "rows in %s", table)
}
