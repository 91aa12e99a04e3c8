package conversation

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/statistics"
)

var (
	errListingUnavailable = apperror.New(apperror.KindConflict, "listing_unavailable", "This home is no longer available")
	errOwnListing         = apperror.New(apperror.KindConflict, "own_listing", "This is your own listing")
)

// StartConversation sends a message from renterID to the owner of a listing. The first one creates
// the conversation and the lead.
func (s *Service) StartConversation(ctx context.Context, renterID uuid.UUID, input api.ConversationInput) (api.Conversation, error) {
	var conversationID uuid.UUID
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		if conversationID, err = s.findOrCreateConversation(ctx, tx, renterID, input); err != nil {
			return err
		}
		thread, err := lockThread(ctx, tx, renterID, conversationID)
		if err != nil {
			return err
		}
		// A refusal rolls a new conversation back.
		if _, err := s.appendMessage(ctx, tx, thread, input.Message); err != nil {
			return err
		}
		if thread.LastSequence > 0 {
			return nil
		}
		return statistics.RecordLead(ctx, tx, input.ListingID, s.clock.Today())
	})
	if err != nil {
		return api.Conversation{}, err
	}
	return s.GetConversation(ctx, renterID, conversationID)
}

func (s *Service) findOrCreateConversation(ctx context.Context, tx pgx.Tx, renterID uuid.UUID, input api.ConversationInput) (uuid.UUID, error) {
	// The second branch answers a retry after the listing's row has been deleted.
	var conversationID uuid.UUID
	err := tx.QueryRow(ctx, `
		SELECT id FROM conversations WHERE renter_id = $1 AND listing_id = $2
		UNION ALL
		SELECT conversation_id FROM messages JOIN conversations ON conversations.id = conversation_id
		WHERE messages.id = $3 AND sender_id = $1 AND listing_id IS NULL`,
		renterID, input.ListingID, input.Message.ID).Scan(&conversationID)
	if errors.Is(err, pgx.ErrNoRows) {
		return s.createConversation(ctx, tx, renterID, input.ListingID)
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("find conversation: %w", err)
	}
	return conversationID, nil
}

func (s *Service) createConversation(ctx context.Context, tx pgx.Tx, renterID, listingID uuid.UUID) (uuid.UUID, error) {
	var ownerID uuid.UUID
	var isAvailable bool
	err := tx.QueryRow(ctx, `SELECT owner_id, status = 'active' FROM listings WHERE id = $1 AND published_at IS NOT NULL`,
		listingID).Scan(&ownerID, &isAvailable)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return uuid.Nil, apperror.ErrListingNotFound
	case err != nil:
		return uuid.Nil, fmt.Errorf("read listing: %w", err)
	case ownerID == renterID:
		return uuid.Nil, errOwnListing
	case !isAvailable:
		return uuid.Nil, errListingUnavailable
	}

	// The no-op update returns the row that a simultaneous first message has inserted.
	var conversationID uuid.UUID
	err = tx.QueryRow(ctx, `
		INSERT INTO conversations (listing_id, renter_id, owner_id, last_message_at, created_at) VALUES ($1, $2, $3, $4, $4)
		ON CONFLICT (listing_id, renter_id) DO UPDATE SET created_at = conversations.created_at
		RETURNING id`, listingID, renterID, ownerID, s.clock.Now()).Scan(&conversationID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert conversation: %w", err)
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO participants (conversation_id, user_id) VALUES ($1, $2), ($1, $3) ON CONFLICT DO NOTHING`,
		conversationID, renterID, ownerID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert participants: %w", err)
	}
	return conversationID, nil
}
