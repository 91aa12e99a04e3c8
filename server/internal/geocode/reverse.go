package geocode

import (
	"cmp"
	"slices"

	"thikana/server/api"
)

const (
	maxLocalityCount          = 5
	maxLocalityDistanceMeters = 50_000
	// nearbyRadiusMeters bounds the localities that are offered where any lie this close.
	nearbyRadiusMeters = 6_000
	// MetroRadiusMeters is the distance from a curated locality within which a point is inside its metro.
	MetroRadiusMeters = 3_500
	// baseExtent plus a locality's prominence is its relative size: a prominent name covers more ground.
	baseExtent = 20
)

func (g *Gazetteer) indexLocality(index int, record Record) {
	if record.Kind == api.PlaceKindLandmark || record.IsSubdivided {
		return
	}
	g.localities.Add(index, record.GetPoint())
	if record.IsCurated {
		g.curatedLocalities.Add(index, record.GetPoint())
	}
}

// FindLocalities returns the few localities that a listing at point can belong to, best first.
// It returns none when no locality lies within 50 km or point is abroad, and never a landmark.
func (g *Gazetteer) FindLocalities(point Point) []Place {
	neighbors := g.selectLocalityIndex(point).FindWithin(point, nearbyRadiusMeters)
	// The border is too coarse to overrule a locality that is nearby.
	if len(neighbors) == 0 && !g.border.IsAbroad(point) {
		neighbors = g.localities.FindWithin(point, maxLocalityDistanceMeters)
	}
	scaleDistance := func(neighbor Neighbor) float64 {
		return neighbor.DistanceMeters / float64(baseExtent+g.places[neighbor.Index].Prominence)
	}
	slices.SortStableFunc(neighbors, func(a, b Neighbor) int {
		return cmp.Compare(scaleDistance(a), scaleDistance(b))
	})
	return g.collectPlaces(neighbors[:min(len(neighbors), maxLocalityCount)])
}

// FindNeighbors returns the other localities within radiusMeters of locality, nearest first.
// Inside a metro they are all curated.
func (g *Gazetteer) FindNeighbors(locality Place, radiusMeters float64) []Place {
	point := locality.GetPoint()
	places := g.collectPlaces(g.selectLocalityIndex(point).FindWithin(point, radiusMeters))
	return slices.DeleteFunc(places, func(place Place) bool { return place.ID == locality.ID })
}

// selectLocalityIndex returns the curated localities for a point inside a metro, and all localities elsewhere.
func (g *Gazetteer) selectLocalityIndex(point Point) *PointIndex {
	if len(g.curatedLocalities.FindWithin(point, MetroRadiusMeters)) > 0 {
		return &g.curatedLocalities
	}
	return &g.localities
}

func (g *Gazetteer) collectPlaces(neighbors []Neighbor) []Place {
	places := make([]Place, len(neighbors))
	for position, neighbor := range neighbors {
		places[position] = g.places[neighbor.Index]
	}
	return places
}
