// Package mail sends plain-text e-mail over SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	netmail "net/mail"
	"net/smtp"
	"net/textproto"
	"strings"
	"time"

	"github.com/jordan-wright/email"
)

// Config names the SMTP server and the sender.
type Config struct {
	Address  string        `env:"SMTP_ADDRESS,notEmpty"`
	Username string        `env:"SMTP_USERNAME"`
	Password string        `env:"SMTP_PASSWORD"`
	From     string        `env:"SMTP_FROM,notEmpty"`
	Timeout  time.Duration `env:"SMTP_TIMEOUT" envDefault:"10s"`
}

// Message is one e-mail to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender delivers messages through one SMTP server.
type Sender struct {
	config Config
	host   string
	from   *netmail.Address
}

// NewSender validates config.
func NewSender(config Config) (*Sender, error) {
	host, _, err := net.SplitHostPort(config.Address)
	if err != nil {
		return nil, fmt.Errorf("SMTP_ADDRESS must be host:port: %w", err)
	}
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be an e-mail address: %w", err)
	}
	return &Sender{config: config, host: host, from: from}, nil
}

// Send delivers message within the configured timeout. It requires STARTTLS off loopback.
func (s *Sender) Send(ctx context.Context, message Message) error {
	content, err := (&email.Email{
		From:    s.from.String(),
		To:      []string{message.To},
		Subject: message.Subject,
		Text:    []byte(message.Text),
	}).Bytes()
	if err != nil {
		return fmt.Errorf("build message: %w", err)
	}

	deadline := time.Now().Add(s.config.Timeout)
	connection, err := (&net.Dialer{Deadline: deadline}).DialContext(ctx, "tcp", s.config.Address)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	defer connection.Close()
	defer context.AfterFunc(ctx, func() { connection.Close() })()
	if err := connection.SetDeadline(deadline); err != nil {
		return fmt.Errorf("set SMTP deadline: %w", err)
	}

	client, err := s.openSession(connection)
	if err != nil {
		return fmt.Errorf("open SMTP session: %w", err)
	}
	if err := s.transmitMessage(client, message.To, content); err != nil {
		// The server's reply can quote the recipient or the message, and errors are logged.
		if reply, ok := errors.AsType[*textproto.Error](err); ok {
			reply.Msg = "refused by the SMTP server"
		}
		return fmt.Errorf("transmit message: %w", err)
	}
	// The server has accepted the message, so a failed QUIT is not a failed send.
	if err := client.Quit(); err != nil {
		slog.Debug("close SMTP session", "error", err)
	}
	return nil
}

func (s *Sender) openSession(connection net.Conn) (*smtp.Client, error) {
	client, err := smtp.NewClient(connection, s.host)
	if err != nil {
		return nil, err
	}
	// Some relays refuse net/smtp's default name, "localhost".
	if err := client.Hello(s.from.Address[strings.LastIndex(s.from.Address, "@")+1:]); err != nil {
		return nil, err
	}
	if !connection.RemoteAddr().(*net.TCPAddr).IP.IsLoopback() {
		if isSupported, _ := client.Extension("STARTTLS"); !isSupported {
			return nil, errors.New("the server at SMTP_ADDRESS does not offer STARTTLS")
		}
		if err := client.StartTLS(&tls.Config{ServerName: s.host}); err != nil {
			return nil, err
		}
	}
	if s.config.Username == "" {
		return client, nil
	}
	return client, client.Auth(smtp.PlainAuth("", s.config.Username, s.config.Password, s.host))
}

func (s *Sender) transmitMessage(client *smtp.Client, recipient string, content []byte) error {
	if err := client.Mail(s.from.Address); err != nil {
		return err
	}
	if err := client.Rcpt(recipient); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := writer.Write(content); err != nil {
		return err
	}
	return writer.Close()
}
