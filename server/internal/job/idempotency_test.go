package job_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

func TestResentRequestReturnsTheSameThumbnailForOneCharge(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter).WithIdempotencyKey("key")

	first, second := client.Generate(apitest.NewGenerateRequest()), client.Generate(apitest.NewGenerateRequest())

	assert.Equal(t, first, second)
	assert.Equal(t, 1, client.GetUsage().Generations.UsedCount)
}

func TestDoubleTapRunsOneJob(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter).WithIdempotencyKey("key")

	counts := apitest.CountStatuses(4, func(int) apitest.Response { return client.PostGeneration() })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, counts)
	assert.Equal(t, 1, server.AI.ImageCallCount())
}

func TestResentRequestIsAnsweredAtQuota(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)
	client.PostGeneration().RequireStatus(http.StatusCreated)
	client.WithIdempotencyKey("key").PostGeneration().RequireStatus(http.StatusCreated)

	client.WithIdempotencyKey("key").PostGeneration().RequireStatus(http.StatusCreated)
}

func TestFailedRequestRunsAgainUnderItsID(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter).WithIdempotencyKey("key")
	server.AI.SetMode(fake.AIModeError)
	failure := client.PostGeneration().RequireError(http.StatusBadGateway, api.ErrorCodeAiUnavailable)
	server.AI.SetMode(fake.AIModeOK)

	generated := client.Generate(client.ListUnfinishedGenerations()[0].Request)

	assert.Equal(t, *failure.ThumbnailID, generated.ID)
	assert.Empty(t, client.ListUnfinishedGenerations())
}

func TestKeyWithADifferentBodyIsAConflict(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.AI.SetMode(fake.AIModeError)
	client := server.CreateUser(plan.Starter).WithIdempotencyKey("key")
	client.PostGeneration().RequireStatus(http.StatusBadGateway)
	request := apitest.NewGenerateRequest()
	request.Title = "Another title"

	client.Post("/thumbnails/generate", request).RequireError(http.StatusConflict, api.ErrorCodeConflict)
}

func TestKeysArePerUser(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	first := server.CreateUser(plan.Starter).WithIdempotencyKey("key").Generate(apitest.NewGenerateRequest())
	second := server.CreateUser(plan.Starter).WithIdempotencyKey("key").Generate(apitest.NewGenerateRequest())

	assert.NotEqual(t, first.ID, second.ID)
}
