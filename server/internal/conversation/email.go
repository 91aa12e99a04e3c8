package conversation

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"thikana/server/api"
	"thikana/server/internal/database"
	"thikana/server/internal/mail"
)

const (
	// emailDelay is how long a message stays unread before it is e-mailed.
	emailDelay          = 2 * time.Minute
	emailBatchSize      = 100
	maxConcurrentEmails = 4
	// The delay doubles with each failure, so the attempts span 8.5 hours.
	firstEmailRetryDelay = time.Minute
	maxEmailAttempts     = 10
)

const emailTextFormat = `%s sent you a message about the home in %s:

%s

Open Thikana and go to Inbox to reply. Replies to this e-mail are not delivered.

Never pay before a visit, and never scan a QR code to receive money.

You can turn these e-mails off in the notification settings, under Profile.
`

// dueEmail is a participant whose email_due_at has passed.
type dueEmail struct {
	ConversationID uuid.UUID
	UserID         uuid.UUID
	DueAt          time.Time
	FailureCount   int
	// IsRequired is false when the settings, the thread's state or an earlier e-mail rule this one out.
	IsRequired bool
	Address    string
	SenderName string
	Locality   string
	// Text is that of the first unread message.
	Text               string
	LastUnreadSequence int
}

// scheduleEmail starts the delay for recipientID, unless an earlier unread message has started it.
func scheduleEmail(ctx context.Context, tx pgx.Tx, message api.Message, recipientID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE participants SET email_due_at = $3 WHERE conversation_id = $1 AND user_id = $2 AND email_due_at IS NULL`,
		message.ConversationID, recipientID, message.SentAt.Add(emailDelay))
	if err != nil {
		return fmt.Errorf("schedule e-mail: %w", err)
	}
	return nil
}

// EmailUnreadMessages e-mails the messages that have stayed unread for emailDelay, once a thread
// until it is read. An SMTP failure is logged and retried in a later run.
func (s *Service) EmailUnreadMessages(ctx context.Context) error {
	for {
		emails, err := s.listDueEmails(ctx)
		if err != nil || len(emails) == 0 {
			return err
		}
		var group errgroup.Group
		group.SetLimit(maxConcurrentEmails)
		for _, email := range emails {
			group.Go(func() error { return s.attemptEmail(ctx, email) })
		}
		if err := group.Wait(); err != nil {
			return err
		}
	}
}

func (s *Service) listDueEmails(ctx context.Context) ([]dueEmail, error) {
	emails, err := database.QueryAll[dueEmail](ctx, s.pool, `
		SELECT due.conversation_id, due.user_id, due.email_due_at AS due_at, due.email_failure_count AS failure_count,
			users.email AS address, threads.counterpart_name AS sender_name,
			coalesce(listings.locality_name, '') AS locality,
			coalesce(unread.text, '') AS text, coalesce(unread.last_sequence, 0) AS last_unread_sequence,
			unread.text IS NOT NULL AND due.read_sequence >= due.emailed_sequence AND threads.state = 'open'
				AND users.notify_message_emails AND users.deletion_requested_at IS NULL AND users.suspended_at IS NULL AS is_required
		FROM (SELECT * FROM participants WHERE email_due_at <= $1 ORDER BY email_due_at LIMIT $2) AS due
		JOIN users ON users.id = due.user_id
		JOIN `+threadsSQL+` ON threads.id = due.conversation_id AND threads.user_id = due.user_id
		LEFT JOIN listings ON listings.id = threads.listing_id
		LEFT JOIN LATERAL (
			SELECT text, max(sequence) OVER () AS last_sequence FROM messages
			WHERE conversation_id = due.conversation_id AND sender_id = threads.counterpart_id AND sequence > due.read_sequence
			ORDER BY sequence LIMIT 1
		) AS unread ON true`, s.clock.Now(), emailBatchSize)
	if err != nil {
		return nil, fmt.Errorf("list due e-mails: %w", err)
	}
	return emails, nil
}

// attemptEmail sends email if it is required, and records the outcome.
func (s *Service) attemptEmail(ctx context.Context, email dueEmail) error {
	if !email.IsRequired {
		return s.recordEmailOutcome(ctx, email, emailOutcome{})
	}
	err := s.mailer.Send(ctx, mail.Message{
		To:      email.Address,
		Subject: "New message from " + email.SenderName + " on Thikana",
		Text:    fmt.Sprintf(emailTextFormat, email.SenderName, email.Locality, email.Text),
	})
	if err == nil {
		// The e-mail has left, so a shutdown must not lose the record of it.
		return s.recordEmailOutcome(context.WithoutCancel(ctx), email, emailOutcome{emailedSequence: email.LastUnreadSequence})
	}
	if ctx.Err() != nil {
		return ctx.Err()
	}

	slog.Warn("e-mail for an unread message failed", "user_id", email.UserID, "error", err)
	if email.FailureCount+1 >= maxEmailAttempts {
		return s.recordEmailOutcome(ctx, email, emailOutcome{})
	}
	retryAt := s.clock.Now().Add(firstEmailRetryDelay << email.FailureCount)
	return s.recordEmailOutcome(ctx, email, emailOutcome{retryAt: &retryAt, failureCount: email.FailureCount + 1})
}

// emailOutcome is the result of an attempt. The zero value drops the e-mail.
type emailOutcome struct {
	emailedSequence int
	retryAt         *time.Time
	failureCount    int
}

func (s *Service) recordEmailOutcome(ctx context.Context, email dueEmail, outcome emailOutcome) error {
	// A due time that MarkRead or a new message has set during the attempt is kept.
	_, err := s.pool.Exec(ctx, `
		UPDATE participants SET
			emailed_sequence = greatest(emailed_sequence, $4),
			email_due_at = CASE WHEN email_due_at = $3 THEN $5 ELSE email_due_at END,
			email_failure_count = $6
		WHERE conversation_id = $1 AND user_id = $2`,
		email.ConversationID, email.UserID, email.DueAt, outcome.emailedSequence, outcome.retryAt, outcome.failureCount)
	if err != nil {
		return fmt.Errorf("record e-mail outcome: %w", err)
	}
	return nil
}
