package label

import (
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"
	"github.com/paulmach/orb/quadtree"

	"thikana/server/api"
	"thikana/server/internal/geocode"
	"thikana/server/internal/tile/feature"
)

const (
	// cityAreaMinZoom is the zoom from which a city is an area, not a dot.
	cityAreaMinZoom      = 10
	metropolisPopulation = 3_000_000
	cityPopulation       = 400_000
	anyZoom              = maptile.Zoom(30)
	// countryMaxZoom is the last zoom that shows most of the country on a phone.
	countryMaxZoom = 5
	// centralMeridian is 78° E in world coordinates.
	centralMeridian = (78 + 180) / 360.0
	// minSuburbProminence separates towns and main post offices from villages.
	minSuburbProminence = 15
)

// A place's priority is its prominence, 0 to 100, plus one of these. A city's is its population.
const (
	landmarkPriority = 200
	townPriority     = 400
	curatedPriority  = 600
)

// regionPriority ranks a sea, a country or a state as a city of this population.
const regionPriority = 2_000_000

// cityZooms gives the first zoom that names a city, by population.
var cityZooms = []struct {
	minPopulation int
	minZoom       maptile.Zoom
}{{4_500_000, 3}, {1_400_000, 4}, {700_000, 5}, {300_000, 6}, {120_000, 7}, {50_000, 8}, {20_000, 9}, {10_000, 10}, {1, 11}}

// bundledName is a name from the gazetteer or the base map.
type bundledName struct {
	name     string
	position orb.Point
	style    *style
	// priority decides a conflict, and sequence a tie.
	priority, sequence int32
	// Bundled positions are approximate, so beside real streets a name ends at maxStreetZoom.
	minZoom, maxZoom, maxStreetZoom maptile.Zoom
}

func (n *bundledName) Point() orb.Point { return n.position }

// Index holds the bundled names by position. It is immutable.
type Index struct {
	// There is one tree for each minZoom, so that a query at a low zoom visits few names.
	trees map[maptile.Zoom]*quadtree.Quadtree
	count int32
}

// NewIndex indexes places and the names in baseMap.
func NewIndex(places []geocode.Place, baseMap feature.Set) (*Index, error) {
	index := &Index{trees: map[maptile.Zoom]*quadtree.Quadtree{}}
	for _, place := range places {
		if err := index.add(describePlace(place)); err != nil {
			return nil, err
		}
	}
	for _, region := range []struct {
		class   feature.Class
		style   *style
		maxZoom maptile.Zoom
	}{{feature.SeaName, &seaStyle, 7}, {feature.CountryName, &countryStyle, 7}, {feature.StateName, &stateStyle, 7}} {
		for _, point := range baseMap[region.class] {
			err := index.add(bundledName{
				name: point.Name, position: point.Paths[0][0], style: region.style,
				priority: regionPriority, minZoom: maptile.Zoom(point.MinZoom), maxZoom: region.maxZoom,
			})
			if err != nil {
				return nil, err
			}
		}
	}
	return index, nil
}

func (i *Index) add(name bundledName) error {
	if i.trees[name.minZoom] == nil {
		i.trees[name.minZoom] = quadtree.New(orb.Bound{Max: orb.Point{1, 1}})
	}
	name.sequence = i.count
	i.count++
	return i.trees[name.minZoom].Add(&name)
}

// findNames returns the names within bound, in world coordinates, that can show at zoom.
func (i *Index) findNames(bound orb.Bound, zoom maptile.Zoom) []*bundledName {
	var names []*bundledName
	for minZoom := range zoom + 1 {
		if tree := i.trees[minZoom]; tree != nil {
			for _, match := range tree.InBound(nil, bound) {
				if name := match.(*bundledName); zoom <= name.maxZoom {
					names = append(names, name)
				}
			}
		}
	}
	return names
}

func describePlace(place geocode.Place) bundledName {
	name := bundledName{
		name: place.Name, position: feature.ProjectToWorld(orb.Point{place.Lng, place.Lat}),
		priority: int32(place.Prominence), maxZoom: anyZoom,
	}
	switch {
	case place.Kind == api.PlaceKindCity && place.Population >= metropolisPopulation:
		name.priority = int32(place.Population)
		name.style, name.minZoom, name.maxZoom, name.maxStreetZoom = &metropolisStyle, findCityZoom(place.Population), 11, 11
	case place.Kind == api.PlaceKindCity && place.Population >= cityPopulation:
		name.priority = int32(place.Population)
		name.style, name.minZoom, name.maxZoom, name.maxStreetZoom = &cityStyle, findCityZoom(place.Population), 12, 12
	case place.Kind == api.PlaceKindCity && place.Population > 0:
		name.priority += townPriority
		name.style, name.minZoom, name.maxStreetZoom = &townStyle, findCityZoom(place.Population), 11
	case place.Kind == api.PlaceKindLandmark:
		name.priority += landmarkPriority
		name.style, name.minZoom, name.maxStreetZoom = &landmarkStyle, 13, 0
		if strings.HasSuffix(place.Name, " Station") {
			name.style = &stationStyle
		}
	case place.IsCurated:
		name.priority += curatedPriority
		name.style, name.minZoom, name.maxStreetZoom = &suburbStyle, 11, 14
	case place.Prominence >= minSuburbProminence:
		name.style, name.minZoom = &villageStyle, 12
	default:
		name.style, name.minZoom = &villageStyle, 13
	}
	return name
}

func findCityZoom(population int) maptile.Zoom {
	for _, threshold := range cityZooms {
		if population >= threshold.minPopulation {
			return threshold.minZoom
		}
	}
	return anyZoom
}

func (n *bundledName) selectStyle(zoom maptile.Zoom) style {
	switch {
	case zoom >= cityAreaMinZoom && n.style == &metropolisStyle:
		return cityAreaStyle
	case zoom >= cityAreaMinZoom && n.style == &cityStyle:
		return townAreaStyle
	case zoom <= countryMaxZoom:
		// Text points away from the middle of the country, which leaves room for every metro.
		outward := *n.style
		outward.side = rightSide
		if n.position[0] < centralMeridian {
			outward.side = leftSide
		}
		return outward
	}
	return *n.style
}
