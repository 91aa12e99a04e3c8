package feature

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
)

// TileSize is the side of a raster tile in pixels. A phone shows it at 256 points.
const TileSize = 512

// ProjectToWorld converts a longitude and latitude to world coordinates: Web Mercator, from (0, 0)
// in the north-west to (1, 1) in the south-east.
func ProjectToWorld(degrees orb.Point) orb.Point { return maptile.Fraction(degrees, 0) }

// ComputeWorldSize returns the side of the world in pixels at zoom.
func ComputeWorldSize(zoom maptile.Zoom) float64 { return math.Ldexp(TileSize, int(zoom)) }

// ComputeWorldBound returns the square that tile covers in world coordinates.
func ComputeWorldBound(tile maptile.Tile) orb.Bound {
	x, y := float64(tile.X), float64(tile.Y)
	return ScaleBound(orb.Bound{Min: orb.Point{x, y}, Max: orb.Point{x + 1, y + 1}}, math.Ldexp(1, -int(tile.Z)))
}

// ScalePoint multiplies both coordinates of point by factor.
func ScalePoint(point orb.Point, factor float64) orb.Point {
	return orb.Point{point[0] * factor, point[1] * factor}
}

// ScaleBound multiplies every coordinate of bound by factor.
func ScaleBound(bound orb.Bound, factor float64) orb.Bound {
	return orb.Bound{Min: ScalePoint(bound.Min, factor), Max: ScalePoint(bound.Max, factor)}
}

// ProjectToPixels returns a copy of path in pixels from origin. Both are in world coordinates.
func ProjectToPixels(path orb.LineString, origin orb.Point, zoom maptile.Zoom) orb.LineString {
	worldSize := ComputeWorldSize(zoom)
	pixels := make(orb.LineString, len(path))
	for index, point := range path {
		pixels[index] = orb.Point{(point[0] - origin[0]) * worldSize, (point[1] - origin[1]) * worldSize}
	}
	return pixels
}
