package job

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/quota"
	"thumbstamp/server/internal/user"
)

// FailureError reports a failure that is stored, and so certain to be uncharged.
type FailureError struct {
	Job Job
}

func (e *FailureError) Error() string {
	return e.Unwrap().Error()
}

// Unwrap returns the coded error for the job's ErrorCode.
func (e *FailureError) Unwrap() error {
	code, action := e.Job.ErrorCode, e.Job.Action
	switch {
	case code == apperror.AIRefused && action == plan.Generation:
		return apperror.New(code, "Couldn't create this image — try a different title or style.")
	case code == apperror.AIRefused:
		return apperror.New(code, "%s failed: the model refused the request", action)
	case code == apperror.AITimeout:
		return apperror.New(code, "%s failed: the deadline passed", action)
	case code == apperror.AIUnavailable:
		return apperror.New(code, "%s failed: the model returned no usable result", action)
	case code == apperror.NotFound:
		return apperror.New(code, "%s failed: one of its inputs was deleted", action)
	default:
		return apperror.New(code, "%s failed: a backing service is unavailable", action)
	}
}

// classifyError returns the code that an attempt's error is stored with.
func classifyError(err error, isOverdue bool) apperror.Code {
	switch {
	case errors.Is(err, ai.ErrRefused):
		return apperror.AIRefused
	case isOverdue:
		return apperror.AITimeout
	case errors.Is(err, ai.ErrUnavailable):
		return apperror.AIUnavailable
	case apperror.GetCode(err) == apperror.NotFound:
		return apperror.NotFound
	default:
		return apperror.ServiceUnavailable
	}
}

// fail ends the job's attempt without a charge. It does nothing if the attempt has already ended.
func (r *Runner) fail(ctx context.Context, failed Job, code apperror.Code) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), storageTimeout)
	defer cancel()
	err := user.RunLocked(r.DB.WithContext(ctx), failed.UserID, func(tx *gorm.DB, _ user.User) error {
		return r.storeFailure(tx, failed, code)
	})
	if errors.Is(err, quota.ErrReservationLost) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("store failure of job %s: %w", failed.ID, err)
	}
	failed.Status = Failed
	r.Events.Publish(ctx, failed)
	return nil
}

func (r *Runner) storeFailure(tx *gorm.DB, failed Job, code apperror.Code) error {
	if err := quota.Release(tx, failed.ReservationID); err != nil {
		return err
	}
	if markFailed := r.handlers[failed.Action].MarkFailed; markFailed != nil {
		if err := markFailed(tx, failed.ID); err != nil {
			return err
		}
	}
	return tx.Model(&Job{ID: failed.ID}).Updates(Job{Status: Failed, ErrorCode: code}).Error
}
