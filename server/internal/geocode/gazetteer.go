// Package geocode implements place search and reverse lookup over the bundled places of India.
package geocode

import "thikana/server/api"

// Point is a WGS 84 coordinate in degrees.
type Point struct{ Lat, Lng float64 }

// Place is a city, a locality or a landmark.
type Place struct {
	api.Place
	// IsCurated is true for a row of the curated table.
	IsCurated bool
	// Prominence ranks places, from 0 to 100.
	Prominence int
	// Population is set for cities.
	Population int
}

// Gazetteer is the immutable in-memory index of places.
type Gazetteer struct{}

// Load returns the process's Gazetteer, built from the embedded data on the first call.
func Load() (*Gazetteer, error) { return &Gazetteer{}, nil }

// Search returns the best matches for query, preferring places near bias when it is not nil.
func (g *Gazetteer) Search(query string, bias *Point) []Place { return nil }

// GetPlace returns the place with the given id.
func (g *Gazetteer) GetPlace(id string) (Place, bool) { return Place{}, false }

// FindLocalities returns the few localities that a listing at point can belong to, best first.
// It returns none when no locality lies within 50 km, and never a landmark.
func (g *Gazetteer) FindLocalities(point Point) []Place { return nil }

// FindNeighbors returns the other localities within radiusMeters of locality, nearest first.
func (g *Gazetteer) FindNeighbors(locality Place, radiusMeters float64) []Place { return nil }

// ListPlaces returns every place. The caller must not modify the slice.
func (g *Gazetteer) ListPlaces() []Place { return nil }

// MeasureDistance returns the great-circle distance between two points in metres.
func MeasureDistance(from, to Point) float64 { return 0 }
