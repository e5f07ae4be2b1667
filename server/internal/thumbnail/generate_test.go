package thumbnail_test

import (
	"context"
	"image"
	"image/color"
	"net/http"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

const longTitle = "I walked across the Alps alone for thirty days and this is what happened"

func generateWithTitle(client *apitest.Client, title string) api.Thumbnail {
	request := apitest.NewGenerateRequest()
	request.Title = title
	return client.Generate(request)
}

// hasWatermark reports whether anything is drawn in the watermark's region of a white YouTube image.
func hasWatermark(pixels image.Image) bool {
	youtube, _ := catalog.FindPlatform("youtube")
	scale := float64(pixels.Bounds().Dx()) / float64(youtube.Width)
	x, y := youtube.Watermark.Min.X+16, (youtube.Watermark.Min.Y+youtube.Watermark.Max.Y)/2
	return color.GrayModel.Convert(pixels.At(int(float64(x)*scale), int(float64(y)*scale))).(color.Gray).Y < 200
}

// startWithWhiteBackground returns a server on whose images only the headline and the watermark are not white.
func startWithWhiteBackground(t *testing.T) *apitest.Server {
	server := apitest.Start(t)
	server.AI.SetImage(apitest.EncodePNG(t, 1280, 720, color.White))
	return server
}

func TestFirstGenerationIsSavedToTheGalleryAndCharged(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	generated := client.Generate(apitest.NewGenerateRequest())

	assert.Equal(t, "My first vlog", generated.Headline)
	assert.Equal(t, []api.Thumbnail{generated}, client.ListThumbnails("").Items)
	assert.Equal(t, api.UsageCounter{UsedCount: 1, Limit: 2}, client.GetUsage().Generations)
}

func TestImageHasItsPlatformsSize(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Creator)
	expectedSizes := map[string]image.Point{
		"youtube": {1280, 720}, "tiktok": {1080, 1920}, "instagram": {1080, 1080}, "twitter": {1500, 500}, "facebook": {1200, 630},
	}

	for platform, expectedSize := range expectedSizes {
		request := apitest.NewGenerateRequest()
		request.Platform = platform
		generated := client.Generate(request)

		assert.Equal(t, expectedSize, image.Pt(generated.Width, generated.Height))
		assert.Equal(t, expectedSize, client.GetImage(generated.ImageKey).Bounds().Size())
	}
}

func TestOnlyStarterImagesAndPreviewsAreWatermarked(t *testing.T) {
	t.Parallel()
	server := startWithWhiteBackground(t)

	for planID, expected := range map[plan.ID]bool{plan.Starter: true, plan.Creator: false, plan.Pro: false} {
		client := server.CreateUser(planID)
		generated := client.Generate(apitest.NewGenerateRequest())

		assert.Equal(t, expected, generated.Watermarked, planID)
		assert.Equal(t, expected, hasWatermark(client.GetImage(generated.ImageKey)), planID)
		assert.Equal(t, expected, hasWatermark(client.GetImage(generated.PreviewKey)), planID)
	}
}

func TestOnlyProGeneratesInStudioQuality(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	for planID, expected := range map[plan.ID]api.ThumbnailQuality{plan.Creator: "standard", plan.Pro: "studio"} {
		generated := server.CreateUser(planID).Generate(apitest.NewGenerateRequest())

		assert.Equal(t, expected, generated.Quality)
		assert.Equal(t, expected == "studio", server.AI.LastImageRequest().Studio)
	}
}

func TestTitleIsStoredAsTypedApartFromWhitespace(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	generated := generateWithTitle(client, "  Tips |\t<b>&\"100%\"</b> ")

	assert.Equal(t, new(`Tips | <b>&"100%"</b>`), generated.Title)
	assert.Equal(t, *generated.Title, generated.Headline)
}

