package conversation

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
)

// threadsSQL is a FROM item with each conversation as each of its participants (user_id) sees it.
// PostgreSQL evaluates only the columns that a query uses.
const threadsSQL = `(
	SELECT conversations.*, participants.user_id, participants.read_sequence, counterpart.id AS counterpart_id,
		CASE
			WHEN counterpart.id IS NULL OR counterpart.deletion_requested_at IS NOT NULL THEN 'Deleted user'
			WHEN counterpart.id = renter_id THEN coalesce(counterpart.display_name, 'Renter')
			ELSE coalesce(counterpart.display_name, 'Owner')
		END AS counterpart_name,
		CASE
			WHEN counterpart.id IS NULL OR counterpart.deletion_requested_at IS NOT NULL THEN 'counterpart_deleted'
			WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = user_id AND blocked_id = counterpart.id) THEN 'blocked_by_me'
			WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = counterpart.id AND blocked_id = user_id) THEN 'unavailable'
			WHEN counterpart.suspended_at IS NOT NULL THEN 'unavailable'
			ELSE 'open'
		END AS state,
		(
			SELECT count(*) FROM messages
			WHERE sender_id = counterpart.id AND conversation_id = conversations.id AND sequence > read_sequence
		) AS unread_count
	FROM participants
	JOIN conversations ON conversations.id = participants.conversation_id
	LEFT JOIN users AS counterpart ON counterpart.id = CASE WHEN user_id = renter_id THEN owner_id ELSE renter_id END
) AS threads`

var errNotFound = apperror.New(apperror.KindNotFound, "conversation_not_found", "This conversation could not be found")

// thread is a conversation as the participant UserID sees it.
type thread struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// CounterpartID is nil after the other participant's purge.
	CounterpartID   *uuid.UUID
	CounterpartName string
	IsOwner         bool
	State           api.ConversationState
	ReadSequence    int
	LastSequence    int
}

// readThread returns errNotFound unless userID takes part in the conversation.
func readThread(ctx context.Context, querier database.Querier, userID, conversationID uuid.UUID) (thread, error) {
	found, err := database.QueryOne[thread](ctx, querier, `
		SELECT id, user_id, counterpart_id, counterpart_name, owner_id IS NOT DISTINCT FROM user_id AS is_owner,
			state, read_sequence, last_sequence
		FROM `+threadsSQL+` WHERE user_id = $1 AND id = $2`, userID, conversationID)
	if errors.Is(err, pgx.ErrNoRows) {
		return thread{}, errNotFound
	}
	if err != nil {
		return thread{}, fmt.Errorf("read thread: %w", err)
	}
	return found, nil
}

// lockThread is readThread under the conversation's row lock, which serialises its writes.
func lockThread(ctx context.Context, tx pgx.Tx, userID, conversationID uuid.UUID) (thread, error) {
	_, err := tx.Exec(ctx, `SELECT FROM conversations WHERE id = $2 AND $1 IN (renter_id, owner_id) FOR NO KEY UPDATE`, userID, conversationID)
	if err != nil {
		return thread{}, fmt.Errorf("lock conversation: %w", err)
	}
	return readThread(ctx, tx, userID, conversationID)
}

// updateThread runs update in a transaction that holds the conversation's lock.
func (s *Service) updateThread(ctx context.Context, userID, conversationID uuid.UUID, update func(pgx.Tx, thread) error) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		locked, err := lockThread(ctx, tx, userID, conversationID)
		if err != nil {
			return err
		}
		return update(tx, locked)
	})
}
