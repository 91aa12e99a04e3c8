package logging

import (
	"bytes"
	"encoding/json"
	"errors"
	"net/textproto"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func logValue(t *testing.T, value any) any {
	t.Helper()
	var output bytes.Buffer
	NewLogger(&output).Error("failed", "value", value)
	var record map[string]any
	require.NoError(t, json.Unmarshal(output.Bytes(), &record))
	return record["value"]
}

func TestPersonalDataIsRedacted(t *testing.T) {
	for expected, value := range map[string]any{
		"<[redacted]>: no such user":                    errors.New("<asha@example.com>: no such user"),
		`ERROR: bad "+[redacted]" (SQLSTATE 22P02)`:     &pgconn.PgError{Severity: "ERROR", Code: "22P02", Message: `bad "+919845012345"`},
		"unable to encode [redacted] into uuid":         errors.New("unable to encode 98450 12345 into uuid"),
		"rejected: Your Thikana code is [redacted].":    textproto.ProtocolError("rejected: Your Thikana code is 012345."),
		"panic on header Bearer [redacted] of length 7": "panic on header Bearer eyJhbGciOiJIUzI1NiJ9.eyJqdGkiOiIxIn0.c2ln-_ of length 7",
	} {
		assert.Equal(t, expected, logValue(t, value))
	}
}

func TestDiagnosticValuesAreKept(t *testing.T) {
	const connectionFailure = "dial tcp 127.0.0.1:54321: connection refused (SQLSTATE 08006)"
	userID := uuid.MustParse("12345678-1234-4234-8234-123456789012")

	assert.Equal(t, connectionFailure, logValue(t, errors.New(connectionFailure)))
	assert.Equal(t, userID.String(), logValue(t, userID))
}
