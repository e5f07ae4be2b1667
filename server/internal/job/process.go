package job

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/cenkalti/backoff/v5"
	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/quota"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/user"
)

// TaskType is the asynq task type of every job.
const TaskType = "job:process"

// taskPayload identifies an attempt. It names no user, so Redis holds nothing to erase.
type taskPayload struct {
	JobID         uuid.UUID `json:"jobId"`
	ReservationID uuid.UUID `json:"reservationId"`
}

// Attempt is one run of a job.
type Attempt struct {
	Job          Job
	runner       *Runner
	modelLatency time.Duration
}

// DecodePayload decodes what Submission.Prepare returned into target.
func (a *Attempt) DecodePayload(target any) error {
	return json.Unmarshal(a.Job.Payload, target)
}

// RecordModelLatency notes, for the job's log line, the time since the model call began.
func (a *Attempt) RecordModelLatency(startTime time.Time) {
	a.modelLatency = time.Since(startTime)
}

// ReportStage tells the user's clients which stage the attempt has reached.
func (a *Attempt) ReportStage(ctx context.Context, stage Stage) {
	a.Job.Stage = stage
	a.runner.Events.Publish(ctx, a.Job)
	err := a.runner.DB.WithContext(ctx).Model(&Job{ID: a.Job.ID}).
		Where("reservation_id = ?", a.Job.ReservationID).Update("stage", stage).Error
	if err != nil {
		a.runner.Logger.WarnContext(ctx, "store job stage", "job_id", a.Job.ID, "error", err)
	}
}

// ProcessTask runs one attempt and stores its outcome. A redelivered task whose attempt has ended does nothing.
func (r *Runner) ProcessTask(ctx context.Context, task *asynq.Task) error {
	var payload taskPayload
	if err := json.Unmarshal(task.Payload(), &payload); err != nil {
		return fmt.Errorf("decode task payload: %w", err)
	}
	// asynq cancels ctx when it loses its lease in a Redis outage, which need not fail the job.
	ctx = context.WithoutCancel(ctx)

	var jobs []Job
	err := retryStorage(ctx, func(ctx context.Context) error {
		return r.DB.WithContext(ctx).
			Find(&jobs, "id = ? AND reservation_id = ? AND status = ?", payload.JobID, payload.ReservationID, Pending).Error
	})
	if err != nil || len(jobs) == 0 {
		return err
	}

	attempt := &Attempt{Job: jobs[0], runner: r}
	queueWait := r.Now().Sub(attempt.Job.CreatedAt)
	err = r.run(ctx, attempt)

	outcome, level := string(Ready), slog.LevelInfo
	if err != nil {
		code := classifyError(err, r.isOverdue(attempt.Job) || errors.Is(err, errDeadlinePassed))
		outcome, level = string(code), slog.LevelWarn
		err = errors.Join(err, r.recordFailure(ctx, attempt.Job, code))
	}
	r.Logger.Log(ctx, level, "job", "job_id", attempt.Job.ID, "action", attempt.Job.Action, "outcome", outcome,
		"queue_wait_ms", queueWait.Milliseconds(), "model_latency_ms", attempt.modelLatency.Milliseconds(), "error", err)
	return nil
}

var errDeadlinePassed = errors.New("the job's deadline passed")

func (r *Runner) run(ctx context.Context, attempt *Attempt) error {
	if r.isOverdue(attempt.Job) {
		return errDeadlinePassed
	}
	processCtx, cancel := context.WithTimeoutCause(ctx, attempt.Job.Deadline.Sub(r.Now()), errDeadlinePassed)
	defer cancel()

	handler := r.handlers[attempt.Job.Action]
	attempt.ReportStage(processCtx, handler.FirstStage)
	outcome, err := handler.Process(processCtx, attempt)
	if err != nil {
		return errors.Join(err, context.Cause(processCtx))
	}

	err = retryStorage(ctx, func(ctx context.Context) error { return r.commit(ctx, attempt.Job, outcome) })
	if err != nil {
		// After any other error the commit may have succeeded, so its files are left to the orphan sweep.
		if isDefinite(err) && outcome.Discard != nil {
			outcome.Discard(ctx)
		}
		return err
	}
	attempt.Job.Status = Ready
	r.Events.Publish(ctx, attempt.Job)
	return nil
}

// commit charges the user and stores the result in one transaction. It can be repeated after a lost acknowledgment.
func (r *Runner) commit(ctx context.Context, finished Job, outcome Outcome) error {
	return user.RunLocked(r.DB.WithContext(ctx), finished.UserID, func(tx *gorm.DB, _ user.User) error {
		err := quota.Commit(tx, finished.ReservationID, r.Now())
		if errors.Is(err, quota.ErrReservationLost) {
			return requireCommitted(tx, finished)
		}
		if err != nil {
			return err
		}
		if err := outcome.Store(tx); err != nil {
			return err
		}
		return tx.Model(&Job{ID: finished.ID}).Update("status", Ready).Error
	})
}

// requireCommitted returns quota.ErrReservationLost unless the attempt is already stored as ready.
func requireCommitted(tx *gorm.DB, finished Job) error {
	var readyCount int64
	err := tx.Model(&Job{}).
		Where("id = ? AND reservation_id = ? AND status = ?", finished.ID, finished.ReservationID, Ready).Count(&readyCount).Error
	if err == nil && readyCount == 0 {
		return quota.ErrReservationLost
	}
	return err
}

func (r *Runner) recordFailure(ctx context.Context, failed Job, code apperror.Code) error {
	var limitErr error
	if code == apperror.AIRefused {
		limitErr = r.Limiter.Consume(ctx, ratelimit.RefusalsPerUser, failed.UserID.String())
	}
	return errors.Join(limitErr, retryStorage(ctx, func(ctx context.Context) error { return r.fail(ctx, failed, code) }))
}

// retryStorage repeats operation for up to storageTimeout, so that a dropped connection does not waste a model call.
func retryStorage(ctx context.Context, operation func(ctx context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	_, err := backoff.Retry(ctx, func() (struct{}, error) {
		err := operation(ctx)
		if err != nil && isDefinite(err) {
			err = backoff.Permanent(err)
		}
		return struct{}{}, err
	}, backoff.WithBackOff(backoff.NewConstantBackOff(200*time.Millisecond)))
	return err
}

// isDefinite reports whether err is the database's answer, as opposed to a failure to get one.
func isDefinite(err error) bool {
	return errors.Is(err, quota.ErrReservationLost) || apperror.GetCode(err) != apperror.Internal
}
