package thumbnail_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
)

func TestPlatformFilterShowsOnlyItsThumbnails(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)
	for _, platform := range []string{"youtube", "tiktok", "youtube", "tiktok", "youtube"} {
		client.UploadBlank(platform)
	}

	page := client.ListThumbnails("platform=tiktok")

	assert.Len(t, page.Items, 2)
	assert.Equal(t, new(2), page.TotalCount)
}

func TestSourceAndStyleFilters(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)
	uploaded, generated := client.UploadBlank("youtube"), client.Generate(apitest.NewGenerateRequest())

	assert.Equal(t, []api.Thumbnail{uploaded}, client.ListThumbnails("source=uploaded").Items)
	assert.Equal(t, []api.Thumbnail{generated}, client.ListThumbnails("style=vlog").Items)
	assert.Empty(t, client.ListThumbnails("style=vlog&source=uploaded").Items)
}

func TestEmptyFilterValuesMatchEverything(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)
	client.UploadBlank("youtube")

	assert.Len(t, client.ListThumbnails("platform=&style=&source=&from=&to=&cursor=&limit=").Items, 1)
}

func TestDateRangeIsInclusive(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.Clock.Set(time.Date(2030, time.March, 1, 23, 0, 0, 0, time.UTC))
	client := server.CreateUser(plan.Starter)
	for range 3 {
		client.UploadBlank("youtube")
		server.Clock.Advance(24 * time.Hour)
	}
	expectedCounts := map[string]int{
		"from=2030-03-02": 2, "to=2030-03-02": 2, "from=2030-03-02&to=2030-03-02": 1, "to=2030-03-02T23:59:59%2B09:00": 1,
	}

	for query, expectedCount := range expectedCounts {
		assert.Len(t, client.ListThumbnails(query).Items, expectedCount, query)
	}
}

func TestPagesCoverThumbnailsWithEqualTimesOnce(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	for range 5 {
		client.UploadBlank("youtube")
	}
	require.NoError(t, server.DB.Exec("UPDATE thumbnails SET created_at = now()").Error)

	page := client.ListThumbnails("limit=2")
	items := page.Items
	for page.NextCursor != nil {
		page = client.ListThumbnails("limit=2&cursor=" + *page.NextCursor)
		items = append(items, page.Items...)
	}

	assert.Equal(t, client.ListThumbnails("").Items, items)
}

func TestMalformedParameterIsNamed(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	for name, value := range map[string]string{"cursor": "abc", "from": "yesterday", "limit": "101", "platform": "myspace"} {
		body := client.Get("/thumbnails?"+name+"="+value).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		assert.Equal(t, &name, body.Field)
	}
}
