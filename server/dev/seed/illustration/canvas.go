package illustration

import (
	"image/color"
	"math/rand/v2"

	"github.com/fogleman/gg"
)

// Scenes are drawn in units. The pixel size equals a card copy's, so an upload needs no resizing.
const (
	canvasWidth   = 600
	canvasHeight  = 400
	pixelsPerUnit = 1.5
)

type canvas struct {
	palette
	context *gg.Context
	random  *rand.Rand
}

// newCanvas chooses the palette, and mirrors half of all illustrations.
func newCanvas(random *rand.Rand) *canvas {
	c := &canvas{context: gg.NewContext(canvasWidth*pixelsPerUnit, canvasHeight*pixelsPerUnit), random: random}
	scheme := chooseItem(c, colorSchemes...)
	c.palette = palette{
		wall: scheme[0], primary: scheme[1], accent: scheme[2],
		floor: chooseItem(c, floorColors...), wood: chooseItem(c, woodColors...), sky: chooseItem(c, skyColors...),
	}
	c.context.Scale(pixelsPerUnit, pixelsPerUnit)
	if c.chooseBool() {
		c.context.ScaleAbout(-1, 1, canvasWidth/2, 0)
	}
	return c
}

func chooseItem[T any](c *canvas, items ...T) T {
	return items[c.random.IntN(len(items))]
}

func (c *canvas) chooseBool() bool {
	return c.random.IntN(2) == 0
}

func (c *canvas) chooseNumber(minimum, maximum float64) float64 {
	return minimum + c.random.Float64()*(maximum-minimum)
}

// drawAt calls draw with the origin at (x, y) and its units multiplied by scale.
func (c *canvas) drawAt(x, y, scale float64, draw func(*canvas)) {
	c.context.Push()
	c.context.Translate(x, y)
	c.context.Scale(scale, scale)
	draw(c)
	c.context.Pop()
}

func (c *canvas) fillBackground(fill color.Color) {
	c.context.SetColor(fill)
	c.context.Clear()
}

func (c *canvas) fillRectangle(fill color.Color, x, y, width, height float64) {
	c.context.DrawRectangle(x, y, width, height)
	c.fillPath(fill)
}

func (c *canvas) fillRounded(fill color.Color, x, y, width, height, radius float64) {
	c.context.DrawRoundedRectangle(x, y, width, height, radius)
	c.fillPath(fill)
}

func (c *canvas) fillCircle(fill color.Color, x, y, radius float64) {
	c.fillEllipse(fill, x, y, radius, radius)
}

func (c *canvas) fillEllipse(fill color.Color, x, y, radiusX, radiusY float64) {
	c.context.DrawEllipse(x, y, radiusX, radiusY)
	c.fillPath(fill)
}

// fillDome fills the upper half of an ellipse.
func (c *canvas) fillDome(fill color.Color, x, y, radiusX, radiusY float64) {
	c.context.NewSubPath()
	c.context.DrawEllipticalArc(x, y, radiusX, radiusY, gg.Radians(180), gg.Radians(360))
	c.fillPath(fill)
}

// fillTrapezoid fills a shape with horizontal top and bottom edges, centred on x.
func (c *canvas) fillTrapezoid(fill color.Color, x, top, topWidth, bottomWidth, height float64) {
	c.context.MoveTo(x-topWidth/2, top)
	c.context.LineTo(x+topWidth/2, top)
	c.context.LineTo(x+bottomWidth/2, top+height)
	c.context.LineTo(x-bottomWidth/2, top+height)
	c.fillPath(fill)
}

// fillLeaf fills a pointed leaf that grows from (x, y), at degrees clockwise from vertical.
func (c *canvas) fillLeaf(fill color.Color, x, y, length, width, degrees float64) {
	c.context.Push()
	c.context.RotateAbout(gg.Radians(degrees), x, y)
	c.context.MoveTo(x, y)
	c.context.QuadraticTo(x-width, y-length*0.6, x, y-length)
	c.context.QuadraticTo(x+width, y-length*0.6, x, y)
	c.fillPath(fill)
	c.context.Pop()
}

func (c *canvas) strokeLine(stroke color.Color, width, x1, y1, x2, y2 float64) {
	c.context.DrawLine(x1, y1, x2, y2)
	c.context.SetColor(stroke)
	c.context.SetLineWidth(width * pixelsPerUnit)
	c.context.Stroke()
}

func (c *canvas) fillPath(fill color.Color) {
	c.context.ClosePath()
	c.context.SetColor(fill)
	c.context.Fill()
}
