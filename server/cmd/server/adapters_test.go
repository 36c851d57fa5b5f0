package main

import (
	"net/http/httptest"
	"path/filepath"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// putFile stores a file under key, in the file store that overrides select.
func putFile(t *testing.T, key string, overrides map[string]string) {
	t.Helper()
	config, err := loadSettings(newEnvironment(overrides))
	require.NoError(t, err)
	fileStore, err := newFileStore(config)
	require.NoError(t, err)
	require.NoError(t, fileStore.Put(t.Context(), key, []byte("content")))
}

func TestFilesDirectorySelectsTheDisk(t *testing.T) {
	directory := t.TempDir()

	putFile(t, "key", map[string]string{"FILES_DIRECTORY": directory})

	assert.FileExists(t, filepath.Join(directory, "key"))
}

func TestS3SettingsSelectTheBucket(t *testing.T) {
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("klover"))
	s3Server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(s3Server.Close)

	putFile(t, "key", map[string]string{
		"FILES_DIRECTORY": "", "S3_BUCKET": "klover", "S3_ENDPOINT": s3Server.URL, "S3_REGION": "eu-north-1",
		"S3_ACCESS_KEY_ID": "id", "S3_SECRET_ACCESS_KEY": "secret",
	})

	_, err := backend.HeadObject("klover", "key")
	assert.NoError(t, err)
}
