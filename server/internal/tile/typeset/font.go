// Package typeset lays out and draws label text in the embedded Inter font.
package typeset

import (
	"embed"
	"fmt"
	"slices"
	"sync"

	"golang.org/x/image/font"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
)

// Weight is the file name of a font.
type Weight string

// The embedded weights.
const (
	Medium   Weight = "Inter-Medium.ttf"
	SemiBold Weight = "Inter-SemiBold.ttf"
)

const (
	// outlineSize is the em size at which outlines and metrics are stored.
	outlineSize fixed.Int26_6 = 2048
	// capHeight is the height of Inter's capitals in ems.
	capHeight = 0.73
	// Latin letters end at lastLatinRune. Other scripts need shaping, which this package does not do.
	lastLatinRune    = 0x17F
	lastASCIIRune    = '~'
	extraPunctuation = "‘’“”–—"
)

//go:embed fonts/*.ttf
var fontFiles embed.FS

// typeface is immutable, unlike a font.Face, and so is safe for concurrent use. Its metrics are in ems.
type typeface struct {
	glyphs  map[rune]*glyph
	kerning map[[2]rune]float64
}

type glyph struct {
	index   sfnt.GlyphIndex
	advance float64
	outline sfnt.Segments
}

var getTypefaces = sync.OnceValue(func() map[Weight]*typeface {
	typefaces := map[Weight]*typeface{}
	for _, weight := range []Weight{Medium, SemiBold} {
		face, err := parseTypeface(weight)
		if err != nil {
			panic(fmt.Errorf("parse embedded font %s: %w", weight, err))
		}
		typefaces[weight] = face
	}
	return typefaces
})

func parseTypeface(weight Weight) (*typeface, error) {
	data, err := fontFiles.ReadFile("fonts/" + string(weight))
	if err != nil {
		return nil, err
	}
	source, err := sfnt.Parse(data)
	if err != nil {
		return nil, err
	}
	characters := []rune(extraPunctuation)
	for character := ' '; character <= lastLatinRune; character++ {
		characters = append(characters, character)
	}

	face := &typeface{glyphs: map[rune]*glyph{}, kerning: map[[2]rune]float64{}}
	var buffer sfnt.Buffer
	for _, character := range characters {
		index, err := source.GlyphIndex(&buffer, character)
		if err != nil {
			return nil, err
		}
		if index == 0 {
			continue
		}
		advance, err := source.GlyphAdvance(&buffer, index, outlineSize, font.HintingNone)
		if err != nil {
			return nil, err
		}
		outline, err := source.LoadGlyph(&buffer, index, outlineSize, nil)
		if err != nil {
			return nil, err
		}
		face.glyphs[character] = &glyph{index: index, advance: convertToEms(advance), outline: slices.Clone(outline)}
	}

	for left := ' '; left <= lastASCIIRune; left++ {
		for right := ' '; right <= lastASCIIRune; right++ {
			// Kern returns an error for a pair that has no kerning.
			kerning, err := source.Kern(&buffer, face.glyphs[left].index, face.glyphs[right].index, outlineSize, font.HintingNone)
			if err == nil && kerning != 0 {
				face.kerning[[2]rune{left, right}] = convertToEms(kerning)
			}
		}
	}
	return face, nil
}

func convertToEms(length fixed.Int26_6) float64 { return float64(length) / float64(outlineSize) }
