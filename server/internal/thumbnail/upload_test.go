package thumbnail_test

import (
	"image"
	"image/color"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/test/apitest"
)

var youtubeFields = map[string]string{"platform": "youtube"}

func TestUploadIsDownscaledAndUsesNoQuota(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	uploaded := client.Upload(apitest.EncodePNG(t, 1600, 200, color.Black), "twitter")

	assert.Equal(t, image.Pt(1280, 160), client.GetImage(uploaded.ImageKey).Bounds().Size())
	assert.Zero(t, client.GetUsage().Generations.UsedCount)
}

func TestResentUploadIsStoredOnce(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter).WithIdempotencyKey("key")

	first, second := client.UploadBlank("youtube"), client.UploadBlank("youtube")

	assert.Equal(t, first, second)
	assert.Len(t, client.ListThumbnails("").Items, 1)
}

func TestFileThatIsNoImageStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)

	client.PostFile("/images", []byte("GIF89a......"), youtubeFields).RequireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedImage)

	assert.Empty(t, server.ListFiles())
	assert.Empty(t, client.ListThumbnails("").Items)
}

func TestUploadSizeLimitIsExact(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)
	file := make([]byte, render.MaxUploadBytes+1)
	copy(file, apitest.EncodePNG(t, 8, 8, color.Black))

	client.PostFile("/images", file[:render.MaxUploadBytes], youtubeFields).RequireStatus(http.StatusCreated)
	client.PostFile("/images", file, youtubeFields).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}

func TestUploadWithoutATemporaryDirectoryIsAServerError(t *testing.T) {
	client := apitest.Start(t).CreateUser(plan.Starter)
	missingDirectory := filepath.Join(t.TempDir(), "missing")
	t.Setenv("TMPDIR", missingDirectory)

	response := client.PostFile("/images", make([]byte, 2<<20), youtubeFields)

	assert.NotContains(t, response.RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable).Message, missingDirectory)
}

func TestUploadWithoutAPlatformNamesTheField(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	response := client.PostFile("/images", apitest.EncodePNG(t, 8, 8, color.Black), nil)

	assert.Equal(t, new("platform"), response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Field)
}

func TestUploadsAreLimitedToThreeHundredADay(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)
	for range 300 {
		client.PostFile("/images", []byte("not an image"), youtubeFields).RequireStatus(http.StatusUnsupportedMediaType)
	}

	client.PostFile("/images", []byte("not an image"), youtubeFields).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestImageIsCacheableOnlyByItsOwner(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	response := client.Get("/images/" + client.UploadBlank("youtube").ImageKey)

	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, "private, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}
