package ai_test

import (
	"bytes"
	"encoding/base64"
	"fmt"
	"image"
	"image/png"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/test/fake"
)

func TestGenerateImageDecodesBase64Reply(t *testing.T) {
	t.Parallel()
	client, _ := startClient(t)

	actual, err := client.GenerateImage(t.Context(), createImageRequest())

	require.NoError(t, err)
	assert.Equal(t, createBackground(t, "vlog"), actual)
}

func TestGenerateImageRequestsSizeThatModelAccepts(t *testing.T) {
	t.Parallel()
	expectedSizesByModel := map[string][]string{
		"gpt-image-2.6-flare": {"1280x720", "1152x2048", "1088x1088", "1536x512", "1216x640"},
		"gpt-image-1.5":       {"1536x1024", "1024x1536", "1024x1024", "1536x1024", "1536x1024"},
		"dall-e-3":            {"1792x1024", "1024x1792", "1024x1024", "1792x1024", "1792x1024"},
	}
	for model, expectedSizes := range expectedSizesByModel {
		for index, platform := range catalog.Platforms {
			request := createImageRequest()
			request.PlatformID = platform.ID

			parameters := generateImageParameters(t, request, withImageModel(model))

			assert.Equal(t, expectedSizes[index], parameters["size"], "%s on %s", model, platform.ID)
		}
	}
}

func TestGenerateImageRequestsQualityOfPlan(t *testing.T) {
	t.Parallel()
	for _, test := range []struct {
		model           string
		studio          bool
		expectedQuality string
	}{
		{"gpt-image-2.6-flare", false, "medium"},
		{"gpt-image-2.6-flare", true, "high"},
		{"dall-e-3", false, "standard"},
		{"dall-e-3", true, "hd"},
	} {
		request := createImageRequest()
		request.Studio = test.studio

		parameters := generateImageParameters(t, request, withImageModel(test.model))

		assert.Equal(t, test.expectedQuality, parameters["quality"])
	}
}

func TestGenerateImageUsesStudioModelOnlyForStudioQuality(t *testing.T) {
	t.Parallel()
	withStudioModel := func(config *ai.Config) { config.StudioImageModel = "gpt-image-2.6-sunburst" }
	studioRequest := createImageRequest()
	studioRequest.Studio = true

	assert.Equal(t, "gpt-image-2.6-flare", generateImageParameters(t, createImageRequest(), withStudioModel)["model"])
	assert.Equal(t, "gpt-image-2.6-sunburst", generateImageParameters(t, studioRequest, withStudioModel)["model"])
}

func TestGenerateImageSendsMotifsToEditsEndpoint(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t)
	var motif bytes.Buffer
	require.NoError(t, png.Encode(&motif, image.NewGray(image.Rect(0, 0, 8, 8))))
	request := createImageRequest()
	request.Motifs = [][]byte{motif.Bytes(), motif.Bytes()}

	_, err := client.GenerateImage(t.Context(), request)

	require.NoError(t, err)
	assert.Equal(t, "/v1/images/edits", provider.LastRequest().Path)
	assert.Equal(t, 2, bytes.Count(provider.LastRequest().Body, motif.Bytes()))
}

func TestGenerateImageOmitsMotifsForModelWithoutEdits(t *testing.T) {
	t.Parallel()
	request := createImageRequest()
	request.Motifs = [][]byte{{1}}

	parameters := generateImageParameters(t, request, withImageModel("dall-e-3"))

	assert.NotContains(t, parameters["prompt"], "motif")
}

// startImageHost serves image and returns its URL and the Authorization headers that it receives.
func startImageHost(t *testing.T, image []byte) (string, <-chan string) {
	t.Helper()
	authorizations := make(chan string, 1)
	return startServer(t, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		authorizations <- request.Header.Get("Authorization")
		_, _ = writer.Write(image)
	})), authorizations
}

func newURLReply(url string) http.HandlerFunc {
	return fake.NewAIReplyFault(http.StatusOK, fmt.Sprintf(`{"data":[{"url":%q}]}`, url))
}

func TestGenerateImageDownloadsFromOtherHostWithoutAPIKey(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t)
	expected := createBackground(t, "food")
	imageURL, authorizations := startImageHost(t, expected)
	provider.QueueFaults(newURLReply(imageURL))

	actual, err := client.GenerateImage(t.Context(), createImageRequest())

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
	assert.Empty(t, <-authorizations)
}

func TestGenerateImageFollowsRedirectWithoutAPIKey(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t)
	imageURL, authorizations := startImageHost(t, createBackground(t, "food"))
	provider.QueueFaults(newURLReply("/files/1.jpg"), http.RedirectHandler(imageURL, http.StatusFound).ServeHTTP)

	_, err := client.GenerateImage(t.Context(), createImageRequest())

	require.NoError(t, err)
	assert.Empty(t, <-authorizations)
}

func TestGenerateImageRetriesDownloadWithoutGeneratingAgain(t *testing.T) {
	t.Parallel()
	client, provider := startClient(t)
	expected := createBackground(t, "food")
	provider.QueueFaults(newURLReply("/files/1.jpg"), fake.NewAIReplyFault(http.StatusBadGateway, ""), fake.NewAIReplyFault(http.StatusOK, string(expected)))

	actual, err := client.GenerateImage(t.Context(), createImageRequest())

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
	assert.Equal(t, "/files/1.jpg", provider.LastRequest().Path)
}

func TestGenerateImageRejectsUnusableReply(t *testing.T) {
	t.Parallel()
	for name, test := range map[string]struct{ body, expectedMessage string }{
		"empty body":     {"", "decode image reply"},
		"no data":        {`{"data":[]}`, "neither b64_json nor url"},
		"empty item":     {`{"data":[{"b64_json":null}]}`, "neither b64_json nor url"},
		"corrupt base64": {`{"data":[{"b64_json":"%%%"}]}`, "illegal base64"},
		"no image":       {`{"data":[{"b64_json":"` + base64.StdEncoding.EncodeToString([]byte("hello")) + `"}]}`, "text/plain"},
		"other scheme":   {`{"data":[{"url":"urn:example:image"}]}`, "not an http or https URL"},
		"oversized":      {strings.Repeat(" ", 32<<20+1), "exceeds limit"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			client, provider := startClient(t)
			provider.QueueFaults(fake.NewAIReplyFault(http.StatusOK, test.body))

			_, err := client.GenerateImage(t.Context(), createImageRequest())

			require.ErrorIs(t, err, ai.ErrUnavailable)
			require.ErrorContains(t, err, test.expectedMessage)
			assert.Equal(t, 1, provider.RequestCount())
		})
	}
}
