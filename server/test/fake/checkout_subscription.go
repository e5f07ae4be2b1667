package fake

import "time"

// Subscription is the fake provider's record of a subscription.
type Subscription struct {
	ID                     string
	PriceID                string
	Status                 string
	InvoiceStatus          string
	PeriodStart, PeriodEnd time.Time
	CancelsAtPeriodEnd     bool

	customerID string
}

// Price returns the price's name and amount, for the hosted pages.
func (s *Subscription) Price() any {
	return priceByID[s.PriceID]
}

// StartNextPeriod advances the billing cycle. As at the real provider, the subscription stays active while the new
// invoice is a draft.
func (s *Subscription) StartNextPeriod() {
	s.PeriodStart, s.PeriodEnd = s.PeriodEnd, s.PeriodEnd.AddDate(0, 1, 0)
	s.InvoiceStatus = "draft"
}

// PayInvoice settles the latest invoice.
func (s *Subscription) PayInvoice() {
	s.Status, s.InvoiceStatus = "active", "paid"
}

// FailInvoice declines the latest invoice's payment.
func (s *Subscription) FailInvoice() {
	s.Status, s.InvoiceStatus = "past_due", "open"
}

// EndPeriod renews the subscription, or ends it if its cancellation is scheduled.
func (s *Subscription) EndPeriod() {
	if s.CancelsAtPeriodEnd {
		s.Status = "canceled"
		return
	}
	s.StartNextPeriod()
	s.PayInvoice()
}

func (s *Subscription) getItemID() string {
	return "si_" + s.ID
}

func (s *Subscription) getOtherPrice() price {
	if s.PriceID == ProPriceID {
		return priceByID[CreatorPriceID]
	}
	return priceByID[ProPriceID]
}

// encode reports a scheduled cancellation through cancel_at alone, as the real portal does in flexible billing mode.
func (s *Subscription) encode(isInvoiceExpanded bool) object {
	encoded := object{
		"id": s.ID, "object": "subscription", "customer": s.customerID, "status": s.Status,
		"cancel_at": nil, "cancel_at_period_end": false, "latest_invoice": "in_" + s.ID,
		"items": object{"object": "list", "has_more": false, "data": []object{{
			"id": s.getItemID(), "object": "subscription_item", "price": object{"id": s.PriceID, "object": "price"},
			"current_period_start": s.PeriodStart.Unix(), "current_period_end": s.PeriodEnd.Unix(),
		}}},
	}
	if s.CancelsAtPeriodEnd {
		encoded["cancel_at"] = s.PeriodEnd.Unix()
	}
	if isInvoiceExpanded {
		encoded["latest_invoice"] = object{"id": "in_" + s.ID, "object": "invoice", "status": s.InvoiceStatus}
	}
	return encoded
}

// ListSubscriptions returns copies of the subscriptions that are not canceled, oldest first.
func (p *CheckoutProvider) ListSubscriptions() []Subscription {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	var copies []Subscription
	for _, subscription := range p.subscriptions {
		if subscription.Status != "canceled" {
			copies = append(copies, *subscription)
		}
	}
	return copies
}

// UpdateSubscription applies change to the newest subscription and sends its webhook.
func (p *CheckoutProvider) UpdateSubscription(change func(*Subscription)) {
	p.mutate(func() {
		subscription := p.subscriptions[len(p.subscriptions)-1]
		change(subscription)
		p.queueSubscriptionEvent(subscription)
	})
}

func (p *CheckoutProvider) findSubscriptions(customerID string) []*Subscription {
	var found []*Subscription
	for _, subscription := range p.subscriptions {
		if subscription.customerID == customerID && subscription.Status != "canceled" {
			found = append(found, subscription)
		}
	}
	return found
}

func (p *CheckoutProvider) findNewestSubscription(customerID string) *Subscription {
	found := p.findSubscriptions(customerID)
	if len(found) == 0 {
		return nil
	}
	return found[len(found)-1]
}
