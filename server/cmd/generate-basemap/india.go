package main

import (
	"fmt"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/quadtree"
	"github.com/peterstace/simplefeatures/geom"

	"thikana/server/internal/tile/feature"
)

const (
	jammuAndKashmirCode = "IN-JK"
	ladakhCode          = "IN-LA"
	// coastToleranceDegrees is how far a state's coast may lie from a vertex of the land layer.
	coastToleranceDegrees = 0.01
	stateBorderMinZoom    = 4
)

// addIndia adds India's territory and borders. Natural Earth draws de facto lines in Jammu and Kashmir
// and Ladakh, so the territory is its states united with the official outlines of those two.
func addIndia(layers layerSet, inputs sources) error {
	states := filterByProperty(inputs.states, "adm0_a3", "IND")
	officialStates := filterByProperty(inputs.officialStates, "ISO", jammuAndKashmirCode, ladakhCode)
	if len(officialStates) != 2 {
		return fmt.Errorf("-official-states must hold %s and %s", jammuAndKashmirCode, ladakhCode)
	}
	territory, err := uniteOutlines(slices.Concat(states, officialStates))
	if err != nil {
		return err
	}
	layers.addPolygons(feature.Land, 0, territory)

	coast, err := indexVertices(inputs.land)
	if err != nil {
		return err
	}
	isInland := func(point orb.Point) bool {
		return planar.Distance(coast.Find(point).Point(), point) > coastToleranceDegrees
	}
	mainland := slices.MaxFunc(territory, func(a, b orb.Polygon) int { return len(a[0]) - len(b[0]) })
	for _, line := range selectSegments(mainland[0], func(from, to orb.Point) bool { return isInland(from) || isInland(to) }) {
		layers.add(feature.NationalBorder, "", 0, line)
	}

	// The line between Jammu and Kashmir and Ladakh comes from the official outlines alone.
	deFactoLines := findSharedLines(filterByProperty(states, "iso_3166_2", jammuAndKashmirCode, ladakhCode))
	for _, line := range slices.Concat(findSharedLines(states), findSharedLines(officialStates)) {
		if !slices.ContainsFunc(deFactoLines, line.Equal) {
			layers.add(feature.StateBorder, "", stateBorderMinZoom, line)
		}
	}
	addStateNames(layers, states)
	return nil
}

func filterByProperty(features []*geojson.Feature, key string, values ...any) []*geojson.Feature {
	return slices.DeleteFunc(slices.Clone(features), func(source *geojson.Feature) bool {
		return !slices.Contains(values, source.Properties[key])
	})
}

// uniteOutlines returns the union of features without holes, which are lakes or gaps between the two sources.
func uniteOutlines(features []*geojson.Feature) (orb.MultiPolygon, error) {
	var parts []geom.Geometry
	for _, source := range features {
		part, err := geom.UnmarshalWKB(wkb.MustMarshal(source.Geometry), geom.NoValidate{})
		if err != nil {
			return nil, err
		}
		parts = append(parts, part)
	}
	union, err := geom.UnionMany(parts)
	if err != nil {
		return nil, fmt.Errorf("unite states: %w", err)
	}
	geometry, err := wkb.Unmarshal(union.AsBinary())
	if err != nil {
		return nil, err
	}
	polygons := listPolygons(geometry)
	for index, polygon := range polygons {
		polygons[index] = polygon[:1]
	}
	return polygons, nil
}

func indexVertices(features []*geojson.Feature) (*quadtree.Quadtree, error) {
	tree := quadtree.New(regionBound)
	for _, source := range features {
		for _, point := range slices.Concat(listRings(source)...) {
			if !regionBound.Contains(point) {
				continue
			}
			if err := tree.Add(point); err != nil {
				return nil, err
			}
		}
	}
	return tree, nil
}

// findSharedLines returns the lines along which two of states meet.
func findSharedLines(states []*geojson.Feature) []orb.LineString {
	var lines []orb.LineString
	for index, state := range states {
		for _, neighbour := range states[index+1:] {
			neighbourVertices := map[orb.Point]bool{}
			for _, point := range slices.Concat(listRings(neighbour)...) {
				neighbourVertices[point] = true
			}
			isShared := func(from, to orb.Point) bool { return neighbourVertices[from] && neighbourVertices[to] }
			for _, ring := range listRings(state) {
				lines = append(lines, selectSegments(ring, isShared)...)
			}
		}
	}
	return lines
}

// selectSegments returns the runs of ring's segments that satisfy isSelected.
func selectSegments(ring orb.Ring, isSelected func(from, to orb.Point) bool) []orb.LineString {
	var lines []orb.LineString
	start := 0
	for end := 1; end <= len(ring); end++ {
		if end < len(ring) && isSelected(ring[end-1], ring[end]) {
			continue
		}
		if end-start > 1 {
			lines = append(lines, orb.LineString(ring[start:end]))
		}
		start = end
	}
	return lines
}

func listRings(source *geojson.Feature) []orb.Ring {
	return slices.Concat(listPolygons(source.Geometry)...)
}
