package search

import (
	"context"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/database"
)

// medianRentExpression is null below 3 rows. Rounding a numeric goes half up, and a double to even.
const medianRentExpression = `CASE WHEN count(*) >= 3
	THEN round(percentile_cont(0.5) WITHIN GROUP (ORDER BY rent)::numeric)::integer END`

// similarHomePredicate takes the arguments of buildSimilarHomeArguments.
const similarHomePredicate = `status = 'active' AND type = @type
	AND (@min_bedrooms::integer IS NULL OR bedrooms BETWEEN @min_bedrooms AND @max_bedrooms AND is_room_kitchen = @is_room_kitchen)
	AND (@min_sharing_count::integer IS NULL OR sharing_count BETWEEN @min_sharing_count AND @max_sharing_count)`

// FindSimilarMedianRent returns the median rent of the other active homes of the same type and size
// in the listing's locality, or nil when there are fewer than 3.
func FindSimilarMedianRent(ctx context.Context, querier database.Querier, listing api.Listing) (*int, error) {
	if listing.Type == nil || listing.LocalityID == nil {
		return nil, nil
	}
	arguments := buildSimilarHomeArguments(*listing.Type, listing.Bedrooms, listing.IsRoomKitchen, listing.SharingCount)
	arguments["locality_id"], arguments["listing_id"] = *listing.LocalityID, listing.ID

	var medianRent *int
	err := querier.QueryRow(ctx, `
		SELECT `+medianRentExpression+` FROM listings
		WHERE locality_id = @locality_id AND id <> @listing_id AND `+similarHomePredicate,
		database.PlanEachCall, arguments).Scan(&medianRent)
	if err != nil {
		return nil, fmt.Errorf("read median rent of similar homes: %w", err)
	}
	return medianRent, nil
}

// buildSimilarHomeArguments groups whole homes by bedrooms and shared homes by sharingCount.
// A nil count selects every size.
func buildSimilarHomeArguments(propertyType api.PropertyType, bedrooms *int, isRoomKitchen bool, sharingCount *int) pgx.NamedArgs {
	arguments := pgx.NamedArgs{"type": propertyType, "is_room_kitchen": isRoomKitchen}
	switch isShared := slices.Contains(sharedHomeTypes, propertyType); {
	case isShared && sharingCount != nil:
		arguments["min_sharing_count"], arguments["max_sharing_count"] = *sharingCount, getUpperCount(*sharingCount)
	case !isShared && isRoomKitchen:
		arguments["min_bedrooms"], arguments["max_bedrooms"] = 1, 1
	case !isShared && bedrooms != nil:
		arguments["min_bedrooms"], arguments["max_bedrooms"] = *bedrooms, getUpperCount(*bedrooms)
	}
	return arguments
}
