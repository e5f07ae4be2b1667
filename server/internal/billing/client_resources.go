package billing

import (
	"context"
	"errors"
	"maps"
	"net/http"
	"net/url"
)

type remoteObject struct {
	ID string `json:"id"`
}

type remotePrice struct {
	IsActive   bool   `json:"active"`
	UnitAmount *int   `json:"unit_amount"`
	Currency   string `json:"currency"`
	Recurring  struct {
		Interval      string `json:"interval"`
		IntervalCount int    `json:"interval_count"`
	} `json:"recurring"`
}

type remoteCheckout struct {
	ID         string            `json:"id"`
	Status     string            `json:"status"`
	URL        string            `json:"url"`
	SuccessURL string            `json:"success_url"`
	Metadata   map[string]string `json:"metadata"`
}

type remoteItem struct {
	ID                 string       `json:"id"`
	Price              remoteObject `json:"price"`
	CurrentPeriodStart int64        `json:"current_period_start"`
	CurrentPeriodEnd   int64        `json:"current_period_end"`
}

type remoteSubscription struct {
	ID                string `json:"id"`
	Status            string `json:"status"`
	CancelAt          int64  `json:"cancel_at"`
	CancelAtPeriodEnd bool   `json:"cancel_at_period_end"`
	Items             struct {
		Data []remoteItem `json:"data"`
	} `json:"items"`
	LatestInvoice struct {
		Status string `json:"status"`
	} `json:"latest_invoice"`
}

type checkoutRequest struct {
	userID, customerRef, priceID string
	successURL, cancelURL        string
}

func (r remoteCheckout) isOpen() bool {
	return r.Status == "open"
}

func (r remoteCheckout) matchesRequest(request checkoutRequest) bool {
	return r.Metadata["price_id"] == request.priceID && r.SuccessURL == request.successURL
}

func (c *client) getPrice(ctx context.Context, priceID string) (remotePrice, error) {
	return sendRequest[remotePrice](ctx, c, http.MethodGet, "/v1/prices/"+url.PathEscape(priceID), nil)
}

func (c *client) createCustomer(ctx context.Context, userID, email string) (string, error) {
	created, err := sendRequest[remoteObject](ctx, c, http.MethodPost, "/v1/customers", url.Values{
		"email":             {email},
		"metadata[user_id]": {userID},
	})
	return created.ID, err
}

// deleteCustomer also cancels the customer's subscriptions. A missing customer is no error.
func (c *client) deleteCustomer(ctx context.Context, customerRef string) error {
	_, err := sendRequest[remoteObject](ctx, c, http.MethodDelete, "/v1/customers/"+url.PathEscape(customerRef), nil)
	if isResourceMissing(err) {
		return nil
	}
	return err
}

// listSubscriptions returns the subscriptions that are not canceled. A missing customer has none.
func (c *client) listSubscriptions(ctx context.Context, customerRef string) ([]remoteSubscription, error) {
	page, err := sendRequest[struct {
		Data []remoteSubscription `json:"data"`
	}](ctx, c, http.MethodGet, "/v1/subscriptions", url.Values{
		"customer": {customerRef},
		"limit":    {"100"},
		"expand[]": {"data.latest_invoice"},
	})
	if isCustomerMissing(err) {
		return nil, nil
	}
	if err == nil && page.Data == nil {
		return nil, errors.New("subscription list has no data array")
	}
	return page.Data, err
}

func (c *client) cancelSubscription(ctx context.Context, subscriptionRef string) error {
	_, err := sendRequest[remoteObject](ctx, c, http.MethodDelete, "/v1/subscriptions/"+url.PathEscape(subscriptionRef), nil)
	return err
}

func (c *client) createCheckout(ctx context.Context, request checkoutRequest) (remoteCheckout, error) {
	return sendRequest[remoteCheckout](ctx, c, http.MethodPost, "/v1/checkout/sessions", url.Values{
		"mode":                                 {"subscription"},
		"customer":                             {request.customerRef},
		"client_reference_id":                  {request.userID},
		"line_items[0][price]":                 {request.priceID},
		"line_items[0][quantity]":              {"1"},
		"success_url":                          {request.successURL},
		"cancel_url":                           {request.cancelURL},
		"origin_context":                       {"mobile_app"},
		"metadata[price_id]":                   {request.priceID},
		"subscription_data[metadata][user_id]": {request.userID},
	})
}

// getCheckout returns the zero value, which is not open, for an empty or unknown checkoutRef.
func (c *client) getCheckout(ctx context.Context, checkoutRef string) (remoteCheckout, error) {
	if checkoutRef == "" {
		return remoteCheckout{}, nil
	}
	session, err := sendRequest[remoteCheckout](ctx, c, http.MethodGet, "/v1/checkout/sessions/"+url.PathEscape(checkoutRef), nil)
	if isResourceMissing(err) {
		return remoteCheckout{}, nil
	}
	return session, err
}

// closeCheckout ensures that session can no longer be paid.
func (c *client) closeCheckout(ctx context.Context, session remoteCheckout) error {
	if !session.isOpen() {
		return nil
	}
	path := "/v1/checkout/sessions/" + url.PathEscape(session.ID) + "/expire"
	_, expireError := sendRequest[remoteObject](ctx, c, http.MethodPost, path, nil)
	if expireError == nil {
		return nil
	}
	// Expiry is refused for a session that was paid or expired since it was read.
	if latest, err := c.getCheckout(ctx, session.ID); err != nil || latest.isOpen() {
		return expireError
	}
	return nil
}

// createPortal returns the URL of the portal's home page, or of the page that flow selects.
func (c *client) createPortal(ctx context.Context, customerRef, returnURL string, flow url.Values) (string, error) {
	parameters := url.Values{"customer": {customerRef}, "return_url": {returnURL}}
	maps.Copy(parameters, flow)
	session, err := sendRequest[struct {
		URL string `json:"url"`
	}](ctx, c, http.MethodPost, "/v1/billing_portal/sessions", parameters)
	return session.URL, err
}

func buildPlanChangeFlow(subscriptionRef, itemRef, priceID, completedURL string) url.Values {
	flow := buildFlow("subscription_update_confirm", subscriptionRef, completedURL)
	flow.Set("flow_data[subscription_update_confirm][items][0][id]", itemRef)
	flow.Set("flow_data[subscription_update_confirm][items][0][price]", priceID)
	return flow
}

func buildCancellationFlow(subscriptionRef, completedURL string) url.Values {
	return buildFlow("subscription_cancel", subscriptionRef, completedURL)
}

func buildFlow(flowType, subscriptionRef, completedURL string) url.Values {
	return url.Values{
		"flow_data[type]": {flowType},
		"flow_data[" + flowType + "][subscription]":         {subscriptionRef},
		"flow_data[after_completion][type]":                 {"redirect"},
		"flow_data[after_completion][redirect][return_url]": {completedURL},
	}
}
