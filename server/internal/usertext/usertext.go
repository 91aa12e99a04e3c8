// Package usertext cleans text that users type or paste.
package usertext

import (
	"strings"
	"unicode"
)

// NormalizeLine collapses white space, drops the direction controls that would reorder neighbouring
// text, and trims invisible characters from each word. Zero-width joiners stay inside and at the end of
// a word, where Indian scripts need them.
func NormalizeLine(typed string) string {
	var words []string
	for word := range strings.FieldsSeq(strings.Map(dropDirectionControl, typed)) {
		if word = strings.TrimRightFunc(strings.TrimLeftFunc(word, isInvisible), isTrailingPadding); word != "" {
			words = append(words, word)
		}
	}
	return strings.Join(words, " ")
}

// IsBlank reports whether text holds only white space, control characters and invisible characters.
func IsBlank(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool {
		return !isInvisible(character) && !unicode.In(character, unicode.White_Space, unicode.Cc)
	})
}

func isInvisible(character rune) bool {
	return unicode.In(character, unicode.Cf, unicode.Other_Default_Ignorable_Code_Point)
}

func isTrailingPadding(character rune) bool {
	return isInvisible(character) && !unicode.Is(unicode.Join_Control, character)
}

func dropDirectionControl(character rune) rune {
	if unicode.Is(unicode.Bidi_Control, character) {
		return -1
	}
	return character
}
