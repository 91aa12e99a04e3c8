package conversation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
	"thikana/server/internal/listing"
	"thikana/server/internal/pagination"
	"thikana/server/internal/realtime"
)

var errNotOwner = apperror.New(apperror.KindForbidden, "not_owner", "Only the owner can change the status of a lead")

type leadRow struct {
	api.Lead
	ListingID uuid.UUID
}

type leadListingRow struct {
	api.LeadListing
	ListingID    uuid.UUID
	LatestLeadAt time.Time
}

// UpdateLeadStatus sets the status of a lead of ownerID.
func (s *Service) UpdateLeadStatus(ctx context.Context, ownerID, conversationID uuid.UUID, status api.LeadStatus) (api.Conversation, error) {
	err := s.updateThread(ctx, ownerID, conversationID, func(tx pgx.Tx, thread thread) error {
		if !thread.IsOwner {
			return errNotOwner
		}
		if _, err := tx.Exec(ctx, `UPDATE conversations SET lead_status = $2 WHERE id = $1`, conversationID, status); err != nil {
			return fmt.Errorf("update lead status: %w", err)
		}
		return realtime.PublishConversationChange(ctx, tx, conversationID, ownerID)
	})
	if err != nil {
		return api.Conversation{}, err
	}
	return s.GetConversation(ctx, ownerID, conversationID)
}

// ListLeads returns a page of the leads of ownerID, newest first.
func (s *Service) ListLeads(ctx context.Context, ownerID uuid.UUID, parameters api.ListLeadsParams) (api.LeadPage, error) {
	cursor, err := pagination.ParseCursor(parameters.Cursor)
	if err != nil {
		return api.LeadPage{}, err
	}
	rows, err := database.QueryAll[leadRow](ctx, s.pool, `
		SELECT id AS conversation_id, listing_id, counterpart_name AS renter_name, lead_status AS status, created_at,
			(SELECT text FROM messages WHERE conversation_id = threads.id AND sequence = 1) AS first_message
		FROM `+threadsSQL+`
		WHERE user_id = $1 AND id = ANY(ARRAY(
			SELECT id FROM conversations
			WHERE owner_id = $1 AND listing_id = coalesce($2, listing_id) AND (created_at, id) < ($3, $4)
			ORDER BY created_at DESC, id DESC LIMIT $5
		))
		ORDER BY created_at DESC, id DESC`,
		ownerID, parameters.ListingID, cursor.Time, cursor.ID, pagination.PageSize+1)
	if err != nil {
		return api.LeadPage{}, fmt.Errorf("list leads: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row leadRow) pagination.Cursor {
		return pagination.Cursor{Time: row.CreatedAt, ID: row.ConversationID}
	})

	summaries, err := listing.LoadSummaries(ctx, s.pool, mapSlice(rows, func(row leadRow) uuid.UUID { return row.ListingID }))
	if err != nil {
		return api.LeadPage{}, err
	}
	leads := mapSlice(rows, func(row leadRow) api.Lead {
		row.Listing = summaries[row.ListingID]
		return row.Lead
	})
	return api.LeadPage{Leads: leads, NextCursor: nextCursor}, nil
}

// ListLeadListings returns a page of the listings of ownerID that have leads, latest lead first.
func (s *Service) ListLeadListings(ctx context.Context, ownerID uuid.UUID, encodedCursor *string) (api.LeadListingPage, error) {
	cursor, err := pagination.ParseCursor(encodedCursor)
	if err != nil {
		return api.LeadListingPage{}, err
	}
	rows, err := database.QueryAll[leadListingRow](ctx, s.pool, `
		SELECT listing_id, max(created_at) AS latest_lead_at, count(*) AS lead_count,
			count(*) FILTER (WHERE lead_status = 'new') AS new_lead_count
		FROM conversations WHERE owner_id = $1 AND listing_id IS NOT NULL
		GROUP BY listing_id HAVING (max(created_at), listing_id) < ($2, $3)
		ORDER BY latest_lead_at DESC, listing_id DESC LIMIT $4`,
		ownerID, cursor.Time, cursor.ID, pagination.PageSize+1)
	if err != nil {
		return api.LeadListingPage{}, fmt.Errorf("list listings with leads: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row leadListingRow) pagination.Cursor {
		return pagination.Cursor{Time: row.LatestLeadAt, ID: row.ListingID}
	})

	summaries, err := listing.LoadSummaries(ctx, s.pool, mapSlice(rows, func(row leadListingRow) uuid.UUID { return row.ListingID }))
	if err != nil {
		return api.LeadListingPage{}, err
	}
	listings := mapSlice(rows, func(row leadListingRow) api.LeadListing {
		row.Listing = summaries[row.ListingID]
		return row.LeadListing
	})
	return api.LeadListingPage{Listings: listings, NextCursor: nextCursor}, nil
}

// mapSlice never returns nil, so its result encodes as a JSON array.
func mapSlice[Input, Output any](inputs []Input, convert func(Input) Output) []Output {
	outputs := make([]Output, len(inputs))
	for index, input := range inputs {
		outputs[index] = convert(input)
	}
	return outputs
}
