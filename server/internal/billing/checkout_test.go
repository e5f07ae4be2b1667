package billing_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
	"thumbstamp/server/test/fake"
)

func TestPaidCheckoutGrantsThePlanForTheBillingCycle(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)

	client.Subscribe(plan.Pro)

	expected, actual := provider.ListSubscriptions()[0], client.GetUsage()
	assert.EqualValues(t, plan.Pro, actual.Plan)
	assert.Equal(t, expected.PeriodStart.Unix(), actual.PeriodStart.Unix())
	assert.Equal(t, &api.Subscription{Plan: "pro", Status: "active", CurrentPeriodEnd: actual.PeriodEnd}, getBilling(client).Subscription)
}

func TestPaidCheckoutReturnsToTheApp(t *testing.T) {
	t.Parallel()
	_, _, client := startServer(t)
	request := map[string]any{"plan": plan.Pro, "returnUrl": "thumbstamp://billing-return?reason=profiles"}
	page := apitest.Decode[api.HostedPage](client.Post("/billing/checkout", request), http.StatusOK)

	response := client.Get(client.SubmitAction(page.URL, "pay").Header.Get("Location"))

	const expectedLink = "thumbstamp://billing-return?outcome=completed&amp;reason=profiles"
	assert.Contains(t, string(response.Body), `content="0; url=`+expectedLink+`"`)
	assert.Contains(t, string(response.Body), `href="`+expectedLink+`"`)
}

func TestReturningWithoutPaymentGrantsNothing(t *testing.T) {
	t.Parallel()
	_, _, client := startServer(t)
	client.CreateCheckout(plan.Pro)

	client.Get("/billing/return?returnUrl=thumbstamp://billing-return&outcome=completed").RequireStatus(http.StatusOK)

	assert.Nil(t, refreshBilling(client).Subscription)
	assert.Equal(t, plan.Starter, getPlan(client))
}

func TestReturnURLsOutsideTheAllowlistAreRejected(t *testing.T) {
	t.Parallel()
	_, _, client := startServer(t)
	const returnURL = "https://other.example"

	for _, response := range []apitest.Response{
		client.Post("/billing/checkout", map[string]any{"plan": plan.Pro, "returnUrl": returnURL}),
		client.Post("/billing/portal", map[string]any{"returnUrl": returnURL}),
		client.Get("/billing/return?outcome=closed&returnUrl=" + returnURL),
	} {
		assert.Equal(t, new("returnUrl"), response.RequireError(http.StatusBadRequest, "invalid_request").Field)
	}
}

func TestRepeatedCheckoutReturnsTheSamePage(t *testing.T) {
	t.Parallel()
	_, _, client := startServer(t)
	expected := client.CreateCheckout(plan.Pro)

	assert.Equal(t, expected, client.CreateCheckout(plan.Pro))
}

func TestCheckoutForAnotherPlanExpiresTheFirstPage(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)
	firstPage := client.CreateCheckout(plan.Creator)

	client.Subscribe(plan.Pro)

	client.SubmitAction(firstPage, "pay").RequireStatus(http.StatusGone)
	assert.Len(t, provider.ListSubscriptions(), 1)
}

func TestSimultaneousCheckoutsShareOneCustomerAndPage(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)

	responses := make([]apitest.Response, 8)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = requestCheckout(client, plan.Pro) })
	}
	group.Wait()

	expected := client.CreateCheckout(plan.Pro)
	for _, response := range responses {
		assert.Equal(t, expected, apitest.Decode[api.HostedPage](response, http.StatusOK).URL)
	}
	assert.Equal(t, 1, provider.CountCustomers())
}

func TestPayingEveryPageOfSimultaneousCheckoutsCreatesOneSubscription(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)
	provider.PauseWebhooks()

	var group sync.WaitGroup
	for _, planID := range slices.Repeat([]plan.ID{plan.Creator, plan.Pro}, 8) {
		group.Go(func() {
			var page api.HostedPage
			if json.Unmarshal(requestCheckout(client, planID).Body, &page) == nil && page.URL != "" {
				client.SubmitAction(page.URL, "pay")
			}
		})
	}
	group.Wait()
	client.SubmitAction(client.CreateCheckout(plan.Pro), "pay")

	assert.Len(t, provider.ListSubscriptions(), 1)
}

func TestCheckoutBeforeTheWebhookOpensThePlanChange(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)
	provider.PauseWebhooks()
	client.Subscribe(plan.Creator)

	page := client.OpenPage(client.CreateCheckout(plan.Pro))

	assert.Contains(t, string(page.Body), "Confirm change")
}

func TestCheckoutNoticesAPaymentMadeDuringTheRequest(t *testing.T) {
	t.Parallel()
	var proxy providerProxy
	_, provider, client := startServer(t, proxy.install(t))
	provider.PauseWebhooks()
	firstPage := client.CreateCheckout(plan.Creator)
	proxy.interceptOnce(http.MethodGet, "/v1/subscriptions", func(*httptest.ResponseRecorder) {
		client.SubmitAction(firstPage, "pay")
	})

	page := client.OpenPage(client.CreateCheckout(plan.Pro))

	assert.Contains(t, string(page.Body), "Confirm change")
}

func TestCheckoutWaitsForAPaymentThatIsBeingConfirmed(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)
	provider.PauseWebhooks()
	client.Subscribe(plan.Pro)
	provider.UpdateSubscription(func(s *fake.Subscription) { s.Status, s.InvoiceStatus = "incomplete", "open" })

	requestCheckout(client, plan.Pro).RequireError(http.StatusConflict, "conflict")

	assert.Len(t, provider.ListSubscriptions(), 1)
}

func TestCheckoutCancelsAnUnpaidSubscriptionFirst(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)
	client.Subscribe(plan.Creator)
	provider.UpdateSubscription(func(s *fake.Subscription) { s.Status = "unpaid" })

	client.Subscribe(plan.Pro)

	assert.Len(t, provider.ListSubscriptions(), 1)
	assert.Equal(t, plan.Pro, getPlan(client))
}

func TestCheckoutReplacesACustomerThatTheProviderDeleted(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)
	client.Subscribe(plan.Creator)
	provider.DeleteCustomers()

	client.Subscribe(plan.Pro)

	assert.Equal(t, plan.Pro, getPlan(client))
}

func TestCheckoutOpensThePortalWhilePastDue(t *testing.T) {
	t.Parallel()
	_, _, client := startServer(t)
	client.Subscribe(plan.Creator)
	client.SubmitAction(createPortal(client), "fail-renewal")

	page := client.OpenPage(client.CreateCheckout(plan.Pro))

	assert.Contains(t, string(page.Body), "Pay now")
}

func TestManagingWithoutASubscriptionIsAConflict(t *testing.T) {
	t.Parallel()
	_, _, client := startServer(t)

	requestCheckout(client, plan.Starter).RequireError(http.StatusConflict, "conflict")
	client.Post("/billing/portal", map[string]any{}).RequireError(http.StatusConflict, "conflict")
}

func TestCheckoutSucceedsAfterAnOutage(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)
	provider.SetUnavailable(true)
	requestCheckout(client, plan.Pro).RequireError(http.StatusServiceUnavailable, "service_unavailable")

	provider.SetUnavailable(false)
	client.Subscribe(plan.Pro)

	assert.Equal(t, plan.Pro, getPlan(client))
}
