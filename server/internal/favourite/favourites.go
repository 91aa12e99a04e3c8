package favourite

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
	"thikana/server/internal/statistics"
)

const maxFavouriteCount = 1000

var errLimitReached = apperror.New(apperror.KindConflict, "favourite_limit", "You can keep up to 1,000 favourites. Remove one to add another")

type favouriteRow struct {
	ListingID uuid.UUID
	CreatedAt time.Time
}

// AddFavourite adds an active listing to userID's favourites. Repeating it changes nothing.
func (s *Service) AddFavourite(ctx context.Context, userID, listingID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// The lock keeps simultaneous requests within maxFavouriteCount.
		if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID); err != nil {
			return fmt.Errorf("lock user: %w", err)
		}
		var favouriteCount int
		var isFavourite bool
		var activeOwnerID uuid.NullUUID
		err := tx.QueryRow(ctx, `
			SELECT count(*), count(*) FILTER (WHERE listing_id = $2) > 0,
				(SELECT owner_id FROM listings WHERE id = $2 AND status = 'active')
			FROM favourites WHERE user_id = $1`,
			userID, listingID).Scan(&favouriteCount, &isFavourite, &activeOwnerID)
		switch {
		case err != nil:
			return fmt.Errorf("read favourites: %w", err)
		case isFavourite:
			return nil
		case !activeOwnerID.Valid:
			return apperror.ErrListingNotFound
		case favouriteCount >= maxFavouriteCount:
			return errLimitReached
		}

		_, err = tx.Exec(ctx, `INSERT INTO favourites (user_id, listing_id, created_at) VALUES ($1, $2, $3)`, userID, listingID, s.clock.Now())
		if err != nil {
			return fmt.Errorf("insert favourite: %w", err)
		}
		if activeOwnerID.UUID == userID {
			return nil
		}
		return statistics.RecordSave(ctx, tx, listingID, s.clock.Today())
	})
}

// RemoveFavourite leaves the listing's save counter as it is.
func (s *Service) RemoveFavourite(ctx context.Context, userID, listingID uuid.UUID) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM favourites WHERE user_id = $1 AND listing_id = $2`, userID, listingID); err != nil {
		return fmt.Errorf("delete favourite: %w", err)
	}
	return nil
}

// ListFavouriteIDs returns the id of every listing in userID's favourites, newest first.
func (s *Service) ListFavouriteIDs(ctx context.Context, userID uuid.UUID) (api.FavouriteIds, error) {
	ids, err := database.QueryOne[api.FavouriteIds](ctx, s.pool,
		`SELECT ARRAY(SELECT listing_id FROM favourites WHERE user_id = $1 ORDER BY created_at DESC) AS listing_ids`, userID)
	if err != nil {
		return api.FavouriteIds{}, fmt.Errorf("list favourite ids: %w", err)
	}
	return ids, nil
}

// ListFavourites returns one page of userID's favourites, newest first.
func (s *Service) ListFavourites(ctx context.Context, userID uuid.UUID, encodedCursor *string) (api.FavouritePage, error) {
	cursor, err := pagination.ParseCursor(encodedCursor)
	if err != nil {
		return api.FavouritePage{}, err
	}
	rows, err := database.QueryAll[favouriteRow](ctx, s.pool, `
		SELECT listing_id, created_at FROM favourites
		WHERE user_id = $1 AND (created_at, listing_id) < ($2, $3)
		ORDER BY created_at DESC, listing_id DESC LIMIT $4`,
		userID, cursor.Time, cursor.ID, pagination.PageSize+1)
	if err != nil {
		return api.FavouritePage{}, fmt.Errorf("list favourites: %w", err)
	}
	rows, nextCursor := pagination.TrimPage(rows, func(row favouriteRow) pagination.Cursor {
		return pagination.Cursor{Time: row.CreatedAt, ID: row.ListingID}
	})
	favourites, err := s.attachListings(ctx, rows)
	return api.FavouritePage{Favourites: favourites, NextCursor: nextCursor}, err
}

func (s *Service) attachListings(ctx context.Context, rows []favouriteRow) ([]api.Favourite, error) {
	listingIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		listingIDs[index] = row.ListingID
	}
	summaries, err := listing.LoadSummaries(ctx, s.pool, listingIDs)
	if err != nil {
		return nil, err
	}
	activeListings, err := listing.LoadActiveListings(ctx, s.pool, listingIDs)
	if err != nil {
		return nil, err
	}

	favourites := make([]api.Favourite, 0, len(rows))
	for _, row := range rows {
		// A purge can delete a listing between the queries.
		summary, isFound := summaries[row.ListingID]
		if !isFound {
			continue
		}
		favourite := api.Favourite{Listing: summary, CreatedAt: row.CreatedAt}
		if details, isActive := activeListings[row.ListingID]; isActive {
			favourite.IsAvailable, favourite.Details = true, &details
		}
		favourites = append(favourites, favourite)
	}
	return favourites, nil
}
