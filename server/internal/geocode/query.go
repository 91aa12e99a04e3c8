package geocode

import (
	"regexp"
	"slices"
	"strings"
)

// maxQueryWordCount bounds the number of word ranges that one search looks up.
const maxQueryWordCount = 12

var pinPattern = regexp.MustCompile(`\b[1-9]\d\d ?\d{3}\b`)

// qualifierWords narrow or describe a place without naming it, so a query still matches without them.
var qualifierWords = buildWordSet(`sector phase stage block pocket part no number main cross road street lane
	east west north south extension layout colony village town city area
	near nr opp opposite behind beside next to in at off on the and
	metro railway station bus stop stand depot circle junction signal flyover post office india`)

// genericWords are part of many names, and identify no place alone.
var genericWords = buildWordSet(`nagar vihar enclave puram bagh park garden gardens hill hills halli palya pet peth
	bazar bazaar market chowk gate naka tech it business college university institute of hospital mall
	new old industrial estate township lake temple`)

// query is the parsed text of a search.
type query struct {
	words []string
	// pin is the PIN code in the text, if any. It is not among words.
	pin string
}

func parseQuery(text string) query {
	text = strings.Join(SplitWords(text), " ")
	pin := pinPattern.FindString(text)
	words := normalizeWords(strings.Replace(text, pin, "", 1))
	return query{words: words[:min(len(words), maxQueryWordCount)], pin: strings.ReplaceAll(pin, " ", "")}
}

func buildWordSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

func isQualifier(word string) bool {
	return qualifierWords[word] || isNumber(word) || len(word) == 1
}

func hasDistinctiveWord(words []string) bool {
	return slices.ContainsFunc(words, func(word string) bool { return !isQualifier(word) && !genericWords[word] })
}

// countNameWords returns the number of words that are not qualifiers.
func countNameWords(words []string) int {
	count := 0
	for _, word := range words {
		if !isQualifier(word) {
			count++
		}
	}
	return count
}
