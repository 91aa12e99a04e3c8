package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"slices"
	"time"

	"github.com/felixge/httpsnoop"
	"github.com/getkin/kin-openapi/openapi3"
)

// LogRequests logs each request to router by its route pattern. A URL holds what the user searched
// for and unguessable photo ids, so it is never logged.
func LogRequests(router http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		metrics := httpsnoop.CaptureMetrics(router, w, r)
		slog.Info("request", "route", r.Pattern, "status", metrics.Code,
			"duration_ms", float64(metrics.Duration.Microseconds())/1000, "response_bytes", metrics.Written)
	})
}

// streamHandler is a handler outside the generated server. It returns an error only before it has
// written. A panic in it, or in a handler that it calls, is logged and answered with a 500.
type streamHandler func(w http.ResponseWriter, r *http.Request) error

func (handle streamHandler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	defer func() {
		switch recovered := recover(); recovered {
		case nil:
		case http.ErrAbortHandler:
			panic(recovered)
		default:
			writeError(w, r, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	if err := handle(w, r); err != nil {
		writeError(w, r, err)
	}
}

func setHeaders(headers map[string]string, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		for name, value := range headers {
			w.Header().Set(name, value)
		}
		next.ServeHTTP(w, r)
	})
}

// limitDuration cancels the request's context, and so its queries, after timeout.
func limitDuration(timeout time.Duration, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), timeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

// normalizeRequest rewrites two forms that the validator would refuse: HEAD for GET, and an optional
// query parameter with an empty value, which means that it is absent.
func normalizeRequest(parameters openapi3.Parameters, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		r = r.Clone(r.Context())
		if r.Method == http.MethodHead {
			r.Method = http.MethodGet
		}
		query := r.URL.Query()
		for _, parameter := range parameters {
			if name := parameter.Value.Name; !parameter.Value.Required && slices.Equal(query[name], []string{""}) {
				query.Del(name)
				r.URL.RawQuery = query.Encode()
			}
		}
		next.ServeHTTP(w, r)
	})
}
