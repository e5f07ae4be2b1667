package comparison

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/grade"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/user"
)

// Request names the thumbnails to compare and the platform to judge them for.
type Request struct {
	ThumbAID uuid.UUID `json:"thumbAId"`
	ThumbBID uuid.UUID `json:"thumbBId"`
	Platform string    `json:"platform"`
}

type jobPayload struct {
	InputA grade.Input `json:"inputA"`
	InputB grade.Input `json:"inputB"`
}

// Dependencies are what a Service needs.
type Dependencies struct {
	DB     *gorm.DB
	Jobs   *job.Runner
	Grades *grade.Service
}

// Service creates and reads comparisons.
type Service struct {
	Dependencies
}

// NewService returns a Service and registers it as the handler of comparison jobs.
func NewService(dependencies Dependencies) *Service {
	service := &Service{dependencies}
	service.Jobs.Register(plan.Comparison, job.Handler{FirstStage: job.Grading, Process: service.processJob})
	return service
}

// Create compares two of the user's thumbnails and waits for the result.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, idempotencyKey string, request Request) (Comparison, error) {
	if request.ThumbAID == request.ThumbBID {
		return Comparison{}, apperror.NewInvalidField("thumbBId", "must differ from thumbAId")
	}
	id, err := s.Jobs.Submit(ctx, job.Submission{
		UserID: userID, Action: plan.Comparison, IdempotencyKey: idempotencyKey, Request: request,
		Prepare: func(tx *gorm.DB, _ user.User, _ uuid.UUID) (any, error) {
			return preparePayload(tx, userID, request)
		},
	})
	if err != nil {
		return Comparison{}, err
	}
	return s.Get(ctx, userID, id)
}

// Get returns one of the user's comparisons.
func (s *Service) Get(ctx context.Context, userID, id uuid.UUID) (Comparison, error) {
	var result Comparison
	err := s.selectOwned(ctx, userID).Take(&result, "comparisons.id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Comparison{}, apperror.New(apperror.NotFound, "comparison %s not found", id)
	}
	return result, err
}

// ListForThumbnail returns the user's comparisons that have the thumbnail in either slot, newest first.
func (s *Service) ListForThumbnail(ctx context.Context, userID, thumbnailID uuid.UUID) ([]Comparison, error) {
	var comparisons []Comparison
	err := s.selectOwned(ctx, userID).Order(`comparisons.created_at DESC, "GradeA".sequence_number DESC`).
		Find(&comparisons, "thumb_a_id = ? OR thumb_b_id = ?", thumbnailID, thumbnailID).Error
	if err != nil {
		return nil, fmt.Errorf("list comparisons of thumbnail %s: %w", thumbnailID, err)
	}
	return comparisons, nil
}

// selectOwned joins the grades, so that a concurrent deletion cannot yield a comparison without them.
func (s *Service) selectOwned(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.DB.WithContext(ctx).InnerJoins("GradeA").InnerJoins("GradeB").Where("comparisons.user_id = ?", userID)
}

func preparePayload(tx *gorm.DB, userID uuid.UUID, request Request) (jobPayload, error) {
	inputA, err := grade.PrepareInput(tx, userID, grade.Request{ThumbnailID: request.ThumbAID, Platform: request.Platform})
	if err != nil {
		return jobPayload{}, err
	}
	inputB, err := grade.PrepareInput(tx, userID, grade.Request{ThumbnailID: request.ThumbBID, Platform: request.Platform})
	return jobPayload{InputA: inputA, InputB: inputB}, err
}

func (s *Service) processJob(ctx context.Context, attempt *job.Attempt) (job.Outcome, error) {
	var payload jobPayload
	if err := attempt.DecodePayload(&payload); err != nil {
		return job.Outcome{}, err
	}
	assessments, err := s.Grades.AssessInputs(ctx, attempt, payload.InputA, payload.InputB)
	if err != nil {
		return job.Outcome{}, err
	}
	result := New(attempt.Job.ID,
		grade.New(uuid.New(), attempt.Job.UserID, payload.InputA.Request, assessments[0]),
		grade.New(uuid.New(), attempt.Job.UserID, payload.InputB.Request, assessments[1]))
	return job.Outcome{Store: func(tx *gorm.DB) error { return Insert(tx, result) }}, nil
}

// Insert stores a comparison with both of its grades. tx must hold the user's lock.
func Insert(tx *gorm.DB, result Comparison) error {
	for _, slotGrade := range []grade.Grade{result.GradeA, result.GradeB} {
		if err := grade.Insert(tx, slotGrade); err != nil {
			return err
		}
	}
	if err := tx.Omit(clause.Associations).Create(&result).Error; err != nil {
		return fmt.Errorf("insert comparison %s: %w", result.ID, err)
	}
	return nil
}
