package apitest

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/user"
)

// NewClient returns an anonymous client.
func (s *Server) NewClient() *Client {
	return NewClient(s.t, s.URL)
}

// CreateUser returns the signed-in client of a new account on the plan.
func (s *Server) CreateUser(planID plan.ID) *Client {
	s.t.Helper()
	account, err := user.FindOrCreate(s.DB, uuid.NewString()+"@example.com", s.Clock.Now())
	require.NoError(s.t, err)
	client := s.NewClient()
	client.User.ID = account.ID
	client.Token, err = s.Auth.CreateSession(s.t.Context(), account.ID)
	require.NoError(s.t, err)
	s.SetPlan(client, planID)
	return client
}

// SetPlan puts the client's user on the plan, with a billing cycle that starts now.
func (s *Server) SetPlan(client *Client, planID plan.ID) {
	s.t.Helper()
	now := s.Clock.Now()
	require.NoError(s.t, user.SetPlan(s.DB, client.User.ID, planID, plan.Period{Start: now, End: now.AddDate(0, 1, 0)}))
	client.User = Decode[api.User](client.Get("/me"), http.StatusOK)
}

// NewGenerateRequest returns a valid request for a YouTube thumbnail.
func NewGenerateRequest() api.GenerateRequest {
	return api.GenerateRequest{Title: "My first vlog", StyleID: new("vlog"), Platform: "youtube"}
}

// Generate requires the request to succeed.
func (c *Client) Generate(request api.GenerateRequest) api.Thumbnail {
	c.t.Helper()
	return Decode[api.Thumbnail](c.Post("/thumbnails/generate", request), http.StatusCreated)
}

// Upload requires the upload to succeed. It is much faster than Generate.
func (c *Client) Upload(file []byte, platform string) api.Thumbnail {
	c.t.Helper()
	return Decode[api.Thumbnail](c.PostFile("/images", file, map[string]string{"platform": platform}), http.StatusCreated)
}

// GetUsage returns the user's usage.
func (c *Client) GetUsage() api.Usage {
	c.t.Helper()
	return Decode[api.Usage](c.Get("/usage"), http.StatusOK)
}

// ListThumbnails returns the gallery page for a query string such as "platform=tiktok".
func (c *Client) ListThumbnails(query string) api.ThumbnailPage {
	c.t.Helper()
	return Decode[api.ThumbnailPage](c.Get("/thumbnails?"+query), http.StatusOK)
}

// EncodePNG returns an image of one color.
func EncodePNG(t testing.TB, width, height int, fill color.Color) []byte {
	t.Helper()
	canvas := image.NewNRGBA(image.Rect(0, 0, width, height))
	draw.Draw(canvas, canvas.Bounds(), image.NewUniform(fill), image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, canvas))
	return encoded.Bytes()
}
