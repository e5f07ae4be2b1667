package billing

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"thumbstamp/server/internal/plan"
)

// Status is a subscription's state in the product.
type Status string

// The statuses. StatusPastDue keeps the plan; StatusCanceled is Starter.
const (
	StatusActive   Status = "active"
	StatusPastDue  Status = "past_due"
	StatusCanceled Status = "canceled"
)

// Subscription is a user's current or last subscription, with its last paid period.
type Subscription struct {
	UserID             uuid.UUID `gorm:"primaryKey"`
	ProviderRef        string
	Plan               plan.ID
	Status             Status
	CurrentPeriodStart time.Time
	CurrentPeriodEnd   time.Time
	CancelsAtPeriodEnd bool
}

// snapshot is the provider's view of one customer.
type snapshot struct {
	// current grants a plan; it is nil if no subscription does.
	current         *Subscription
	currentItemRef  string
	isInvoiceUnpaid bool
	// suspendedRefs are subscriptions that grant nothing, but that a payment could reactivate.
	suspendedRefs []string
	// isPaymentPending means that a new subscription's first payment is not yet confirmed.
	isPaymentPending bool
}

var statusByRemoteStatus = map[string]Status{
	"active":   StatusActive,
	"trialing": StatusActive,
	"past_due": StatusPastDue,
}

// buildSnapshot prefers Pro if an operator gave the customer several subscriptions. An unknown price is an error,
// since treating it as no subscription would downgrade a paying user and sell them a second one.
func (c Config) buildSnapshot(userID uuid.UUID, remotes []remoteSubscription) (snapshot, error) {
	var result snapshot
	for _, remote := range remotes {
		switch remote.Status {
		case "incomplete":
			result.isPaymentPending = true
		case "unpaid", "paused":
			result.suspendedRefs = append(result.suspendedRefs, remote.ID)
		}
		status, grantsPlan := statusByRemoteStatus[remote.Status]
		if !grantsPlan {
			continue
		}
		item, planID, err := c.findPlanItem(remote)
		if err != nil {
			return snapshot{}, err
		}
		if result.current != nil && planID != plan.Pro {
			continue
		}
		result.current = &Subscription{
			UserID:             userID,
			ProviderRef:        remote.ID,
			Plan:               planID,
			Status:             status,
			CurrentPeriodStart: time.Unix(item.CurrentPeriodStart, 0).UTC(),
			CurrentPeriodEnd:   time.Unix(item.CurrentPeriodEnd, 0).UTC(),
			CancelsAtPeriodEnd: remote.CancelAtPeriodEnd || (remote.CancelAt != 0 && remote.CancelAt <= item.CurrentPeriodEnd),
		}
		result.currentItemRef = item.ID
		// A renewed subscription is active for about an hour before its draft invoice is first charged.
		invoiceStatus := remote.LatestInvoice.Status
		result.isInvoiceUnpaid = status == StatusPastDue || invoiceStatus == "draft" || invoiceStatus == "open"
	}
	return result, nil
}

func (c Config) findPlanItem(remote remoteSubscription) (remoteItem, plan.ID, error) {
	for _, item := range remote.Items.Data {
		if planID, isKnown := c.findPlan(item.Price.ID); isKnown && item.CurrentPeriodEnd > item.CurrentPeriodStart {
			return item, planID, nil
		}
	}
	return remoteItem{}, "", fmt.Errorf("subscription %q has no item with a configured price and a period", remote.ID)
}

// mergeSubscription returns the subscription to store, or nil if the user's plan is not billing's to change.
func mergeSubscription(stored *Subscription, latest snapshot) *Subscription {
	if latest.current == nil {
		if stored == nil || stored.Status == StatusCanceled {
			return nil
		}
		canceled := *stored
		canceled.Status, canceled.CancelsAtPeriodEnd = StatusCanceled, false
		return &canceled
	}

	merged := *latest.current
	if stored == nil || stored.ProviderRef != merged.ProviderRef {
		return &merged
	}
	if latest.isInvoiceUnpaid {
		merged.Plan, merged.CurrentPeriodStart, merged.CurrentPeriodEnd = stored.Plan, stored.CurrentPeriodStart, stored.CurrentPeriodEnd
	}
	// Usage is keyed by the period's start, so keeping it carries usage over a plan change that restarts the cycle.
	if merged.CurrentPeriodStart.Before(stored.CurrentPeriodEnd) {
		merged.CurrentPeriodStart = stored.CurrentPeriodStart
	}
	return &merged
}
