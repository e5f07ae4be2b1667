// Package ratelimit enforces request rates in Redis, so that all processes share them.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/netip"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"thumbstamp/server/internal/apperror"
)

const (
	day = 24 * time.Hour
	// ipv6NetworkBits is the prefix length of the smallest network that a provider assigns to one subscriber.
	ipv6NetworkBits = 64
)

// Limit allows a burst of Count events, which refills evenly over Period.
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

// Limiter counts events per limit and subject.
type Limiter struct {
	limiter   *redis_rate.Limiter
	keyPrefix string
}

// New returns a Limiter whose keys contain keyPrefix.
func New(client *redis.Client, keyPrefix string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), keyPrefix: keyPrefix}
}

// Consume counts one event, or returns a RateLimited error.
func (l *Limiter) Consume(ctx context.Context, limit Limit, subject string) error {
	result, err := l.request(ctx, limit, subject, 1)
	if err == nil && result.Allowed == 0 {
		return newLimitError(limit, result.RetryAfter)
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

// Check returns a RateLimited error if no event is left, and counts nothing.
func (l *Limiter) Check(ctx context.Context, limit Limit, subject string) error {
	result, err := l.request(ctx, limit, subject, 0)
	if err == nil && result.Remaining == 0 {
		return newLimitError(limit, limit.Period/time.Duration(limit.Count))
	}
	return err
}

// DeleteUserKeys removes every key that derives from a user's ID or email.
func (l *Limiter) DeleteUserKeys(ctx context.Context, userID, email string) error {
	subjects := map[Limit]string{
		CodesPerEmail: email, AIRequestsPerUser: userID, RefusalsPerUser: userID, UploadsPerUser: userID,
		PreviewsPerUser: userID, BillingRequestsPerUser: userID,
	}
	for limit, subject := range subjects {
		if err := l.limiter.Reset(ctx, l.buildKey(limit, subject)); err != nil {
			return fmt.Errorf("reset rate limit %s: %w", limit.Name, err)
		}
	}
	return nil
}

func (l *Limiter) request(ctx context.Context, limit Limit, subject string, count int) (*redis_rate.Result, error) {
	rate := redis_rate.Limit{Rate: limit.Count, Burst: limit.Count, Period: limit.Period}
	result, err := l.limiter.AllowN(ctx, l.buildKey(limit, subject), rate, count)
	if err != nil {
		return nil, apperror.Wrap(err, apperror.ServiceUnavailable, "the rate limiter is unavailable")
	}
	return result, nil
}

// buildKey hashes the subject, so that Redis holds no email or IP address.
func (l *Limiter) buildKey(limit Limit, subject string) string {
	return fmt.Sprintf("%s:%s:%x", l.keyPrefix, limit.Name, sha256.Sum256([]byte(subject)))
}

func newLimitError(limit Limit, retryAfter time.Duration) error {
	err := apperror.New(apperror.RateLimited, "%s exceeds limit %d per %s", limit.Name, limit.Count, limit.Period)
	err.RetryAfter = retryAfter
	return err
}
