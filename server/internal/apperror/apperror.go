// Package apperror defines the coded errors that domain packages return and httpapi maps to HTTP.
package apperror

import "time"

// Kind selects the HTTP status of an Error.
type Kind int

const (
	KindInvalid Kind = iota
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindUnsupportedMedia
	KindRateLimited
	KindUnavailable
)

// Several packages return these refusals.
var (
	// ErrUnauthenticated refuses a missing, malformed, expired or revoked token.
	ErrUnauthenticated = New(KindUnauthenticated, "unauthenticated", "Please sign in to continue")
	// ErrListingNotFound also covers a listing that the caller may not read or change.
	ErrListingNotFound = New(KindNotFound, "listing_not_found", "This listing is no longer available")
)

// Error is a refusal whose Message and FieldErrors are fit to show to the user.
type Error struct {
	Kind        Kind
	Code        string
	Message     string
	FieldErrors map[string]string
	// RetryAfter is set for KindRateLimited.
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// New returns an Error with no field errors.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewFieldErrors returns a validation error for fieldErrors, keyed by JSON field name.
// With a single field, Message is that field's text.
func NewFieldErrors(fieldErrors map[string]string) *Error {
	message := "Some details need your attention"
	if len(fieldErrors) == 1 {
		for _, fieldMessage := range fieldErrors {
			message = fieldMessage
		}
	}
	return &Error{Kind: KindInvalid, Code: "validation_failed", Message: message, FieldErrors: fieldErrors}
}

// NewFieldError returns a validation error for one field.
func NewFieldError(field, message string) *Error {
	return NewFieldErrors(map[string]string{field: message})
}

// NewRateLimited returns a refusal that the client may repeat after retryAfter.
func NewRateLimited(message string, retryAfter time.Duration) *Error {
	return &Error{Kind: KindRateLimited, Code: "rate_limited", Message: message, RetryAfter: retryAfter}
}
