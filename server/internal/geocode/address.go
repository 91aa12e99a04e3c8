package geocode

const (
	// maxRangeWordCount is the length of the longest names, such as "Salt Lake City Sector 5".
	maxRangeWordCount = 5
	// minAddressWordLength keeps stray initials from matching an abbreviation.
	minAddressWordLength = 3
	// A word among unknown ones matches a post office, or matches with a typo, only from these key lengths.
	minAddressOfficeLength = 6
	minAddressTypoLength   = 7
)

// matchWordRanges matches each shorter range of words, longest first, at a penalty for the words left out.
// The words of a curated name are not matched again, so "Anna Nagar West Extension" does not give Anna Nagar.
func (g *Gazetteer) matchWordRanges(results *ranking, words []string) {
	isMatched := make([]bool, len(words))
	for length := min(len(words)-1, maxRangeWordCount); length > 0; length-- {
		for start := 0; start+length <= len(words); start++ {
			end := start + length
			if isMatched[start] || isMatched[end-1] || !g.matchWordRange(results, words, start, end) {
				continue
			}
			for index := start; index < end; index++ {
				isMatched[index] = true
			}
		}
	}
}

// matchWordRange matches words[start:end], and reports whether it is a curated place's name.
func (g *Gazetteer) matchWordRange(results *ranking, words []string, start, end int) bool {
	part := words[start:end]
	length := measureDistinctiveLength(part)
	if len(part) == 1 && length < minAddressWordLength {
		return false
	}
	// Almost any word is the name of some village, so only a curated or nearby place is likely to be meant.
	isLikely := func(entry *nameEntry) bool {
		place := &g.places[entry.placeIndex]
		return !entry.isFragment && (place.IsCurated || length >= minAddressOfficeLength && results.isNearby(place))
	}
	penalty := float64(len(words)-len(part)) * penaltyOmittedWord
	if isNumberedDivision(part) {
		penalty += penaltyAddressPart
	}
	isAccepted := isLikely
	toleratesTypos := !isQualifier(part[0]) && !isQualifier(part[len(part)-1])

	if isAmongOtherNames := countNameWords(part) < countNameWords(words); isAmongOtherNames {
		// A whole metro is no answer to an address in it, and "Gurgaon" is no typo for Goregaon.
		if g.findCuratedCity(part) != nil {
			return false
		}
		// An address goes from the particular to the general, so an earlier name is the better answer.
		penalty += penaltyAddressPart + penaltyLaterWord*float64(start)
		toleratesTypos = toleratesTypos && len(part) == 1 && length >= minAddressTypoLength
	} else if length > 0 {
		isAccepted = acceptAny
	}

	if g.matchExactly(results, newSearchName(part), penalty, isAccepted) {
		return true
	}
	if toleratesTypos {
		g.matchTypos(results, part, penalty, isLikely)
	}
	return false
}
