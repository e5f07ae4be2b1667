package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/billing"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/fake"
)

func TestPricesComeFromTheProvider(t *testing.T) {
	t.Parallel()
	_, _, client := startServer(t)

	assert.Equal(t, api.Billing{IsAvailable: true, Prices: []api.Price{
		{Plan: "creator", Amount: 900, Currency: "USD", Interval: "month"},
		{Plan: "pro", Amount: 1900, Currency: "USD", Interval: "month"},
	}}, getBilling(client))
}

func TestPricesAreCachedForTenMinutes(t *testing.T) {
	t.Parallel()
	server, provider, client := startServer(t)
	getBilling(client)
	provider.SetUnavailable(true)

	for _, isAvailable := range []bool{true, false} {
		server.Clock.Advance(5 * time.Minute)

		assert.Equal(t, isAvailable, getBilling(client).IsAvailable)
	}
}

func TestAYearlyPriceIsNotOffered(t *testing.T) {
	t.Parallel()
	var proxy providerProxy
	_, _, client := startServer(t, proxy.install(t))
	proxy.interceptOnce(http.MethodGet, "/v1/prices/"+fake.ProPriceID, replaceResponse(http.StatusOK,
		`{"active":true,"unit_amount":19000,"currency":"usd","recurring":{"interval":"year","interval_count":1}}`))

	assert.False(t, getBilling(client).IsAvailable)
}

func TestPurchasesAreUnavailableWithoutAProvider(t *testing.T) {
	t.Parallel()
	server, _, client := startServer(t, func(dependencies *app.Dependencies) { dependencies.Billing = billing.Config{} })

	assert.JSONEq(t, `{"isAvailable":false,"prices":[]}`, string(client.Get("/billing").Body))
	requestCheckout(client, plan.Pro).RequireError(http.StatusServiceUnavailable, "service_unavailable")
	assert.NoError(t, server.Billing.ReconcileSubscriptions(t.Context()))
}

func TestNewServiceNamesTheMissingVariables(t *testing.T) {
	t.Parallel()
	_, err := billing.NewService(billing.Dependencies{Config: billing.Config{
		BaseURL: "https://provider.example", APIKey: "key", ProPriceIDs: []string{"price_1"},
	}})

	assert.ErrorContains(t, err, "BILLING_CREATOR_PRICE_IDS BILLING_WEBHOOK_SECRET PUBLIC_URL")
}
