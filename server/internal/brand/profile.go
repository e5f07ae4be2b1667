package brand

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/ratelimit"
)

// ProfileSettings are the fields of a profile that its owner edits. The HTTP contract restricts their values to
// #RRGGBB colors and catalog IDs.
type ProfileSettings struct {
	Name        string
	Colors      []string `gorm:"serializer:json"`
	Fonts       []string `gorm:"serializer:json"`
	Mood        string
	Composition string
}

// Profile is a reusable look for generations.
type Profile struct {
	ID     uuid.UUID
	UserID uuid.UUID
	ProfileSettings
	CreatedAt time.Time
	UpdatedAt time.Time
}

// ListProfiles returns the user's profiles, oldest first.
func (s *Service) ListProfiles(ctx context.Context, userID uuid.UUID) ([]Profile, error) {
	var profiles []Profile
	err := s.DB.WithContext(ctx).Order("created_at, id").Find(&profiles, "user_id = ?", userID).Error
	return profiles, err
}

// GetProfile returns one of the user's profiles.
func (s *Service) GetProfile(ctx context.Context, userID, id uuid.UUID) (Profile, error) {
	return database.TakeOwned[Profile](s.DB.WithContext(ctx), "profile", userID, id)
}

// CreateProfile stores a new profile.
func (s *Service) CreateProfile(ctx context.Context, userID uuid.UUID, settings ProfileSettings) (Profile, error) {
	profile := Profile{ID: uuid.New(), UserID: userID}
	err := s.runAsPro(ctx, userID, func(tx *gorm.DB) (err error) {
		if profile.ProfileSettings, err = normalizeSettings(settings); err != nil {
			return err
		}
		if err := requireCapacity(tx.Model(&Profile{}).Where("user_id = ?", userID), "profiles", MaxProfiles); err != nil {
			return err
		}
		return tx.Create(&profile).Error
	})
	return profile, err
}

// UpdateProfile replaces a profile's settings.
func (s *Service) UpdateProfile(ctx context.Context, userID, id uuid.UUID, settings ProfileSettings) (Profile, error) {
	var profile Profile
	err := s.runAsPro(ctx, userID, func(tx *gorm.DB) (err error) {
		if profile, err = database.TakeOwned[Profile](tx, "profile", userID, id); err != nil {
			return err
		}
		if profile.ProfileSettings, err = normalizeSettings(settings); err != nil {
			return err
		}
		return tx.Save(&profile).Error
	})
	return profile, err
}

// DeleteProfile deletes a profile. Thumbnails keep their own copy of its values.
func (s *Service) DeleteProfile(ctx context.Context, userID, id uuid.UUID) error {
	return s.runAsPro(ctx, userID, func(tx *gorm.DB) error {
		profile, err := database.TakeOwned[Profile](tx, "profile", userID, id)
		if err != nil {
			return err
		}
		return tx.Delete(&profile).Error
	})
}

// RenderHeadlineSample returns a transparent PNG of a headline in a profile's colors and fonts. Any plan can call it.
func (s *Service) RenderHeadlineSample(ctx context.Context, userID uuid.UUID, colors, fontIDs []string) ([]byte, error) {
	if err := validateCounts(colors, fontIDs); err != nil {
		return nil, err
	}
	if err := s.Limiter.Consume(ctx, ratelimit.PreviewsPerUser, userID.String()); err != nil {
		return nil, err
	}
	return s.Renderer.RenderHeadlineSample(ctx, colors, fontIDs)
}

func normalizeSettings(settings ProfileSettings) (ProfileSettings, error) {
	name, err := nameRule.Normalize(settings.Name)
	if err != nil {
		return ProfileSettings{}, err
	}
	if err := validateCounts(settings.Colors, settings.Fonts); err != nil {
		return ProfileSettings{}, err
	}
	colors := make([]string, len(settings.Colors))
	for index, color := range settings.Colors {
		colors[index] = strings.ToUpper(color)
	}
	settings.Name, settings.Colors = name, colors
	return settings, nil
}

func validateCounts(colors, fontIDs []string) error {
	if len(colors) > MaxProfileColors {
		return apperror.NewInvalidField("colors", "count %d exceeds limit %d", len(colors), MaxProfileColors)
	}
	if len(fontIDs) > MaxProfileFonts {
		return apperror.NewInvalidField("fonts", "count %d exceeds limit %d", len(fontIDs), MaxProfileFonts)
	}
	return nil
}
