package database

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// PlanEachCall, as a query's first argument, makes PostgreSQL plan for that call's values and the
// tables' current sizes. A prepared statement would settle on one generic plan.
const PlanEachCall = pgx.QueryExecModeCacheDescribe

// Querier is the part of pgx that a pool and a transaction share.
type Querier interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
}

// QueryAll runs a query and maps each row to a T by column name. Fields with no column stay zero.
// The result is never nil, so it encodes as a JSON array.
func QueryAll[T any](ctx context.Context, querier Querier, sql string, arguments ...any) ([]T, error) {
	rows, err := querier.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByNameLax[T])
}

// QueryOne is QueryAll for the first row. It returns pgx.ErrNoRows when there is none.
func QueryOne[T any](ctx context.Context, querier Querier, sql string, arguments ...any) (T, error) {
	rows, err := querier.Query(ctx, sql, arguments...)
	if err != nil {
		var zero T
		return zero, err
	}
	return pgx.CollectOneRow(rows, pgx.RowToStructByNameLax[T])
}

// DeleteInBatches repeats statement, which takes cutoff as $1 and batchSize as $2, until it deletes
// fewer than batchSize rows. Each batch is its own transaction, so no lock is held for long.
func DeleteInBatches(ctx context.Context, pool *pgxpool.Pool, cutoff time.Time, batchSize int64, statement string) error {
	for {
		result, err := pool.Exec(ctx, statement, cutoff, batchSize)
		if err != nil {
			return fmt.Errorf("delete batch: %w", err)
		}
		if result.RowsAffected() < batchSize {
			return nil
		}
	}
}
