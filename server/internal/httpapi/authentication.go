package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"thikana/server/internal/account"
	"thikana/server/internal/apperror"
)

type sessionKey struct{}

// authenticate stores the caller's session in the context. An invalid token is a 401 even on a
// public route, so that the app learns of a revoked session.
func (h *handler) authenticate(next http.Handler) http.Handler {
	return streamHandler(func(w http.ResponseWriter, r *http.Request) error {
		if header := r.Header.Get("Authorization"); header != "" {
			scheme, token, _ := strings.Cut(header, " ")
			if !strings.EqualFold(scheme, "Bearer") {
				return apperror.ErrUnauthenticated
			}
			session, err := h.Accounts.Authenticate(r.Context(), token)
			if err != nil {
				return err
			}
			r = r.WithContext(context.WithValue(r.Context(), sessionKey{}, session))
		}
		next.ServeHTTP(w, r)
		return nil
	})
}

// requireSession is the validator's check for the bearerAuth scheme.
func requireSession(_ context.Context, input *openapi3filter.AuthenticationInput) error {
	if getUserID(input.RequestValidationInput.Request.Context()) == uuid.Nil {
		return apperror.ErrUnauthenticated
	}
	return nil
}

// getSession returns the zero Session for an anonymous caller.
func getSession(ctx context.Context) account.Session {
	session, _ := ctx.Value(sessionKey{}).(account.Session)
	return session
}

// getUserID returns uuid.Nil for an anonymous caller.
func getUserID(ctx context.Context) uuid.UUID {
	return getSession(ctx).UserID
}
