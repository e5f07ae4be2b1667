package ai_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/test/fake"
)

func TestClientRetriesTransientFailure(t *testing.T) {
	t.Parallel()
	for name, fault := range map[string]http.HandlerFunc{
		"408":           fake.NewAIErrorFault(http.StatusRequestTimeout, ""),
		"409":           fake.NewAIErrorFault(http.StatusConflict, ""),
		"429":           fake.NewAIErrorFault(http.StatusTooManyRequests, "slow_down"),
		"503":           fake.NewAIErrorFault(http.StatusServiceUnavailable, "server_is_overloaded"),
		"HTML 502":      fake.NewAIReplyFault(http.StatusBadGateway, "<html>Bad gateway</html>"),
		"string error":  fake.NewAIReplyFault(http.StatusInternalServerError, `{"error":"out of memory"}`),
		"integer code":  fake.NewAIReplyFault(http.StatusInternalServerError, `{"error":{"message":"engine stopped","code":500}}`),
		"disconnection": fake.NewAIDisconnectFault(),
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			client, provider := startClient(t)
			provider.QueueFaults(fault)

			_, err := client.GenerateImage(t.Context(), createImageRequest())

			require.NoError(t, err)
			assert.Equal(t, 2, provider.RequestCount())
		})
	}
}

func TestClientStopsAfterThreeAttempts(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t)
	provider.SetCyclicFaults(1, fake.NewAIErrorFault(http.StatusInternalServerError, "server_error"))

	_, err := client.GenerateImage(t.Context(), createImageRequest())

	require.ErrorIs(t, err, ai.ErrUnavailable)
	assert.Equal(t, 3, provider.RequestCount())
}

func TestClientDoesNotRetryPermanentFailure(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct {
		fault           http.HandlerFunc
		expectedErr     error
		expectedMessage string
	}{
		"moderation":     {fake.NewAIErrorFault(400, "moderation_blocked"), ai.ErrRefused, "moderation_blocked"},
		"content policy": {fake.NewAIErrorFault(400, "content_policy_violation"), ai.ErrRefused, "content_policy_violation"},
		"credit balance": {fake.NewAIErrorFault(429, "credit_balance_exhausted"), ai.ErrUnavailable, "billing limit"},
		"spend limit":    {fake.NewAIErrorFault(429, "project_spend_limit_exceeded"), ai.ErrUnavailable, "billing limit"},
		"hard limit":     {fake.NewAIErrorFault(400, "billing_hard_limit_reached"), ai.ErrUnavailable, "billing limit"},
		"quota type":     {fake.NewAIReplyFault(429, `{"error":{"type":"insufficient_quota","code":null}}`), ai.ErrUnavailable, "billing limit"},
		"plain-text 403": {fake.NewAIReplyFault(403, "Forbidden"), ai.ErrUnavailable, "rejected the API key"},
		"retired model":  {fake.NewAIErrorFault(410, "model_not_found"), ai.ErrUnavailable, "status 410"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			client, provider := startClient(t)
			provider.QueueFaults(test.fault)

			_, err := client.GenerateImage(t.Context(), createImageRequest())

			require.ErrorIs(t, err, test.expectedErr)
			require.ErrorContains(t, err, test.expectedMessage)
			assert.Equal(t, 1, provider.RequestCount())
		})
	}
}

func TestClientWaitsForRetryAfter(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t)
	provider.QueueFaults(fake.NewAIRateLimitFault(1))
	startedAt := time.Now()

	_, err := client.GenerateImage(t.Context(), createImageRequest())

	require.NoError(t, err)
	assert.GreaterOrEqual(t, time.Since(startedAt), time.Second)
}

func TestClientFailsAtOnceWhenRetryAfterPassesDeadline(t *testing.T) {
	t.Parallel()
	for _, retryAfter := range []string{"120", time.Now().Add(time.Hour).UTC().Format(http.TimeFormat)} {
		client, provider := startClient(t)
		provider.QueueFaults(func(writer http.ResponseWriter, _ *http.Request) {
			writer.Header().Set("Retry-After", retryAfter)
			writer.WriteHeader(http.StatusTooManyRequests)
		})
		ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
		t.Cleanup(cancel)

		_, err := client.GenerateImage(ctx, createImageRequest())

		require.ErrorIs(t, err, ai.ErrUnavailable)
		assert.Equal(t, 1, provider.RequestCount())
	}
}

func TestClientReportsDeadlineAsContextError(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t)
	provider.QueueFaults(fake.NewAITimeoutFault())
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	_, err := client.GenerateImage(ctx, createImageRequest())

	require.ErrorIs(t, err, context.DeadlineExceeded)
	assert.NotErrorIs(t, err, ai.ErrUnavailable)
}

func TestClientRedactsAPIKeyThatProviderEchoes(t *testing.T) {
	t.Parallel()
	client, _ := startClient(t, func(config *ai.Config) { config.APIKey = "revoked-key" })

	_, err := client.GenerateImage(t.Context(), createImageRequest())

	require.ErrorContains(t, err, "rejected the API key")
	assert.NotContains(t, err.Error(), "revoked-key")
}

func TestClientSendsChatRequestsToVisionProvider(t *testing.T) {
	t.Parallel()
	visionProvider := fake.NewAIProvider("vision-key")
	client, imageProvider := startClient(t, func(config *ai.Config) {
		config.VisionBaseURL, config.VisionAPIKey = startServer(t, visionProvider)+"/v1/", "vision-key"
	})

	_, err := client.GradeImages(t.Context(), createGradeRequest(t))

	require.NoError(t, err)
	assert.Equal(t, 1, visionProvider.RequestCount())
	assert.Zero(t, imageProvider.RequestCount())
}

func TestClientWithholdsImageKeyFromVisionProvider(t *testing.T) {
	t.Parallel()
	visionProvider := fake.NewAIProvider("vision-key")
	client, _ := startClient(t, func(config *ai.Config) { config.VisionBaseURL = startServer(t, visionProvider) + "/v1" })

	_, err := client.GradeImages(t.Context(), createGradeRequest(t))

	require.ErrorIs(t, err, ai.ErrUnavailable)
	assert.Empty(t, visionProvider.LastRequest().Header.Get("Authorization"))
}

func TestNewHTTPClientNamesVariableWithInvalidURL(t *testing.T) {
	t.Parallel()
	_, imageErr := ai.NewHTTPClient(ai.Config{BaseURL: "models.example.com/v1"})
	_, visionErr := ai.NewHTTPClient(ai.Config{BaseURL: "https://models.example.com/v1", VisionBaseURL: "localhost:11434"})

	require.ErrorContains(t, imageErr, "AI_BASE_URL")
	require.ErrorContains(t, visionErr, "AI_VISION_BASE_URL")
}
