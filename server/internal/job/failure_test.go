package job_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/imagestore"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

// assertUnchargedFailure checks that the user's only generation is stored as failed and left nothing behind.
func assertUnchargedFailure(t *testing.T, server *apitest.Server, client *apitest.Client, expectedCode api.ErrorCode) {
	t.Helper()
	unfinished := client.ListUnfinishedGenerations()
	require.Len(t, unfinished, 1)
	assert.Equal(t, &expectedCode, unfinished[0].ErrorCode)
	stored := apitest.Decode[api.Thumbnail](client.Get("/thumbnails/"+unfinished[0].ThumbnailID.String()), http.StatusOK)
	assert.Equal(t, api.JobStatusFailed, stored.Status)
	assert.Zero(t, client.GetUsage().Generations.UsedCount)
	assert.Empty(t, client.ListThumbnails("").Items)
	assert.Empty(t, server.ListFiles())
}

func TestRefusalIsUnchargedAndHasTheProductMessage(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.AI.SetMode(fake.AIModeRefusal)
	client := server.CreateUser(plan.Starter)

	body := client.PostGeneration().RequireError(http.StatusUnprocessableEntity, api.ErrorCodeAiRefused)

	assert.Equal(t, "Couldn't create this image — try a different title or style.", body.Message)
	assert.Equal(t, new(api.JobStatusFailed), body.Status)
	assertUnchargedFailure(t, server, client, body.Code)
}

func TestProviderErrorIsUncharged(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.AI.SetMode(fake.AIModeError)
	client := server.CreateUser(plan.Starter)

	client.PostGeneration().RequireStatus(http.StatusBadGateway)

	assertUnchargedFailure(t, server, client, api.ErrorCodeAiUnavailable)
}

func TestModelTimeoutIsUncharged(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.WithTimeout(200*time.Millisecond))
	server.AI.SetMode(fake.AIModeTimeout)
	client := server.CreateUser(plan.Starter)

	client.PostGeneration().RequireStatus(http.StatusGatewayTimeout)

	assertUnchargedFailure(t, server, client, api.ErrorCodeAiTimeout)
}

func TestReplyThatIsNoImageIsUncharged(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.AI.SetImage([]byte("<html>gateway error</html>"))
	client := server.CreateUser(plan.Starter)

	client.PostGeneration().RequireStatus(http.StatusBadGateway)

	assertUnchargedFailure(t, server, client, api.ErrorCodeAiUnavailable)
}

// partlyFailingStore refuses backgrounds, so that a save fails after other files were written.
type partlyFailingStore struct{ imagestore.Store }

func (s partlyFailingStore) Put(ctx context.Context, key string, data []byte) error {
	if strings.HasSuffix(key, ".internal") {
		return errors.New("no space left on device")
	}
	return s.Store.Put(ctx, key, data)
}

func TestStorageFailureIsUncharged(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, func(dependencies *app.Dependencies) {
		dependencies.Images = partlyFailingStore{dependencies.Images}
	})
	client := server.CreateUser(plan.Starter)

	client.PostGeneration().RequireStatus(http.StatusServiceUnavailable)

	assertUnchargedFailure(t, server, client, api.ErrorCodeServiceUnavailable)
}

func TestEnqueueFailureIsUncharged(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.WithRole(config.RoleAPI))
	client := server.CreateUser(plan.Starter)
	// Redis refuses to push onto a key that holds a string.
	require.NoError(t, server.Redis.Set(t.Context(), "asynq:{"+server.Config.RedisPrefix+"}:pending", "", 0).Err())

	client.PostGeneration().RequireStatus(http.StatusServiceUnavailable)

	assertUnchargedFailure(t, server, client, api.ErrorCodeServiceUnavailable)
}

func TestRequestEndsAtItsDeadlineWithoutAWorker(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.WithRole(config.RoleAPI), apitest.WithTimeout(200*time.Millisecond))
	client := server.CreateUser(plan.Starter)

	client.PostGeneration().RequireStatus(http.StatusGatewayTimeout)

	assertUnchargedFailure(t, server, client, api.ErrorCodeAiTimeout)
}

func TestResultAfterTheDeadlineIsDiscarded(t *testing.T) {
	t.Parallel()
	model := apitest.NewBlockingAI()
	defer model.Release()
	server := apitest.Start(t, apitest.WithRole(config.RoleAPI))
	worker := server.StartPeer(apitest.WithRole(config.RoleWorker), model.Install)
	client := server.CreateUser(plan.Starter)
	responses := client.StartGeneration()
	<-model.Started
	server.Clock.Advance(server.Config.GenerationTimeout)
	(<-responses).RequireStatus(http.StatusGatewayTimeout)

	model.Release()
	worker.Stop()

	assertUnchargedFailure(t, server, client, api.ErrorCodeAiTimeout)
}

func TestStaleAttemptDoesNotAffectItsRetry(t *testing.T) {
	t.Parallel()
	model := apitest.NewBlockingAI()
	defer model.Release()
	server := apitest.Start(t, model.Install)
	client := server.CreateUser(plan.Starter).WithIdempotencyKey("key")
	staleResponses := client.StartGeneration()
	<-model.Started
	server.Clock.Advance(server.Config.GenerationTimeout)
	(<-staleResponses).RequireStatus(http.StatusGatewayTimeout)
	retryResponses := client.StartGeneration()
	<-model.Started

	model.Release()

	generated := apitest.Decode[api.Thumbnail](<-retryResponses, http.StatusCreated)
	assert.Equal(t, 1, client.GetUsage().Generations.UsedCount)
	server.Stop()
	assert.Len(t, server.ListFiles(), 3)
	assert.Contains(t, server.ListFiles(), client.User.ID.String()+"/"+generated.ImageKey)
}

func TestFailuresReleaseTheirQuota(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.AI.SetMode(fake.AIModeRefusal)
	client := server.CreateUser(plan.Starter)

	for range 3 {
		client.PostGeneration().RequireStatus(http.StatusUnprocessableEntity)
	}
}
