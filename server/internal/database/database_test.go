package database_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/internal/database"
	"klover/server/internal/servertest"
)

func TestMain(m *testing.M) { servertest.Main(m) }

func TestParseURLDecodesCredentialsAndDriverParameters(t *testing.T) {
	config, err := database.ParseURL("mysql://klover:p%40ss%2Fword@db.example.com/klover?tls=true")

	require.NoError(t, err)
	assert.Equal(t, []string{"klover", "p@ss/word", "db.example.com:3306", "klover", "true"},
		[]string{config.User, config.Passwd, config.Addr, config.DBName, config.TLSConfig})
}

func TestParseURLErrorsOmitThePassword(t *testing.T) {
	for _, databaseURL := range []string{"postgres://root:secret@host/name", "mysql://root:secret@host", "mysql://root:secret@host:port/name", "root:secret@tcp(host)/name"} {
		_, err := database.ParseURL(databaseURL)

		require.Error(t, err, databaseURL)
		assert.NotContains(t, err.Error(), "secret")
	}
}

func TestInstancesCanMigrateTogether(t *testing.T) {
	config, err := database.ParseURL(servertest.CreateDatabase(t))
	require.NoError(t, err)

	var instances sync.WaitGroup
	for range 3 {
		db, err := database.Open(config)
		require.NoError(t, err)
		instances.Go(func() {
			defer db.Close()
			assert.NoError(t, database.Migrate(t.Context(), db))
		})
	}
	instances.Wait()
}
