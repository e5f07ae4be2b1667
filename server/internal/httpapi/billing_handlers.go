package httpapi

import (
	"context"
	"io"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/applink"
	"thumbstamp/server/internal/billing"
	"thumbstamp/server/internal/plan"
)

func (h *handler) GetBilling(ctx context.Context, _ api.GetBillingRequestObject) (api.GetBillingResponseObject, error) {
	state, err := h.Billing.GetState(ctx, getUser(ctx).ID)
	return api.GetBilling200JSONResponse(convertBillingState(state)), err
}

func (h *handler) RefreshBilling(ctx context.Context, _ api.RefreshBillingRequestObject) (api.RefreshBillingResponseObject, error) {
	state, err := h.Billing.RefreshState(ctx, getUser(ctx).ID)
	return api.RefreshBilling200JSONResponse(convertBillingState(state)), err
}

func (h *handler) CreateCheckout(ctx context.Context, request api.CreateCheckoutRequestObject) (api.CreateCheckoutResponseObject, error) {
	pageURL, err := h.Billing.CreateCheckout(ctx, getUser(ctx), plan.ID(request.Body.Plan), dereference(request.Body.ReturnURL))
	return api.CreateCheckout200JSONResponse{URL: pageURL}, err
}

func (h *handler) CreateBillingPortal(ctx context.Context, request api.CreateBillingPortalRequestObject) (api.CreateBillingPortalResponseObject, error) {
	pageURL, err := h.Billing.CreatePortal(ctx, getUser(ctx).ID, dereference(request.Body.ReturnURL))
	return api.CreateBillingPortal200JSONResponse{URL: pageURL}, err
}

func (h *handler) ReturnFromBilling(_ context.Context, request api.ReturnFromBillingRequestObject) (api.ReturnFromBillingResponseObject, error) {
	link, err := h.Billing.BuildReturnURL(request.Params.ReturnURL, string(request.Params.Outcome))
	if err != nil {
		return nil, err
	}
	page, err := applink.RenderPage(link)
	return api.ReturnFromBilling200TextHTMLResponse{Body: page}, err
}

func (h *handler) ReceiveBillingWebhook(ctx context.Context, request api.ReceiveBillingWebhookRequestObject) (api.ReceiveBillingWebhookResponseObject, error) {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, convertRequestError(err)
	}
	return api.ReceiveBillingWebhook204Response{}, h.Billing.HandleWebhook(ctx, request.Params.StripeSignature, body)
}

func convertBillingState(state billing.State) api.Billing {
	converted := api.Billing{
		IsAvailable: len(state.Prices) > 0,
		Prices: convertAll(state.Prices, func(price billing.Price) api.Price {
			return api.Price{Plan: api.PlanID(price.Plan), Amount: price.Amount, Currency: price.Currency, Interval: price.Interval}
		}),
	}
	if subscription := state.Subscription; subscription != nil {
		converted.Subscription = &api.Subscription{
			Plan: api.PlanID(subscription.Plan), Status: api.SubscriptionStatus(subscription.Status),
			CurrentPeriodEnd: subscription.CurrentPeriodEnd.UTC(), CancelsAtPeriodEnd: subscription.CancelsAtPeriodEnd,
		}
	}
	return converted
}
