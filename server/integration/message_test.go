package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"thikana/server/api"
)

func listSequences(page api.MessagePage) []int {
	sequences := []int{}
	for _, message := range page.Messages {
		sequences = append(sequences, message.Sequence)
	}
	return sequences
}

// buildSequenceRange includes both first and last.
func buildSequenceRange(first, last int) []int {
	sequences := []int{}
	for sequence := first; sequence <= last; sequence++ {
		sequences = append(sequences, sequence)
	}
	return sequences
}

func TestRepeatedMessageReturnsStoredMessage(t *testing.T) {
	thread := startServer(t).createThread()
	message := buildMessage("Yes")
	expected := decodeBody[api.Message](thread.owner.postMessage(thread, message))

	actual := decodeBody[api.Message](thread.owner.postMessage(thread, message))

	require.Equal(t, expected, actual)
	require.Equal(t, []string{"Is it available?", "Yes"}, thread.renter.listMessageTexts(thread))
}

func TestSimultaneousMessagesLeaveNoGapInSequence(t *testing.T) {
	thread := startServer(t).createThread()
	senders := []*testClient{thread.owner, thread.renter}

	sendSimultaneously(30, func(index int) testResponse { return senders[index%2].postMessage(thread, buildMessage("Hello")) })

	actual := decodeBody[api.MessagePage](thread.owner.get(thread.path + "/messages"))
	require.Equal(t, buildSequenceRange(1, 31), listSequences(actual))
}

func TestMessageIDOfAnotherUserIsRefusedWithoutItsText(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	original := thread.renter.sendMessage(thread, "My budget is 18k")
	reused := object{"id": original.ID, "text": "Hello"}

	for _, response := range []testResponse{
		thread.owner.postMessage(thread, reused),
		server.signIn("Kiran").postFirstMessage(thread.listing, reused),
	} {
		require.Equal(t, "message_id_in_use", response.requireError(http.StatusConflict).Code)
		require.NotContains(t, string(response.body), "18k")
	}
	require.Len(t, thread.owner.listLeads(), 1)
}

func TestMessageIDOfAnotherThreadIsRefused(t *testing.T) {
	thread := startServer(t).createThread()
	otherThread := thread.renter.createThreadWith(thread.owner)
	message := buildMessage("Hello")
	thread.renter.postMessage(thread, message).requireStatus(http.StatusOK)

	thread.renter.postMessage(otherThread, message).requireStatus(http.StatusConflict)

	require.Equal(t, 2, thread.renter.sendMessage(otherThread, "Hello").Sequence)
}

func TestInvalidMessageTextIsRefused(t *testing.T) {
	thread := startServer(t).createThread()

	for _, text := range []string{"", " \n\t", "\u00a0\u200b\ufeff", "a\x00", strings.Repeat("a", 1001)} {
		thread.renter.postMessage(thread, buildMessage(text)).requireStatus(http.StatusBadRequest)
	}
}

func TestMessageTextIsStoredAsTyped(t *testing.T) {
	thread := startServer(t).createThread()

	for _, expected := range []string{"क्या यह खाली है?\n  <b>'; --", strings.Repeat("🏠", 1000)} {
		thread.renter.sendMessage(thread, expected)

		require.Equal(t, expected, thread.owner.getConversation(thread).LastMessage.Text)
	}
}

func TestMessagesArePaginatedInBothDirections(t *testing.T) {
	thread := startServer(t).createThread()
	for range 59 {
		thread.renter.sendMessage(thread, "Hello")
	}

	for query, expected := range map[string]struct {
		first, last int
		hasMore     bool
	}{
		"":           {11, 60, true},
		"?before=11": {1, 10, false},
		"?before=51": {1, 50, false},
		"?after=0":   {1, 50, true},
		"?after=10":  {11, 60, false},
		"?after=60":  {61, 60, false},
	} {
		actual := decodeBody[api.MessagePage](thread.owner.get(thread.path + "/messages" + query))

		require.Equal(t, buildSequenceRange(expected.first, expected.last), listSequences(actual), query)
		require.Equal(t, expected.hasMore, actual.HasMore, query)
	}
}

func TestMessageListRefusesBothBounds(t *testing.T) {
	thread := startServer(t).createThread()

	actual := thread.owner.get(thread.path + "/messages?before=5&after=1").requireError(http.StatusBadRequest)

	require.Contains(t, actual.FieldErrors, "after")
}

func TestThirdUserCanNeitherReadNorChangeThread(t *testing.T) {
	server := startServer(t)
	thread, outsider := server.createThread(), server.signIn("Kiran")

	for _, response := range []testResponse{
		outsider.get(thread.path),
		outsider.get(thread.path + "/messages"),
		outsider.postMessage(thread, buildMessage("Hello")),
		outsider.post(thread.path+"/read", object{"sequence": 1}),
		outsider.patch(thread.path, object{"leadStatus": "closed"}),
		outsider.put(thread.path+"/block", nil),
		outsider.delete(thread.path + "/block"),
	} {
		response.requireStatus(http.StatusNotFound)
	}
}

func TestThirdUserListsShowNothingOfThread(t *testing.T) {
	server := startServer(t)
	thread, outsider := server.createThread(), server.signIn("Kiran")
	server.runJob("deliver-notifications")
	query := "?listingId=" + thread.listing.ID.String()

	require.JSONEq(t, `{"conversations": []}`, string(outsider.get("/conversations"+query).body))
	require.JSONEq(t, `{"leads": []}`, string(outsider.get("/leads"+query).body))
	require.JSONEq(t, `{"listings": []}`, string(outsider.get("/leads/listings").body))
	require.Empty(t, outsider.listNotifications())
	require.Zero(t, outsider.getBadges())
}

func TestThreadResponsesHoldNoEmailOrPhone(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	thread.renter.patch("/me", object{"phone": "98450 12345"}).requireStatus(http.StatusOK)
	thread.owner.sendMessage(thread, "Yes")
	server.runJob("deliver-notifications")

	for _, client := range []*testClient{thread.owner, thread.renter} {
		for _, path := range []string{"/conversations", thread.path, thread.path + "/messages", "/leads", "/leads/listings", "/notifications"} {
			require.NotRegexp(t, `@example\.com|9845012345`, string(client.get(path).requireStatus(http.StatusOK).body))
		}
	}
}
