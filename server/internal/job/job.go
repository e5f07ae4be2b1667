// Package job runs the AI actions. It gives generation, grading and comparison the same guarantees: a request is
// idempotent, ends by its deadline, outlives its HTTP connection, and is charged if and only if its result is stored.
package job

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/ratelimit"
)

// maxUnfinishedCount bounds a list that failures, which use no quota, would otherwise grow all day.
const maxUnfinishedCount = 100

// Status is the state of a job and of the thumbnail that it generates.
type Status string

// The statuses.
const (
	Pending Status = "pending"
	Ready   Status = "ready"
	Failed  Status = "failed"
)

// Stage is the step that a pending job is in.
type Stage string

// The stages.
const (
	Queued     Stage = "queued"
	Generating Stage = "generating"
	Rendering  Stage = "rendering"
	Grading    Stage = "grading"
)

// Job is one idempotency key's request and its latest attempt. Its ID is also the ID of its result.
type Job struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	Action         plan.Action
	IdempotencyKey string
	Request        json.RawMessage
	Payload        json.RawMessage
	ReservationID  uuid.UUID
	Deadline       time.Time
	Status         Status
	Stage          Stage
	ErrorCode      apperror.Code
	CreatedAt      time.Time
}

// Handler is the part of an action that differs between features.
type Handler struct {
	// FirstStage is reported when a worker takes the job.
	FirstStage Stage
	// Process does the slow work, outside any transaction. Its context ends at the deadline.
	Process func(ctx context.Context, attempt *Attempt) (Outcome, error)
	// MarkFailed, if set, runs in the transaction that stores a failure.
	MarkFailed func(tx *gorm.DB, jobID uuid.UUID) error
}

// Outcome is an attempt's result before it is stored.
type Outcome struct {
	// Store runs in the transaction that charges the user, under the user's lock.
	Store func(tx *gorm.DB) error
	// Discard, if set, removes the attempt's files when the result is certain never to be stored.
	Discard func(ctx context.Context)
}

// Dependencies are what a Runner needs.
type Dependencies struct {
	DB        *gorm.DB
	Queue     *asynq.Client
	QueueName string
	Events    *Broker
	Limiter   *ratelimit.Limiter
	Timeout   time.Duration // From the reservation to the deadline.
	Now       func() time.Time
	Logger    *slog.Logger
}

// Runner submits, processes and expires jobs.
type Runner struct {
	Dependencies
	handlers map[plan.Action]Handler
}

// NewRunner returns a Runner without handlers.
func NewRunner(dependencies Dependencies) *Runner {
	return &Runner{Dependencies: dependencies, handlers: map[plan.Action]Handler{}}
}

// Register sets an action's handler. Features call it from their constructors, before any job runs.
func (r *Runner) Register(action plan.Action, handler Handler) {
	r.handlers[action] = handler
}

// ListUnfinished returns the user's newest pending and failed jobs of one action, newest first.
func (r *Runner) ListUnfinished(ctx context.Context, userID uuid.UUID, action plan.Action) ([]Job, error) {
	var jobs []Job
	err := r.DB.WithContext(ctx).Order("created_at DESC").Limit(maxUnfinishedCount).
		Find(&jobs, "user_id = ? AND action = ? AND status <> 'ready'", userID, action).Error
	if err != nil {
		return nil, fmt.Errorf("list unfinished jobs: %w", err)
	}
	return jobs, nil
}

// DeleteFailed removes the job if it has failed.
func DeleteFailed(tx *gorm.DB, jobID uuid.UUID) error {
	return tx.Delete(&Job{}, "id = ? AND status = ?", jobID, Failed).Error
}
