// Package database opens the PostgreSQL connection pool and applies the migrations.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"thikana/server/migrations"
)

const (
	connectTimeout = 5 * time.Second
	// Every job can use a connection at once, so pgx's default of 4 would leave none for requests.
	defaultMaxConnections = 16
)

// Open connects to databaseURL and applies any pending migrations.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, ErrMalformedURL
	}
	config.ConnConfig.ConnectTimeout = connectTimeout
	// An overestimated plan would spend 100 ms or more compiling a query that runs in a few.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	config.AfterConnect = ScanTimesInUTC
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultMaxConnections
	}

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, NewConnectionError(err)
	}

	db := stdlib.OpenDBFromPool(pool)
	if err := errors.Join(applyMigrations(ctx, db), db.Close()); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

// ScanTimesInUTC keeps the machine's time zone out of responses. A connection outside the pool needs it too.
func ScanTimesInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// applyMigrations runs under a session lock, so that processes can start together.
func applyMigrations(ctx context.Context, db *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, 600))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, db, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
