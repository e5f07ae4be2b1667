package analytics_test

import (
	"image/color"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/grade"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/thumbnail"
	"thumbstamp/server/migrations"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

// fixture is a Pro user whose history is inserted directly, at the time of the server's clock.
type fixture struct {
	*apitest.Client
	t      *testing.T
	server *apitest.Server
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.Start(t)
	return fixture{Client: server.CreateUser(plan.Pro), t: t, server: server}
}

// insertThumbnail stores a thumbnail with one grade for each of overallScores.
func (f fixture) insertThumbnail(platform, styleID string, overallScores ...int) uuid.UUID {
	f.t.Helper()
	row := thumbnail.Thumbnail{
		ID: uuid.New(), UserID: f.User.ID, Source: thumbnail.Generated, Platform: platform, StyleID: styleID,
		ElementIDs: []uuid.UUID{}, ImageKey: "image.jpg", PreviewKey: "preview.jpg", Quality: thumbnail.Studio, Status: job.Ready,
	}
	require.NoError(f.t, f.server.DB.Create(&row).Error)
	for _, overall := range overallScores {
		f.insertGrade(grade.Request{ThumbnailID: row.ID, Platform: platform}, fake.Scores{}.ShiftToMean(overall))
	}
	return row.ID
}

func (f fixture) insertGrade(request grade.Request, scores fake.Scores) {
	f.t.Helper()
	require.NoError(f.t, grade.Insert(f.server.DB, grade.New(uuid.New(), f.User.ID, request, scores.CreateAssessment())))
}

func (f fixture) runMigration(fileName string) {
	f.t.Helper()
	statements, err := migrations.Files.ReadFile(fileName)
	require.NoError(f.t, err)
	require.NoError(f.t, f.server.DB.Exec(string(statements)).Error)
}

func listOverallScores(trend []api.TrendPoint) []int {
	var scores []int
	for _, point := range trend {
		scores = append(scores, point.Overall)
	}
	return scores
}

func TestAnalyticsWithoutGradesIsEmpty(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	actual := f.GetAnalytics("")

	assert.Equal(t, []api.TrendPoint{}, actual.Trend)
	assert.Nil(t, actual.BestGrade)
	assert.Nil(t, actual.WorstGrade)
	assert.Zero(t, actual.AdvancedMetrics.WinRate)
	assert.Equal(t, []api.CriterionAverage{}, actual.AdvancedMetrics.WeakestCriteria)
}

func TestTrendHasEachGradeOldestFirst(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.insertThumbnail("youtube", "vlog", 70, 55)
	f.server.Clock.Advance(-time.Hour)
	f.insertThumbnail("youtube", "vlog", 90)

	assert.Equal(t, []int{90, 70, 55}, listOverallScores(f.GetAnalytics("").Trend))
}

func TestLongTrendAveragesConsecutiveGradesInto120Points(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.insertThumbnail("youtube", "vlog", slices.Repeat([]int{60, 71}, 120)...)

	actual := f.GetAnalytics("")

	assert.Equal(t, 240, actual.GradeCount)
	assert.Equal(t, slices.Repeat([]int{66}, 120), listOverallScores(actual.Trend))
}

func TestBestAndWorstGradesComeWithTheirThumbnails(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	worstID, bestID := f.insertThumbnail("youtube", "vlog", 49, 70), f.insertThumbnail("tiktok", "gaming", 95, 60)

	actual := f.GetAnalytics("")

	assert.Equal(t, []any{bestID, 95, "S"}, []any{actual.BestGrade.Thumbnail.ID, actual.BestGrade.Overall, actual.BestGrade.Letter})
	assert.Equal(t, []any{worstID, 49, "F"}, []any{actual.WorstGrade.Thumbnail.ID, actual.WorstGrade.Overall, actual.WorstGrade.Letter})
}

func TestAnalyticsIgnoresOtherUsers(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.insertThumbnail("youtube", "vlog", 70)
	expected := f.GetAnalytics("")

	fixture{Client: f.server.CreateUser(plan.Pro), t: t, server: f.server}.insertThumbnail("youtube", "vlog", 10, 99)

	assert.Equal(t, expected, f.GetAnalytics(""))
}

func TestAnalyticsIsRecomputedWithoutDeletedThumbnail(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.insertThumbnail("youtube", "vlog", 70)
	expected := f.GetAnalytics("")
	upload := f.UploadColor(color.White)
	f.CreateGrade(upload)
	f.CreateGrade(upload)
	require.Equal(t, 3, f.GetAnalytics("").GradeCount)

	f.Delete("/thumbnails/" + upload.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, f.GetAnalytics(""))
}

func TestAdvancedMetricsAreWithheldBelowPro(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.insertThumbnail("youtube", "vlog", 70)
	for _, planID := range []plan.ID{plan.Starter, plan.Creator} {
		f.server.SetPlan(f.Client, planID)

		actual := f.GetAnalytics("")

		assert.Nil(t, actual.AdvancedMetrics)
		assert.Len(t, actual.Trend, 1)
	}
}

func TestUnknownTimeZoneIsInvalid(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for _, timeZone := range []string{"Mars/Olympus", "Local"} {
		body := f.Get("/analytics?timeZone="+timeZone).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		assert.Contains(t, body.Message, "timeZone")
	}
}
