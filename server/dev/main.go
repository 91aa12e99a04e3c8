// Command dev runs the server for development, with stand-ins, seed data and the /dev routes.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"maps"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"

	"thikana/server/dev/sandbox"
	"thikana/server/dev/seed"
)

var (
	shouldSeed           = flag.Bool("seed", true, "seed an empty database with listings")
	enableRateLimits     = flag.Bool("rate-limits", true, "apply the rate limits")
	useTemporaryDatabase = flag.Bool("temporary-database", false, "use a new database, and drop it on exit")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) (err error) {
	environment := map[string]string{"DATA_DIRECTORY": "../.data"}
	maps.Copy(environment, env.ToMap(os.Environ()))

	databaseURL := sandbox.GetDatabaseURL()
	if *useTemporaryDatabase {
		var dropDatabase func() error
		if databaseURL, dropDatabase, err = sandbox.CreateTemporaryDatabase(ctx); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, dropDatabase()) }()
	} else if err := sandbox.CreateMissingDatabase(ctx, databaseURL); err != nil {
		return err
	}
	environment["DATABASE_URL"] = databaseURL

	server, err := sandbox.Open(ctx, sandbox.Options{Environment: environment, EnableRateLimits: *enableRateLimits, OnCode: printCode})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	listener, err := net.Listen("tcp", server.Config.HTTP.Address)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	if *shouldSeed {
		if err := seed.Run(ctx, server); err != nil {
			return fmt.Errorf("seed database: %w", err)
		}
		fmt.Printf("Test logins: %s (each sign-in code is printed here)\n", strings.Join(seed.TestLogins, ", "))
	}
	fmt.Printf("API listening on http://%s\n", listener.Addr())
	return server.Serve(ctx, listener, buildRouter(server))
}

func printCode(recipient, code string) {
	fmt.Printf("Code for %q: %s\n", recipient, code)
}
