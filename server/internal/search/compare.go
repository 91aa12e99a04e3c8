package search

import (
	"context"
	"fmt"
	"math"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
	"thikana/server/internal/geocode"
)

const (
	neighborRadiusMeters = 10_000
	maxNeighborCount     = 4
)

var errPlaceNotFound = apperror.New(apperror.KindNotFound, "place_not_found", "Couldn't find that place")

// compareQuery takes @locality_ids with the current locality first and its neighbors nearest first.
// It chooses the rows before it aggregates, because a city has dozens of neighbors in range.
// ORDER BY keeps the probe in listings_locality_rents, where EXISTS could scan the table.
const compareQuery = `
	SELECT chosen.id, rents.*
	FROM (
		SELECT candidate.id, candidate.position
		FROM unnest(@locality_ids::text[]) WITH ORDINALITY AS candidate (id, position)
		LEFT JOIN LATERAL (
			SELECT true AS has_listings FROM listings WHERE locality_id = candidate.id AND ` + similarHomePredicate + `
			ORDER BY bedrooms LIMIT 1
		) AS probe ON true
		ORDER BY candidate.position > 1, probe.has_listings NULLS LAST, candidate.position
		LIMIT @row_count
	) AS chosen
	CROSS JOIN LATERAL (
		SELECT count(*) AS listing_count, min(rent) AS min_rent, max(rent) AS max_rent,
			` + medianRentExpression + ` AS median_rent
		FROM listings WHERE locality_id = chosen.id AND ` + similarHomePredicate + `
	) AS rents
	ORDER BY chosen.position`

// CompareLocalities returns the rents in a locality and in its nearest neighbors, preferring
// neighbors that have listings of the requested kind.
func (s *Service) CompareLocalities(ctx context.Context, params api.CompareLocalitiesParams) (api.LocalityComparison, error) {
	current, err := s.resolveLocality(params.Locality)
	if err != nil {
		return api.LocalityComparison{}, err
	}
	localityIDs := []string{current.ID}
	for _, neighbor := range s.gazetteer.FindNeighbors(current, neighborRadiusMeters) {
		localityIDs = append(localityIDs, neighbor.ID)
	}

	arguments := buildSimilarHomeArguments(params.Type, params.Bedrooms, isTrue(params.IsRoomKitchen), params.SharingCount)
	arguments["locality_ids"], arguments["row_count"] = localityIDs, 1+maxNeighborCount
	rows, err := database.QueryAll[api.LocalityRents](ctx, s.pool, compareQuery, database.PlanEachCall, arguments)
	if err != nil {
		return api.LocalityComparison{}, fmt.Errorf("read locality rents: %w", err)
	}
	for index := range rows {
		row := &rows[index]
		locality, _ := s.gazetteer.GetPlace(row.ID)
		row.Name, row.City, row.Lat, row.Lng = locality.Name, locality.City, locality.Lat, locality.Lng
		row.DistanceMeters = int(math.Round(geocode.MeasureDistance(current.GetPoint(), locality.GetPoint())))
	}
	return api.LocalityComparison{Localities: rows}, nil
}

// resolveLocality takes a place id or name. A landmark stands for the locality that it lies in.
func (s *Service) resolveLocality(idOrName string) (geocode.Place, error) {
	place, isFound := s.gazetteer.GetPlace(idOrName)
	if !isFound {
		matches := s.gazetteer.Search(idOrName, nil)
		if len(matches) == 0 {
			return geocode.Place{}, errPlaceNotFound
		}
		place = matches[0]
	}
	if place.Kind != api.PlaceKindLandmark {
		return place, nil
	}
	localities := s.gazetteer.FindLocalities(place.GetPoint())
	if len(localities) == 0 {
		return geocode.Place{}, errPlaceNotFound
	}
	return localities[0], nil
}
