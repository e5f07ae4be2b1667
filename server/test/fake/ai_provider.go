package fake

import (
	"bytes"
	"cmp"
	"io"
	"net/http"
	"slices"
	"sync"
	"time"
)

// AIProviderRequest is a request that an AIProvider received.
type AIProviderRequest struct {
	Path   string
	Header http.Header
	Body   []byte
}

// AIProvider is an OpenAI-compatible HTTP server whose base URL is "<address>/v1". It answers a
// request that breaks the protocol's rules with a 400. It is safe for concurrent use.
type AIProvider struct {
	apiKey string
	router *http.ServeMux

	mutex         sync.Mutex
	delay         time.Duration
	queuedFaults  []http.HandlerFunc
	faultInterval int
	cyclicFaults  []http.HandlerFunc
	requestCount  int
	lastRequest   AIProviderRequest
}

// NewAIProvider returns a provider that requires apiKey as its bearer token.
func NewAIProvider(apiKey string) *AIProvider {
	provider := &AIProvider{apiKey: apiKey, router: http.NewServeMux()}
	provider.router.HandleFunc("POST /v1/images/generations", serveImageGeneration)
	provider.router.HandleFunc("POST /v1/images/edits", serveImageEdit)
	provider.router.HandleFunc("POST /v1/chat/completions", serveChatCompletion)
	return provider
}

// SetDelay sets how long the provider waits before each later response.
func (p *AIProvider) SetDelay(delay time.Duration) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.delay = delay
}

// QueueFaults makes each of faults answer one of the next requests, in order.
func (p *AIProvider) QueueFaults(faults ...http.HandlerFunc) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.queuedFaults = append(p.queuedFaults, faults...)
}

// SetCyclicFaults makes faults, in turn, answer one request in every interval. An interval of 0 ends them.
func (p *AIProvider) SetCyclicFaults(interval int, faults ...http.HandlerFunc) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.faultInterval, p.cyclicFaults = interval, slices.Clone(faults)
}

// RequestCount returns the number of requests received.
func (p *AIProvider) RequestCount() int {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.requestCount
}

// LastRequest returns the latest request received.
func (p *AIProvider) LastRequest() AIProviderRequest {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.lastRequest
}

// ServeHTTP implements http.Handler.
func (p *AIProvider) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		writeProviderError(writer, http.StatusBadRequest, "invalid_request", err.Error())
		return
	}
	request.Body = io.NopCloser(bytes.NewReader(body))
	handler, delay := p.recordRequest(AIProviderRequest{Path: request.URL.Path, Header: request.Header, Body: body})

	if authorization := request.Header.Get("Authorization"); authorization != "Bearer "+p.apiKey {
		writeProviderError(writer, http.StatusUnauthorized, "invalid_api_key", "Incorrect API key provided: "+cmp.Or(authorization, "none"))
		return
	}
	select {
	case <-request.Context().Done():
	case <-time.After(delay):
		handler.ServeHTTP(writer, request)
	}
}

// recordRequest returns the handler and the delay for request.
func (p *AIProvider) recordRequest(request AIProviderRequest) (http.Handler, time.Duration) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.requestCount++
	p.lastRequest = request

	switch {
	case len(p.queuedFaults) > 0:
		fault := p.queuedFaults[0]
		p.queuedFaults = p.queuedFaults[1:]
		return fault, p.delay
	case p.faultInterval > 0 && p.requestCount%p.faultInterval == 0:
		return p.cyclicFaults[p.requestCount/p.faultInterval%len(p.cyclicFaults)], p.delay
	default:
		return p.router, p.delay
	}
}

func writeProviderError(writer http.ResponseWriter, status int, code, message string) {
	writeJSON(writer, status, map[string]any{
		"error": map[string]any{"message": message, "type": "invalid_request_error", "param": nil, "code": code},
	})
}
