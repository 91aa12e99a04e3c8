package streets

import (
	"fmt"
	"regexp"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/mvt"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/project"

	"thikana/server/internal/tile/feature"
)

// Dimensions of a geometry.
const (
	pointDimension = iota
	lineDimension
	polygonDimension
)

// drainCodePattern matches survey codes such as K100, which OpenStreetMap gives as the names of drains.
var drainCodePattern = regexp.MustCompile(`^[A-Z]{1,2}\d{3}`)

// selector matches features of the Protomaps basemap schema.
type selector struct {
	layer     string
	dimension int
}

// classesByKind maps "kind/kind_detail" or "kind" to a class, with "*" for any other kind.
// The boundaries layer is absent on purpose: it draws de facto borders, not the ones that India publishes.
var classesByKind = map[selector]map[string]feature.Class{
	{"earth", polygonDimension}:     {"earth": feature.Land},
	{"buildings", polygonDimension}: {"building": feature.Building},
	{"water", polygonDimension}:     {"*": feature.Water},
	{"water", lineDimension}:        {"river": feature.River, "*": feature.Stream},
	{"water", pointDimension}:       {"lake": feature.LakeName, "water": feature.LakeName},
	{"landuse", polygonDimension}: {
		"park": feature.Park, "garden": feature.Park, "wood": feature.Park, "forest": feature.Park,
		"golf_course": feature.Park, "pitch": feature.Park, "playground": feature.Park, "zoo": feature.Park,
		"recreation_ground": feature.Park, "village_green": feature.Park,
		"national_park": feature.Scrub, "nature_reserve": feature.Scrub, "scrub": feature.Scrub, "grass": feature.Scrub,
		"grassland": feature.Scrub, "meadow": feature.Scrub, "wetland": feature.Scrub, "cemetery": feature.Scrub,
		"school": feature.Campus, "college": feature.Campus, "university": feature.Campus,
		"hospital": feature.Hospital, "aerodrome": feature.UrbanArea,
	},
	{"roads", lineDimension}: {
		"highway": feature.TrunkRoad, "major_road/trunk": feature.TrunkRoad,
		"highway/motorway_link": feature.TrunkLink, "major_road/trunk_link": feature.TrunkLink,
		"major_road/primary": feature.MainRoad, "major_road/secondary": feature.MainRoad, "major_road": feature.TertiaryRoad,
		"minor_road": feature.Street, "other/living_street": feature.Street,
		"minor_road/service": feature.ServiceRoad, "other": feature.ServiceRoad,
		"path/footway": feature.Footpath, "path/path": feature.Footpath, "path/pedestrian": feature.Footpath, "path/track": feature.Footpath,
		"rail/rail": feature.Railway, "rail/subway": feature.Metro, "rail/light_rail": feature.Metro, "rail/monorail": feature.Metro,
		"aeroway/runway": feature.Runway,
	},
	{"places", pointDimension}: {
		"neighbourhood/suburb": feature.SuburbName, "locality/town": feature.SuburbName,
		"neighbourhood": feature.NeighbourhoodName, "macrohood": feature.NeighbourhoodName,
		"locality/village": feature.NeighbourhoodName, "locality/locality": feature.NeighbourhoodName,
	},
	{"pois", pointDimension}: {
		"station": feature.StationName, "water": feature.LakeName, "hospital": feature.HospitalName,
		"park": feature.ParkName, "garden": feature.ParkName, "golf_course": feature.ParkName,
		"aerodrome": feature.LandmarkName, "university": feature.LandmarkName, "college": feature.LandmarkName,
		"school": feature.LandmarkName, "mall": feature.LandmarkName, "stadium": feature.LandmarkName,
		"commercial": feature.LandmarkName, "bus_station": feature.LandmarkName, "supermarket": feature.LandmarkName,
		"residential": feature.ResidenceName,
	},
}

// decodeTile returns the features of a vector tile that have a class.
func decodeTile(data []byte, tile maptile.Tile) (features feature.Set, err error) {
	// mvt.Unmarshal panics on some malformed tiles, such as one with a feature that has no geometry.
	defer func() {
		if cause := recover(); cause != nil {
			features, err = nil, fmt.Errorf("decode tile %d/%d/%d: %v", tile.Z, tile.X, tile.Y, cause)
		}
	}()
	layers, err := mvt.Unmarshal(data)
	if err != nil {
		return nil, fmt.Errorf("decode tile %d/%d/%d: %w", tile.Z, tile.X, tile.Y, err)
	}
	bound := feature.ComputeWorldBound(tile)
	features = feature.Set{}
	for _, layer := range layers {
		scale := (bound.Max[0] - bound.Min[0]) / float64(layer.Extent)
		projectToWorld := func(point orb.Point) orb.Point {
			return orb.Point{bound.Min[0] + point[0]*scale, bound.Min[1] + point[1]*scale}
		}
		for _, source := range layer.Features {
			if class := classifyFeature(layer.Name, source); class != "" {
				minZoom, _ := source.Properties["min_zoom"].(float64)
				features.Add(class, getName(source.Properties), minZoom, project.Geometry(source.Geometry, projectToWorld))
			}
		}
	}
	return features, nil
}

func classifyFeature(layer string, source *geojson.Feature) feature.Class {
	classes := classesByKind[selector{layer, source.Geometry.Dimensions()}]
	kind, _ := source.Properties["kind"].(string)
	detail, _ := source.Properties["kind_detail"].(string)
	for _, key := range []string{kind + "/" + detail, kind, "*"} {
		if class, isFound := classes[key]; isFound {
			return class
		}
	}
	return ""
}

// getName returns the English name, or the first of the local names, which OpenStreetMap separates by semicolons.
func getName(properties geojson.Properties) string {
	name, hasEnglishName := properties["name:en"].(string)
	if !hasEnglishName {
		name, _ = properties["name"].(string)
	}
	name, _, _ = strings.Cut(name, ";")
	if drainCodePattern.MatchString(name) {
		return ""
	}
	return strings.TrimSpace(name)
}
