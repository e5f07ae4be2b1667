package fake

import (
	"bytes"
	"net/http"
	"time"

	"thumbstamp/server/internal/social"
)

const hostedPath = "/dev/providers"

// HostedProviders are the checkout and sign-in providers, served beside the API so that a browser can open their pages.
type HostedProviders struct {
	Checkout *CheckoutProvider
	Google   *OIDCProvider
	Apple    *OIDCProvider

	baseURL string
}

// NewHostedProviders returns providers for an API that the server itself reaches at publicURL.
func NewHostedProviders(publicURL string, now func() time.Time) *HostedProviders {
	baseURL, redirectURI := publicURL+hostedPath, publicURL+"/auth/social/callback"
	return &HostedProviders{
		Checkout: NewCheckoutProvider(baseURL+"/checkout", publicURL+"/billing/webhook", now),
		Google:   NewOIDCProvider(OIDCGoogle, baseURL+"/google", redirectURI, now),
		Apple:    NewOIDCProvider(OIDCApple, baseURL+"/apple", redirectURI, now),
		baseURL:  baseURL,
	}
}

// SocialConfig returns the settings of both sign-in providers.
func (h *HostedProviders) SocialConfig() social.Config {
	return social.Config{Providers: []social.ProviderConfig{h.Apple.Config(), h.Google.Config()}}
}

// WrapAPI serves the providers under /dev/providers, and passes other requests to api.
func (h *HostedProviders) WrapAPI(api http.Handler) http.Handler {
	router := http.NewServeMux()
	router.Handle(hostedPath+"/checkout/", h.Checkout)
	router.Handle(hostedPath+"/google/", h.Google)
	router.Handle(hostedPath+"/apple/", h.Apple)
	for _, path := range []string{"/billing/checkout", "/billing/portal", "/auth/social/start"} {
		// A phone cannot open a loopback address, so links to the pages use the host by which it reached the API.
		router.HandleFunc(path, func(w http.ResponseWriter, r *http.Request) {
			api.ServeHTTP(&replacingWriter{w, h.baseURL, "http://" + r.Host + hostedPath}, r)
		})
	}
	router.Handle("/", api)
	return router
}

type replacingWriter struct {
	http.ResponseWriter
	original, replacement string
}

func (w *replacingWriter) Write(data []byte) (int, error) {
	_, err := w.ResponseWriter.Write(bytes.ReplaceAll(data, []byte(w.original), []byte(w.replacement)))
	return len(data), err
}
