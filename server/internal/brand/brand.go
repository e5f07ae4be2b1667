// Package brand stores Pro users' style profiles and elements. Any plan can read them; only Pro can change or use them.
package brand

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/media"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/render"
	"thumbstamp/server/internal/text"
	"thumbstamp/server/internal/user"
)

// The limits of profiles and elements.
const (
	MaxNameLength            = 60
	MaxProfiles              = 20
	MaxProfileColors         = 5
	MaxProfileFonts          = 2
	MaxElements              = 50
	MaxElementsPerGeneration = 5
)

var nameRule = text.Rule{Field: "name", MaxLength: MaxNameLength, IsRequired: true}

// Dependencies are what a Service needs.
type Dependencies struct {
	DB       *gorm.DB
	Media    *media.Service
	Renderer *render.Renderer
	Limiter  *ratelimit.Limiter
}

// Service manages profiles and elements.
type Service struct {
	Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{dependencies}
}

// runAsPro runs change under the user's lock if the user is on Pro.
func (s *Service) runAsPro(ctx context.Context, userID uuid.UUID, change func(tx *gorm.DB) error) error {
	return user.RunLocked(s.DB.WithContext(ctx), userID, func(tx *gorm.DB, account user.User) error {
		if err := account.RequirePro("changing profiles and elements"); err != nil {
			return err
		}
		return change(tx)
	})
}

// requireCapacity returns a Conflict error if query already selects limit rows.
func requireCapacity(query *gorm.DB, resourceName string, limit int64) error {
	var rowCount int64
	if err := query.Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count %s: %w", resourceName, err)
	}
	if rowCount >= limit {
		return apperror.New(apperror.Conflict, "the limit of %d %s is reached", limit, resourceName)
	}
	return nil
}
