package main

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/planar"
	"github.com/paulmach/orb/simplify"

	"thikana/server/internal/tile/feature"
)

const (
	// Land is cut into overlapping cells, so that a tile draws only nearby coasts and shows no seam.
	cellDegrees        = 20
	cellOverlapDegrees = 0.5
	// distantToleranceDegrees simplifies the land outside regionBound.
	distantToleranceDegrees = 0.05
	// Outside regionBound, smaller islands and lakes than these, in square degrees, are left out.
	distantIslandMinArea = 0.05
	distantLakeMinArea   = 0.4
	maxMercatorLatitude  = 85
	railwayMinZoom       = 8
)

// regionBound is India with its neighbours, which keep Natural Earth's full detail.
var regionBound = orb.Bound{Min: orb.Point{61, 1}, Max: orb.Point{99, 39}}

func addWorldLand(layers layerSet, land []*geojson.Feature) {
	for west := -180.0; west < 180; west += cellDegrees {
		for south := -100.0; south < 100; south += cellDegrees {
			cell := orb.Bound{Min: orb.Point{west, south}, Max: orb.Point{west + cellDegrees, south + cellDegrees}}.Pad(cellOverlapDegrees)
			cell.Min[1], cell.Max[1] = max(cell.Min[1], -maxMercatorLatitude), min(cell.Max[1], maxMercatorLatitude)
			for _, source := range land {
				for _, polygon := range listPolygons(source.Geometry) {
					addLandInCell(layers, polygon, cell)
				}
			}
		}
	}
}

func addLandInCell(layers layerSet, polygon orb.Polygon, cell orb.Bound) {
	if !polygon.Bound().Intersects(cell) {
		return
	}
	polygon = clip.Polygon(cell, polygon.Clone())
	if polygon == nil {
		return
	}
	if !cell.Intersects(regionBound) {
		if planar.Area(polygon) < distantIslandMinArea {
			return
		}
		polygon = simplify.DouglasPeucker(distantToleranceDegrees).Polygon(polygon)
	}
	layers.addPolygons(feature.ForeignLand, 0, polygon)
}

// addRegionalDetail adds the water, towns, highways and railways that touch regionBound, and the world's largest lakes.
func addRegionalDetail(layers layerSet, inputs sources) {
	for _, lake := range inputs.lakes {
		if lake.Geometry.Bound().Intersects(regionBound) {
			layers.addPolygons(feature.Water, getMinZoom(lake), lake.Geometry)
		} else if planar.Area(lake.Geometry) >= distantLakeMinArea {
			layers.addPolygons(feature.Water, 0, simplify.DouglasPeucker(distantToleranceDegrees).Simplify(lake.Geometry))
		}
	}
	for _, area := range filterByRegion(inputs.urbanAreas) {
		layers.addPolygons(feature.UrbanArea, getMinZoom(area), area.Geometry)
	}
	for _, river := range filterByRegion(inputs.rivers) {
		layers.add(feature.River, "", getMinZoom(river), river.Geometry)
	}
	for _, railway := range filterByRegion(inputs.railways) {
		layers.add(feature.Railway, "", railwayMinZoom, railway.Geometry)
	}
	for _, road := range filterByRegion(inputs.roads) {
		if road.Properties["featurecla"] == "Road" {
			layers.add(feature.TrunkRoad, "", getMinZoom(road), road.Geometry)
		}
	}
}

func filterByRegion(features []*geojson.Feature) []*geojson.Feature {
	var matches []*geojson.Feature
	for _, source := range features {
		if source.Geometry != nil && source.Geometry.Bound().Intersects(regionBound) {
			matches = append(matches, source)
		}
	}
	return matches
}

func getMinZoom(source *geojson.Feature) float64 { return source.Properties.MustFloat64("min_zoom") }
