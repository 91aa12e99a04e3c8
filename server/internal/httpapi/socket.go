package httpapi

import (
	"context"
	"net/http"

	"thikana/server/internal/realtime"
)

func (h *handler) openSocket(w http.ResponseWriter, r *http.Request) error {
	return h.Sockets.ServeSocket(w, r, func(ctx context.Context, token string) (realtime.Session, error) {
		session, err := h.Accounts.Authenticate(ctx, token)
		return realtime.Session(session), err
	})
}
