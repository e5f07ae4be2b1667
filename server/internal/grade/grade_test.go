package grade_test

import (
	"bytes"
	"image"
	"image/color"
	"math"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

// startWithUpload returns a server, a Starter user's client and that user's upload.
func startWithUpload(t *testing.T, options ...apitest.Option) (*apitest.Server, *apitest.Client, api.Thumbnail) {
	t.Helper()
	server := apitest.Start(t, options...)
	client := server.CreateUser(plan.Starter)
	return server, client, client.UploadColor(color.White)
}

func TestGradeHasSixScoresTheirRoundedMeanAndFeedback(t *testing.T) {
	t.Parallel()
	_, client, upload := startWithUpload(t)

	actual := client.CreateGrade(upload)

	sum := 0
	for _, score := range []int{
		actual.Clickability, actual.Composition, actual.ColorHarmony, actual.Readability, actual.EmotionalImpact, actual.BrandConsistency,
	} {
		assert.True(t, score > 0 && score <= 100, "score %d", score)
		sum += score
	}
	assert.Equal(t, int(math.Round(float64(sum)/6)), actual.Overall)
	assert.Equal(t, "F", actual.Letter)
	assert.NotEmpty(t, actual.Notes.Readability)
	assert.NotEmpty(t, actual.Strengths)
	assert.NotEmpty(t, actual.Suggestions)
}

func TestGradeCanBeReadAgain(t *testing.T) {
	t.Parallel()
	_, client, upload := startWithUpload(t)
	expected := client.CreateGrade(upload)

	assert.Equal(t, expected, apitest.Decode[api.Grade](client.Get("/grades/"+expected.ID.String()), http.StatusOK))
}

func TestGradeSendsAndStoresPlatformAndNormalizedBrandNote(t *testing.T) {
	t.Parallel()
	server, client, upload := startWithUpload(t)

	response := client.Post("/grades", api.GradeRequest{ThumbnailID: upload.ID, Platform: "tiktok", BrandNote: new(" Navy\tand  <gold> ")})

	actual, modelRequest := apitest.Decode[api.Grade](response, http.StatusCreated), server.AI.LastGradeRequests()[0]
	assert.Equal(t, []string{"tiktok", "Navy and <gold>"}, []string{actual.Platform, *actual.BrandNote})
	assert.Equal(t, []string{"tiktok", "Navy and <gold>"}, []string{modelRequest.PlatformID, modelRequest.BrandNote})
}

func TestGradeSendsTitleAndDownscaledImageOfGeneratedThumbnail(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	request := apitest.NewGenerateRequest()
	request.Platform = "twitter"

	client.CreateGrade(client.Generate(request))

	modelRequest := server.AI.LastGradeRequests()[0]
	sent, format, err := image.DecodeConfig(bytes.NewReader(modelRequest.Image))
	require.NoError(t, err)
	assert.Equal(t, "jpeg", format)
	assert.Equal(t, 1280, sent.Width)
	assert.Equal(t, request.Title, modelRequest.Title)
}

func TestBrandNoteIsLimitedTo300Characters(t *testing.T) {
	t.Parallel()
	_, client, upload := startWithUpload(t)
	postNote := func(length int) apitest.Response {
		return client.Post("/grades", api.GradeRequest{ThumbnailID: upload.ID, Platform: "youtube", BrandNote: new(strings.Repeat("🍜", length))})
	}

	postNote(300).RequireStatus(http.StatusCreated)
	assert.Contains(t, postNote(301).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Message, "brandNote")
}

func TestDetailListsGradesNewestFirst(t *testing.T) {
	t.Parallel()
	_, client, upload := startWithUpload(t)
	first, second := client.CreateGrade(upload), client.CreateGrade(upload)

	assert.Equal(t, []api.Grade{second, first}, client.GetDetail(upload).Grades)
}

func TestGalleryAndDetailShowLatestGrade(t *testing.T) {
	t.Parallel()
	server, client, upload := startWithUpload(t)
	client.UploadColor(color.Black)
	server.AI.SetOverallScores(95, 80)
	client.CreateGrade(upload)

	expected := &api.GradeSummary{ID: client.CreateGrade(upload).ID, Overall: 80, Letter: "A−"}

	items := client.ListThumbnails("").Items
	assert.Nil(t, items[0].LatestGrade)
	assert.Equal(t, expected, items[1].LatestGrade)
	assert.Equal(t, expected, client.GetDetail(upload).LatestGrade)
}

func TestDeletingThumbnailDeletesItsGrades(t *testing.T) {
	t.Parallel()
	_, client, upload := startWithUpload(t)
	created := client.CreateGrade(upload)

	client.Delete("/thumbnails/" + upload.ID.String()).RequireStatus(http.StatusNoContent)

	client.Get("/grades/"+created.ID.String()).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAnotherUsersThumbnailCannotBeGraded(t *testing.T) {
	t.Parallel()
	server, _, upload := startWithUpload(t)

	server.CreateUser(plan.Starter).PostGrade(upload).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Zero(t, server.AI.GradeCallCount())
}

func TestFailedThumbnailCannotBeGraded(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter)
	server.AI.SetMode(fake.AIModeRefusal)
	failure := client.PostGeneration().RequireError(http.StatusUnprocessableEntity, api.ErrorCodeAiRefused)

	response := client.PostGrade(api.Thumbnail{ID: *failure.ThumbnailID, Platform: "youtube"})

	response.RequireError(http.StatusConflict, api.ErrorCodeConflict)
}
