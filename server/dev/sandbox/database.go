package sandbox

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"thikana/server/internal/database"
)

const (
	// With no host, pgx connects to the local PostgreSQL socket.
	defaultDatabaseURL  = "postgres:///thikana_dev"
	maintenanceDatabase = "postgres"
	invalidCatalogName  = "3D000"
)

// GetDatabaseURL returns DATABASE_URL, or the local default.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
}

// CreateMissingDatabase creates the database that databaseURL names, unless it exists.
func CreateMissingDatabase(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return database.ErrMalformedURL
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if databaseError, ok := errors.AsType[*pgconn.PgError](err); !ok || databaseError.Code != invalidCatalogName {
		return database.NewConnectionError(err)
	}
	return executeMaintenance(ctx, databaseURL, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize())
}

// CreateTemporaryDatabase creates an empty database on the server that GetDatabaseURL names.
// It returns the new database's URL and a function that drops it.
func CreateTemporaryDatabase(ctx context.Context) (string, func() error, error) {
	serverURL, err := url.Parse(GetDatabaseURL())
	if err != nil || serverURL.Scheme == "" {
		return "", nil, database.ErrMalformedURL
	}
	name := "thikana_temporary_" + strings.ToLower(rand.Text())
	serverURL.Path = "/" + name
	databaseURL := serverURL.String()

	if err := executeMaintenance(ctx, databaseURL, "CREATE DATABASE "+name); err != nil {
		return "", nil, err
	}
	dropDatabase := func() error {
		return executeMaintenance(context.WithoutCancel(ctx), databaseURL, "DROP DATABASE "+name+" WITH (FORCE)")
	}
	return databaseURL, dropDatabase, nil
}

func executeMaintenance(ctx context.Context, databaseURL, statement string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return database.ErrMalformedURL
	}
	config.Database = maintenanceDatabase
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return database.NewConnectionError(err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
