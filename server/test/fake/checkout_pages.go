package fake

import (
	"cmp"
	"net/http"
	"time"
)

const lateConfirmationDelay = 4 * time.Second

var portalActions = map[string]func(*Subscription){
	"switch":      func(s *Subscription) { s.PriceID = s.getOtherPrice().ID },
	"cancel":      func(s *Subscription) { s.CancelsAtPeriodEnd = true },
	"resume":      func(s *Subscription) { s.CancelsAtPeriodEnd = false },
	"pay-invoice": (*Subscription).PayInvoice,
	"end-period":  (*Subscription).EndPeriod,
	"fail-renewal": func(s *Subscription) {
		s.StartNextPeriod()
		s.FailInvoice()
	},
}

// registerPageRoutes adds the hosted pages. A POST's response is small enough to stay buffered until its handler
// returns, so the webhooks arrive before the browser is redirected.
func (p *CheckoutProvider) registerPageRoutes() {
	for pattern, handler := range map[string]http.HandlerFunc{
		"GET /pay/{id}":     p.showCheckout,
		"POST /pay/{id}":    p.submitCheckout,
		"GET /portal/{id}":  p.showPortal,
		"POST /portal/{id}": p.submitPortal,
	} {
		p.router.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
			p.mutate(func() { handler(w, r) })
		})
	}
}

func (p *CheckoutProvider) showCheckout(w http.ResponseWriter, r *http.Request) {
	session, exists := p.checkoutByID[r.PathValue("id")]
	if !exists || session.status != "open" {
		writePage(w, http.StatusGone, "error", "This checkout has expired or is already paid.")
		return
	}
	writePage(w, http.StatusOK, "checkout", object{
		"Price":     priceByID[session.priceID],
		"Email":     p.emailByCustomerID[session.customerID],
		"CancelURL": makeRelative(p.baseURL, session.cancelURL),
	})
}

// submitCheckout creates a subscription even if the customer has one, as the real provider does.
func (p *CheckoutProvider) submitCheckout(w http.ResponseWriter, r *http.Request) {
	session, exists := p.checkoutByID[r.PathValue("id")]
	if !exists || session.status != "open" {
		p.showCheckout(w, r)
		return
	}
	session.status = "complete"
	start := p.now().UTC()
	subscription := &Subscription{
		ID: generateID("sub"), PriceID: session.priceID, Status: "incomplete", InvoiceStatus: "open",
		PeriodStart: start, PeriodEnd: start.AddDate(0, 1, 0), customerID: session.customerID,
	}
	p.subscriptions = append(p.subscriptions, subscription)
	p.queueEvent("customer.subscription.created", subscription.encode(false))

	confirmPayment := func() {
		if subscription.Status == "incomplete" {
			subscription.PayInvoice()
			p.queueEvent("checkout.session.completed", p.encodeCheckout(session))
			p.queueSubscriptionEvent(subscription)
		}
	}
	if r.PostFormValue("action") == "pay-late" {
		time.AfterFunc(lateConfirmationDelay, func() { p.mutate(confirmPayment) })
	} else {
		confirmPayment()
	}
	http.Redirect(w, r, makeRelative(p.baseURL, session.successURL), http.StatusSeeOther)
}

func (p *CheckoutProvider) showPortal(w http.ResponseWriter, r *http.Request) {
	session, exists := p.portalByID[r.PathValue("id")]
	if !exists {
		writePage(w, http.StatusGone, "error", "This session has expired.")
		return
	}
	page, data := "portal", object{"ReturnURL": makeRelative(p.baseURL, session.returnURL)}
	if subscription := p.findNewestSubscription(session.customerID); subscription != nil {
		page = cmp.Or(session.flowType, page)
		data["Subscription"], data["OtherPrice"] = subscription, subscription.getOtherPrice()
	}
	writePage(w, http.StatusOK, page, data)
}

func (p *CheckoutProvider) submitPortal(w http.ResponseWriter, r *http.Request) {
	id := r.PathValue("id")
	session, exists := p.portalByID[id]
	action, isKnown := portalActions[r.PostFormValue("action")]
	if !exists || !isKnown {
		p.showPortal(w, r)
		return
	}
	if subscription := p.findNewestSubscription(session.customerID); subscription != nil {
		action(subscription)
		p.queueSubscriptionEvent(subscription)
	}
	if session.flowType != "" {
		delete(p.portalByID, id)
	}
	target := cmp.Or(session.completedURL, p.baseURL.Path+r.URL.Path)
	http.Redirect(w, r, makeRelative(p.baseURL, target), http.StatusSeeOther)
}
