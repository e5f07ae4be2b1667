package social

import (
	"errors"

	"thumbstamp/server/internal/config"
)

// Config lists the sign-in providers, read from OIDC_0_ID, OIDC_0_NAME, OIDC_1_ID and so on.
type Config struct {
	Providers []ProviderConfig `envPrefix:"OIDC"`
}

// ProviderConfig describes one OpenID Connect client.
type ProviderConfig struct {
	// ID selects the button's logo in the app; "google" and "apple" have one.
	ID           string `env:"ID"`
	Name         string `env:"NAME"`
	Issuer       string `env:"ISSUER"`
	ClientID     string `env:"CLIENT_ID"`
	ClientSecret string `env:"CLIENT_SECRET"`
	// Apple has no fixed client secret: each one is a JWT signed with ApplePrivateKey, the text of a .p8 file.
	AppleTeamID     string `env:"APPLE_TEAM_ID"`
	AppleKeyID      string `env:"APPLE_KEY_ID"`
	ApplePrivateKey string `env:"APPLE_PRIVATE_KEY"`
}

func (c ProviderConfig) isApple() bool {
	return c.ApplePrivateKey != ""
}

func (c ProviderConfig) validate() error {
	if c.ID == "" || c.Name == "" || c.ClientID == "" {
		return errors.New("ID, NAME and CLIENT_ID are required")
	}
	if _, err := config.ParseHTTPURL("ISSUER", c.Issuer); err != nil {
		return err
	}
	if c.isApple() == (c.ClientSecret != "") {
		return errors.New("exactly one of CLIENT_SECRET and APPLE_PRIVATE_KEY must be set")
	}
	if c.isApple() && (c.AppleTeamID == "" || c.AppleKeyID == "") {
		return errors.New("APPLE_PRIVATE_KEY requires APPLE_TEAM_ID and APPLE_KEY_ID")
	}
	return nil
}
