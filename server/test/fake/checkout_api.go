package fake

import (
	"net/http"
	"net/url"
	"slices"
)

type object = map[string]any

type apiError struct {
	status          int
	code, parameter string
}

type apiHandler func(r *http.Request) (object, *apiError)

func newMissingResourceError(parameter string) *apiError {
	if parameter == "id" {
		return &apiError{http.StatusNotFound, "resource_missing", parameter}
	}
	return &apiError{http.StatusBadRequest, "resource_missing", parameter}
}

func newInvalidParameterError(parameter string) *apiError {
	return &apiError{status: http.StatusBadRequest, parameter: parameter}
}

func (p *CheckoutProvider) registerAPIRoutes() {
	p.registerAPIRoute("GET /v1/prices/{id}", getPrice)
	p.registerAPIRoute("POST /v1/customers", p.createCustomer, "email", "metadata[user_id]")
	p.registerAPIRoute("DELETE /v1/customers/{id}", p.deleteCustomer)
	p.registerAPIRoute("GET /v1/subscriptions", p.getSubscriptions, "customer", "limit", "expand[]")
	p.registerAPIRoute("DELETE /v1/subscriptions/{id}", p.cancelSubscription)
	p.registerAPIRoute("POST /v1/checkout/sessions", p.createCheckout,
		"mode", "customer", "client_reference_id", "line_items[0][price]", "line_items[0][quantity]", "success_url",
		"cancel_url", "origin_context", "metadata[price_id]", "subscription_data[metadata][user_id]")
	p.registerAPIRoute("GET /v1/checkout/sessions/{id}", p.getCheckout)
	p.registerAPIRoute("POST /v1/checkout/sessions/{id}/expire", p.expireCheckout)
	p.registerAPIRoute("POST /v1/billing_portal/sessions", p.createPortal,
		"customer", "return_url", "flow_data[type]", "flow_data[after_completion][type]",
		"flow_data[after_completion][redirect][return_url]", "flow_data[subscription_cancel][subscription]",
		"flow_data[subscription_update_confirm][subscription]", "flow_data[subscription_update_confirm][items][0][id]",
		"flow_data[subscription_update_confirm][items][0][price]")
}

func (p *CheckoutProvider) registerAPIRoute(pattern string, handler apiHandler, knownParameters ...string) {
	p.router.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		var body object
		failure := p.validateRequest(r, knownParameters)
		if failure == nil {
			body, failure = handler(r)
		}
		if failure != nil {
			writeJSON(w, failure.status, object{"error": object{
				"type": "invalid_request_error", "code": failure.code, "param": failure.parameter,
			}})
			return
		}
		writeJSON(w, http.StatusOK, body)
	})
}

func (p *CheckoutProvider) validateRequest(r *http.Request, knownParameters []string) *apiError {
	switch {
	case p.isUnavailable:
		return &apiError{status: http.StatusServiceUnavailable}
	case r.Header.Get("Authorization") != "Bearer "+checkoutAPIKey:
		return &apiError{status: http.StatusUnauthorized}
	case r.Header.Get("Stripe-Version") == "":
		return newInvalidParameterError("Stripe-Version")
	case r.ParseForm() != nil:
		return newInvalidParameterError("")
	}
	for name := range r.Form {
		if !slices.Contains(knownParameters, name) {
			return &apiError{http.StatusBadRequest, "parameter_unknown", name}
		}
	}
	return nil
}

// validateSessionForm requires an existing customer, and web addresses: the real provider rejects app schemes.
func (p *CheckoutProvider) validateSessionForm(form url.Values, urlParameters ...string) *apiError {
	if _, exists := p.emailByCustomerID[form.Get("customer")]; !exists {
		return newMissingResourceError("customer")
	}
	for _, name := range urlParameters {
		if parsed, err := url.Parse(form.Get(name)); err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") {
			return &apiError{http.StatusBadRequest, "url_invalid", name}
		}
	}
	return nil
}

func getPrice(r *http.Request) (object, *apiError) {
	found, exists := priceByID[r.PathValue("id")]
	if !exists {
		return nil, newMissingResourceError("id")
	}
	return object{
		"id": found.ID, "object": "price", "active": true, "currency": "usd", "unit_amount": found.Dollars * 100,
		"recurring": object{"interval": "month", "interval_count": 1},
	}, nil
}

func (p *CheckoutProvider) createCustomer(r *http.Request) (object, *apiError) {
	id := generateID("cus")
	p.emailByCustomerID[id] = r.PostForm.Get("email")
	return object{"id": id, "object": "customer"}, nil
}

