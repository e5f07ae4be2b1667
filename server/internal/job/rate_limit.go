package job

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/ratelimit"
)

// rateLimitTimeout bounds how long a request holds its database connection if Redis stops answering.
const rateLimitTimeout = 2 * time.Second

// enforceRateLimits counts a new attempt of the locked user, or returns a RateLimited error.
func (r *Runner) enforceRateLimits(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	var pendingCount int64
	if err := tx.Model(&Job{}).Where("user_id = ? AND status = 'pending'", userID).Count(&pendingCount).Error; err != nil {
		return fmt.Errorf("count pending jobs: %w", err)
	}

	ctx, cancel := context.WithTimeout(ctx, rateLimitTimeout)
	defer cancel()
	if err := r.Limiter.Consume(ctx, ratelimit.AIRequestsPerUser, userID.String()); err != nil {
		return err
	}
	// Any pending job may end in a refusal, which is counted before the job stops being pending.
	return r.Limiter.Check(ctx, ratelimit.RefusalsPerUser, userID.String(), int(pendingCount))
}
