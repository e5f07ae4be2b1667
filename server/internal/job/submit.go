package job

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/quota"
	"thumbstamp/server/internal/user"
)

// storageTimeout bounds the writes that must not end with the request's or the attempt's context.
const storageTimeout = 5 * time.Second

// Submission is a request to run an action.
type Submission struct {
	UserID uuid.UUID
	Action plan.Action
	// IdempotencyKey is optional.
	IdempotencyKey string
	// Request is the normalized request body. Its JSON is compared with that of a repeated key.
	Request any
	// Prepare runs under the user's lock before each attempt's reservation. It checks the request against the
	// database, and returns the payload that Handler.Process decodes. An error rolls everything back.
	Prepare func(tx *gorm.DB, account user.User, jobID uuid.UUID) (payload any, err error)
}

// Submit starts the job unless it is running or finished, waits for it, and returns its result's ID.
// A stored failure is a *FailureError.
func (r *Runner) Submit(ctx context.Context, submission Submission) (uuid.UUID, error) {
	// The rates are counted inside a transaction. In a Redis outage, requests that waited there would use up the
	// database connections.
	if err := r.Limiter.Ping(ctx); err != nil {
		return uuid.Nil, err
	}

	events, unsubscribe := r.Events.Subscribe(submission.UserID)
	defer unsubscribe()

	// A client that disconnects between the reservation and the enqueue must not strand the job.
	submitted, err := r.start(context.WithoutCancel(ctx), submission)
	if err != nil {
		return uuid.Nil, err
	}
	return submitted.ID, r.waitForOutcome(ctx, submitted, events)
}

func (r *Runner) start(ctx context.Context, submission Submission) (Job, error) {
	submitted, isNewAttempt, err := r.reserve(ctx, submission)
	if err != nil || !isNewAttempt {
		return submitted, err
	}
	if err := r.enqueue(ctx, submitted); err != nil {
		r.Logger.ErrorContext(ctx, "enqueue job", "job_id", submitted.ID, "error", err)
		return submitted, r.fail(ctx, submitted, apperror.ServiceUnavailable)
	}
	return submitted, nil
}

// reserve returns the key's running or finished job, or else starts an attempt.
func (r *Runner) reserve(ctx context.Context, submission Submission) (submitted Job, isNewAttempt bool, err error) {
	request, err := json.Marshal(submission.Request)
	if err != nil {
		return Job{}, false, fmt.Errorf("encode job request: %w", err)
	}
	key := cmp.Or(submission.IdempotencyKey, uuid.NewString())

	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	err = user.RunLocked(r.DB.WithContext(ctx), submission.UserID, func(tx *gorm.DB, account user.User) error {
		now := r.Now()
		if err := r.expireUserJobs(tx, account.ID, now); err != nil {
			return err
		}

		lookup := tx.Limit(1).Find(&submitted, "user_id = ? AND idempotency_key = ?", account.ID, key)
		switch {
		case lookup.Error != nil:
			return fmt.Errorf("look up idempotency key: %w", lookup.Error)
		case lookup.RowsAffected == 0:
			submitted = Job{ID: uuid.New(), UserID: account.ID, Action: submission.Action, IdempotencyKey: key, Request: request}
		case submitted.Action != submission.Action || !isSameJSON(submitted.Request, request):
			return apperror.New(apperror.Conflict, "Idempotency-Key was already used with a different request")
		case submitted.Status != Failed:
			return nil
		}
		if err := r.enforceRateLimits(ctx, tx, account.ID); err != nil {
			return err
		}
		isNewAttempt = true
		return r.storeAttempt(tx, account, &submitted, submission, now)
	})
	return submitted, isNewAttempt, err
}

func (r *Runner) storeAttempt(tx *gorm.DB, account user.User, job *Job, submission Submission, now time.Time) error {
	payload, err := submission.Prepare(tx, account, job.ID)
	if err != nil {
		return err
	}
	if job.Payload, err = json.Marshal(payload); err != nil {
		return fmt.Errorf("encode job payload: %w", err)
	}
	reservation, err := quota.Reserve(tx, account, job.Action, now, now.Add(r.Timeout))
	if err != nil {
		return err
	}
	job.ReservationID, job.Deadline, job.CreatedAt = reservation.ID, reservation.ExpiresAt, now
	job.Status, job.Stage, job.ErrorCode = Pending, Queued, ""

	attemptColumns := []string{"payload", "reservation_id", "deadline", "created_at", "status", "stage", "error_code"}
	return tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns(attemptColumns),
	}).Create(job).Error
}

func (r *Runner) enqueue(ctx context.Context, submitted Job) error {
	payload, err := json.Marshal(taskPayload{JobID: submitted.ID, ReservationID: submitted.ReservationID})
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	// The model client does the retrying: asynq would redeliver only after the deadline.
	_, err = r.Queue.EnqueueContext(ctx, asynq.NewTask(TaskType, payload),
		asynq.Queue(r.QueueName), asynq.MaxRetry(0), asynq.Timeout(r.GetMaxDuration()))
	return err
}

// GetMaxDuration returns how long a job or its request can take, storing its outcome included.
func (r *Runner) GetMaxDuration() time.Duration {
	return r.Timeout + storageTimeout
}

// isSameJSON compares by value, since PostgreSQL reorders the keys of a stored object.
func isSameJSON(first, second json.RawMessage) bool {
	var firstValue, secondValue any
	return json.Unmarshal(first, &firstValue) == nil && json.Unmarshal(second, &secondValue) == nil &&
		reflect.DeepEqual(firstValue, secondValue)
}
