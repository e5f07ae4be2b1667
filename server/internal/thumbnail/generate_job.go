package thumbnail

import (
	"context"
	"errors"
	"fmt"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/brand"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/media"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/internal/text"
)

// shorteningGracePeriod is how long a finished background waits for the shortened title.
const shorteningGracePeriod = 500 * time.Millisecond

var shortenedTitleRule = text.Rule{Field: "headline", MaxLength: MaxHeadlineLength, IsRequired: true}

// processGeneration has the model generate a background, draws on it and saves the files.
func (s *Service) processGeneration(ctx context.Context, attempt *job.Attempt) (job.Outcome, error) {
	var payload generationPayload
	if err := attempt.DecodePayload(&payload); err != nil {
		return job.Outcome{}, fmt.Errorf("decode generation payload: %w", err)
	}
	thumbnail, profile := payload.Thumbnail, payload.Brand.Profile

	files := media.Files{}
	layers, motifs, err := s.readElements(ctx, payload.Brand.Elements, files)
	if err != nil {
		return job.Outcome{}, err
	}

	waitForHeadline := s.startHeadline(ctx, thumbnail.Title, payload.RequestedHeadline)
	modelStartTime := time.Now()
	backgroundImage, err := s.AI.GenerateImage(ctx, buildImageRequest(thumbnail, profile, layers, motifs))
	attempt.RecordModelLatency(modelStartTime)
	if err != nil {
		return job.Outcome{}, err
	}

	attempt.ReportStage(ctx, job.Rendering)
	background := Background{
		ID: uuid.New(), UserID: thumbnail.UserID, ImageKey: files.Add(backgroundImage, media.Internal), Layers: layers,
		Colors: append([]string{}, profile.Colors...), FontIDs: append([]string{}, profile.Fonts...),
	}
	thumbnail.BackgroundID, thumbnail.Headline = &background.ID, waitForHeadline()
	result, err := s.Renderer.RenderThumbnail(ctx, thumbnail.buildRenderRequest(background, files))
	if errors.Is(err, render.ErrInvalidBackground) {
		return job.Outcome{}, fmt.Errorf("%w: %w", ai.ErrUnavailable, err)
	}
	if err != nil {
		return job.Outcome{}, err
	}
	thumbnail.attachImage(result, files)
	if err := s.Media.Save(ctx, thumbnail.UserID, files); err != nil {
		return job.Outcome{}, err
	}

	return job.Outcome{
		Store: func(tx *gorm.DB) error {
			if err := tx.Create(&background).Error; err != nil {
				return err
			}
			return tx.Save(&thumbnail).Error
		},
		Discard: func(ctx context.Context) { s.Media.Discard(ctx, thumbnail.UserID, files) },
	}, nil
}

// readElements copies the logos and overlays into files as layers, and returns the motifs' images.
func (s *Service) readElements(ctx context.Context, elements []brand.Element, files media.Files) ([]Layer, [][]byte, error) {
	layers := []Layer{}
	var motifs [][]byte
	for _, element := range elements {
		image, err := s.Media.Read(ctx, element.UserID, element.ImageKey)
		if err != nil {
			return nil, nil, err
		}
		if element.Kind == brand.Motif {
			motifs = append(motifs, image)
		} else {
			layers = append(layers, Layer{Kind: element.Kind, ImageKey: files.Add(image, media.Internal)})
		}
	}
	return layers, motifs, nil
}

// startHeadline asks the model to shorten a long title, unless a headline was requested. The returned function gives
// the headline, which is the title itself if that is short or the model fails or is late.
func (s *Service) startHeadline(ctx context.Context, title string, requested *string) (waitForHeadline func() string) {
	if requested != nil {
		return func() string { return *requested }
	}
	if utf8.RuneCountInString(title) <= MaxUnshortenedTitleLength {
		return func() string { return title }
	}
	headlines := make(chan string, 1)
	go func() {
		headline, err := s.AI.ShortenTitle(ctx, title)
		if err == nil {
			headline, err = shortenedTitleRule.Normalize(headline)
		}
		if err != nil {
			headline = title
		}
		headlines <- headline
	}()
	return func() string {
		select {
		case headline := <-headlines:
			return headline
		case <-time.After(shorteningGracePeriod):
			return title
		}
	}
}

func buildImageRequest(thumbnail Thumbnail, profile brand.ProfileSettings, layers []Layer, motifs [][]byte) ai.ImageRequest {
	request := ai.ImageRequest{
		Title: thumbnail.Title, ExtraPrompt: thumbnail.Prompt, StyleID: thumbnail.StyleID, PlatformID: thumbnail.Platform,
		HeadlinePosition: thumbnail.HeadlinePosition, Studio: thumbnail.Quality == Studio,
		Colors: profile.Colors, MoodID: profile.Mood, CompositionID: profile.Composition, Motifs: motifs,
	}
	for _, layer := range layers {
		request.HasLogo = request.HasLogo || layer.Kind == brand.Logo
		request.HasOverlay = request.HasOverlay || layer.Kind == brand.Overlay
	}
	return request
}
