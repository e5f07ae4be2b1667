package billing_test

import (
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

// startServer runs no worker, so that no scheduled reconciliation interferes, and returns a Starter user.
func startServer(t *testing.T, options ...apitest.Option) (*apitest.Server, *fake.CheckoutProvider, *apitest.Client) {
	t.Helper()
	server := apitest.Start(t, append(options, apitest.WithRole(config.RoleAPI))...)
	return server, server.Hosted.Checkout, server.CreateUser(plan.Starter)
}

func getPlan(client *apitest.Client) plan.ID {
	return plan.ID(client.GetUsage().Plan)
}

func getBilling(client *apitest.Client) api.Billing {
	return apitest.Decode[api.Billing](client.Get("/billing"), http.StatusOK)
}

func refreshBilling(client *apitest.Client) api.Billing {
	return apitest.Decode[api.Billing](client.Post("/billing/refresh", nil), http.StatusOK)
}

func createPortal(client *apitest.Client) string {
	return apitest.Decode[api.HostedPage](client.Post("/billing/portal", map[string]any{}), http.StatusOK).URL
}

func requestCheckout(client *apitest.Client, planID plan.ID) apitest.Response {
	return client.Post("/billing/checkout", map[string]any{"plan": planID})
}

func recordGenerations(t *testing.T, server *apitest.Server, client *apitest.Client, usedCount int) {
	t.Helper()
	require.NoError(t, server.DB.Exec(
		"INSERT INTO usages (user_id, period_start, action, used_count) VALUES (?, ?, ?, ?)",
		client.User.ID, client.GetUsage().PeriodStart, plan.Generation, usedCount).Error)
}

// providerProxy sits between the server and the checkout provider.
type providerProxy struct {
	hookByRequest sync.Map
}

// interceptOnce runs hook after the provider has answered the next matching request, before the server sees the answer.
func (p *providerProxy) interceptOnce(method, path string, hook func(response *httptest.ResponseRecorder)) {
	p.hookByRequest.Store(method+" "+path, hook)
}

func (p *providerProxy) install(t *testing.T) apitest.Option {
	return func(dependencies *app.Dependencies) {
		target, err := url.Parse(dependencies.Billing.BaseURL)
		require.NoError(t, err)
		upstream := httputil.NewSingleHostReverseProxy(target)
		server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			response := httptest.NewRecorder()
			upstream.ServeHTTP(response, r)
			if hook, exists := p.hookByRequest.LoadAndDelete(r.Method + " " + r.URL.Path); exists {
				hook.(func(*httptest.ResponseRecorder))(response)
			}
			w.WriteHeader(response.Code)
			_, _ = response.Body.WriteTo(w)
		}))
		t.Cleanup(server.Close)
		dependencies.Billing.BaseURL = server.URL
	}
}

func replaceResponse(status int, body string) func(*httptest.ResponseRecorder) {
	return func(response *httptest.ResponseRecorder) {
		response.Code = status
		response.Body.Reset()
		response.Body.WriteString(body)
	}
}
