package billing

import (
	"fmt"
	"slices"

	"thumbstamp/server/internal/config"
	"thumbstamp/server/internal/plan"
)

// Config holds the checkout provider's settings. Purchases are unavailable while BaseURL is empty.
type Config struct {
	// BaseURL is the provider's API address without "/v1".
	BaseURL       string `env:"BILLING_BASE_URL"`
	APIKey        string `env:"BILLING_API_KEY"`
	WebhookSecret string `env:"BILLING_WEBHOOK_SECRET"`
	// The first price of each plan is on sale; the others are earlier prices that subscribers still pay.
	CreatorPriceIDs []string `env:"BILLING_CREATOR_PRICE_IDS"`
	ProPriceIDs     []string `env:"BILLING_PRO_PRICE_IDS"`
}

func (c Config) isEnabled() bool {
	return c.BaseURL != ""
}

func (c Config) validate(publicURL string) error {
	if !c.isEnabled() {
		return nil
	}
	if _, err := config.ParseHTTPURL("BILLING_BASE_URL", c.BaseURL); err != nil {
		return err
	}
	var missingVariables []string
	for variable, length := range map[string]int{
		"BILLING_API_KEY":           len(c.APIKey),
		"BILLING_WEBHOOK_SECRET":    len(c.WebhookSecret),
		"BILLING_CREATOR_PRICE_IDS": len(c.CreatorPriceIDs),
		"BILLING_PRO_PRICE_IDS":     len(c.ProPriceIDs),
		"PUBLIC_URL":                len(publicURL),
	} {
		if length == 0 {
			missingVariables = append(missingVariables, variable)
		}
	}
	if len(missingVariables) > 0 {
		slices.Sort(missingVariables)
		return fmt.Errorf("BILLING_BASE_URL requires %v", missingVariables)
	}
	return nil
}

// getPriceID returns the price on sale for a paid plan.
func (c Config) getPriceID(planID plan.ID) string {
	if planID == plan.Pro {
		return c.ProPriceIDs[0]
	}
	return c.CreatorPriceIDs[0]
}

func (c Config) findPlan(priceID string) (plan.ID, bool) {
	if slices.Contains(c.ProPriceIDs, priceID) {
		return plan.Pro, true
	}
	return plan.Creator, slices.Contains(c.CreatorPriceIDs, priceID)
}
