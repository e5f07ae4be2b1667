package social_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/app"
	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/test/apitest"
)

const email = "ana@example.com"

var providerIDs = []string{"google", "apple"}

func startServer(t *testing.T, options ...apitest.Option) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server := apitest.Start(t, append(options, apitest.WithRole(config.RoleAPI))...)
	return server, server.NewClient()
}

func signIn(client *apitest.Client, providerID, email string) api.Session {
	return apitest.Decode[api.Session](client.SignInSocially(providerID, email), http.StatusOK)
}

func TestFirstSignInCreatesAStarterAccount(t *testing.T) {
	t.Parallel()
	server, anonymous := startServer(t)

	for _, providerID := range providerIDs {
		client := server.NewClient()
		client.Token = signIn(anonymous, providerID, providerID+"@example.com").Token

		actual := apitest.Decode[api.User](client.Get("/me"), http.StatusOK)
		assert.Equal(t, providerID+"@example.com", actual.Email)
		assert.EqualValues(t, plan.Starter, actual.Plan)
	}
}

func TestVerifiedEmailJoinsTheExistingAccountInAnyCase(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	expected := server.CreateUser(plan.Pro).User

	for _, providerID := range providerIDs {
		assert.Equal(t, expected.ID, signIn(client, providerID, strings.ToUpper(expected.Email)).User.ID)
	}
}

func TestUnverifiedEmailNeitherJoinsNorCreatesAnAccount(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	existingEmail := server.CreateUser(plan.Pro).User.Email

	for _, providerID := range providerIDs {
		for _, address := range []string{existingEmail, email} {
			_, completion := client.AuthorizeSocial(providerID, url.Values{"action": {"continue"}, "email": {address}})

			client.Post("/auth/social", completion).RequireError(http.StatusForbidden, "email_unverified")
		}
	}
}

func TestLinkedIdentityKeepsItsAccountWhenTheEmailChanges(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	expected := signIn(client, "apple", email).User

	for _, address := range []any{"another@example.com", nil} {
		server.Hosted.Apple.SetClaimEditor(func(claims jwt.MapClaims) { claims["email"] = address })

		assert.Equal(t, expected.ID, signIn(client, "apple", email).User.ID)
	}
}

func TestTheSameSubjectAtAnotherIssuerIsAnotherIdentity(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	setSubject := func(claims jwt.MapClaims) { claims["sub"] = "1" }
	server.Hosted.Google.SetClaimEditor(setSubject)
	server.Hosted.Apple.SetClaimEditor(setSubject)

	assert.NotEqual(t, signIn(client, "google", email).User.ID, signIn(client, "apple", "ben@example.com").User.ID)
}

func TestCancellationReturnsToTheAppAsAccessDenied(t *testing.T) {
	t.Parallel()
	_, client := startServer(t)

	for _, providerID := range providerIDs {
		link, completion := client.AuthorizeSocial(providerID, url.Values{"action": {"cancel"}})

		assert.Equal(t, url.Values{"error": {"access_denied"}, "source": {"test"}, "state": {completion.State}}, link.Query())
	}
}

func TestCallbackWithAnUnknownStateReturnsToTheAppWithoutTheCode(t *testing.T) {
	t.Parallel()
	_, client := startServer(t)

	response := client.Get("/auth/social/callback?state=unknown&code=abc")

	assert.Equal(t, "thumbstamp://auth-return?error=server_error&state=unknown", response.Header.Get("Location"))
}

func TestStartNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	_, client := startServer(t)

	for field, request := range map[string]api.StartSocialSignInJSONBody{
		"providerId": {ProviderID: "unknown", ReturnURL: apitest.SocialReturnURL},
		"returnUrl":  {ProviderID: "google", ReturnURL: "https://other.example"},
	} {
		actual := client.Post("/auth/social/start", request).RequireError(http.StatusBadRequest, "invalid_request")

		assert.Equal(t, &field, actual.Field)
	}
}

func TestSignInSucceedsAfterDiscoveryFailed(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	server.Hosted.Google.SetUnavailablePath("/")
	client.Post("/auth/social/start", api.StartSocialSignInJSONBody{ProviderID: "google", ReturnURL: apitest.SocialReturnURL}).
		RequireError(http.StatusServiceUnavailable, "service_unavailable")

	server.Hosted.Google.SetUnavailablePath("")

	assert.Equal(t, email, signIn(client, "google", email).User.Email)
}

func TestUnavailableSigningKeysAreAnOutageAndNotAWrongCode(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	server.Hosted.Google.SetUnavailablePath("/keys")

	client.SignInSocially("google", email).RequireError(http.StatusServiceUnavailable, "service_unavailable")
}

func TestRejectedClientSecretIsAnOutageAndNotAWrongCode(t *testing.T) {
	t.Parallel()
	_, client := startServer(t, func(dependencies *app.Dependencies) {
		dependencies.Social.Providers[0].AppleKeyID = "KEY0000002"
	})

	client.SignInSocially("apple", email).RequireError(http.StatusServiceUnavailable, "service_unavailable")
}

func TestApplePrivateKeyMayHaveEscapedLineBreaks(t *testing.T) {
	t.Parallel()
	_, client := startServer(t, func(dependencies *app.Dependencies) {
		apple := &dependencies.Social.Providers[0]
		apple.ApplePrivateKey = strings.ReplaceAll(apple.ApplePrivateKey, "\n", `\n`)
	})

	assert.Equal(t, email, signIn(client, "apple", email).User.Email)
}
