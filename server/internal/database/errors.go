package database

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5/pgconn"
)

// ErrMalformedURL replaces pgx's parse error, which quotes the URL and can show its password.
var ErrMalformedURL = errors.New("DATABASE_URL must be a PostgreSQL address, like postgres://user:password@localhost:5432/thikana")

// These SQLSTATE classes are connection exception, transaction rollback (a deadlock), insufficient
// resources and operator intervention (a shutdown).
var transientErrorClasses = []string{"08", "40", "53", "57"}

// NewConnectionError describes a failed connection in one sentence. pgx's own text has a line for each attempt.
func NewConnectionError(err error) error {
	if errors.Is(err, context.Canceled) {
		return err
	}
	return fmt.Errorf("cannot connect to PostgreSQL (%s): start it, or set DATABASE_URL to its address", describeCause(err))
}

func describeCause(err error) string {
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return databaseError.Message
	}
	if systemError, ok := errors.AsType[syscall.Errno](err); ok {
		return systemError.Error()
	}
	return strings.Join(strings.Fields(cmp.Or(errors.Unwrap(err), err).Error()), " ")
}

// IsTransient reports whether err is a lost connection, a timeout or another failure that a retry can outlast.
func IsTransient(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(transientErrorClasses, databaseError.Code[:2])
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, context.DeadlineExceeded) || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}
