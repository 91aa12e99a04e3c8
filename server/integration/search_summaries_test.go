package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"thikana/server/api"
)

func (c *testClient) publishAtRents(overrides object, rents ...int) {
	c.t.Helper()
	input := c.buildListingInput(overrides)
	for _, rent := range rents {
		input["rent"] = rent
		c.publishListing(input)
	}
}

func (c *testClient) getHistogram(filters object) api.RentHistogram {
	c.t.Helper()
	return decodeBody[api.RentHistogram](c.queryArea("/listings/histogram", bengaluruBounds, filters))
}

// getCountsByMinRent leaves out the empty buckets.
func getCountsByMinRent(histogram api.RentHistogram) map[int]int {
	counts := map[int]int{}
	for _, bucket := range histogram.Buckets {
		if bucket.Count > 0 {
			counts[bucket.MinRent] = bucket.Count
		}
	}
	return counts
}

func TestCountAppliesFilters(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	owner.publishAtRents(nil, 10_000, 15_000, 20_000)

	actual := decodeBody[api.ListingCount](owner.queryArea("/listings/count", bengaluruBounds, object{"maxRent": 15_000}))

	assert.Equal(t, api.ListingCount{Count: 2}, actual)
}

func TestCountStopsAt1000(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	server.copyListing(owner.publishListing(nil), 999)
	assert.Equal(t, api.ListingCount{Count: 1000}, decodeBody[api.ListingCount](owner.queryArea("/listings/count", bengaluruBounds, nil)))

	owner.publishListing(nil)

	assert.Equal(t, api.ListingCount{Count: 1000, HasMore: true}, decodeBody[api.ListingCount](owner.queryArea("/listings/count", bengaluruBounds, nil)))
}

func TestHistogramOfEmptyAreaCoversEveryRent(t *testing.T) {
	histogram := startServer(t).newAnonymousClient().getHistogram(nil)

	previousMaxRent := 0
	for _, bucket := range histogram.Buckets {
		assert.Equal(t, api.RentBucket{MinRent: previousMaxRent, MaxRent: bucket.MaxRent}, bucket)
		assert.Greater(t, bucket.MaxRent, bucket.MinRent)
		previousMaxRent = bucket.MaxRent
	}
	assert.Equal(t, 1_000_000, previousMaxRent)
}

func TestHistogramUpperEdgeIsExclusiveExceptInLastBucket(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	owner.publishAtRents(nil, 500, 19_999, 20_000, 20_001, 1_000_000)

	assert.Equal(t, map[int]int{0: 1, 18_000: 1, 20_000: 2, 500_000: 1}, getCountsByMinRent(owner.getHistogram(nil)))
}

func TestHistogramAppliesEveryFilterButTheBudget(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	owner.publishAtRents(nil, 10_000, 30_000)
	owner.publishAtRents(object{"bedrooms": 3}, 20_000)

	histogram := owner.getHistogram(object{"bedrooms": []int{2}, "minRent": 15_000, "maxRent": 25_000})

	assert.Equal(t, map[int]int{10_000: 1, 30_000: 1}, getCountsByMinRent(histogram))
}

func TestHistogramMedianNeedsThreeMatches(t *testing.T) {
	owner := startServer(t).signIn("Owner")
	owner.publishAtRents(nil, 10_000, 30_000)
	assert.Nil(t, owner.getHistogram(nil).MedianRent)

	owner.publishAtRents(nil, 12_000)

	assert.Equal(t, new(12_000), owner.getHistogram(nil).MedianRent)
}

func TestHistogramSamplesTheNewest2000(t *testing.T) {
	server := startServer(t)
	owner := server.signIn("Owner")
	server.copyListing(owner.publishListing(nil), 1999)
	owner.publishAtRents(nil, 50_000)

	assert.Equal(t, map[int]int{20_000: 1999, 50_000: 1}, getCountsByMinRent(owner.getHistogram(nil)))
}
