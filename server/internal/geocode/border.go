package geocode

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"thikana/server/internal/tile/basemap"
	"thikana/server/internal/tile/feature"
)

// Border is India's outline on the base map. It is accurate to a few kilometres, and omits small islands.
type Border struct {
	land, foreignLand []feature.Feature
}

// LoadBorder returns the Border of the bundled base map.
func LoadBorder() (Border, error) {
	features, err := basemap.Load()
	return Border{land: features[feature.Land], foreignLand: features[feature.ForeignLand]}, err
}

// IsInIndia is false for a point abroad or at sea.
func (b Border) IsInIndia(point Point) bool {
	return containsPoint(b.land, point)
}

// IsAbroad is true for a point on another country's land.
func (b Border) IsAbroad(point Point) bool {
	return containsPoint(b.foreignLand, point) && !b.IsInIndia(point)
}

func containsPoint(polygons []feature.Feature, point Point) bool {
	position := feature.ProjectToWorld(orb.Point{point.Lng, point.Lat})
	return slices.ContainsFunc(polygons, func(polygon feature.Feature) bool {
		return polygon.Bound.Contains(position) && planar.RingContains(orb.Ring(polygon.Paths[0]), position)
	})
}
