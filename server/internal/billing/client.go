package billing

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const (
	apiVersion       = "2026-09-30.endive"
	requestTimeout   = 10 * time.Second
	maxResponseBytes = 4 << 20
)

// client speaks the Stripe HTTP API. It does not retry: the user, the webhook sender and the scheduled jobs do.
type client struct {
	baseURL    string
	apiKey     string
	httpClient *http.Client
}

func newClient(config Config) *client {
	return &client{
		baseURL:    strings.TrimSuffix(config.BaseURL, "/"),
		apiKey:     config.APIKey,
		httpClient: &http.Client{Timeout: requestTimeout},
	}
}

// providerError omits the provider's message, which can quote the API key or an email address.
type providerError struct {
	statusCode int
	Type       string `json:"type"`
	Code       string `json:"code"`
	Parameter  string `json:"param"`
}

func (e *providerError) Error() string {
	return fmt.Sprintf("status %d, type %q, code %q, param %q", e.statusCode, e.Type, e.Code, e.Parameter)
}

func isResourceMissing(err error) bool {
	cause, isProviderError := errors.AsType[*providerError](err)
	return isProviderError && cause.Code == "resource_missing"
}

func isCustomerMissing(err error) bool {
	cause, isProviderError := errors.AsType[*providerError](err)
	return isProviderError && cause.Code == "resource_missing" && cause.Parameter == "customer"
}

// sendRequest sends parameters as a POST's form or as another method's query, and decodes the reply into a T.
func sendRequest[T any](ctx context.Context, c *client, method, path string, parameters url.Values) (T, error) {
	var result T
	address, form := c.baseURL+path, ""
	if method == http.MethodPost {
		form = parameters.Encode()
	} else if len(parameters) > 0 {
		address += "?" + parameters.Encode()
	}
	request, err := http.NewRequestWithContext(ctx, method, address, strings.NewReader(form))
	if err != nil {
		return result, fmt.Errorf("%s %s: %w", method, path, err)
	}
	request.Header.Set("Authorization", "Bearer "+c.apiKey)
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	request.Header.Set("Stripe-Version", apiVersion)

	response, err := c.httpClient.Do(request)
	if err != nil {
		return result, fmt.Errorf("%s %s: %w", method, path, err)
	}
	defer response.Body.Close()

	decoder := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes))
	if response.StatusCode != http.StatusOK {
		var body struct {
			Error providerError `json:"error"`
		}
		// A proxy's error page is not JSON; the status code is then the only detail.
		_ = decoder.Decode(&body)
		body.Error.statusCode = response.StatusCode
		return result, fmt.Errorf("%s %s: %w", method, path, &body.Error)
	}
	if err := decoder.Decode(&result); err != nil {
		return result, fmt.Errorf("%s %s: decode response: %w", method, path, err)
	}
	return result, nil
}
