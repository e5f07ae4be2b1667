package apitest

import (
	"net/http"
	"net/url"
	"regexp"

	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/plan"
)

// SocialReturnURL is the return URL of the sign-ins that AuthorizeSocial starts.
const SocialReturnURL = "thumbstamp://auth-return?source=test"

var hiddenInputPattern = regexp.MustCompile(`type="hidden" name="(\w+)" value="(\w+)"`)

// OpenPage requests an absolute URL without the session, as a browser does.
func (c *Client) OpenPage(pageURL string) Response {
	return NewClient(c.t, "").Get(pageURL)
}

// SubmitForm posts a form to an absolute URL without the session.
func (c *Client) SubmitForm(pageURL string, form url.Values) Response {
	return NewClient(c.t, "").SendRaw(http.MethodPost, pageURL, "application/x-www-form-urlencoded", []byte(form.Encode()))
}

// SubmitAction presses the button of a hosted page whose value is action.
func (c *Client) SubmitAction(pageURL, action string) Response {
	return c.SubmitForm(pageURL, url.Values{"action": {action}})
}

// CreateCheckout returns the URL of the hosted page that moves the user to the plan.
func (c *Client) CreateCheckout(planID plan.ID) string {
	c.t.Helper()
	return Decode[api.HostedPage](c.Post("/billing/checkout", map[string]any{"plan": planID}), http.StatusOK).URL
}

// Subscribe pays for the plan on the hosted checkout page.
func (c *Client) Subscribe(planID plan.ID) {
	c.t.Helper()
	c.SubmitAction(c.CreateCheckout(planID), "pay").RequireStatus(http.StatusSeeOther)
}

// AuthorizeSocial starts a sign-in and submits the provider's page with form. It returns the link into the app, and
// the request that the app would then send to complete the sign-in.
func (c *Client) AuthorizeSocial(providerID string, form url.Values) (*url.URL, api.CompleteSocialSignInJSONBody) {
	c.t.Helper()
	started := Decode[api.SocialAuthorization](
		c.Post("/auth/social/start", api.StartSocialSignInJSONBody{ProviderID: providerID, ReturnURL: SocialReturnURL}), http.StatusOK)
	verifier := oauth2.GenerateVerifier()
	options := []oauth2.AuthCodeOption{oauth2.S256ChallengeOption(verifier)}
	for name, value := range started.ExtraParams {
		options = append(options, oauth2.SetAuthURLParam(name, value))
	}
	request := oauth2.Config{
		ClientID: started.ClientID, RedirectURL: started.RedirectURI, Scopes: started.Scopes,
		Endpoint: oauth2.Endpoint{AuthURL: started.AuthorizationEndpoint},
	}

	answer := c.SubmitForm(request.AuthCodeURL(started.State, options...), form)
	var callback Response
	if started.ExtraParams["response_mode"] == "form_post" {
		fields := url.Values{}
		for _, match := range hiddenInputPattern.FindAllStringSubmatch(string(answer.Body), -1) {
			fields.Set(match[1], match[2])
		}
		callback = c.SubmitForm(started.RedirectURI, fields)
	} else {
		callback = c.Get(answer.Header.Get("Location"))
	}
	callback.RequireStatus(http.StatusSeeOther)

	link, err := url.Parse(callback.Header.Get("Location"))
	require.NoError(c.t, err)
	return link, api.CompleteSocialSignInJSONBody{
		State: link.Query().Get("state"), Code: link.Query().Get("code"), CodeVerifier: verifier, Nonce: started.ExtraParams["nonce"],
	}
}

// NewSocialForm returns the provider's form for a user who continues with a verified email.
func NewSocialForm(email string) url.Values {
	return url.Values{"action": {"continue"}, "email": {email}, "verified": {"on"}}
}

// SignInSocially runs the whole flow and returns the response of its last request.
func (c *Client) SignInSocially(providerID, email string) Response {
	c.t.Helper()
	_, completion := c.AuthorizeSocial(providerID, NewSocialForm(email))
	return c.Post("/auth/social", completion)
}
