package main

import (
	"cmp"
	"slices"

	"thikana/server/internal/geocode"
)

const (
	// maxSharingCount is the number of offices at one point above which the point is a default value.
	maxSharingCount = 4
	// An office further than these distances from the centre of its district or PIN code is misplaced.
	maxDistrictDistanceMeters = 150_000
	maxBranchDistanceMeters   = 20_000
	maxOfficeDistanceMeters   = 8_000
)

// repairCoordinates moves each office with a missing or implausible coordinate to its PIN code's medoid, and drops
// the offices of a PIN code that has none. It also returns the medoids by PIN code.
func repairCoordinates(offices []postOffice) ([]postOffice, map[string]geocode.Point) {
	for index, office := range offices {
		if isInsideBounds(geocode.Point{Lat: office.Lng, Lng: office.Lat}) {
			offices[index].Lat, offices[index].Lng = office.Lng, office.Lat
		}
	}
	pinCenters := findPINCenters(offices)
	var repaired []postOffice
	for _, office := range offices {
		center, isFound := pinCenters[office.PIN]
		if !isFound {
			continue
		}
		maxDistance := float64(maxOfficeDistanceMeters)
		if office.isBranch() {
			maxDistance = maxBranchDistanceMeters
		}
		if geocode.MeasureDistance(office.getPoint(), center) > maxDistance {
			office.Lat, office.Lng, office.isApproximate = center.Lat, center.Lng, true
		}
		repaired = append(repaired, office)
	}
	return repaired, pinCenters
}

func findPINCenters(offices []postOffice) map[string]geocode.Point {
	sharingCounts := map[geocode.Point]int{}
	pointsByDistrict := map[string][]geocode.Point{}
	for _, office := range offices {
		if point := office.getPoint(); isInsideBounds(point) {
			sharingCounts[point]++
			pointsByDistrict[office.State+office.District] = append(pointsByDistrict[office.State+office.District], point)
		}
	}
	districtCenters := findMedoids(pointsByDistrict)

	pointsByPIN, sharedPointsByPIN := map[string][]geocode.Point{}, map[string][]geocode.Point{}
	for _, office := range offices {
		point := office.getPoint()
		switch {
		case !isInsideBounds(point):
		case geocode.MeasureDistance(point, districtCenters[office.State+office.District]) > maxDistrictDistanceMeters:
		case sharingCounts[point] > maxSharingCount:
			sharedPointsByPIN[office.PIN] = append(sharedPointsByPIN[office.PIN], point)
		default:
			pointsByPIN[office.PIN] = append(pointsByPIN[office.PIN], point)
		}
	}
	for pin, points := range sharedPointsByPIN {
		if len(pointsByPIN[pin]) == 0 {
			pointsByPIN[pin] = points
		}
	}
	return findMedoids(pointsByPIN)
}

// findMedoids returns, for each group, its point with the least total distance to the others.
func findMedoids(groups map[string][]geocode.Point) map[string]geocode.Point {
	medoids := map[string]geocode.Point{}
	for key, points := range groups {
		totals := map[geocode.Point]float64{}
		for _, point := range points {
			total := 0.0
			for _, other := range points {
				total += geocode.MeasureDistance(point, other)
			}
			totals[point] = total
		}
		medoids[key] = slices.MinFunc(points, func(a, b geocode.Point) int { return cmp.Compare(totals[a], totals[b]) })
	}
	return medoids
}

// isInsideBounds tests point against India's bounding box.
func isInsideBounds(point geocode.Point) bool {
	return point.Lat >= 6 && point.Lat <= 37 && point.Lng >= 68 && point.Lng <= 98
}
