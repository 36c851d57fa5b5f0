package servertest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"flag"
	"net/url"
	"os"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/jmoiron/sqlx"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"klover/server/internal/database"
)

// These keep all test packages together under MySQL's default of 151 connections, on any number of cores.
const (
	maxParallelTests        = 4
	maxConnectionsPerServer = 5
)

// databasePool provides each test with an empty database. Reuse avoids running the migrations per test.
var databasePool struct {
	sync.Mutex
	allURLs  []string
	freeURLs []string
}

// Main is the TestMain of a package that calls Start. It drops the package's databases, and fails the
// run if a goroutine has leaked.
func Main(m *testing.M) {
	// This sets the flag's default: m.Run parses the command line afterwards.
	if err := flag.Set("test.parallel", strconv.Itoa(maxParallelTests)); err != nil {
		panic(err)
	}
	exitCode := m.Run()
	err := goleak.Find()
	for _, databaseURL := range databasePool.allURLs {
		err = errors.Join(err, database.Drop(context.Background(), databaseURL))
	}
	if err != nil {
		panic(err)
	}
	os.Exit(exitCode)
}

// GetRedisURL returns the address of the Redis that tests use.
func GetRedisURL() string { return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379") }

// CreateDatabase returns the URL of a new database without tables, which Main drops. DATABASE_URL
// gives only the server: the database that it names is never used.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	parsed, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "mysql://root@127.0.0.1:3306/klover_dev"))
	require.NoError(t, err)
	parsed.Path = "/klover_test_" + strings.ToLower(rand.Text()[:12])
	require.NoError(t, database.Create(t.Context(), parsed.String()), "the tests need MySQL at DATABASE_URL")

	databasePool.Lock()
	defer databasePool.Unlock()
	databasePool.allURLs = append(databasePool.allURLs, parsed.String())
	return parsed.String()
}

// acquireDatabase returns a database that no other test uses until t ends.
func acquireDatabase(t testing.TB) (string, *sqlx.DB) {
	t.Helper()
	databaseURL := takeFreeDatabase()
	if databaseURL == "" {
		databaseURL = CreateDatabase(t)
	}
	config, err := database.ParseURL(databaseURL)
	require.NoError(t, err)
	db, err := database.Open(config)
	require.NoError(t, err)
	t.Cleanup(func() {
		defer db.Close()
		deleteRows(t, db)
		deleteRedisKeys(t, config.DBName)
		databasePool.Lock()
		defer databasePool.Unlock()
		databasePool.freeURLs = append(databasePool.freeURLs, databaseURL)
	})
	return databaseURL, db
}

func takeFreeDatabase() string {
	databasePool.Lock()
	defer databasePool.Unlock()
	if len(databasePool.freeURLs) == 0 {
		return ""
	}
	databaseURL := databasePool.freeURLs[0]
	databasePool.freeURLs = databasePool.freeURLs[1:]
	return databaseURL
}

func listTables(t testing.TB, db *sqlx.DB) []string {
	t.Helper()
	var tables []string
	require.NoError(t, db.SelectContext(context.Background(), &tables, `
		SELECT table_name FROM information_schema.tables
		WHERE table_schema = DATABASE() AND table_name NOT LIKE 'goose%' ORDER BY table_name`))
	return tables
}

func deleteRows(t testing.TB, db *sqlx.DB) {
	t.Helper()
	tables := listTables(t, db)
	// The session setting ends with db, which the caller closes.
	tx := db.MustBegin()
	tx.MustExec(`SET foreign_key_checks = 0`)
	for _, table := range tables {
		tx.MustExec("DELETE FROM `" + table + "`")
	}
	require.NoError(t, tx.Commit())
}

func connectToRedis(t testing.TB) *redis.Client {
	t.Helper()
	options, err := redis.ParseURL(GetRedisURL())
	require.NoError(t, err)
	return redis.NewClient(options)
}

func deleteRedisKeys(t testing.TB, databaseName string) {
	t.Helper()
	client := connectToRedis(t)
	defer client.Close()
	ctx := context.Background()
	keys := client.Scan(ctx, 0, "*"+databaseName+":*", 1000).Iterator()
	for key := range keys.Vals(ctx) {
		require.NoError(t, client.Del(ctx, key).Err())
	}
	require.NoError(t, keys.Err(), "the tests need Redis at REDIS_URL")
}

// DumpTables returns every row of every table, by table name.
func (s *Server) DumpTables() map[string][]Object {
	s.t.Helper()
	dump := map[string][]Object{}
	for _, table := range listTables(s.t, s.DB) {
		dump[table] = s.QueryRows("SELECT * FROM `" + table + "`")
	}
	return dump
}

// QueryRows returns the rows of query by column name, with text as strings.
func (s *Server) QueryRows(query string, arguments ...any) []Object {
	s.t.Helper()
	rows, err := s.DB.QueryxContext(s.t.Context(), query, arguments...)
	require.NoError(s.t, err)
	defer rows.Close()
	var result []Object
	for rows.Next() {
		row := Object{}
		require.NoError(s.t, rows.MapScan(row))
		for column, value := range row {
			if text, isText := value.([]byte); isText {
				row[column] = string(text)
			}
		}
		result = append(result, row)
	}
	require.NoError(s.t, rows.Err())
	return result
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.DB.GetContext(s.t.Context(), &rowCount, "SELECT COUNT(*) FROM `"+table+"`"))
	return rowCount
}
