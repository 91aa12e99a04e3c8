// Package mailbox is a loopback SMTP server that keeps the messages it receives in memory.
package mailbox

import (
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"regexp"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
	"github.com/jordan-wright/email"

	"thikana/server/internal/mail"
)

var codePattern = regexp.MustCompile(`code is (\d{6})`)

// Mailbox is a running SMTP server.
type Mailbox struct {
	listener net.Listener
	server   *smtp.Server
	onCode   func(recipient, code string)

	mutex    sync.Mutex
	messages map[string][]mail.Message
}

// Start listens on a free loopback port, and calls onCode for each message that holds a code.
func Start(onCode func(recipient, code string)) (*Mailbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	mailbox := &Mailbox{listener: listener, onCode: onCode, messages: map[string][]mail.Message{}}
	mailbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{mailbox: mailbox}, nil
	}))
	go func() {
		if err := mailbox.server.Serve(listener); err != nil && !errors.Is(err, smtp.ErrServerClosed) {
			slog.Error("SMTP mailbox stopped", "error", err)
		}
	}()
	return mailbox, nil
}

// GetAddress returns the server's host:port.
func (m *Mailbox) GetAddress() string {
	return m.listener.Addr().String()
}

// ListMessages returns the messages for recipient, oldest first.
func (m *Mailbox) ListMessages(recipient string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.messages[strings.ToLower(strings.TrimSpace(recipient))])
}

// FindLatestCode returns the last code sent to recipient.
func (m *Mailbox) FindLatestCode(recipient string) (string, bool) {
	for _, message := range slices.Backward(m.ListMessages(recipient)) {
		if match := codePattern.FindStringSubmatch(message.Text); match != nil {
			return match[1], true
		}
	}
	return "", false
}

// Close stops the server.
func (m *Mailbox) Close() error {
	return m.server.Close()
}

func (m *Mailbox) storeMessage(message mail.Message) {
	m.mutex.Lock()
	m.messages[message.To] = append(m.messages[message.To], message)
	m.mutex.Unlock()
	if match := codePattern.FindStringSubmatch(message.Text); match != nil {
		m.onCode(message.To, match[1])
	}
}

// session implements smtp.Session.
type session struct {
	mailbox   *Mailbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := email.NewEmailFromReader(reader)
	if err != nil {
		return err
	}
	s.mailbox.storeMessage(mail.Message{To: s.recipient, Subject: parsed.Subject, Text: string(parsed.Text)})
	return nil
}
