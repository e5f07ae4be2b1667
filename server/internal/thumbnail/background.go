package thumbnail

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"thumbstamp/server/internal/database"
	"thumbstamp/server/internal/media"
)

// Background is what a generation's versions share: the model's image and copies of the brand values, which
// therefore outlive the profile and the elements.
type Background struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ImageKey  string
	Colors    []string `gorm:"serializer:json"`
	FontIDs   []string `gorm:"serializer:json"`
	Layers    []Layer  `gorm:"serializer:json"`
	EditCount int
}

// Layer is a logo or an overlay. The image_references view reads its imageKey.
type Layer struct {
	Kind     string `json:"kind"`
	ImageKey string `json:"imageKey"`
}

func (b Background) listImageKeys() []string {
	keys := []string{b.ImageKey}
	for _, layer := range b.Layers {
		keys = append(keys, layer.ImageKey)
	}
	return keys
}

func takeBackground(db *gorm.DB, generated Thumbnail) (Background, error) {
	return database.TakeOwned[Background](db, "background", generated.UserID, *generated.BackgroundID)
}

func (s *Service) readBackgroundFiles(ctx context.Context, background Background) (media.Files, error) {
	files := media.Files{}
	for _, key := range background.listImageKeys() {
		file, err := s.Media.Read(ctx, background.UserID, key)
		if err != nil {
			return nil, err
		}
		files[key] = file
	}
	return files, nil
}
