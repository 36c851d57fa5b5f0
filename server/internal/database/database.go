// Package database connects to MySQL and manages the schema.
package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"fmt"
	"net"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"klover/server/migrations"
)

// MySQL error numbers.
const (
	ErrorTooManyConnections = 1040
	ErrorServerShutdown     = 1053
	ErrorDuplicateKey       = 1062
	ErrorLockWaitTimeout    = 1205
	ErrorDeadlock           = 1213
	ErrorMissingParentRow   = 1452
)

var (
	namePattern  = regexp.MustCompile(`^[\w-]{1,64}$`)
	wordBoundary = regexp.MustCompile(`([a-z0-9])([A-Z])`)
)

// ParseURL parses mysql://user:password@host:port/name. The query takes the parameters of
// go-sql-driver/mysql, such as tls=true. Errors never contain databaseURL, which holds a password.
func ParseURL(databaseURL string) (*mysql.Config, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme != "mysql" || parsed.Host == "" {
		return nil, errors.New("database URL must have the form mysql://user:password@host:port/name")
	}
	name := strings.TrimPrefix(parsed.Path, "/")
	if !namePattern.MatchString(name) {
		return nil, fmt.Errorf("database name %q must match %s", name, namePattern)
	}
	config, err := mysql.ParseDSN(fmt.Sprintf("tcp(%s)/%s?%s", parsed.Host, name, parsed.RawQuery))
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	config.User = parsed.User.Username()
	config.Passwd, _ = parsed.User.Password()
	config.ParseTime = true
	config.InterpolateParams = true // One round trip per statement.
	config.Timeout = 5 * time.Second
	if config.Params == nil {
		config.Params = map[string]string{}
	}
	config.Params["time_zone"] = "'+00:00'"
	return config, nil
}

// Open returns a connection pool. Struct fields map to snake_case columns: ClubID to club_id.
func Open(config *mysql.Config) (*sqlx.DB, error) {
	connector, err := mysql.NewConnector(config)
	if err != nil {
		return nil, fmt.Errorf("configure MySQL driver: %w", err)
	}
	db := sqlx.NewDb(sql.OpenDB(connector), "mysql")
	db.SetConnMaxIdleTime(30 * time.Second)
	db.SetConnMaxLifetime(5 * time.Minute)
	db.MapperFunc(func(fieldName string) string {
		return strings.ToLower(wordBoundary.ReplaceAllString(fieldName, "${1}_${2}"))
	})
	return db, nil
}

// Migrate applies the pending migrations under a lock, so instances can start together.
func Migrate(ctx context.Context, db *sqlx.DB) error {
	locker, err := lock.NewMySQLTableLocker(lock.WithTableLockTimeout(time.Second, 300))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectMySQL, db.DB, migrations.Files, goose.WithLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("migrate database: %w", err)
	}
	return nil
}

// Create creates the database that databaseURL names, unless it exists.
func Create(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "CREATE DATABASE IF NOT EXISTS `%s`")
}

// Drop drops the database that databaseURL names, if it exists.
func Drop(ctx context.Context, databaseURL string) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS `%s`")
}

func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := ParseURL(databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(statementFormat, config.DBName)
	config.DBName = ""
	db, err := Open(config)
	if err != nil {
		return err
	}
	defer db.Close()
	if _, err := db.ExecContext(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}

// HasErrorNumber reports whether err is a MySQL error with one of numbers.
func HasErrorNumber(err error, numbers ...uint16) bool {
	mysqlError, ok := errors.AsType[*mysql.MySQLError](err)
	return ok && slices.Contains(numbers, mysqlError.Number)
}

// IsUnavailable reports whether err is a temporary failure to reach or use MySQL.
func IsUnavailable(err error) bool {
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, mysql.ErrInvalidConn) ||
		HasErrorNumber(err, ErrorTooManyConnections, ErrorServerShutdown, ErrorLockWaitTimeout, ErrorDeadlock)
}
