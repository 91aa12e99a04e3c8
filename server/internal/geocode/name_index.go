package geocode

import (
	"math/bits"
	"slices"
	"sort"
	"strings"

	"github.com/agnivade/levenshtein"

	"thikana/server/api"
)

// minQualifierPopulation is the population from which a city's name can qualify a query.
const minQualifierPopulation = 100_000

// nameEntry is one name of one place.
type nameEntry struct {
	// key is foldSpelling(spelling), and spelling is the name's canonical words joined.
	key, spelling string
	placeIndex    int32
	letterMask    uint32
	isAlias       bool
	// isFragment is true for the tail of a name, such as "Airport Road" in "Old Airport Road".
	isFragment bool
}

// nameIndex is a list of names sorted by key.
type nameIndex []nameEntry

func (g *Gazetteer) indexNames(index int, record Record) {
	isCity := record.Kind == api.PlaceKindCity
	for position, name := range append([]string{record.Name}, record.Aliases...) {
		words := normalizeWords(name)
		entry := newNameEntry(index, words)
		entry.isAlias = position > 0
		if !record.IsCurated && !isCity {
			g.minorNames = append(g.minorNames, entry)
			continue
		}
		g.majorNames = append(g.majorNames, entry)
		if isCity && (record.IsCurated || record.Population >= minQualifierPopulation) {
			g.cityNames = append(g.cityNames, entry)
		}
		for start := 1; record.IsCurated && !entry.isAlias && start < len(words); start++ {
			if hasDistinctiveWord(words[start:]) {
				fragment := newNameEntry(index, words[start:])
				fragment.isFragment = true
				g.majorNames = append(g.majorNames, fragment)
			}
		}
	}
}

func newNameEntry(placeIndex int, words []string) nameEntry {
	spelling := strings.Join(words, "")
	key := foldSpelling(spelling)
	return nameEntry{key: key, spelling: spelling, placeIndex: int32(placeIndex), letterMask: buildLetterMask(key)}
}

func (n nameIndex) sortByKey() {
	slices.SortFunc(n, func(a, b nameEntry) int { return strings.Compare(a.key, b.key) })
}

// findByPrefix returns the entries whose key starts with prefix.
func (n nameIndex) findByPrefix(prefix string) nameIndex {
	tail := n[sort.Search(len(n), func(index int) bool { return n[index].key >= prefix }):]
	return tail[:sort.Search(len(tail), func(index int) bool { return !strings.HasPrefix(tail[index].key, prefix) })]
}

// findByKey returns the entries whose key equals key.
func (n nameIndex) findByKey(key string) nameIndex {
	matches := n.findByPrefix(key)
	return matches[:sort.Search(len(matches), func(index int) bool { return matches[index].key != key })]
}

// visitSimilar calls visit for each entry whose key is 1 to maxEditCount edits from key, with the same digits.
func (n nameIndex) visitSimilar(key string, maxEditCount int, visit func(entry *nameEntry, editCount int)) {
	letterMask, digits := buildLetterMask(key), extractDigits(key)
	for index := range n {
		entry := &n[index]
		// An edit changes the length by at most one, and adds and removes at most one distinct letter.
		if len(entry.key) > len(key)+maxEditCount || len(entry.key) < len(key)-maxEditCount ||
			bits.OnesCount32(letterMask&^entry.letterMask) > maxEditCount ||
			bits.OnesCount32(entry.letterMask&^letterMask) > maxEditCount {
			continue
		}
		editCount := countEdits(key, entry.key)
		if editCount > 0 && editCount <= maxEditCount && extractDigits(entry.key) == digits {
			visit(entry, editCount)
		}
	}
}

// countEdits returns the Levenshtein distance, except that one swap of adjacent letters is one edit.
func countEdits(a, b string) int {
	distance := levenshtein.ComputeDistance(a, b)
	if distance != 2 || len(a) != len(b) {
		return distance
	}
	index := 0
	for a[index] == b[index] {
		index++
	}
	if a[index] == b[index+1] && a[index+1] == b[index] && a[index+2:] == b[index+2:] {
		return 1
	}
	return distance
}

// buildLetterMask sets one bit for each distinct letter of key.
func buildLetterMask(key string) uint32 {
	var mask uint32
	for _, letter := range []byte(key) {
		mask |= 1 << (letter % 32)
	}
	return mask
}

func extractDigits(key string) string {
	return strings.Map(func(character rune) rune {
		if character >= '0' && character <= '9' {
			return character
		}
		return -1
	}, key)
}
