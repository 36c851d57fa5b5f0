package files_test

import (
	"io"
	"net/http/httptest"
	"path/filepath"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/internal/files"
)

func runOnEachStore(t *testing.T, test func(t *testing.T, store files.Store)) {
	t.Run("disk", func(t *testing.T) {
		store, err := files.NewDiskStore(filepath.Join(t.TempDir(), "files"))
		require.NoError(t, err)
		test(t, store)
	})
	t.Run("s3", func(t *testing.T) {
		backend := s3mem.New()
		require.NoError(t, backend.CreateBucket("klover"))
		server := httptest.NewServer(gofakes3.New(backend).Server())
		t.Cleanup(server.Close)
		test(t, files.NewS3Store(files.S3Config{
			Endpoint: server.URL, Region: "eu-north-1", Bucket: "klover", AccessKeyID: "id", SecretAccessKey: "secret",
		}))
	})
}

func TestStoreReturnsTheLatestContent(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store files.Store) {
		require.NoError(t, store.Put(t.Context(), "key", []byte("first")))
		require.NoError(t, store.Put(t.Context(), "key", []byte("second")))

		reader, err := store.Open(t.Context(), "key")
		require.NoError(t, err)
		content, err := io.ReadAll(reader)

		require.NoError(t, err)
		require.NoError(t, reader.Close())
		assert.Equal(t, "second", string(content))
	})
}

func TestStoreReportsADeletedKeyAsNotFound(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store files.Store) {
		require.NoError(t, store.Put(t.Context(), "key", []byte("content")))
		require.NoError(t, store.Delete(t.Context(), "key"))

		_, err := store.Open(t.Context(), "key")

		assert.ErrorIs(t, err, files.ErrNotFound)
	})
}

func TestStoreDeletesAMissingKeyWithoutError(t *testing.T) {
	runOnEachStore(t, func(t *testing.T, store files.Store) {
		assert.NoError(t, store.Delete(t.Context(), "missing"))
	})
}
