package conversation

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
	"thikana/server/internal/notification"
	"thikana/server/internal/realtime"
)

const (
	messageColumns  = `id, conversation_id, sender_id, text, sent_at, sequence`
	messagePageSize = 50
)

var errBothBounds = apperror.NewFieldError("after", "after cannot be combined with before")

// ListMessages returns a page of a conversation of userID, in ascending sequence.
func (s *Service) ListMessages(ctx context.Context, userID, conversationID uuid.UUID, parameters api.ListMessagesParams) (api.MessagePage, error) {
	if _, err := readThread(ctx, s.pool, userID, conversationID); err != nil {
		return api.MessagePage{}, err
	}

	rangeSQL, bound := `sequence < $2 ORDER BY sequence DESC`, math.MaxInt32
	switch {
	case parameters.Before != nil && parameters.After != nil:
		return api.MessagePage{}, errBothBounds
	case parameters.Before != nil:
		bound = *parameters.Before
	case parameters.After != nil:
		rangeSQL, bound = `sequence > $2 ORDER BY sequence`, *parameters.After
	}
	messages, err := database.QueryAll[api.Message](ctx, s.pool,
		`SELECT `+messageColumns+` FROM messages WHERE conversation_id = $1 AND `+rangeSQL+` LIMIT $3`,
		conversationID, bound, messagePageSize+1)
	if err != nil {
		return api.MessagePage{}, fmt.Errorf("list messages: %w", err)
	}

	page := api.MessagePage{Messages: messages[:min(len(messages), messagePageSize)], HasMore: len(messages) > messagePageSize}
	if parameters.After == nil {
		slices.Reverse(page.Messages)
	}
	return page, nil
}

// MarkRead advances the read position of userID to sequence. The position never moves back, or
// past the last message.
func (s *Service) MarkRead(ctx context.Context, userID, conversationID uuid.UUID, sequence int) error {
	return s.updateThread(ctx, userID, conversationID, func(tx pgx.Tx, thread thread) error {
		readSequence := min(sequence, thread.LastSequence)
		if readSequence <= thread.ReadSequence {
			return nil
		}

		var hasUnread bool
		err := tx.QueryRow(ctx, `
			UPDATE participants SET read_sequence = $3, email_failure_count = 0, email_due_at = $5::interval + (
				SELECT sent_at FROM messages WHERE conversation_id = $1 AND sender_id = $4 AND sequence > $3
				ORDER BY sequence LIMIT 1
			)
			WHERE conversation_id = $1 AND user_id = $2
			RETURNING email_due_at IS NOT NULL`,
			conversationID, userID, readSequence, thread.CounterpartID, emailDelay).Scan(&hasUnread)
		if err != nil {
			return fmt.Errorf("update read position: %w", err)
		}
		if !hasUnread {
			if err := notification.CancelForTarget(ctx, tx, userID, conversationID); err != nil {
				return err
			}
		}
		return realtime.PublishConversationChange(ctx, tx, conversationID, userID)
	})
}

// loadLastMessages returns the latest remaining message of each conversation, by conversation id.
func loadLastMessages(ctx context.Context, querier database.Querier, conversationIDs []uuid.UUID) (map[uuid.UUID]*api.Message, error) {
	messages, err := database.QueryAll[api.Message](ctx, querier, `
		SELECT latest.* FROM unnest($1::uuid[]) AS requested (id), LATERAL (
			SELECT `+messageColumns+` FROM messages WHERE conversation_id = requested.id ORDER BY sequence DESC LIMIT 1
		) AS latest`, conversationIDs)
	if err != nil {
		return nil, fmt.Errorf("read last messages: %w", err)
	}
	messagesByConversation := map[uuid.UUID]*api.Message{}
	for _, message := range messages {
		messagesByConversation[message.ConversationID] = &message
	}
	return messagesByConversation, nil
}
