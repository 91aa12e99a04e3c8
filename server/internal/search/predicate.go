package search

import "strings"

// Predicate is the only definition of a match, for the map and for alerts. It tests a row named
// `listings` against the named arguments of a Criteria.
const Predicate = areaPredicate + ` AND ` + FilterPredicate

const areaPredicate = `listings.lat BETWEEN @south AND @north AND listings.lng BETWEEN @west AND @east`

// FilterPredicate is Predicate without the area.
//
// A custom plan folds away each absent filter, which leaves a list of index conditions. Two kinds
// of test are redundant and only narrow a scan: BETWEEN over a sorted array, because `= ANY` cannot
// be an index condition in an ordered scan, and `bedrooms IS NULL` for shared homes, which lets
// listings_type_location seek to the latitude.
const FilterPredicate = `listings.status = 'active'
	AND (@min_rent::integer IS NULL OR listings.rent >= @min_rent)
	AND (@max_rent::integer IS NULL OR listings.rent <= @max_rent)
	AND (@types::property_type[] IS NULL
		OR listings.type BETWEEN (@types)[1] AND (@types)[cardinality(@types)]
		AND listings.type = ANY (@types))
	AND (@types IS NULL OR @includes_whole_homes OR listings.bedrooms IS NULL)
	AND (@furnishings::furnishing[] IS NULL
		OR listings.furnishing BETWEEN (@furnishings)[1] AND (@furnishings)[cardinality(@furnishings)]
		AND listings.furnishing = ANY (@furnishings))
	AND (@facing::facing IS NULL OR listings.facing = @facing)
	AND (@min_parking::parking IS NULL OR listings.parking BETWEEN @min_parking AND @max_parking)
	AND (@available_by::date IS NULL OR listings.available_from <= @available_by)
	AND (NOT @needs_bachelors_allowed OR listings.bachelors_allowed)
	AND (NOT @needs_pets_allowed OR listings.pets_allowed)
	AND (@includes_shared_homes AND listings.type IN ('pg', 'shared_room')
		OR (@bedroom_counts::integer[] IS NULL
			OR listings.bedrooms BETWEEN (@bedroom_counts)[1] AND (@bedroom_counts)[cardinality(@bedroom_counts)]
			AND listings.bedrooms = ANY (@bedroom_counts))
		AND (@is_room_kitchen::boolean IS NULL OR listings.bedrooms > 1 OR listings.is_room_kitchen = @is_room_kitchen)
		AND (@min_area_square_feet::integer IS NULL OR listings.area_square_feet >= @min_area_square_feet)
		AND (@min_bathroom_count::integer IS NULL OR listings.bathroom_count >= @min_bathroom_count))
	AND (@includes_whole_homes AND listings.type IN ('flat', 'house', 'villa')
		OR (@occupant_gender::occupant_gender IS NULL OR listings.occupant_gender = @occupant_gender)
		AND (@sharing_counts::integer[] IS NULL OR listings.sharing_count = ANY (@sharing_counts))
		AND (NOT @needs_meals_included OR listings.meals_included))`

// BindPredicate returns Predicate with each argument read from the column of that name in table.
func BindPredicate(table string) string {
	return strings.ReplaceAll(Predicate, "@", table+".")
}
