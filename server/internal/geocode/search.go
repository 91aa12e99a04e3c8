package geocode

import (
	"slices"
	"strings"
)

const (
	// maxCityCount allows "Noida, Delhi NCR", and with maxTypoScanCount bounds the work of a long query.
	maxCityCount     = 2
	maxTypoScanCount = 6
	// A typo is tolerated from these key lengths of the distinctive words. Shorter keys would match unrelated names.
	minOneTypoLength       = 4
	minTwoTypoLength       = 9
	minPrefixTypoLength    = 6
	minLargeCityPopulation = 100_000
)

// Search returns the best matches for text, preferring places near bias when it is not nil.
func (g *Gazetteer) Search(text string, bias *Point) []Place {
	query := parseQuery(text)
	results := &ranking{places: g.places, bias: bias}
	pinPlaces := g.placesByPIN[query.pin]
	if len(pinPlaces) > 0 {
		results.bias = new(g.places[pinPlaces[0]].GetPoint())
	}
	if len(query.words) > 0 {
		g.matchQuery(results, query.words, 0)
	}
	if results.matchCount == 0 {
		for _, index := range pinPlaces {
			results.add(index, scoreExact)
		}
	}
	return results.listPlaces()
}

// matchQuery reads words as one name, then as a name qualified by a city, then as an address that contains a name.
// cityCount is the number of cities already taken from the query.
func (g *Gazetteer) matchQuery(results *ranking, words []string, cityCount int) {
	if g.matchName(results, words) {
		return
	}
	if city, otherWords := g.extractCity(words); city != nil && cityCount < maxCityCount {
		previousCity, previousCount := results.city, results.matchCount
		results.city = city
		g.matchQuery(results, otherWords, cityCount+1)
		// A small town's name may be a word of the locality's name by chance.
		if city.Population >= minLargeCityPopulation && results.matchCount > previousCount {
			return
		}
		results.city = previousCity
	}
	g.matchWordRanges(results, words)
}

// matchName matches words as a name or the start of one, and reports whether they are a curated place's name.
func (g *Gazetteer) matchName(results *ranking, words []string) bool {
	previousCount := results.matchCount
	typed := newSearchName(words)
	isCurated := g.matchExactly(results, typed, 0, acceptAny)
	if len(words) > 2 && isNumberedDivision(words[:2]) {
		// "Sector 12 Dwarka" is indexed as "Dwarka Sector 12".
		reordered := newSearchName(slices.Concat(words[2:], words[:2]))
		if g.matchExactly(results, reordered, 0, acceptAny) {
			isCurated = true
		}
	}
	// A number that comes with a city is complete: "Sector 1, Noida" is not the start of Sector 137.
	if results.city == nil || !isNumber(words[len(words)-1]) {
		g.matchPrefix(results, typed)
	}
	if isCurated {
		return true
	}
	if results.matchCount == previousCount && measureDistinctiveLength(words) >= minPrefixTypoLength {
		g.curatedNames.visitSimilarPrefixes(typed.key, func(entry *nameEntry) {
			results.addEntry(entry, typed, scorePrefix-penaltyTypo)
		})
	}
	g.matchTypos(results, words, 0, acceptAny)
	return false
}

// entryFilter selects the names that a match may add.
type entryFilter func(entry *nameEntry) bool

func acceptAny(*nameEntry) bool { return true }

// matchExactly adds the places that have typed as a name, and reports whether one of them is curated.
func (g *Gazetteer) matchExactly(results *ranking, typed searchName, penalty float64, isAccepted entryFilter) bool {
	isCurated := false
	for _, tier := range g.listNameTiers() {
		entries := tier.names.findByKey(typed.key)
		for index := range entries {
			entry := &entries[index]
			isAdded := isAccepted(entry) && results.addEntry(entry, typed, scoreExact-penalty)
			if isAdded && g.places[entry.placeIndex].IsCurated && !entry.isFragment {
				isCurated = true
			}
		}
	}
	return isCurated
}

func (g *Gazetteer) matchPrefix(results *ranking, typed searchName) {
	for _, tier := range g.listNameTiers() {
		if len(typed.key) < tier.minPrefixLength {
			continue
		}
		for _, entry := range tier.names.findByPrefix(typed.key) {
			if tier.foldsPrefixes || strings.HasPrefix(entry.spelling, typed.spelling) {
				results.addEntry(&entry, typed, scorePrefix)
			}
		}
	}
}

func (g *Gazetteer) matchTypos(results *ranking, words []string, penalty float64, isAccepted entryFilter) {
	length := measureDistinctiveLength(words)
	if length < minOneTypoLength || results.typoScanCount == maxTypoScanCount {
		return
	}
	results.typoScanCount++
	typed := newSearchName(words)
	for _, tier := range g.listNameTiers() {
		if len(typed.key) < tier.minTypoLength {
			continue
		}
		maxEditCount := 1
		if length >= minTwoTypoLength {
			maxEditCount = tier.maxEditCount
		}
		candidates := tier.names.findByPrefix(typed.key[:tier.exactPrefixLength])
		candidates.visitSimilar(typed.key, maxEditCount, func(entry *nameEntry, editCount int) {
			if isAccepted(entry) {
				results.addEntry(entry, typed, scoreExact-penalty-float64(editCount)*penaltyTypo)
			}
		})
	}
}
