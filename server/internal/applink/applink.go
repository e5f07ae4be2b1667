// Package applink validates and builds the links that return from a browser page to the app.
package applink

import (
	"maps"
	"net/url"
	"path"
	"slices"

	"thumbstamp/server/internal/apperror"
)

const (
	// Scheme is the URL scheme that the app registers.
	Scheme = "thumbstamp"

	maxURLLength = 500
)

// Allowlist holds path.Match patterns for the "<scheme>://<host>" of permitted return URLs.
type Allowlist []string

// NewAllowlist permits the app's own scheme and extraPatterns.
func NewAllowlist(extraPatterns ...string) Allowlist {
	return append(Allowlist{Scheme + "://*"}, extraPatterns...)
}

// BuildURL returns returnURL with parameters added to its query, or an error if returnURL is not permitted.
func (a Allowlist) BuildURL(returnURL string, parameters url.Values) (string, error) {
	if len(returnURL) > maxURLLength {
		return "", apperror.NewInvalidField("returnUrl", "exceeds limit %d bytes", maxURLLength)
	}
	parsed, err := url.Parse(returnURL)
	if err != nil || parsed.Opaque != "" || parsed.User != nil || !a.containsOrigin(parsed.Scheme+"://"+parsed.Host) {
		return "", apperror.NewInvalidField("returnUrl", "is not a permitted link into the app")
	}
	query := parsed.Query()
	maps.Copy(query, parameters)
	parsed.RawQuery = query.Encode()
	return parsed.String(), nil
}

// Validate returns an error if returnURL is not permitted.
func (a Allowlist) Validate(returnURL string) error {
	_, err := a.BuildURL(returnURL, nil)
	return err
}

func (a Allowlist) containsOrigin(origin string) bool {
	return slices.ContainsFunc(a, func(pattern string) bool {
		isMatch, err := path.Match(pattern, origin)
		return err == nil && isMatch
	})
}
