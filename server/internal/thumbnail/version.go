package thumbnail

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/media"
	"thumbstamp/server/internal/plan"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/render"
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
	original, version, err := s.prepareVersion(ctx, account, id, request)
	if err != nil {
		return Thumbnail{}, err
	}
	addedEditCount := 1
	if isWatermarkRemoval(original, version) {
		// The edit limit must not keep a watermark on a paying user's image. The derived ID allows one such copy.
		version.ID, addedEditCount = uuid.NewSHA1(original.ID, []byte("without watermark")), 0
		if existing, err := s.Get(ctx, account.ID, version.ID); apperror.GetCode(err) != apperror.NotFound {
			return existing, err
		}
	}
	if err := s.renderAndStoreVersion(ctx, version, addedEditCount); err != nil {
		return Thumbnail{}, err
	}
	return s.Get(ctx, account.ID, version.ID)
}

// PreviewVersion renders what CreateVersion would store, at screen size. It stores nothing and counts as no edit.
func (s *Service) PreviewVersion(ctx context.Context, account user.User, id uuid.UUID, request VersionRequest) (render.Result, error) {
	if err := s.Limiter.Consume(ctx, ratelimit.PreviewsPerUser, account.ID.String()); err != nil {
		return render.Result{}, err
	}
	_, version, err := s.prepareVersion(ctx, account, id, request)
	if err != nil {
		return render.Result{}, err
	}
	background, err := takeBackground(s.DB.WithContext(ctx), version)
	if err != nil {
		return render.Result{}, err
	}
	backgroundFiles, err := s.readBackgroundFiles(ctx, background)
	if err != nil {
		return render.Result{}, err
	}
	return s.Renderer.RenderForScreen(ctx, version.buildRenderRequest(background, backgroundFiles))
}

// prepareVersion returns the user's thumbnail id, and the version of it that request describes, not yet rendered.
func (s *Service) prepareVersion(
	ctx context.Context, account user.User, id uuid.UUID, request VersionRequest,
) (original, version Thumbnail, err error) {
	headline, err := headlineRule.Normalize(request.Headline)
	if err != nil {
		return Thumbnail{}, Thumbnail{}, err
	}
	if original, err = TakeReady(s.DB.WithContext(ctx), account.ID, id); err != nil {
		return Thumbnail{}, Thumbnail{}, err
	}
	if original.BackgroundID == nil {
		return Thumbnail{}, Thumbnail{}, apperror.New(apperror.Conflict, "thumbnail %s was uploaded, so it has no editable headline", id)
	}

	version = original
	version.ID, version.CreatedAt = uuid.New(), s.Now()
	version.Headline, version.HeadlinePosition = headline, cmp.Or(request.Position, original.HeadlinePosition)
	version.Watermarked = plan.Get(account.Plan).IsWatermarked
	return original, version, nil
}

func isWatermarkRemoval(original, version Thumbnail) bool {
	return original.Watermarked && !version.Watermarked &&
		version.Headline == original.Headline && version.HeadlinePosition == original.HeadlinePosition
}

func (s *Service) renderAndStoreVersion(ctx context.Context, version Thumbnail, addedEditCount int) error {
	db := s.DB.WithContext(ctx)
	background, err := takeEditableBackground(db, version, addedEditCount)
	if err != nil {
		return err
	}
	backgroundFiles, err := s.readBackgroundFiles(ctx, background)
	if err != nil {
		return err
	}
	result, err := s.Renderer.RenderThumbnail(ctx, version.buildRenderRequest(background, backgroundFiles))
	if err != nil {
		return err
	}
	files := media.Files{}
	version.attachImage(result, files)
	return s.Media.SaveWithRow(ctx, version.UserID, files, func() error { return storeVersion(db, version, addedEditCount) })
}

func storeVersion(db *gorm.DB, version Thumbnail, addedEditCount int) error {
	return user.RunLocked(db, version.UserID, func(tx *gorm.DB, _ user.User) error {
		// The background may have been deleted or edited during the render.
		background, err := takeEditableBackground(tx, version, addedEditCount)
		if err != nil {
			return err
		}
		if err := tx.Model(&background).Update("edit_count", background.EditCount+addedEditCount).Error; err != nil {
			return err
		}
		// If a simultaneous watermark removal wins, this one's files are left to the orphan sweep.
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&version).Error
	})
}

func takeEditableBackground(db *gorm.DB, version Thumbnail, addedEditCount int) (Background, error) {
	background, err := takeBackground(db, version)
	if err == nil && background.EditCount+addedEditCount > MaxHeadlineEdits {
		return Background{}, apperror.New(apperror.Conflict, "the limit of %d headline edits per generation is reached", MaxHeadlineEdits)
	}
	return background, err
}
