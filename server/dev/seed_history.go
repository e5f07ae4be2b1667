package main

import (
	"context"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"thumbstamp/server/internal/ai"
	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/internal/comparison"
	"thumbstamp/server/internal/grade"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/media"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/internal/thumbnail"
	"thumbstamp/server/test/fake"
)

// gradingDelay puts a grade after the thumbnail that is created on the same day.
const gradingDelay = 5 * time.Minute

type renderedSeed struct {
	thumbnailSeed
	id      uuid.UUID
	request render.Request
	result  render.Result
	scores  fake.Scores
}

func (s *seeder) insertHistory(ctx context.Context, seed accountSeed) error {
	renderedByTitle := map[string]*renderedSeed{}
	var group errgroup.Group
	for _, source := range seed.thumbnails {
		rendered := &renderedSeed{thumbnailSeed: source, id: uuid.New()}
		renderedByTitle[source.title] = rendered
		group.Go(func() error { return s.renderThumbnail(ctx, rendered) })
	}
	if err := group.Wait(); err != nil {
		return err
	}

	for _, rendered := range renderedByTitle {
		if err := s.insertThumbnail(rendered); err != nil {
			return err
		}
		if err := s.insertGrades(rendered); err != nil {
			return err
		}
	}
	for _, source := range seed.comparisons {
		if err := s.insertComparison(source, renderedByTitle[source.titleA], renderedByTitle[source.titleB]); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) renderThumbnail(ctx context.Context, seed *renderedSeed) error {
	profile, hasProfile := s.profileByName[seed.profileName]
	background, err := fake.CreateBackground(ai.ImageRequest{
		StyleID: seed.styleID, PlatformID: seed.platformID, MoodID: profile.Mood, Colors: profile.Colors,
	}, 0)
	if err != nil {
		return err
	}
	platform, _ := catalog.FindPlatform(seed.platformID)
	seed.request = render.Request{
		Background: background, PlatformID: platform.ID, StyleID: seed.styleID, Colors: profile.Colors, FontIDs: profile.Fonts,
		Headline: seed.title, HeadlinePosition: platform.DefaultHeadlinePosition,
	}
	if hasProfile {
		for _, element := range s.defaultElements {
			seed.request.Elements = append(seed.request.Elements, render.Element{Kind: element.Kind, Image: s.files[element.ImageKey]})
		}
	}
	if seed.result, err = s.renderer.RenderThumbnail(ctx, seed.request); err != nil {
		return err
	}
	seed.scores, err = fake.MeasureScores(seed.result.Preview)
	return err
}

func (s *seeder) insertThumbnail(seed *renderedSeed) error {
	row := thumbnail.Thumbnail{
		ID: seed.id, UserID: s.account.ID, Source: thumbnail.Uploaded, Status: job.Ready, Quality: thumbnail.Standard,
		Title: seed.title, Platform: seed.platformID, ElementIDs: []uuid.UUID{},
		ImageKey: s.files.Add(seed.result.Image, media.JPEG), PreviewKey: s.files.Add(seed.result.Preview, media.JPEG),
		Width: seed.result.Width, Height: seed.result.Height, CreatedAt: s.calculateTime(seed.ageDays),
	}
	if seed.isUpload {
		return s.tx.Create(&row).Error
	}

	row.Source, row.StyleID, row.BackgroundID = thumbnail.Generated, seed.styleID, new(uuid.New())
	row.Headline, row.HeadlinePosition = seed.request.Headline, seed.request.HeadlinePosition
	if plan.Get(s.account.Plan).HasProFeatures {
		row.Quality = thumbnail.Studio
	}
	if profile, hasProfile := s.profileByName[seed.profileName]; hasProfile {
		row.ProfileID = &profile.ID
		for _, element := range s.defaultElements {
			row.ElementIDs = append(row.ElementIDs, element.ID)
		}
	}
	if err := s.insertBackground(*row.BackgroundID, seed.request); err != nil {
		return err
	}
	if err := s.tx.Create(&row).Error; err != nil {
		return err
	}
	return s.chargeUsage(plan.Generation, row.CreatedAt)
}

func (s *seeder) insertBackground(id uuid.UUID, request render.Request) error {
	row := thumbnail.Background{
		ID: id, UserID: s.account.ID, ImageKey: s.files.Add(request.Background, media.Internal),
		Colors: append([]string{}, request.Colors...), FontIDs: append([]string{}, request.FontIDs...), Layers: []thumbnail.Layer{},
	}
	for _, element := range request.Elements {
		row.Layers = append(row.Layers, thumbnail.Layer{Kind: element.Kind, ImageKey: s.files.Add(element.Image, media.Internal)})
	}
	return s.tx.Create(&row).Error
}

func (s *seeder) insertGrades(seed *renderedSeed) error {
	for index, overall := range seed.overallScores {
		result := s.createGrade(seed, overall, seed.ageDays-index)
		if err := grade.Insert(s.tx, result); err != nil {
			return err
		}
		if err := s.chargeUsage(plan.Grading, result.CreatedAt); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) insertComparison(seed comparisonSeed, slotA, slotB *renderedSeed) error {
	result := comparison.New(uuid.New(), s.createGrade(slotA, seed.overallA, seed.ageDays), s.createGrade(slotB, seed.overallB, seed.ageDays))
	result.CreatedAt = result.GradeA.CreatedAt
	if err := comparison.Insert(s.tx, result); err != nil {
		return err
	}
	return s.chargeUsage(plan.Comparison, result.CreatedAt)
}

func (s *seeder) createGrade(seed *renderedSeed, overall, ageDays int) grade.Grade {
	request := grade.Request{ThumbnailID: seed.id, Platform: seed.platformID}
	result := grade.New(uuid.New(), s.account.ID, request, seed.scores.ShiftToMean(overall).CreateAssessment())
	result.CreatedAt = s.calculateTime(ageDays).Add(gradingDelay)
	return result
}
