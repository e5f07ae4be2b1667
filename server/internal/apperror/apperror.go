// Package apperror defines the coded errors that the API reports to clients.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Code is the machine-readable kind of an error.
type Code string

// The codes of the HTTP contract.
const (
	InvalidRequest     Code = "invalid_request"
	Unauthorized       Code = "unauthorized"
	InvalidCode        Code = "invalid_code"
	QuotaExceeded      Code = "quota_exceeded"
	ProRequired        Code = "pro_required"
	EmailUnverified    Code = "email_unverified"
	NotFound           Code = "not_found"
	Conflict           Code = "conflict"
	PayloadTooLarge    Code = "payload_too_large"
	UnsupportedImage   Code = "unsupported_image"
	AIRefused          Code = "ai_refused"
	RateLimited        Code = "rate_limited"
	Internal           Code = "internal"
	AIUnavailable      Code = "ai_unavailable"
	ServiceUnavailable Code = "service_unavailable"
	AITimeout          Code = "ai_timeout"
)

// Error is an error whose Message is safe to send to the client. Its cause is only logged.
type Error struct {
	Code       Code
	Message    string
	Field      string
	RetryAfter time.Duration
	cause      error
}

// New returns an Error with a formatted message.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// Wrap returns an Error with a formatted message and a cause.
func Wrap(cause error, code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...), cause: cause}
}

// NewInvalidField returns an InvalidRequest error whose message starts with the field's name.
func NewInvalidField(field, format string, arguments ...any) *Error {
	return &Error{Code: InvalidRequest, Field: field, Message: field + ": " + fmt.Sprintf(format, arguments...)}
}

// GetCode returns the code of the first Error in err's chain, or Internal if there is none.
func GetCode(err error) Code {
	if coded, ok := errors.AsType[*Error](err); ok {
		return coded.Code
	}
	return Internal
}

func (e *Error) Error() string {
	if e.cause == nil {
		return e.Message
	}
	return e.Message + ": " + e.cause.Error()
}

func (e *Error) Unwrap() error {
	return e.cause
}
