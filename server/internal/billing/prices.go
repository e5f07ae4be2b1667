package billing

import (
	"context"
	"fmt"
	"strings"
	"sync/atomic"
	"time"

	"golang.org/x/sync/singleflight"

	"thumbstamp/server/internal/plan"
)

const priceCacheDuration = 10 * time.Minute

// Price is the recurring cost of a paid plan.
type Price struct {
	Plan plan.ID
	// Amount is in the minor unit of Currency, an upper-case ISO 4217 code.
	Amount   int
	Currency string
	Interval string
}

type priceList struct {
	prices    []Price
	expiresAt time.Time
}

type priceCache struct {
	latest   atomic.Pointer[priceList]
	requests singleflight.Group
}

func (s *Service) getPrices(ctx context.Context) ([]Price, error) {
	if cached := s.prices.latest.Load(); cached != nil && s.Now().Before(cached.expiresAt) {
		return cached.prices, nil
	}
	_, err, _ := s.prices.requests.Do("prices", func() (any, error) {
		// Other callers share this request, so the first caller's cancellation must not end it.
		prices, err := s.fetchPrices(context.WithoutCancel(ctx))
		if err == nil {
			s.prices.latest.Store(&priceList{prices: prices, expiresAt: s.Now().Add(priceCacheDuration)})
		}
		return nil, err
	})
	if err != nil {
		return nil, err
	}
	return s.prices.latest.Load().prices, nil
}

func (s *Service) fetchPrices(ctx context.Context) ([]Price, error) {
	var prices []Price
	for _, planID := range []plan.ID{plan.Creator, plan.Pro} {
		priceID := s.Config.getPriceID(planID)
		remote, err := s.client.getPrice(ctx, priceID)
		if err != nil {
			return nil, err
		}
		// Quotas are per billing cycle, so a longer cycle would sell one month's quota.
		isMonthly := remote.Recurring.Interval == "month" && remote.Recurring.IntervalCount == 1
		if !remote.IsActive || remote.UnitAmount == nil || !isMonthly {
			return nil, fmt.Errorf("price %q is not an active, fixed, monthly price", priceID)
		}
		prices = append(prices, Price{
			Plan:     planID,
			Amount:   *remote.UnitAmount,
			Currency: strings.ToUpper(remote.Currency),
			Interval: remote.Recurring.Interval,
		})
	}
	return prices, nil
}
