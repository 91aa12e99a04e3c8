package main

import (
	"encoding/json"
	"errors"
	"net/http"
	"net/netip"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/rs/cors"

	"thikana/server/dev/sandbox"
)

// buildRouter adds the /dev routes, and CORS for the browser preview, to the application's handler.
func buildRouter(server *sandbox.Sandbox) http.Handler {
	routes := devRoutes{server}
	mux := http.NewServeMux()
	mux.Handle("/", server.Handler)
	mux.Handle("GET /dev/mailbox", devHandler(routes.readMailbox))
	mux.Handle("GET /dev/pushes", devHandler(routes.listPushes))
	mux.Handle("POST /dev/clock", devHandler(routes.advanceClock))
	mux.Handle("POST /dev/jobs/{name}", devHandler(routes.runJob))
	mux.Handle("POST /dev/listings/{id}/expiry", devHandler(routes.setListingExpiry))

	return cors.New(cors.Options{
		AllowOriginFunc: isLoopbackOrigin,
		AllowedMethods:  []string{"GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"},
		AllowedHeaders:  []string{"*"},
		ExposedHeaders:  []string{"Retry-After"},
	}).Handler(mux)
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address, err := netip.ParseAddr(parsed.Hostname())
	return parsed.Hostname() == "localhost" || (err == nil && address.IsLoopback())
}

// devHandler answers loopback clients only, with its result as JSON.
type devHandler func(r *http.Request) (any, error)

func (handle devHandler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	client, err := netip.ParseAddrPort(r.RemoteAddr)
	if err != nil || !client.Addr().IsLoopback() {
		http.NotFound(w, r)
		return
	}
	result, err := handle(r)
	if err == nil {
		w.Header().Set("Content-Type", "application/json")
		err = json.NewEncoder(w).Encode(result)
	}
	if err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
	}
}

type devRoutes struct {
	server *sandbox.Sandbox
}

func (d devRoutes) readMailbox(r *http.Request) (any, error) {
	email := r.FormValue("email")
	code, isFound := d.server.Mailbox.FindLatestCode(email)
	if !isFound {
		return nil, errors.New("no code has been sent to the address in the email parameter")
	}
	return map[string]any{"code": code, "messages": d.server.Mailbox.ListMessages(email)}, nil
}

func (d devRoutes) listPushes(r *http.Request) (any, error) {
	userID, err := uuid.Parse(r.FormValue("userId"))
	if err != nil {
		return nil, err
	}
	return map[string]any{"pushes": d.server.Pushes.ListSent(userID)}, nil
}

func (d devRoutes) advanceClock(r *http.Request) (any, error) {
	duration, err := time.ParseDuration(r.FormValue("advance"))
	if err != nil {
		return nil, err
	}
	d.server.Clock.Advance(duration)
	return map[string]any{"now": d.server.Clock.Now()}, nil
}

func (d devRoutes) runJob(r *http.Request) (any, error) {
	return struct{}{}, d.server.Scheduler.RunJob(r.Context(), r.PathValue("name"))
}

func (d devRoutes) setListingExpiry(r *http.Request) (any, error) {
	expiresAt, err := time.Parse(time.RFC3339, r.FormValue("expiresAt"))
	if err != nil {
		return nil, err
	}
	_, err = d.server.Services.Pool.Exec(r.Context(), `UPDATE listings SET expires_at = $2 WHERE id = $1`, r.PathValue("id"), expiresAt)
	return struct{}{}, err
}
