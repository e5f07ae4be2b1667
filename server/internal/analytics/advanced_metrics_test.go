package analytics_test

import (
	"image/color"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/grade"
	"thumbstamp/server/test/fake"
)

func TestGradeOf80IsAMinusAndCountsTowardWinRate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.server.AI.SetOverallScores(80)

	created := f.CreateGrade(f.UploadColor(color.White))

	assert.Equal(t, "A−", created.Letter)
	assert.InDelta(t, 1, f.GetAnalytics("").AdvancedMetrics.WinRate, 0)
}

func TestWinRateUsesLatestGradeOfEachGradedThumbnail(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for _, overallScores := range [][]int{{40, 50, 80}, {99, 98, 79}, {90, 20}, {10}, {}} {
		f.insertThumbnail("youtube", "vlog", overallScores...)
	}

	actual := f.GetAnalytics("").AdvancedMetrics

	assert.InDelta(t, 0.25, actual.WinRate, 0)
	assert.Equal(t, 4, actual.GradedThumbnailCount)
}

func TestPlatformBreakdownFollowsPlatformOfGrade(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	id := f.insertThumbnail("youtube", "vlog", 60, 71)
	f.insertGrade(grade.Request{ThumbnailID: id, Platform: "tiktok"}, fake.Scores{}.ShiftToMean(90))

	assert.Equal(t, []api.PlatformAverage{
		{Platform: "tiktok", Average: 90, GradeCount: 1},
		{Platform: "youtube", Average: 66, GradeCount: 2},
	}, f.GetAnalytics("").AdvancedMetrics.Platforms)
}

func TestStyleBreakdownOmitsThumbnailsWithoutStyle(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.insertThumbnail("youtube", "gaming", 50)
	f.insertThumbnail("youtube", "vlog", 70)
	f.insertThumbnail("tiktok", "vlog", 80)
	f.insertThumbnail("youtube", "", 99)

	assert.Equal(t, []api.StyleAverage{
		{StyleID: "vlog", Average: 75, GradeCount: 2},
		{StyleID: "gaming", Average: 50, GradeCount: 1},
	}, f.GetAnalytics("").AdvancedMetrics.Styles)
}

func TestBreakdownIsOrderedByUnroundedMeanAndThenByID(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.insertThumbnail("youtube", "gaming", 70)
	f.insertThumbnail("youtube", "food", 70)
	f.insertThumbnail("youtube", "vlog", 70, 70, 71)

	assert.Equal(t, []api.StyleAverage{
		{StyleID: "vlog", Average: 70, GradeCount: 3},
		{StyleID: "food", Average: 70, GradeCount: 1},
		{StyleID: "gaming", Average: 70, GradeCount: 1},
	}, f.GetAnalytics("").AdvancedMetrics.Styles)
}

func TestStyleBreakdownIncludesGradesStoredBeforeItsMigration(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.runMigration("000004_grade_styles.down.sql")
	f.insertThumbnail("youtube", "vlog", 70)

	f.runMigration("000004_grade_styles.up.sql")

	assert.Equal(t, []api.StyleAverage{{StyleID: "vlog", Average: 70, GradeCount: 1}}, f.GetAnalytics("").AdvancedMetrics.Styles)
}

func TestMonthlyActivityFollowsTimeZone(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.server.Clock.Set(time.Date(2025, time.December, 31, 20, 0, 0, 0, time.UTC))
	f.insertThumbnail("youtube", "vlog", 60, 70)
	f.server.Clock.Set(time.Date(2026, time.March, 31, 12, 0, 0, 0, time.UTC))

	assert.Equal(t, []api.MonthlyActivity{
		{Month: "2025-10"}, {Month: "2025-11"}, {Month: "2025-12", ThumbnailCount: 1, GradeCount: 2},
		{Month: "2026-01"}, {Month: "2026-02"}, {Month: "2026-03"},
	}, f.GetAnalytics("").AdvancedMetrics.MonthlyActivity)
	assert.Equal(t, []api.MonthlyActivity{
		{Month: "2025-10"}, {Month: "2025-11"}, {Month: "2025-12"},
		{Month: "2026-01", ThumbnailCount: 1, GradeCount: 2}, {Month: "2026-02"}, {Month: "2026-03"},
	}, f.GetAnalytics("timeZone=Asia/Tokyo").AdvancedMetrics.MonthlyActivity)
}

func TestWeakestCriteriaUseLast30GradesLowestFirst(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := grade.Request{ThumbnailID: f.insertThumbnail("youtube", "vlog", 0), Platform: "youtube"}
	scores := fake.Scores{
		ai.Clickability: 90, ai.Composition: 80, ai.ColorHarmony: 70, ai.Readability: 100, ai.EmotionalImpact: 30, ai.BrandConsistency: 60,
	}
	f.insertGrade(request, scores)
	scores[ai.EmotionalImpact] = 0
	for range 29 {
		f.insertGrade(request, scores)
	}

	actual := f.GetAnalytics("").AdvancedMetrics.WeakestCriteria

	require.Len(t, actual, 6)
	assert.Equal(t, api.CriterionAverage{Criterion: "emotionalImpact", Average: 1}, actual[0])
	assert.Equal(t, api.CriterionAverage{Criterion: "brandConsistency", Average: 60}, actual[1])
	assert.Equal(t, api.CriterionAverage{Criterion: "readability", Average: 100}, actual[5])
}

func TestOffsetTimeZoneEqualsNamedZone(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.server.Clock.Set(time.Date(2025, time.December, 31, 20, 0, 0, 0, time.UTC))

	assert.Equal(t, f.GetAnalytics("timeZone=Asia/Kolkata"), f.GetAnalytics("timeZone=GMT%2B05:30"))
}
