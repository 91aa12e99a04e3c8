package search

import (
	"context"
	"fmt"
	"slices"

	"thikana/server/api"
	"thikana/server/internal/database"
)

const histogramSampleSize = 2000

// bucketEdges are in rupees. The app also uses them as the stops of its budget slider.
var bucketEdges = []int{
	0, 3_000, 4_000, 5_000, 6_000, 7_000, 8_000, 10_000, 12_000, 14_000, 15_000, 16_000, 18_000, 20_000, 22_000, 25_000,
	28_000, 30_000, 35_000, 40_000, 45_000, 50_000, 60_000, 70_000, 80_000, 100_000, 125_000, 150_000, 200_000, 500_000,
	1_000_000,
}

var histogramQuery = `SELECT array_agg(rent), ` + medianRentExpression +
	` FROM (` + buildNewestMatchesQuery("rent", histogramSampleSize) + `) AS newest`

// GetRentHistogram summarises the rents of the newest matches, whatever the budget filter.
func (s *Service) GetRentHistogram(ctx context.Context, bbox api.BoundingBox, filters api.SearchFilters) (api.RentHistogram, error) {
	filters.MinRent, filters.MaxRent = nil, nil
	criteria, err := BuildCriteria(bbox, filters)
	if err != nil {
		return api.RentHistogram{}, err
	}

	var rents []int
	var medianRent *int
	if err := s.pool.QueryRow(ctx, histogramQuery, database.PlanEachCall, criteria).Scan(&rents, &medianRent); err != nil {
		return api.RentHistogram{}, fmt.Errorf("read rents: %w", err)
	}
	return api.RentHistogram{Buckets: buildBuckets(rents), MedianRent: medianRent}, nil
}

func buildBuckets(rents []int) []api.RentBucket {
	buckets := make([]api.RentBucket, len(bucketEdges)-1)
	for index := range buckets {
		buckets[index] = api.RentBucket{MinRent: bucketEdges[index], MaxRent: bucketEdges[index+1]}
	}
	for _, rent := range rents {
		nextEdgeIndex, _ := slices.BinarySearch(bucketEdges, rent+1)
		buckets[min(nextEdgeIndex, len(buckets))-1].Count++
	}
	return buckets
}
