package fake

import (
	"crypto/rand"
	"net/http"
	"net/url"
	"sync"
	"time"

	"thumbstamp/server/internal/billing"
)

// The fake provider's price IDs.
const (
	CreatorPriceID = "price_creator"
	ProPriceID     = "price_pro"
)

const (
	checkoutAPIKey        = "sk_test_local"
	checkoutWebhookSecret = "whsec_local"
)

type price struct {
	ID      string
	Name    string
	Dollars int
}

var priceByID = map[string]price{
	CreatorPriceID: {ID: CreatorPriceID, Name: "Creator", Dollars: 9},
	ProPriceID:     {ID: ProPriceID, Name: "Pro", Dollars: 19},
}

type checkoutSession struct {
	id, customerID, priceID, status string
	successURL, cancelURL           string
	metadataPriceID                 string
}

type portalSession struct {
	customerID, returnURL string
	// flowType is empty for the portal's home page.
	flowType, completedURL string
}

// CheckoutProvider is an in-memory, Stripe-compatible API with its hosted pages and signed webhooks.
type CheckoutProvider struct {
	baseURL    *url.URL
	webhookURL string
	now        func() time.Time
	router     *http.ServeMux

	mutex             sync.Mutex
	emailByCustomerID map[string]string
	checkoutByID      map[string]*checkoutSession
	portalByID        map[string]*portalSession
	subscriptions     []*Subscription
	queuedEvents      []Event
	isWebhookPaused   bool
	isUnavailable     bool
}

// NewCheckoutProvider returns a provider to serve at baseURL, with its path unstripped.
func NewCheckoutProvider(baseURL, webhookURL string, now func() time.Time) *CheckoutProvider {
	p := &CheckoutProvider{
		baseURL:           mustParseURL(baseURL),
		webhookURL:        webhookURL,
		now:               now,
		router:            http.NewServeMux(),
		emailByCustomerID: map[string]string{},
		checkoutByID:      map[string]*checkoutSession{},
		portalByID:        map[string]*portalSession{},
	}
	p.registerAPIRoutes()
	p.registerPageRoutes()
	return p
}

func (p *CheckoutProvider) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	http.StripPrefix(p.baseURL.Path, p.router).ServeHTTP(w, r)
}

// Config returns the settings that connect the billing service to this provider.
func (p *CheckoutProvider) Config() billing.Config {
	return billing.Config{
		BaseURL:         p.baseURL.String(),
		APIKey:          checkoutAPIKey,
		WebhookSecret:   checkoutWebhookSecret,
		CreatorPriceIDs: []string{CreatorPriceID},
		ProPriceIDs:     []string{ProPriceID},
	}
}

// SetUnavailable makes the API answer 503.
func (p *CheckoutProvider) SetUnavailable(isUnavailable bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isUnavailable = isUnavailable
}

// CountCustomers returns the number of customers that are not deleted.
func (p *CheckoutProvider) CountCustomers() int {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return len(p.emailByCustomerID)
}

// DeleteCustomers deletes every customer, as an operator can in the provider's dashboard.
func (p *CheckoutProvider) DeleteCustomers() {
	p.mutate(func() {
		for customerID := range p.emailByCustomerID {
			p.removeCustomer(customerID)
		}
	})
}

func (p *CheckoutProvider) removeCustomer(customerID string) {
	delete(p.emailByCustomerID, customerID)
	for _, subscription := range p.findSubscriptions(customerID) {
		subscription.Status = "canceled"
		p.queueSubscriptionEvent(subscription)
	}
}

// mutate runs change under the mutex, then delivers the events that it queued.
func (p *CheckoutProvider) mutate(change func()) {
	p.mutex.Lock()
	change()
	p.mutex.Unlock()
	p.deliverQueuedEvents()
}

func generateID(prefix string) string {
	return prefix + "_" + rand.Text()
}
