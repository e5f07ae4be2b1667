package httpapi

import (
	"context"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/social"
)

func (h *handler) StartSocialSignIn(ctx context.Context, request api.StartSocialSignInRequestObject) (api.StartSocialSignInResponseObject, error) {
	started, err := h.Social.StartSignIn(ctx, request.Body.ProviderID, request.Body.ReturnURL, getGinContext(ctx).ClientIP())
	return api.StartSocialSignIn200JSONResponse{
		AuthorizationEndpoint: started.Endpoint, ClientID: started.ClientID, RedirectURI: started.RedirectURI,
		Scopes: started.Scopes, State: started.State, ExtraParams: started.ExtraParameters,
	}, err
}

func (h *handler) RedirectSocialQuery(ctx context.Context, request api.RedirectSocialQueryRequestObject) (api.RedirectSocialQueryResponseObject, error) {
	answer := request.Params
	location, err := h.Social.BuildReturnURL(ctx, answer.State, dereference(answer.Code), dereference(answer.Error))
	return api.RedirectSocialQuery303Response{Headers: api.RedirectResponseHeaders{Location: location}}, err
}

func (h *handler) RedirectSocialForm(ctx context.Context, request api.RedirectSocialFormRequestObject) (api.RedirectSocialFormResponseObject, error) {
	answer := request.Body
	location, err := h.Social.BuildReturnURL(ctx, answer.State, dereference(answer.Code), dereference(answer.Error))
	return api.RedirectSocialForm303Response{Headers: api.RedirectResponseHeaders{Location: location}}, err
}

func (h *handler) CompleteSocialSignIn(ctx context.Context, request api.CompleteSocialSignInRequestObject) (api.CompleteSocialSignInResponseObject, error) {
	body := request.Body
	account, err := h.Social.CompleteSignIn(ctx, social.Completion{
		State: body.State, Code: body.Code, CodeVerifier: body.CodeVerifier, Nonce: body.Nonce,
	})
	if err != nil {
		return nil, err
	}
	session, err := h.createSession(ctx, account)
	return api.CompleteSocialSignIn200JSONResponse(session), err
}
