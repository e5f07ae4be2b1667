package httpapi

import (
	"context"
	"encoding/json"
	"fmt"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/thumbnail"
)

func (h *handler) GenerateThumbnail(ctx context.Context, request api.GenerateThumbnailRequestObject) (api.GenerateThumbnailResponseObject, error) {
	body := request.Body
	generated, err := h.Thumbnails.Generate(ctx, getUser(ctx).ID, dereference(request.Params.IdempotencyKey), thumbnail.GenerateRequest{
		Title: body.Title, Prompt: dereference(body.Prompt), Platform: body.Platform,
		Headline: body.Headline, HeadlinePosition: dereference(body.HeadlinePosition),
		StyleID: dereference(body.StyleID), ProfileID: body.ProfileID, ElementIDs: body.ElementIds,
	})
	return api.GenerateThumbnail201JSONResponse(convertThumbnail(generated)), err
}

func (h *handler) ListUnfinishedGenerations(ctx context.Context, _ api.ListUnfinishedGenerationsRequestObject) (api.ListUnfinishedGenerationsResponseObject, error) {
	jobs, err := h.Jobs.ListUnfinished(ctx, getUser(ctx).ID, plan.Generation)
	if err != nil {
		return nil, err
	}
	items := make([]api.UnfinishedGeneration, len(jobs))
	for index, unfinished := range jobs {
		items[index] = api.UnfinishedGeneration{
			ThumbnailID: unfinished.ID, IdempotencyKey: unfinished.IdempotencyKey, CreatedAt: unfinished.CreatedAt,
			Status: api.JobStatus(unfinished.Status), Stage: api.JobStage(unfinished.Stage),
			ErrorCode: omitZero(api.ErrorCode(unfinished.ErrorCode)),
		}
		if err := json.Unmarshal(unfinished.Request, &items[index].Request); err != nil {
			return nil, fmt.Errorf("decode request of job %s: %w", unfinished.ID, err)
		}
	}
	return api.ListUnfinishedGenerations200JSONResponse{Items: items}, nil
}

func (h *handler) CreateThumbnailVersion(ctx context.Context, request api.CreateThumbnailVersionRequestObject) (api.CreateThumbnailVersionResponseObject, error) {
	version, err := h.Thumbnails.CreateVersion(ctx, getUser(ctx), request.ID, convertVersionRequest(*request.Body))
	return api.CreateThumbnailVersion201JSONResponse(convertThumbnail(version)), err
}

func (h *handler) PreviewThumbnailVersion(ctx context.Context, request api.PreviewThumbnailVersionRequestObject) (api.PreviewThumbnailVersionResponseObject, error) {
	preview, err := h.Thumbnails.PreviewVersion(ctx, getUser(ctx), request.ID, convertVersionRequest(*request.Body))
	return api.PreviewThumbnailVersion200JSONResponse{Image: preview.Image, HeadlineOmitted: preview.HeadlineOmitted}, err
}

func convertVersionRequest(body api.VersionRequest) thumbnail.VersionRequest {
	return thumbnail.VersionRequest{Headline: body.Headline, Position: dereference(body.HeadlinePosition)}
}
