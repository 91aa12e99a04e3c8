package illustration

import "image/color"

// rgb is a colour written as 0xRRGGBB.
type rgb uint32

const (
	white      rgb = 0xffffff
	cream      rgb = 0xfaf4e8
	charcoal   rgb = 0x2f3542
	steel      rgb = 0xcfd6de
	glass      rgb = 0xa9d3ee
	lampLight  rgb = 0xffe3a1
	terracotta rgb = 0xc0603c
	darkLeaf   rgb = 0x2f7552
	leaf       rgb = 0x4c9868
	lightLeaf  rgb = 0x86bd8b
	bark       rgb = 0x7a5438
)

// shadow is translucent, so that it darkens whatever lies below.
var shadow = color.NRGBA{R: 0x30, G: 0x20, B: 0x20, A: 0x1c}

// palette holds the colours that vary between illustrations.
type palette struct {
	wall, primary, accent, floor, wood, sky rgb
}

var (
	// Each scheme is a wall, a primary and an accent colour.
	colorSchemes = [][3]rgb{
		{0xf1e8dc, 0x3d6486, 0xe6ae3f}, {0xe2ece5, 0xc4644a, 0x5f9684}, {0xe8eaf2, 0x55704f, 0xd9857a},
		{0xf6e3d7, 0x2e6f73, 0xe8935a}, {0xdde9f1, 0xd9a03c, 0x39597c}, {0xf4eedb, 0x8a4a5c, 0xdba15a},
		{0xece6f0, 0x4f5590, 0xeeb36b}, {0xf3efe9, 0x5b6672, 0xd9734e}, {0xd9e7e4, 0x2d4f6c, 0xe9a18b},
		{0xf8ecd2, 0x3f7d62, 0xcf5f47}, {0xf5e4e2, 0x44617b, 0xc98b8b}, {0xe9ecdd, 0xb5764a, 0x4d8583},
	}
	floorColors = []rgb{0xc99c6e, 0xd9b78e, 0xb5835a, 0xddd5c8, 0xcbc5be, 0xc98f6c}
	woodColors  = []rgb{0x7a4e2d, 0x9a6a43, 0xb4855a}
	skyColors   = []rgb{0xc3e3f8, 0xb4dbf5, 0xd3ebf6, 0xfbe0c0}
)

// RGBA implements color.Color.
func (c rgb) RGBA() (r, g, b, a uint32) {
	return color.RGBA{R: uint8(c >> 16), G: uint8(c >> 8), B: uint8(c), A: 0xff}.RGBA()
}

// blend moves c towards target by fraction, from 0 to 1.
func (c rgb) blend(target rgb, fraction float64) rgb {
	var blended rgb
	for shift := 0; shift <= 16; shift += 8 {
		from, to := float64(uint8(c>>shift)), float64(uint8(target>>shift))
		blended |= rgb(from+(to-from)*fraction) << shift
	}
	return blended
}

func (c rgb) lighten(fraction float64) rgb { return c.blend(white, fraction) }
func (c rgb) darken(fraction float64) rgb  { return c.blend(charcoal, fraction) }
