package geocode

import (
	"regexp"
	"slices"
	"strings"
)

// maxQueryWordCount bounds the number of word ranges that one search looks up. An address names its
// locality near the end, so the last words are kept.
const maxQueryWordCount = 14

var (
	pinPattern = regexp.MustCompile(`\b[1-9]\d\d ?\d{3}\b`)
	// regionPattern matches the state and country that end an address.
	regionPattern = regexp.MustCompile(`( (india|\w+ pradesh|assam|bihar|chhattisgarh|goa|gujarat|haryana|jharkhand|karnataka|` +
		`kerala|maharashtra|odisha|punjab|rajasthan|tamil ?nadu|telangana|up|uttarakhand|west bengal))+ *$`)
)

// qualifierWords narrow or describe a place without naming it, so a query still matches without them.
var qualifierWords = buildWordSet(`sector phase stage block pocket part no number main cross road street lane
	east west north south extension layout colony village town city area hobli taluk district
	near nr opp opposite behind beside next to in at off on the and
	metro railway station bus stop stand depot circle junction signal flyover post office`)

// genericWords are part of many names, and identify no place alone.
var genericWords = buildWordSet(`nagar vihar enclave puram bagh park garden gardens hill hills halli palya pet peth
	bazar bazaar market chowk gate naka tech it business college university institute of hospital mall
	new old industrial estate township lake temple
	apartment apartments residency society complex tower towers heights homes flat`)

// query is the parsed text of a search.
type query struct {
	words []string
	// pin is the PIN code in the text, if any. It is not among words.
	pin string
}

func parseQuery(text string) query {
	text = strings.Join(splitWords(text), " ")
	pin := pinPattern.FindString(text)
	words := normalizeWords(regionPattern.ReplaceAllString(strings.Replace(text, pin, "", 1), ""))
	return query{words: words[max(0, len(words)-maxQueryWordCount):], pin: strings.ReplaceAll(pin, " ", "")}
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

func isDistinctive(word string) bool {
	return !isQualifier(word) && !genericWords[word]
}

func hasDistinctiveWord(words []string) bool {
	return slices.ContainsFunc(words, isDistinctive)
}

// measureDistinctiveLength returns the key length of the distinctive words: 6 for "Indira Nagar".
func measureDistinctiveLength(words []string) int {
	length := 0
	for _, word := range words {
		if isDistinctive(word) {
			length += len(foldSpelling(word))
		}
	}
	return length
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
