package main

import (
	"slices"
	"strings"

	"thikana/server/internal/geocode"
)

const (
	// maxTownDistanceMeters is how far a post office may lie from the nearest town of its state.
	maxTownDistanceMeters = 100_000
	// coastalTownRadiusMeters allows for the base map's coarse coast, and for the islands that it omits.
	coastalTownRadiusMeters = 10_000
)

// territory tells whether a coordinate can lie in an Indian state.
type territory struct {
	border     geocode.Border
	towns      []town
	townPoints geocode.PointIndex
}

func newTerritory(towns []town, border geocode.Border) *territory {
	t := &territory{border: border, towns: towns}
	for index, town := range towns {
		t.townPoints.Add(index, town.point)
	}
	return t
}

// isPlausible is true for a point in India that is near a town of state, which is in upper case.
func (t *territory) isPlausible(point geocode.Point, state string) bool {
	if point.Lat < 6 || point.Lat > 37 || point.Lng < 68 || point.Lng > 98 {
		return false
	}
	return t.hasTown(point, state, coastalTownRadiusMeters) || t.hasTown(point, state, maxTownDistanceMeters) && t.border.IsInIndia(point)
}

func (t *territory) hasTown(point geocode.Point, state string, radiusMeters float64) bool {
	return slices.ContainsFunc(t.townPoints.FindWithin(point, radiusMeters), func(neighbor geocode.Neighbor) bool {
		// India Post writes the longer form, such as "ANDAMAN AND NICOBAR ISLANDS".
		townState := t.towns[neighbor.Index].state
		return townState != "" && strings.Contains(state, townState)
	})
}

// isMisplaced is true for a town that is abroad and has no other town in reach.
func (t *territory) isMisplaced(town town) bool {
	return t.border.IsAbroad(town.point) && len(t.townPoints.FindWithin(town.point, maxTownDistanceMeters)) == 1
}
