package httpapi

import (
	"log/slog"
	"regexp"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

const requestIDHeader = "X-Request-Id"

var requestIDPattern = regexp.MustCompile(`^[\w.-]{1,64}$`)

// logRequest assigns the request ID and writes one line. It logs the route pattern, since a URL can hold a code.
func (h *handler) logRequest(c *gin.Context) {
	requestID := c.GetHeader(requestIDHeader)
	if !requestIDPattern.MatchString(requestID) {
		requestID = uuid.NewString()
	}
	c.Header(requestIDHeader, requestID)
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store")
	startTime := time.Now()

	c.Next()

	level := slog.LevelInfo
	attributes := []any{
		"request_id", requestID, "method", c.Request.Method, "route", c.FullPath(),
		"status", c.Writer.Status(), "duration_ms", time.Since(startTime).Milliseconds(),
	}
	if err := c.Errors.Last(); err != nil {
		level, attributes = slog.LevelError, append(attributes, "error", err.Err)
	}
	h.Logger.Log(c.Request.Context(), level, "request", attributes...)
}
