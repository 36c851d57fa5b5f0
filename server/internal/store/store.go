// Package store holds all SQL, in one file per resource. Rows are scanned straight into the
// records of the two APIs, and a broken rule is returned as a *problem.Error.
package store

import (
	"context"
	"database/sql"
	"errors"
	"slices"
	"time"

	"github.com/jmoiron/sqlx"

	"klover/server/internal/database"
	"klover/server/internal/problem"
	"klover/server/internal/scalar"
)

const (
	maxTransactionAttempts = 5
	// insertBatchSize keeps a multi-row INSERT under MySQL's limit of 65,535 placeholders.
	insertBatchSize = 1000
)

// Store reads and writes every record.
type Store struct {
	db    *sqlx.DB
	clock func() time.Time
}

// New returns a Store that takes the current time from now, and never from MySQL.
func New(db *sqlx.DB, now func() time.Time) *Store { return &Store{db: db, clock: now} }

func (s *Store) now() scalar.Time { return scalar.NewTime(s.clock()) }

// runTransaction commits if body returns nil. After a deadlock it runs body again, so body must
// have no effect outside tx, other than assigning its results.
func (s *Store) runTransaction(ctx context.Context, body func(tx *sqlx.Tx) error) error {
	for attempt := 1; ; attempt++ {
		err := s.runTransactionOnce(ctx, body)
		if attempt == maxTransactionAttempts || !database.HasErrorNumber(err, database.ErrorDeadlock) {
			return err
		}
	}
}

func (s *Store) runTransactionOnce(ctx context.Context, body func(tx *sqlx.Tx) error) error {
	// READ COMMITTED takes no gap locks, and a read after a row lock sees the latest commit.
	tx, err := s.db.BeginTxx(ctx, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
	if err != nil {
		return err
	}
	defer tx.Rollback()
	if err := body(tx); err != nil {
		return err
	}
	return tx.Commit()
}

// getRow returns the query's first row, or problem.ErrNotFound.
func getRow[T any](ctx context.Context, db sqlx.QueryerContext, query string, arguments ...any) (T, error) {
	var row T
	err := sqlx.GetContext(ctx, db, &row, query, arguments...)
	if errors.Is(err, sql.ErrNoRows) {
		return row, problem.ErrNotFound
	}
	return row, err
}

// findRow returns the query's first row, or nil.
func findRow[T any](ctx context.Context, db sqlx.QueryerContext, query string, arguments ...any) (*T, error) {
	row, err := getRow[T](ctx, db, query, arguments...)
	if errors.Is(err, problem.ErrNotFound) {
		return nil, nil
	}
	return &row, err
}

// selectRows returns the query's rows. The result is never nil, so it is encoded as [] in JSON.
func selectRows[T any](ctx context.Context, db sqlx.QueryerContext, query string, arguments ...any) ([]T, error) {
	rows := []T{}
	err := sqlx.SelectContext(ctx, db, &rows, query, arguments...)
	return rows, err
}

// selectRowsIn is selectRows for a query whose last placeholder is `IN (?)`, expanded to ids.
func selectRowsIn[T any](ctx context.Context, db sqlx.QueryerContext, query string, ids []scalar.ID, leadingArguments ...any) ([]T, error) {
	if len(ids) == 0 {
		return []T{}, nil
	}
	expandedQuery, arguments, err := sqlx.In(query, append(leadingArguments, ids)...)
	if err != nil {
		return nil, err
	}
	return selectRows[T](ctx, db, expandedQuery, arguments...)
}

// hasChangedRows takes the results of ExecContext, and reports whether the statement changed a row.
func hasChangedRows(result sql.Result, err error) (bool, error) {
	if err != nil {
		return false, err
	}
	rowCount, err := result.RowsAffected()
	return rowCount > 0, err
}

// insertRows runs a named INSERT statement for rows, in batches.
func insertRows[T any](ctx context.Context, tx *sqlx.Tx, statement string, rows []T) error {
	for batch := range slices.Chunk(rows, insertBatchSize) {
		if _, err := tx.NamedExecContext(ctx, statement, batch); err != nil {
			return err
		}
	}
	return nil
}
