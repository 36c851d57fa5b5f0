package store

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/jmoiron/sqlx"

	"klover/server/api/memberapi"
	"klover/server/internal/problem"
)

const defaultPageSize = 30

var errInvalidCursor = problem.NewFieldError("cursor", memberapi.FieldErrorCodeInvalid, "cursor is not a nextCursor of this list")

// PageRequest holds the cursor and limit parameters of a list operation.
type PageRequest struct {
	Cursor *string
	Limit  *int
}

// keyset is the order of a list. Together, its columns must be unique.
type keyset[T any] struct {
	columns      []string
	isDescending bool
	// getKey returns pointers to the fields of row that hold the values of columns.
	getKey func(row *T) []any
}

// selectPage returns one page and the cursor of the next. query must end with its WHERE clause.
func selectPage[T any](ctx context.Context, db sqlx.QueryerContext, order keyset[T], page PageRequest, query string, arguments ...any) ([]T, *string, error) {
	if page.Cursor != nil && *page.Cursor != "" {
		key, err := order.decodeCursor(*page.Cursor)
		if err != nil {
			return nil, nil, err
		}
		condition, conditionArguments := order.buildCondition(key)
		query += " AND " + condition
		arguments = slices.Concat(arguments, conditionArguments)
	}
	limit := defaultPageSize
	if page.Limit != nil {
		limit = *page.Limit
	}
	query += fmt.Sprintf(" ORDER BY %s LIMIT %d", order.buildOrder(), limit+1)

	rows, err := selectRows[T](ctx, db, query, arguments...)
	if err != nil || len(rows) <= limit {
		return rows, nil, err
	}
	encodedKey, err := json.Marshal(order.getKey(&rows[limit-1]))
	return rows[:limit], new(base64.RawURLEncoding.EncodeToString(encodedKey)), err
}

func (k keyset[T]) decodeCursor(cursor string) ([]any, error) {
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	var values []json.RawMessage
	if err != nil || json.Unmarshal(encodedKey, &values) != nil || len(values) != len(k.columns) {
		return nil, errInvalidCursor
	}
	key := k.getKey(new(T))
	for index, value := range values {
		if string(value) == "null" || json.Unmarshal(value, key[index]) != nil {
			return nil, errInvalidCursor
		}
	}
	return key, nil
}

// buildCondition spells out `(a, b) > (?, ?)`, because MySQL uses no index range for that form.
func (k keyset[T]) buildCondition(key []any) (string, []any) {
	operator := ">"
	if k.isDescending {
		operator = "<"
	}
	last := len(k.columns) - 1
	condition, arguments := fmt.Sprintf("%s %s ?", k.columns[last], operator), []any{key[last]}
	for index := last - 1; index >= 0; index-- {
		condition = fmt.Sprintf("(%[1]s %[2]s ? OR (%[1]s = ? AND %[3]s))", k.columns[index], operator, condition)
		arguments = append([]any{key[index], key[index]}, arguments...)
	}
	return condition, arguments
}

func (k keyset[T]) buildOrder() string {
	if k.isDescending {
		return strings.Join(k.columns, " DESC, ") + " DESC"
	}
	return strings.Join(k.columns, ", ")
}
