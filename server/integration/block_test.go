package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

func (c *testClient) blockCounterpart(thread testThread) {
	c.t.Helper()
	c.put(thread.path+"/block", nil).requireStatus(http.StatusOK)
}

func TestBlockStopsMessagesBothWaysInEveryThread(t *testing.T) {
	thread := startServer(t).createThread()
	reversedThread := thread.owner.createThreadWith(thread.renter)

	thread.owner.blockCounterpart(thread)

	for _, blocked := range []testThread{thread, reversedThread} {
		require.Equal(t, "blocked_by_me", thread.owner.postMessage(blocked, buildMessage("Hello")).requireError(http.StatusConflict).Code)
		require.Equal(t, "conversation_unavailable", thread.renter.postMessage(blocked, buildMessage("Hello")).requireError(http.StatusConflict).Code)
	}
}

func TestBlockSetsStateForEachParticipant(t *testing.T) {
	thread := startServer(t).createThread()

	thread.owner.blockCounterpart(thread)

	require.Equal(t, api.ConversationStateBlockedByMe, thread.owner.getConversation(thread).State)
	require.Equal(t, api.ConversationStateUnavailable, thread.renter.getConversation(thread).State)
}

func TestBlockStopsNewThreadsBothWays(t *testing.T) {
	thread := startServer(t).createThread()

	thread.owner.blockCounterpart(thread)

	thread.renter.postFirstMessage(thread.owner.publishListing(nil), buildMessage("Hello")).requireStatus(http.StatusConflict)
	thread.owner.postFirstMessage(thread.renter.publishListing(nil), buildMessage("Hello")).requireStatus(http.StatusConflict)
	require.Len(t, thread.owner.listConversations(), 1)
}

func TestBlockDoesNotAffectOtherUsers(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()

	thread.owner.blockCounterpart(thread)

	server.signIn("Kiran").postFirstMessage(thread.listing, buildMessage("Hello")).requireStatus(http.StatusOK)
}

func TestMessageRetrySucceedsAfterBlock(t *testing.T) {
	thread := startServer(t).createThread()
	message := buildMessage("Can I visit today?")
	expected := decodeBody[api.Message](thread.renter.postMessage(thread, message))
	thread.owner.blockCounterpart(thread)

	actual := decodeBody[api.Message](thread.renter.postMessage(thread, message))

	require.Equal(t, expected, actual)
}

func TestOneUnblockLiftsRepeatedBlock(t *testing.T) {
	thread := startServer(t).createThread()
	thread.owner.blockCounterpart(thread)
	thread.owner.blockCounterpart(thread)

	actual := decodeBody[api.Conversation](thread.owner.delete(thread.path + "/block"))

	require.Equal(t, api.ConversationStateOpen, actual.State)
	require.Equal(t, 2, thread.renter.sendMessage(thread, "Thank you").Sequence)
}

func TestBlockedUserCannotLiftBlock(t *testing.T) {
	thread := startServer(t).createThread()
	thread.owner.blockCounterpart(thread)

	actual := decodeBody[api.Conversation](thread.renter.delete(thread.path + "/block"))

	require.Equal(t, api.ConversationStateUnavailable, actual.State)
}
