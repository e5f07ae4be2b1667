package billing

import (
	"cmp"
	"context"
	"fmt"
	"net/url"

	"github.com/google/uuid"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/applink"
	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/plan"
)

const defaultReturnURL = applink.Scheme + "://billing-return"

var errNoSubscription = apperror.New(apperror.Conflict, "the user has no subscription to manage")

// returnLinks lead from a hosted page to this server, which redirects to the app: the provider rejects app schemes.
type returnLinks struct {
	completed, canceled, closed string
}

// BuildReturnURL returns the link into the app for a user who left a hosted page with outcome.
func (s *Service) BuildReturnURL(returnURL, outcome string) (string, error) {
	return s.ReturnURLs.BuildURL(returnURL, url.Values{"outcome": {outcome}})
}

// CreatePortal returns the hosted page that manages the user's subscription, payment method and invoices.
func (s *Service) CreatePortal(ctx context.Context, userID uuid.UUID, returnURL string) (string, error) {
	if err := s.authorizeProviderCall(ctx, userID); err != nil {
		return "", err
	}
	links, err := s.buildReturnLinks(returnURL)
	if err != nil {
		return "", err
	}
	owner, err := s.requireCustomer(ctx, userID)
	if err != nil {
		return "", err
	}
	return s.openPortal(ctx, owner, nil, links)
}

func (s *Service) createCancellation(ctx context.Context, userID uuid.UUID, links returnLinks) (string, error) {
	owner, err := s.requireCustomer(ctx, userID)
	if err != nil {
		return "", err
	}
	latest, err := s.syncCustomer(ctx, owner)
	if err != nil {
		return "", err
	}
	if latest.current == nil {
		return "", errNoSubscription
	}
	return s.openPortal(ctx, owner, s.selectFlow(latest, plan.Starter, links), links)
}

// selectFlow returns the portal flow that moves a subscriber to planID, or nil for the portal's home page.
func (s *Service) selectFlow(latest snapshot, planID plan.ID, links returnLinks) url.Values {
	current := latest.current
	switch {
	case planID == plan.Starter && !current.CancelsAtPeriodEnd:
		return buildCancellationFlow(current.ProviderRef, links.completed)
	case planID == plan.Starter, planID == current.Plan, current.Status == StatusPastDue:
		return nil
	default:
		return buildPlanChangeFlow(current.ProviderRef, latest.currentItemRef, s.Config.getPriceID(planID), links.completed)
	}
}

func (s *Service) openPortal(ctx context.Context, owner customer, flow url.Values, links returnLinks) (string, error) {
	// The provider links to this URL from every page; in a flow, following it abandons the change.
	returnURL := links.closed
	if flow != nil {
		returnURL = links.canceled
	}
	pageURL, err := s.client.createPortal(ctx, owner.CustomerRef, returnURL, flow)
	if isCustomerMissing(err) {
		return "", errNoSubscription
	}
	if err != nil {
		return "", wrapProviderError(err)
	}
	if err := selectCustomer(s.DB.WithContext(ctx), owner).Update("page_opened_at", s.Now()).Error; err != nil {
		return "", fmt.Errorf("record portal session: %w", err)
	}
	return pageURL, nil
}

func (s *Service) requireCustomer(ctx context.Context, userID uuid.UUID) (customer, error) {
	owner, err := database.FindOptional[customer](s.DB.WithContext(ctx), "user_id = ?", userID)
	if err != nil {
		return customer{}, err
	}
	if owner == nil {
		return customer{}, errNoSubscription
	}
	return *owner, nil
}

func (s *Service) buildReturnLinks(returnURL string) (returnLinks, error) {
	returnURL = cmp.Or(returnURL, defaultReturnURL)
	if err := s.ReturnURLs.Validate(returnURL); err != nil {
		return returnLinks{}, err
	}
	buildLink := func(outcome string) string {
		return s.PublicURL + "/billing/return?" + url.Values{"returnUrl": {returnURL}, "outcome": {outcome}}.Encode()
	}
	return returnLinks{completed: buildLink("completed"), canceled: buildLink("canceled"), closed: buildLink("closed")}, nil
}
