package httpapi_test

import (
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/imagestore"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
)

func TestContractIsValidOpenAPI(t *testing.T) {
	contract, err := api.LoadContract()

	require.NoError(t, err)
	assert.NoError(t, contract.Validate(t.Context()))
}

func TestConfigListsExactlyTheContractsEnums(t *testing.T) {
	t.Parallel()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	schemaNames := map[string]string{
		"plans": "PlanId", "platforms": "PlatformId", "styles": "StyleId", "fonts": "FontId", "moods": "MoodId", "compositions": "CompositionId",
	}

	settings := apitest.Decode[map[string]any](apitest.Start(t).NewClient().Get("/config"), http.StatusOK)

	for field, schemaName := range schemaNames {
		var ids []any
		for _, entry := range settings[field].([]any) {
			ids = append(ids, entry.(map[string]any)["id"])
		}
		assert.Equal(t, contract.Components.Schemas[schemaName].Value.Enum, ids, field)
	}
}

func TestJSONBodyOverSixtyFourKibibytesIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).NewClient()

	response := client.Post("/auth/code", api.SendSignInCodeJSONBody{Email: strings.Repeat("a", 64<<10)})

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge).Message, "65536")
}

func TestBodyOfUndeclaredLengthIsCutOffAtTheLimit(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/auth/code", strings.NewReader(strings.Repeat(" ", 65<<10)))
	request.Header.Set("Content-Type", "application/json")
	request.ContentLength = -1
	recorder := httptest.NewRecorder()

	apitest.Start(t).Handler.ServeHTTP(recorder, request)

	assert.Equal(t, http.StatusRequestEntityTooLarge, recorder.Code)
}

func TestMalformedJSONIsAnInvalidRequest(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).NewClient()

	response := client.SendRaw(http.MethodPost, "/auth/code", "application/json", []byte(`{"email":`))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestValueOfTheWrongFormIsNamed(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	for field, response := range map[string]apitest.Response{
		"thumbnailId": client.Post("/grades", map[string]string{"thumbnailId": "7", "platform": "youtube"}),
		"id":          client.Get("/thumbnails/7"),
		"limit":       client.Get("/thumbnails?limit=ten"),
		"returnUrl":   client.Get("/billing/return?outcome=closed"),
	} {
		body := response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		assert.Equal(t, &field, body.Field, body.Message)
	}
}

func TestFieldNameInAnotherCaseCannotBypassValidation(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t).CreateUser(plan.Starter)

	response := client.Post("/thumbnails/generate", map[string]string{"title": "Title", "platform": "youtube", "STYLEID": "unknown"})

	assert.Equal(t, new("styleId"), response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest).Field)
}

func TestUnknownPathHasACodedError(t *testing.T) {
	t.Parallel()

	apitest.Start(t).NewClient().Get("/unknown").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestInternalErrorRevealsNoDetail(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := server.CreateUser(plan.Starter).WithHeader("X-Request-Id", "trace-1")
	require.NoError(t, server.DB.Exec("DROP TABLE usages").Error)

	body := client.Get("/usage").RequireError(http.StatusInternalServerError, api.ErrorCodeInternal)

	assert.Equal(t, "internal error; the log has request ID trace-1", body.Message)
}

// unreachableStore fails its readiness check.
type unreachableStore struct{ imagestore.Store }

func (unreachableStore) Ping(context.Context) error { return errors.New("connection refused") }

func TestProcessWithoutItsStoreIsAliveButNotReady(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, func(dependencies *app.Dependencies) { dependencies.Images = unreachableStore{dependencies.Images} })

	server.NewClient().Get("/healthz").RequireStatus(http.StatusOK)
	server.NewClient().Get("/readyz").RequireError(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}

func TestWorkerProcessServesOnlyHealthChecks(t *testing.T) {
	t.Parallel()
	client := apitest.Start(t, apitest.WithRole(config.RoleWorker)).NewClient()

	client.Get("/readyz").RequireStatus(http.StatusOK)
	client.Get("/config").RequireStatus(http.StatusNotFound)
}
