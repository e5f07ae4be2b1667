package httpapi

import (
	"context"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/comparison"
)

func (h *handler) CreateComparison(ctx context.Context, request api.CreateComparisonRequestObject) (api.CreateComparisonResponseObject, error) {
	body := request.Body
	created, err := h.Comparisons.Create(ctx, getUser(ctx).ID, dereference(request.Params.IdempotencyKey), comparison.Request{
		ThumbAID: body.ThumbAId, ThumbBID: body.ThumbBId, Platform: body.Platform,
	})
	return api.CreateComparison201JSONResponse(convertComparison(created)), err
}

func (h *handler) GetComparison(ctx context.Context, request api.GetComparisonRequestObject) (api.GetComparisonResponseObject, error) {
	found, err := h.Comparisons.Get(ctx, getUser(ctx).ID, request.ID)
	return api.GetComparison200JSONResponse(convertComparison(found)), err
}

func convertComparison(source comparison.Comparison) api.Comparison {
	return api.Comparison{
		ID: source.ID, ThumbAId: source.ThumbAID, ThumbBId: source.ThumbBID,
		GradeA: convertGrade(source.GradeA), GradeB: convertGrade(source.GradeB),
		Winner: api.ComparisonWinner(source.Winner), Reasons: source.Reasons, CreatedAt: source.CreatedAt,
	}
}
