package media

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// minOrphanAge protects a file that is saved but whose row is not yet committed.
const minOrphanAge = time.Hour

// RemoveOrphans deletes the old files that no row refers to. It leaves files with foreign names alone.
func (s *Service) RemoveOrphans(ctx context.Context, db *gorm.DB, now time.Time) error {
	var currentUserID uuid.UUID
	var referencedKeys map[string]bool

	for object, err := range s.store.List(ctx, "") {
		if err != nil {
			return fmt.Errorf("list images: %w", err)
		}
		prefix, key, _ := strings.Cut(object.Key, "/")
		userID, err := uuid.Parse(prefix)
		if _, isValid := parseKey(key); err != nil || !isValid || now.Sub(object.ModifiedAt) < minOrphanAge {
			continue
		}
		// Stores list keys in order, so each user's references are read once.
		if userID != currentUserID {
			if referencedKeys, err = listReferencedKeys(db.WithContext(ctx), userID); err != nil {
				return err
			}
			currentUserID = userID
		}
		if !referencedKeys[key] {
			s.Delete(ctx, userID, key)
		}
	}
	return nil
}

func listReferencedKeys(db *gorm.DB, userID uuid.UUID) (map[string]bool, error) {
	var keys []string
	if err := db.Table("image_references").Where("user_id = ?", userID).Pluck("image_key", &keys).Error; err != nil {
		return nil, fmt.Errorf("list image references: %w", err)
	}
	referencedKeys := make(map[string]bool, len(keys))
	for _, key := range keys {
		referencedKeys[key] = true
	}
	return referencedKeys, nil
}
