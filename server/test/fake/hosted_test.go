package fake_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
)

func TestHostedPagesKeepTheHostThatTheClientUsed(t *testing.T) {
	t.Parallel()
	const phoneOrigin = "http://workstation.example:8080"
	server := apitest.Start(t)
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, phoneOrigin+"/billing/checkout", strings.NewReader(`{"plan":"pro"}`))
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+server.CreateUser(plan.Starter).Token)
	response := httptest.NewRecorder()

	server.Handler.ServeHTTP(response, request)

	var page api.HostedPage
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &page))
	pagePath, hasOrigin := strings.CutPrefix(page.URL, phoneOrigin)
	require.True(t, hasOrigin, page.URL)
	assert.Regexp(t, `^/billing/return\?`, server.NewClient().SubmitAction(server.URL+pagePath, "pay").Header.Get("Location"))
}
