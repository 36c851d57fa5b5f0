package files

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
)

// DiskStore is a Store that keeps each key as a file in one directory.
type DiskStore struct {
	directory string
}

// NewDiskStore returns a DiskStore on directory, which it creates if needed.
func NewDiskStore(directory string) (*DiskStore, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create files directory: %w", err)
	}
	return &DiskStore{directory: directory}, nil
}

// Put writes a temporary file and renames it, so that a reader never sees
// partial content.
func (s *DiskStore) Put(_ context.Context, key string, content []byte) error {
	file, err := os.CreateTemp(s.directory, ".upload-*")
	if err != nil {
		return fmt.Errorf("create file %s: %w", key, err)
	}
	defer func() { _ = os.Remove(file.Name()) }()

	_, err = file.Write(content)
	if err = errors.Join(err, file.Sync(), file.Close()); err != nil {
		return fmt.Errorf("write file %s: %w", key, err)
	}
	return os.Rename(file.Name(), filepath.Join(s.directory, key))
}

// Open implements Store.
func (s *DiskStore) Open(_ context.Context, key string) (io.ReadCloser, error) {
	file, err := os.OpenInRoot(s.directory, key)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, err
	}
	return file, nil
}

// Delete implements Store.
func (s *DiskStore) Delete(_ context.Context, key string) error {
	err := os.Remove(filepath.Join(s.directory, key))
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
