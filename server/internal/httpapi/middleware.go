package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/felixge/httpsnoop"
)

// A 10 MB photo arrives in this time at 17 KB a second, and the app's resized photos at under 1 KB a second.
const maxUploadDuration = 10 * time.Minute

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

// allowSlowUpload replaces the server's read and write timeouts: the body may take up to
// maxUploadDuration, provided that it never stalls for stallTimeout.
func allowSlowUpload(stallTimeout time.Duration, next http.Handler) http.Handler {
	return limitDuration(maxUploadDuration, streamHandler(func(w http.ResponseWriter, r *http.Request) error {
		controller := http.NewResponseController(w)
		if err := controller.SetWriteDeadline(time.Now().Add(maxUploadDuration + stallTimeout)); err != nil {
			return fmt.Errorf("extend write deadline: %w", err)
		}
		r.Body = &progressReader{ReadCloser: r.Body, ctx: r.Context(), controller: controller, stallTimeout: stallTimeout}
		next.ServeHTTP(w, r)
		return nil
	}))
}

// progressReader extends the connection's read deadline before each read, until ctx ends or a read fails.
type progressReader struct {
	io.ReadCloser
	ctx          context.Context
	controller   *http.ResponseController
	stallTimeout time.Duration
	err          error
}

func (p *progressReader) Read(buffer []byte) (byteCount int, _ error) {
	if p.err == nil {
		p.err = errors.Join(p.ctx.Err(), p.controller.SetReadDeadline(time.Now().Add(p.stallTimeout)))
	}
	if p.err == nil {
		byteCount, p.err = p.ReadCloser.Read(buffer)
	}
	return byteCount, p.err
}
