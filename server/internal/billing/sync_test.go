package billing_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/fake"
)

func TestDuplicateAndReversedWebhooksGiveTheLatestState(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)
	provider.PauseWebhooks()
	client.Subscribe(plan.Pro)
	provider.UpdateSubscription(func(s *fake.Subscription) { s.PriceID = fake.CreatorPriceID })
	events := provider.DequeueEvents()
	slices.Reverse(events)

	for _, event := range slices.Repeat(events, 2) {
		status, err := provider.SendEvent(event)

		require.NoError(t, err)
		assert.Equal(t, http.StatusNoContent, status)
		assert.Equal(t, plan.Creator, getPlan(client))
	}
}

func TestSlowProviderReadCannotOverwriteALaterOne(t *testing.T) {
	t.Parallel()
	var proxy providerProxy
	_, provider, client := startServer(t, proxy.install(t))
	client.Subscribe(plan.Pro)
	proxy.interceptOnce(http.MethodGet, "/v1/subscriptions", func(*httptest.ResponseRecorder) {
		provider.UpdateSubscription(func(s *fake.Subscription) { s.Status = "canceled" })
	})

	refreshBilling(client)

	assert.Equal(t, plan.Starter, getPlan(client))
}

func TestWebhookWithAnInvalidSignatureChangesNothing(t *testing.T) {
	t.Parallel()
	server, provider, client := startServer(t)
	provider.PauseWebhooks()
	client.Subscribe(plan.Pro)
	sender := server.NewClient().WithHeader("Stripe-Signature", fmt.Sprintf("t=%d,v1=%s", server.Clock.Now().Unix(), validSignature))

	response := sender.SendRaw(http.MethodPost, "/billing/webhook", "application/json", provider.DequeueEvents()[0])

	response.RequireError(http.StatusBadRequest, "invalid_request")
	assert.Equal(t, plan.Starter, getPlan(client))
}

func TestUnrelatedWebhooksAreAcknowledged(t *testing.T) {
	t.Parallel()
	_, provider, _ := startServer(t)

	for _, event := range []string{
		`{"type":"invoice.paid","data":{"object":{"customer":"cus_unknown"}}}`,
		`{"type":"checkout.session.completed","data":{"object":{"customer":null}}}`,
		`{"type":"payout.paid","data":{"object":{}}}`,
	} {
		status, err := provider.SendEvent(fake.Event(event))

		require.NoError(t, err)
		assert.Equal(t, http.StatusNoContent, status, event)
	}
}

func TestWebhookFailsWhileTheProviderIsUnavailable(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)
	provider.PauseWebhooks()
	client.Subscribe(plan.Pro)
	provider.SetUnavailable(true)

	status, err := provider.SendEvent(provider.DequeueEvents()[0])

	require.NoError(t, err)
	assert.Equal(t, http.StatusServiceUnavailable, status)
}

func TestRefreshGrantsThePlanBeforeTheWebhook(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)
	provider.PauseWebhooks()
	client.Subscribe(plan.Pro)
	require.Equal(t, plan.Starter, getPlan(client))

	refreshBilling(client)

	assert.Equal(t, plan.Pro, getPlan(client))
}

func TestUnusableProviderRepliesKeepThePlan(t *testing.T) {
	t.Parallel()
	var proxy providerProxy
	_, _, client := startServer(t, proxy.install(t))
	client.Subscribe(plan.Pro)

	for body, status := range map[string]int{
		``:   http.StatusOK,
		`{}`: http.StatusOK,
		`{"data":[{"id":"sub_1","status":"active"}]}`: http.StatusOK,
		`{"error":{"code":"rate_limit"}}`:             http.StatusTooManyRequests,
		`{"error":{"type":"invalid_request_error"}}`:  http.StatusUnauthorized,
		`<html>Not Found</html>`:                      http.StatusNotFound,
	} {
		proxy.interceptOnce(http.MethodGet, "/v1/subscriptions", replaceResponse(status, body))

		client.Post("/billing/refresh", nil).RequireError(http.StatusServiceUnavailable, "service_unavailable")

		assert.Equal(t, plan.Pro, getPlan(client), body)
	}
}

func TestReconciliationRepairsAMissedPurchaseWithinMinutes(t *testing.T) {
	t.Parallel()
	server, provider, client := startServer(t)
	provider.PauseWebhooks()
	client.Subscribe(plan.Pro)
	server.Clock.Advance(10 * time.Minute)

	require.NoError(t, server.Billing.ReconcileSubscriptions(t.Context()))

	assert.Equal(t, plan.Pro, getPlan(client))
}

func TestReconciliationRepairsAMissedRenewalWithinMinutes(t *testing.T) {
	t.Parallel()
	server, provider, client := startServer(t)
	client.Subscribe(plan.Pro)
	expectedStart := client.GetUsage().PeriodEnd
	server.Clock.Set(expectedStart.Add(-time.Minute))
	refreshBilling(client)
	provider.PauseWebhooks()
	provider.UpdateSubscription((*fake.Subscription).EndPeriod)
	server.Clock.Advance(10 * time.Minute)

	require.NoError(t, server.Billing.ReconcileSubscriptions(t.Context()))

	assert.Equal(t, expectedStart, client.GetUsage().PeriodStart)
}

func TestReconciliationReadsOtherCustomersDaily(t *testing.T) {
	t.Parallel()
	server, provider, client := startServer(t)
	client.Subscribe(plan.Pro)
	server.Clock.Advance(48 * time.Hour)
	refreshBilling(client)
	provider.PauseWebhooks()
	provider.UpdateSubscription(func(s *fake.Subscription) { s.Status = "canceled" })

	for _, expected := range []plan.ID{plan.Pro, plan.Starter} {
		server.Clock.Advance(12 * time.Hour)
		require.NoError(t, server.Billing.ReconcileSubscriptions(t.Context()))

		assert.Equal(t, expected, getPlan(client))
	}
}

func TestReconciliationContinuesAfterOneCustomerFails(t *testing.T) {
	t.Parallel()
	server, provider, failingClient := startServer(t)
	provider.PauseWebhooks()
	failingClient.Subscribe(plan.Pro)
	provider.UpdateSubscription(func(s *fake.Subscription) { s.PriceID = "price_unknown" })
	client := server.CreateUser(plan.Starter)
	client.Subscribe(plan.Pro)
	server.Clock.Advance(time.Hour)

	require.ErrorContains(t, server.Billing.ReconcileSubscriptions(t.Context()), "1 of 2")

	assert.Equal(t, plan.Pro, getPlan(client))
}

func TestRefreshIsRateLimited(t *testing.T) {
	t.Parallel()
	_, _, client := startServer(t)
	client.CreateCheckout(plan.Pro)

	acceptedCount := 0
	response := client.Post("/billing/refresh", nil)
	for ; response.Status == http.StatusOK && acceptedCount < 1000; acceptedCount++ {
		response = client.Post("/billing/refresh", nil)
	}

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	assert.GreaterOrEqual(t, acceptedCount, 119)
}
