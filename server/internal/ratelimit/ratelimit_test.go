package ratelimit_test

import (
	"crypto/rand"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/test/apitest"
)

func TestEventIsRefusedExactlyWhileTheLastPeriodIsFull(t *testing.T) {
	t.Parallel()
	settings, client := apitest.CreateStorage(t)
	now := time.Unix(1_800_000_000, 0)
	limiter := ratelimit.New(client, settings.RedisPrefix, func() time.Time { return now })
	limit := ratelimit.Limit{Name: "test", Count: 3, Period: time.Hour}

	rapid.Check(t, func(property *rapid.T) {
		subject := rand.Text()
		var allowedTimes []time.Time
		for _, gapMinutes := range rapid.SliceOfN(rapid.IntRange(0, 30), 4, 20).Draw(property, "gapMinutes") {
			now = now.Add(time.Duration(gapMinutes) * time.Minute)
			var expectedWait time.Duration
			if index := len(allowedTimes) - limit.Count; index >= 0 {
				expectedWait = max(0, allowedTimes[index].Add(limit.Period).Sub(now))
			}

			err := limiter.Consume(t.Context(), limit, subject)

			if expectedWait == 0 {
				require.NoError(property, err)
				allowedTimes = append(allowedTimes, now)
				continue
			}
			refusal, isCoded := errors.AsType[*apperror.Error](err)
			require.True(property, isCoded, "error: %v", err)
			assert.Equal(property, expectedWait, refusal.RetryAfter)
		}
	})
}
