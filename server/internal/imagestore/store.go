// Package imagestore keeps image files on disk or in an S3-compatible bucket, under keys of the form
// "<userID>/<file name>".
package imagestore

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"iter"
	"strings"
	"time"
)

// ErrNotFound means that no object has the key.
var ErrNotFound = errors.New("image not found")

// Object describes a stored file.
type Object struct {
	Key        string
	ModifiedAt time.Time
}

// Store holds image files. A prefix is a directory with its trailing slash, such as "<userID>/".
type Store interface {
	// Put creates or replaces an object atomically.
	Put(ctx context.Context, key string, data []byte) error
	// Get returns ErrNotFound for a missing or malformed key.
	Get(ctx context.Context, key string) ([]byte, error)
	// Delete succeeds if the object is already missing.
	Delete(ctx context.Context, key string) error
	// DeletePrefix deletes every object under prefix, which must not be empty.
	DeletePrefix(ctx context.Context, prefix string) error
	// List yields the objects under prefix, or all objects if it is empty. It stops after an error.
	List(ctx context.Context, prefix string) iter.Seq2[Object, error]
	// Ping checks that the store is reachable.
	Ping(ctx context.Context) error
}

// Config selects the store: exactly one of Directory and S3Endpoint is set.
type Config struct {
	Directory string `env:"STORAGE_DIRECTORY"`
	// S3Endpoint is an http or https URL without a path.
	S3Endpoint        string `env:"S3_ENDPOINT"`
	S3Bucket          string `env:"S3_BUCKET"`
	S3Region          string `env:"S3_REGION"`
	S3AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	S3SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// New opens the configured store and checks that it is reachable.
func New(ctx context.Context, config Config) (Store, error) {
	if (config.Directory == "") == (config.S3Endpoint == "") {
		return nil, errors.New("exactly one of STORAGE_DIRECTORY and S3_ENDPOINT must be set")
	}
	if config.Directory != "" {
		return NewDiskStore(config.Directory)
	}
	return NewS3Store(ctx, config)
}

func validateKey(key string) error {
	if !fs.ValidPath(key) || key == "." || strings.ContainsAny(key, "\\\x00") {
		return fmt.Errorf("key %q is not a relative slash-separated path", key)
	}
	return nil
}

func validatePrefix(prefix string) error {
	directory, hasSlash := strings.CutSuffix(prefix, "/")
	if !hasSlash || validateKey(directory) != nil {
		return fmt.Errorf("prefix %q is not a relative directory with a trailing slash", prefix)
	}
	return nil
}
