package thumbnail_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/thumbnail"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/imagetest"
)

func TestPreviewShowsTheVersionThatWouldBeSaved(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Pro)
	client.CreateElement(api.ElementKindLogo, true)
	original := client.Generate(api.GenerateRequest{Title: "My first vlog", Platform: "youtube", ProfileID: new(client.CreateProfile().ID)})
	path, request := "/thumbnails/"+original.ID.String()+"/versions", api.VersionRequest{Headline: "Day one", HeadlinePosition: new("right")}

	preview := apitest.Decode[api.VersionPreview](client.Post(path+"/preview", request), http.StatusOK)

	saved := apitest.Decode[api.Thumbnail](client.Post(path, request), http.StatusCreated)
	assert.Less(t, imagetest.MeasureLargestDifference(imagetest.Decode(t, preview.Image), client.GetImage(saved.ImageKey)), 16)
}

func TestPreviewStoresNothingAndCostsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	original := client.Generate(apitest.NewGenerateRequest())
	expectedFiles, expectedUsage := server.ListFiles(), client.GetUsage()

	client.PreviewVersion(original, "Day one")

	var background thumbnail.Background
	require.NoError(t, server.DB.Take(&background).Error)
	assert.Zero(t, background.EditCount)
	assert.Equal(t, expectedFiles, server.ListFiles())
	assert.Equal(t, expectedUsage, client.GetUsage())
	assert.Equal(t, []api.Thumbnail{original}, client.ListThumbnails("").Items)
}

func TestPreviewIsWatermarkedByTheCurrentPlan(t *testing.T) {
	t.Parallel()
	server := startWithWhiteBackground(t)
	client := server.CreateUser(plan.Creator)
	original := client.Generate(apitest.NewGenerateRequest())

	for planID, expected := range map[plan.ID]bool{plan.Starter: true, plan.Creator: false} {
		server.SetPlan(client, planID)

		assert.Equal(t, expected, hasWatermark(imagetest.Decode(t, client.PreviewVersion(original, "").Image)), planID)
	}
}

func TestPreviewReportsTextThatNoFontCovers(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	assert.True(t, client.PreviewVersion(client.Generate(apitest.NewGenerateRequest()), "ᚠᚢᚦᚨᚱᚲ").HeadlineOmitted)
}

func TestPreviewRefusesAnOverlongHeadline(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	response := client.PostVersionPreview(client.Generate(apitest.NewGenerateRequest()), strings.Repeat("a", thumbnail.MaxHeadlineLength+1))

	assert.Equal(t, new("headline"), response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Field)
}

func TestUploadHasNoPreview(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	client.PostVersionPreview(client.UploadBlank("youtube"), "Headline").RequireError(http.StatusConflict, api.ErrorCodeConflict)
}

func TestPreviewIsRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	original := client.Generate(apitest.NewGenerateRequest())
	server.ExhaustRateLimit(client, ratelimit.PreviewsPerUser)

	client.PostVersionPreview(original, "Day one").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
