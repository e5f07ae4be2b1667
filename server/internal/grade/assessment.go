package grade

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/thumbnail"
)

// Input is a Request with the thumbnail's data, as a job's payload holds it.
type Input struct {
	Request  Request `json:"request"`
	Title    string  `json:"title"`
	ImageKey string  `json:"imageKey"`
}

// PrepareInput returns the Input for request, which must name one of the user's ready thumbnails.
func PrepareInput(tx *gorm.DB, userID uuid.UUID, request Request) (Input, error) {
	subject, err := thumbnail.TakeReady(tx, userID, request.ThumbnailID)
	return Input{Request: request, Title: subject.Title, ImageKey: subject.ImageKey}, err
}

// AssessInputs returns an assessment for each of inputs, which share a platform and a brand note, in one round trip
// to the model. Identical images are assessed once, so that they cannot score differently.
func (s *Service) AssessInputs(ctx context.Context, attempt *job.Attempt, inputs ...Input) ([]ai.Assessment, error) {
	requests, err := s.loadRequests(ctx, attempt.Job.UserID, inputs)
	if err != nil {
		return nil, err
	}
	uniqueRequests, uniqueIndexes := deduplicateRequests(requests)

	startTime := time.Now()
	uniqueAssessments, err := s.AI.GradeImages(ctx, uniqueRequests...)
	attempt.RecordModelLatency(startTime)
	if err != nil {
		return nil, err
	}
	assessments := make([]ai.Assessment, len(inputs))
	for index, uniqueIndex := range uniqueIndexes {
		assessments[index] = uniqueAssessments[uniqueIndex]
	}
	return assessments, nil
}

// Insert stores a grade, or returns a NotFound error if its thumbnail has been deleted. tx must hold the user's lock.
func Insert(tx *gorm.DB, result Grade) error {
	if _, err := thumbnail.TakeReady(tx, result.UserID, result.ThumbnailID); err != nil {
		return err
	}
	if err := tx.Create(&result).Error; err != nil {
		return fmt.Errorf("insert grade %s: %w", result.ID, err)
	}
	return nil
}

func (s *Service) loadRequests(ctx context.Context, userID uuid.UUID, inputs []Input) ([]ai.GradeRequest, error) {
	requests := make([]ai.GradeRequest, len(inputs))
	group, ctx := errgroup.WithContext(ctx)
	for index, input := range inputs {
		group.Go(func() error {
			original, err := s.Media.Read(ctx, userID, input.ImageKey)
			if err != nil {
				return err
			}
			image, err := s.Renderer.DownscaleForGrading(ctx, original)
			requests[index] = ai.GradeRequest{
				Image: image, Title: input.Title, PlatformID: input.Request.Platform, BrandNote: input.Request.BrandNote,
			}
			return err
		})
	}
	return requests, group.Wait()
}

// deduplicateRequests merges the requests whose images are identical. It also returns, for each of requests, the
// index of its merged request.
func deduplicateRequests(requests []ai.GradeRequest) (uniqueRequests []ai.GradeRequest, uniqueIndexes []int) {
	for _, request := range requests {
		index := slices.IndexFunc(uniqueRequests, func(other ai.GradeRequest) bool { return bytes.Equal(other.Image, request.Image) })
		if index < 0 {
			index, uniqueRequests = len(uniqueRequests), append(uniqueRequests, request)
		} else if uniqueRequests[index].Title != request.Title {
			// Keeping either title would make the result depend on the order of requests.
			uniqueRequests[index].Title = ""
		}
		uniqueIndexes = append(uniqueIndexes, index)
	}
	return uniqueRequests, uniqueIndexes
}
