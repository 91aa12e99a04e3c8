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

// metroPINPrefixes start the PIN codes of a metro that has no rural ones: the curated table covers its whole area.
var metroPINPrefixes = []string{"110", "380", "400", "411", "500", "560", "600", "700"}

// misplacedOffices are known to be wrong although their coordinates pass every check. The keys are PIN and name.
var misplacedOffices = map[[2]string]bool{
	{"302046", "Bhanpur kalan S.O"}:                true,
	{"221311", "Rajatalab SO"}:                     true,
	{"302037", "Mahindra World City S.O (Jaipur)"}: true,
}

// clearImplausibleCoordinates undoes swapped coordinates, and zeroes those outside the office's state.
func clearImplausibleCoordinates(offices []postOffice, territory *territory) {
	for index := range offices {
		office := &offices[index]
		// In India every longitude is greater than every latitude.
		if office.Lat > office.Lng {
			office.Lat, office.Lng = office.Lng, office.Lat
		}
		if misplacedOffices[[2]string{office.PIN, office.Name}] || !territory.isPlausible(office.getPoint(), office.State) {
			office.Lat, office.Lng = 0, 0
		}
	}
}

// correctPINCenters moves a PIN code that is far from all of its curated rows to their medoid.
func correctPINCenters(pinCenters map[string]geocode.Point, rows []curatedRow) {
	pointsByPIN := map[string][]geocode.Point{}
	for _, row := range rows {
		pointsByPIN[row.pin] = append(pointsByPIN[row.pin], row.GetPoint())
	}
	for pin, medoid := range findMedoids(pointsByPIN) {
		isNear := func(point geocode.Point) bool {
			return geocode.MeasureDistance(point, pinCenters[pin]) <= maxPINDistanceMeters
		}
		if pin != "" && !slices.ContainsFunc(pointsByPIN[pin], isNear) {
			pinCenters[pin] = medoid
		}
	}
}

// deleteRemotePINCenters deletes each PIN code of a metro that is far from every curated row.
func deleteRemotePINCenters(pinCenters map[string]geocode.Point, rows []curatedRow) {
	var curatedPoints geocode.PointIndex
	for index, row := range rows {
		curatedPoints.Add(index, row.GetPoint())
	}
	for pin, center := range pinCenters {
		if slices.Contains(metroPINPrefixes, pin[:3]) && len(curatedPoints.FindWithin(center, maxOfficeDistanceMeters)) == 0 {
			delete(pinCenters, pin)
		}
	}
}

// repairCoordinates moves each office that is far from its PIN code's centre to that centre, and drops the offices
// of a PIN code that has none.
func repairCoordinates(offices []postOffice, pinCenters map[string]geocode.Point) []postOffice {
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
	return repaired
}

// findPINCenters returns the medoid of each PIN code, using shared points only where it has no others.
func findPINCenters(offices []postOffice) map[string]geocode.Point {
	sharingCounts := map[geocode.Point]int{}
	pointsByDistrict := map[string][]geocode.Point{}
	for _, office := range offices {
		if point := office.getPoint(); office.hasCoordinate() {
			sharingCounts[point]++
			pointsByDistrict[office.State+office.District] = append(pointsByDistrict[office.State+office.District], point)
		}
	}
	districtCenters := findMedoids(pointsByDistrict)

	pointsByPIN, sharedPointsByPIN := map[string][]geocode.Point{}, map[string][]geocode.Point{}
	for _, office := range offices {
		point := office.getPoint()
		switch {
		case !office.hasCoordinate():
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

// attachUnusedPINs gives a PIN code whose offices were all dropped to the nearest place, so that search finds it.
func attachUnusedPINs(records []geocode.Record, offices []postOffice) {
	var points geocode.PointIndex
	isUsed := map[string]bool{}
	for index, record := range records {
		points.Add(index, record.GetPoint())
		for _, pin := range record.PINs {
			isUsed[pin] = true
		}
	}
	for _, office := range offices {
		if isUsed[office.PIN] {
			continue
		}
		if neighbors := points.FindWithin(office.getPoint(), duplicateRadiusMeters); len(neighbors) > 0 {
			nearest := &records[neighbors[0].Index]
			nearest.PINs, isUsed[office.PIN] = append(nearest.PINs, office.PIN), true
		}
	}
}
