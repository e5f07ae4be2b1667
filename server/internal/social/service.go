// Package social signs users in through OpenID Connect providers, with the authorization code flow, PKCE and a nonce.
package social

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/subtle"
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/applink"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/user"
)

const (
	attemptLifetime  = 15 * time.Minute
	defaultReturnURL = applink.Scheme + "://auth-return"
)

var errUnknownState = apperror.New(apperror.InvalidCode, "state is unknown, expired or already used")

// Dependencies are what a Service needs.
type Dependencies struct {
	Config      Config
	PublicURL   string
	ReturnURLs  applink.Allowlist
	DB          *gorm.DB
	Redis       *redis.Client
	RedisPrefix string
	Limiter     *ratelimit.Limiter
	Now         func() time.Time
}

// Service implements social sign-in.
type Service struct {
	Dependencies
	providers map[string]*provider
}

// NewService validates the configuration without calling the providers.
func NewService(dependencies Dependencies) (*Service, error) {
	service := &Service{Dependencies: dependencies, providers: map[string]*provider{}}
	for index, config := range dependencies.Config.Providers {
		if dependencies.PublicURL == "" {
			return nil, fmt.Errorf("OIDC_%d_* requires PUBLIC_URL", index)
		}
		if service.providers[config.ID] != nil {
			return nil, fmt.Errorf("OIDC_%d_ID %q is a duplicate", index, config.ID)
		}
		created, err := newProvider(config, dependencies.PublicURL+"/auth/social/callback", dependencies.Now)
		if err != nil {
			return nil, fmt.Errorf("OIDC_%d_*: %w", index, err)
		}
		service.providers[config.ID] = created
	}
	return service, nil
}

// Authorization holds the parameters of an authorization request, to which the app adds its PKCE challenge.
type Authorization struct {
	Endpoint        string
	ClientID        string
	RedirectURI     string
	Scopes          []string
	State           string
	ExtraParameters map[string]string
}

// Completion is what the app presents to finish an attempt.
type Completion struct {
	State, Code, CodeVerifier, Nonce string
}

// attempt is a started sign-in, stored in Redis under its state. It refers to no user.
type attempt struct {
	ProviderID string    `json:"providerId"`
	Nonce      string    `json:"nonce"`
	ReturnURL  string    `json:"returnUrl"`
	ExpiresAt  time.Time `json:"expiresAt"`
}

// StartSignIn creates a single-use attempt.
func (s *Service) StartSignIn(ctx context.Context, providerID, returnURL, clientAddress string) (Authorization, error) {
	selected := s.providers[providerID]
	if selected == nil {
		return Authorization{}, apperror.NewInvalidField("providerId", "%q is not configured", providerID)
	}
	if err := s.ReturnURLs.Validate(returnURL); err != nil {
		return Authorization{}, err
	}
	if err := s.Limiter.ConsumeSignIn(ctx, clientAddress); err != nil {
		return Authorization{}, err
	}
	metadata, err := selected.getMetadata(ctx)
	if err != nil {
		return Authorization{}, err
	}

	state, nonce := rand.Text(), rand.Text()
	encoded, err := json.Marshal(attempt{ProviderID: providerID, Nonce: nonce, ReturnURL: returnURL, ExpiresAt: s.Now().Add(attemptLifetime)})
	if err != nil {
		return Authorization{}, fmt.Errorf("encode attempt: %w", err)
	}
	if err := s.Redis.Set(ctx, s.buildAttemptKey(state), encoded, attemptLifetime).Err(); err != nil {
		return Authorization{}, wrapRedisError(err)
	}

	extraParameters := map[string]string{"nonce": nonce}
	if selected.isApple() {
		extraParameters["response_mode"] = "form_post"
	}
	return Authorization{
		Endpoint:        metadata.endpoint.AuthURL,
		ClientID:        selected.ClientID,
		RedirectURI:     selected.redirectURI,
		Scopes:          []string{oidc.ScopeOpenID, "email"},
		State:           state,
		ExtraParameters: extraParameters,
	}, nil
}

// BuildReturnURL returns the link that hands the provider's answer to the app. A cancellation is always
// "access_denied", and any other failure is "server_error".
func (s *Service) BuildReturnURL(ctx context.Context, state, code, providerError string) (string, error) {
	started, attemptError := s.decodeAttempt(s.Redis.Get(ctx, s.buildAttemptKey(state)))
	parameters := url.Values{"state": {state}}
	switch {
	case providerError == "access_denied" || providerError == "user_cancelled_authorize":
		parameters.Set("error", "access_denied")
	case providerError != "" || code == "" || attemptError != nil:
		parameters.Set("error", "server_error")
	default:
		parameters.Set("code", code)
	}
	// A browser shows this response, so a user whose attempt has expired must still return to the app.
	return s.ReturnURLs.BuildURL(cmp.Or(started.ReturnURL, defaultReturnURL), parameters)
}

// CompleteSignIn consumes the attempt, verifies the provider's code and returns the account that it identifies.
func (s *Service) CompleteSignIn(ctx context.Context, completion Completion) (user.User, error) {
	started, err := s.decodeAttempt(s.Redis.GetDel(ctx, s.buildAttemptKey(completion.State)))
	if err != nil {
		return user.User{}, err
	}
	// Another app can intercept the return link, and a provider may ignore PKCE. The nonce is not in that link.
	if subtle.ConstantTimeCompare([]byte(completion.Nonce), []byte(started.Nonce)) != 1 {
		return user.User{}, apperror.New(apperror.InvalidCode, "nonce does not belong to state")
	}
	selected := s.providers[started.ProviderID]
	if selected == nil {
		return user.User{}, errUnknownState
	}
	verified, err := selected.exchangeCode(ctx, completion.Code, completion.CodeVerifier, started.Nonce)
	if err != nil {
		return user.User{}, err
	}
	return s.findOrLinkUser(ctx, selected.Issuer, verified)
}

func (s *Service) decodeAttempt(reply *redis.StringCmd) (attempt, error) {
	encoded, err := reply.Bytes()
	if errors.Is(err, redis.Nil) {
		return attempt{}, errUnknownState
	}
	if err != nil {
		return attempt{}, wrapRedisError(err)
	}
	var started attempt
	if err := json.Unmarshal(encoded, &started); err != nil {
		return attempt{}, fmt.Errorf("decode attempt: %w", err)
	}
	if !s.Now().Before(started.ExpiresAt) {
		return attempt{}, errUnknownState
	}
	return started, nil
}

func (s *Service) buildAttemptKey(state string) string {
	return s.RedisPrefix + ":social:" + state
}

func wrapRedisError(err error) error {
	return apperror.Wrap(err, apperror.ServiceUnavailable, "sign-in attempt store is unavailable")
}
