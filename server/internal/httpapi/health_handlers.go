package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"thumbstamp/server/api"
)

func (h *handler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}

func (h *handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	return api.GetReadiness200Response{}, h.CheckReadiness(ctx)
}

// RestrictToHealthChecks exposes only the health operations of router, for a process that serves no API.
func RestrictToHealthChecks(router http.Handler) http.Handler {
	healthRouter := gin.New()
	healthRouter.GET("/healthz", gin.WrapH(router))
	healthRouter.GET("/readyz", gin.WrapH(router))
	return healthRouter
}
