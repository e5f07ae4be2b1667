package fake

import (
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"
)

const idTokenLifetime = 10 * time.Minute

type authorization struct {
	email, nonce, codeChallenge string
	isEmailVerified             bool
}

// findInvalidParameter returns the name of a parameter that the authorization request got wrong, or "".
func (p *OIDCProvider) findInvalidParameter(query url.Values) string {
	scopes := strings.Fields(query.Get("scope"))
	for name, isValid := range map[string]bool{
		"client_id":             query.Get("client_id") == oidcClientID,
		"redirect_uri":          query.Get("redirect_uri") == p.redirectURI,
		"response_type":         query.Get("response_type") == "code",
		"response_mode":         (query.Get("response_mode") == "form_post") == (p.dialect == OIDCApple),
		"scope":                 slices.Contains(scopes, "openid") && slices.Contains(scopes, "email"),
		"code_challenge_method": query.Get("code_challenge_method") == "S256",
	} {
		if !isValid {
			return name
		}
	}
	return ""
}

func (p *OIDCProvider) showSignIn(w http.ResponseWriter, r *http.Request) {
	if name := p.findInvalidParameter(r.URL.Query()); name != "" {
		writePage(w, http.StatusBadRequest, "error", "The request's "+name+" is invalid.")
		return
	}
	writePage(w, http.StatusOK, "sign_in", object{
		"Name":  p.dialect,
		"Email": strings.ToLower(string(p.dialect)) + "@example.com",
	})
}

func (p *OIDCProvider) submitSignIn(w http.ResponseWriter, r *http.Request) {
	query := r.URL.Query()
	if p.findInvalidParameter(query) != "" {
		p.showSignIn(w, r)
		return
	}
	answer := url.Values{"state": {query.Get("state")}}
	switch {
	case r.PostFormValue("action") == "continue":
		answer.Set("code", rand.Text())
		p.authorizationByCode[answer.Get("code")] = authorization{
			email:           r.PostFormValue("email"),
			isEmailVerified: r.PostForm.Has("verified"),
			nonce:           query.Get("nonce"),
			codeChallenge:   query.Get("code_challenge"),
		}
	case p.dialect == OIDCApple:
		answer.Set("error", "user_cancelled_authorize")
	default:
		answer.Set("error", "access_denied")
	}

	callbackURL := makeRelative(p.issuer, p.redirectURI)
	if p.dialect == OIDCApple {
		writePage(w, http.StatusOK, "form_post", object{"Action": callbackURL, "Fields": answer})
		return
	}
	http.Redirect(w, r, callbackURL+"?"+answer.Encode(), http.StatusSeeOther)
}

func (p *OIDCProvider) exchangeCode(w http.ResponseWriter, r *http.Request) {
	if !p.isClientAuthenticated(r) {
		writeJSON(w, http.StatusUnauthorized, object{"error": "invalid_client"})
		return
	}
	code := r.PostFormValue("code")
	granted, exists := p.authorizationByCode[code]
	delete(p.authorizationByCode, code)
	isVerifierValid := p.dialect == OIDCApple ||
		oauth2.S256ChallengeFromVerifier(r.PostFormValue("code_verifier")) == granted.codeChallenge
	if !exists || !isVerifierValid || r.PostFormValue("redirect_uri") != p.redirectURI ||
		r.PostFormValue("grant_type") != "authorization_code" {
		writeJSON(w, http.StatusBadRequest, object{"error": "invalid_grant"})
		return
	}

	response := object{"access_token": rand.Text(), "token_type": "Bearer", "id_token": p.signIDToken(granted)}
	if p.dialect == OIDCApple {
		refreshToken := rand.Text()
		p.refreshTokens[refreshToken] = struct{}{}
		response["refresh_token"] = refreshToken
	}
	writeJSON(w, http.StatusOK, response)
}

func (p *OIDCProvider) signIDToken(granted authorization) string {
	claims := jwt.MapClaims{
		"iss":            p.issuer.String(),
		"aud":            oidcClientID,
		"sub":            fmt.Sprintf("%.10x", sha256.Sum256([]byte(granted.email))),
		"iat":            p.now().Unix(),
		"exp":            p.now().Add(idTokenLifetime).Unix(),
		"nonce":          granted.nonce,
		"email":          granted.email,
		"email_verified": granted.isEmailVerified,
	}
	if p.dialect == OIDCApple {
		claims["email_verified"] = strconv.FormatBool(granted.isEmailVerified)
	}
	p.editClaims(claims)
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["kid"] = oidcKeyID
	signed, err := token.SignedString(p.signingKey)
	if err != nil {
		panic(err)
	}
	return signed
}

func (p *OIDCProvider) revokeToken(w http.ResponseWriter, r *http.Request) {
	if !p.isClientAuthenticated(r) {
		writeJSON(w, http.StatusUnauthorized, object{"error": "invalid_client"})
		return
	}
	delete(p.refreshTokens, r.PostFormValue("token"))
}

func (p *OIDCProvider) isClientAuthenticated(r *http.Request) bool {
	if r.PostFormValue("client_id") != oidcClientID {
		return false
	}
	if p.dialect == OIDCGoogle {
		return r.PostFormValue("client_secret") == oidcClientSecret
	}
	token, err := jwt.Parse(
		r.PostFormValue("client_secret"),
		func(*jwt.Token) (any, error) { return &p.clientKey.PublicKey, nil },
		jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer(appleTeamID), jwt.WithSubject(oidcClientID),
		jwt.WithAudience(p.issuer.String()), jwt.WithExpirationRequired(), jwt.WithIssuedAt(), jwt.WithTimeFunc(p.now),
	)
	return err == nil && token.Header["kid"] == appleKeyID
}
