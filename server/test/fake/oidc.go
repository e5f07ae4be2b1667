package fake

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"encoding/pem"
	"net/http"
	"net/url"
	"strings"
	"sync"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/golang-jwt/jwt/v5"

	"thumbstamp/server/internal/social"
)

// OIDCDialect selects whose rules an OIDCProvider follows.
type OIDCDialect string

const (
	// OIDCGoogle answers in the query, enforces PKCE and takes a fixed client secret.
	OIDCGoogle OIDCDialect = "Google"
	// OIDCApple requires form_post and a signed client secret, ignores PKCE, and encodes booleans as strings.
	OIDCApple OIDCDialect = "Apple"
)

const (
	oidcClientID     = "thumbstamp-local"
	oidcClientSecret = "oidc-local"
	oidcKeyID        = "signing-key"
	appleTeamID      = "TEAM000001"
	appleKeyID       = "KEY0000001"
)

// OIDCProvider is an in-memory OpenID Connect provider whose sign-in page accepts any email address.
type OIDCProvider struct {
	dialect      OIDCDialect
	issuer       *url.URL
	redirectURI  string
	now          func() time.Time
	publishedKey *ecdsa.PublicKey
	clientKey    *ecdsa.PrivateKey
	router       *http.ServeMux

	mutex               sync.Mutex
	signingKey          *ecdsa.PrivateKey
	authorizationByCode map[string]authorization
	refreshTokens       map[string]struct{}
	editClaims          func(jwt.MapClaims)
	unavailablePath     string
}

// NewOIDCProvider returns a provider to serve at issuer, with its path unstripped. It accepts only redirectURI.
func NewOIDCProvider(dialect OIDCDialect, issuer, redirectURI string, now func() time.Time) *OIDCProvider {
	signingKey := mustGenerateKey()
	p := &OIDCProvider{
		dialect:             dialect,
		issuer:              mustParseURL(issuer),
		redirectURI:         redirectURI,
		now:                 now,
		signingKey:          signingKey,
		publishedKey:        &signingKey.PublicKey,
		clientKey:           mustGenerateKey(),
		router:              http.NewServeMux(),
		authorizationByCode: map[string]authorization{},
		refreshTokens:       map[string]struct{}{},
		editClaims:          func(jwt.MapClaims) {},
	}
	p.router.HandleFunc("GET /.well-known/openid-configuration", p.getMetadata)
	p.router.HandleFunc("GET /keys", p.getKeys)
	p.router.HandleFunc("GET /authorize", p.showSignIn)
	p.router.HandleFunc("POST /authorize", p.submitSignIn)
	p.router.HandleFunc("POST /token", p.exchangeCode)
	p.router.HandleFunc("POST /revoke", p.revokeToken)
	return p
}

func (p *OIDCProvider) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.unavailablePath != "" && strings.HasPrefix(r.URL.Path, p.issuer.Path+p.unavailablePath) {
		w.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	http.StripPrefix(p.issuer.Path, p.router).ServeHTTP(w, r)
}

// Config returns the settings that connect the social service to this provider.
func (p *OIDCProvider) Config() social.ProviderConfig {
	config := social.ProviderConfig{Name: string(p.dialect), Issuer: p.issuer.String(), ClientID: oidcClientID}
	if p.dialect == OIDCGoogle {
		config.ID, config.ClientSecret = "google", oidcClientSecret
		return config
	}
	encodedKey, err := x509.MarshalPKCS8PrivateKey(p.clientKey)
	if err != nil {
		panic(err)
	}
	config.ID, config.AppleTeamID, config.AppleKeyID = "apple", appleTeamID, appleKeyID
	config.ApplePrivateKey = string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey}))
	return config
}

// SetClaimEditor makes edit run on the claims of each later ID token before it is signed.
func (p *OIDCProvider) SetClaimEditor(edit func(jwt.MapClaims)) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.editClaims = edit
}

// ReplaceSigningKey signs later ID tokens with a key that is not published.
func (p *OIDCProvider) ReplaceSigningKey() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.signingKey = mustGenerateKey()
}

// SetUnavailablePath makes the endpoints under path, such as "/" or "/keys", answer 503; "" restores them.
func (p *OIDCProvider) SetUnavailablePath(path string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.unavailablePath = path
}

// CountRefreshTokens returns the number of refresh tokens that are not revoked.
func (p *OIDCProvider) CountRefreshTokens() int {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return len(p.refreshTokens)
}

func (p *OIDCProvider) getMetadata(w http.ResponseWriter, _ *http.Request) {
	issuer := p.issuer.String()
	writeJSON(w, http.StatusOK, object{
		"issuer":                                issuer,
		"authorization_endpoint":                issuer + "/authorize",
		"token_endpoint":                        issuer + "/token",
		"revocation_endpoint":                   issuer + "/revoke",
		"jwks_uri":                              issuer + "/keys",
		"id_token_signing_alg_values_supported": []string{"ES256"},
		"token_endpoint_auth_methods_supported": []string{"client_secret_post"},
	})
}

func (p *OIDCProvider) getKeys(w http.ResponseWriter, _ *http.Request) {
	writeJSON(w, http.StatusOK, jose.JSONWebKeySet{Keys: []jose.JSONWebKey{
		{Key: p.publishedKey, KeyID: oidcKeyID, Algorithm: "ES256", Use: "sig"},
	}})
}

func mustGenerateKey() *ecdsa.PrivateKey {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		panic(err)
	}
	return key
}
