package label

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/planar"

	"thikana/server/internal/tile/feature"
	"thikana/server/internal/tile/typeset"
)

const (
	// blockMargin, in pixels, separates the labels of adjacent blocks.
	blockMargin = 5
	// roadStep is the distance in pixels between the positions tried along a road.
	roadStep = 40
	// roadRepeatDistance is the least distance in pixels between two labels of a road within a block.
	roadRepeatDistance = 560
)

// streetPlacer positions an archive's names. Each label stays inside the block, so none is cut at the
// block's edge or overlaps a label beyond it, and no neighbouring archive tile has to be decoded.
type streetPlacer struct {
	zoom maptile.Zoom
	// block is in pixels.
	block  orb.Bound
	labels []Label
}

// placeStreetLabels appends to labels the names in features that fit around them.
func placeStreetLabels(labels []Label, features feature.Set, blockBound orb.Bound, zoom maptile.Zoom) []Label {
	placer := streetPlacer{zoom: zoom, block: feature.ScaleBound(blockBound, feature.ComputeWorldSize(zoom)), labels: labels}
	for _, rule := range streetRules {
		if float64(zoom) < rule.minZoom {
			continue
		}
		var points, roads []feature.Feature
		for _, named := range features[rule.class] {
			switch {
			case named.Name == "" || named.MinZoom+rule.zoomDelay > float64(zoom) || !named.Bound.Intersects(blockBound):
			case len(named.Paths[0]) == 1:
				points = append(points, named)
			default:
				roads = append(roads, named)
			}
		}
		slices.SortStableFunc(points, func(a, b feature.Feature) int { return cmp.Compare(a.MinZoom, b.MinZoom) })
		for _, point := range points {
			if !placer.hasEarlierDuplicate(point, features[rule.class]) {
				placer.placePoint(point, rule.style)
			}
		}
		placer.placeRoads(roads, rule.style)
	}
	return placer.labels
}

// hasEarlierDuplicate reports whether a block to the north or the west has point's name nearby. OpenStreetMap often
// has several points for one place, and an archive tile repeats those that lie just beyond its edges.
func (p *streetPlacer) hasEarlierDuplicate(point feature.Feature, others []feature.Feature) bool {
	worldSize := feature.ComputeWorldSize(p.zoom)
	return slices.ContainsFunc(others, func(other feature.Feature) bool {
		if other.Name != point.Name {
			return false
		}
		x, y := other.Bound.Min[0]*worldSize, other.Bound.Min[1]*worldSize
		isEarlier := y < p.block.Min[1] || y < p.block.Max[1] && x < p.block.Min[0]
		return isEarlier && planar.Distance(other.Bound.Min, point.Bound.Min)*worldSize < repeatDistance
	})
}

func (p *streetPlacer) placePoint(point feature.Feature, style style) {
	anchor := feature.ScalePoint(point.Paths[0][0], feature.ComputeWorldSize(p.zoom))
	// A point on the east or south edge belongs to the next block.
	if anchor[0] == p.block.Max[0] || anchor[1] == p.block.Max[1] {
		return
	}
	options := listPointOptions(point.Name, style, anchor)
	if len(options) == 0 {
		return
	}
	// The name of an area can move inside the block. An icon moves by its own radius at most.
	extent := options[0].Bound
	if style.icon != noIcon {
		extent = anchor.Bound().Pad(iconRadii[style.icon])
	}
	interior := p.block.Pad(-blockMargin - 1)
	if !containsBound(interior, extent) {
		for axis := range anchor {
			anchor[axis] += max(0, interior.Min[axis]-extent.Min[axis]) - max(0, extent.Max[axis]-interior.Max[axis])
		}
		options = listPointOptions(point.Name, style, anchor)
	}
	for _, option := range options {
		if p.addIfClear(option) {
			return
		}
	}
}

// placeRoads labels the longest roads first.
func (p *streetPlacer) placeRoads(roads []feature.Feature, style style) {
	type namedPath struct {
		name string
		typeset.Path
	}
	var paths []namedPath
	partsByName := map[string]orb.MultiLineString{}
	for _, road := range roads {
		for _, part := range clip.LineString(p.block, feature.ProjectToPixels(road.Paths[0], orb.Point{}, p.zoom)) {
			paths = append(paths, namedPath{road.Name, typeset.NewPath(part)})
			partsByName[road.Name] = append(partsByName[road.Name], part)
		}
	}
	slices.SortStableFunc(paths, func(a, b namedPath) int { return cmp.Compare(b.Length, a.Length) })
	for _, path := range paths {
		p.placeRoad(path.name, path.Path, p.findAllowedArea(partsByName[path.name].Bound()), style)
	}
}

// findAllowedArea returns where the labels of a road that covers extent can be centred. The next block may label
// the same road, so each keeps half of repeatDistance from any edge that the road reaches.
func (p *streetPlacer) findAllowedArea(extent orb.Bound) orb.Bound {
	allowed := p.block
	for axis := range extent.Min {
		if extent.Min[axis] < p.block.Min[axis]+roadStep {
			allowed.Min[axis] += repeatDistance / 2
		}
		if extent.Max[axis] > p.block.Max[axis]-roadStep {
			allowed.Max[axis] -= repeatDistance / 2
		}
	}
	return allowed
}

// placeRoad tries positions from the middle of path outwards.
func (p *streetPlacer) placeRoad(name string, path typeset.Path, allowed orb.Bound, style style) {
	line, isShaped := typeset.ShapeLine(name, style.text)
	if !isShaped {
		return
	}
	for offset := 0.0; offset <= (path.Length-line.ComputeSpan())/2; offset += roadStep {
		for _, distance := range []float64{path.Length/2 + offset, path.Length/2 - offset} {
			anchor := path.FindPoint(distance)
			isRepeat := func(other Label) bool {
				return other.Name == name && planar.Distance(other.anchor, anchor) < roadRepeatDistance
			}
			if !allowed.Contains(anchor) || slices.ContainsFunc(p.labels, isRepeat) {
				continue
			}
			if text, isPlaced := line.PlaceOnPath(path, distance); isPlaced {
				p.addIfClear(newLabel(name, style, text, anchor))
			}
		}
	}
}

func (p *streetPlacer) addIfClear(label Label) bool {
	if !containsBound(p.block.Pad(-blockMargin), label.Bound) || slices.ContainsFunc(p.labels, label.conflictsWith) {
		return false
	}
	p.labels = append(p.labels, label)
	return true
}

func containsBound(outer, inner orb.Bound) bool {
	return outer.Contains(inner.Min) && outer.Contains(inner.Max)
}
