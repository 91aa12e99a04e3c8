package integration

import (
	"testing"

	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/internal/pagination"
)

func TestInboxListsLatestMessageFirst(t *testing.T) {
	older := startServer(t).createThread()
	newer := older.owner.createThreadWith(older.renter)

	older.owner.sendMessage(older, "Yes")

	actual := older.renter.listConversations()
	require.Len(t, actual, 2)
	require.Equal(t, older.id, actual[0].ID)
	require.Equal(t, newer.id, actual[1].ID)
}

func TestInboxFiltersByListing(t *testing.T) {
	thread := startServer(t).createThread()
	thread.renter.createThreadWith(thread.owner)

	actual := decodeBody[api.ConversationPage](thread.renter.get("/conversations?listingId=" + thread.listing.ID.String()))

	require.Len(t, actual.Conversations, 1)
	require.Equal(t, thread.id, actual.Conversations[0].ID)
}

func TestInboxAndLeadListsArePaginated(t *testing.T) {
	oldest := startServer(t).createThread()
	for range pagination.PageSize {
		oldest.renter.createThreadWith(oldest.owner)
	}

	for _, path := range []string{"/conversations", "/leads", "/leads/listings"} {
		firstPage := oldest.owner.get(path)
		cursor := decodeBody[struct{ NextCursor string }](firstPage).NextCursor
		lastPage := oldest.owner.get(path + "?cursor=" + cursor)

		require.NotContains(t, string(firstPage.body), oldest.listing.ID.String(), path)
		require.Contains(t, string(lastPage.body), oldest.listing.ID.String(), path)
		// The last page has no nextCursor, so its only property is the list.
		for _, rows := range decodeBody[map[string][]object](lastPage) {
			require.Len(t, rows, 1, path)
		}
	}
}

func TestUnreadCountExcludesOwnMessages(t *testing.T) {
	thread := startServer(t).createThread()

	thread.owner.sendMessage(thread, "Yes")
	thread.renter.sendMessage(thread, "Can I visit today?")

	require.Equal(t, 2, thread.owner.getConversation(thread).UnreadCount)
	require.Equal(t, 1, thread.renter.getConversation(thread).UnreadCount)
}

func TestReadPositionNeverMovesBack(t *testing.T) {
	thread := startServer(t).createThread()
	thread.renter.sendMessage(thread, "Can I visit today?")
	thread.renter.sendMessage(thread, "Or tomorrow?")

	thread.owner.markRead(thread, 2)
	thread.owner.markRead(thread, 1)

	require.Equal(t, 1, thread.owner.getConversation(thread).UnreadCount)
}

func TestReadPositionStopsAtLastMessage(t *testing.T) {
	thread := startServer(t).createThread()

	thread.owner.markRead(thread, 100)
	thread.renter.sendMessage(thread, "Can I visit today?")

	require.Equal(t, 1, thread.owner.getConversation(thread).UnreadCount)
}

func TestBadgesCountEveryThread(t *testing.T) {
	thread := startServer(t).createThread()
	otherThread := thread.renter.createThreadWith(thread.owner)
	thread.renter.sendMessage(thread, "Can I visit today?")
	thread.owner.sendMessage(otherThread, "Yes")

	require.Equal(t, api.Badges{UnreadMessageCount: 3, NewLeadCount: 1}, thread.owner.getBadges())
	require.Equal(t, api.Badges{UnreadMessageCount: 1}, thread.renter.getBadges())
}

func TestUserWithoutNameIsShownByRole(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	_, err := server.Services.Pool.Exec(t.Context(), `UPDATE users SET display_name = NULL`)
	require.NoError(t, err)

	require.Equal(t, "Renter", thread.owner.getConversation(thread).CounterpartName)
	require.Equal(t, "Owner", thread.renter.getConversation(thread).CounterpartName)
}
