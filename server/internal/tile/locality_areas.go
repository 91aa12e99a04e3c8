package tile

import (
	"maps"
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"thikana/server/api"
	"thikana/server/internal/geocode"
	"thikana/server/internal/tile/feature"
)

const (
	// worldUnitsPerMeter holds at 20° N, and is within 7% across the metros.
	worldUnitsPerMeter = 1 / 37_660_000.0
	landRadius         = 1100 * worldUnitsPerMeter
	maxAreaRadius      = 1100 * worldUnitsPerMeter
	// areaSpacingRatio is a circle's radius over the distance to its nearest neighbour. Below 0.5, no two touch.
	areaSpacingRatio   = 0.48
	circleSegmentCount = 32
)

// addLocalityAreas returns baseMap with a circle for each curated locality, which is all that a city without
// an archive shows. Each also gets land beneath it, because the bundled coast puts some of them in the sea.
func addLocalityAreas(baseMap feature.Set, places []geocode.Place) feature.Set {
	var centers []orb.Point
	for _, place := range places {
		if place.IsCurated && place.Kind == api.PlaceKindLocality {
			centers = append(centers, feature.ProjectToWorld(orb.Point{place.Lng, place.Lat}))
		}
	}
	features := maps.Clone(baseMap)
	for index, center := range centers {
		radius := maxAreaRadius
		for otherIndex, other := range centers {
			if otherIndex != index {
				radius = min(radius, areaSpacingRatio*planar.Distance(center, other))
			}
		}
		features.Add(feature.LocalityLand, "", 0, buildCircle(center, landRadius))
		features.Add(feature.LocalityArea, "", 0, buildCircle(center, radius))
	}
	return features
}

func buildCircle(center orb.Point, radius float64) orb.Polygon {
	ring := make(orb.Ring, circleSegmentCount)
	for index := range ring {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / circleSegmentCount)
		ring[index] = orb.Point{center[0] + radius*cosine, center[1] + radius*sine}
	}
	return orb.Polygon{append(ring, ring[0])}
}
