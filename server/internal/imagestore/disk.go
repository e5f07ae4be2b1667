package imagestore

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"iter"
	"os"
	"path"
	"path/filepath"

	"github.com/google/renameio/v2"
)

const (
	directoryPermissions = 0o750
	filePermissions      = 0o640
)

// DiskStore is a Store in a local directory.
type DiskStore struct {
	directory string
}

// NewDiskStore creates directory if it is missing.
func NewDiskStore(directory string) (*DiskStore, error) {
	if err := os.MkdirAll(directory, directoryPermissions); err != nil {
		return nil, fmt.Errorf("create STORAGE_DIRECTORY: %w", err)
	}
	return &DiskStore{directory: directory}, nil
}

// Put writes a temporary file, syncs it and renames it to key.
func (s *DiskStore) Put(_ context.Context, key string, data []byte) error {
	if err := validateKey(key); err != nil {
		return err
	}
	filePath := s.resolvePath(key)
	parent := filepath.Dir(filePath)
	if err := os.MkdirAll(parent, directoryPermissions); err != nil {
		return fmt.Errorf("put %q: %w", key, err)
	}
	// A temporary file that a crash leaves beside its destination is visible to List and DeletePrefix.
	if err := renameio.WriteFile(filePath, data, filePermissions, renameio.WithTempDir(parent)); err != nil {
		return fmt.Errorf("put %q: %w", key, err)
	}
	return nil
}

// Get implements Store.
func (s *DiskStore) Get(_ context.Context, key string) ([]byte, error) {
	if validateKey(key) != nil {
		return nil, ErrNotFound
	}
	data, err := fs.ReadFile(os.DirFS(s.directory), key)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get %q: %w", key, err)
	}
	return data, nil
}

// Delete implements Store.
func (s *DiskStore) Delete(_ context.Context, key string) error {
	if err := validateKey(key); err != nil {
		return err
	}
	if err := os.Remove(s.resolvePath(key)); err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("delete %q: %w", key, err)
	}
	return nil
}

// DeletePrefix implements Store. It also removes the directory.
func (s *DiskStore) DeletePrefix(_ context.Context, prefix string) error {
	if err := validatePrefix(prefix); err != nil {
		return err
	}
	if err := os.RemoveAll(s.resolvePath(prefix)); err != nil {
		return fmt.Errorf("delete prefix %q: %w", prefix, err)
	}
	return nil
}

// List implements Store.
func (s *DiskStore) List(ctx context.Context, prefix string) iter.Seq2[Object, error] {
	return func(yield func(Object, error) bool) {
		err := fs.WalkDir(os.DirFS(s.directory), path.Clean(prefix), func(key string, entry fs.DirEntry, err error) error {
			if err != nil || entry.IsDir() {
				return ignoreNotExist(err)
			}
			info, err := entry.Info()
			if err != nil {
				return ignoreNotExist(err)
			}
			if !yield(Object{Key: key, ModifiedAt: info.ModTime()}, nil) {
				return fs.SkipAll
			}
			return ctx.Err()
		})
		if err != nil {
			yield(Object{}, fmt.Errorf("list prefix %q: %w", prefix, err))
		}
	}
}

// Ping implements Store.
func (s *DiskStore) Ping(context.Context) error {
	if _, err := os.Stat(s.directory); err != nil {
		return fmt.Errorf("check STORAGE_DIRECTORY: %w", err)
	}
	return nil
}

func (s *DiskStore) resolvePath(key string) string {
	return filepath.Join(s.directory, filepath.FromSlash(key))
}

// ignoreNotExist drops the error for a file that was deleted during a walk.
func ignoreNotExist(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
