package account

import (
	netmail "net/mail"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"thikana/server/internal/apperror"
	"thikana/server/internal/phone"
)

// maxEmailLength is the longest address that fits in an SMTP path (RFC 5321).
const maxEmailLength = 254

var (
	// A pasted address often comes as "Asha Rao <asha@example.com>".
	bracketedAddressPattern = regexp.MustCompile(`^[^<>]*<([^<>]*)>[.,;]?$`)
	domainPattern           = regexp.MustCompile(`^([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$`)

	errInvalidEmail     = apperror.NewFieldError("email", "Enter an e-mail address like name@example.com")
	errEmailHasSpace    = apperror.NewFieldError("email", "An e-mail address cannot contain spaces")
	errEmailNotASCII    = apperror.NewFieldError("email", "Type the e-mail address in English letters and digits")
	errIncompleteDomain = apperror.NewFieldError("email", "The part after @ needs an ending, like .com or .in")
	errMalformedCode    = apperror.New(apperror.KindInvalid, "wrong_code", "Enter the 6-digit code from the e-mail")
)

// NormalizeEmail returns the bare lower-case address in typedEmail, or a field error that names the cause.
func NormalizeEmail(typedEmail string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(strings.Map(dropFormatCharacter, norm.NFKC.String(typedEmail))))
	if match := bracketedAddressPattern.FindStringSubmatch(email); match != nil {
		email = match[1]
	}
	email = strings.TrimPrefix(strings.Trim(email, ` .,;"“”`), "mailto:")

	_, domain, hasDomain := strings.Cut(email, "@")
	switch {
	case !hasDomain || domain == "" || len(email) > maxEmailLength:
		return "", errInvalidEmail
	case strings.ContainsFunc(email, unicode.IsSpace):
		return "", errEmailHasSpace
	case strings.ContainsFunc(email, func(character rune) bool { return character > unicode.MaxASCII }):
		return "", errEmailNotASCII
	case !strings.Contains(domain, "."):
		return "", errIncompleteDomain
	}
	address, err := netmail.ParseAddress(email)
	if err != nil || address.Address != email || !domainPattern.MatchString(domain) {
		return "", errInvalidEmail
	}
	return email, nil
}

// normalizeCode returns the digits of typedCode, which may be in any script and among other text.
func normalizeCode(typedCode string) (string, error) {
	code := strings.Map(func(character rune) rune {
		if !unicode.IsDigit(character) {
			return -1
		}
		return phone.ConvertDigit(character)
	}, typedCode)
	if len(code) != codeLength {
		return "", errMalformedCode
	}
	return code, nil
}

// dropFormatCharacter removes the invisible characters that other apps add to copied text.
func dropFormatCharacter(character rune) rune {
	if unicode.Is(unicode.Cf, character) {
		return -1
	}
	return character
}
