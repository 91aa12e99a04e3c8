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
	roadColor     = color.RGBA{0x66, 0x76, 0x90, 0xFF}
	regionColor   = color.RGBA{0x86, 0x95, 0xAD, 0xFF}
	waterColor    = color.RGBA{0x2F, 0x6B, 0xA3, 0xFF}
	seaColor      = color.RGBA{0x55, 0x8C, 0xBE, 0xFF}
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
}

func newStyle(weight typeset.Weight, size float64, textColor color.RGBA, icon icon, padding float64) style {
	return style{typeset.Style{Weight: weight, Size: size, Color: textColor, HaloColor: white}, icon, padding}
}

func (s style) withCapitals(tracking float64) style {
	s.text.IsUppercase, s.text.Tracking = true, tracking
	return s
}

func (s style) withHalo(haloColor color.RGBA) style {
	s.text.HaloColor = haloColor
	return s
}

var (
	seaStyle           = newStyle(typeset.Medium, 21, seaColor, noIcon, 4).withHalo(color.RGBA{})
	countryStyle       = newStyle(typeset.SemiBold, 18, regionColor, noIcon, 2).withCapitals(0.12).withHalo(color.RGBA{})
	stateStyle         = newStyle(typeset.SemiBold, 17, regionColor, noIcon, 4).withCapitals(0.1)
	metropolisStyle    = newStyle(typeset.SemiBold, 23, cityColor, dotIcon, 2)
	cityStyle          = newStyle(typeset.Medium, 21, cityColor, dotIcon, 14)
	townStyle          = newStyle(typeset.Medium, 19, placeColor, dotIcon, 20)
	cityAreaStyle      = newStyle(typeset.SemiBold, 30, cityColor, noIcon, 8)
	townAreaStyle      = newStyle(typeset.SemiBold, 22, cityColor, noIcon, 12)
	suburbStyle        = newStyle(typeset.SemiBold, 19, placeColor, noIcon, 12).withCapitals(0.04)
	neighbourhoodStyle = newStyle(typeset.SemiBold, 17, placeColor, noIcon, 22).withCapitals(0.04)
	villageStyle       = newStyle(typeset.Medium, 18, roadColor, noIcon, 26)
	lakeStyle          = newStyle(typeset.Medium, 19, waterColor, noIcon, 8).withHalo(waterHalo)
	parkStyle          = newStyle(typeset.Medium, 18, parkColor, noIcon, 20)
	stationStyle       = newStyle(typeset.SemiBold, 18, stationColor, trainIcon, 6)
	hospitalStyle      = newStyle(typeset.Medium, 17, hospitalColor, crossIcon, 36)
	landmarkStyle      = newStyle(typeset.Medium, 17, roadColor, dotIcon, 26)
	residenceStyle     = newStyle(typeset.Medium, 17, roadColor, noIcon, 26)
	mainRoadStyle      = newStyle(typeset.Medium, 19, placeColor, noIcon, 6)
	streetStyle        = newStyle(typeset.Medium, 17, roadColor, noIcon, 8)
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
