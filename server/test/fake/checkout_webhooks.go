package fake

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"log/slog"
	"net/http"
	"time"
)

const webhookTimeout = 15 * time.Second

// Event is the body of a webhook.
type Event []byte

// PauseWebhooks queues later events instead of sending them.
func (p *CheckoutProvider) PauseWebhooks() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isWebhookPaused = true
}

// DequeueEvents removes and returns the unsent events, oldest first.
func (p *CheckoutProvider) DequeueEvents() []Event {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	events := p.queuedEvents
	p.queuedEvents = nil
	return events
}

// SendEvent signs and posts event, and returns the response's status code.
func (p *CheckoutProvider) SendEvent(event Event) (int, error) {
	ctx, cancel := context.WithTimeout(context.Background(), webhookTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, p.webhookURL, bytes.NewReader(event))
	if err != nil {
		return 0, fmt.Errorf("create webhook request: %w", err)
	}
	timestamp := p.now().Unix()
	mac := hmac.New(sha256.New, []byte(checkoutWebhookSecret))
	mac.Write(fmt.Appendf(nil, "%d.%s", timestamp, []byte(event)))
	request.Header.Set("Stripe-Signature", fmt.Sprintf("t=%d,v1=%x", timestamp, mac.Sum(nil)))
	request.Header.Set("Content-Type", "application/json; charset=utf-8")

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return 0, fmt.Errorf("send webhook: %w", err)
	}
	defer response.Body.Close()
	return response.StatusCode, nil
}

func (p *CheckoutProvider) deliverQueuedEvents() {
	p.mutex.Lock()
	isPaused := p.isWebhookPaused
	p.mutex.Unlock()
	if isPaused {
		return
	}
	for _, event := range p.DequeueEvents() {
		if status, err := p.SendEvent(event); status != http.StatusNoContent {
			slog.Warn("webhook delivery failed", "status", status, "error", err)
		}
	}
}

func (p *CheckoutProvider) queueEvent(eventType string, subject object) {
	event, err := json.Marshal(object{
		"id": generateID("evt"), "object": "event", "type": eventType, "created": p.now().Unix(),
		"data": object{"object": subject},
	})
	if err != nil {
		panic(err)
	}
	p.queuedEvents = append(p.queuedEvents, event)
}

func (p *CheckoutProvider) queueSubscriptionEvent(subscription *Subscription) {
	eventType := "customer.subscription.updated"
	if subscription.Status == "canceled" {
		eventType = "customer.subscription.deleted"
	}
	p.queueEvent(eventType, subscription.encode(false))
}
