package thumbnail

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/job"
	"thumbstamp/server/internal/user"
)

// Delete removes a thumbnail and its files, and its background with the last version. Foreign keys remove its grades
// and comparisons. It returns no quota.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	var unusedKeys []string
	err := user.RunLocked(s.DB.WithContext(ctx), userID, func(tx *gorm.DB, _ user.User) error {
		thumbnail, err := database.TakeOwned[Thumbnail](tx, "thumbnail", userID, id)
		if err != nil {
			return err
		}
		if thumbnail.Status == job.Pending {
			return apperror.New(apperror.Conflict, "thumbnail %s is pending and cannot be deleted yet", id)
		}
		if err := tx.Delete(&thumbnail).Error; err != nil {
			return err
		}
		if thumbnail.Status == job.Failed {
			return job.DeleteFailed(tx, id)
		}
		unusedKeys, err = deleteUnusedBackground(tx, thumbnail.BackgroundID)
		unusedKeys = append(unusedKeys, thumbnail.ImageKey, thumbnail.PreviewKey)
		return err
	})
	if err == nil {
		s.Media.Delete(ctx, userID, unusedKeys...)
	}
	return err
}

// PurgeFailed deletes the failed thumbnails that can no longer be retried.
func (s *Service) PurgeFailed(ctx context.Context) error {
	return s.DB.WithContext(ctx).
		Delete(&Thumbnail{}, "status = 'failed' AND created_at <= ?", s.Now().Add(-job.FailureRetention)).Error
}

// deleteUnusedBackground deletes the background if no version uses it, and then returns its files' keys.
func deleteUnusedBackground(tx *gorm.DB, id *uuid.UUID) ([]string, error) {
	if id == nil {
		return nil, nil
	}
	var background Background
	deleted := tx.Clauses(clause.Returning{}).
		Delete(&background, "id = ? AND NOT EXISTS (SELECT FROM thumbnails WHERE background_id = backgrounds.id)", *id)
	if deleted.RowsAffected == 0 {
		return nil, deleted.Error
	}
	return background.listImageKeys(), deleted.Error
}
