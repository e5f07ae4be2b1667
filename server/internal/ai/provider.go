package ai

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"

	"github.com/cenkalti/backoff/v5"
)

const (
	maxAttemptCount   = 3
	initialRetryDelay = 250 * time.Millisecond
)

// errInvalidReply marks a successful response whose content is unusable.
var errInvalidReply = errors.New("invalid reply")

// provider sends requests to one server and retries its transient failures.
type provider struct {
	baseURL    *url.URL
	apiKey     string
	httpClient *http.Client
}

type providerRequest struct {
	method       string
	url          *url.URL
	contentType  string
	body         []byte
	maxReplySize int64
}

func newProvider(baseURL *url.URL, apiKey string) *provider {
	return &provider{
		baseURL:    baseURL,
		apiKey:     apiKey,
		httpClient: &http.Client{Transport: bearerTransport{origin: baseURL, apiKey: apiKey}},
	}
}

// bearerTransport adds the API key to requests for origin only, so that neither a redirect nor
// the URL of a generated image carries it to another server.
type bearerTransport struct {
	origin *url.URL
	apiKey string
}

func (t bearerTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	if t.apiKey != "" && request.URL.Scheme == t.origin.Scheme && request.URL.Host == t.origin.Host {
		request = request.Clone(request.Context())
		request.Header.Set("Authorization", "Bearer "+t.apiKey)
	}
	return http.DefaultTransport.RoundTrip(request)
}

func (p *provider) postJSON(ctx context.Context, path string, body any, maxReplySize int64) ([]byte, error) {
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return nil, fmt.Errorf("%w: encode request for %s: %w", ErrUnavailable, path, err)
	}
	return p.postBytes(ctx, path, "application/json", encodedBody, maxReplySize)
}

func (p *provider) postBytes(ctx context.Context, path, contentType string, body []byte, maxReplySize int64) ([]byte, error) {
	return p.sendWithRetries(ctx, providerRequest{
		method: http.MethodPost, url: p.baseURL.JoinPath(path), contentType: contentType, body: body, maxReplySize: maxReplySize,
	})
}

// sendWithRetries gives up early when the next attempt could not start before the deadline.
func (p *provider) sendWithRetries(ctx context.Context, request providerRequest) ([]byte, error) {
	retryDelays := backoff.NewExponentialBackOff()
	retryDelays.InitialInterval = initialRetryDelay
	retryDelays.Multiplier = 4
	options := []backoff.RetryOption{backoff.WithBackOff(retryDelays), backoff.WithMaxTries(maxAttemptCount)}
	if deadline, ok := ctx.Deadline(); ok {
		options = append(options, backoff.WithMaxElapsedTime(time.Until(deadline)))
	}

	reply, err := backoff.Retry(ctx, func() ([]byte, error) { return p.sendOnce(ctx, request) }, options...)
	if err == nil {
		return reply, nil
	}
	if ctx.Err() != nil {
		err = ctx.Err()
	}
	return nil, fmt.Errorf("%s %s: %w", request.method, request.url.Path, err)
}

func (p *provider) sendOnce(ctx context.Context, request providerRequest) ([]byte, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, request.method, request.url.String(), bytes.NewReader(request.body))
	if err != nil {
		return nil, backoff.Permanent(fmt.Errorf("%w: %w", ErrUnavailable, err))
	}
	if request.contentType != "" {
		httpRequest.Header.Set("Content-Type", request.contentType)
	}
	response, err := p.httpClient.Do(httpRequest)
	if err != nil {
		// The *url.Error is removed because it prints the URL, whose query may hold a signature.
		return nil, fmt.Errorf("%w: %w", ErrUnavailable, errors.Unwrap(err))
	}
	defer response.Body.Close()

	if response.StatusCode != http.StatusOK {
		return nil, classifyErrorResponse(response, p.apiKey)
	}
	reply, err := io.ReadAll(io.LimitReader(response.Body, request.maxReplySize+1))
	if err != nil {
		return nil, fmt.Errorf("%w: read reply: %w", ErrUnavailable, err)
	}
	if int64(len(reply)) > request.maxReplySize {
		return nil, backoff.Permanent(newInvalidReplyError("size exceeds limit of %d bytes", request.maxReplySize))
	}
	return reply, nil
}

func newInvalidReplyError(format string, arguments ...any) error {
	return fmt.Errorf("%w: %w: %s", ErrUnavailable, errInvalidReply, fmt.Sprintf(format, arguments...))
}
