package job

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
)

const (
	// FailureRetention is how long a failed job can be listed and retried under its ID.
	FailureRetention = 24 * time.Hour
	// resultRetention is how long a finished job's idempotency key is honored.
	resultRetention = 7 * 24 * time.Hour
)

// ExpireOverdue fails every pending job whose deadline has passed, such as that of a killed worker.
func (r *Runner) ExpireOverdue(ctx context.Context) error {
	overdueJobs, err := listOverdue(r.DB.WithContext(ctx), r.Now())
	for _, overdue := range overdueJobs {
		err = errors.Join(err, r.fail(ctx, overdue, apperror.AITimeout))
	}
	return err
}

// PurgeFinished deletes the jobs that are past their retention.
func (r *Runner) PurgeFinished(ctx context.Context) error {
	now := r.Now()
	return r.DB.WithContext(ctx).Delete(&Job{}, "(status = ? AND created_at <= ?) OR (status = ? AND created_at <= ?)",
		Failed, now.Add(-FailureRetention), Ready, now.Add(-resultRetention)).Error
}

// expireUserJobs releases the quota of the locked user's overdue jobs.
func (r *Runner) expireUserJobs(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	overdueJobs, err := listOverdue(tx.Where("user_id = ?", userID), now)
	if err != nil {
		return err
	}
	for _, overdue := range overdueJobs {
		if err := r.storeFailure(tx, overdue, apperror.AITimeout); err != nil {
			return err
		}
	}
	return nil
}

func listOverdue(db *gorm.DB, now time.Time) ([]Job, error) {
	var jobs []Job
	// The literal status lets PostgreSQL use the partial index.
	if err := db.Find(&jobs, "status = 'pending' AND deadline <= ?", now).Error; err != nil {
		return nil, fmt.Errorf("list overdue jobs: %w", err)
	}
	return jobs, nil
}
