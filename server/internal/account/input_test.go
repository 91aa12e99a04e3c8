package account

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestNormalizeEmailAcceptsPastedForms(t *testing.T) {
	for _, typed := range []string{
		"asha.rao+flat@example.co.in",
		"  Asha.Rao+Flat@Example.CO.IN\n",
		"\u00a0asha.rao+flat@example.co.in\u200b",
		"\u202aasha.rao+flat@example.co.in\u202c",
		"mailto:asha.rao+flat@example.co.in",
		"<asha.rao+flat@example.co.in>",
		"Rao, Asha <asha.rao+flat@example.co.in>;",
		"आशा <asha.rao+flat@example.co.in>",
		`"asha.rao+flat@example.co.in"`,
		"asha.rao+flat@example.co.in.",
		"asha.rao+flat＠example．co．in",
	} {
		actual, err := NormalizeEmail(typed)
		assert.NoError(t, err, "%q", typed)
		assert.Equal(t, "asha.rao+flat@example.co.in", actual, "%q", typed)
	}
}

func TestNormalizeEmailNamesCauseOfRefusal(t *testing.T) {
	for typed, expected := range map[string]error{
		"":                                     errInvalidEmail,
		"asha":                                 errInvalidEmail,
		"asha@":                                errInvalidEmail,
		"@example.com":                         errInvalidEmail,
		"asha@@example.com":                    errInvalidEmail,
		"asha@example..com":                    errInvalidEmail,
		"asha@[127.0.0.1]":                     errInvalidEmail,
		"asha@example.com,ravi@example.com":    errInvalidEmail,
		"as\x00ha@example.com":                 errInvalidEmail,
		strings.Repeat("a", 250) + "@mail.com": errInvalidEmail,
		"asha@gmail":                           errIncompleteDomain,
		"asha@gmail.":                          errIncompleteDomain,
		"asha@gmail,com":                       errIncompleteDomain,
		"asha rao@example.com":                 errEmailHasSpace,
		"asha@example.com\r\nBcc: ravi":        errEmailHasSpace,
		"आशा@example.com":                      errEmailNotASCII,
	} {
		_, actual := NormalizeEmail(typed)
		assert.Same(t, expected, actual, "%q", typed)
	}
}

func TestNormalizeCodeAcceptsPastedForms(t *testing.T) {
	for _, typed := range []string{"012345", " 012 345\n", "012-345", "\u200e012345", "०१२३४५", "Your Thikana code is 012345."} {
		actual, err := normalizeCode(typed)
		assert.NoError(t, err, "%q", typed)
		assert.Equal(t, "012345", actual, "%q", typed)
	}
}

func TestNormalizeCodeRefusesOtherLengths(t *testing.T) {
	for _, typed := range []string{"", "12345", "1234567", "O12345"} {
		_, actual := normalizeCode(typed)
		assert.Same(t, errMalformedCode, actual, "%q", typed)
	}
}
