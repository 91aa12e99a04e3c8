package main

import (
	"maps"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/project"

	"thikana/server/internal/tile/feature"
)

// extent is the number of coordinate steps across the world, about 38 m each at the equator.
const extent = 1 << 20

// layerSet collects the output's features.
type layerSet map[feature.Class][]*geojson.Feature

// add appends a copy of geometry, which is in degrees.
func (s layerSet) add(class feature.Class, name string, minZoom float64, geometry orb.Geometry) {
	projected := project.Geometry(orb.Clone(geometry), func(degrees orb.Point) orb.Point {
		point := feature.ScalePoint(feature.ProjectToWorld(degrees), extent)
		return orb.Point{math.Round(point[0]), math.Round(point[1])}
	})
	output := geojson.NewFeature(projected)
	output.Properties["min_zoom"] = minZoom
	if name != "" {
		output.Properties["name"] = name
	}
	s[class] = append(s[class], output)
}

// addPolygons appends each polygon of geometry, in the ring order that vector tiles require.
func (s layerSet) addPolygons(class feature.Class, minZoom float64, geometry orb.Geometry) {
	for _, polygon := range listPolygons(orb.Clone(geometry)) {
		polygon = slices.DeleteFunc(polygon, func(ring orb.Ring) bool { return ring.Orientation() == 0 })
		if len(polygon) == 0 {
			continue
		}
		// The projection flips the y axis, and so each ring's orientation.
		for index, ring := range polygon {
			if isExterior := index == 0; isExterior != (ring.Orientation() == orb.CW) {
				ring.Reverse()
			}
		}
		s.add(class, "", minZoom, polygon)
	}
}

func (s layerSet) encode() ([]byte, error) {
	var layers mvt.Layers
	for _, class := range slices.Sorted(maps.Keys(s)) {
		layers = append(layers, &mvt.Layer{Name: string(class), Version: 2, Extent: extent, Features: s[class]})
	}
	return mvt.MarshalGzipped(layers)
}

func listPolygons(geometry orb.Geometry) orb.MultiPolygon {
	switch geometry := geometry.(type) {
	case orb.Polygon:
		return orb.MultiPolygon{geometry}
	case orb.MultiPolygon:
		return geometry
	}
	return nil
}
