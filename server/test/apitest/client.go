package apitest

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
)

// httpClient follows no redirect, so that a test can inspect it.
var httpClient = &http.Client{
	Transport:     &http.Transport{MaxIdleConnsPerHost: 256},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Client sends requests to one server. Its request methods are safe to call from any goroutine.
type Client struct {
	User  api.User // Zero for an anonymous client.
	Token string

	t       testing.TB
	ctx     context.Context
	baseURL string
	header  http.Header
}

// Response is a fully read response. Its Status is 0 if the request failed.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns an anonymous client of the server at baseURL.
func NewClient(t testing.TB, baseURL string) *Client {
	return &Client{t: t, ctx: t.Context(), baseURL: baseURL, header: http.Header{}}
}

// WithHeader returns a copy of the client that also sends this header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = c.header.Clone()
	clone.header.Set(name, value)
	return &clone
}

// WithIdempotencyKey returns a copy of the client that sends this Idempotency-Key.
func (c *Client) WithIdempotencyKey(key string) *Client {
	return c.WithHeader("Idempotency-Key", key)
}

// WithBaseURL returns a copy of the client that calls another server.
func (c *Client) WithBaseURL(baseURL string) *Client {
	clone := *c
	clone.baseURL = baseURL
	return &clone
}

// WithContext returns a copy of the client that disconnects when ctx ends.
func (c *Client) WithContext(ctx context.Context) *Client {
	clone := *c
	clone.ctx = ctx
	return &clone
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	return c.SendRaw(http.MethodGet, path, "", nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response {
	return c.SendJSON(http.MethodPost, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	return c.SendRaw(http.MethodDelete, path, "", nil)
}

// SendJSON sends body as JSON.
func (c *Client) SendJSON(method, path string, body any) Response {
	encoded, err := json.Marshal(body)
	if err != nil {
		return c.reportError(err)
	}
	return c.SendRaw(method, path, "application/json", encoded)
}

// PostFile sends a multipart form with the part "file" and the text fields.
func (c *Client) PostFile(path string, file []byte, fields map[string]string) Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if err := writeForm(form, file, fields); err != nil {
		return c.reportError(err)
	}
	return c.SendRaw(http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

// SendRaw sends body unchanged.
func (c *Client) SendRaw(method, path, contentType string, body []byte) Response {
	result := Response{t: c.t}
	request, err := http.NewRequestWithContext(c.ctx, method, c.baseURL+path, bytes.NewReader(body))
	if err != nil {
		return c.reportError(err)
	}
	maps.Copy(request.Header, c.header)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		result.Body = []byte(err.Error())
		return result
	}
	defer response.Body.Close()
	if result.Body, err = io.ReadAll(response.Body); err == nil {
		result.Status, result.Header = response.StatusCode, response.Header
	}
	return result
}

// reportError fails the test without stopping it, which only the test's own goroutine may do.
func (c *Client) reportError(err error) Response {
	c.t.Errorf("build request: %v", err)
	return Response{t: c.t}
}

func writeForm(form *multipart.Writer, file []byte, fields map[string]string) error {
	for name, value := range fields {
		if err := form.WriteField(name, value); err != nil {
			return err
		}
	}
	part, err := form.CreateFormFile("file", "upload")
	if err != nil {
		return err
	}
	if _, err := part.Write(file); err != nil {
		return err
	}
	return form.Close()
}

// RequireStatus fails the test unless the response has the expected status.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
}

// RequireError fails the test unless the response is the expected error, which it returns.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.ErrorBody {
	r.t.Helper()
	body := Decode[api.ErrorBody](r, expectedStatus)
	require.Equal(r.t, expectedCode, body.Code, "message: %s", body.Message)
	return body
}

// GetRetryAfter returns the Retry-After header, which it requires.
func (r Response) GetRetryAfter() time.Duration {
	r.t.Helper()
	retryAfter, err := time.ParseDuration(r.Header.Get("Retry-After") + "s")
	require.NoError(r.t, err)
	return retryAfter
}

// Decode requires the expected status and returns the JSON body.
func Decode[T any](response Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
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
