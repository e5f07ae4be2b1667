// Package httpapi implements the HTTP contract. Handlers decode a request, call a service and convert its result.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/account"
	"thumbstamp/server/internal/analytics"
	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/auth"
	"thumbstamp/server/internal/billing"
	"thumbstamp/server/internal/brand"
	"thumbstamp/server/internal/comparison"
	"thumbstamp/server/internal/grade"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/media"
	"thumbstamp/server/internal/quota"
	"thumbstamp/server/internal/social"
	"thumbstamp/server/internal/thumbnail"
)

// Services are the features behind the handlers.
type Services struct {
	Auth        *auth.Service
	Quota       *quota.Service
	Jobs        *job.Runner
	Media       *media.Service
	Thumbnails  *thumbnail.Service
	Brand       *brand.Service
	Grades      *grade.Service
	Comparisons *comparison.Service
	Analytics   *analytics.Service
	Billing     *billing.Service
	Social      *social.Service
	Account     *account.Service
}

// Dependencies are what the router needs.
type Dependencies struct {
	Services
	CheckReadiness func(ctx context.Context) error
	// Closed ends the WebSockets, which http.Server.Shutdown does not track.
	Closed         <-chan struct{}
	TrustedProxies []string
	Now            func() time.Time
	Logger         *slog.Logger
}

type handler struct {
	Dependencies
}

func init() {
	// Gin's default mode prints every route to standard output, outside the structured log.
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of every operation in the contract.
func NewRouter(dependencies Dependencies) (http.Handler, error) {
	h := &handler{dependencies}
	routes, err := loadRoutes()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(dependencies.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(h.logRequest, gin.CustomRecoveryWithWriter(nil, recoverPanic))
	router.NoRoute(func(c *gin.Context) {
		writeError(c, apperror.New(apperror.NotFound, "no operation has this method and path"))
	})

	strictHandler := api.NewStrictHandlerWithOptions(h, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc: writeRequestError, HandlerErrorFunc: writeError, ResponseErrorHandlerFunc: writeError,
	})
	api.RegisterHandlersWithOptions(router.Group("", h.enforceContract(routes)), strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeRequestError(c, err) },
	})
	return router, nil
}

// copyContext gives handlers a context that Gin does not reuse, since database drivers read it from other goroutines.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func getGinContext(ctx context.Context) *gin.Context {
	return ctx.Value(gin.ContextKey).(*gin.Context)
}
