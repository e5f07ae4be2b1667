package social_test

import (
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/internal/social"
)

func TestConfigReadsNumberedProviders(t *testing.T) {
	t.Parallel()
	actual, err := env.ParseAsWithOptions[social.Config](env.Options{Environment: map[string]string{
		"OIDC_0_ID": "google", "OIDC_0_CLIENT_SECRET": "secret", "OIDC_1_ID": "apple", "OIDC_1_APPLE_TEAM_ID": "team",
	}})

	require.NoError(t, err)
	assert.Equal(t, []social.ProviderConfig{{ID: "google", ClientSecret: "secret"}, {ID: "apple", AppleTeamID: "team"}}, actual.Providers)
}

func TestNewServiceNamesTheInvalidVariable(t *testing.T) {
	t.Parallel()
	for expected, alter := range map[string]func(*social.ProviderConfig){
		"OIDC_1_ID":     func(c *social.ProviderConfig) { c.ID = "first" },
		"CLIENT_ID":     func(c *social.ProviderConfig) { c.ClientID = "" },
		"ISSUER":        func(c *social.ProviderConfig) { c.Issuer = "issuer.example" },
		"CLIENT_SECRET": func(c *social.ProviderConfig) { c.ClientSecret = "" },
		"APPLE_TEAM_ID": func(c *social.ProviderConfig) { c.ClientSecret, c.ApplePrivateKey = "", "key" },
		"parse APPLE_PRIVATE_KEY": func(c *social.ProviderConfig) {
			c.ClientSecret, c.ApplePrivateKey, c.AppleTeamID, c.AppleKeyID = "", "not PEM", "team", "key"
		},
	} {
		first := social.ProviderConfig{ID: "first", Name: "Name", Issuer: "https://issuer.example", ClientID: "id", ClientSecret: "secret"}
		second := first
		second.ID = "second"
		alter(&second)

		_, err := social.NewService(social.Dependencies{
			PublicURL: "https://api.example", Config: social.Config{Providers: []social.ProviderConfig{first, second}},
		})

		assert.ErrorContains(t, err, expected)
	}
}