func TestInvalidRequestNamesItsField(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)
	testCases := []struct {
		field string
		value any
	}{
		{"title", " \u200b "}, {"title", "a\x00"}, {"title", strings.Repeat("a", 101)}, {"title", 7},
		{"prompt", strings.Repeat("a", 301)}, {"styleId", "baroque"}, {"platform", "myspace"},
		{"headline", strings.Repeat("a", 101)}, {"headlinePosition", "middle"},
	}

	for _, testCase := range testCases {
		request := map[string]any{"title": "Title", "styleId": "vlog", "platform": "youtube"}
		request[testCase.field] = testCase.value

		body := client.Post("/thumbnails/generate", request).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		assert.Equal(t, &testCase.field, body.Field)
	}
}

func TestStyleIsRequiredWithoutAProfile(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	response := client.Post("/thumbnails/generate", api.GenerateRequest{Title: "Title", Platform: "youtube"})

	assert.Equal(t, new("styleId"), response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Field)
}

// stubShortener replaces the title shortening of a client.
type stubShortener struct {
	ai.Client
	shorten func(ctx context.Context) (string, error)
}

func (s stubShortener) ShortenTitle(ctx context.Context, _ string) (string, error) {
	return s.shorten(ctx)
}

func TestHeadlineOfALongTitle(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		shorten  func(ctx context.Context) (string, error)
		expected string
	}{
		"is the model's":            {func(context.Context) (string, error) { return " Alone in the Alps ", nil }, "Alone in the Alps"},
		"is the title on a failure": {func(context.Context) (string, error) { return "", ai.ErrUnavailable }, longTitle},
		"is the title when blank":   {func(context.Context) (string, error) { return " ", nil }, longTitle},
		"is the title when late":    {func(ctx context.Context) (string, error) { <-ctx.Done(); return "Late", nil }, longTitle},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.Start(t, func(dependencies *app.Dependencies) {
				dependencies.AI = stubShortener{dependencies.AI, testCase.shorten}
			})

			assert.Equal(t, testCase.expected, generateWithTitle(server.CreateUser(plan.Starter), longTitle).Headline)
		})
	}
}

func TestRequestedHeadlineReplacesTheTitle(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Creator)

	for requested, expected := range map[string]string{"Day  one \n in Lisbon": "Day one\nin Lisbon", longTitle: longTitle, "": ""} {
		request := apitest.NewGenerateRequest()
		request.Headline = &requested

		assert.Equal(t, expected, client.Generate(request).Headline)
	}
}

func TestRequestedPositionIsDrawnAndKeptClearByTheModel(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	request := apitest.NewGenerateRequest()
	request.HeadlinePosition = new("bottom")

	generated := server.CreateUser(plan.Starter).Generate(request)

	assert.Equal(t, new("bottom"), generated.HeadlinePosition)
	assert.Equal(t, "bottom", server.AI.LastImageRequest().HeadlinePosition)
}

func TestFailedGenerationKeepsItsRequestedHeadlineForARetry(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	request := apitest.NewGenerateRequest()
	request.Headline, request.HeadlinePosition = new(""), new("right")
	server.AI.SetMode(fake.AIModeError)

	client.Post("/thumbnails/generate", request).RequireStatus(http.StatusBadGateway)

	assert.Equal(t, request, client.ListUnfinishedGenerations()[0].Request)
}

func TestTitleThatNoFontCoversGivesAnImageWithoutAHeadline(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	generated := generateWithTitle(client, "ᚠᚢᚦᚨᚱᚲ")

	assert.True(t, generated.HeadlineOmitted)
	assert.Empty(t, generated.Headline)
}

func TestBackgroundIsNeverServed(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	generated := client.Generate(apitest.NewGenerateRequest())

	var servedKeys []string
	for _, storeKey := range server.ListFiles() {
		if key := filepath.Base(storeKey); client.Get("/images/"+key).Status == http.StatusOK {
			servedKeys = append(servedKeys, key)
		}
	}

	assert.Len(t, server.ListFiles(), 3)
	assert.ElementsMatch(t, []string{generated.ImageKey, generated.PreviewKey}, servedKeys)
}
