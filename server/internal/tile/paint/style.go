package paint

import (
	"math"

	"thikana/server/internal/tile/feature"
)

const (
	landColor        = "#EEF1F5"
	countryColor     = "#F7F9FC"
	foreignLandColor = "#E1E7EF"
	urbanColor       = "#E4E8EF"
	waterColor       = "#B5D8F5"
	parkColor        = "#D3EAD0"
	scrubColor       = "#E1EEE0"
	campusColor      = "#F2F0E8"
	hospitalColor    = "#F5EBEC"
	buildingColor    = "#E4E8EF"
	streetColor      = "#FFFFFF"
	streetEdgeColor  = "#D0D8E5"
	trunkColor       = "#FDE9B0"
	trunkEdgeColor   = "#EFCF7F"
	railwayColor     = "#B9C3D3"
	metroColor       = "#AEB8E4"

	gridColor           = "#D3DAE6"
	nearUrbanColor      = "#E8ECF3"
	localityColor       = "#FAFBFE"
	localityEdgeColor   = "#DDE4EF"
	distantRailwayColor = "#D3DAE6"
	distantTrunkColor   = "#F6DE9E"
	stateBorderColor    = "#C9D2E0"
	nationalBorderColor = "#93A2BA"
)

// layer draws one class: as a stroke when it has widths, otherwise as a fill.
type layer struct {
	class feature.Class
	color string
	// maxZoom is inclusive, and 0 means no limit.
	minZoom, maxZoom float64
	widths           []widthStop
	// edgeWidth is added to the width, for a casing that a later layer covers.
	edgeWidth float64
}

// widthStop is a stroke width in pixels at a zoom.
type widthStop struct{ zoom, width float64 }

var (
	riverWidths    = []widthStop{{4, 1}, {8, 2}, {12, 3}, {18, 24}}
	streetWidths   = []widthStop{{13, 1.3}, {14, 2.4}, {15, 4.5}, {16, 9}, {18, 28}}
	tertiaryWidths = []widthStop{{11, 1.2}, {13, 3}, {15, 8}, {16, 13}, {18, 34}}
	mainWidths     = []widthStop{{10, 1.6}, {13, 4.5}, {15, 11}, {16, 16}, {18, 40}}
	linkWidths     = []widthStop{{12, 1.5}, {15, 6}, {18, 26}}
	trunkWidths    = []widthStop{{6, 1.4}, {9, 2.6}, {13, 5.5}, {15, 12}, {16, 17}, {18, 42}}
	railWidths     = []widthStop{{8, 0.9}, {13, 1.8}, {18, 4}}
)

// streetLayers draw an archive's features, bottom first.
var streetLayers = []layer{
	{class: feature.Land, color: landColor},
	{class: feature.UrbanArea, color: urbanColor},
	{class: feature.Campus, color: campusColor, minZoom: 14},
	{class: feature.Hospital, color: hospitalColor, minZoom: 14},
	{class: feature.Scrub, color: scrubColor},
	{class: feature.Park, color: parkColor},
	{class: feature.Stream, color: waterColor, minZoom: 14, widths: []widthStop{{14, 1.2}, {18, 6}}},
	{class: feature.River, color: waterColor, widths: riverWidths},
	{class: feature.Water, color: waterColor},
	{class: feature.Runway, color: streetEdgeColor, widths: []widthStop{{10, 2}, {18, 140}}},
	{class: feature.Building, color: buildingColor, minZoom: 15},
	{class: feature.Footpath, color: streetColor, minZoom: 16, widths: []widthStop{{16, 1.6}, {18, 4}}},
	{class: feature.Street, color: streetEdgeColor, minZoom: 16, widths: streetWidths, edgeWidth: 2},
	{class: feature.TertiaryRoad, color: streetEdgeColor, minZoom: 13, widths: tertiaryWidths, edgeWidth: 1.8},
	{class: feature.MainRoad, color: streetEdgeColor, widths: mainWidths, edgeWidth: 2},
	{class: feature.ServiceRoad, color: streetColor, minZoom: 15, widths: []widthStop{{15, 2}, {18, 13}}},
	{class: feature.Street, color: streetColor, minZoom: 13, widths: streetWidths},
	{class: feature.TertiaryRoad, color: streetColor, minZoom: 11, widths: tertiaryWidths},
	{class: feature.MainRoad, color: streetColor, widths: mainWidths},
	{class: feature.Railway, color: railwayColor, widths: railWidths},
	{class: feature.TrunkLink, color: trunkEdgeColor, minZoom: 13, widths: linkWidths, edgeWidth: 2},
	{class: feature.TrunkRoad, color: trunkEdgeColor, widths: trunkWidths, edgeWidth: 2},
	{class: feature.TrunkLink, color: trunkColor, minZoom: 13, widths: linkWidths},
	{class: feature.TrunkRoad, color: trunkColor, widths: trunkWidths},
	{class: feature.Metro, color: metroColor, widths: railWidths},
}

