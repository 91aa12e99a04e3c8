// Package logging builds the server's logger.
package logging

import (
	"io"
	"log/slog"
	"regexp"
	"strings"
)

// sensitivePattern matches an e-mail address, a JWT, or six or more digits: a code or a phone number.
var sensitivePattern = regexp.MustCompile(strings.Join([]string{
	`[^\s"<>]+@[^\s"<>]+`,
	`eyJ[\w-]+\.[\w.-]+`,
	`\b\d(?:[ -]?\d){5,}\b`,
}, "|"))

// NewLogger returns a logger that writes JSON lines to output. No log call passes personal data, but
// the text of an error or a panic can quote it, so the logger redacts all text.
func NewLogger(output io.Writer) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{ReplaceAttr: redactAttribute}))
}

func redactAttribute(_ []string, attribute slog.Attr) slog.Attr {
	switch attribute.Value.Any().(type) {
	case string, error:
		return slog.String(attribute.Key, sensitivePattern.ReplaceAllLiteralString(attribute.Value.String(), "[redacted]"))
	}
	return attribute
}
