// Package feature defines the map features that the base map and the street archives both provide.
package feature

import "github.com/paulmach/orb"

// Class selects the style of a feature. The base map uses the values as layer names.
type Class string

// Classes of polygons.
const (
	Land         Class = "land"
	ForeignLand  Class = "foreign_land"
	UrbanArea    Class = "urban_area"
	LocalityLand Class = "locality_land"
	LocalityArea Class = "locality_area"
	Campus       Class = "campus"
	Hospital     Class = "hospital"
	Scrub        Class = "scrub"
	Park         Class = "park"
	Water        Class = "water"
	Building     Class = "building"
)

// Classes of lines.
const (
	River          Class = "river"
	Stream         Class = "stream"
	Runway         Class = "runway"
	Footpath       Class = "footpath"
	ServiceRoad    Class = "service_road"
	Street         Class = "street"
	TertiaryRoad   Class = "tertiary_road"
	MainRoad       Class = "main_road"
	TrunkLink      Class = "trunk_link"
	TrunkRoad      Class = "trunk_road"
	Railway        Class = "railway"
	Metro          Class = "metro"
	StateBorder    Class = "state_border"
	NationalBorder Class = "national_border"
)

// Classes of named points.
const (
	SeaName           Class = "sea_name"
	CountryName       Class = "country_name"
	StateName         Class = "state_name"
	SuburbName        Class = "suburb_name"
	NeighbourhoodName Class = "neighbourhood_name"
	LakeName          Class = "lake_name"
	ParkName          Class = "park_name"
	StationName       Class = "station_name"
	HospitalName      Class = "hospital_name"
	LandmarkName      Class = "landmark_name"
	ResidenceName     Class = "residence_name"
)

// Feature is one point, line or polygon in world coordinates.
type Feature struct {
	Name string
	// MinZoom is the first tile zoom that shows the feature.
	MinZoom float64
	// Paths holds a polygon's rings, or a single line or point.
	Paths []orb.LineString
	Bound orb.Bound
}

// Set holds features by class.
type Set map[Class][]Feature

// Add appends one feature for each part of geometry, which is in world coordinates.
func (s Set) Add(class Class, name string, minZoom float64, geometry orb.Geometry) {
	addPaths := func(paths ...orb.LineString) {
		s[class] = append(s[class], Feature{Name: name, MinZoom: minZoom, Paths: paths, Bound: paths[0].Bound()})
	}
	switch geometry := geometry.(type) {
	case orb.Point:
		addPaths(orb.LineString{geometry})
	case orb.LineString:
		addPaths(geometry)
	case orb.Polygon:
		rings := make([]orb.LineString, len(geometry))
		for index, ring := range geometry {
			rings[index] = orb.LineString(ring)
		}
		addPaths(rings...)
	case orb.MultiLineString:
		for _, line := range geometry {
			s.Add(class, name, minZoom, line)
		}
	case orb.MultiPolygon:
		for _, polygon := range geometry {
			s.Add(class, name, minZoom, polygon)
		}
	}
}
