package application

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	maxHeaderBytes = 16 << 10
	// A full-size photo downloads in this time at about 4 KB a second.
	writeTimeout = 2 * time.Minute
	// Process supervisors commonly send SIGKILL 30 seconds after SIGTERM.
	shutdownTimeout = 20 * time.Second
)

// Serve answers requests on listener with handler and runs the background work. When ctx is
// cancelled, it drains the requests and sockets and returns.
func (a *Application) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:        handler,
		MaxHeaderBytes: maxHeaderBytes,
		ReadTimeout:    a.settings.ReadTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    a.settings.IdleTimeout,
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.RunBackground(ctx) })
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		return drainServer(context.WithoutCancel(ctx), server)
	})
	return group.Wait()
}

func drainServer(ctx context.Context, server *http.Server) error {
	ctx, cancel := context.WithTimeout(ctx, shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(ctx); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	slog.Warn("closing the connections that outlasted the shutdown timeout")
	return server.Close()
}
