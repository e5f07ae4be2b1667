package httpapi

import (
	"context"

	"github.com/google/uuid"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/grade"
)

func (h *handler) CreateGrade(ctx context.Context, request api.CreateGradeRequestObject) (api.CreateGradeResponseObject, error) {
	body := request.Body
	created, err := h.Grades.Create(ctx, getUser(ctx).ID, dereference(request.Params.IdempotencyKey), grade.Request{
		ThumbnailID: body.ThumbnailID, Platform: body.Platform, BrandNote: dereference(body.BrandNote),
	})
	return api.CreateGrade201JSONResponse(convertGrade(created)), err
}

func (h *handler) GetGrade(ctx context.Context, request api.GetGradeRequestObject) (api.GetGradeResponseObject, error) {
	found, err := h.Grades.Get(ctx, getUser(ctx).ID, request.ID)
	return api.GetGrade200JSONResponse(convertGrade(found)), err
}

// attachLatestGrades sets LatestGrade on each of the user's thumbnails that has a grade.
func (h *handler) attachLatestGrades(ctx context.Context, thumbnails []api.Thumbnail) error {
	ids := convertAll(thumbnails, func(item api.Thumbnail) uuid.UUID { return item.ID })
	latestGrades, err := h.Grades.FindLatest(ctx, getUser(ctx).ID, ids)
	for index, id := range ids {
		if latest, exists := latestGrades[id]; exists {
			thumbnails[index].LatestGrade = createGradeSummary(latest.ID, latest.Overall)
		}
	}
	return err
}

func createGradeSummary(id uuid.UUID, overall int) *api.GradeSummary {
	return &api.GradeSummary{ID: id, Overall: overall, Letter: grade.CalculateLetter(overall)}
}

func convertGrade(source grade.Grade) api.Grade {
	return api.Grade{
		ID: source.ID, ThumbnailID: source.ThumbnailID, UserID: source.UserID,
		Platform: source.Platform, BrandNote: omitZero(source.BrandNote),
		Clickability: source.Clickability, Composition: source.Composition, ColorHarmony: source.ColorHarmony,
		Readability: source.Readability, EmotionalImpact: source.EmotionalImpact, BrandConsistency: source.BrandConsistency,
		Overall: source.Overall, Letter: grade.CalculateLetter(source.Overall),
		Notes: api.CriterionNotes{
			Clickability: source.Notes[ai.Clickability], Composition: source.Notes[ai.Composition],
			ColorHarmony: source.Notes[ai.ColorHarmony], Readability: source.Notes[ai.Readability],
			EmotionalImpact: source.Notes[ai.EmotionalImpact], BrandConsistency: source.Notes[ai.BrandConsistency],
		},
		Strengths: source.Strengths, Suggestions: source.Suggestions, CreatedAt: source.CreatedAt,
	}
}
