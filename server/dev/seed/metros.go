package seed

import (
	"cmp"
	"math"
	"slices"

	"thikana/server/api"
	"thikana/server/internal/geocode"
)

const (
	metroRadiusMeters    = 45_000
	neighborRadiusMeters = 3_000
	// Spread over the lesser localities too, the listings would be too few for a median in any of them.
	minProminence = 60
)

// metro describes one city's rental market. The figures are plausible, not measured.
type metro struct {
	// center is the costliest district. Rents fall with the distance from it.
	center       geocode.Point
	listingCount int
	// centralRent is for a semi-furnished 2 BHK flat at center.
	centralRent   float64
	depositMonths []int
	// spreadMeters is the standard deviation of a pin around its locality, smaller on a coast.
	spreadMeters float64
	// focusRents names the localities with the most listings, and the rent of the same flat in each.
	focusRents map[string]float64
}

var metros = []metro{
	{
		center: geocode.Point{Lat: 12.9719, Lng: 77.6200}, listingCount: 900, centralRent: 38_000, depositMonths: []int{3, 4, 5, 5, 6, 10}, spreadMeters: 480,
		focusRents: map[string]float64{
			"HSR Layout": 31_000, "Koramangala": 38_000, "Bellandur": 34_000, "Indiranagar": 42_000, "Whitefield": 28_000,
			"BTM Layout": 24_000, "Bommanahalli": 19_000, "Marathahalli": 26_000, "Jayanagar": 30_000, "Domlur": 33_000,
		},
	},
	{
		center: geocode.Point{Lat: 19.0400, Lng: 72.8300}, listingCount: 130, centralRent: 95_000, depositMonths: []int{2, 3, 4, 6}, spreadMeters: 220,
		focusRents: map[string]float64{"Bandra West": 110_000, "Andheri West": 68_000, "Andheri East": 55_000, "Powai": 65_000, "Kharghar": 26_000},
	},
	{
		center: geocode.Point{Lat: 28.5700, Lng: 77.2000}, listingCount: 130, centralRent: 44_000, depositMonths: []int{1, 2, 2}, spreadMeters: 400,
		focusRents: map[string]float64{"Saket": 36_000, "Lajpat Nagar": 37_000, "Dwarka": 26_000, "Malviya Nagar": 32_000, "DLF Phase 3": 38_000, "Indirapuram": 20_000},
	},
	{
		center: geocode.Point{Lat: 17.4350, Lng: 78.4000}, listingCount: 100, centralRent: 31_000, depositMonths: []int{2, 2, 3}, spreadMeters: 400,
		focusRents: map[string]float64{"Gachibowli": 32_000, "Madhapur": 30_000, "Kondapur": 28_000, "Kukatpally": 21_000},
	},
	{
		center: geocode.Point{Lat: 18.5360, Lng: 73.8700}, listingCount: 90, centralRent: 32_000, depositMonths: []int{2, 3, 4}, spreadMeters: 400,
		focusRents: map[string]float64{"Baner": 29_000, "Wakad": 24_000, "Kharadi": 28_000, "Kothrud": 26_000},
	},
	{
		center: geocode.Point{Lat: 13.0400, Lng: 80.2500}, listingCount: 80, centralRent: 30_000, depositMonths: []int{4, 6, 6, 10}, spreadMeters: 250,
		focusRents: map[string]float64{"Velachery": 21_000, "Adyar": 32_000, "Anna Nagar": 28_000, "Sholinganallur": 20_000},
	},
	{
		center: geocode.Point{Lat: 22.5350, Lng: 88.3600}, listingCount: 60, centralRent: 24_000, depositMonths: []int{2, 2, 3}, spreadMeters: 350,
		focusRents: map[string]float64{"Salt Lake": 21_000, "New Town": 19_000, "Ballygunge": 30_000},
	},
	{
		center: geocode.Point{Lat: 23.0350, Lng: 72.5300}, listingCount: 60, centralRent: 24_000, depositMonths: []int{2, 2, 3}, spreadMeters: 400,
		focusRents: map[string]float64{"Satellite": 24_000, "Bopal": 18_000, "Prahlad Nagar": 26_000},
	},
}

// submarket is a locality with its share of a metro's listings.
type submarket struct {
	locality   geocode.Place
	metro      metro
	sampleRate float64
	// typicalRent is for a semi-furnished 2 BHK flat.
	typicalRent float64
}

// listSubmarkets returns the well-known localities of m.
func (m metro) listSubmarkets(gazetteer *geocode.Gazetteer) []submarket {
	var localities []geocode.Place
	for _, place := range gazetteer.ListPlaces() {
		isWellKnown := place.IsCurated && (place.Prominence >= minProminence || m.focusRents[place.Name] > 0)
		if isWellKnown && place.Kind == api.PlaceKindLocality && geocode.MeasureDistance(m.center, place.GetPoint()) < metroRadiusMeters {
			localities = append(localities, place)
		}
	}
	submarkets := make([]submarket, len(localities))
	for index, locality := range localities {
		distanceMeters := geocode.MeasureDistance(m.center, locality.GetPoint())
		submarkets[index] = submarket{
			locality:    locality,
			metro:       m,
			sampleRate:  m.computeSampleRate(locality, localities),
			typicalRent: cmp.Or(m.focusRents[locality.Name], m.centralRent*(0.3+0.7*math.Exp(-distanceMeters/11_000))),
		}
	}
	return submarkets
}

// computeSampleRate concentrates the listings, so that compare has enough for a median around each focus.
func (m metro) computeSampleRate(locality geocode.Place, localities []geocode.Place) float64 {
	isFocus := func(place geocode.Place) bool { return m.focusRents[place.Name] > 0 }
	isNearbyFocus := func(place geocode.Place) bool {
		return isFocus(place) && geocode.MeasureDistance(locality.GetPoint(), place.GetPoint()) < neighborRadiusMeters
	}
	switch {
	case isFocus(locality):
		return 60
	case slices.ContainsFunc(localities, isNearbyFocus):
		return float64(locality.Prominence) / 3
	default:
		return math.Pow(float64(locality.Prominence)/60, 3)
	}
}
