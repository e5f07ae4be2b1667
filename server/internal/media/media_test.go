package media_test

import (
	"context"
	"log/slog"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/imagestore"
	"thumbstamp/server/internal/media"
)

// stalledStore never answers, like an object store that accepts connections and hangs.
type stalledStore struct {
	imagestore.Store
}

func waitForCancellation(ctx context.Context) error {
	<-ctx.Done()
	return ctx.Err()
}

func (stalledStore) Put(ctx context.Context, _ string, _ []byte) error {
	return waitForCancellation(ctx)
}

func (stalledStore) Get(ctx context.Context, _ string) ([]byte, error) {
	return nil, waitForCancellation(ctx)
}

func (stalledStore) Delete(ctx context.Context, _ string) error {
	return waitForCancellation(ctx)
}

// runWithStalledStore runs test on a simulated clock.
func runWithStalledStore(t *testing.T, test func(*testing.T, *media.Service)) {
	synctest.Test(t, func(t *testing.T) { test(t, media.NewService(stalledStore{}, slog.New(slog.DiscardHandler))) })
}

func TestReadFromAStalledStoreIsServiceUnavailable(t *testing.T) {
	runWithStalledStore(t, func(t *testing.T, service *media.Service) {
		_, err := service.Read(t.Context(), uuid.New(), "a.jpg")

		assert.Equal(t, apperror.ServiceUnavailable, apperror.GetCode(err))
	})
}

func TestSaveToAStalledStoreIsServiceUnavailable(t *testing.T) {
	runWithStalledStore(t, func(t *testing.T, service *media.Service) {
		err := service.Save(t.Context(), uuid.New(), media.Files{"a.jpg": nil, "b.jpg": nil})

		assert.Equal(t, apperror.ServiceUnavailable, apperror.GetCode(err))
	})
}

func TestDeleteFromAStalledStoreHasOneTimeoutForAllFiles(t *testing.T) {
	runWithStalledStore(t, func(t *testing.T, service *media.Service) {
		startTime := time.Now()

		service.Delete(t.Context(), uuid.New(), "a.jpg", "b.jpg", "c.jpg")

		assert.Equal(t, 5*time.Second, time.Since(startTime))
	})
}
