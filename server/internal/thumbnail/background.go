package thumbnail

import "github.com/google/uuid"

// Background is what a generation's versions share: the model's picture and copies of the brand values, which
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
