// Package billing sells plans through a hosted checkout provider and mirrors its subscriptions.
//
// A plan changes only in syncCustomer, from the provider's answer to a request of ours. A webhook only names the
// customer to ask about, so duplicate, late and reordered events are harmless. No lock or database connection is held
// during a provider call.
package billing

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/applink"
	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/ratelimit"
)

// Dependencies are what a Service needs.
type Dependencies struct {
	Config     Config
	PublicURL  string
	ReturnURLs applink.Allowlist
	DB         *gorm.DB
	Limiter    *ratelimit.Limiter
	Logger     *slog.Logger
	Now        func() time.Time
}

// Service implements the billing rules.
type Service struct {
	Dependencies
	client *client
	prices priceCache
}

// NewService validates the configuration without calling the provider.
func NewService(dependencies Dependencies) (*Service, error) {
	if err := dependencies.Config.validate(dependencies.PublicURL); err != nil {
		return nil, err
	}
	return &Service{Dependencies: dependencies, client: newClient(dependencies.Config)}, nil
}

// State is what the Paywall and Settings show.
type State struct {
	// Prices is empty while purchases are unavailable.
	Prices []Price
	// Subscription is nil if the user never had one.
	Subscription *Subscription
}

// GetState returns the prices and the user's stored subscription.
func (s *Service) GetState(ctx context.Context, userID uuid.UUID) (State, error) {
	subscription, err := database.FindOptional[Subscription](s.DB.WithContext(ctx), "user_id = ?", userID)
	if err != nil {
		return State{}, err
	}
	if !s.Config.isEnabled() {
		return State{Subscription: subscription}, nil
	}
	prices, err := s.getPrices(ctx)
	if err != nil {
		s.Logger.ErrorContext(ctx, "read prices", "error", err)
	}
	return State{Prices: prices, Subscription: subscription}, nil
}

// RefreshState stores the provider's current view of the user's subscription and returns the result.
func (s *Service) RefreshState(ctx context.Context, userID uuid.UUID) (State, error) {
	owner, err := database.FindOptional[customer](s.DB.WithContext(ctx), "user_id = ?", userID)
	if err != nil {
		return State{}, err
	}
	if owner != nil && s.Config.isEnabled() {
		if err := s.authorizeProviderCall(ctx, userID); err != nil {
			return State{}, err
		}
		if _, err := s.syncCustomer(ctx, *owner); err != nil {
			return State{}, err
		}
	}
	return s.GetState(ctx, userID)
}

// authorizeProviderCall keeps one user from using up the provider's rate limit, which all users share.
func (s *Service) authorizeProviderCall(ctx context.Context, userID uuid.UUID) error {
	if err := s.requireProvider(); err != nil {
		return err
	}
	return s.Limiter.Consume(ctx, ratelimit.BillingRequestsPerUser, userID.String())
}

func (s *Service) requireProvider() error {
	if !s.Config.isEnabled() {
		return apperror.New(apperror.ServiceUnavailable, "no checkout provider is configured")
	}
	return nil
}

func wrapProviderError(err error) error {
	return apperror.Wrap(err, apperror.ServiceUnavailable, "checkout provider request failed")
}
