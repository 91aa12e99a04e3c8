package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"math"
	"net/http"
	"strconv"

	"github.com/jackc/pgx/v5/pgconn"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/database"
)

// PostgreSQL reports these SQLSTATE codes for NUL and invalid UTF-8 in text and in JSON.
const (
	characterNotInRepertoire = "22021"
	untranslatableCharacter  = "22P05"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindInvalid:          http.StatusBadRequest,
	apperror.KindUnauthenticated:  http.StatusUnauthorized,
	apperror.KindForbidden:        http.StatusForbidden,
	apperror.KindNotFound:         http.StatusNotFound,
	apperror.KindConflict:         http.StatusConflict,
	apperror.KindTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.KindUnsupportedMedia: http.StatusUnsupportedMediaType,
	apperror.KindRateLimited:      http.StatusTooManyRequests,
	apperror.KindUnavailable:      http.StatusServiceUnavailable,
}

var (
	errUnstorableText = apperror.New(apperror.KindInvalid, "invalid_text", "The text contains a character that cannot be saved")
	errUnavailable    = apperror.New(apperror.KindUnavailable, "service_unavailable", "Thikana is not available right now. Please try again in a moment")
)

func writeError(w http.ResponseWriter, r *http.Request, err error) {
	status, body := translateError(w, r, err)
	writeJSON(w, status, body)
}

// translateError returns the status and the body for err, and sets Retry-After on w when it applies.
// An error with no code is logged and hidden from the client.
func translateError(w http.ResponseWriter, r *http.Request, err error) (int, api.ErrorBody) {
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok &&
		(databaseError.Code == characterNotInRepertoire || databaseError.Code == untranslatableCharacter) {
		err = errUnstorableText
	}

	refusal, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		isAbandoned := errors.Is(r.Context().Err(), context.Canceled)
		if !isAbandoned {
			slog.Error("request failed", "route", r.Pattern, "error", err)
		}
		if !isAbandoned && !database.IsTransient(err) {
			return http.StatusInternalServerError, api.ErrorBody{Code: "internal_error", Message: "Something went wrong on our side. Please try again"}
		}
		refusal = errUnavailable
	}
	if refusal.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	return statusByKind[refusal.Kind], api.ErrorBody{Code: refusal.Code, Message: refusal.Message, FieldErrors: refusal.FieldErrors}
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Cache-Control", "no-store")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		slog.Debug("write response", "error", err)
	}
}
