package geocode

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"thikana/server/internal/phone"
)

// canonicalWords maps abbreviations and number words to the form in which they are indexed.
var canonicalWords = map[string]string{
	"sec": "sector", "sect": "sector", "ph": "phase", "stg": "stage", "blk": "block",
	"rd": "road", "ngr": "nagar", "lyt": "layout", "stn": "station", "rly": "railway",
	"ext": "extension", "extn": "extension", "cantt": "cantonment",
	"first": "1", "second": "2", "third": "3", "fourth": "4", "fifth": "5",
	"ii": "2", "iii": "3", "iv": "4",
}

// trailingWords maps the letters that end names such as "Andheri (W)" and "DLF Phase I".
var trailingWords = map[string]string{"e": "east", "w": "west", "i": "1", "v": "5"}

var (
	ordinalSuffixes = []string{"st", "nd", "rd", "th"}
	// divisionWords take a number, which people write on either side: "2nd Stage" or "Stage 2".
	divisionWords = []string{"sector", "phase", "stage", "block"}
)

// splitWords returns the runs of letters and the runs of digits in text, in lower case and without diacritics.
func splitWords(text string) []string {
	var spaced strings.Builder
	spaced.Grow(len(text))
	wasDigit := false
	for _, character := range norm.NFKD.String(text) {
		switch isDigit := unicode.IsDigit(character); {
		case isDigit || unicode.IsLetter(character):
			if isDigit != wasDigit {
				spaced.WriteByte(' ')
			}
			if isDigit {
				character = phone.ConvertDigit(character)
			}
			spaced.WriteRune(unicode.ToLower(character))
			wasDigit = isDigit
		case character == '\'' || character == '’' || unicode.In(character, unicode.Mn, unicode.Cf):
			// Apostrophes, diacritics and invisible characters do not end a word.
		default:
			spaced.WriteByte(' ')
		}
	}
	return strings.Fields(spaced.String())
}

// normalizeWords returns the words of text in canonical form: "BTM 2nd Stg." and "btm stage 2" give the same.
func normalizeWords(text string) []string {
	rawWords := splitWords(text)
	words := make([]string, 0, len(rawWords))
	for index, word := range rawWords {
		if index > 0 && isNumber(rawWords[index-1]) && slices.Contains(ordinalSuffixes, word) {
			continue
		}
		if canonical, isFound := canonicalWords[word]; isFound && len(rawWords) > 1 {
			word = canonical
		}
		if last := len(words) - 1; word == "road" && last > 0 && words[last] == "main" {
			words = words[:last]
		}
		words = append(words, word)
	}
	if last := len(words) - 1; last > 0 && len(words[last-1]) > 2 && trailingWords[words[last]] != "" {
		words[last] = trailingWords[words[last]]
	}
	moveNumbersAfterDivisions(words)
	return joinInitials(words)
}

// joinInitials turns "r", "a", "puram" into "ra", "puram".
func joinInitials(words []string) []string {
	joined := words[:0]
	wasInitial := false
	for _, word := range words {
		isInitial := len(word) == 1 && !isNumber(word)
		if isInitial && wasInitial {
			joined[len(joined)-1] += word
		} else {
			joined = append(joined, word)
		}
		wasInitial = isInitial
	}
	return joined
}

func moveNumbersAfterDivisions(words []string) {
	for index := 0; index+1 < len(words); index++ {
		if isNumber(words[index]) && slices.Contains(divisionWords, words[index+1]) {
			words[index], words[index+1] = words[index+1], words[index]
		}
		if isNumberedDivision(words[index : index+2]) {
			index++
		}
	}
}

// isNumberedDivision is true for two words such as "sector 56".
func isNumberedDivision(words []string) bool {
	return len(words) == 2 && slices.Contains(divisionWords, words[0]) && isNumber(words[1])
}

// BuildKey returns the search key of name. Spacing, punctuation and common transliterations do not change it.
func BuildKey(name string) string {
	return newSearchName(normalizeWords(name)).key
}

// foldedLetters merges the letters that transliterations of one Indian name use interchangeably.
var foldedLetters = [256]byte{'e': 'i', 'y': 'i', 'o': 'u', 'w': 'v', 'z': 'j', 'q': 'k', 'f': 'p'}

// foldSpelling merges interchangeable letters, drops the h of an aspirate and halves a doubled letter, so that
// "Marathahalli" equals "Maratahali". A longer run is not shortened further, so "zzzzzz" is no one-letter prefix.
func foldSpelling(spelling string) string {
	key := make([]byte, 0, len(spelling))
	var previous byte
	runLength := 0
	for _, letter := range []byte(spelling) {
		if foldedLetters[letter] != 0 {
			letter = foldedLetters[letter]
		}
		if letter != previous {
			runLength = 0
		}
		runLength++
		isAspirate := letter == 'h' && strings.IndexByte("bcdgjkpst", previous) >= 0
		isDoubled := runLength == 2 && !unicode.IsDigit(rune(letter))
		if !isAspirate && !isDoubled {
			key = append(key, letter)
		}
		previous = letter
	}
	return string(key)
}

// isNumber takes a word from splitWords, which never mixes letters and digits.
func isNumber(word string) bool {
	return unicode.IsDigit(rune(word[0]))
}
