// Package paint draws the polygons and lines of a tile.
package paint

import (
	"fmt"
	"image"

	"github.com/fogleman/gg"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/maptile"

	"thikana/server/internal/tile/feature"
)

const (
	// roundStrokeMinWidth is the width in pixels below which round caps and joins cost time and cannot be seen.
	roundStrokeMinWidth = 5
	smoothingMinZoom    = 8
	// maxCornerRadius is about 2 km, in world coordinates.
	maxCornerRadius  = 5e-5
	gridSpacing      = 32
	gridDotSideCount = 8
	gridDotRadius    = 1.7
)

var pixelBound = orb.Bound{Max: orb.Point{feature.TileSize, feature.TileSize}}

// Canvas is the image of one tile.
type Canvas struct {
	Image   *image.RGBA
	context *gg.Context
	zoom    maptile.Zoom
	bound   orb.Bound
}

// NewCanvas returns a canvas for tile, filled with water.
func NewCanvas(tile maptile.Tile) *Canvas {
	pixels := image.NewRGBA(image.Rect(0, 0, feature.TileSize, feature.TileSize))
	context := gg.NewContextForRGBA(pixels)
	context.SetFillRuleEvenOdd()
	context.SetHexColor(waterColor)
	context.Clear()
	return &Canvas{Image: pixels, context: context, zoom: tile.Z, bound: feature.ComputeWorldBound(tile)}
}

// DescribeStyle returns text that changes whenever a layer's style does.
func DescribeStyle() string { return fmt.Sprint(streetLayers, baseLayers, borderLayers, gridColor) }

// DrawStreets draws features from an archive.
func (c *Canvas) DrawStreets(features feature.Set) { c.drawLayers(streetLayers, features, false) }

// DrawBaseMap draws features from the bundled map. Its points are kilometres apart, so it is smoothed when magnified.
func (c *Canvas) DrawBaseMap(features feature.Set) {
	c.drawLayers(baseLayers, features, c.zoom >= smoothingMinZoom)
}

// DrawBorders draws the borders of the bundled map.
func (c *Canvas) DrawBorders(features feature.Set) {
	c.drawLayers(borderLayers, features, c.zoom >= smoothingMinZoom)
}

// DrawGrid draws the dots that mark a tile as schematic, and show movement where nothing else is drawn.
func (c *Canvas) DrawGrid() {
	c.context.SetHexColor(gridColor)
	for y := gridSpacing / 2; y < feature.TileSize; y += gridSpacing {
		for x := gridSpacing / 2; x < feature.TileSize; x += gridSpacing {
			c.context.DrawRegularPolygon(gridDotSideCount, float64(x), float64(y), gridDotRadius, 0)
		}
	}
	c.context.Fill()
}

func (c *Canvas) drawLayers(layers []layer, features feature.Set, isSmoothed bool) {
	zoom, worldSize := float64(c.zoom), feature.ComputeWorldSize(c.zoom)
	for _, layer := range layers {
		if !layer.isVisible(zoom) {
			continue
		}
		c.context.SetHexColor(layer.color)
		margin, tracePath, drawPaths := 1.0, c.traceRing, c.context.Fill
		if layer.widths != nil {
			width := layer.computeWidth(zoom)
			c.setStroke(width)
			margin, tracePath, drawPaths = width+1, c.traceLine, c.context.Stroke
		}
		visibleBound, clipBound := c.bound.Pad(margin/worldSize), pixelBound.Pad(margin)
		for _, shape := range features[layer.class] {
			if shape.MinZoom > zoom || !shape.Bound.Intersects(visibleBound) {
				continue
			}
			for _, path := range shape.Paths {
				if isSmoothed {
					path = roundCorners(path, maxCornerRadius, visibleBound)
				}
				tracePath(feature.ProjectToPixels(path, c.bound.Min, c.zoom), clipBound)
			}
			drawPaths()
		}
	}
}

func (c *Canvas) setStroke(width float64) {
	c.context.SetLineWidth(width)
	if width < roundStrokeMinWidth {
		c.context.SetLineCapButt()
		c.context.SetLineJoinBevel()
	} else {
		c.context.SetLineCapRound()
		c.context.SetLineJoinRound()
	}
}

func (c *Canvas) traceRing(ring orb.LineString, clipBound orb.Bound) {
	c.tracePoints(clip.Ring(clipBound, orb.Ring(ring)))
	c.context.ClosePath()
}

func (c *Canvas) traceLine(line orb.LineString, clipBound orb.Bound) {
	for _, part := range clip.LineString(clipBound, line) {
		c.tracePoints(part)
	}
}

func (c *Canvas) tracePoints(points []orb.Point) {
	c.context.NewSubPath()
	for _, point := range points {
		c.context.LineTo(point[0], point[1])
	}
}
