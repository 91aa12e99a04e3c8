package label

import (
	"image/color"

	"github.com/fogleman/gg"
)

// icon is the symbol at a label's position.
type icon int

const (
	noIcon icon = iota
	dotIcon
	trainIcon
	crossIcon
)

// iconRadii are in pixels, and include the white outline.
var iconRadii = map[icon]float64{dotIcon: 7, trainIcon: 14, crossIcon: 12}

func (i icon) draw(context *gg.Context, x, y float64, iconColor color.RGBA) {
	fillRectangle := func(fillColor color.RGBA, left, top, width, height, cornerRadius float64) {
		context.SetColor(fillColor)
		context.DrawRoundedRectangle(x+left, y+top, width, height, cornerRadius)
		context.Fill()
	}
	switch i {
	case dotIcon:
		fillRectangle(white, -6.5, -6.5, 13, 13, 6.5)
		fillRectangle(iconColor, -4, -4, 8, 8, 4)
	case trainIcon:
		fillRectangle(white, -14, -14, 28, 28, 8)
		fillRectangle(iconColor, -12, -12, 24, 24, 6)
		fillRectangle(white, -6, -8, 12, 13, 3)
		fillRectangle(iconColor, -4, -5, 8, 4, 1)
		for _, left := range []float64{-4, 2} {
			fillRectangle(iconColor, left, 1, 2, 2, 1)
			fillRectangle(white, left*1.5, 6, 3, 2, 1)
		}
	case crossIcon:
		fillRectangle(white, -12, -12, 24, 24, 12)
		fillRectangle(iconColor, -10, -10, 20, 20, 10)
		fillRectangle(white, -6, -2, 12, 4, 1)
		fillRectangle(white, -2, -6, 4, 12, 1)
	}
}
