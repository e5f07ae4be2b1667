package httpapi

import (
	"bytes"
	"context"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/thumbnail"
)

// imageCacheControl lets a client keep an image, since a key's contents never change.
const imageCacheControl = "private, max-age=31536000, immutable"

func (h *handler) UploadImage(ctx context.Context, request api.UploadImageRequestObject) (api.UploadImageResponseObject, error) {
	var uploaded thumbnail.Thumbnail
	err := useUploadForm(request.Body, func(form uploadForm) (err error) {
		uploaded, err = h.Thumbnails.CreateFromUpload(ctx, getUser(ctx).ID, thumbnail.Upload{
			File: form.File, Platform: form.GetValue("platform"), Title: form.GetValue("title"),
			IdempotencyKey: dereference(request.Params.IdempotencyKey),
		})
		return err
	})
	return api.UploadImage201JSONResponse(convertThumbnail(uploaded)), err
}

func (h *handler) GetImage(ctx context.Context, request api.GetImageRequestObject) (api.GetImageResponseObject, error) {
	data, contentType, err := h.Media.ReadServable(ctx, getUser(ctx).ID, request.Key)
	return api.GetImage200ImageResponse{
		Body: bytes.NewReader(data), ContentType: contentType, ContentLength: int64(len(data)),
		Headers: api.GetImage200ResponseHeaders{CacheControl: imageCacheControl},
	}, err
}
