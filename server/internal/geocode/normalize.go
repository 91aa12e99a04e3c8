package geocode

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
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

// SplitWords returns the runs of letters and the runs of digits in text, in lower case and without diacritics.
func SplitWords(text string) []string {
	var spaced strings.Builder
	spaced.Grow(len(text))
	var previous rune
	for _, character := range norm.NFKD.String(text) {
		switch {
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			if previous != 0 && unicode.IsDigit(character) != unicode.IsDigit(previous) {
				spaced.WriteByte(' ')
			}
			spaced.WriteRune(unicode.ToLower(character))
			previous = character
		case character == '\'' || character == '’' || unicode.In(character, unicode.Mn, unicode.Cf):
			// Apostrophes, diacritics and invisible characters do not end a word.
		default:
			spaced.WriteByte(' ')
		}
	}
	return strings.Fields(spaced.String())
}

// normalizeWords returns the words of text in canonical form: "BTM IInd Stg." and "btm stage 2" give the same.
func normalizeWords(text string) []string {
	rawWords := SplitWords(text)
	words := make([]string, 0, len(rawWords))
	for index, word := range rawWords {
		if index > 0 && isNumber(rawWords[index-1]) && slices.Contains(ordinalSuffixes, word) {
			continue
		}
		if canonical, isFound := canonicalWords[word]; isFound && len(rawWords) > 1 {
			word = canonical
		}
		words = append(words, word)
	}
	if last := len(words) - 1; last > 0 && len(words[last-1]) > 2 && trailingWords[words[last]] != "" {
		words[last] = trailingWords[words[last]]
	}
	moveNumbersAfterDivisions(words)
	return words
}

func moveNumbersAfterDivisions(words []string) {
	for index := 0; index+1 < len(words); index++ {
		isNumbered := slices.Contains(divisionWords, words[index]) && isNumber(words[index+1])
		if isNumber(words[index]) && slices.Contains(divisionWords, words[index+1]) {
			words[index], words[index+1] = words[index+1], words[index]
			isNumbered = true
		}
		if isNumbered {
			index++
		}
	}
}

// BuildKey returns the search key of name. Spacing, punctuation and common transliterations do not change it.
func BuildKey(name string) string {
	return foldSpelling(strings.Join(normalizeWords(name), ""))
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
		isDoubled := runLength == 2 && !isDigit(letter)
		if !isAspirate && !isDoubled {
			key = append(key, letter)
		}
		previous = letter
	}
	return string(key)
}

func isDigit(character byte) bool {
	return character >= '0' && character <= '9'
}

// isNumber takes a word from SplitWords, which never mixes letters and digits.
func isNumber(word string) bool {
	return isDigit(word[0])
}
