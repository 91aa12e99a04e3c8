package geocode

import (
	"slices"
	"strings"

	"thikana/server/api"
)

const (
	// minCityPrefixLength is the length from which an unfinished last word can name a curated city.
	minCityPrefixLength = 3
	maxCityWordCount    = 2
)

// extractCity returns the city that ends words, or the curated city that starts them, and the other words.
func (g *Gazetteer) extractCity(words []string) (*Place, []string) {
	maxLength := min(maxCityWordCount, len(words)-1)
	for split := len(words) - maxLength; split < len(words); split++ {
		if city := g.findCity(words[split:]); city != nil {
			return city, words[:split]
		}
	}
	for split := maxLength; split > 0; split-- {
		// In "Delhi Road" the city is part of a street's name.
		if city := g.findCuratedCity(words[:split]); city != nil && words[split] != "road" {
			return city, words[split:]
		}
	}
	if last := len(words) - 1; last > 0 && len(words[last]) >= minCityPrefixLength {
		for _, entry := range g.curatedNames.findByPrefix(foldSpelling(words[last])) {
			if place := &g.places[entry.placeIndex]; place.Kind == api.PlaceKindCity && strings.HasPrefix(entry.spelling, words[last]) {
				return place, words[:last]
			}
		}
	}
	return nil, nil
}

// findCuratedCity returns the curated city that words name, or nil.
func (g *Gazetteer) findCuratedCity(words []string) *Place {
	if city := g.findCity(words); city != nil && city.IsCurated {
		return city
	}
	return nil
}

// findCity returns the most prominent city that words name, or nil.
func (g *Gazetteer) findCity(words []string) *Place {
	key := newSearchName(words).key
	var city *Place
	for _, entry := range slices.Concat(g.curatedNames.findByKey(key), g.townNames.findByKey(key)) {
		place := &g.places[entry.placeIndex]
		if place.Kind == api.PlaceKindCity && !entry.isFragment && (city == nil || place.Prominence > city.Prominence) {
			city = place
		}
	}
	return city
}
