package label

import (
	"cmp"
	"slices"
	"sort"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/maptile"

	"thikana/server/internal/geocode"
	"thikana/server/internal/tile/feature"
)

// regionMaxZoom is the last zoom that names seas, countries and states.
const regionMaxZoom = 7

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

// Index holds the bundled names by position. It is immutable.
type Index struct {
	// names is sorted by minZoom, so that a query at a low zoom visits few of them, and then from west to east.
	names []bundledName
}

// NewIndex indexes places and the names in baseMap.
func NewIndex(places []geocode.Place, baseMap feature.Set) *Index {
	names := slices.Concat(
		describePlaces(places),
		describeRegions(baseMap[feature.SeaName], &seaStyle),
		describeRegions(baseMap[feature.CountryName], &countryStyle),
		describeRegions(baseMap[feature.StateName], &stateStyle),
	)
	for index := range names {
		names[index].sequence = int32(index)
	}
	slices.SortFunc(names, func(a, b bundledName) int {
		return cmp.Or(cmp.Compare(a.minZoom, b.minZoom), cmp.Compare(a.position[0], b.position[0]))
	})
	return &Index{names: names}
}

func describeRegions(points []feature.Feature, style *style) []bundledName {
	names := make([]bundledName, len(points))
	for index, point := range points {
		names[index] = bundledName{
			name: point.Name, position: point.Paths[0][0], style: style,
			priority: regionPriority, minZoom: maptile.Zoom(point.MinZoom), maxZoom: regionMaxZoom,
		}
	}
	return names
}

// findNames returns the names within bound, in world coordinates, that can show at zoom.
func (i *Index) findNames(bound orb.Bound, zoom maptile.Zoom) []*bundledName {
	var matches []*bundledName
	for minZoom := range zoom + 1 {
		findMeridian := func(x float64) int {
			return sort.Search(len(i.names), func(index int) bool {
				return cmp.Or(cmp.Compare(i.names[index].minZoom, minZoom), cmp.Compare(i.names[index].position[0], x)) >= 0
			})
		}
		strip := i.names[findMeridian(bound.Min[0]):findMeridian(bound.Max[0])]
		for index := range strip {
			if name := &strip[index]; zoom <= name.maxZoom && bound.Contains(name.position) {
				matches = append(matches, name)
			}
		}
	}
	return matches
}
