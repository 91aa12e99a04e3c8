package typeset

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// Text is hard to read on a path that turns more than these angles, given as cosines.
var (
	minGlyphTurnCosine = math.Cos(12 * math.Pi / 180)
	minTotalTurnCosine = math.Cos(35 * math.Pi / 180)
)

// minChordRatio is the least ratio of a chord to the path that it spans. Glyphs crowd together below it.
const minChordRatio = 0.97

// Path is a line in pixels that text can follow.
type Path struct {
	points orb.LineString
	// distances holds each point's distance from the start.
	distances []float64
	Length    float64
}

// NewPath measures points, of which there must be at least two.
func NewPath(points orb.LineString) Path {
	path := Path{points: points, distances: make([]float64, len(points))}
	for index := 1; index < len(points); index++ {
		path.Length += planar.Distance(points[index-1], points[index])
		path.distances[index] = path.Length
	}
	return path
}

// FindPoint returns the point at distance from the start, limited to the path's ends.
func (p Path) FindPoint(distance float64) orb.Point {
	index, _ := slices.BinarySearch(p.distances, min(distance, p.Length))
	if index == 0 {
		return p.points[0]
	}
	from, to := p.points[index-1], p.points[index]
	progress := min(1, (distance-p.distances[index-1])/(p.distances[index]-p.distances[index-1]))
	return orb.Point{from[0] + (to[0]-from[0])*progress, from[1] + (to[1]-from[1])*progress}
}

// ComputeSpan returns the length of path that PlaceOnPath needs.
func (l Line) ComputeSpan() float64 { return l.Width + 2*l.style.Size }

// PlaceOnPath centres the line at distance along path, reading left to right.
// It returns false when the path bends too sharply there.
func (l Line) PlaceOnPath(path Path, distance float64) (Text, bool) {
	start, end := path.FindPoint(distance-l.Width/2), path.FindPoint(distance+l.Width/2)
	sign := 1.0
	// A near-vertical road reads upwards whichever way it leans, so that parallel roads agree.
	if (end[0]-start[0])-0.15*(end[1]-start[1]) < 0 {
		sign = -1
	}

	text := Text{style: l.style, glyphs: slices.Clone(l.glyphs), Boxes: make([]orb.Bound, len(l.glyphs))}
	for index := range text.glyphs {
		placed := &text.glyphs[index]
		// A chord two ems long smooths the path's corners.
		glyphDistance := distance + sign*(placed.center[0]-l.Width/2)
		from, to := path.FindPoint(glyphDistance-sign*l.style.Size), path.FindPoint(glyphDistance+sign*l.style.Size)
		chordLength := planar.Distance(from, to)
		if chordLength < minChordRatio*2*l.style.Size {
			return Text{}, false
		}
		placed.center = orb.Point{(from[0] + to[0]) / 2, (from[1] + to[1]) / 2}
		placed.direction = orb.Point{(to[0] - from[0]) / chordLength, (to[1] - from[1]) / chordLength}
		if computeCosine(placed.direction, text.glyphs[max(0, index-1)].direction) < minGlyphTurnCosine ||
			computeCosine(placed.direction, text.glyphs[0].direction) < minTotalTurnCosine {
			return Text{}, false
		}
		text.Boxes[index] = placed.center.Bound().Pad(inkRadius*l.style.Size + inkMargin)
	}
	return text, true
}

func computeCosine(a, b orb.Point) float64 { return a[0]*b[0] + a[1]*b[1] }