func (p *CheckoutProvider) deleteCustomer(r *http.Request) (object, *apiError) {
	id := r.PathValue("id")
	if _, exists := p.emailByCustomerID[id]; !exists {
		return nil, newMissingResourceError("id")
	}
	p.removeCustomer(id)
	return object{"id": id, "object": "customer", "deleted": true}, nil
}

func (p *CheckoutProvider) getSubscriptions(r *http.Request) (object, *apiError) {
	if failure := p.validateSessionForm(r.Form); failure != nil {
		return nil, failure
	}
	data := []object{}
	for _, subscription := range slices.Backward(p.findSubscriptions(r.Form.Get("customer"))) {
		data = append(data, subscription.encode(r.Form.Get("expand[]") == "data.latest_invoice"))
	}
	return object{"object": "list", "has_more": false, "data": data}, nil
}

func (p *CheckoutProvider) cancelSubscription(r *http.Request) (object, *apiError) {
	for _, subscription := range p.subscriptions {
		if subscription.ID == r.PathValue("id") && subscription.Status != "canceled" {
			subscription.Status = "canceled"
			p.queueSubscriptionEvent(subscription)
			return subscription.encode(false), nil
		}
	}
	return nil, newMissingResourceError("id")
}

func (p *CheckoutProvider) createCheckout(r *http.Request) (object, *apiError) {
	form := r.PostForm
	if failure := p.validateSessionForm(form, "success_url", "cancel_url"); failure != nil {
		return nil, failure
	}
	if form.Get("mode") != "subscription" || form.Get("line_items[0][quantity]") != "1" {
		return nil, newInvalidParameterError("line_items")
	}
	if _, exists := priceByID[form.Get("line_items[0][price]")]; !exists {
		return nil, newMissingResourceError("line_items[0][price]")
	}
	session := &checkoutSession{
		id: generateID("cs"), status: "open", customerID: form.Get("customer"), priceID: form.Get("line_items[0][price]"),
		successURL: form.Get("success_url"), cancelURL: form.Get("cancel_url"), metadataPriceID: form.Get("metadata[price_id]"),
	}
	p.checkoutByID[session.id] = session
	return p.encodeCheckout(session), nil
}

func (p *CheckoutProvider) getCheckout(r *http.Request) (object, *apiError) {
	session, exists := p.checkoutByID[r.PathValue("id")]
	if !exists {
		return nil, newMissingResourceError("id")
	}
	return p.encodeCheckout(session), nil
}

func (p *CheckoutProvider) expireCheckout(r *http.Request) (object, *apiError) {
	session, exists := p.checkoutByID[r.PathValue("id")]
	if !exists {
		return nil, newMissingResourceError("id")
	}
	if session.status != "open" {
		return nil, newInvalidParameterError("status")
	}
	session.status = "expired"
	return p.encodeCheckout(session), nil
}

func (p *CheckoutProvider) encodeCheckout(session *checkoutSession) object {
	encoded := object{
		"id": session.id, "object": "checkout.session", "customer": session.customerID, "status": session.status,
		"success_url": session.successURL, "metadata": object{"price_id": session.metadataPriceID}, "url": nil,
	}
	if session.status == "open" {
		encoded["url"] = p.baseURL.String() + "/pay/" + session.id
	}
	return encoded
}

func (p *CheckoutProvider) createPortal(r *http.Request) (object, *apiError) {
	form := r.PostForm
	if failure := p.validateSessionForm(form, "return_url"); failure != nil {
		return nil, failure
	}
	if form.Has("flow_data[type]") && !p.isValidFlow(form) {
		return nil, newInvalidParameterError("flow_data")
	}
	id := generateID("bps")
	p.portalByID[id] = &portalSession{
		customerID: form.Get("customer"), returnURL: form.Get("return_url"), flowType: form.Get("flow_data[type]"),
		completedURL: form.Get("flow_data[after_completion][redirect][return_url]"),
	}
	return object{"id": id, "object": "billing_portal.session", "url": p.baseURL.String() + "/portal/" + id}, nil
}

func (p *CheckoutProvider) isValidFlow(form url.Values) bool {
	flowType := form.Get("flow_data[type]")
	prefix := "flow_data[" + flowType + "]"
	subscription := p.findNewestSubscription(form.Get("customer"))
	if subscription == nil || form.Get(prefix+"[subscription]") != subscription.ID {
		return false
	}
	if flowType == "subscription_cancel" {
		return !subscription.CancelsAtPeriodEnd
	}
	return form.Get(prefix+"[items][0][id]") == subscription.getItemID() &&
		form.Get(prefix+"[items][0][price]") == subscription.getOtherPrice().ID
}
