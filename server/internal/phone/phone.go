// Package phone normalises Indian mobile numbers as people type or paste them.
package phone

import (
	"regexp"
	"strings"
	"unicode"
)

// InvalidMessage tells the user why Normalize refused a number.
const InvalidMessage = "Enter a 10-digit Indian mobile number that starts with 6, 7, 8 or 9"

// The optional prefixes are the country code (after +, 00, 011 or nothing) and the trunk prefix 0.
var mobilePattern = regexp.MustCompile(`^(?:(?:\+|00|011|0)?91)?0?([6-9][0-9]{9})$`)

// Normalize returns typed in E.164 form, and whether it is an Indian mobile number.
func Normalize(typed string) (string, bool) {
	match := mobilePattern.FindStringSubmatch(strings.Map(normalizeCharacter, typed))
	if match == nil {
		return "", false
	}
	return "+91" + match[1], true
}

// normalizeCharacter maps any script's digit to ASCII, and drops separators and invisible characters.
func normalizeCharacter(character rune) rune {
	switch {
	case unicode.IsDigit(character):
		return ConvertDigit(character)
	case character == '＋':
		return '+'
	case character == '−', unicode.In(character, unicode.White_Space, unicode.Punct, unicode.Cf):
		return -1
	}
	return character
}

// ConvertDigit returns the ASCII form of any script's decimal digit. Unicode encodes them in contiguous runs from 0 to 9.
func ConvertDigit(digit rune) rune {
	runStart := digit
	for unicode.IsDigit(runStart - 1) {
		runStart--
	}
	return '0' + (digit-runStart)%10
}
