package conversation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"thikana/server/api"
	"thikana/server/internal/database"
	"thikana/server/internal/listing"
	"thikana/server/internal/pagination"
)

// GetConversation returns a conversation of userID.
func (s *Service) GetConversation(ctx context.Context, userID, conversationID uuid.UUID) (api.Conversation, error) {
	conversations, err := s.loadConversations(ctx, userID, []uuid.UUID{conversationID})
	if err != nil {
		return api.Conversation{}, err
	}
	if len(conversations) == 0 {
		return api.Conversation{}, errNotFound
	}
	return conversations[0], nil
}

// ListConversations returns a page of the conversations of userID, latest message first.
func (s *Service) ListConversations(ctx context.Context, userID uuid.UUID, parameters api.ListConversationsParams) (api.ConversationPage, error) {
	cursor, err := pagination.ParseCursor(parameters.Cursor)
	if err != nil {
		return api.ConversationPage{}, err
	}
	positions, err := database.QueryAll[pagination.Cursor](ctx, s.pool, `
		SELECT last_message_at AS time, id FROM conversations
		WHERE (renter_id = $1 OR owner_id = $1) AND ($2::uuid IS NULL OR listing_id = $2) AND (last_message_at, id) < ($3, $4)
		ORDER BY last_message_at DESC, id DESC LIMIT $5`,
		userID, parameters.ListingID, cursor.Time, cursor.ID, pagination.PageSize+1)
	if err != nil {
		return api.ConversationPage{}, fmt.Errorf("list conversations: %w", err)
	}
	positions, nextCursor := pagination.TrimPage(positions, func(position pagination.Cursor) pagination.Cursor { return position })

	ids := mapSlice(positions, func(position pagination.Cursor) uuid.UUID { return position.ID })
	conversations, err := s.loadConversations(ctx, userID, ids)
	return api.ConversationPage{Conversations: conversations, NextCursor: nextCursor}, err
}

// GetBadges counts the unread messages and new leads of userID.
func (s *Service) GetBadges(ctx context.Context, userID uuid.UUID) (api.Badges, error) {
	badges, err := database.QueryOne[api.Badges](ctx, s.pool, `
		SELECT
			coalesce(sum(unread_count) FILTER (WHERE read_sequence < last_sequence), 0)::integer AS unread_message_count,
			count(*) FILTER (WHERE owner_id = $1 AND lead_status = 'new' AND listing_id IS NOT NULL) AS new_lead_count
		FROM `+threadsSQL+` WHERE user_id = $1`, userID)
	if err != nil {
		return api.Badges{}, fmt.Errorf("count badges: %w", err)
	}
	return badges, nil
}

// loadConversations returns those of ids that userID takes part in, latest message first.
func (s *Service) loadConversations(ctx context.Context, userID uuid.UUID, ids []uuid.UUID) ([]api.Conversation, error) {
	conversations, err := database.QueryAll[api.Conversation](ctx, s.pool, `
		SELECT id, listing_id, renter_id, owner_id, counterpart_name, state, last_message_at, unread_count,
			CASE WHEN owner_id = user_id THEN lead_status END AS lead_status,
			EXISTS (SELECT FROM listings WHERE listings.id = listing_id AND status = 'active') AS is_listing_available
		FROM `+threadsSQL+` WHERE user_id = $1 AND id = ANY($2)
		ORDER BY last_message_at DESC, id DESC`, userID, ids)
	if err != nil {
		return nil, fmt.Errorf("read conversations: %w", err)
	}

	var listingIDs []uuid.UUID
	for _, conversation := range conversations {
		if conversation.ListingID != nil {
			listingIDs = append(listingIDs, *conversation.ListingID)
		}
	}
	summaries, err := listing.LoadSummaries(ctx, s.pool, listingIDs)
	if err != nil {
		return nil, err
	}
	lastMessages, err := loadLastMessages(ctx, s.pool, ids)
	if err != nil {
		return nil, err
	}

	for index := range conversations {
		conversation := &conversations[index]
		conversation.LastMessage = lastMessages[conversation.ID]
		if conversation.ListingID == nil {
			continue
		}
		if summary, isFound := summaries[*conversation.ListingID]; isFound {
			conversation.Listing = &summary
		}
	}
	return conversations, nil
}
