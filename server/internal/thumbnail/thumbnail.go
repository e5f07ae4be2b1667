// Package thumbnail generates, uploads, edits, lists and deletes thumbnails.
package thumbnail

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/media"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/render"
)

// The limits of thumbnails. Lengths are in code points.
const (
	MaxTitleLength            = 100
	MaxUnshortenedTitleLength = 40
	MaxPromptLength           = 300
	MaxHeadlineLength         = 100
	MaxHeadlineEdits          = 20
)

// Source says where a thumbnail came from.
type Source string

// The sources.
const (
	Generated Source = "generated"
	Uploaded  Source = "uploaded"
)

// Quality is the image model's quality tier.
type Quality string

// The qualities.
const (
	Standard Quality = "standard"
	Studio   Quality = "studio"
)

// Thumbnail is one image in a user's gallery. An absent text field is "".
type Thumbnail struct {
	ID               uuid.UUID
	UserID           uuid.UUID
	Source           Source
	Title            string
	Prompt           string
	Platform         string
	StyleID          string
	ProfileID        *uuid.UUID
	ElementIDs       []uuid.UUID `gorm:"serializer:json"`
	BackgroundID     *uuid.UUID
	Headline         string
	HeadlinePosition string
	HeadlineOmitted  bool
	Width            int
	Height           int
	ImageKey         string
	PreviewKey       string
	Watermarked      bool
	Quality          Quality
	Status           job.Status
	CreatedAt        time.Time
}

// Dependencies are what a Service needs.
type Dependencies struct {
	DB       *gorm.DB
	Jobs     *job.Runner
	AI       ai.Client
	Renderer *render.Renderer
	Media    *media.Service
	Limiter  *ratelimit.Limiter
	Now      func() time.Time
}

// Service manages thumbnails.
type Service struct {
	Dependencies
}

// NewService returns a Service and registers its generation handler.
func NewService(dependencies Dependencies) *Service {
	service := &Service{dependencies}
	service.Jobs.Register(plan.Generation, job.Handler{
		FirstStage: job.Generating, Process: service.processGeneration, MarkFailed: markFailed,
	})
	return service
}

// Get returns one of the user's thumbnails, in any status.
func (s *Service) Get(ctx context.Context, userID, id uuid.UUID) (Thumbnail, error) {
	return database.TakeOwned[Thumbnail](s.DB.WithContext(ctx), "thumbnail", userID, id)
}

// TakeReady returns one of the user's thumbnails, or a Conflict error if it has no image.
func TakeReady(db *gorm.DB, userID, id uuid.UUID) (Thumbnail, error) {
	thumbnail, err := database.TakeOwned[Thumbnail](db, "thumbnail", userID, id)
	if err == nil && thumbnail.Status != job.Ready {
		return Thumbnail{}, apperror.New(apperror.Conflict, "thumbnail %s has status %q and no image", id, thumbnail.Status)
	}
	return thumbnail, err
}

// attachImage adds the result's image and preview to files, and makes the thumbnail ready with them.
func (t *Thumbnail) attachImage(result render.Result, files media.Files) {
	t.ImageKey, t.PreviewKey = files.Add(result.Image, media.JPEG), files.Add(result.Preview, media.JPEG)
	t.Width, t.Height, t.Status = result.Width, result.Height, job.Ready
	t.HeadlineOmitted = result.HeadlineOmitted
	if result.HeadlineOmitted {
		t.Headline = ""
	}
}

// buildRenderRequest describes the thumbnail to the renderer. files holds the background's image and layers.
func (t *Thumbnail) buildRenderRequest(background Background, files media.Files) render.Request {
	request := render.Request{
		Background: files[background.ImageKey], PlatformID: t.Platform, StyleID: t.StyleID,
		Headline: t.Headline, HeadlinePosition: t.HeadlinePosition,
		Colors: background.Colors, FontIDs: background.FontIDs, Watermark: t.Watermarked,
	}
	for _, layer := range background.Layers {
		request.Elements = append(request.Elements, render.Element{Kind: layer.Kind, Image: files[layer.ImageKey]})
	}
	return request
}
