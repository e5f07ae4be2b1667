package social

import (
	"context"
	"crypto/ecdsa"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"thumbstamp/server/internal/apperror"
)

const (
	requestTimeout = 10 * time.Second
	// keyFetchErrorPrefix identifies a failed request for the signing keys; go-oidc reports it only as text.
	keyFetchErrorPrefix = "failed to verify signature: fetching keys"
)

var httpClient = &http.Client{Timeout: requestTimeout}

type provider struct {
	ProviderConfig
	redirectURI string
	appleKey    *ecdsa.PrivateKey
	now         func() time.Time
	metadata    atomic.Pointer[providerMetadata]
}

type providerMetadata struct {
	AuthMethods   []string `json:"token_endpoint_auth_methods_supported"`
	RevocationURL string   `json:"revocation_endpoint"`

	endpoint oauth2.Endpoint
	verifier *oidc.IDTokenVerifier
}

// credential is the verified result of a code exchange.
type credential struct {
	subject string
	// verifiedEmail is empty if the provider sent no address, or an unverified one.
	verifiedEmail string
	refreshToken  string
}

func newProvider(config ProviderConfig, redirectURI string, now func() time.Time) (*provider, error) {
	if err := config.validate(); err != nil {
		return nil, err
	}
	created := &provider{ProviderConfig: config, redirectURI: redirectURI, now: now}
	if config.isApple() {
		// An environment file often holds the key on one line, with escaped line breaks.
		key, err := jwt.ParseECPrivateKeyFromPEM([]byte(strings.ReplaceAll(config.ApplePrivateKey, `\n`, "\n")))
		if err != nil {
			return nil, fmt.Errorf("parse APPLE_PRIVATE_KEY: %w", err)
		}
		created.appleKey = key
	}
	return created, nil
}

// getMetadata runs discovery on first use, so that a provider's outage cannot stop the server from starting.
func (p *provider) getMetadata(ctx context.Context) (*providerMetadata, error) {
	if cached := p.metadata.Load(); cached != nil {
		return cached, nil
	}
	discovered, err := oidc.NewProvider(oidc.ClientContext(ctx, httpClient), p.Issuer)
	if err != nil {
		return nil, p.wrapError(err)
	}
	metadata := &providerMetadata{
		endpoint: discovered.Endpoint(),
		verifier: discovered.Verifier(&oidc.Config{ClientID: p.ClientID, Now: p.now}),
	}
	if err := discovered.Claims(metadata); err != nil {
		return nil, p.wrapError(err)
	}
	// Without an explicit style, x/oauth2 sends the single-use code twice to find out.
	metadata.endpoint.AuthStyle = oauth2.AuthStyleInHeader
	if slices.Contains(metadata.AuthMethods, "client_secret_post") {
		metadata.endpoint.AuthStyle = oauth2.AuthStyleInParams
	}
	p.metadata.Store(metadata)
	return metadata, nil
}

func (p *provider) exchangeCode(ctx context.Context, code, codeVerifier, nonce string) (credential, error) {
	metadata, err := p.getMetadata(ctx)
	if err != nil {
		return credential{}, err
	}
	client := oauth2.Config{ClientID: p.ClientID, ClientSecret: p.ClientSecret, Endpoint: metadata.endpoint, RedirectURL: p.redirectURI}
	if p.isApple() {
		if client.ClientSecret, err = p.signAppleSecret(); err != nil {
			return credential{}, err
		}
	}

	token, err := client.Exchange(oidc.ClientContext(ctx, httpClient), code, oauth2.VerifierOption(codeVerifier))
	if refusal, isRefusal := errors.AsType[*oauth2.RetrieveError](err); isRefusal {
		if refusal.ErrorCode == "invalid_grant" {
			return credential{}, apperror.New(apperror.InvalidCode, "the provider rejected code or codeVerifier")
		}
		// The response's description can quote the code.
		err = fmt.Errorf("token endpoint returned status %d, error %q", refusal.Response.StatusCode, refusal.ErrorCode)
	}
	if err != nil {
		return credential{}, p.wrapError(err)
	}

	rawIDToken, _ := token.Extra("id_token").(string)
	verified, err := p.verifyIDToken(ctx, metadata.verifier, rawIDToken, nonce)
	if err != nil && strings.HasPrefix(err.Error(), keyFetchErrorPrefix) {
		return credential{}, p.wrapError(err)
	}
	if err != nil {
		return credential{}, apperror.New(apperror.InvalidCode, "ID token is invalid: %v", err)
	}
	if p.isApple() {
		verified.refreshToken = token.RefreshToken
	}
	return verified, nil
}

// verifyIDToken adds the checks that go-oidc leaves to its caller to those of signature, issuer, audience and expiry.
func (p *provider) verifyIDToken(ctx context.Context, verifier *oidc.IDTokenVerifier, rawIDToken, nonce string) (credential, error) {
	idToken, err := verifier.Verify(ctx, rawIDToken)
	if err != nil {
		return credential{}, err
	}
	var claims struct {
		AuthorizedParty string `json:"azp"`
		Email           string `json:"email"`
		// Apple sends the string "true" in place of the boolean.
		EmailVerified any `json:"email_verified"`
	}
	if err := idToken.Claims(&claims); err != nil {
		return credential{}, err
	}
	switch {
	case idToken.Nonce != nonce:
		return credential{}, errors.New("nonce claim does not match the request")
	case idToken.Subject == "":
		return credential{}, errors.New("sub claim is empty")
	case (claims.AuthorizedParty != "" || len(idToken.Audience) > 1) && claims.AuthorizedParty != p.ClientID:
		return credential{}, errors.New("azp claim names another client")
	}

	verified := credential{subject: idToken.Subject}
	if claims.EmailVerified == true || claims.EmailVerified == "true" {
		verified.verifiedEmail = claims.Email
	}
	return verified, nil
}

func (p *provider) wrapError(err error) error {
	return apperror.Wrap(err, apperror.ServiceUnavailable, "request to sign-in provider %q failed", p.ID)
}
