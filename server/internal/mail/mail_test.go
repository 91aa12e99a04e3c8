package mail

import (
	"context"
	"io"
	"net"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var testMessage = Message{To: "asha@example.com", Subject: "Code", Text: "Your code is 012345"}

// refusingSession quotes the recipient in its refusal, as real servers do.
type refusingSession struct{}

func (refusingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (refusingSession) Data(io.Reader) error                 { return nil }
func (refusingSession) Reset()                               {}
func (refusingSession) Logout() error                        { return nil }

func (refusingSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	return &smtp.SMTPError{Code: 550, Message: "no mailbox for " + recipient}
}

// createSender returns a Sender and the loopback listener that it connects to.
func createSender(t *testing.T) (*Sender, net.Listener) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	sender, err := NewSender(Config{Address: listener.Addr().String(), From: "no-reply@example.com", Timeout: time.Hour})
	require.NoError(t, err)
	return sender, listener
}

func TestRefusalKeepsReplyCodeAndDropsRecipient(t *testing.T) {
	sender, listener := createSender(t)
	go smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return refusingSession{}, nil })).Serve(listener)

	actual := sender.Send(t.Context(), testMessage)

	require.ErrorContains(t, actual, "550")
	assert.NotContains(t, actual.Error(), "asha")
}

func TestCancellationEndsSendToHungServer(t *testing.T) {
	sender, _ := createSender(t)
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	assert.Error(t, sender.Send(ctx, testMessage))
}
