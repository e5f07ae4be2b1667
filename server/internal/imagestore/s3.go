package imagestore

import (
	"bytes"
	"context"
	"fmt"
	"io"
	"iter"
	"net/http"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"thumbstamp/server/internal/config"
)

// s3AttemptCount keeps retries well inside a generation's deadline; the client's default is 10.
const s3AttemptCount = 3

// S3Store is a Store in a bucket of an S3-compatible server.
type S3Store struct {
	client *minio.Client
	bucket string
}

// NewS3Store checks that the bucket exists.
func NewS3Store(ctx context.Context, settings Config) (*S3Store, error) {
	endpoint, err := config.ParseHTTPURL("S3_ENDPOINT", settings.S3Endpoint)
	if err != nil {
		return nil, err
	}
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:      credentials.NewStaticV4(settings.S3AccessKeyID, settings.S3SecretAccessKey, ""),
		Secure:     endpoint.Scheme == "https",
		Region:     settings.S3Region,
		MaxRetries: s3AttemptCount,
	})
	if err != nil {
		return nil, fmt.Errorf("create client for S3_ENDPOINT host %q: %w", endpoint.Host, err)
	}
	store := &S3Store{client: client, bucket: settings.S3Bucket}
	if err := store.Ping(ctx); err != nil {
		return nil, err
	}
	return store, nil
}

// Put implements Store.
func (s *S3Store) Put(ctx context.Context, key string, data []byte) error {
	if err := validateKey(key); err != nil {
		return err
	}
	options := minio.PutObjectOptions{ContentType: http.DetectContentType(data)}
	if _, err := s.client.PutObject(ctx, s.bucket, key, bytes.NewReader(data), int64(len(data)), options); err != nil {
		return fmt.Errorf("put %q: %w", key, err)
	}
	return nil
}

// Get implements Store.
func (s *S3Store) Get(ctx context.Context, key string) ([]byte, error) {
	if validateKey(key) != nil {
		return nil, ErrNotFound
	}
	object, err := s.client.GetObject(ctx, s.bucket, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, fmt.Errorf("get %q: %w", key, err)
	}
	defer object.Close()

	// GetObject is lazy: the first read sends the request.
	data, err := io.ReadAll(object)
	if minio.ToErrorResponse(err).Code == minio.NoSuchKey {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("get %q: %w", key, err)
	}
	return data, nil
}

// Delete implements Store.
func (s *S3Store) Delete(ctx context.Context, key string) error {
	if err := validateKey(key); err != nil {
		return err
	}
	if err := s.client.RemoveObject(ctx, s.bucket, key, minio.RemoveObjectOptions{}); err != nil {
		return fmt.Errorf("delete %q: %w", key, err)
	}
	return nil
}

// DeletePrefix implements Store. It deletes objects singly, since some servers lack multi-object deletion.
func (s *S3Store) DeletePrefix(ctx context.Context, prefix string) error {
	if err := validatePrefix(prefix); err != nil {
		return err
	}
	for object, err := range s.List(ctx, prefix) {
		if err != nil {
			return err
		}
		if err := s.Delete(ctx, object.Key); err != nil {
			return err
		}
	}
	return nil
}

// List implements Store.
func (s *S3Store) List(ctx context.Context, prefix string) iter.Seq2[Object, error] {
	return func(yield func(Object, error) bool) {
		for info := range s.client.ListObjectsIter(ctx, s.bucket, minio.ListObjectsOptions{Prefix: prefix, Recursive: true}) {
			if info.Err != nil {
				yield(Object{}, fmt.Errorf("list prefix %q: %w", prefix, info.Err))
				return
			}
			if !yield(Object{Key: info.Key, ModifiedAt: info.LastModified}, nil) {
				return
			}
		}
		// The client's iterator ends without an error when the context does.
		if err := ctx.Err(); err != nil {
			yield(Object{}, fmt.Errorf("list prefix %q: %w", prefix, err))
		}
	}
}

// Ping implements Store.
func (s *S3Store) Ping(ctx context.Context) error {
	exists, err := s.client.BucketExists(ctx, s.bucket)
	if err != nil {
		return fmt.Errorf("check S3_BUCKET %q: %w", s.bucket, err)
	}
	if !exists {
		return fmt.Errorf("S3_BUCKET %q does not exist", s.bucket)
	}
	return nil
}
