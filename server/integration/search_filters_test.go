package integration

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

// filterFixtures holds listing overrides by name.
var filterFixtures = map[string]object{
	"rk": {"bedrooms": 1, "isRoomKitchen": true, "rent": 9_000, "furnishing": "unfurnished", "parking": "none"},
	"flat1": {
		"bedrooms": 1, "rent": 15_000, "parking": "two_wheeler", "facing": "E", "areaSquareFeet": 600, "bathroomCount": 1,
		"bachelorsAllowed": true, "petsAllowed": false,
	},
	"flat2": {"facing": "NE", "areaSquareFeet": 1_000, "bathroomCount": 2, "bachelorsAllowed": true, "petsAllowed": true},
	"house3": {
		"type": "house", "bedrooms": 3, "rent": 35_000, "availableFrom": "2090-03-15", "bachelorsAllowed": false, "petsAllowed": true,
	},
	"villa4":  {"type": "villa", "bedrooms": 4, "rent": 90_000, "furnishing": "full", "availableFrom": "2090-03-16"},
	"villa10": {"type": "villa", "bedrooms": 10, "rent": 1_000_000, "furnishing": "full", "availableFrom": "2090-03-16"},
	"womenPG": {
		"type": "pg", "rent": 9_500, "furnishing": "full", "parking": "none", "occupantGender": "women", "sharingCount": 2,
		"mealsIncluded": true, "bachelorsAllowed": true,
	},
	"menPG": {
		"type": "pg", "rent": 5_000, "furnishing": "full", "parking": "none", "occupantGender": "men", "sharingCount": 6,
		"mealsIncluded": false, "bachelorsAllowed": true,
	},
	"room": {"type": "shared_room", "rent": 12_000, "parking": "two_wheeler", "occupantGender": "any", "sharingCount": 1, "bachelorsAllowed": true},
}

const everyFilterFixture = "rk flat1 flat2 house3 villa4 villa10 womenPG menPG room"

