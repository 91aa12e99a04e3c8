package integration

import (
	"fmt"
	"maps"
	"math/rand/v2"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"thikana/server/api"
)

// Listings and search bounds take these coordinates, so many listings lie exactly on an edge.
var (
	gridLatitudes  = []float64{12.90, 12.95, 13.00}
	gridLongitudes = []float64{77.55, 77.60, 77.65}
)

var (
	requiredListingChoices = map[string][]any{
		"type":          {"flat", "flat", "house", "villa", "pg", "shared_room"},
		"bedrooms":      {1, 1, 2, 3, 4, 7},
		"furnishing":    {"unfurnished", "semi", "full"},
		"parking":       {"none", "two_wheeler", "car"},
		"rent":          {5_000, 10_000, 20_000, 40_000},
		"availableFrom": {"2090-01-01", "2090-02-01", "2090-03-01"},
	}
	optionalListingChoices = map[string][]any{
		"isRoomKitchen":    {true, false},
		"facing":           {"N", "SW"},
		"occupantGender":   {"women", "men", "any"},
		"sharingCount":     {1, 2, 3, 4, 6},
		"mealsIncluded":    {true, false},
		"areaSquareFeet":   {400, 800, 1_600},
		"bathroomCount":    {1, 2, 3},
		"bachelorsAllowed": {true, false},
		"petsAllowed":      {true, false},
	}
	filterChoices = map[string][]any{
		"minRent":           {0, 5_000, 10_000},
		"maxRent":           {10_000, 20_000, 40_000},
		"types":             {[]string{}, []string{"flat"}, []string{"pg", "flat"}, []string{"villa", "house"}, []string{"shared_room", "pg"}},
		"bedrooms":          {[]int{}, []int{1}, []int{3, 1}, []int{2, 4}},
		"isRoomKitchen":     {true, false},
		"furnishings":       {[]string{}, []string{"semi"}, []string{"full", "unfurnished"}},
		"facing":            {"N", "SW"},
		"parking":           {"none", "two_wheeler", "car"},
		"availableBy":       {"2090-01-31", "2090-02-01"},
		"occupantGender":    {"women", "men", "any"},
		"sharingCounts":     {[]int{}, []int{2}, []int{4, 1}},
		"mealsIncluded":     {true, false},
		"minAreaSquareFeet": {0, 800},
		"minBathroomCount":  {0, 2},
		"bachelorsAllowed":  {true, false},
		"petsAllowed":       {true, false},
	}
)

// generateObject gives each key of choices a random value with the given probability.
func generateObject(random *rand.Rand, choices map[string][]any, probability float64) object {
	result := object{}
	for _, key := range slices.Sorted(maps.Keys(choices)) {
		if random.Float64() < probability {
			result[key] = choices[key][random.IntN(len(choices[key]))]
		}
	}
	return result
}

func generateListingOverrides(random *rand.Rand) object {
	overrides := generateObject(random, requiredListingChoices, 1)
	maps.Copy(overrides, generateObject(random, optionalListingChoices, 0.8))
	overrides["lat"], overrides["lng"] = gridLatitudes[random.IntN(3)], gridLongitudes[random.IntN(3)]
	return overrides
}

func generateBounds(random *rand.Rand) api.BoundingBox {
	return api.BoundingBox{
		gridLatitudes[random.IntN(2)], gridLongitudes[random.IntN(2)], gridLatitudes[1+random.IntN(2)], gridLongitudes[1+random.IntN(2)],
	}
}

func TestAlertsAgreeWithSearchForRandomFiltersAndListings(t *testing.T) {
	const renterCount, searchesPerRenter, listingCount = 6, 20, 60
	server := startServer(t)
	random := rand.New(rand.NewPCG(1, 2))
	owner := server.signIn("Owner")
	var renters []*testClient
	inputsByName := map[string]object{}
	for renterIndex := range renterCount {
		renter := server.signIn(fmt.Sprintf("Renter%d", renterIndex))
		renters = append(renters, renter)
		for searchIndex := range searchesPerRenter {
			name := fmt.Sprintf("%d-%d", renterIndex, searchIndex)
			inputsByName[name] = object{"name": name, "bbox": generateBounds(random), "filters": generateObject(random, filterChoices, 0.18)}
			renter.saveSearch(inputsByName[name])
		}
	}

	// Each listing gets a window of its own, so that each alert names one listing.
	for range listingCount {
		owner.publishListing(generateListingOverrides(random))
		server.runJob("send-alerts")
		server.Clock.Advance(alertWindow)
	}

	alertedIDsByName := map[string][]uuid.UUID{}
	for _, renter := range renters {
		for _, alert := range server.deliverAlerts(renter) {
			_, name, _ := strings.Cut(strings.TrimSuffix(alert.Body, "”"), "“")
			alertedIDsByName[name] = append(alertedIDsByName[name], *alert.Target.ID)
		}
	}
	assert.Greater(t, len(alertedIDsByName), len(inputsByName)/2, "most searches must match a listing")
	for name, input := range inputsByName {
		expected := owner.searchListingIDs(input["bbox"].(api.BoundingBox), input["filters"].(object))
		assert.ElementsMatch(t, expected, alertedIDsByName[name], "search %v", input)
	}
}
