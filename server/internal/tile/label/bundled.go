package label

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/planar"

	"thikana/server/internal/tile/feature"
)

// conflictDistance, in pixels, exceeds the distance between the anchors of any two labels that conflict.
const conflictDistance = 2*maxTextWidth + 80

// StreetCoverage reports whether an archive has detailed streets for block.
type StreetCoverage func(block maptile.Tile) bool

// FindBlock returns the square of up to four tiles that shares its labels and its archive tile with tile.
func FindBlock(tile maptile.Tile) maptile.Tile { return tile.Parent() }

// PlaceLabels returns the labels of tile's block. streets holds the archive's features for the block, or is nil.
func (i *Index) PlaceLabels(tile maptile.Tile, streets feature.Set, hasStreets StreetCoverage) []Label {
	placer := bundledPlacer{
		index: i, zoom: tile.Z, worldSize: feature.ComputeWorldSize(tile.Z), hasStreets: hasStreets,
		options: map[*bundledName][]Label{}, results: map[*bundledName]*Label{},
	}
	blockBound := feature.ComputeWorldBound(FindBlock(tile))
	var labels []Label
	for _, name := range placer.findNamesNear(blockBound, repeatDistance) {
		if label := placer.placeName(name); label != nil {
			labels = append(labels, *label)
		}
	}
	return placeStreetLabels(labels, streets, blockBound, tile.Z)
}

// bundledPlacer gives each name the position that a greedy pass over all of India, in order of priority,
// would give it. It recurses only into the names that can affect the answer, so every tile reaches the
// same decision at a small cost.
type bundledPlacer struct {
	index      *Index
	zoom       maptile.Zoom
	worldSize  float64
	hasStreets StreetCoverage
	options    map[*bundledName][]Label
	// results holds nil for a name that is hidden.
	results map[*bundledName]*Label
}

func (p *bundledPlacer) placeName(name *bundledName) *Label {
	if label, isPlaced := p.results[name]; isPlaced {
		return label
	}
	p.results[name] = nil
	options := p.listOptions(name)
	if len(options) == 0 {
		return nil
	}
	higherPriorityNames := p.findNamesNear(name.position.Bound(), conflictDistance)
	higherPriorityNames = higherPriorityNames[:slices.Index(higherPriorityNames, name)]
	for _, option := range options {
		isBlockedBy := func(other *bundledName) bool {
			if planar.Distance(other.position, name.position)*p.worldSize > conflictDistance ||
				!slices.ContainsFunc(p.listOptions(other), option.conflictsWith) {
				return false
			}
			placed := p.placeName(other)
			return placed != nil && option.conflictsWith(*placed)
		}
		if !slices.ContainsFunc(higherPriorityNames, isBlockedBy) {
			p.results[name] = &option
			break
		}
	}
	return p.results[name]
}

func (p *bundledPlacer) listOptions(name *bundledName) []Label {
	options, isListed := p.options[name]
	if isListed {
		return options
	}
	anchor := feature.ScalePoint(name.position, p.worldSize)
	tile := maptile.New(uint32(anchor[0]/feature.TileSize), uint32(anchor[1]/feature.TileSize), p.zoom)
	if p.zoom <= name.maxStreetZoom || !p.hasStreets(FindBlock(tile)) {
		options = listPointOptions(name.name, name.selectStyle(p.zoom), anchor)
	}
	p.options[name] = options
	return options
}

// findNamesNear returns the names within distance pixels of bound, highest priority first.
func (p *bundledPlacer) findNamesNear(bound orb.Bound, distance float64) []*bundledName {
	names := p.index.findNames(bound.Pad(distance/p.worldSize), p.zoom)
	slices.SortFunc(names, func(a, b *bundledName) int {
		return cmp.Or(cmp.Compare(b.priority, a.priority), cmp.Compare(a.sequence, b.sequence))
	})
	return names
}
