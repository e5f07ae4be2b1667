// Package ratelimit enforces request rates in Redis, so that all processes share them.
package ratelimit

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	_ "embed"
	"fmt"
	"net/netip"
	"time"

	"github.com/redis/go-redis/v9"

	"thumbstamp/server/internal/apperror"
)

const (
	day = 24 * time.Hour
	// ipv6NetworkBits is the prefix length of the smallest network that a provider assigns to one subscriber.
	ipv6NetworkBits = 64
	// pendingRetryDelay is the wait that is suggested when only undecided events fill a limit.
	pendingRetryDelay = 10 * time.Second
)

var (
	//go:embed window.lua
	windowSource string
	windowScript = redis.NewScript(windowSource)
)

// Limit allows at most Count events in any interval of length Period.
type Limit struct {
	Name   string
	Count  int
	Period time.Duration
}

// The limits. Each name says what its subject is.
var (
	CodesPerEmail          = Limit{"codes_per_email", 5, time.Hour}
	SignInsPerAddress      = Limit{"sign_ins_per_ip_address", 200, time.Hour}
	AIRequestsPerUser      = Limit{"ai_requests_per_user", 30, time.Minute}
	RefusalsPerUser        = Limit{"refused_ai_requests_per_user", 30, day}
	UploadsPerUser         = Limit{"uploads_per_user", 300, day}
	PreviewsPerUser        = Limit{"previews_per_user", 120, time.Minute}
	BillingRequestsPerUser = Limit{"billing_requests_per_user", 120, time.Minute}
)

// Limiter counts events per limit and subject, in a sliding window.
type Limiter struct {
	client    *redis.Client
	keyPrefix string
	now       func() time.Time
}

// window describes a subject's events within the last period.
type window struct {
	eventCount int
	// oldestExpiresIn is the time until the oldest event stops counting.
	oldestExpiresIn time.Duration
}

// New returns a Limiter whose keys start with keyPrefix.
func New(client *redis.Client, keyPrefix string, now func() time.Time) *Limiter {
	return &Limiter{client: client, keyPrefix: keyPrefix, now: now}
}

// Consume counts one event, or returns a RateLimited error.
func (l *Limiter) Consume(ctx context.Context, limit Limit, subject string) error {
	previous, err := l.advanceWindow(ctx, limit, subject, limit.Count)
	if err == nil && previous.eventCount >= limit.Count {
		return newLimitError(limit, previous.oldestExpiresIn)
	}
	return err
}

// ConsumeSignIn counts one sign-in from clientAddress. The addresses of one IPv6 network count as one.
func (l *Limiter) ConsumeSignIn(ctx context.Context, clientAddress string) error {
	if address, err := netip.ParseAddr(clientAddress); err == nil && address.Unmap().Is6() {
		clientAddress = netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
	}
	return l.Consume(ctx, SignInsPerAddress, clientAddress)
}

// Release takes back the latest event, for an action that did not take place.
func (l *Limiter) Release(ctx context.Context, limit Limit, subject string) error {
	if err := l.client.ZPopMax(ctx, l.buildKey(limit, subject)).Err(); err != nil {
		return fmt.Errorf("release event of rate limit %s: %w", limit.Name, err)
	}
	return nil
}

// Check counts nothing. It returns a RateLimited error unless one more event would fit even if pendingCount undecided
// events were all counted.
func (l *Limiter) Check(ctx context.Context, limit Limit, subject string, pendingCount int) error {
	current, err := l.advanceWindow(ctx, limit, subject, 0)
	switch {
	case err != nil:
		return err
	case current.eventCount >= limit.Count:
		return newLimitError(limit, current.oldestExpiresIn)
	case current.eventCount+pendingCount >= limit.Count:
		return newLimitError(limit, pendingRetryDelay)
	default:
		return nil
	}
}

// Ping returns a ServiceUnavailable error if Redis does not answer.
func (l *Limiter) Ping(ctx context.Context) error {
	if err := l.client.Ping(ctx).Err(); err != nil {
		return wrapRedisError(err)
	}
	return nil
}

// DeleteUserKeys removes every key that derives from a user's ID or email.
func (l *Limiter) DeleteUserKeys(ctx context.Context, userID, email string) error {
	subjects := map[Limit]string{
		CodesPerEmail: email, AIRequestsPerUser: userID, RefusalsPerUser: userID, UploadsPerUser: userID,
		PreviewsPerUser: userID, BillingRequestsPerUser: userID,
	}
	for limit, subject := range subjects {
		if err := l.client.Del(ctx, l.buildKey(limit, subject)).Err(); err != nil {
			return fmt.Errorf("reset rate limit %s: %w", limit.Name, err)
		}
	}
	return nil
}

// advanceWindow returns the window that ends now, and then adds an event to it if it holds fewer than capacity.
func (l *Limiter) advanceWindow(ctx context.Context, limit Limit, subject string, capacity int) (window, error) {
	reply, err := windowScript.Run(ctx, l.client, []string{l.buildKey(limit, subject)},
		l.now().UnixMilli(), limit.Period.Milliseconds(), capacity, rand.Text()).Int64Slice()
	if err != nil {
		return window{}, wrapRedisError(err)
	}
	return window{eventCount: int(reply[0]), oldestExpiresIn: time.Duration(reply[1]) * time.Millisecond}, nil
}

// buildKey hashes the subject, so that Redis holds no email or IP address.
func (l *Limiter) buildKey(limit Limit, subject string) string {
	return fmt.Sprintf("%s:%s:%x", l.keyPrefix, limit.Name, sha256.Sum256([]byte(subject)))
}

func wrapRedisError(err error) error {
	return apperror.Wrap(err, apperror.ServiceUnavailable, "the rate limiter is unavailable")
}

func newLimitError(limit Limit, retryAfter time.Duration) error {
	err := apperror.New(apperror.RateLimited, "%s exceeds limit %d per %s", limit.Name, limit.Count, limit.Period)
	err.RetryAfter = retryAfter
	return err
}
