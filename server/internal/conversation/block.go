package conversation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/database"
	"thikana/server/internal/realtime"
)

// BlockCounterpart stops messages between userID and the other participant, in every thread and both ways.
func (s *Service) BlockCounterpart(ctx context.Context, userID, conversationID uuid.UUID) (api.Conversation, error) {
	return s.changeBlock(ctx, userID, conversationID, `INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING`)
}

// UnblockCounterpart lifts the block that userID set. A block by the other participant stays.
func (s *Service) UnblockCounterpart(ctx context.Context, userID, conversationID uuid.UUID) (api.Conversation, error) {
	return s.changeBlock(ctx, userID, conversationID, `DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2`)
}

// changeBlock runs statement with userID as $1 and the other participant as $2.
func (s *Service) changeBlock(ctx context.Context, userID, conversationID uuid.UUID, statement string) (api.Conversation, error) {
	err := s.updateThread(ctx, userID, conversationID, func(tx pgx.Tx, thread thread) error {
		if thread.CounterpartID == nil {
			return nil
		}
		result, err := tx.Exec(ctx, statement, userID, thread.CounterpartID)
		if err != nil {
			return fmt.Errorf("change block: %w", err)
		}
		if result.RowsAffected() == 0 {
			return nil
		}
		return publishSharedThreads(ctx, tx, userID, *thread.CounterpartID)
	})
	if err != nil {
		return api.Conversation{}, err
	}
	return s.GetConversation(ctx, userID, conversationID)
}

// publishSharedThreads publishes a change to each conversation between userID and counterpartID.
func publishSharedThreads(ctx context.Context, tx pgx.Tx, userID, counterpartID uuid.UUID) error {
	sharedThreads, err := database.QueryAll[thread](ctx, tx, `
		SELECT id FROM conversations WHERE (renter_id = $1 AND owner_id = $2) OR (renter_id = $2 AND owner_id = $1)`,
		userID, counterpartID)
	if err != nil {
		return fmt.Errorf("list shared conversations: %w", err)
	}
	for _, shared := range sharedThreads {
		if err := realtime.PublishConversationChange(ctx, tx, shared.ID, userID, counterpartID); err != nil {
			return err
		}
	}
	return nil
}
