package thumbnail

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/brand"
	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/text"
	"thumbstamp/server/internal/user"
)

var (
	titleRule  = text.Rule{Field: "title", MaxLength: MaxTitleLength, IsRequired: true}
	promptRule = text.Rule{Field: "prompt", MaxLength: MaxPromptLength}
)

// GenerateRequest asks for a thumbnail. Its JSON is the HTTP body, which the job stores so that a client can resend it.
type GenerateRequest struct {
	Title      string       `json:"title"`
	Prompt     string       `json:"prompt,omitempty"`
	Platform   string       `json:"platform"`
	StyleID    string       `json:"styleId,omitempty"`
	ProfileID  *uuid.UUID   `json:"profileId,omitempty"`
	ElementIDs *[]uuid.UUID `json:"elementIds,omitempty"` // Nil selects the default-on elements.
	// Headline is nil to derive it from Title. HeadlinePosition defaults to the platform's.
	Headline         *string `json:"headline,omitempty"`
	HeadlinePosition string  `json:"headlinePosition,omitempty"`
}

// generationPayload is what the worker needs, fixed when the quota was reserved.
type generationPayload struct {
	Thumbnail         Thumbnail
	Brand             brand.Selection
	RequestedHeadline *string
}

// Generate runs a generation job and returns its ready thumbnail.
func (s *Service) Generate(ctx context.Context, userID uuid.UUID, idempotencyKey string, request GenerateRequest) (Thumbnail, error) {
	var err error
	if request.Title, err = titleRule.Normalize(request.Title); err != nil {
		return Thumbnail{}, err
	}
	if request.Prompt, err = promptRule.Normalize(request.Prompt); err != nil {
		return Thumbnail{}, err
	}
	if request.Headline != nil {
		headline, err := headlineRule.Normalize(*request.Headline)
		if err != nil {
			return Thumbnail{}, err
		}
		request.Headline = &headline
	}
	if request.StyleID == "" && request.ProfileID == nil {
		return Thumbnail{}, apperror.NewInvalidField("styleId", "is required without profileId")
	}

	id, err := s.Jobs.Submit(ctx, job.Submission{
		UserID: userID, Action: plan.Generation, IdempotencyKey: idempotencyKey, Request: request,
		Prepare: func(tx *gorm.DB, account user.User, jobID uuid.UUID) (any, error) {
			return prepareGeneration(tx, account, jobID, request)
		},
	})
	if err != nil {
		return Thumbnail{}, err
	}
	return s.Get(ctx, userID, id)
}

// prepareGeneration stores the pending thumbnail, replacing the failed one of an earlier attempt.
func prepareGeneration(tx *gorm.DB, account user.User, id uuid.UUID, request GenerateRequest) (generationPayload, error) {
	platform, err := findPlatform(request.Platform)
	if err != nil {
		return generationPayload{}, err
	}
	selection, err := brand.ResolveSelection(tx, account, request.ProfileID, request.ElementIDs)
	if err != nil {
		return generationPayload{}, err
	}

	currentPlan := plan.Get(account.Plan)
	pending := Thumbnail{
		ID: id, UserID: account.ID, Source: Generated, Status: job.Pending,
		Title: request.Title, Prompt: request.Prompt, StyleID: request.StyleID, ProfileID: request.ProfileID,
		Platform: platform.ID, Width: platform.Width, Height: platform.Height,
		HeadlinePosition: cmp.Or(request.HeadlinePosition, platform.DefaultHeadlinePosition),
		ElementIDs:       []uuid.UUID{}, Watermarked: currentPlan.IsWatermarked, Quality: Standard,
	}
	if currentPlan.HasProFeatures {
		pending.Quality = Studio
	}
	for _, element := range selection.Elements {
		pending.ElementIDs = append(pending.ElementIDs, element.ID)
	}

	attemptColumns := []string{"status", "element_ids", "watermarked", "quality", "created_at"}
	err = tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "id"}}, DoUpdates: clause.AssignmentColumns(attemptColumns),
	}).Create(&pending).Error
	return generationPayload{Thumbnail: pending, Brand: selection, RequestedHeadline: request.Headline}, err
}

func markFailed(tx *gorm.DB, id uuid.UUID) error {
	return tx.Model(&Thumbnail{ID: id}).Update("status", job.Failed).Error
}

func findPlatform(id string) (catalog.Platform, error) {
	platform, exists := catalog.FindPlatform(id)
	if !exists {
		return catalog.Platform{}, apperror.NewInvalidField("platform", "is missing or not a known platform")
	}
	return platform, nil
}
