package thumbnail

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/media"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/text"
	"thumbstamp/server/internal/user"
)

var headlineRule = text.Rule{Field: "headline", MaxLength: MaxHeadlineLength, KeepsLineBreaks: true}

// VersionRequest describes a new headline. An empty Headline removes it; an empty Position keeps the original's.
type VersionRequest struct {
	Headline string
	Position string
}

// CreateVersion redraws a generated thumbnail from its stored background, as a new thumbnail that is watermarked by
// the user's current plan. It calls no model and uses no quota.
func (s *Service) CreateVersion(ctx context.Context, account user.User, id uuid.UUID, request VersionRequest) (Thumbnail, error) {
	headline, err := headlineRule.Normalize(request.Headline)
	if err != nil {
		return Thumbnail{}, err
	}
	db := s.DB.WithContext(ctx)
	version, err := TakeReady(db, account.ID, id)
	if err != nil {
		return Thumbnail{}, err
	}
	if version.BackgroundID == nil {
		return Thumbnail{}, apperror.New(apperror.Conflict, "thumbnail %s was uploaded, so it has no editable headline", id)
	}
	source, err := takeEditableBackground(db, account.ID, *version.BackgroundID)
	if err != nil {
		return Thumbnail{}, err
	}
	sourceFiles := media.Files{}
	for _, key := range source.listImageKeys() {
		if sourceFiles[key], err = s.Media.Read(ctx, account.ID, key); err != nil {
			return Thumbnail{}, err
		}
	}

	version.ID, version.CreatedAt = uuid.New(), s.Now()
	version.Headline, version.HeadlinePosition = headline, cmp.Or(request.Position, version.HeadlinePosition)
	version.Watermarked = plan.Get(account.Plan).IsWatermarked
	result, err := s.Renderer.RenderThumbnail(ctx, version.buildRenderRequest(source, sourceFiles))
	if err != nil {
		return Thumbnail{}, err
	}
	files := media.Files{}
	version.attachImage(result, files)
	return version, s.Media.SaveWithRow(ctx, account.ID, files, func() error { return storeVersion(db, version) })
}

func storeVersion(db *gorm.DB, version Thumbnail) error {
	return user.RunLocked(db, version.UserID, func(tx *gorm.DB, _ user.User) error {
		// The background may have been deleted or edited during the render.
		source, err := takeEditableBackground(tx, version.UserID, *version.BackgroundID)
		if err != nil {
			return err
		}
		if err := tx.Model(&source).Update("edit_count", source.EditCount+1).Error; err != nil {
			return err
		}
		return tx.Create(&version).Error
	})
}

func takeEditableBackground(db *gorm.DB, userID, id uuid.UUID) (background, error) {
	source, err := database.TakeOwned[background](db, "background", userID, id)
	if err == nil && source.EditCount >= MaxHeadlineEdits {
		return background{}, apperror.New(apperror.Conflict, "the limit of %d headline edits per generation is reached", MaxHeadlineEdits)
	}
	return source, err
}
