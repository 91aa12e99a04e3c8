package label

import (
	"fmt"
	"image/color"

	"thikana/server/internal/tile/feature"
	"thikana/server/internal/tile/typeset"
)

var (
	white         = color.RGBA{0xFF, 0xFF, 0xFF, 0xFF}
	cityColor     = color.RGBA{0x33, 0x41, 0x5C, 0xFF}
	placeColor    = color.RGBA{0x58, 0x6A, 0x86, 0xFF}
	roadColor     = color.RGBA{0x5F, 0x6F, 0x8A, 0xFF}
	regionColor   = color.RGBA{0x74, 0x84, 0x9E, 0xFF}
	waterColor    = color.RGBA{0x2F, 0x6B, 0xA3, 0xFF}
	seaColor      = color.RGBA{0x40, 0x7A, 0xB0, 0xFF}
	waterHalo     = color.RGBA{0xD5, 0xE8, 0xF9, 0xFF}
	parkColor     = color.RGBA{0x44, 0x77, 0x4B, 0xFF}
	stationColor  = color.RGBA{0x4F, 0x5F, 0xAE, 0xFF}
	hospitalColor = color.RGBA{0xA8, 0x5A, 0x63, 0xFF}
)

// style describes a label. padding is the clear space around it, in pixels.
type style struct {
	text    typeset.Style
	icon    icon
	padding float64
	side    side
}

// side is where text goes beside its icon, when it fits there.
type side int

const (
	bottomSide side = iota
	leftSide
	rightSide
)

func newStyle(weight typeset.Weight, size float64, textColor color.RGBA, icon icon, padding float64) style {
	return style{text: typeset.Style{Weight: weight, Size: size, Color: textColor, HaloColor: white, HaloRadius: 2}, icon: icon, padding: padding}
}

func (s style) withCapitals(tracking float64) style {
	s.text.IsUppercase, s.text.Tracking = true, tracking
	return s
}

func (s style) withHalo(haloColor color.RGBA, radius int) style {
	s.text.HaloColor, s.text.HaloRadius = haloColor, radius
	return s
}

var (
	seaStyle           = newStyle(typeset.Medium, 21, seaColor, noIcon, 4).withHalo(white, 0)
	countryStyle       = newStyle(typeset.SemiBold, 18, regionColor, noIcon, 2).withCapitals(0.12).withHalo(white, 0)
	stateStyle         = newStyle(typeset.SemiBold, 17, regionColor, noIcon, 4).withCapitals(0.1)
	metropolisStyle    = newStyle(typeset.SemiBold, 22, cityColor, dotIcon, 0)
	cityStyle          = newStyle(typeset.Medium, 20, cityColor, dotIcon, 12)
	townStyle          = newStyle(typeset.Medium, 19, placeColor, dotIcon, 20)
	cityAreaStyle      = newStyle(typeset.SemiBold, 30, cityColor, noIcon, 8)
	townAreaStyle      = newStyle(typeset.SemiBold, 22, cityColor, noIcon, 12)
	suburbStyle        = newStyle(typeset.SemiBold, 19, placeColor, noIcon, 20).withCapitals(0.04)
	neighbourhoodStyle = newStyle(typeset.SemiBold, 17, placeColor, noIcon, 28).withCapitals(0.04)
	villageStyle       = newStyle(typeset.Medium, 18, roadColor, noIcon, 26)
	lakeStyle          = newStyle(typeset.Medium, 19, waterColor, noIcon, 8).withHalo(waterHalo, 2)
	parkStyle          = newStyle(typeset.Medium, 18, parkColor, noIcon, 20)
	stationStyle       = newStyle(typeset.SemiBold, 18, stationColor, trainIcon, 6)
	hospitalStyle      = newStyle(typeset.Medium, 17, hospitalColor, crossIcon, 36)
	landmarkStyle      = newStyle(typeset.Medium, 17, roadColor, dotIcon, 26)
	residenceStyle     = newStyle(typeset.Medium, 17, roadColor, noIcon, 26)
	mainRoadStyle      = newStyle(typeset.Medium, 19, placeColor, noIcon, 6).withHalo(white, 3)
	streetStyle        = newStyle(typeset.Medium, 17, roadColor, noIcon, 8).withHalo(white, 3)
)

// rule labels one class of an archive's features.
type rule struct {
	class feature.Class
	style style
	// minZoom applies to the class. zoomDelay is added to each feature's own MinZoom.
	minZoom, zoomDelay float64
}

// streetRules are in order of priority.
var streetRules = []rule{
	{class: feature.StationName, style: stationStyle, minZoom: 13},
	{class: feature.SuburbName, style: suburbStyle, minZoom: 12},
	{class: feature.LakeName, style: lakeStyle, minZoom: 12},
	{class: feature.TrunkRoad, style: mainRoadStyle, minZoom: 13},
	{class: feature.NeighbourhoodName, style: neighbourhoodStyle, minZoom: 14},
	{class: feature.MainRoad, style: mainRoadStyle, minZoom: 14},
	{class: feature.TertiaryRoad, style: streetStyle, minZoom: 15},
	{class: feature.ParkName, style: parkStyle, minZoom: 14, zoomDelay: 1},
	{class: feature.LandmarkName, style: landmarkStyle, minZoom: 15, zoomDelay: 1},
	{class: feature.Street, style: streetStyle, minZoom: 16},
	{class: feature.HospitalName, style: hospitalStyle, minZoom: 17},
	{class: feature.ResidenceName, style: residenceStyle, minZoom: 17},
}

// DescribeStyle returns text that changes whenever a label's style does.
func DescribeStyle() string {
	return fmt.Sprint(streetRules, seaStyle, countryStyle, stateStyle, metropolisStyle, cityStyle, townStyle, cityAreaStyle, townAreaStyle, villageStyle)
}
