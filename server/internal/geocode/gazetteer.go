// Package geocode implements place search and reverse lookup over the bundled places of India.
package geocode

import (
	"bytes"
	_ "embed"
	"fmt"
	"slices"
	"strings"
	"sync"

	"thikana/server/api"
)

// embeddedRecords is the output of cmd/generate-places.
//
//go:embed places.csv.gz
var embeddedRecords []byte

// Place is a city, a locality or a landmark.
type Place struct {
	api.Place
	// IsCurated is true for a row of the curated table.
	IsCurated bool
	// Prominence ranks places, from 0 to 100: cities 20 to 100 by population, curated localities and
	// landmarks 40 to 90, and other localities at most 25.
	Prominence int
	// Population is set for cities.
	Population int
}

// GetPoint returns the place's coordinate.
func (p *Place) GetPoint() Point {
	return Point{Lat: p.Lat, Lng: p.Lng}
}

// Gazetteer is the immutable in-memory index of places.
type Gazetteer struct {
	// places is sorted by ID. Every index below holds positions in it.
	places        []Place
	retiredPlaces map[string]Place
	placesByPIN   map[string][]int
	// majorNames holds curated places and cities, and minorNames the far more numerous others.
	majorNames, minorNames nameIndex
	// cityNames holds the cities that can qualify a query, as in "Kothrud, Pune".
	cityNames                     nameIndex
	localities, curatedLocalities PointIndex
}

var loadOnce = sync.OnceValues(func() (*Gazetteer, error) {
	records, err := ReadRecords(bytes.NewReader(embeddedRecords))
	if err != nil {
		return nil, fmt.Errorf("read embedded places: %w", err)
	}
	return newGazetteer(records), nil
})

// Load returns the process's Gazetteer, built from the embedded data on the first call.
func Load() (*Gazetteer, error) {
	return loadOnce()
}

// newGazetteer indexes records, which must be sorted by ID.
func newGazetteer(records []Record) *Gazetteer {
	g := &Gazetteer{
		places:        make([]Place, 0, len(records)),
		retiredPlaces: map[string]Place{},
		placesByPIN:   map[string][]int{},
		minorNames:    make(nameIndex, 0, len(records)),
	}
	for _, record := range records {
		if record.IsRetired {
			g.retiredPlaces[record.ID] = record.Place
			continue
		}
		index := len(g.places)
		g.places = append(g.places, record.Place)
		g.indexNames(index, record)
		g.indexLocality(index, record)
		if record.PIN != "" {
			g.placesByPIN[record.PIN] = append(g.placesByPIN[record.PIN], index)
		}
	}
	g.majorNames.sortByKey()
	g.minorNames.sortByKey()
	g.cityNames.sortByKey()
	return g
}

// GetPlace returns the place with the given id, which may be a retired one.
func (g *Gazetteer) GetPlace(id string) (Place, bool) {
	index, isFound := slices.BinarySearchFunc(g.places, id, func(place Place, id string) int {
		return strings.Compare(place.ID, id)
	})
	if isFound {
		return g.places[index], true
	}
	place, isFound := g.retiredPlaces[id]
	return place, isFound
}

// ListPlaces returns every place. The caller must not modify the slice.
func (g *Gazetteer) ListPlaces() []Place {
	return g.places
}
