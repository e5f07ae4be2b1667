package imagestore_test

import (
	"bytes"
	"context"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"thumbstamp/server/internal/imagestore"
)

func startS3Server(t *testing.T) imagestore.Config {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("images"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return imagestore.Config{
		S3Endpoint: server.URL, S3Bucket: "images", S3Region: "local",
		S3AccessKeyID: "test", S3SecretAccessKey: "test",
	}
}

func runWithEachStore(t *testing.T, test func(*testing.T, imagestore.Store)) {
	t.Helper()
	for name, config := range map[string]imagestore.Config{"disk": {Directory: t.TempDir()}, "s3": startS3Server(t)} {
		t.Run(name, func(t *testing.T) {
			store, err := imagestore.New(t.Context(), config)
			require.NoError(t, err)
			test(t, store)
		})
	}
}

func putObjects(t *testing.T, store imagestore.Store, keys ...string) {
	t.Helper()
	for _, key := range keys {
		require.NoError(t, store.Put(t.Context(), key, []byte(key)))
	}
}

func listKeys(t *testing.T, store imagestore.Store, prefix string) []string {
	t.Helper()
	var keys []string
	for object, err := range store.List(t.Context(), prefix) {
		require.NoError(t, err)
		assert.WithinDuration(t, time.Now(), object.ModifiedAt, time.Hour)
		keys = append(keys, object.Key)
	}
	return keys
}

func TestGetReturnsTheLatestPut(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store imagestore.Store) {
		putObjects(t, store, "a/1.jpg")
		expected := bytes.Repeat([]byte{0xFF, 0x00, 0xD8}, 100_000)
		require.NoError(t, store.Put(t.Context(), "a/1.jpg", expected))

		actual, err := store.Get(t.Context(), "a/1.jpg")

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}

func TestGetNeverReturnsAPartialWrite(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store imagestore.Store) {
		data := make([]byte, 1<<18)
		require.NoError(t, store.Put(t.Context(), "a/1.jpg", data))

		var group errgroup.Group
		for range 8 {
			group.Go(func() error { return store.Put(t.Context(), "a/1.jpg", data) })
			group.Go(func() error {
				actual, err := store.Get(t.Context(), "a/1.jpg")
				assert.Len(t, actual, len(data))
				return err
			})
		}

		require.NoError(t, group.Wait())
	})
}

func TestGetReportsAMissingKey(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store imagestore.Store) {
		_, err := store.Get(t.Context(), "a/1.jpg")

		assert.ErrorIs(t, err, imagestore.ErrNotFound)
	})
}

func TestMalformedKeysAreRejected(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store imagestore.Store) {
		putObjects(t, store, "b/1.jpg")
		for _, key := range []string{"", ".", "a/../b/1.jpg", "/b/1.jpg", "b//1.jpg", `b\1.jpg`, "b/1\x00.jpg"} {
			_, err := store.Get(t.Context(), key)

			require.ErrorIs(t, err, imagestore.ErrNotFound, key)
			require.Error(t, store.Put(t.Context(), key, []byte{1}), key)
			require.Error(t, store.Delete(t.Context(), key), key)
		}
	})
}

func TestDeleteIsIdempotent(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store imagestore.Store) {
		putObjects(t, store, "a/1.jpg", "a/2.jpg")

		require.NoError(t, store.Delete(t.Context(), "a/1.jpg"))
		require.NoError(t, store.Delete(t.Context(), "a/1.jpg"))

		assert.Equal(t, []string{"a/2.jpg"}, listKeys(t, store, ""))
	})
}

func TestDeletePrefixKeepsOtherPrefixes(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store imagestore.Store) {
		putObjects(t, store, "a/1.jpg", "a/2.jpg", "ab/1.jpg")

		require.NoError(t, store.DeletePrefix(t.Context(), "a/"))

		assert.Equal(t, []string{"ab/1.jpg"}, listKeys(t, store, ""))
	})
}

func TestDeletePrefixRejectsMalformedPrefixes(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store imagestore.Store) {
		putObjects(t, store, "a/1.jpg")

		for _, prefix := range []string{"", "/", "./", "a", "a/../"} {
			require.Error(t, store.DeletePrefix(t.Context(), prefix), prefix)
		}

		assert.Len(t, listKeys(t, store, ""), 1)
	})
}

func TestListFiltersByPrefix(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store imagestore.Store) {
		putObjects(t, store, "a/1.jpg", "a/2.jpg", "ab/1.jpg")

		assert.Equal(t, []string{"a/1.jpg", "a/2.jpg"}, listKeys(t, store, "a/"))
		assert.Empty(t, listKeys(t, store, "c/"))
	})
}

func TestListReportsACanceledContext(t *testing.T) {
	t.Parallel()
	runWithEachStore(t, func(t *testing.T, store imagestore.Store) {
		putObjects(t, store, "a/1.jpg")
		ctx, cancel := context.WithCancel(t.Context())
		cancel()

		var lastError error
		for _, err := range store.List(ctx, "") {
			lastError = err
		}

		assert.ErrorIs(t, lastError, context.Canceled)
	})
}

func TestNewRequiresExactlyOneStore(t *testing.T) {
	t.Parallel()
	both := startS3Server(t)
	both.Directory = t.TempDir()

	for _, config := range []imagestore.Config{{}, both} {
		_, err := imagestore.New(t.Context(), config)

		assert.ErrorContains(t, err, "STORAGE_DIRECTORY")
	}
}

func TestNewReportsAMissingBucket(t *testing.T) {
	t.Parallel()
	config := startS3Server(t)
	config.S3Bucket = "missing"

	_, err := imagestore.New(t.Context(), config)

	assert.ErrorContains(t, err, `S3_BUCKET "missing"`)
}
