package ai_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/test/fake"
)

const testAPIKey = "secret-test-key"

func startServer(t *testing.T, handler http.Handler) string {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server.URL
}

// startClient returns a client and the provider that it calls. options change the configuration.
func startClient(t *testing.T, options ...func(*ai.Config)) (*ai.HTTPClient, *fake.AIProvider) {
	t.Helper()
	provider := fake.NewAIProvider(testAPIKey)
	config := ai.Config{
		BaseURL: startServer(t, provider) + "/v1", APIKey: testAPIKey, ImageModel: "gpt-image-2.6-flare", VisionModel: "vision-model",
	}
	for _, option := range options {
		option(&config)
	}
	client, err := ai.NewHTTPClient(config)
	require.NoError(t, err)
	return client, provider
}

func withImageModel(model string) func(*ai.Config) {
	return func(config *ai.Config) { config.ImageModel = model }
}

func createImageRequest() ai.ImageRequest {
	return ai.ImageRequest{Title: "My first vlog", StyleID: "vlog", PlatformID: "youtube", HeadlinePosition: "left"}
}

func createBackground(t *testing.T, styleID string) []byte {
	t.Helper()
	background, err := fake.CreateBackground(ai.ImageRequest{StyleID: styleID, PlatformID: "youtube"}, 0)
	require.NoError(t, err)
	return background
}

func createGradeRequest(t *testing.T) ai.GradeRequest {
	t.Helper()
	return ai.GradeRequest{Image: createBackground(t, "vlog"), PlatformID: "youtube"}
}

func decodeLastRequest(t *testing.T, provider *fake.AIProvider) map[string]any {
	t.Helper()
	var body map[string]any
	require.NoError(t, json.Unmarshal(provider.LastRequest().Body, &body))
	return body
}

// generateImageParameters generates an image and returns the parameters that the provider received.
func generateImageParameters(t *testing.T, request ai.ImageRequest, options ...func(*ai.Config)) map[string]any {
	t.Helper()
	client, provider := startClient(t, options...)
	_, err := client.GenerateImage(t.Context(), request)
	require.NoError(t, err)
	return decodeLastRequest(t, provider)
}
