package httpapi

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/thumbnail"
)

func (h *handler) ListThumbnails(ctx context.Context, request api.ListThumbnailsRequestObject) (api.ListThumbnailsResponseObject, error) {
	filter, err := parseFilter(request.Params)
	if err != nil {
		return nil, err
	}
	// The validator has filled in the contract's default limit.
	page, err := h.Thumbnails.List(ctx, getUser(ctx).ID, filter, dereference(request.Params.Cursor), *request.Params.Limit)
	if err != nil {
		return nil, err
	}
	items := convertAll(page.Items, convertThumbnail)
	if err := h.attachLatestGrades(ctx, items); err != nil {
		return nil, err
	}
	return api.ListThumbnails200JSONResponse{Items: items, NextCursor: omitZero(page.NextCursor), TotalCount: page.TotalCount}, nil
}

func (h *handler) GetThumbnail(ctx context.Context, request api.GetThumbnailRequestObject) (api.GetThumbnailResponseObject, error) {
	found, err := h.Thumbnails.Get(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	grades, err := h.Grades.ListForThumbnail(ctx, found.UserID, found.ID)
	if err != nil {
		return nil, err
	}
	comparisons, err := h.Comparisons.ListForThumbnail(ctx, found.UserID, found.ID)
	if err != nil {
		return nil, err
	}
	detail := thumbnailDetailResponse{
		Thumbnail: convertThumbnail(found), Grades: convertAll(grades, convertGrade), Comparisons: convertAll(comparisons, convertComparison),
	}
	if len(grades) > 0 {
		detail.LatestGrade = createGradeSummary(grades[0].ID, grades[0].Overall)
	}
	return detail, nil
}

func (h *handler) DeleteThumbnail(ctx context.Context, request api.DeleteThumbnailRequestObject) (api.DeleteThumbnailResponseObject, error) {
	return api.DeleteThumbnail204Response{}, h.Thumbnails.Delete(ctx, getUser(ctx).ID, request.ID)
}

// thumbnailDetailResponse is api.ThumbnailDetail by embedding; the generated type repeats every field of a thumbnail.
type thumbnailDetailResponse struct {
	api.Thumbnail
	Grades      []api.Grade      `json:"grades"`
	Comparisons []api.Comparison `json:"comparisons"`
}

func (r thumbnailDetailResponse) VisitGetThumbnailResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	return json.NewEncoder(writer).Encode(r)
}

func parseFilter(parameters api.ListThumbnailsParams) (filter thumbnail.Filter, err error) {
	filter.Platform, filter.StyleID = dereference(parameters.Platform), dereference(parameters.Style)
	filter.Source = thumbnail.Source(dereference(parameters.Source))
	if filter.From, err = parseTimeBound("from", dereference(parameters.From), 0); err != nil {
		return filter, err
	}
	filter.To, err = parseTimeBound("to", dereference(parameters.To), 24*time.Hour-time.Microsecond)
	return filter, err
}

// parseTimeBound reads an RFC 3339 time, or a date, which stands for timeOfDay on that UTC day.
func parseTimeBound(field, value string, timeOfDay time.Duration) (time.Time, error) {
	if value == "" {
		return time.Time{}, nil
	}
	if date, err := time.Parse(time.DateOnly, value); err == nil {
		return date.Add(timeOfDay), nil
	}
	instant, err := time.Parse(time.RFC3339, value)
	if err != nil {
		return time.Time{}, apperror.NewInvalidField(field, "%q is neither an RFC 3339 time nor a YYYY-MM-DD date", value)
	}
	return instant, nil
}

func convertThumbnail(source thumbnail.Thumbnail) api.Thumbnail {
	return api.Thumbnail{
		ID: source.ID, UserID: source.UserID, Source: api.ThumbnailSource(source.Source), Status: api.JobStatus(source.Status),
		Title: omitZero(source.Title), Prompt: omitZero(source.Prompt), Platform: source.Platform,
		StyleID: omitZero(source.StyleID), ProfileID: source.ProfileID, ElementIds: source.ElementIDs,
		Headline: source.Headline, HeadlinePosition: omitZero(source.HeadlinePosition), HeadlineOmitted: source.HeadlineOmitted,
		Width: source.Width, Height: source.Height, ImageKey: source.ImageKey, PreviewKey: source.PreviewKey,
		Watermarked: source.Watermarked, Quality: api.ThumbnailQuality(source.Quality), CreatedAt: source.CreatedAt,
	}
}
