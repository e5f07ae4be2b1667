package apitest

import (
	"image"
	"image/color"
	"net/http"
	"testing"

	"thumbstamp/server/api"
	"thumbstamp/server/test/imagetest"
)

// NewGenerateRequest returns a valid request for a YouTube thumbnail.
func NewGenerateRequest() api.GenerateRequest {
	return api.GenerateRequest{Title: "My first vlog", StyleID: new("vlog"), Platform: "youtube"}
}

// Generate requires the request to succeed.
func (c *Client) Generate(request api.GenerateRequest) api.Thumbnail {
	c.t.Helper()
	return Decode[api.Thumbnail](c.Post("/thumbnails/generate", request), http.StatusCreated)
}

// PostGeneration sends the request of NewGenerateRequest.
func (c *Client) PostGeneration() Response {
	return c.Post("/thumbnails/generate", NewGenerateRequest())
}

// StartGeneration calls PostGeneration in the background.
func (c *Client) StartGeneration() <-chan Response {
	responses := make(chan Response, 1)
	go func() { responses <- c.PostGeneration() }()
	return responses
}

// ListUnfinishedGenerations returns the user's pending and failed generations.
func (c *Client) ListUnfinishedGenerations() []api.UnfinishedGeneration {
	c.t.Helper()
	return Decode[api.ListUnfinishedGenerations200JSONResponse](c.Get("/generations"), http.StatusOK).Items
}

// PostVersion asks for a version of the thumbnail with another headline.
func (c *Client) PostVersion(original api.Thumbnail, headline string) Response {
	return c.Post("/thumbnails/"+original.ID.String()+"/versions", api.VersionRequest{Headline: headline})
}

// CreateVersion requires PostVersion to succeed.
func (c *Client) CreateVersion(original api.Thumbnail, headline string) api.Thumbnail {
	c.t.Helper()
	return Decode[api.Thumbnail](c.PostVersion(original, headline), http.StatusCreated)
}

// PostVersionPreview asks for a preview of the thumbnail with another headline.
func (c *Client) PostVersionPreview(original api.Thumbnail, headline string) Response {
	return c.Post("/thumbnails/"+original.ID.String()+"/versions/preview", api.VersionRequest{Headline: headline})
}

// PreviewVersion requires PostVersionPreview to succeed.
func (c *Client) PreviewVersion(original api.Thumbnail, headline string) api.VersionPreview {
	c.t.Helper()
	return Decode[api.VersionPreview](c.PostVersionPreview(original, headline), http.StatusOK)
}

// EncodePNG returns an image of one color.
func EncodePNG(t testing.TB, width, height int, fill color.Color) []byte {
	t.Helper()
	return imagetest.EncodePNG(t, imagetest.CreateSolid(width, height, fill))
}

// Upload requires the upload to succeed. It is much faster than Generate.
func (c *Client) Upload(file []byte, platform string) api.Thumbnail {
	c.t.Helper()
	return Decode[api.Thumbnail](c.PostFile("/images", file, map[string]string{"platform": platform}), http.StatusCreated)
}

// UploadBlank uploads a small white image.
func (c *Client) UploadBlank(platform string) api.Thumbnail {
	c.t.Helper()
	return c.Upload(EncodePNG(c.t, 32, 18, color.White), platform)
}

// UploadColor uploads a small YouTube thumbnail of one color.
func (c *Client) UploadColor(fill color.Color) api.Thumbnail {
	c.t.Helper()
	return c.Upload(EncodePNG(c.t, 64, 36, fill), "youtube")
}

// ListThumbnails returns the gallery page for a query string such as "platform=tiktok".
func (c *Client) ListThumbnails(query string) api.ThumbnailPage {
	c.t.Helper()
	return Decode[api.ThumbnailPage](c.Get("/thumbnails?"+query), http.StatusOK)
}

// GetImage downloads and decodes an image.
func (c *Client) GetImage(key string) image.Image {
	c.t.Helper()
	response := c.Get("/images/" + key)
	response.RequireStatus(http.StatusOK)
	return imagetest.Decode(c.t, response.Body)
}

// DeleteThumbnail requires the deletion to succeed.
func (c *Client) DeleteThumbnail(deleted api.Thumbnail) {
	c.t.Helper()
	c.Delete("/thumbnails/" + deleted.ID.String()).RequireStatus(http.StatusNoContent)
}
