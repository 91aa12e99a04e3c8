package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thikana/server/internal/mail"
)

const unreadEmailDelay = 2 * time.Minute

// runEmailJobAfter advances the clock, runs the job, and returns all of the recipient's e-mails about messages.
func (s *testServer) runEmailJobAfter(delay time.Duration, recipient *testClient) []mail.Message {
	s.t.Helper()
	s.Clock.Advance(delay)
	s.runJob("email-unread-messages")
	// The first e-mail holds the sign-in code.
	return s.Mailbox.ListMessages(recipient.user.Email)[1:]
}

func TestMessageIsEmailedAfterTwoUnreadMinutes(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	require.Empty(t, server.runEmailJobAfter(time.Minute, thread.owner))

	actual := server.runEmailJobAfter(time.Minute, thread.owner)

	require.Len(t, actual, 1)
	require.Equal(t, "New message from Ravi on Thikana", actual[0].Subject)
	require.Contains(t, actual[0].Text, "Is it available?")
	require.NotContains(t, actual[0].Text, thread.renter.user.Email)
}

func TestLaterMessageDoesNotPostponeEmail(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	server.Clock.Advance(time.Minute)

	thread.renter.sendMessage(thread, "Can I visit today?")

	require.Len(t, server.runEmailJobAfter(time.Minute, thread.owner), 1)
}

func TestReadMessageIsNotEmailed(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()

	thread.owner.markRead(thread, 1)

	require.Empty(t, server.runEmailJobAfter(unreadEmailDelay, thread.owner))
}

func TestPartlyReadThreadEmailsFirstUnreadMessage(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	thread.renter.sendMessage(thread, "Can I visit today?")
	thread.owner.markRead(thread, 1)

	actual := server.runEmailJobAfter(unreadEmailDelay, thread.owner)

	require.Len(t, actual, 1)
	require.Contains(t, actual[0].Text, "Can I visit today?")
}

func TestUnreadThreadIsEmailedOnce(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	server.runEmailJobAfter(unreadEmailDelay, thread.owner)

	thread.renter.sendMessage(thread, "Can I visit today?")

	require.Len(t, server.runEmailJobAfter(time.Hour, thread.owner), 1)
}

func TestThreadIsEmailedAgainAfterBeingRead(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	server.runEmailJobAfter(unreadEmailDelay, thread.owner)
	thread.owner.markRead(thread, 1)

	thread.renter.sendMessage(thread, "Can I visit today?")

	require.Len(t, server.runEmailJobAfter(unreadEmailDelay, thread.owner), 2)
}

func TestEmailSettingStopsEmail(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()

	thread.owner.patch("/me", object{"notificationSettings": object{"messageEmails": false}}).requireStatus(http.StatusOK)

	require.Empty(t, server.runEmailJobAfter(unreadEmailDelay, thread.owner))
}

func TestBlockStopsPendingEmail(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()

	thread.owner.blockCounterpart(thread)

	require.Empty(t, server.runEmailJobAfter(unreadEmailDelay, thread.owner))
}

func TestRefusedAddressDoesNotDelayOtherEmails(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	thread.owner.sendMessage(thread, "Yes")
	setStoredEmail(server, thread.owner, "refused by SMTP")

	require.Len(t, server.runEmailJobAfter(unreadEmailDelay, thread.renter), 1)
}

func TestRefusedEmailIsRetriedLater(t *testing.T) {
	server := startServer(t)
	thread := server.createThread()
	setStoredEmail(server, thread.owner, "refused by SMTP")
	server.runEmailJobAfter(unreadEmailDelay, thread.owner)
	setStoredEmail(server, thread.owner, thread.owner.user.Email)

	require.Empty(t, server.runEmailJobAfter(0, thread.owner))
	require.Len(t, server.runEmailJobAfter(time.Minute, thread.owner), 1)
}

func setStoredEmail(server *testServer, client *testClient, email string) {
	server.t.Helper()
	_, err := server.Services.Pool.Exec(server.t.Context(), `UPDATE users SET email = $2 WHERE id = $1`, client.user.ID, email)
	require.NoError(server.t, err)
}
