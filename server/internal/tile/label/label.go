// Package label chooses, positions and draws the names on a tile, so that adjacent tiles agree.
//
// Positions are in pixels from the world's north-west corner, at the tile's zoom.
package label

import (
	"image"
	"math"
	"slices"
	"strings"
	"unicode"

	"github.com/fogleman/gg"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/planar"

	"thikana/server/internal/tile/feature"
	"thikana/server/internal/tile/typeset"
)

const (
	// maxTextWidth, in pixels, drops names that are too long to be useful.
	maxTextWidth = 260
	// repeatDistance is the least distance in pixels between two labels with the same name.
	repeatDistance   = 360
	minNameKeyLength = 4
	iconGap          = 4
)

// Label is a name at its final position.
type Label struct {
	Name string
	// Boxes cover every pixel that the label draws, and Bound covers Boxes.
	Boxes []orb.Bound
	Bound orb.Bound

	nameKey string
	style   style
	text    typeset.Text
	anchor  orb.Point
}

func newLabel(name string, style style, text typeset.Text, anchor orb.Point) Label {
	label := Label{Name: name, Boxes: text.Boxes, Bound: text.ComputeBound(), nameKey: buildNameKey(name), style: style, text: text, anchor: anchor}
	if style.icon != noIcon {
		iconBox := anchor.Bound().Pad(iconRadii[style.icon])
		label.Boxes, label.Bound = append(slices.Clip(label.Boxes), iconBox), label.Bound.Union(iconBox)
	}
	return label
}

// listPointOptions returns the positions that a name at anchor can take, best first.
func listPointOptions(name string, style style, anchor orb.Point) []Label {
	block, isShaped := typeset.ShapeBlock(name, style.text)
	if !isShaped || block.Width > maxTextWidth {
		return nil
	}
	anchor = orb.Point{math.Round(anchor[0]), math.Round(anchor[1])}
	placeAt := func(x, y, alignment float64) Label {
		return newLabel(name, style, block.Place(orb.Point{anchor[0] + x, anchor[1] + y}, alignment), anchor)
	}
	if style.icon == noIcon {
		return []Label{placeAt(0, 0, 0.5), placeAt(0, -style.text.Size, 0.5), placeAt(0, style.text.Size, 0.5)}
	}
	x, y := iconRadii[style.icon]+iconGap+block.Width/2, iconRadii[style.icon]+block.Height/2
	below, above, right, left := placeAt(0, y, 0.5), placeAt(0, -y, 0.5), placeAt(x, 0, 0), placeAt(-x, 0, 1)
	switch style.side {
	case leftSide:
		return []Label{left, below, above, right}
	case rightSide:
		return []Label{right, above, below, left}
	}
	return []Label{below, above, right, left}
}

// conflictsWith reports whether the label is too near other, which has the higher priority.
func (l Label) conflictsWith(other Label) bool {
	// A station may share its neighbourhood's name.
	isSameKind := (l.style.icon == trainIcon) == (other.style.icon == trainIcon)
	if isSameKind && l.nameKey == other.nameKey && planar.Distance(l.anchor, other.anchor) < repeatDistance {
		return true
	}
	if !l.Bound.Pad(l.style.padding).Intersects(other.Bound) {
		return false
	}
	return slices.ContainsFunc(l.Boxes, func(box orb.Bound) bool {
		return slices.ContainsFunc(other.Boxes, box.Pad(l.style.padding).Intersects)
	})
}

// buildNameKey returns the initial, digits and consonants of name, without h or repeats, so that transliterations
// such as Bellandur and Bellanduru have the same key. A short name, which that would make ambiguous, is its own key.
func buildNameKey(name string) string {
	name = strings.ToLower(name)
	var key []rune
	for index, character := range name {
		isConsonant := unicode.IsLetter(character) && !strings.ContainsRune("aeiouh", character)
		if index == 0 || unicode.IsDigit(character) || isConsonant && character != key[len(key)-1] {
			key = append(key, character)
		}
	}
	if len(key) < minNameKeyLength {
		return name
	}
	return string(key)
}

// Draw draws the parts of labels that lie on tile.
func Draw(destination *image.RGBA, tile maptile.Tile, labels []Label) {
	tileBound := feature.ScaleBound(feature.ComputeWorldBound(tile), feature.ComputeWorldSize(tile.Z))
	origin := image.Pt(int(tileBound.Min[0]), int(tileBound.Min[1]))
	context := gg.NewContextForRGBA(destination)
	for _, label := range labels {
		if label.Bound.Intersects(tileBound) {
			label.text.Draw(destination, origin)
			label.style.icon.draw(context, label.anchor[0]-tileBound.Min[0], label.anchor[1]-tileBound.Min[1], label.style.text.Color)
		}
	}
}
