package ai

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/cenkalti/backoff/v5"
)

const maxErrorBodySize = 16 << 10

var (
	refusalCodes = []string{"moderation_blocked", "content_policy_violation", "content_filter"}
	billingCodes = []string{
		"insufficient_quota", "credit_balance_exhausted", "billing_hard_limit_reached",
		"organization_spend_limit_exceeded", "organization_usage_limit_exceeded", "project_spend_limit_exceeded",
	}
	transientStatuses = []int{http.StatusRequestTimeout, http.StatusConflict, http.StatusTooManyRequests}
)

type errorDetail struct {
	Message string `json:"message"`
	Type    string `json:"type"`
	// Code is a string, a number or null, depending on the server.
	Code any `json:"code"`
}

// classifyErrorResponse returns ErrRefused or ErrUnavailable, wrapped to tell backoff.Retry
// whether and when to try again.
func classifyErrorResponse(response *http.Response, apiKey string) error {
	detail := readErrorDetail(response.Body)
	if apiKey != "" {
		detail.Message = strings.ReplaceAll(detail.Message, apiKey, "[API key]")
	}
	code, _ := detail.Code.(string)
	status := response.StatusCode
	description := fmt.Sprintf("status %d, code %q, message %.300q", status, code, detail.Message)

	switch {
	case slices.Contains(refusalCodes, code):
		return backoff.Permanent(fmt.Errorf("%w: %s", ErrRefused, description))
	case slices.Contains(billingCodes, code), slices.Contains(billingCodes, detail.Type), status == http.StatusPaymentRequired:
		return backoff.Permanent(fmt.Errorf("%w: provider billing limit reached: %s", ErrUnavailable, description))
	case status == http.StatusUnauthorized, status == http.StatusForbidden:
		return backoff.Permanent(fmt.Errorf("%w: provider rejected the API key: %s", ErrUnavailable, description))
	case status < http.StatusInternalServerError && !slices.Contains(transientStatuses, status):
		return backoff.Permanent(fmt.Errorf("%w: %s", ErrUnavailable, description))
	}
	if delay := parseRetryAfter(response.Header.Get("Retry-After")); delay > 0 {
		return fmt.Errorf("%w: %s: %w", ErrUnavailable, description, &backoff.RetryAfterError{Duration: delay})
	}
	return fmt.Errorf("%w: %s", ErrUnavailable, description)
}

// readErrorDetail reports a body in any other format, such as plain text, as the message.
func readErrorDetail(body io.Reader) errorDetail {
	data, err := io.ReadAll(io.LimitReader(body, maxErrorBodySize))
	var envelope struct {
		Error *errorDetail `json:"error"`
	}
	if err != nil || json.Unmarshal(data, &envelope) != nil || envelope.Error == nil {
		return errorDetail{Message: string(data)}
	}
	return *envelope.Error
}

// parseRetryAfter accepts seconds or an HTTP date, and returns 0 for anything else.
func parseRetryAfter(value string) time.Duration {
	if seconds, err := strconv.ParseUint(value, 10, 32); err == nil {
		return time.Duration(seconds) * time.Second
	}
	if date, err := http.ParseTime(value); err == nil {
		return time.Until(date)
	}
	return 0
}
