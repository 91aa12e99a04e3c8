package typeset

import (
	"image"
	"image/draw"
	"math"

	"github.com/paulmach/orb"
	"golang.org/x/image/font/sfnt"
	"golang.org/x/image/math/fixed"
	"golang.org/x/image/vector"
)

const (
	// inkRadius is how far a glyph reaches from its centre, in ems.
	inkRadius = 0.6
	// inkMargin is the widest halo plus a pixel of antialiasing.
	inkMargin = 4
)

// ComputeBound returns the union of the text's boxes.
func (t Text) ComputeBound() orb.Bound {
	bound := t.Boxes[0]
	for _, box := range t.Boxes[1:] {
		bound = bound.Union(box)
	}
	return bound
}

// Draw draws the text on destination, whose top left corner is at origin.
// The mask does not depend on origin, so the parts of a text on two tiles match exactly.
func (t Text) Draw(destination *image.RGBA, origin image.Point) {
	mask := t.rasterize()
	area := mask.Rect.Sub(origin)
	if t.style.HaloRadius > 0 {
		draw.DrawMask(destination, area, image.NewUniform(t.style.HaloColor), image.Point{}, dilateMask(mask, t.style.HaloRadius), mask.Rect.Min, draw.Over)
	}
	draw.DrawMask(destination, area, image.NewUniform(t.style.Color), image.Point{}, mask, mask.Rect.Min, draw.Over)
}

func (t Text) rasterize() *image.Alpha {
	bound := t.ComputeBound()
	area := image.Rect(int(math.Floor(bound.Min[0])), int(math.Floor(bound.Min[1])), int(math.Ceil(bound.Max[0])), int(math.Ceil(bound.Max[1])))
	rasterizer := vector.NewRasterizer(area.Dx(), area.Dy())
	for _, placed := range t.glyphs {
		transform := func(point fixed.Point26_6) (float32, float32) {
			x := (convertToEms(point.X) - placed.advance/2) * t.style.Size
			y := (convertToEms(point.Y) + capHeight/2) * t.style.Size
			cosine, sine := placed.direction[0], placed.direction[1]
			return float32(placed.center[0] - float64(area.Min.X) + x*cosine - y*sine),
				float32(placed.center[1] - float64(area.Min.Y) + x*sine + y*cosine)
		}
		// TrueType outlines have no cubic segments.
		for _, segment := range placed.outline {
			x, y := transform(segment.Args[0])
			switch segment.Op {
			case sfnt.SegmentOpMoveTo:
				rasterizer.MoveTo(x, y)
			case sfnt.SegmentOpLineTo:
				rasterizer.LineTo(x, y)
			case sfnt.SegmentOpQuadTo:
				endX, endY := transform(segment.Args[1])
				rasterizer.QuadTo(x, y, endX, endY)
			}
		}
	}
	mask := image.NewAlpha(rasterizer.Bounds())
	rasterizer.Draw(mask, mask.Rect, image.Opaque, image.Point{})
	mask.Rect = area
	return mask
}

// dilateMask returns mask grown by radius in every direction.
func dilateMask(mask *image.Alpha, radius int) *image.Alpha {
	var offsets []int
	for y := -radius; y <= radius; y++ {
		for x := -radius; x <= radius; x++ {
			if math.Hypot(float64(x), float64(y)) < float64(radius)+0.5 {
				offsets = append(offsets, y*mask.Stride+x)
			}
		}
	}
	halo := image.NewAlpha(mask.Rect)
	for index, alpha := range mask.Pix {
		if alpha == 0 {
			continue
		}
		for _, offset := range offsets {
			if target := index + offset; target >= 0 && target < len(halo.Pix) {
				halo.Pix[target] = max(halo.Pix[target], alpha)
			}
		}
	}
	return halo
}
