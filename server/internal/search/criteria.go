package search

import (
	"cmp"
	"slices"

	"github.com/jackc/pgx/v5"

	"thikana/server/api"
	"thikana/server/internal/apperror"
)

const (
	maxLatitude = 90
	// A bedroom or sharing count of openEndedCount stands for every count up to maxCount.
	openEndedCount = 4
	maxCount       = 10
)

// Predicate needs each array in the order of its PostgreSQL enum, which these lists follow.
var (
	wholeHomeTypes  = []api.PropertyType{api.PropertyTypeFlat, api.PropertyTypeHouse, api.PropertyTypeVilla}
	sharedHomeTypes = []api.PropertyType{api.PropertyTypePg, api.PropertyTypeSharedRoom}
	propertyTypes   = slices.Concat(wholeHomeTypes, sharedHomeTypes)
	furnishings     = []api.Furnishing{api.FurnishingUnfurnished, api.FurnishingSemi, api.FurnishingFull}
)

// Criteria holds the arguments of Predicate. Each key is also a column of saved_searches.
type Criteria = pgx.NamedArgs

// BuildCriteria validates an area and its filters, and translates them to the arguments of Predicate.
func BuildCriteria(bbox api.BoundingBox, filters api.SearchFilters) (Criteria, error) {
	south, west, north, east := bbox[0], bbox[1], bbox[2], bbox[3]
	if err := cmp.Or(validateBounds(south, west, north, east), validateBudget(filters)); err != nil {
		return nil, err
	}

	types := resolveTypes(filters)
	bedroomCounts, isRoomKitchen := resolveBedrooms(filters)
	criteria := Criteria{
		"south":                   south,
		"west":                    west,
		"north":                   north,
		"east":                    east,
		"min_rent":                omitZero(filters.MinRent),
		"max_rent":                filters.MaxRent,
		"types":                   sortEnumValues(types, propertyTypes),
		"furnishings":             sortEnumValues(omitEmpty(filters.Furnishings), furnishings),
		"facing":                  filters.Facing,
		"min_parking":             filters.Parking,
		"max_parking":             resolveMaxParking(filters.Parking),
		"available_by":            nil,
		"needs_bachelors_allowed": isTrue(filters.BachelorsAllowed),
		"needs_pets_allowed":      isTrue(filters.PetsAllowed),
		"includes_whole_homes":    containsAny(types, wholeHomeTypes),
		"bedroom_counts":          bedroomCounts,
		"is_room_kitchen":         isRoomKitchen,
		"min_area_square_feet":    omitZero(filters.MinAreaSquareFeet),
		"min_bathroom_count":      omitZero(filters.MinBathroomCount),
		"includes_shared_homes":   containsAny(types, sharedHomeTypes),
		"occupant_gender":         filters.OccupantGender,
		"sharing_counts":          expandCounts(filters.SharingCounts),
		"needs_meals_included":    isTrue(filters.MealsIncluded),
	}
	if filters.AvailableBy != nil {
		criteria["available_by"] = filters.AvailableBy.Time
	}
	return criteria, nil
}

func validateBounds(south, west, north, east float64) error {
	switch {
	case min(south, north) < -maxLatitude || max(south, north) > maxLatitude:
		return apperror.NewFieldError("bbox", "bbox south and north must be latitudes from -90 to 90")
	case south > north:
		return apperror.NewFieldError("bbox", "bbox south must not be greater than north")
	case west > east:
		return apperror.NewFieldError("bbox", "bbox west must not be greater than east")
	}
	return nil
}

func validateBudget(filters api.SearchFilters) error {
	if filters.MinRent != nil && filters.MaxRent != nil && *filters.MinRent > *filters.MaxRent {
		return apperror.NewFieldError("filters.minRent", "filters.minRent must not be greater than filters.maxRent")
	}
	return nil
}

// resolveTypes returns the types that can match, or nil for all. With no type chosen, a filter that
// describes one kind of home excludes the other kind.
func resolveTypes(filters api.SearchFilters) []api.PropertyType {
	describesWholeHome := len(filters.Bedrooms) > 0 || isTrue(filters.IsRoomKitchen) ||
		omitZero(filters.MinAreaSquareFeet) != nil || omitZero(filters.MinBathroomCount) != nil
	describesSharedHome := filters.OccupantGender != nil || len(filters.SharingCounts) > 0 || isTrue(filters.MealsIncluded)
	switch {
	case len(filters.Types) > 0:
		return filters.Types
	case describesWholeHome && describesSharedHome:
		return []api.PropertyType{}
	case describesWholeHome:
		return wholeHomeTypes
	case describesSharedHome:
		return sharedHomeTypes
	}
	return nil
}

// resolveBedrooms returns the bedroom counts that match, and the is_room_kitchen value that a
// one-bedroom home must have, or nil when either value matches.
func resolveBedrooms(filters api.SearchFilters) (counts []int, isRoomKitchen *bool) {
	includesOneBedroom, includesRoomKitchen := slices.Contains(filters.Bedrooms, 1), isTrue(filters.IsRoomKitchen)
	counts = filters.Bedrooms
	if includesRoomKitchen {
		counts = append([]int{1}, counts...)
	}
	if includesOneBedroom != includesRoomKitchen {
		isRoomKitchen = &includesRoomKitchen
	}
	return expandCounts(counts), isRoomKitchen
}

// resolveMaxParking widens the two-wheeler filter, because car parking also takes a two-wheeler.
func resolveMaxParking(parking *api.Parking) *api.Parking {
	if parking != nil && *parking == api.ParkingTwoWheeler {
		return new(api.ParkingCar)
	}
	return parking
}

// expandCounts returns the ascending counts that choices stand for, or nil for no choices.
func expandCounts(choices []int) []int {
	var counts []int
	for _, choice := range choices {
		for count := choice; count <= getUpperCount(choice); count++ {
			counts = append(counts, count)
		}
	}
	slices.Sort(counts)
	return slices.Compact(counts)
}

// getUpperCount returns the highest bedroom or sharing count that choice stands for.
func getUpperCount(choice int) int {
	if choice == openEndedCount {
		return maxCount
	}
	return choice
}

// sortEnumValues returns the distinct values in the order of enum. Nil stays nil, and empty stays empty.
func sortEnumValues[T ~string](values, enum []T) []string {
	if values == nil {
		return nil
	}
	sorted := []string{}
	for _, value := range enum {
		if slices.Contains(values, value) {
			sorted = append(sorted, string(value))
		}
	}
	return sorted
}

func containsAny(types, candidates []api.PropertyType) bool {
	return slices.ContainsFunc(types, func(propertyType api.PropertyType) bool { return slices.Contains(candidates, propertyType) })
}

func omitEmpty[T any](values []T) []T {
	if len(values) == 0 {
		return nil
	}
	return values
}

// omitZero drops a minimum of 0, which would otherwise exclude the listings that state no value.
func omitZero(minimum *int) *int {
	if minimum == nil || *minimum == 0 {
		return nil
	}
	return minimum
}

func isTrue(flag *bool) bool {
	return flag != nil && *flag
}
