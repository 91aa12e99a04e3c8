package conversation

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
	"thikana/server/internal/notification"
	"thikana/server/internal/realtime"
	"thikana/server/internal/usertext"
)

// maxPreviewLength limits a notification's body, in code points.
const maxPreviewLength = 160

var (
	errBlankText      = apperror.NewFieldError("text", "Type a message first")
	errMessageIDInUse = apperror.New(apperror.KindConflict, "message_id_in_use", "This message could not be sent. Please type it again")

	// The refusal for `unavailable` does not say whether the other participant has blocked the sender.
	refusalByState = map[api.ConversationState]error{
		api.ConversationStateBlockedByMe:        apperror.New(apperror.KindConflict, "blocked_by_me", "You have blocked this person. Unblock them to send a message"),
		api.ConversationStateUnavailable:        apperror.New(apperror.KindConflict, "conversation_unavailable", "You cannot message this person"),
		api.ConversationStateCounterpartDeleted: apperror.New(apperror.KindConflict, "counterpart_deleted", "This person has deleted their account"),
	}
)

// SendMessage adds a message from userID to a conversation. Repeating input.ID returns the stored message.
func (s *Service) SendMessage(ctx context.Context, userID, conversationID uuid.UUID, input api.MessageInput) (api.Message, error) {
	var message api.Message
	err := s.updateThread(ctx, userID, conversationID, func(tx pgx.Tx, thread thread) (err error) {
		message, err = s.appendMessage(ctx, tx, thread, input)
		return err
	})
	return message, err
}

// appendMessage requires the thread's lock.
func (s *Service) appendMessage(ctx context.Context, tx pgx.Tx, thread thread, input api.MessageInput) (api.Message, error) {
	// A retry is answered before any refusal, since the thread may have closed after the first attempt.
	stored, err := database.QueryOne[api.Message](ctx, tx, `SELECT `+messageColumns+` FROM messages WHERE id = $1`, input.ID)
	switch {
	case err == nil && stored.ConversationID == thread.ID && stored.SenderID == thread.UserID:
		return stored, nil
	case err != nil && !errors.Is(err, pgx.ErrNoRows):
		return api.Message{}, fmt.Errorf("find message: %w", err)
	case thread.State != api.ConversationStateOpen:
		return api.Message{}, refusalByState[thread.State]
	case usertext.IsBlank(input.Text):
		return api.Message{}, errBlankText
	}

	message, err := s.storeMessage(ctx, tx, thread, input)
	if err != nil {
		return api.Message{}, err
	}
	return message, notifyParticipants(ctx, tx, message, *thread.CounterpartID)
}

func (s *Service) storeMessage(ctx context.Context, tx pgx.Tx, thread thread, input api.MessageInput) (api.Message, error) {
	message, err := database.QueryOne[api.Message](ctx, tx, `
		INSERT INTO messages (id, conversation_id, sender_id, text, sent_at, sequence) VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (id) DO NOTHING RETURNING `+messageColumns,
		input.ID, thread.ID, thread.UserID, input.Text, s.clock.Now(), thread.LastSequence+1)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Message{}, errMessageIDInUse
	}
	if err != nil {
		return api.Message{}, fmt.Errorf("insert message: %w", err)
	}

	_, err = tx.Exec(ctx, `
		UPDATE conversations SET last_sequence = $2, last_message_at = $3,
			lead_status = CASE WHEN $4 AND lead_status = 'new' THEN 'contacted' ELSE lead_status END
		WHERE id = $1`, thread.ID, message.Sequence, message.SentAt, thread.IsOwner)
	if err != nil {
		return api.Message{}, fmt.Errorf("update conversation: %w", err)
	}
	return message, nil
}

// notifyParticipants schedules the recipient's e-mail and notification, and publishes the message to both sides.
func notifyParticipants(ctx context.Context, tx pgx.Tx, message api.Message, recipientID uuid.UUID) error {
	if err := scheduleEmail(ctx, tx, message, recipientID); err != nil {
		return err
	}
	recipientThread, err := readThread(ctx, tx, recipientID, message.ConversationID)
	if err != nil {
		return err
	}
	// A thread has one pending notification, for its latest message.
	if err := notification.CancelForTarget(ctx, tx, recipientID, message.ConversationID); err != nil {
		return err
	}
	err = notification.Enqueue(ctx, tx, message.SentAt, notification.Request{
		UserID:   recipientID,
		SenderID: &message.SenderID,
		Topic:    notification.TopicMessage,
		Title:    recipientThread.CounterpartName,
		Body:     formatPreview(message.Text),
		Target:   api.NotificationTarget{Screen: api.TargetScreenConversation, ID: &message.ConversationID},
	})
	if err != nil {
		return err
	}
	return realtime.PublishMessage(ctx, tx, message.ID, message.SenderID, recipientID)
}

// formatPreview returns text on one line, cut to maxPreviewLength.
func formatPreview(text string) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= maxPreviewLength {
		return string(characters)
	}
	return string(characters[:maxPreviewLength-1]) + "…"
}
