package billing

import (
	"context"
	"errors"
	"fmt"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/user"
)

// A request can lose two races, for the customer and for the session, before it reuses the winner's session.
const maxCheckoutAttempts = 4

var errCustomerChanged = apperror.New(apperror.Conflict, "another checkout request for this user is in progress")

// CreateCheckout returns the hosted page that moves buyer to planID: a checkout for a user without a subscription,
// and a page of the portal for a subscriber.
func (s *Service) CreateCheckout(ctx context.Context, buyer user.User, planID plan.ID, returnURL string) (string, error) {
	if err := s.authorizeProviderCall(ctx, buyer.ID); err != nil {
		return "", err
	}
	links, err := s.buildReturnLinks(returnURL)
	if err != nil {
		return "", err
	}
	switch planID {
	case plan.Starter:
		return s.createCancellation(ctx, buyer.ID, links)
	case plan.Creator, plan.Pro:
	default:
		return "", apperror.NewInvalidField("plan", "%q is not one of starter, creator, pro", planID)
	}

	for range maxCheckoutAttempts {
		pageURL, err := s.attemptCheckout(ctx, buyer, planID, links)
		if !errors.Is(err, errCustomerChanged) {
			return pageURL, err
		}
	}
	return "", errCustomerChanged
}

// attemptCheckout never lets a user hold two ways to subscribe. Only the stored session's URL is returned, and that
// session is replaced only after it is closed and the provider then reports no subscription.
func (s *Service) attemptCheckout(ctx context.Context, buyer user.User, planID plan.ID, links returnLinks) (string, error) {
	owner, err := s.findOrCreateCustomer(ctx, buyer)
	if err != nil {
		return "", err
	}
	request := checkoutRequest{
		userID:      buyer.ID.String(),
		customerRef: owner.CustomerRef,
		priceID:     s.Config.getPriceID(planID),
		successURL:  links.completed,
		cancelURL:   links.canceled,
	}
	previous, err := s.client.getCheckout(ctx, owner.CheckoutRef)
	if err != nil {
		return "", wrapProviderError(err)
	}
	latest, err := s.syncCustomer(ctx, owner)
	if err != nil {
		return "", err
	}
	if previous.isOpen() {
		if latest.current == nil && previous.matchesRequest(request) {
			return previous.URL, nil
		}
		if err := s.client.closeCheckout(ctx, previous); err != nil {
			return "", wrapProviderError(err)
		}
		// The session may have been paid since the first read.
		if latest, err = s.syncCustomer(ctx, owner); err != nil {
			return "", err
		}
	}

	if latest.current != nil {
		return s.openPortal(ctx, owner, s.selectFlow(latest, planID, links), links)
	}
	if latest.isPaymentPending {
		return "", apperror.New(apperror.Conflict, "the payment of an earlier checkout is not yet confirmed")
	}
	for _, subscriptionRef := range latest.suspendedRefs {
		if err := s.client.cancelSubscription(ctx, subscriptionRef); err != nil {
			return "", wrapProviderError(err)
		}
	}
	return s.replaceCheckout(ctx, owner, request)
}

// replaceCheckout stores a new session if the stored one is still owner's. A session that loses this race is never
// shown, and expires unused.
func (s *Service) replaceCheckout(ctx context.Context, owner customer, request checkoutRequest) (string, error) {
	session, err := s.client.createCheckout(ctx, request)
	if isCustomerMissing(err) {
		// The customer was deleted at the provider; the next attempt creates another.
		if err := selectCustomer(s.DB.WithContext(ctx), owner).Delete(&customer{}).Error; err != nil {
			return "", fmt.Errorf("delete billing customer: %w", err)
		}
		return "", errCustomerChanged
	}
	if err != nil {
		return "", wrapProviderError(err)
	}

	result := selectCustomer(s.DB.WithContext(ctx), owner).Where("checkout_ref = ?", owner.CheckoutRef).
		Updates(map[string]any{"checkout_ref": session.ID, "page_opened_at": s.Now()})
	if result.Error != nil {
		return "", fmt.Errorf("store checkout session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return "", errCustomerChanged
	}
	return session.URL, nil
}
