package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/dev/sandbox"
	"thikana/server/internal/realtime"
)

// terminateListener ends the LISTEN connection to the test's own database.
func terminateListener(server *testServer) {
	server.t.Helper()
	var terminatedCount int
	err := server.Services.Pool.QueryRow(server.t.Context(), `
		SELECT count(pg_terminate_backend(pid, 5000)) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1`, realtime.ListenerApplicationName).Scan(&terminatedCount)
	require.NoError(server.t, err)
	require.Equal(server.t, 1, terminatedCount)
}

func TestMessageReachesSocketsOfBothParticipants(t *testing.T) {
	thread := startServer(t).createThread()
	sockets := []*testSocket{thread.owner.openSocket(), thread.owner.openSocket(), thread.renter.openSocket()}

	expected := thread.renter.sendMessage(thread, strings.Repeat("🏠", 1000))

	for _, socket := range sockets {
		actual := socket.requireEvent(api.SocketEventTypeMessage)
		require.Equal(t, expected, *actual.Message)
		require.Equal(t, thread.id, *actual.ConversationID)
	}
}

func TestMessageReachesSocketOnAnotherServer(t *testing.T) {
	server := startServer(t)
	otherServer := startServerWith(t, sandbox.Options{Environment: map[string]string{"DATABASE_URL": server.Config.DatabaseURL}})
	thread := server.createThread()
	remoteOwner := otherServer.newAnonymousClient()
	remoteOwner.token = thread.owner.token
	socket := remoteOwner.openSocket()

	expected := thread.renter.sendMessage(thread, "Can I visit today?")

	require.Equal(t, expected, *socket.requireEvent(api.SocketEventTypeMessage).Message)
}

func TestThirdUserSocketReceivesNothingOfThread(t *testing.T) {
	server := startServer(t)
	thread, outsider := server.createThread(), server.signIn("Kiran")
	socket := outsider.openSocket()
	thread.renter.sendMessage(thread, "My budget is 18k")
	server.runJob("deliver-notifications")
	thread.owner.blockCounterpart(thread)

	// Events arrive in order, so any leaked event would come before this one.
	ownThread := outsider.createThreadWith(thread.owner)

	require.Equal(t, ownThread.id, *socket.requireEvent(api.SocketEventTypeMessage).ConversationID)
}

func TestReadPositionAndLeadStatusReachOnlyOwnSockets(t *testing.T) {
	thread := startServer(t).createThread()
	ownerSocket, renterSocket := thread.owner.openSocket(), thread.renter.openSocket()

	thread.owner.markRead(thread, 1)
	thread.owner.patch(thread.path, object{"leadStatus": "closed"}).requireStatus(http.StatusOK)
	thread.owner.sendMessage(thread, "It has been taken")

	ownerSocket.requireEvent(api.SocketEventTypeConversation)
	ownerSocket.requireEvent(api.SocketEventTypeConversation)
	renterSocket.requireEvent(api.SocketEventTypeMessage)
}

func TestBlockReachesSocketsOfBothParticipants(t *testing.T) {
	thread := startServer(t).createThread()
	sockets := []*testSocket{thread.owner.openSocket(), thread.renter.openSocket()}

	thread.owner.blockCounterpart(thread)

	for _, socket := range sockets {
		require.Equal(t, thread.id, *socket.requireEvent(api.SocketEventTypeConversation).ConversationID)
	}
}

func TestNotificationReachesSocket(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	socket := thread.owner.openSocket()

	server.runJob("deliver-notifications")

	require.Equal(t, thread.owner.listNotifications()[0], *socket.requireEvent(api.SocketEventTypeNotification).Notification)
}

func TestSocketRefusesInvalidToken(t *testing.T) {
	socket := startServer(t).newAnonymousClient().dialSocket()

	socket.sendToken("not-a-token")

	socket.requireClose(realtime.CloseUnauthenticated)
}

func TestSocketRefusesOversizedFrame(t *testing.T) {
	socket := startServer(t).newAnonymousClient().dialSocket()

	socket.sendToken(strings.Repeat("a", 3000))

	socket.requireClose(websocket.CloseMessageTooBig)
}

func TestSocketRouteRefusesPlainRequest(t *testing.T) {
	actual := startServer(t).newAnonymousClient().get("/socket").requireError(http.StatusBadRequest)

	require.Equal(t, "websocket_required", actual.Code)
}

func TestRevocationSparesSocketOfLiveSession(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	socket := thread.owner.openSocket()

	require.NoError(t, realtime.PublishRevocation(t.Context(), server.Services.Pool, thread.owner.user.ID))
	thread.renter.sendMessage(thread, "Can I visit today?")

	socket.requireEvent(api.SocketEventTypeMessage)
}

func TestSocketIsReadyAgainAfterListenerReconnects(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	socket := thread.owner.openSocket()

	terminateListener(server)

	socket.requireEvent(api.SocketEventTypeReady)
	expected := thread.renter.sendMessage(thread, "Can I visit today?")
	require.Equal(t, expected, *socket.requireEvent(api.SocketEventTypeMessage).Message)
}

func TestRevocationMissedByListenerAppliesOnReconnect(t *testing.T) {
	server := startServer(t)
	socket := server.signIn("Meera").openSocket()
	_, err := server.Services.Pool.Exec(t.Context(), `DELETE FROM sessions`)
	require.NoError(t, err)

	terminateListener(server)

	socket.requireClose(realtime.CloseUnauthenticated)
}
