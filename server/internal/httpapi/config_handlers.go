package httpapi

import (
	"context"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/brand"
	"thumbstamp/server/internal/catalog"
	"thumbstamp/server/internal/grade"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/internal/social"
	"thumbstamp/server/internal/thumbnail"
)

func (h *handler) GetConfig(context.Context, api.GetConfigRequestObject) (api.GetConfigResponseObject, error) {
	return api.GetConfig200JSONResponse{
		Plans:     convertAll(plan.Plans, convertPlan),
		Platforms: convertAll(catalog.Platforms, convertPlatform),
		Styles:    convertAll(catalog.Styles, func(style catalog.Style) api.Style { return api.Style{ID: style.ID, Name: style.Name} }),
		Fonts:     convertAll(catalog.Fonts, func(font catalog.Font) api.Font { return api.Font{ID: font.ID, Name: font.Name} }),
		Moods:     convertAll(catalog.Moods, func(mood catalog.Mood) api.Mood { return api.Mood{ID: mood.ID, Name: mood.Name} }),
		Compositions: convertAll(catalog.Compositions, func(composition catalog.Composition) api.Composition {
			return api.Composition{ID: composition.ID, Name: composition.Name}
		}),
		SocialProviders: convertAll(h.Social.Config.Providers, func(provider social.ProviderConfig) api.SocialProvider {
			return api.SocialProvider{ID: provider.ID, Name: provider.Name}
		}),
		Limits: api.Limits{
			TitleLength:            thumbnail.MaxTitleLength,
			UnshortenedTitleLength: thumbnail.MaxUnshortenedTitleLength,
			PromptLength:           thumbnail.MaxPromptLength,
			HeadlineLength:         thumbnail.MaxHeadlineLength,
			HeadlineEdits:          thumbnail.MaxHeadlineEdits,
			UploadBytes:            render.MaxUploadBytes,
			BrandNoteLength:        grade.BrandNoteRule.MaxLength,
			NameLength:             brand.MaxNameLength,
			Profiles:               brand.MaxProfiles,
			ProfileColors:          brand.MaxProfileColors,
			ProfileFonts:           brand.MaxProfileFonts,
			Elements:               brand.MaxElements,
			ElementBytes:           render.MaxElementBytes,
			ElementsPerGeneration:  brand.MaxElementsPerGeneration,
		},
	}, nil
}

func convertPlan(source plan.Plan) api.Plan {
	return api.Plan{
		ID: api.PlanID(source.ID), Name: source.Name, Watermarked: source.IsWatermarked, HasProFeatures: source.HasProFeatures,
		Generations: source.Limits[plan.Generation], Gradings: source.Limits[plan.Grading], Comparisons: source.Limits[plan.Comparison],
	}
}

func convertPlatform(platform catalog.Platform) api.Platform {
	return api.Platform{
		ID: platform.ID, Name: platform.Name, Width: platform.Width, Height: platform.Height,
		DefaultHeadlinePosition: platform.DefaultHeadlinePosition,
	}
}
