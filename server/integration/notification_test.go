package integration

import (
	"errors"
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"thikana/server/api"
	"thikana/server/internal/notification"
)

// enqueueNotices enqueues moderation notices for client, titled "0", "1" and so on.
func enqueueNotices(server *testServer, client *testClient, noticeCount int) {
	server.t.Helper()
	requests := make([]notification.Request, noticeCount)
	for index := range requests {
		requests[index] = notification.Request{
			UserID: client.user.ID,
			Topic:  notification.TopicModeration,
			Title:  strconv.Itoa(index),
			Target: api.NotificationTarget{Screen: api.TargetScreenMyListings},
		}
	}
	ctx := server.t.Context()
	require.NoError(server.t, pgx.BeginFunc(ctx, server.Services.Pool, func(tx pgx.Tx) error {
		return notification.Enqueue(ctx, tx, server.Clock.Now(), requests...)
	}))
}

// deliverAfter advances the clock, runs the delivery job, and returns every push sent to recipient.
func (s *testServer) deliverAfter(delay time.Duration, recipient *testClient) []api.Notification {
	s.t.Helper()
	s.Clock.Advance(delay)
	s.runJob("deliver-notifications")
	return s.Pushes.ListSent(recipient.user.ID)
}

func (c *testClient) acknowledgeNotification(id uuid.UUID) {
	c.t.Helper()
	c.post("/notifications/acknowledge", object{"ids": []uuid.UUID{id}}).requireStatus(http.StatusNoContent)
}

func TestMessageNotifiesOnlyItsRecipient(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()

	actual := server.deliverAfter(0, thread.owner)

	require.Len(t, actual, 1)
	require.Equal(t, "Ravi", actual[0].Title)
	require.Equal(t, "Is it available?", actual[0].Body)
	require.Equal(t, api.NotificationTarget{Screen: api.TargetScreenConversation, ID: &thread.id}, actual[0].Target)
	require.Empty(t, server.Pushes.ListSent(thread.renter.user.ID))
}

func TestLongMessageIsShortenedInNotification(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()

	thread.owner.sendMessage(thread, strings.Repeat("घ", 1000))

	require.Equal(t, strings.Repeat("घ", 159)+"…", server.deliverAfter(0, thread.renter)[0].Body)
}

func TestReadMessageIsNotPushed(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()

	thread.owner.markRead(thread, 1)

	require.Empty(t, server.deliverAfter(0, thread.owner))
}

func TestReadMessageLeavesNotificationList(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	server.runJob("deliver-notifications")

	thread.owner.markRead(thread, 1)

	require.Empty(t, thread.owner.listNotifications())
}

func TestThreadListsOnlyItsLatestNotification(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	server.runJob("deliver-notifications")

	thread.renter.sendMessage(thread, "Can I visit today?")
	server.runJob("deliver-notifications")

	actual := thread.owner.listNotifications()
	require.Len(t, actual, 1)
	require.Equal(t, "Can I visit today?", actual[0].Body)
}

func TestMessageSettingStopsQueuedAndLaterNotifications(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()

	thread.owner.patch("/me", object{"notificationSettings": object{"messages": false}}).requireStatus(http.StatusOK)
	thread.renter.createThreadWith(thread.owner)

	require.Empty(t, server.deliverAfter(0, thread.owner))
}

func TestGatewayFailureIsRetriedWithGrowingDelay(t *testing.T) {
	server := startServer(t)
	server.Pushes.SetFailure(errors.New("gateway is down"))
	thread := server.createThread()
	// Six failures make the next delay 160 seconds.
	for range 6 {
		server.deliverAfter(time.Hour, thread.owner)
	}
	server.Pushes.SetFailure(nil)

	require.Empty(t, server.deliverAfter(2*time.Minute, thread.owner))
	require.Len(t, server.deliverAfter(time.Minute, thread.owner), 1)
}

func TestDeliveredNotificationIsNotSentAgain(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	server.runJob("deliver-notifications")

	require.Len(t, server.deliverAfter(time.Hour, thread.owner), 1)
}

func TestRepeatedSendDoesNotRestoreAcknowledgedNotification(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	sent := server.deliverAfter(0, thread.owner)[0]
	thread.owner.acknowledgeNotification(sent.ID)

	require.NoError(t, server.Pushes.Send(t.Context(), thread.owner.user.ID, sent))

	require.Empty(t, thread.owner.listNotifications())
}

func TestOneRunDeliversSeveralBatchesInOrder(t *testing.T) {
	server := startServer(t)
	client := server.signIn("Meera")
	enqueueNotices(server, client, 501)

	actual := server.deliverAfter(0, client)

	require.Len(t, actual, 501)
	for index, sent := range actual {
		require.Equal(t, strconv.Itoa(index), sent.Title)
	}
}

func TestListHoldsOldestFiftyUnacknowledgedNotifications(t *testing.T) {
	server := startServer(t)
	client := server.signIn("Meera")
	enqueueNotices(server, client, 52)
	sent := server.deliverAfter(0, client)

	client.acknowledgeNotification(sent[0].ID)

	actual := client.listNotifications()
	require.Len(t, actual, 50)
	require.Equal(t, "1", actual[0].Title)
	require.Equal(t, "50", actual[49].Title)
}

func TestUserCannotAcknowledgeAnotherUsersNotification(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()

	thread.renter.acknowledgeNotification(server.deliverAfter(0, thread.owner)[0].ID)

	require.Len(t, thread.owner.listNotifications(), 1)
}

func TestOnlyOldNotificationsAreDeleted(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	server.deliverAfter(15*24*time.Hour, thread.owner)
	enqueueNotices(server, thread.owner, 1)
	server.runJob("deliver-notifications")

	server.runJob("delete-old-notifications")

	actual := thread.owner.listNotifications()
	require.Len(t, actual, 1)
	require.Equal(t, "0", actual[0].Title)
}

func TestMessageNotificationOvertakesQueuedBurst(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Meera")
	enqueueNotices(server, owner, 20)
	server.signIn("Ravi").createThreadWith(owner)

	actual := server.deliverAfter(0, owner)

	require.Len(t, actual, 21)
	require.Equal(t, "Is it available?", actual[0].Body)
}
