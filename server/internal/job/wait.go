package job

import (
	"context"
	"time"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/database"
)

// pollInterval bounds the delay that a lost event causes.
const pollInterval = time.Second

// waitForOutcome returns once the job is ready (nil) or has failed. Events only prompt a read of the row.
func (r *Runner) waitForOutcome(ctx context.Context, current Job, events <-chan Event) error {
	for current.Status == Pending {
		if err := r.waitForChange(ctx, current, events); err != nil {
			return err
		}
		refreshed, err := r.refresh(ctx, current)
		switch {
		case err == nil:
			current = refreshed
		case apperror.GetCode(err) != apperror.Internal:
			return err
		case r.isOverdue(current):
			return apperror.Wrap(err, apperror.ServiceUnavailable, "the outcome of job %s could not be read", current.ID)
		}
	}
	if current.Status == Failed {
		return &FailureError{Job: current}
	}
	return nil
}

// waitForChange returns when the job reports its end, at its deadline, or after pollInterval.
func (r *Runner) waitForChange(ctx context.Context, current Job, events <-chan Event) error {
	timeout := time.After(min(pollInterval, current.Deadline.Sub(r.Now())))
	for {
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-timeout:
			return nil
		case event := <-events:
			if event.JobID == current.ID && event.Status != Pending {
				return nil
			}
		}
	}
}

// refresh rereads the job. Past the deadline it first fails the attempt, which does nothing if the worker was faster.
func (r *Runner) refresh(ctx context.Context, current Job) (Job, error) {
	if r.isOverdue(current) {
		if err := r.fail(ctx, current, apperror.AITimeout); err != nil {
			return Job{}, err
		}
	}
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	return database.TakeOwned[Job](r.DB.WithContext(ctx), "job", current.UserID, current.ID)
}

func (r *Runner) isOverdue(current Job) bool {
	return !r.Now().Before(current.Deadline)
}
