// Package media keeps each user's image files under that user's prefix in the image store.
package media

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"mime"
	"path"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/imagestore"
)

// The timeouts keep a stalled object store from holding requests and workers for minutes.
const (
	transferTimeout = 10 * time.Second
	deleteTimeout   = 5 * time.Second
)

// Extension is the suffix of an image key. It decides whether and as what the file is served.
type Extension string

// The extensions.
const (
	JPEG Extension = ".jpg"
	PNG  Extension = ".png"
	// Internal marks a renderer input, such as a background without its watermark, which is never served.
	Internal Extension = ".internal"
)

// Files maps image keys to their contents.
type Files map[string][]byte

// Add gives data a new key and returns it.
func (f Files) Add(data []byte, extension Extension) string {
	key := uuid.NewString() + string(extension)
	f[key] = data
	return key
}

// Service reads and writes users' files.
type Service struct {
	store  imagestore.Store
	logger *slog.Logger
}

// NewService returns a Service.
func NewService(store imagestore.Store, logger *slog.Logger) *Service {
	return &Service{store: store, logger: logger}
}

// Save writes the files in parallel. If one fails, it removes the others.
func (s *Service) Save(ctx context.Context, userID uuid.UUID, files Files) error {
	ctx, cancel := context.WithTimeout(ctx, transferTimeout)
	defer cancel()
	var group errgroup.Group
	for key, data := range files {
		group.Go(func() error { return s.store.Put(ctx, buildStoreKey(userID, key), data) })
	}
	if err := group.Wait(); err != nil {
		s.Discard(ctx, userID, files)
		return wrapStoreError(err)
	}
	return nil
}

// Read returns one of the user's files, or a NotFound error.
func (s *Service) Read(ctx context.Context, userID uuid.UUID, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, transferTimeout)
	defer cancel()
	data, err := s.store.Get(ctx, buildStoreKey(userID, key))
	if errors.Is(err, imagestore.ErrNotFound) {
		return nil, newNotFoundError()
	}
	if err != nil {
		return nil, wrapStoreError(err)
	}
	return data, nil
}

// ReadServable is Read for a key that a client supplied. It also returns the content type.
func (s *Service) ReadServable(ctx context.Context, userID uuid.UUID, key string) (data []byte, contentType string, err error) {
	extension, isValid := parseKey(key)
	if !isValid || extension == Internal {
		return nil, "", newNotFoundError()
	}
	data, err = s.Read(ctx, userID, key)
	return data, mime.TypeByExtension(string(extension)), err
}

// Delete removes files that no row refers to any more. It logs a failure, and RemoveOrphans retries it.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID, keys ...string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deleteTimeout)
	defer cancel()
	for _, key := range keys {
		if err := s.store.Delete(ctx, buildStoreKey(userID, key)); err != nil {
			s.logger.WarnContext(ctx, "delete image", "error", err)
		}
	}
}

// Discard removes saved files whose row was never stored.
func (s *Service) Discard(ctx context.Context, userID uuid.UUID, files Files) {
	s.Delete(ctx, userID, slices.Collect(maps.Keys(files))...)
}

// SaveWithRow saves the files and then runs storeRow. A coded error from storeRow proves that no row refers to the
// files, so they are removed; after any other error the commit may have succeeded, so they are left to RemoveOrphans.
func (s *Service) SaveWithRow(ctx context.Context, userID uuid.UUID, files Files, storeRow func() error) error {
	if err := s.Save(ctx, userID, files); err != nil {
		return err
	}
	err := storeRow()
	if err != nil && apperror.GetCode(err) != apperror.Internal {
		s.Discard(ctx, userID, files)
	}
	return err
}

// parseKey returns key's extension, and whether Files.Add could have returned key.
func parseKey(key string) (Extension, bool) {
	extension := Extension(path.Ext(key))
	name := key[:len(key)-len(extension)]
	id, err := uuid.Parse(name)
	return extension, err == nil && id.String() == name && (extension == JPEG || extension == PNG || extension == Internal)
}

func buildStoreKey(userID uuid.UUID, key string) string {
	return userID.String() + "/" + key
}

func newNotFoundError() error {
	return apperror.New(apperror.NotFound, "image not found")
}

func wrapStoreError(err error) error {
	return apperror.Wrap(err, apperror.ServiceUnavailable, "the image store is unavailable")
}
