package geocode

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"
)

// cellDegrees is the side of a PointIndex cell, about 11 km.
const cellDegrees = 0.1

// Point is a WGS 84 coordinate in degrees.
type Point struct{ Lat, Lng float64 }

// MeasureDistance returns the great-circle distance between two points in metres.
func MeasureDistance(from, to Point) float64 {
	return geo.DistanceHaversine(orb.Point{from.Lng, from.Lat}, orb.Point{to.Lng, to.Lat})
}

// PointIndex is a grid for radius queries. Its zero value is empty and ready to use.
type PointIndex struct {
	cells map[gridCell][]indexedPoint
}

// Neighbor is a result of PointIndex.FindWithin.
type Neighbor struct {
	// Index is the value that was passed to Add.
	Index          int
	DistanceMeters float64
}

type gridCell struct{ row, column int32 }

type indexedPoint struct {
	Point
	index int
}

// Add stores point under index, the caller's position for it.
func (p *PointIndex) Add(index int, point Point) {
	if p.cells == nil {
		p.cells = map[gridCell][]indexedPoint{}
	}
	cell := locateCell(point.Lat, point.Lng)
	p.cells[cell] = append(p.cells[cell], indexedPoint{Point: point, index: index})
}

// FindWithin returns the points within radiusMeters of center, nearest first.
func (p *PointIndex) FindWithin(center Point, radiusMeters float64) []Neighbor {
	bound := geo.NewBoundAroundPoint(orb.Point{center.Lng, center.Lat}, radiusMeters)
	first, last := locateCell(bound.Bottom(), bound.Left()), locateCell(bound.Top(), bound.Right())
	var neighbors []Neighbor
	for row := first.row; row <= last.row; row++ {
		for column := first.column; column <= last.column; column++ {
			for _, point := range p.cells[gridCell{row, column}] {
				if distance := MeasureDistance(center, point.Point); distance <= radiusMeters {
					neighbors = append(neighbors, Neighbor{Index: point.index, DistanceMeters: distance})
				}
			}
		}
	}
	slices.SortFunc(neighbors, func(a, b Neighbor) int {
		return cmp.Or(cmp.Compare(a.DistanceMeters, b.DistanceMeters), cmp.Compare(a.Index, b.Index))
	})
	return neighbors
}

func locateCell(lat, lng float64) gridCell {
	return gridCell{row: int32(math.Floor(lat / cellDegrees)), column: int32(math.Floor(lng / cellDegrees))}
}
