package billing_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/billing"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/fake"
)

func TestUpgradeKeepsThePeriodsUsage(t *testing.T) {
	t.Parallel()
	server, provider, client := startServer(t)
	client.Subscribe(plan.Creator)
	recordGenerations(t, server, client, 20)
	server.Clock.Advance(24 * time.Hour)

	client.SubmitAction(client.CreateCheckout(plan.Pro), "switch")

	assert.Equal(t, api.UsageCounter{UsedCount: 20, Limit: 50}, client.GetUsage().Generations)
	assert.Len(t, provider.ListSubscriptions(), 1)
}

func TestUpgradeThatRestartsTheCycleKeepsTheUsage(t *testing.T) {
	t.Parallel()
	server, provider, client := startServer(t)
	client.Subscribe(plan.Creator)
	recordGenerations(t, server, client, 20)

	provider.UpdateSubscription(func(s *fake.Subscription) {
		s.PriceID, s.PeriodStart, s.PeriodEnd = fake.ProPriceID, s.PeriodStart.AddDate(0, 0, 5), s.PeriodEnd.AddDate(0, 0, 5)
	})

	assert.Equal(t, api.UsageCounter{UsedCount: 20, Limit: 50}, client.GetUsage().Generations)
}

func TestPaidRenewalResetsTheUsage(t *testing.T) {
	t.Parallel()
	server, provider, client := startServer(t)
	client.Subscribe(plan.Creator)
	recordGenerations(t, server, client, 20)

	provider.UpdateSubscription((*fake.Subscription).EndPeriod)

	assert.Equal(t, api.UsageCounter{UsedCount: 0, Limit: 25}, client.GetUsage().Generations)
}

func TestFailedRenewalKeepsThePlanAndTheLastPaidPeriod(t *testing.T) {
	t.Parallel()
	server, provider, client := startServer(t)
	client.Subscribe(plan.Creator)
	recordGenerations(t, server, client, 20)
	expected := client.GetUsage()
	server.Clock.Set(expected.PeriodEnd.Add(time.Hour))

	provider.UpdateSubscription((*fake.Subscription).StartNextPeriod)
	provider.UpdateSubscription((*fake.Subscription).FailInvoice)

	assert.Equal(t, expected, client.GetUsage())
	assert.EqualValues(t, billing.StatusPastDue, getBilling(client).Subscription.Status)
}

func TestPayingAnOverdueInvoiceStartsTheNewPeriod(t *testing.T) {
	t.Parallel()
	_, _, client := startServer(t)
	client.Subscribe(plan.Creator)
	expectedStart := client.GetUsage().PeriodEnd
	portal := createPortal(client)
	client.SubmitAction(portal, "fail-renewal")

	client.SubmitAction(portal, "pay-invoice")

	assert.Equal(t, expectedStart, client.GetUsage().PeriodStart)
	assert.EqualValues(t, billing.StatusActive, getBilling(client).Subscription.Status)
}

func TestUnpaidUpgradeGrantsNothing(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)
	client.Subscribe(plan.Creator)

	provider.UpdateSubscription(func(s *fake.Subscription) {
		s.PriceID = fake.ProPriceID
		s.FailInvoice()
	})

	assert.Equal(t, plan.Creator, getPlan(client))
}

func TestScheduledCancellationKeepsThePlan(t *testing.T) {
	t.Parallel()
	_, _, client := startServer(t)
	client.Subscribe(plan.Pro)

	client.SubmitAction(client.CreateCheckout(plan.Starter), "cancel")

	assert.True(t, getBilling(client).Subscription.CancelsAtPeriodEnd)
	assert.Equal(t, plan.Pro, getPlan(client))
}

func TestEndedSubscriptionRestoresTheMonthsStarterUsage(t *testing.T) {
	t.Parallel()
	server, _, client := startServer(t)
	recordGenerations(t, server, client, 2)
	expected := client.GetUsage()
	client.Subscribe(plan.Pro)
	portal := createPortal(client)

	client.SubmitAction(portal, "cancel")
	client.SubmitAction(portal, "end-period")

	assert.Equal(t, expected, client.GetUsage())
	assert.EqualValues(t, billing.StatusCanceled, getBilling(client).Subscription.Status)
}

func TestProviderStatusDecidesThePlan(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)
	client.Subscribe(plan.Pro)

	for status, expected := range map[string]plan.ID{
		"trialing": plan.Pro, "past_due": plan.Pro, "unpaid": plan.Starter, "paused": plan.Starter,
		"incomplete": plan.Starter, "incomplete_expired": plan.Starter, "canceled": plan.Starter,
	} {
		provider.UpdateSubscription((*fake.Subscription).PayInvoice)
		require.Equal(t, plan.Pro, getPlan(client))

		provider.UpdateSubscription(func(s *fake.Subscription) { s.Status = status })

		assert.Equal(t, expected, getPlan(client), status)
	}
}

func TestAnEarlierPriceStillGrantsItsPlan(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t, func(dependencies *app.Dependencies) {
		dependencies.Billing.ProPriceIDs = append(dependencies.Billing.ProPriceIDs, "price_earlier")
	})
	client.Subscribe(plan.Creator)

	provider.UpdateSubscription(func(s *fake.Subscription) { s.PriceID = "price_earlier" })

	assert.Equal(t, plan.Pro, getPlan(client))
}

func TestAnUnknownPriceNeitherDowngradesNorAllowsAnotherCheckout(t *testing.T) {
	t.Parallel()
	_, provider, client := startServer(t)
	client.Subscribe(plan.Pro)

	provider.UpdateSubscription(func(s *fake.Subscription) { s.PriceID = "price_unknown" })

	requestCheckout(client, plan.Creator).RequireStatus(http.StatusServiceUnavailable)
	assert.Equal(t, plan.Pro, getPlan(client))
}

func TestRefreshKeepsAPlanThatNoSubscriptionGranted(t *testing.T) {
	t.Parallel()
	server, provider, client := startServer(t)
	client.Subscribe(plan.Creator)
	provider.UpdateSubscription(func(s *fake.Subscription) { s.Status = "canceled" })
	server.SetPlan(client, plan.Pro)

	refreshBilling(client)

	assert.Equal(t, plan.Pro, getPlan(client))
}
