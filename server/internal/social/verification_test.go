package social_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"

	"thumbstamp/server/api"
	"thumbstamp/server/test/apitest"
)

func requireRejected(response apitest.Response) string {
	return response.RequireError(http.StatusUnauthorized, "invalid_code").Message
}

func TestInvalidIDTokenClaimsAreRejected(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	clientID := server.Hosted.Google.Config().ClientID

	for name, testCase := range map[string]struct {
		claims          jwt.MapClaims
		expectedMessage string
	}{
		"wrong audience":         {jwt.MapClaims{"aud": "another-client"}, "audience"},
		"second audience":        {jwt.MapClaims{"aud": []string{clientID, "another-client"}}, "azp"},
		"wrong authorized party": {jwt.MapClaims{"azp": "another-client"}, "azp"},
		"wrong issuer":           {jwt.MapClaims{"iss": "https://other.example"}, "different provider"},
		"wrong nonce":            {jwt.MapClaims{"nonce": "another-nonce"}, "nonce"},
		"missing nonce":          {jwt.MapClaims{"nonce": nil}, "nonce"},
		"missing subject":        {jwt.MapClaims{"sub": ""}, "sub"},
		"expired":                {jwt.MapClaims{"exp": server.Clock.Now().Add(-time.Second).Unix()}, "expired"},
	} {
		server.Hosted.Google.SetClaimEditor(func(claims jwt.MapClaims) { maps.Copy(claims, testCase.claims) })

		assert.Contains(t, requireRejected(client.SignInSocially("google", email)), testCase.expectedMessage, name)
	}
}

func TestIDTokenWithAnotherSignatureIsRejected(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	server.Hosted.Google.ReplaceSigningKey()

	assert.Contains(t, requireRejected(client.SignInSocially("google", email)), "signature")
}

func TestReplayedCompletionIsRejected(t *testing.T) {
	t.Parallel()
	_, client := startServer(t)
	_, completion := client.AuthorizeSocial("google", apitest.NewSocialForm(email))
	client.Post("/auth/social", completion).RequireStatus(http.StatusOK)

	assert.Contains(t, requireRejected(client.Post("/auth/social", completion)), "already used")
}

func TestTokenOfAnotherAttemptIsRejectedWithoutPKCE(t *testing.T) {
	t.Parallel()
	_, client := startServer(t)
	_, first := client.AuthorizeSocial("apple", apitest.NewSocialForm(email))
	_, second := client.AuthorizeSocial("apple", apitest.NewSocialForm("ben@example.com"))
	second.Code = first.Code

	assert.Contains(t, requireRejected(client.Post("/auth/social", second)), "nonce claim")
}

func TestEachPartOfTheCompletionIsChecked(t *testing.T) {
	t.Parallel()
	_, client := startServer(t)

	for field, alter := range map[string]func(*api.CompleteSocialSignInJSONBody){
		"state":        func(body *api.CompleteSocialSignInJSONBody) { body.State += "x" },
		"code":         func(body *api.CompleteSocialSignInJSONBody) { body.Code += "x" },
		"codeVerifier": func(body *api.CompleteSocialSignInJSONBody) { body.CodeVerifier += "x" },
		"nonce":        func(body *api.CompleteSocialSignInJSONBody) { body.Nonce += "x" },
	} {
		_, completion := client.AuthorizeSocial("google", apitest.NewSocialForm(email))
		alter(&completion)

		assert.Contains(t, requireRejected(client.Post("/auth/social", completion)), field)
	}
}

func TestAttemptExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server, client := startServer(t)
	_, completion := client.AuthorizeSocial("google", apitest.NewSocialForm(email))

	server.Clock.Advance(15 * time.Minute)

	assert.Contains(t, requireRejected(client.Post("/auth/social", completion)), "state")
}
