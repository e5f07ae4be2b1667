package thumbnail_test

import (
	"image"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/thumbnail"
	"thumbstamp/server/test/apitest"
)

func TestEditingAHeadlineIsFreeAndKeepsTheOriginal(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	original := client.Generate(apitest.NewGenerateRequest())

	version := client.CreateVersion(original, "Day one\nin Lisbon")

	assert.Equal(t, "Day one\nin Lisbon", version.Headline)
	assert.Equal(t, []api.Thumbnail{version, original}, client.ListThumbnails("").Items)
	assert.Equal(t, 1, server.AI.ImageCallCount())
	assert.Equal(t, 1, client.GetUsage().Generations.UsedCount)
}

func TestEmptyHeadlineLeavesTheBareBackground(t *testing.T) {
	t.Parallel()
	client := startWithWhiteBackground(t).CreateUser(plan.Creator)

	version := client.CreateVersion(client.Generate(apitest.NewGenerateRequest()), "")

	assert.Greater(t, slices.Min(client.GetImage(version.PreviewKey).(*image.YCbCr).Y), uint8(250))
}

func TestVersionTakesANewPositionAndPassesItOn(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Creator)
	original := client.Generate(apitest.NewGenerateRequest())

	response := client.Post("/thumbnails/"+original.ID.String()+"/versions", api.VersionRequest{Headline: "A", HeadlinePosition: new("right")})

	moved := apitest.Decode[api.Thumbnail](response, http.StatusCreated)
	assert.Equal(t, new("right"), client.CreateVersion(moved, "B").HeadlinePosition)
}

func TestVersionIsWatermarkedByTheCurrentPlan(t *testing.T) {
	t.Parallel()
	server := startWithWhiteBackground(t)
	client := server.CreateUser(plan.Starter)
	original := client.Generate(apitest.NewGenerateRequest())

	server.SetPlan(client, plan.Creator)
	afterUpgrade := client.CreateVersion(original, original.Headline)
	server.SetPlan(client, plan.Starter)
	afterDowngrade := client.CreateVersion(afterUpgrade, original.Headline)

	assert.False(t, hasWatermark(client.GetImage(afterUpgrade.ImageKey)))
	assert.True(t, hasWatermark(client.GetImage(afterDowngrade.ImageKey)))
}

func TestEditLimitIsExactUnderConcurrency(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	original := client.Generate(apitest.NewGenerateRequest())
	require.NoError(t, server.DB.Exec("UPDATE backgrounds SET edit_count = ?", thumbnail.MaxHeadlineEdits-1).Error)

	counts := apitest.CountStatuses(3, func(int) apitest.Response { return client.PostVersion(original, "") })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 2}, counts)
	assert.Len(t, server.ListFiles(), 5)
}

func TestWatermarkCanBeRemovedAtTheEditLimit(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	original := client.Generate(apitest.NewGenerateRequest())
	require.NoError(t, server.DB.Exec("UPDATE backgrounds SET edit_count = ?", thumbnail.MaxHeadlineEdits).Error)
	server.SetPlan(client, plan.Creator)

	assert.False(t, client.CreateVersion(original, original.Headline).Watermarked)
	client.PostVersion(original, "Another headline").RequireStatus(http.StatusConflict)
}

func TestRepeatedWatermarkRemovalReturnsTheSameVersion(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	original := client.Generate(apitest.NewGenerateRequest())
	server.SetPlan(client, plan.Creator)

	first, second := client.CreateVersion(original, original.Headline), client.CreateVersion(original, original.Headline)

	assert.Equal(t, first, second)
	assert.Len(t, server.ListFiles(), 5)
}

func TestUploadHasNoEditableHeadline(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	client.PostVersion(client.UploadBlank("youtube"), "Headline").RequireError(http.StatusConflict, api.ErrorCodeConflict)
}

func TestVersionStaysEditableAfterTheOriginalIsDeleted(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)
	original := client.Generate(apitest.NewGenerateRequest())
	version := client.CreateVersion(original, "Second")

	client.DeleteThumbnail(original)

	client.PostVersion(version, "Third").RequireStatus(http.StatusCreated)
}

func TestDeletingTheLastVersionRemovesEveryFile(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	original := client.Generate(apitest.NewGenerateRequest())
	version := client.CreateVersion(original, "Second")

	client.DeleteThumbnail(original)
	client.DeleteThumbnail(version)

	assert.Empty(t, server.ListFiles())
}
