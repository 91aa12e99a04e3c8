package listing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
	"thikana/server/internal/pagination"
	"thikana/server/internal/statistics"
)

var errPhoneHidden = apperror.New(apperror.KindForbidden, "phone_hidden", "The owner prefers messages to calls")

// GetListing returns an active listing, or any listing that viewerID owns. viewerID may be uuid.Nil.
func (s *Service) GetListing(ctx context.Context, viewerID, listingID uuid.UUID) (api.Listing, error) {
	stored, err := queryRecord(ctx, s.pool, `WHERE l.id = $1 AND (l.status = 'active' OR l.owner_id = $2)`, listingID, viewerID)
	if err != nil {
		return api.Listing{}, err
	}
	if stored.OwnerID == viewerID {
		return stored.buildOwnerView(s.clock.Now()), nil
	}
	return stored.buildPublicView(), nil
}

// GetPhone returns the contact number of an active listing whose owner shows it.
func (s *Service) GetPhone(ctx context.Context, listingID uuid.UUID) (api.ListingPhone, error) {
	stored, err := queryRecord(ctx, s.pool, `WHERE l.id = $1 AND l.status = 'active'`, listingID)
	if err != nil {
		return api.ListingPhone{}, err
	}
	if !stored.ShowPhone {
		return api.ListingPhone{}, errPhoneHidden
	}
	return api.ListingPhone{Phone: *stored.ContactPhone}, nil
}

// LoadActiveListings returns the public view of those listingIDs that are active.
func LoadActiveListings(ctx context.Context, querier database.Querier, listingIDs []uuid.UUID) (map[uuid.UUID]api.Listing, error) {
	records, err := database.QueryAll[record](ctx, querier, selectRecords+`WHERE l.id = ANY($1) AND l.status = 'active'`, listingIDs)
	if err != nil {
		return nil, fmt.Errorf("read active listings: %w", err)
	}
	listingsByID := make(map[uuid.UUID]api.Listing, len(records))
	for _, stored := range records {
		listingsByID[stored.ID] = stored.buildPublicView()
	}
	return listingsByID, nil
}

// ListOwnedListings returns one page of ownerID's listings with status, and their all-time counters.
func (s *Service) ListOwnedListings(ctx context.Context, ownerID uuid.UUID, status api.ListingStatus, encodedCursor *string) (api.OwnedListingPage, error) {
	cursor, err := pagination.ParseCursor(encodedCursor)
	if err != nil {
		return api.OwnedListingPage{}, err
	}
	records, err := database.QueryAll[record](ctx, s.pool, selectRecords+`
		WHERE l.owner_id = $1 AND l.status = $2 AND (l.updated_at, l.id) < ($3, $4)
		ORDER BY l.updated_at DESC, l.id DESC LIMIT $5`,
		ownerID, status, cursor.Time, cursor.ID, pagination.PageSize+1)
	if err != nil {
		return api.OwnedListingPage{}, fmt.Errorf("list owned listings: %w", err)
	}
	records, nextCursor := pagination.TrimPage(records, func(stored record) pagination.Cursor {
		return pagination.Cursor{Time: stored.UpdatedAt, ID: stored.ID}
	})

	listingIDs := make([]uuid.UUID, len(records))
	for index, stored := range records {
		listingIDs[index] = stored.ID
	}
	totals, err := statistics.LoadTotals(ctx, s.pool, listingIDs)
	if err != nil {
		return api.OwnedListingPage{}, err
	}
	counts, err := s.countByStatus(ctx, ownerID)
	if err != nil {
		return api.OwnedListingPage{}, err
	}

	now := s.clock.Now()
	listings := make([]api.OwnedListing, len(records))
	for index, stored := range records {
		listings[index] = api.OwnedListing{Listing: stored.buildOwnerView(now), Stats: totals[stored.ID]}
	}
	return api.OwnedListingPage{Listings: listings, Counts: counts, NextCursor: nextCursor}, nil
}

func (s *Service) countByStatus(ctx context.Context, ownerID uuid.UUID) (api.StatusCounts, error) {
	counts, err := database.QueryOne[api.StatusCounts](ctx, s.pool, `
		SELECT count(*) FILTER (WHERE status = 'active') AS active, count(*) FILTER (WHERE status = 'paused') AS paused,
			count(*) FILTER (WHERE status = 'draft') AS draft, count(*) FILTER (WHERE status = 'expired') AS expired
		FROM listings WHERE owner_id = $1`, ownerID)
	if err != nil {
		return api.StatusCounts{}, fmt.Errorf("count owned listings: %w", err)
	}
	return counts, nil
}
