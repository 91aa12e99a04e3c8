// Package geocode implements place search and reverse lookup over the bundled places of India.
package geocode

import (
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

// placeCapacity is a little above the number of embedded places. Preallocating it avoids copies while loading.
const placeCapacity = 170_000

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
	// Names are indexed by source: the curated table, GeoNames towns and post offices.
	curatedNames, townNames, officeNames nameIndex
	localities, curatedLocalities        PointIndex
	border                               Border
}

var loadOnce = sync.OnceValues(func() (*Gazetteer, error) { return newGazetteer(embeddedRecords) })

// Load returns the process's Gazetteer, built from the embedded data on the first call.
func Load() (*Gazetteer, error) {
	return loadOnce()
}

// newGazetteer indexes the records in content, which must be sorted by ID.
func newGazetteer(content []byte) (*Gazetteer, error) {
	border, err := LoadBorder()
	if err != nil {
		return nil, err
	}
	g := &Gazetteer{
		border:        border,
		places:        make([]Place, 0, placeCapacity),
		officeNames:   make(nameIndex, 0, placeCapacity),
		retiredPlaces: map[string]Place{},
		placesByPIN:   map[string][]int{},
	}
	if err := ReadRecords(content, g.addRecord); err != nil {
		return nil, fmt.Errorf("read places: %w", err)
	}
	for _, tier := range g.listNameTiers() {
		tier.names.sortByKey()
	}
	return g, nil
}

func (g *Gazetteer) addRecord(record Record) {
	if record.IsRetired {
		g.retiredPlaces[record.ID] = record.Place
		return
	}
	index := len(g.places)
	g.places = append(g.places, record.Place)
	g.indexNames(index, record)
	g.indexLocality(index, record)
	for _, pin := range record.PINs {
		g.placesByPIN[pin] = append(g.placesByPIN[pin], index)
	}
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
