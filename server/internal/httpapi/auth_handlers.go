package httpapi

import (
	"context"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/user"
)

func (h *handler) SendSignInCode(ctx context.Context, request api.SendSignInCodeRequestObject) (api.SendSignInCodeResponseObject, error) {
	return api.SendSignInCode204Response{}, h.Auth.SendCode(ctx, request.Body.Email, getGinContext(ctx).ClientIP())
}

func (h *handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	account, err := h.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	session, err := h.createSession(ctx, account)
	return api.VerifySignInCode200JSONResponse(session), err
}

func (h *handler) DeleteSession(ctx context.Context, _ api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, h.Auth.RevokeSession(ctx, getIdentity(ctx).SessionID)
}

func (h *handler) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	return api.GetCurrentUser200JSONResponse(h.convertUser(getUser(ctx))), nil
}

func (h *handler) GetUsage(ctx context.Context, _ api.GetUsageRequestObject) (api.GetUsageResponseObject, error) {
	account := getUser(ctx)
	usage, err := h.Quota.GetUsage(ctx, account)
	if err != nil {
		return nil, err
	}
	getCounter := func(action plan.Action) api.UsageCounter {
		return api.UsageCounter{UsedCount: usage.UsedCounts[action], Limit: plan.Get(account.Plan).Limits[action]}
	}
	return api.GetUsage200JSONResponse{
		Plan: api.PlanID(account.Plan), PeriodStart: usage.Period.Start, PeriodEnd: usage.Period.End,
		Generations: getCounter(plan.Generation), Gradings: getCounter(plan.Grading), Comparisons: getCounter(plan.Comparison),
	}, nil
}

func (h *handler) createSession(ctx context.Context, account user.User) (api.Session, error) {
	token, err := h.Auth.CreateSession(ctx, account.ID)
	return api.Session{Token: token, User: h.convertUser(account)}, err
}

func (h *handler) convertUser(account user.User) api.User {
	return api.User{
		ID: account.ID, Email: account.Email, Plan: api.PlanID(account.Plan),
		PeriodStart: account.GetPeriod(h.Now()).Start, CreatedAt: account.CreatedAt,
	}
}
