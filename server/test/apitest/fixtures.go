package apitest

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"
	"net/http"
	"strconv"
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

// GetImage downloads and decodes an image.
func (c *Client) GetImage(key string) image.Image {
	c.t.Helper()
	response := c.Get("/images/" + key)
	response.RequireStatus(http.StatusOK)
	decoded, _, err := image.Decode(bytes.NewReader(response.Body))
	require.NoError(c.t, err)
	return decoded
}

// NewProfileInput returns a valid style profile.
func NewProfileInput() api.StyleProfileInput {
	return api.StyleProfileInput{
		Name: "Trail diaries", Colors: []string{"#0B2230", "#FF9A4D"}, Fonts: []string{"anton"}, Mood: "calm", Composition: "centered",
	}
}

// CreateProfile requires the profile of NewProfileInput to be created.
func (c *Client) CreateProfile() api.StyleProfile {
	c.t.Helper()
	return Decode[api.StyleProfile](c.Post("/profiles", NewProfileInput()), http.StatusCreated)
}

// PostElement uploads a small magenta square as an element.
func (c *Client) PostElement(kind api.ElementKind, isDefaultOn bool) Response {
	fields := map[string]string{"name": "Channel mark", "kind": string(kind), "defaultOn": strconv.FormatBool(isDefaultOn)}
	return c.PostFile("/elements", EncodePNG(c.t, 64, 64, color.NRGBA{R: 255, B: 255, A: 255}), fields)
}

// CreateElement requires PostElement to succeed.
func (c *Client) CreateElement(kind api.ElementKind, isDefaultOn bool) api.Element {
	c.t.Helper()
	return Decode[api.Element](c.PostElement(kind, isDefaultOn), http.StatusCreated)
}

// CountStatuses sends requestCount requests at once and returns how often each status came back.
func CountStatuses(requestCount int, send func(index int) Response) map[int]int {
	statuses := make(chan int)
	for index := range requestCount {
		go func() { statuses <- send(index).Status }()
	}
	counts := map[int]int{}
	for range requestCount {
		counts[<-statuses]++
	}
	return counts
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

// DeleteThumbnail requires the deletion to succeed.
func (c *Client) DeleteThumbnail(deleted api.Thumbnail) {
	c.t.Helper()
	c.Delete("/thumbnails/" + deleted.ID.String()).RequireStatus(http.StatusNoContent)
}

// UploadBlank uploads a small white image.
func (c *Client) UploadBlank(platform string) api.Thumbnail {
	c.t.Helper()
	return c.Upload(EncodePNG(c.t, 32, 18, color.White), platform)
}
