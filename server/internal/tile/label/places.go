package label

import (
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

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
	centralMeridian        = (78 + 180) / 360.0
	minWellKnownProminence = 60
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

func describePlaces(places []geocode.Place) []bundledName {
	curatedCells := maptile.Set{}
	for _, place := range places {
		if place.IsCurated {
			curatedCells[findCell(place)] = true
		}
	}
	names := make([]bundledName, len(places))
	for index, place := range places {
		names[index] = describePlace(place, curatedCells[findCell(place)])
	}
	return names
}

// findCell returns the square of about 5 km that holds place.
func findCell(place geocode.Place) maptile.Tile {
	return maptile.At(orb.Point{place.Lng, place.Lat}, 13)
}

// describePlace chooses the style, zooms and priority of place. isNearCurated is true when its cell has a curated place.
func describePlace(place geocode.Place, isNearCurated bool) bundledName {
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
		name.style, name.minZoom, name.maxStreetZoom = &suburbStyle, 12, 14
		if place.Prominence >= minWellKnownProminence {
			name.minZoom = 11
		}
	case isNearCurated:
		// Post offices are not the names that renters use, so they wait until the curated names are far apart.
		name.style, name.minZoom = &villageStyle, 15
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
