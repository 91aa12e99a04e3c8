package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"runtime/debug"
	"time"

	"thikana/server/internal/application"
	"thikana/server/internal/httpapi"
	"thikana/server/internal/notification"
)

// The limit is soft and leaves out the mapped executable, so it is set well below the 300 MB budget.
const defaultMemoryLimitBytes = 220 << 20

func serveAPI(ctx context.Context, call invocation) (err error) {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
	server, err := application.New(call.config, application.Dependencies{
		Pool:        call.pool,
		Clock:       time.Now,
		PushGateway: notification.NewSocketGateway(call.pool),
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	listener, err := net.Listen("tcp", call.config.HTTP.Address)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	slog.Info("listening", "address", listener.Addr().String())
	defer slog.Info("stopped")
	return server.Serve(ctx, listener, httpapi.LogRequests(server.Handler))
}
