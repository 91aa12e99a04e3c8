package typeset

import (
	"image/color"
	"math"
	"strings"

	"github.com/paulmach/orb"
)

const (
	lineHeight = 1.18
	// wrapWidth is the width in ems above which a block breaks into two lines.
	wrapWidth = 7.5
)

// Style describes text. Size is in pixels and Tracking, the extra space between letters, in ems.
type Style struct {
	Weight      Weight
	Size        float64
	Tracking    float64
	IsUppercase bool
	Color       color.RGBA
	HaloColor   color.RGBA
	// HaloRadius is from 0 to 3 pixels.
	HaloRadius int
}

// Text is a string laid out in pixels.
type Text struct {
	style  Style
	glyphs []placedGlyph
	// Boxes cover every pixel of the glyphs and their halo.
	Boxes []orb.Bound
}

// placedGlyph is a glyph centred on center, halfway up its capitals, and turned to the unit vector direction.
type placedGlyph struct {
	*glyph
	center, direction orb.Point
}

// Line is a string measured on one line.
type Line struct {
	style Style
	// glyphs start at x = 0.
	glyphs []placedGlyph
	Width  float64
}

// ShapeLine measures value. It returns false when value is empty or has a character outside the font.
func ShapeLine(value string, style Style) (Line, bool) {
	if style.IsUppercase {
		value = strings.ToUpper(value)
	}
	face := getTypefaces()[style.Weight]
	line := Line{style: style, glyphs: make([]placedGlyph, 0, len(value))}
	var previous rune
	for _, character := range value {
		shape, isFound := face.glyphs[character]
		if !isFound {
			return Line{}, false
		}
		if previous != 0 {
			line.Width += (face.kerning[[2]rune{previous, character}] + style.Tracking) * style.Size
		}
		advance := shape.advance * style.Size
		line.glyphs = append(line.glyphs, placedGlyph{shape, orb.Point{line.Width + advance/2, 0}, orb.Point{1, 0}})
		line.Width += advance
		previous = character
	}
	return line, value != ""
}

// Block is a string measured on one or two lines.
type Block struct {
	lines         []Line
	Width, Height float64
}

// ShapeBlock measures value, and breaks it at the space nearest its middle when it is long.
// It returns false when ShapeLine does.
func ShapeBlock(value string, style Style) (Block, bool) {
	line, isShaped := ShapeLine(value, style)
	if !isShaped {
		return Block{}, false
	}
	block := Block{lines: []Line{line}, Width: line.Width, Height: style.Size * lineHeight}
	if line.Width <= wrapWidth*style.Size {
		return block, true
	}
	for index, character := range value {
		if character != ' ' {
			continue
		}
		first, _ := ShapeLine(value[:index], style)
		second, _ := ShapeLine(value[index+1:], style)
		if width := max(first.Width, second.Width); width < block.Width {
			block = Block{lines: []Line{first, second}, Width: width, Height: 2 * style.Size * lineHeight}
		}
	}
	return block, true
}

// Place centres the block on center. alignment runs from 0 for flush left to 1 for flush right.
func (b Block) Place(center orb.Point, alignment float64) Text {
	style := b.lines[0].style
	left, top := center[0]-b.Width/2, center[1]-b.Height/2
	text := Text{style: style}
	for index, line := range b.lines {
		x := math.Round(left + (b.Width-line.Width)*alignment)
		// A baseline on a whole pixel keeps horizontal strokes sharp.
		halfCapHeight := capHeight * style.Size / 2
		y := math.Round(top+(float64(index)+0.5)*lineHeight*style.Size+halfCapHeight) - halfCapHeight
		for _, placed := range line.glyphs {
			placed.center = orb.Point{x + placed.center[0], y}
			text.glyphs = append(text.glyphs, placed)
		}
		baseline := orb.Bound{Min: orb.Point{x, y}, Max: orb.Point{x + line.Width, y}}
		box := baseline.Pad(inkMargin)
		box.Min[1], box.Max[1] = box.Min[1]-inkRadius*style.Size, box.Max[1]+inkRadius*style.Size
		text.Boxes = append(text.Boxes, box)
	}
	return text
}
