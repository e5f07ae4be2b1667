package billing

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/user"
)

const (
	// Every customer is reconciled this often.
	reconciliationInterval = 24 * time.Hour
	// A customer whose change is expected, after a hosted page or the period's end, is reconciled this often.
	expectedChangeInterval = 10 * time.Minute
	// A checkout session can be paid for 24 hours.
	hostedPageLifetime = 25 * time.Hour
)

// HandleWebhook verifies an event and syncs the customer that it names. An error makes the provider resend it.
func (s *Service) HandleWebhook(ctx context.Context, signatureHeader string, body []byte) error {
	if err := s.requireProvider(); err != nil {
		return err
	}
	if err := VerifySignature(signatureHeader, body, s.Config.WebhookSecret, s.Now()); err != nil {
		return apperror.New(apperror.InvalidRequest, "Stripe-Signature: %v", err)
	}
	var event struct {
		Type string `json:"type"`
		Data struct {
			Object struct {
				CustomerRef string `json:"customer"`
			} `json:"object"`
		} `json:"data"`
	}
	if err := json.Unmarshal(body, &event); err != nil {
		return apperror.New(apperror.InvalidRequest, "decode event: %v", err)
	}
	if !affectsSubscription(event.Type) {
		return nil
	}

	owner, err := database.FindOptional[customer](s.DB.WithContext(ctx), "customer_ref = ?", event.Data.Object.CustomerRef)
	if owner == nil {
		return err
	}
	_, err = s.syncCustomer(ctx, *owner)
	return err
}

func affectsSubscription(eventType string) bool {
	return strings.HasPrefix(eventType, "customer.subscription.") || eventType == "checkout.session.completed" ||
		eventType == "invoice.paid" || eventType == "invoice.payment_failed"
}

// ReconcileSubscriptions repairs missed webhooks by syncing the customers that are due, least recently synced first.
// It is safe to run in several processes at once.
func (s *Service) ReconcileSubscriptions(ctx context.Context) error {
	if !s.Config.isEnabled() {
		return nil
	}
	now := s.Now()
	var dueCustomers []customer
	err := s.DB.WithContext(ctx).Raw(`
		SELECT c.* FROM billing_customers c LEFT JOIN subscriptions s USING (user_id)
		WHERE c.synced_at <= ?
		   OR c.synced_at <= ? AND (c.page_opened_at > ? OR s.status <> ? AND s.current_period_end <= ?)
		ORDER BY c.synced_at`,
		now.Add(-reconciliationInterval), now.Add(-expectedChangeInterval), now.Add(-hostedPageLifetime), StatusCanceled, now,
	).Scan(&dueCustomers).Error
	if err != nil {
		return fmt.Errorf("list due billing customers: %w", err)
	}

	var lastError error
	failureCount := 0
	for _, owner := range dueCustomers {
		if err := ctx.Err(); err != nil {
			return errors.Join(err, lastError)
		}
		if _, err := s.syncCustomer(ctx, owner); err != nil {
			lastError = err
			failureCount++
		}
	}
	if lastError != nil {
		return fmt.Errorf("sync failed for %d of %d customers: %w", failureCount, len(dueCustomers), lastError)
	}
	return nil
}

// syncCustomer reads the customer's subscriptions from the provider and stores them, unless a read that started later
// is already stored.
func (s *Service) syncCustomer(ctx context.Context, owner customer) (snapshot, error) {
	var version int64
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE billing_customers SET requested_version = requested_version + 1
		WHERE customer_ref = ? RETURNING requested_version`, owner.CustomerRef,
	).Scan(&version).Error
	if err != nil {
		return snapshot{}, fmt.Errorf("number provider read: %w", err)
	}

	remotes, err := s.client.listSubscriptions(ctx, owner.CustomerRef)
	if err != nil {
		return snapshot{}, wrapProviderError(err)
	}
	latest, err := s.Config.buildSnapshot(owner.UserID, remotes)
	if err != nil {
		return snapshot{}, wrapProviderError(err)
	}

	return latest, user.RunLocked(s.DB.WithContext(ctx), owner.UserID, func(tx *gorm.DB, _ user.User) error {
		result := selectCustomer(tx, owner).Where("synced_version < ?", version).
			Updates(map[string]any{"synced_version": version, "synced_at": s.Now()})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return storeSnapshot(tx, owner, latest)
	})
}

func storeSnapshot(tx *gorm.DB, owner customer, latest snapshot) error {
	stored, err := database.FindOptional[Subscription](tx, "user_id = ?", owner.UserID)
	if err != nil {
		return err
	}
	merged := mergeSubscription(stored, latest)
	if merged == nil {
		return nil
	}
	if err := tx.Save(merged).Error; err != nil {
		return fmt.Errorf("save subscription: %w", err)
	}
	if merged.Status == StatusCanceled {
		return user.SetPlan(tx, owner.UserID, plan.Starter, plan.Period{})
	}
	return user.SetPlan(tx, owner.UserID, merged.Plan, plan.Period{Start: merged.CurrentPeriodStart, End: merged.CurrentPeriodEnd})
}
