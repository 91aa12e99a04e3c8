package geocode

import (
	"slices"
	"strings"

	"thikana/server/api"
)

// The key lengths from which a kind of match is tried. Shorter keys would match unrelated names.
const (
	minMinorPrefixLength = 4
	minMajorTypoLength   = 5
	minMinorTypoLength   = 7
	minTwoTypoLength     = 9
)

// Search returns the best matches for text, preferring places near bias when it is not nil.
func (g *Gazetteer) Search(text string, bias *Point) []Place {
	query := parseQuery(text)
	results := &ranking{places: g.places, bias: bias}
	pinPlaces := g.placesByPIN[query.pin]
	for _, index := range pinPlaces {
		results.add(index, scorePIN)
	}
	if len(pinPlaces) > 0 {
		results.bias = new(g.places[pinPlaces[0]].GetPoint())
	}
	if len(query.words) > 0 {
		g.matchQuery(results, query.words)
	}
	return results.listPlaces()
}

// matchQuery reads words both as one name, and as a name qualified by a city.
func (g *Gazetteer) matchQuery(results *ranking, words []string) {
	city, otherWords := g.extractCity(words)
	if city == nil {
		g.matchWordRanges(results, words)
		return
	}
	g.matchName(results, words, 0)
	results.city = city
	g.matchWordRanges(results, otherWords)
}

// extractCity finds the last city that words name, and returns it with the words before it, or else those after it.
// It returns nil when words name no city, or nothing but a city.
func (g *Gazetteer) extractCity(words []string) (*Place, []string) {
	for end := len(words); end > 0; end-- {
		for start := max(0, end-2); start < end; start++ {
			spelling := strings.Join(words[start:end], "")
			matches := g.cityNames.findByKey(foldSpelling(spelling))
			// In "Mysore Road" the city is part of a street's name.
			if len(matches) == 0 || end < len(words) && words[end] == "road" {
				continue
			}
			if start == 0 && end == len(words) {
				return nil, nil
			}
			city := slices.MaxFunc(matches, func(a, b nameEntry) int {
				return g.places[a.placeIndex].Prominence - g.places[b.placeIndex].Prominence
			})
			if start > 0 {
				return &g.places[city.placeIndex], words[:start]
			}
			return &g.places[city.placeIndex], words[end:]
		}
	}
	return nil, nil
}

// matchWordRanges matches words as a whole, and each shorter range of them at a penalty for the words left out.
func (g *Gazetteer) matchWordRanges(results *ranking, words []string) {
	g.matchName(results, words, 0)
	nameWordCount := countNameWords(words)
	for start := range words {
		for end := start + 1; end <= len(words); end++ {
			part := words[start:end]
			omittedCount := len(words) - len(part)
			isNumberedSector := len(part) == 2 && part[0] == "sector" && isNumber(part[1])
			if omittedCount == 0 || !hasDistinctiveWord(part) && !isNumberedSector {
				continue
			}
			penalty := float64(omittedCount) * penaltyOmittedWord
			if countNameWords(part) < nameWordCount || isNumberedSector {
				g.matchAddressPart(results, part, penalty+penaltyAddressPart)
			} else {
				g.matchCompleteName(results, newNameEntry(0, part), penalty)
			}
		}
	}
}

// matchName matches words as a complete name, and as the start of one.
func (g *Gazetteer) matchName(results *ranking, words []string, penalty float64) {
	typed := newNameEntry(0, words)
	g.matchCompleteName(results, typed, penalty)
	results.addEntries(g.majorNames.findByPrefix(typed.key), typed, scorePrefix-penalty)
	if len(typed.key) >= minMinorPrefixLength {
		results.addEntries(g.minorNames.findByPrefix(typed.key), typed, scorePrefix-penalty)
	}
}

// matchCompleteName matches typed exactly, and with typos.
func (g *Gazetteer) matchCompleteName(results *ranking, typed nameEntry, penalty float64) {
	results.addEntries(g.majorNames.findByKey(typed.key), typed, scoreExact-penalty)
	results.addEntries(g.minorNames.findByKey(typed.key), typed, scoreExact-penalty)
	addSimilar := func(entry *nameEntry, editCount int) {
		results.addEntry(entry, typed, scoreExact-penalty-float64(editCount)*penaltyTypo)
	}
	if len(typed.key) >= minTwoTypoLength {
		g.majorNames.visitSimilar(typed.key, 2, addSimilar)
	} else if len(typed.key) >= minMajorTypoLength {
		g.majorNames.visitSimilar(typed.key, 1, addSimilar)
	}
	if len(typed.key) >= minMinorTypoLength {
		g.minorNames.findByPrefix(typed.key[:2]).visitSimilar(typed.key, 1, addSimilar)
	}
}

// matchAddressPart matches words that stand among unknown ones, as in "Green View Apartments, Whitefield".
// Only a curated place counts, since almost any word is the name of some village.
func (g *Gazetteer) matchAddressPart(results *ranking, words []string, penalty float64) {
	typed := newNameEntry(0, words)
	for _, entry := range g.majorNames.findByKey(typed.key) {
		place := &g.places[entry.placeIndex]
		if place.IsCurated && place.Kind != api.PlaceKindCity && !entry.isFragment {
			results.addEntry(&entry, typed, scoreExact-penalty)
		}
	}
}
