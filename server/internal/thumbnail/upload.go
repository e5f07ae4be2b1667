package thumbnail

import (
	"context"
	"io"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/media"
	"thumbstamp/server/internal/ratelimit"
	"thumbstamp/server/internal/text"
	"thumbstamp/server/internal/user"
)

var uploadTitleRule = text.Rule{Field: "title", MaxLength: MaxTitleLength}

// Upload is an image that the user made elsewhere. Title and IdempotencyKey are optional.
type Upload struct {
	File           io.ReadSeeker
	Platform       string
	Title          string
	IdempotencyKey string
}

// CreateFromUpload stores a normalized copy of the image. A repeated idempotency key returns the first thumbnail.
func (s *Service) CreateFromUpload(ctx context.Context, userID uuid.UUID, upload Upload) (Thumbnail, error) {
	title, err := uploadTitleRule.Normalize(upload.Title)
	if err != nil {
		return Thumbnail{}, err
	}
	platform, err := findPlatform(upload.Platform)
	if err != nil {
		return Thumbnail{}, err
	}
	id := uuid.New()
	if upload.IdempotencyKey != "" {
		id = uuid.NewSHA1(userID, []byte(upload.IdempotencyKey))
		if existing, err := s.Get(ctx, userID, id); apperror.GetCode(err) != apperror.NotFound {
			return existing, err
		}
	}
	if err := s.Limiter.Consume(ctx, ratelimit.UploadsPerUser, userID.String()); err != nil {
		return Thumbnail{}, err
	}
	result, err := s.Renderer.NormalizeUpload(ctx, upload.File)
	if err != nil {
		return Thumbnail{}, err
	}

	files := media.Files{}
	thumbnail := Thumbnail{
		ID: id, UserID: userID, Source: Uploaded, Title: title, Platform: platform.ID, ElementIDs: []uuid.UUID{}, Quality: Standard,
	}
	thumbnail.attachImage(result, files)
	err = s.Media.SaveWithRow(ctx, userID, files, func() error {
		return user.RunLocked(s.DB.WithContext(ctx), userID, func(tx *gorm.DB, _ user.User) error {
			// If a simultaneous request with the same key wins, this one's files are left to the orphan sweep.
			return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&thumbnail).Error
		})
	})
	if err != nil {
		return Thumbnail{}, err
	}
	return s.Get(ctx, userID, id)
}
