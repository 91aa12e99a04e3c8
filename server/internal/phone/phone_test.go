package phone

import (
	"fmt"
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const sampleCount = 5000

var (
	prefixes   = []string{"", "0", "91", "+91", "＋91", "0091", "01191", "+910"}
	separators = []string{"", "", "", " ", "-", ".", "(", ")", "\u00a0", "\u2011", "\u2013", "\u200e", "\u202a", "\u202c", "\ufeff"}
	// The digit zero in ASCII, Devanagari, Bengali, Gujarati, Tamil, Telugu, Kannada, Urdu, full width and bold.
	zeroDigits = []rune{'0', '०', '০', '૦', '௦', '౦', '೦', '۰', '０', '𝟬'}
)

// disguiseNumber writes number in a random script, with random separators.
func disguiseNumber(random *rand.Rand, number string) string {
	zeroDigit := zeroDigits[random.IntN(len(zeroDigits))]
	var typed strings.Builder
	for _, character := range number {
		if character >= '0' && character <= '9' {
			character += zeroDigit - '0'
		}
		typed.WriteString(separators[random.IntN(len(separators))] + string(character))
	}
	return typed.String() + separators[random.IntN(len(separators))]
}

func TestNormalizeAcceptsCommonForms(t *testing.T) {
	for typed, expected := range map[string]string{
		"98450 12345":     "+919845012345",
		"+91-98450-12345": "+919845012345",
		"098450 12345":    "+919845012345",
		"919845012345":    "+919845012345",
		"९८४५०१२३४५":      "+919845012345",
		"9198450123":      "+919198450123",
	} {
		actual, isValid := Normalize(typed)
		assert.True(t, isValid, typed)
		assert.Equal(t, expected, actual, typed)
	}
}

func TestNormalizeRefusesOtherNumbers(t *testing.T) {
	for _, typed := range []string{"", "98450 1234", "98450 123456", "+91 98450 123", "+1 984 501 2345", "98450 1234x", "98450 12345 / 98450 12346"} {
		_, isValid := Normalize(typed)
		assert.False(t, isValid, typed)
	}
}

func TestEveryFormOfMobileNumberNormalizesAlike(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range sampleCount {
		number := fmt.Sprintf("%d%09d", 6+random.IntN(4), random.IntN(1e9))
		typed := disguiseNumber(random, prefixes[random.IntN(len(prefixes))]+number)

		actual, isValid := Normalize(typed)

		require.True(t, isValid, "%q", typed)
		require.Equal(t, "+91"+number, actual, "%q", typed)
	}
}

func TestNoFormOfNonMobileNumberIsAccepted(t *testing.T) {
	random := rand.New(rand.NewPCG(3, 4))
	for range sampleCount {
		number := fmt.Sprintf("%d%09d", random.IntN(6), random.IntN(1e9))
		typed := disguiseNumber(random, prefixes[random.IntN(len(prefixes))]+number)

		_, isValid := Normalize(typed)

		require.False(t, isValid, "%q", typed)
	}
}