var filterCases = []struct {
	name          string
	filters       object
	expectedNames string
}{
	{"no filter", object{}, everyFilterFixture},
	{"empty arrays filter nothing", object{"types": []any{}, "bedrooms": []any{}, "furnishings": []any{}, "sharingCounts": []any{}}, everyFilterFixture},
	{"false filters nothing", object{"isRoomKitchen": false, "mealsIncluded": false, "bachelorsAllowed": false, "petsAllowed": false}, everyFilterFixture},
	{"a minimum of 0 filters nothing", object{"minRent": 0, "minAreaSquareFeet": 0, "minBathroomCount": 0}, everyFilterFixture},

	{"budget bounds are inclusive", object{"minRent": 15_000, "maxRent": 20_000}, "flat1 flat2"},
	{"budget excludes one rupee outside", object{"minRent": 15_001, "maxRent": 19_999}, ""},
	{"minimum rent alone", object{"minRent": 90_000}, "villa4 villa10"},
	{"maximum rent alone", object{"maxRent": 9_000}, "rk menPG"},
	{"maximum rent of 0", object{"maxRent": 0}, ""},

	{"one type", object{"types": []string{"villa"}}, "villa4 villa10"},
	{"types in any order skip those between", object{"types": []string{"shared_room", "house", "house"}}, "house3 room"},

	{"bedrooms exclude PG and shared room with no type chosen", object{"bedrooms": []int{2}}, "flat2"},
	{"4 bedrooms means 4 to 10", object{"bedrooms": []int{4}}, "villa4 villa10"},
	{"bedrooms in any order skip those between", object{"bedrooms": []int{3, 1}}, "flat1 house3"},
	{"1 bedroom leaves out 1 RK", object{"bedrooms": []int{1}}, "flat1"},
	{"1 RK alone", object{"isRoomKitchen": true}, "rk"},
	{"1 RK with 1 bedroom", object{"isRoomKitchen": true, "bedrooms": []int{1}}, "rk flat1"},
	{"1 RK with 2 bedrooms", object{"isRoomKitchen": true, "bedrooms": []int{2}}, "rk flat2"},
	{"a chosen PG passes the bedroom filter", object{"types": []string{"flat", "pg"}, "bedrooms": []int{2}}, "flat2 womenPG menPG"},
	{"a chosen shared room passes the 1 RK filter", object{"types": []string{"shared_room"}, "isRoomKitchen": true}, "room"},

	{"minimum area is inclusive and needs a stated area", object{"minAreaSquareFeet": 1_000}, "flat2"},
	{"minimum bathrooms is inclusive and needs a stated count", object{"minBathroomCount": 1}, "flat1 flat2"},
	{"a chosen PG passes area and bathrooms", object{"types": []string{"flat", "pg"}, "minAreaSquareFeet": 700, "minBathroomCount": 2}, "flat2 womenPG menPG"},

	{"one furnishing", object{"furnishings": []string{"unfurnished"}}, "rk"},
	{"furnishings in any order skip the one between", object{"furnishings": []string{"full", "unfurnished"}}, "rk villa4 villa10 womenPG menPG"},
	{"facing is exact", object{"facing": "E"}, "flat1"},

	{"car parking", object{"parking": "car"}, "flat2 house3 villa4 villa10"},
	{"two-wheeler parking includes car parking", object{"parking": "two_wheeler"}, "flat1 flat2 house3 villa4 villa10 room"},
	{"no parking", object{"parking": "none"}, "rk womenPG menPG"},

	{"available by includes that date", object{"availableBy": "2090-03-15"}, "rk flat1 flat2 house3 womenPG menPG room"},
	{"available by excludes the next date", object{"availableBy": "2090-03-14"}, "rk flat1 flat2 womenPG menPG room"},

	{"gender excludes whole homes with no type chosen", object{"occupantGender": "women"}, "womenPG"},
	{"gender any finds homes open to anyone", object{"occupantGender": "any"}, "room"},
	{"sharing counts", object{"sharingCounts": []int{2, 1}}, "womenPG room"},
	{"sharing count 4 means 4 to 10", object{"sharingCounts": []int{4}}, "menPG"},
	{"meals included", object{"mealsIncluded": true}, "womenPG"},
	{"a chosen house passes the PG filters", object{"types": []string{"house", "pg"}, "occupantGender": "men", "sharingCounts": []int{4}}, "house3 menPG"},
	{"each chosen kind takes its own filters", object{"types": []string{"flat", "pg"}, "bedrooms": []int{1}, "mealsIncluded": true}, "flat1 womenPG"},
	{"filters for both kinds match nothing with no type chosen", object{"bedrooms": []int{2}, "mealsIncluded": true}, ""},
	{
		"women's twin-sharing PG with meals under 10,000",
		object{"types": []string{"pg"}, "occupantGender": "women", "sharingCounts": []int{2}, "mealsIncluded": true, "maxRent": 10_000}, "womenPG",
	},

	{"bachelors must be allowed, not unstated", object{"bachelorsAllowed": true}, "flat1 flat2 womenPG menPG room"},
	{"pets must be allowed, not unstated", object{"petsAllowed": true}, "flat2 house3"},
	{"a bachelor with a pet needs both", object{"bachelorsAllowed": true, "petsAllowed": true}, "flat2"},
}

func TestSearchFilters(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	namesByID := map[uuid.UUID]string{}
	for name, overrides := range filterFixtures {
		namesByID[owner.publishListing(overrides).ID] = name
	}

	for _, testCase := range filterCases {
		t.Run(testCase.name, func(t *testing.T) {
			client := &testClient{t: t, url: server.url}
			var actualNames []string
			for _, listingID := range client.searchListingIDs(bengaluruBounds, testCase.filters) {
				actualNames = append(actualNames, namesByID[listingID])
			}
			assert.ElementsMatch(t, strings.Fields(testCase.expectedNames), actualNames)
		})
	}
}
