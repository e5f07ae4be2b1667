package httpapi

import (
	"context"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/analytics"
	"thumbstamp/server/internal/grade"
)

func (h *handler) GetAnalytics(ctx context.Context, request api.GetAnalyticsRequestObject) (api.GetAnalyticsResponseObject, error) {
	report, err := h.Analytics.GetReport(ctx, getUser(ctx), dereference(request.Params.TimeZone))
	return api.GetAnalytics200JSONResponse{
		GradeCount: report.GradeCount,
		Trend: convertAll(report.Trend, func(point analytics.TrendPoint) api.TrendPoint {
			return api.TrendPoint{CreatedAt: point.CreatedAt, Overall: point.Overall, GradeCount: point.GradeCount}
		}),
		BestGrade: convertRankedGrade(report.Best), WorstGrade: convertRankedGrade(report.Worst),
		AdvancedMetrics: convertAdvancedMetrics(report.Advanced),
	}, err
}

func convertRankedGrade(source *analytics.RankedGrade) *api.RankedGrade {
	if source == nil {
		return nil
	}
	return &api.RankedGrade{
		ID: source.Grade.ID, ThumbnailID: source.Grade.ThumbnailID, Thumbnail: convertThumbnail(source.Thumbnail),
		Overall: source.Grade.Overall, Letter: grade.CalculateLetter(source.Grade.Overall), CreatedAt: source.Grade.CreatedAt,
	}
}

func convertAdvancedMetrics(source *analytics.AdvancedMetrics) *api.AdvancedMetrics {
	if source == nil {
		return nil
	}
	return &api.AdvancedMetrics{
		WinRate: source.WinRate, GradedThumbnailCount: source.GradedThumbnailCount,
		Platforms: convertAll(source.Platforms, func(group analytics.GroupAverage) api.PlatformAverage {
			return api.PlatformAverage{Platform: group.ID, Average: group.Average, GradeCount: group.GradeCount}
		}),
		Styles: convertAll(source.Styles, func(group analytics.GroupAverage) api.StyleAverage {
			return api.StyleAverage{StyleID: group.ID, Average: group.Average, GradeCount: group.GradeCount}
		}),
		MonthlyActivity: convertAll(source.MonthlyActivity, func(month analytics.MonthlyActivity) api.MonthlyActivity {
			return api.MonthlyActivity{Month: month.Start.Format("2006-01"), ThumbnailCount: month.ThumbnailCount, GradeCount: month.GradeCount}
		}),
		WeakestCriteria: convertAll(source.WeakestCriteria, func(mean analytics.CriterionAverage) api.CriterionAverage {
			return api.CriterionAverage{Criterion: api.Criterion(mean.Criterion), Average: mean.Average}
		}),
	}
}
