package grade

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/media"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/internal/text"
	"thumbstamp/server/internal/user"
)

// BrandNoteRule validates Request.BrandNote.
var BrandNoteRule = text.Rule{Field: "brandNote", MaxLength: 300}

// Dependencies are what a Service needs.
type Dependencies struct {
	DB       *gorm.DB
	Jobs     *job.Runner
	AI       ai.Client
	Media    *media.Service
	Renderer *render.Renderer
}

// Service creates and reads grades.
type Service struct {
	Dependencies
}

// NewService returns a Service and registers it as the handler of grading jobs.
func NewService(dependencies Dependencies) *Service {
	service := &Service{dependencies}
	service.Jobs.Register(plan.Grading, job.Handler{FirstStage: job.Grading, Process: service.processJob})
	return service
}

// Create grades one of the user's thumbnails and waits for the result.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, idempotencyKey string, request Request) (Grade, error) {
	var err error
	if request.BrandNote, err = BrandNoteRule.Normalize(request.BrandNote); err != nil {
		return Grade{}, err
	}
	id, err := s.Jobs.Submit(ctx, job.Submission{
		UserID: userID, Action: plan.Grading, IdempotencyKey: idempotencyKey, Request: request,
		Prepare: func(tx *gorm.DB, _ user.User, _ uuid.UUID) (any, error) {
			return PrepareInput(tx, userID, request)
		},
	})
	if err != nil {
		return Grade{}, err
	}
	return s.Get(ctx, userID, id)
}

// Get returns one of the user's grades.
func (s *Service) Get(ctx context.Context, userID, id uuid.UUID) (Grade, error) {
	return database.TakeOwned[Grade](s.DB.WithContext(ctx), "grade", userID, id)
}

// ListForThumbnail returns the grades of one of the user's thumbnails, newest first.
func (s *Service) ListForThumbnail(ctx context.Context, userID, thumbnailID uuid.UUID) ([]Grade, error) {
	var grades []Grade
	err := s.DB.WithContext(ctx).Order(NewestFirst).Find(&grades, "thumbnail_id = ? AND user_id = ?", thumbnailID, userID).Error
	if err != nil {
		return nil, fmt.Errorf("list grades of thumbnail %s: %w", thumbnailID, err)
	}
	return grades, nil
}

// FindLatest returns the latest grade of each of the user's graded thumbnails among thumbnailIDs, by thumbnail ID.
func (s *Service) FindLatest(ctx context.Context, userID uuid.UUID, thumbnailIDs []uuid.UUID) (map[uuid.UUID]Summary, error) {
	var summaries []Summary
	err := s.DB.WithContext(ctx).Model(&Grade{}).
		Select("DISTINCT ON (thumbnail_id) id, thumbnail_id, overall, created_at").
		Where("thumbnail_id IN ? AND user_id = ?", thumbnailIDs, userID).
		Order("thumbnail_id, " + NewestFirst).Scan(&summaries).Error
	if err != nil {
		return nil, fmt.Errorf("find latest grades: %w", err)
	}
	summaryByThumbnailID := make(map[uuid.UUID]Summary, len(summaries))
	for _, summary := range summaries {
		summaryByThumbnailID[summary.ThumbnailID] = summary
	}
	return summaryByThumbnailID, nil
}

func (s *Service) processJob(ctx context.Context, attempt *job.Attempt) (job.Outcome, error) {
	var input Input
	if err := attempt.DecodePayload(&input); err != nil {
		return job.Outcome{}, err
	}
	assessments, err := s.AssessInputs(ctx, attempt, input)
	if err != nil {
		return job.Outcome{}, err
	}
	result := New(attempt.Job.ID, attempt.Job.UserID, input.Request, assessments[0])
	return job.Outcome{Store: func(tx *gorm.DB) error { return Insert(tx, result) }}, nil
}
