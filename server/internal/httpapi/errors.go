package httpapi

import (
	"encoding/json"
	"errors"
	"log/slog"
	"math"
	"net/http"
	"strconv"

	"github.com/jackc/pgx/v5/pgconn"

	"thikana/server/api"
	"thikana/server/internal/apperror"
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

var errUnstorableText = apperror.New(apperror.KindInvalid, "invalid_text", "The text contains a character that cannot be saved")

// writeError maps err to the API's error body. An error with no code is logged and hidden from the client.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); ok &&
		(databaseError.Code == characterNotInRepertoire || databaseError.Code == untranslatableCharacter) {
		err = errUnstorableText
	}

	refusal, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		if r.Context().Err() == nil {
			slog.Error("request failed", "route", r.Pattern, "error", err)
		}
		writeJSON(w, http.StatusInternalServerError, api.ErrorBody{Code: "internal_error", Message: "Something went wrong on our side. Please try again"})
		return
	}
	if refusal.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	writeJSON(w, statusByKind[refusal.Kind], api.ErrorBody{Code: refusal.Code, Message: refusal.Message, FieldErrors: refusal.FieldErrors})
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		slog.Debug("write response", "error", err)
	}
}
