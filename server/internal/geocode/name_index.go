package geocode

import (
	"math/bits"
	"slices"
	"sort"
	"strings"

	"github.com/agnivade/levenshtein"

	"thikana/server/api"
)

// searchName is a name, indexed or typed, in the forms that a search compares.
type searchName struct {
	// spelling is the name's canonical words joined, and key is foldSpelling(spelling).
	key, spelling string
}

func newSearchName(words []string) searchName {
	spelling := strings.Join(words, "")
	return searchName{key: foldSpelling(spelling), spelling: spelling}
}

// nameEntry is one name of one place.
type nameEntry struct {
	searchName
	placeIndex int32
	letterMask uint32
	isAlias    bool
	// isFragment is true for the tail of a name, such as "Airport Road" in "Old Airport Road".
	isFragment bool
}

// nameIndex is a list of names sorted by key.
type nameIndex []nameEntry

// nameTier is a nameIndex with the limits of its inexact matches. The more names it holds, the stricter they are.
type nameTier struct {
	names nameIndex
	// minPrefixLength and minTypoLength are the shortest keys that match as a prefix, and with a typo.
	minPrefixLength, minTypoLength int
	// exactPrefixLength is the number of leading letters in which no typo is tolerated.
	exactPrefixLength int
	maxEditCount      int
	// foldsPrefixes is true when a prefix also matches in another transliteration.
	foldsPrefixes bool
}

func (g *Gazetteer) listNameTiers() [3]nameTier {
	return [3]nameTier{
		{names: g.curatedNames, minPrefixLength: 1, minTypoLength: 5, exactPrefixLength: 0, maxEditCount: 2, foldsPrefixes: true},
		{names: g.townNames, minPrefixLength: 2, minTypoLength: 5, exactPrefixLength: 1, maxEditCount: 2},
		{names: g.officeNames, minPrefixLength: 4, minTypoLength: 7, exactPrefixLength: 3, maxEditCount: 1},
	}
}

func (g *Gazetteer) indexNames(index int, record Record) {
	names := &g.officeNames
	if record.IsCurated {
		names = &g.curatedNames
	} else if record.Kind == api.PlaceKindCity {
		names = &g.townNames
	}
	words := normalizeWords(record.Name)
	*names = append(*names, newNameEntry(index, words))
	addAlias := func(aliasWords []string) {
		entry := newNameEntry(index, aliasWords)
		entry.isAlias = true
		*names = append(*names, entry)
	}
	for _, alias := range record.Aliases {
		addAlias(normalizeWords(alias))
	}
	if !record.IsCurated {
		return
	}
	// "Khar" stands for both Khar East and Khar West.
	if last := len(words) - 1; last > 0 && (words[last] == "east" || words[last] == "west") {
		addAlias(words[:last])
	}
	for start := 1; start < len(words); start++ {
		if hasDistinctiveWord(words[start:]) {
			entry := newNameEntry(index, words[start:])
			entry.isFragment = true
			*names = append(*names, entry)
		}
	}
}

func newNameEntry(placeIndex int, words []string) nameEntry {
	name := newSearchName(words)
	return nameEntry{searchName: name, placeIndex: int32(placeIndex), letterMask: buildLetterMask(name.key)}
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

// visitSimilarPrefixes calls visit for each entry whose key starts with prefix's first letter, and with prefix
// but for one edit.
func (n nameIndex) visitSimilarPrefixes(prefix string, visit func(entry *nameEntry)) {
	letterMask := buildLetterMask(prefix)
	candidates := n.findByPrefix(prefix[:1])
	for index := range candidates {
		entry := &candidates[index]
		if bits.OnesCount32(letterMask&^entry.letterMask) > 1 {
			continue
		}
		for length := len(prefix) - 1; length <= len(prefix)+1 && length < len(entry.key); length++ {
			if countEdits(prefix, entry.key[:length]) == 1 && extractDigits(prefix) == extractDigits(entry.key[:length]) {
				visit(entry)
			}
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
