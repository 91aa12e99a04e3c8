package usertext

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeLineDropsInvisiblePadding(t *testing.T) {
	for typed, expected := range map[string]string{
		"\u202a Asha\u00a0 Rao\u202c\n": "Asha Rao",
		"As\u202eha":                    "Asha",
		"\u200b\u200b":                  "",
		"\u200d\u3164":                  "",
	} {
		assert.Equal(t, expected, NormalizeLine(typed), "%q", typed)
	}
}

func TestNormalizeLineKeepsJoinersThatShapeLetters(t *testing.T) {
	for _, typed := range []string{"आचार्\u200dया", "രാമന്\u200d നായര്\u200d", "👨\u200d👩\u200d👧"} {
		assert.Equal(t, typed, NormalizeLine(typed))
	}
}

func TestTextIsBlankUnlessACharacterShows(t *testing.T) {
	for text, expected := range map[string]bool{"": true, " \n\u200b\u3164\a": true, " . ": false, "🏠": false, "घ": false} {
		assert.Equal(t, expected, IsBlank(text), "%q", text)
	}
}
