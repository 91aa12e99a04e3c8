// Package pagination implements keyset cursors for lists ordered by (time DESC, id DESC).
package pagination

import (
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"thikana/server/internal/apperror"
)

// PageSize is the number of rows in a page. A query fetches PageSize + 1 to detect a next page.
const PageSize = 30

var (
	errInvalidCursor = apperror.NewFieldError("cursor", "cursor must be the nextCursor of a previous page")
	firstPageCursor  = Cursor{Time: time.Date(9999, 1, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}
)

// Cursor is an exclusive upper bound, for `WHERE (time, id) < ($1, $2)`.
type Cursor struct {
	Time time.Time
	ID   uuid.UUID
}

// ParseCursor decodes a client's cursor. A nil cursor selects the first page.
func ParseCursor(encoded *string) (Cursor, error) {
	if encoded == nil {
		return firstPageCursor, nil
	}
	timeText, idText, _ := strings.Cut(*encoded, "_")
	microseconds, timeErr := strconv.ParseInt(timeText, 10, 64)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil || microseconds < 0 || microseconds > firstPageCursor.Time.UnixMicro() {
		return Cursor{}, errInvalidCursor
	}
	return Cursor{Time: time.UnixMicro(microseconds), ID: id}, nil
}

// TrimPage cuts rows to PageSize, and returns the next page's cursor, or nil on the last page.
func TrimPage[T any](rows []T, getCursor func(T) Cursor) ([]T, *string) {
	if len(rows) <= PageSize {
		return rows, nil
	}
	cursor := getCursor(rows[PageSize-1])
	return rows[:PageSize], new(strconv.FormatInt(cursor.Time.UnixMicro(), 10) + "_" + cursor.ID.String())
}
