package httpapi

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/auth"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/internal/user"
)

const (
	identityKey      = "identity"
	defaultBodyLimit = 64 << 10
	// formOverhead is the room for a multipart body's boundaries and text fields.
	formOverhead = 64 << 10
)

// contentLimits holds, by method and path, the operations whose content may exceed defaultBodyLimit.
var contentLimits = map[string]int64{
	"POST /images":          render.MaxUploadBytes,
	"POST /elements":        render.MaxElementBytes,
	"POST /billing/webhook": 1 << 20,
}

// uuidFormat adds a format that the validator does not check by default.
var uuidFormat = openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))

// loadRoutes indexes the contract's operations by method and Gin path.
func loadRoutes() (map[string]*routers.Route, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI contract: %w", err)
	}
	// enforceContract authenticates. The validator's own security check would buffer every upload in memory.
	contract.Security = nil

	toGinPath := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]*routers.Route{}
	for path, item := range contract.Paths.Map() {
		for method, operation := range item.Operations() {
			routes[method+" "+toGinPath.Replace(path)] = &routers.Route{
				Spec: contract, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return routes, nil
}

// enforceContract authenticates, limits and validates a request as its operation in the contract demands.
func (h *handler) enforceContract(routes map[string]*routers.Route) gin.HandlerFunc {
	return func(c *gin.Context) {
		routeKey := c.Request.Method + " " + c.FullPath()
		route := routes[routeKey]
		if isPublic := route.Operation.Security != nil && len(*route.Operation.Security) == 0; !isPublic {
			token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
			identity, err := h.Auth.Authenticate(c.Request.Context(), token)
			if err != nil {
				writeError(c, err)
				return
			}
			c.Set(identityKey, identity)
		}
		if err := limitBody(c, routeKey); err != nil {
			writeError(c, err)
			return
		}
		removeEmptyQueryValues(c.Request.URL)
		if err := validateRequest(c, route); err != nil {
			writeRequestError(c, err)
		}
	}
}

// limitBody refuses a declared length above the operation's limit, and cuts an undeclared one off at it.
func limitBody(c *gin.Context, routeKey string) error {
	contentLimit, bodyLimit := int64(defaultBodyLimit), int64(defaultBodyLimit)
	if limit, exists := contentLimits[routeKey]; exists {
		contentLimit, bodyLimit = limit, limit+formOverhead
	}
	if c.Request.ContentLength > bodyLimit {
		return apperror.New(apperror.PayloadTooLarge, "body size %d exceeds limit %d bytes", c.Request.ContentLength, contentLimit)
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, bodyLimit)
	return nil
}

// removeEmptyQueryValues makes "?platform=" mean the same as an absent parameter.
func removeEmptyQueryValues(requestURL *url.URL) {
	query := requestURL.Query()
	maps.DeleteFunc(query, func(name string, _ []string) bool { return query.Get(name) == "" })
	requestURL.RawQuery = query.Encode()
}

// validateRequest checks parameters and JSON bodies. Other bodies are streamed, so their handlers check them.
func validateRequest(c *gin.Context, route *routers.Route) error {
	body := route.Operation.RequestBody
	pathParameters := map[string]string{}
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParameters, Route: route,
		Options: &openapi3filter.Options{
			ExcludeRequestBody: body == nil || body.Value.Content["application/json"] == nil,
			// Handlers then receive the validated value; a second decode would match field names in any case.
			KeepValidatedValue:      true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{uuidFormat},
		},
	})
	return nameInvalidField(err)
}

// nameInvalidField converts a validator's error about one parameter or property. It returns any other unchanged.
func nameInvalidField(err error) error {
	requestErr, isRequestErr := errors.AsType[*openapi3filter.RequestError](err)
	schemaErr, isSchemaErr := errors.AsType[*openapi3.SchemaError](err)
	isParameterErr := isRequestErr && requestErr.Parameter != nil
	switch {
	case isParameterErr && isSchemaErr:
		return apperror.NewInvalidField(requestErr.Parameter.Name, "%s", schemaErr.Reason)
	case isParameterErr:
		return apperror.NewInvalidField(requestErr.Parameter.Name, "%v", requestErr.Err)
	case isSchemaErr && len(schemaErr.JSONPointer()) > 0:
		return apperror.NewInvalidField(schemaErr.JSONPointer()[0], "%s", schemaErr.Reason)
	case isSchemaErr:
		return apperror.NewInvalidField("body", "%s", schemaErr.Reason)
	default:
		return err
	}
}

// getIdentity returns the identity that enforceContract stored for a non-public operation.
func getIdentity(ctx context.Context) auth.Identity {
	return getGinContext(ctx).MustGet(identityKey).(auth.Identity)
}

func getUser(ctx context.Context) user.User {
	return getIdentity(ctx).User
}
