package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/plan"
)

// statusClientClosedRequest is logged, by nginx's convention, for a client that left before the response.
const statusClientClosedRequest = 499

var statusByCode = map[apperror.Code]int{
	apperror.InvalidRequest:     http.StatusBadRequest,
	apperror.Unauthorized:       http.StatusUnauthorized,
	apperror.InvalidCode:        http.StatusUnauthorized,
	apperror.QuotaExceeded:      http.StatusPaymentRequired,
	apperror.ProRequired:        http.StatusForbidden,
	apperror.EmailUnverified:    http.StatusForbidden,
	apperror.NotFound:           http.StatusNotFound,
	apperror.Conflict:           http.StatusConflict,
	apperror.PayloadTooLarge:    http.StatusRequestEntityTooLarge,
	apperror.UnsupportedImage:   http.StatusUnsupportedMediaType,
	apperror.AIRefused:          http.StatusUnprocessableEntity,
	apperror.RateLimited:        http.StatusTooManyRequests,
	apperror.Internal:           http.StatusInternalServerError,
	apperror.AIUnavailable:      http.StatusBadGateway,
	apperror.ServiceUnavailable: http.StatusServiceUnavailable,
	apperror.AITimeout:          http.StatusGatewayTimeout,
}

// writeError ends the request with err's code. The text of an uncoded error goes only to the log.
func writeError(c *gin.Context, err error) {
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	coded, isCoded := errors.AsType[*apperror.Error](err)
	if !isCoded {
		coded = apperror.New(apperror.Internal, "internal error; the log has request ID %s", c.Writer.Header().Get(requestIDHeader))
	}
	status := statusByCode[coded.Code]
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	if coded.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(coded.RetryAfter.Seconds()))))
	}

	body := api.ErrorBody{Code: api.ErrorCode(coded.Code), Message: coded.Message, Field: omitZero(coded.Field)}
	if failure, ok := errors.AsType[*job.FailureError](err); ok {
		body.Status = new(api.JobStatusFailed)
		if failure.Job.Action == plan.Generation {
			body.ThumbnailID = &failure.Job.ID
		}
	}
	c.AbortWithStatusJSON(status, body)
}

// writeRequestError ends a request that could not be read or does not match the contract.
func writeRequestError(c *gin.Context, err error) {
	writeError(c, convertRequestError(err))
}

func convertRequestError(err error) error {
	if sizeErr, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.PayloadTooLarge, "body size exceeds limit %d bytes", sizeErr.Limit)
	}
	if apperror.GetCode(err) != apperror.Internal {
		return err
	}
	return apperror.New(apperror.InvalidRequest, "%s", err)
}

func recoverPanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
