// Package account deletes accounts. The request removes the user's rows, and with them every session; a retried job
// then erases what lives outside PostgreSQL.
package account

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"thumbstamp/server/internal/auth"
	"thumbstamp/server/internal/billing"
	"thumbstamp/server/internal/imagestore"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/social"
	"thumbstamp/server/internal/user"
)

// TaskType is the asynq task that calls ErasePending. It has no payload, so the queue never names a user.
const TaskType = "account:erase"

const enqueueTimeout = 2 * time.Second

// Dependencies are what a Service needs.
type Dependencies struct {
	DB        *gorm.DB
	Store     imagestore.Store
	Limiter   *ratelimit.Limiter
	Billing   *billing.Service
	Social    *social.Service
	Queue     *asynq.Client
	QueueName string
	// MaxJobDuration is how long a job that is running at the deletion can continue to write files.
	MaxJobDuration time.Duration
	Logger         *slog.Logger
	Now            func() time.Time
}

// Service deletes and erases accounts.
type Service struct {
	Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{dependencies}
}

// DeleteAccount deletes the user's rows and schedules the erasure. It needs only PostgreSQL to succeed.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	// A client that disconnects while a large account's rows are deleted must not roll the deletion back.
	ctx = context.WithoutCancel(ctx)
	if err := user.RunLocked(s.DB.WithContext(ctx), userID, s.replaceUserWithErasure); err != nil {
		return err
	}

	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	// The schedule retries the erasure; this task only starts it sooner.
	_, err := s.Queue.EnqueueContext(ctx, asynq.NewTask(TaskType, nil), asynq.Queue(s.QueueName), asynq.MaxRetry(0))
	if err != nil {
		s.Logger.WarnContext(ctx, "enqueue account erasure", "error", err)
	}
	return nil
}

func (s *Service) replaceUserWithErasure(tx *gorm.DB, deleted user.User) error {
	records, err := billing.LockProviderRecords(tx, deleted.ID)
	if err != nil {
		return err
	}
	grants, err := social.ListGrants(tx, deleted.ID)
	if err != nil {
		return err
	}
	pending := erasure{
		UserID: deleted.ID, Email: deleted.Email, ProviderRecords: records, SocialGrants: grants, RequestedAt: s.Now(),
	}
	if err := tx.Create(&pending).Error; err != nil {
		return fmt.Errorf("store erasure: %w", err)
	}
	if err := tx.Delete(&auth.SignInCode{Email: deleted.Email}).Error; err != nil {
		return fmt.Errorf("delete sign-in code: %w", err)
	}
	if err := tx.Delete(&deleted).Error; err != nil {
		return fmt.Errorf("delete user: %w", err)
	}
	return nil
}
