package fake

import (
	"io"
	"net/http"
	"strconv"
)

// NewAIErrorFault returns an AIProvider fault that answers with an error of the given status and code.
func NewAIErrorFault(status int, code string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writeProviderError(writer, status, code, "Simulated provider error.")
	}
}

// NewAIRateLimitFault returns an AIProvider fault that answers 429 with a Retry-After header.
func NewAIRateLimitFault(retryAfterSeconds int) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Retry-After", strconv.Itoa(retryAfterSeconds))
		writeProviderError(writer, http.StatusTooManyRequests, "rate_limit_exceeded", "Rate limit reached.")
	}
}

// NewAIReplyFault returns an AIProvider fault that answers with the given status and raw body.
func NewAIReplyFault(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		// An error means that the client has disconnected.
		_, _ = io.WriteString(writer, body)
	}
}

// NewAIChatFault returns an AIProvider fault that answers with a chat completion of the given content.
func NewAIChatFault(finishReason, content string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writeChatCompletion(writer, finishReason, content)
	}
}

// NewAIDisconnectFault returns an AIProvider fault that closes the connection without a response.
func NewAIDisconnectFault() http.HandlerFunc {
	return func(http.ResponseWriter, *http.Request) {
		panic(http.ErrAbortHandler)
	}
}

// NewAITimeoutFault returns an AIProvider fault that never responds.
func NewAITimeoutFault() http.HandlerFunc {
	return func(_ http.ResponseWriter, request *http.Request) {
		<-request.Context().Done()
	}
}