// baseLayers draw the bundled map, bottom first. Its lines can be a kilometre off, so they end before street zoom.
var baseLayers = []layer{
	{class: feature.ForeignLand, color: foreignLandColor, maxZoom: 9},
	{class: feature.Land, color: countryColor, maxZoom: 9},
	{class: feature.ForeignLand, color: landColor, minZoom: 10},
	{class: feature.Land, color: landColor, minZoom: 10},
	{class: feature.UrbanArea, color: urbanColor, minZoom: 6, maxZoom: 9},
	{class: feature.UrbanArea, color: nearUrbanColor, minZoom: 10, maxZoom: 12},
	{class: feature.UrbanArea, color: landColor, minZoom: 13},
	{class: feature.Water, color: waterColor},
	{class: feature.LocalityLand, color: nearUrbanColor, minZoom: 10, maxZoom: 12},
	{class: feature.LocalityLand, color: landColor, minZoom: 13},
	{class: feature.LocalityArea, color: localityColor, minZoom: 13},
	{class: feature.LocalityArea, color: localityEdgeColor, minZoom: 13, widths: []widthStop{{13, 1.5}, {16, 3}}},
	{class: feature.River, color: waterColor, minZoom: 4, maxZoom: 12, widths: riverWidths},
	{class: feature.Railway, color: distantRailwayColor, maxZoom: 12, widths: railWidths},
	{class: feature.TrunkRoad, color: trunkEdgeColor, minZoom: 9, maxZoom: 12, widths: trunkWidths, edgeWidth: 2},
	{class: feature.TrunkRoad, color: trunkColor, minZoom: 9, maxZoom: 12, widths: trunkWidths},
	{class: feature.TrunkRoad, color: distantTrunkColor, minZoom: 6, maxZoom: 8, widths: trunkWidths},
}

// borderLayers draw the bundled borders, over an archive's streets too.
var borderLayers = []layer{
	{class: feature.StateBorder, color: stateBorderColor, maxZoom: 9, widths: []widthStop{{4, 1}, {9, 2.2}}},
	{class: feature.NationalBorder, color: nationalBorderColor, maxZoom: 12, widths: []widthStop{{2, 1}, {4, 1.8}, {9, 3}}},
}

func (l layer) isVisible(zoom float64) bool {
	return zoom >= l.minZoom && (l.maxZoom == 0 || zoom <= l.maxZoom)
}

// computeWidth interpolates exponentially between the stops around zoom.
func (l layer) computeWidth(zoom float64) float64 {
	width := l.widths[0].width
	for index, upper := range l.widths[1:] {
		if lower := l.widths[index]; zoom > lower.zoom {
			progress := min(1, (zoom-lower.zoom)/(upper.zoom-lower.zoom))
			width = lower.width * math.Pow(upper.width/lower.width, progress)
		}
	}
	return width + l.edgeWidth
}
