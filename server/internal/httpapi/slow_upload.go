package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"
)

// A 10 MB photo arrives in this time at 17 KB a second, and the app's resized photos at under 1 KB a second.
const maxUploadDuration = 10 * time.Minute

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
