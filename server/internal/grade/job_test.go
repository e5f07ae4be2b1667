package grade_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/app"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

func assertNothingStoredOrCharged(t *testing.T, client *apitest.Client) {
	t.Helper()
	assert.Zero(t, client.GetAnalytics("").GradeCount)
	assert.Zero(t, client.GetUsage().Gradings.UsedCount)
}

func TestSevenSimultaneousGradingsStopAtLimitOfFive(t *testing.T) {
	t.Parallel()
	server, client, upload := startWithUpload(t)

	statusCounts := apitest.CountStatuses(7, func(int) apitest.Response { return client.PostGrade(upload) })

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusPaymentRequired: 2}, statusCounts)
	assert.Equal(t, 5, server.AI.GradeCallCount())
	assert.Equal(t, 5, client.GetUsage().Gradings.UsedCount)
}

func TestResentGradingReturnsSameGradeForOneCharge(t *testing.T) {
	t.Parallel()
	server, client, upload := startWithUpload(t)
	client = client.WithIdempotencyKey("first-grade")

	first, second := client.CreateGrade(upload), client.CreateGrade(upload)

	assert.Equal(t, first, second)
	assert.Equal(t, 1, server.AI.GradeCallCount())
	assert.Equal(t, 1, client.GetUsage().Gradings.UsedCount)
}

func TestGradingKeyWithDifferentBodyIsConflict(t *testing.T) {
	t.Parallel()
	_, client, upload := startWithUpload(t)
	client = client.WithIdempotencyKey("first-grade")
	client.CreateGrade(upload)

	response := client.Post("/grades", api.GradeRequest{ThumbnailID: upload.ID, Platform: "tiktok"})

	response.RequireError(http.StatusConflict, api.ErrorCodeConflict)
}

func TestFailedGradingIsUncharged(t *testing.T) {
	t.Parallel()
	for mode, expectedStatus := range map[fake.AIMode]int{
		fake.AIModeRefusal: http.StatusUnprocessableEntity,
		fake.AIModeError:   http.StatusBadGateway,
	} {
		server, client, upload := startWithUpload(t)
		server.AI.SetMode(mode)

		client.PostGrade(upload).RequireStatus(expectedStatus)

		assertNothingStoredOrCharged(t, client)
	}
}

func TestGradingTimeoutIsUncharged(t *testing.T) {
	t.Parallel()
	server, client, upload := startWithUpload(t, apitest.WithTimeout(200*time.Millisecond))
	server.AI.SetMode(fake.AIModeTimeout)

	client.PostGrade(upload).RequireError(http.StatusGatewayTimeout, api.ErrorCodeAiTimeout)

	assertNothingStoredOrCharged(t, client)
}

func TestFailedGradingRunsAgainWithSameKey(t *testing.T) {
	t.Parallel()
	server, client, upload := startWithUpload(t)
	client = client.WithIdempotencyKey("first-grade")
	server.AI.SetMode(fake.AIModeError)
	client.PostGrade(upload).RequireStatus(http.StatusBadGateway)
	server.AI.SetMode(fake.AIModeOK)

	client.CreateGrade(upload)

	assert.Equal(t, 1, client.GetUsage().Gradings.UsedCount)
}

func TestGradeThatArrivesAfterDeadlineIsDiscarded(t *testing.T) {
	t.Parallel()
	blockingAI := apitest.NewBlockingAI()
	defer blockingAI.Release()
	server, client, upload := startWithUpload(t, blockingAI.Install)
	responses := make(chan apitest.Response, 1)
	go func() { responses <- client.PostGrade(upload) }()
	<-blockingAI.Started

	server.Clock.Advance(2 * server.Config.GenerationTimeout)
	blockingAI.Release()

	(<-responses).RequireError(http.StatusGatewayTimeout, api.ErrorCodeAiTimeout)
	assertNothingStoredOrCharged(t, client)
}

func TestDeletingThumbnailDuringGradingIsUncharged(t *testing.T) {
	t.Parallel()
	blockingAI := apitest.NewBlockingAI()
	defer blockingAI.Release()
	_, client, upload := startWithUpload(t, blockingAI.Install)
	responses := make(chan apitest.Response, 1)
	go func() { responses <- client.PostGrade(upload) }()
	<-blockingAI.Started

	client.Delete("/thumbnails/" + upload.ID.String()).RequireStatus(http.StatusNoContent)
	blockingAI.Release()

	(<-responses).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assertNothingStoredOrCharged(t, client)
}

func TestTwoInvalidModelRepliesAreUncharged(t *testing.T) {
	t.Parallel()
	provider := fake.NewAIProvider("test-key")
	provider.SetCyclicFaults(1, fake.NewAIChatFault("stop", `{"ratings":{}}`))
	providerServer := httptest.NewServer(provider)
	t.Cleanup(providerServer.Close)
	modelClient, err := ai.NewHTTPClient(ai.Config{BaseURL: providerServer.URL + "/v1", APIKey: "test-key", VisionModel: "vision-model"})
	require.NoError(t, err)
	_, client, upload := startWithUpload(t, func(dependencies *app.Dependencies) { dependencies.AI = modelClient })

	client.PostGrade(upload).RequireError(http.StatusBadGateway, api.ErrorCodeAiUnavailable)

	assert.Equal(t, 2, provider.RequestCount())
	assertNothingStoredOrCharged(t, client)
}
