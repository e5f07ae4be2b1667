package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"thumbstamp/server/internal/billing"
	"thumbstamp/server/internal/social"
)

// lateWriteMargin covers uploads and other requests that were authenticated just before the deletion.
const lateWriteMargin = 2 * time.Minute

// erasure is the remaining work for a deleted account. Each step clears the fields that it no longer needs.
type erasure struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	Email  string
	billing.ProviderRecords
	SocialGrants []social.Grant `gorm:"serializer:json"`
	RequestedAt  time.Time
}

func (erasure) TableName() string { return "account_erasures" }

// ErasePending runs every step for every deleted account. An erasure is complete once all steps succeed in a pass that
// starts after the account's last job must have ended. It is safe to run in several processes at once.
func (s *Service) ErasePending(ctx context.Context) error {
	latestSettledTime := s.Now().Add(-s.MaxJobDuration - lateWriteMargin)
	var erasures []erasure
	if err := s.DB.WithContext(ctx).Order("requested_at").Find(&erasures).Error; err != nil {
		return fmt.Errorf("list erasures: %w", err)
	}

	// Our own stores come first for all accounts, so that a provider's timeouts cannot delay them.
	failures := make([]error, len(erasures))
	for index, pending := range erasures {
		failures[index] = errors.Join(s.Store.DeletePrefix(ctx, pending.UserID.String()+"/"), s.deleteRateLimits(ctx, pending))
	}
	for index, pending := range erasures {
		failures[index] = errors.Join(failures[index], s.deleteCustomer(ctx, pending), s.revokeGrants(ctx, pending))
		if failures[index] == nil && pending.RequestedAt.Before(latestSettledTime) {
			failures[index] = s.DB.WithContext(ctx).Delete(&pending).Error
		}
	}
	return errors.Join(failures...)
}

func (s *Service) deleteRateLimits(ctx context.Context, pending erasure) error {
	if err := s.Limiter.DeleteUserKeys(ctx, pending.UserID.String(), pending.Email); err != nil {
		return err
	}
	return s.clearColumns(ctx, pending, "email")
}

func (s *Service) deleteCustomer(ctx context.Context, pending erasure) error {
	if err := s.Billing.DeleteProviderRecords(ctx, pending.ProviderRecords); err != nil {
		return fmt.Errorf("delete checkout customer: %w", err)
	}
	return s.clearColumns(ctx, pending, "customer_ref", "checkout_ref")
}

func (s *Service) revokeGrants(ctx context.Context, pending erasure) error {
	if err := s.Social.RevokeGrants(ctx, pending.SocialGrants); err != nil {
		return err
	}
	return s.clearColumns(ctx, pending, "social_grants")
}

func (s *Service) clearColumns(ctx context.Context, pending erasure, columns ...string) error {
	if err := s.DB.WithContext(ctx).Model(&erasure{UserID: pending.UserID}).Select(columns).Updates(erasure{}).Error; err != nil {
		return fmt.Errorf("clear erasure columns %v: %w", columns, err)
	}
	return nil
}
